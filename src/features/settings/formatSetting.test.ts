import { SETTING_CODES } from '@/domain/settings/catalogue';
import { identifySetting } from '@/domain/settings/settingParam';

import { formatRange } from './formatSetting';

test.each([
  ['ratedCurrent', 10, 1250, '1.0–125.0\u00A0A'],
  ['dryRunThreshold', 10, 90, '10–90%'],
  ['jamDelay', 5, 100, '0.5–10.0\u00A0s in steps of 0.5'],
  ['bluetoothPower', -20, 4, '−20 to 4\u00A0dBm'],
  ['tripClass', 10, 30, '10, 20 or 30'],
  ['dryRunProtection', 1, 1, 'On'],
])('formats the range of %s from %i to %i as "%s"', (name, min, max, expected) => {
  expect(formatRange({ ...identifySetting('pump_controller', SETTING_CODES[name]), min, max })).toBe(expected);
});
