import type { DeviceIdentity } from '@/domain/device';
import type { GraphContent, LogContent, SettingsContent, StatusContent } from '@/domain/fileContent';
import { OVER_RANGE } from '@/domain/measurement';
import { transposeSamples } from '@/domain/recording';

// The contents of the files in test/fixtures/csv.

const device: DeviceIdentity = { name: 'Well 3 pump', type: 'pump_controller', serial: '007', firmware: '2.10' };
const at = { epochMs: Date.UTC(2027, 0, 10, 1, 14, 36), utcOffsetMin: 60 };
const values = { iA: 12.34, iB: 12.51, iC: 12.1, uA: 230.4, uB: 229.1, uC: 231.2, p: 7.215, q: -4.47, s: 8.487 };

const getEarlierTime = (hours: number) => ({ ...at, epochMs: at.epochMs - hours * 3_600_000 });

export const STATUS_CONTENT: StatusContent = {
  kind: 'status',
  device,
  ratedCurrentA: 14,
  status: {
    ...values,
    at,
    deviceState: 'running',
    installationState: 'tank_filling',
    alarms: ['current_unbalance', 'tank_low'],
    startCountdownS: 0,
    uAB: 398.2,
    uBC: 399,
    uCA: null,
    pf: 0.85,
    energyActive: 12345.6,
    energyReactive: 7650.1,
  },
};

export const LOG_CONTENT: LogContent = {
  kind: 'log',
  device,
  filter: null,
  events: [
    { index: 1204, at, kind: 'trip', cause: 'phase_loss', tripId: 17, values: { ...values, iA: OVER_RANGE, iB: 0 } },
    { index: 1203, at: getEarlierTime(1), kind: 'power', change: 'restored', values },
    { index: 1202, at: getEarlierTime(10), kind: 'command', action: 'start', values },
    { index: 1201, at: getEarlierTime(11), kind: 'setting', settingCode: 1, oldValue: 135, newValue: 140 },
    { index: 1200, at: getEarlierTime(400), kind: 'unknown:9', code: 3 },
  ],
};

export const GRAPH_CONTENT: GraphContent = {
  kind: 'graph',
  recording: {
    ...transposeSamples([
      { ...values, t: -200 },
      { ...values, t: -100, iA: OVER_RANGE, uC: null },
      { ...values, t: 0, iA: 21.3, iB: 0, iC: 21.2 },
    ]),
    timeOrigin: at,
    device,
    trip: { timeS: 0, cause: 'phase_loss' },
    ratedCurrentA: 14,
    waveformFrequencyHz: null,
  },
};

export const SETTINGS_CONTENT: SettingsContent = {
  kind: 'settings',
  device,
  readAt: at,
  settings: [
    { code: 1, value: 135, min: 5, max: 6300 },
    { code: 3, value: 120, min: 1, max: 600 },
    { code: 4, value: 40, min: 13, max: 70 },
    { code: 20, value: 10, min: 5, max: 30 },
    { code: 9000, value: -5, min: -10, max: 1200 },
  ],
};
