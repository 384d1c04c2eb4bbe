import type { ReportedEnum } from './enumValue';
import type { SampleValues } from './measurement';
import type { Timestamp } from './timestamp';

export type LoggingChannel = 'currents' | 'voltages' | 'powers';
export type LoggingStopMode = 'manual' | 'full';
export type LoggingState = 'idle' | 'recording';

/** The logger parameters that the user sets. */
export interface LoggingParameters {
  intervalS: number;
  channels: LoggingChannel[];
  stopMode: LoggingStopMode;
}

export interface LoggingConfig extends Omit<LoggingParameters, 'stopMode'> {
  stopMode: ReportedEnum<LoggingStopMode>;
  state: ReportedEnum<LoggingState>;
  memoryUsedPct: number;
  remainingRecordCount: number;
}

export interface LoggerRecord {
  at: Timestamp;
  values: SampleValues;
}
