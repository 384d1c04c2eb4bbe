import type { ReportedEnum } from './enumValue';
import type { Measurement, SampleValues } from './measurement';
import type { Timestamp } from './timestamp';
import type { TripCause } from './tripCause';

export const DEVICE_STATE_LABELS = {
  stopped: 'Stopped',
  running: 'Running',
  blocked: 'Blocked',
  delayed_start: 'Delayed start',
  tripped: 'Tripped',
} as const;

export const INSTALLATION_STATE_LABELS = {
  off: 'Off',
  starting: 'Starting',
  on_load: 'On load',
  tank_filling: 'Tank filling',
  tank_full: 'Tank full',
  waiting_for_water: 'Waiting for water',
  cooling_down: 'Cooling down',
} as const;

export type DeviceState = ReportedEnum<keyof typeof DEVICE_STATE_LABELS>;
export type InstallationState = ReportedEnum<keyof typeof INSTALLATION_STATE_LABELS>;

export interface StatusSnapshot extends SampleValues {
  /** The phone's time when the status arrived. */
  at: Timestamp;
  deviceState: DeviceState;
  installationState: InstallationState;
  /** Null when the device does not report alarms. */
  alarms: TripCause[] | null;
  /** Seconds until a delayed start or an automatic restart; 0 when none is pending; null when not reported. */
  startCountdownS: number | null;
  /** Line voltages in V. */
  uAB: Measurement;
  uBC: Measurement;
  uCA: Measurement;
  pf: number | null;
  /** In kWh. */
  energyActive: Measurement;
  /** In kvarh. */
  energyReactive: Measurement;
}
