import { OVER_RANGE } from '@/domain/measurement';
import { SETTING_CODES } from '@/domain/settings/catalogue';

import { describeEventValues } from './eventValues';

const VALUES = { iA: 21.3, iB: 0, iC: 21.21, uA: 228, uB: 226.2, uC: 229, p: 5, q: 3, s: 5.8 };

test.each([
  ['the currents of a trip', { kind: 'trip', cause: 'jam', values: VALUES }, 'IA 21.3 · IB 0.0 · IC 21.2 A'],
  [
    'the voltages of a voltage trip',
    { kind: 'trip', cause: 'undervoltage', values: VALUES },
    'UA 228 · UB 226 · UC 229 V',
  ],
  [
    'the currents of a power event with no voltages',
    { kind: 'power', values: { ...VALUES, uA: null, uB: null, uC: null } },
    'IA 21.3 · IB 0.0 · IC 21.2 A',
  ],
  [
    'no number for a phase that is unmeasured or over range',
    { kind: 'command', values: { ...VALUES, iB: null, iC: OVER_RANGE } },
    'IA 21.3 A · IC over range',
  ],
  [
    'the old and the new value of a setting',
    { kind: 'setting', settingCode: SETTING_CODES.ratedCurrent, oldValue: 135, newValue: 140 },
    'From 13.5 A to 14.0 A',
  ],
  [
    'a percentage as Settings shows it',
    { kind: 'setting', settingCode: SETTING_CODES.currentUnbalanceLimit, oldValue: 20, newValue: 25 },
    'From 20% to 25%',
  ],
])('gives %s', (_title, event, expected) => {
  expect(describeEventValues(event, 'pump_controller').replaceAll('\u00A0', ' ')).toBe(expected);
});
