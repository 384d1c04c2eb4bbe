import type { DeviceIdentity } from './device';
import type { LogEvent, LogEventKind } from './logEvent';
import type { Recording } from './recording';
import type { SettingRecord } from './settings/settingRecord';
import type { StatusSnapshot } from './status';
import type { Timestamp } from './timestamp';

export interface StatusContent {
  kind: 'status';
  device: DeviceIdentity;
  status: StatusSnapshot;
  ratedCurrentA: number | null;
}

export interface LogContent {
  kind: 'log';
  device: DeviceIdentity;
  /** Newest first. */
  events: LogEvent[];
  /** The filter that applied when the log was saved; null for a complete log. */
  filter: LogEventKind | null;
}

export interface GraphContent {
  kind: 'graph';
  recording: Recording;
}

export interface SettingsContent {
  kind: 'settings';
  device: DeviceIdentity;
  readAt: Timestamp;
  settings: SettingRecord[];
}

/** The parsed content of a saved or imported file. */
export type FileContent = StatusContent | LogContent | GraphContent | SettingsContent;

/** A report is a PDF, which the app stores and shares but does not parse. */
export type FileKind = FileContent['kind'] | 'report';
