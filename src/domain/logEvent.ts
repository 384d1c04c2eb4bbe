import type { ControlAction } from './control';
import type { ReportedEnum, UnknownEnumValue } from './enumValue';
import type { SampleValues } from './measurement';
import type { Timestamp } from './timestamp';
import type { TripCause } from './tripCause';

export const POWER_CHANGE_LABELS = { lost: 'Power lost', restored: 'Power restored' } as const;

export type PowerChange = ReportedEnum<keyof typeof POWER_CHANGE_LABELS>;

export type LogEventKind = 'trip' | 'command' | 'setting' | 'power';

export type LogEventDetail =
  | { kind: 'trip'; cause: TripCause; tripId: number; values: SampleValues }
  | { kind: 'command'; action: ReportedEnum<ControlAction>; values: SampleValues }
  /** `oldValue` and `newValue` are scaled integers. */
  | { kind: 'setting'; settingCode: number; oldValue: number; newValue: number }
  | { kind: 'power'; change: PowerChange; values: SampleValues }
  | { kind: UnknownEnumValue; code: number };

export type LogEvent = LogEventDetail & {
  /** The index in the device's event table. It only grows, so it orders events even after a clock change. */
  index: number;
  /** The device's clock at the event. */
  at: Timestamp;
};
