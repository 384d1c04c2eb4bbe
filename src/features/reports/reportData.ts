import type { DeviceIdentity } from '@/domain/device';
import type { SettingsContent, StatusContent } from '@/domain/fileContent';
import type { LogEvent, LogEventKind } from '@/domain/logEvent';
import type { Timestamp } from '@/domain/timestamp';

import type { ReportGraph } from './reportGraph';

/** A section with no data. The report prints `reason` in its place. */
export interface MissingSection {
  kind: 'missing';
  reason: string;
}

export interface ReportLog {
  kind: 'log';
  device: DeviceIdentity;
  /** Newest first. */
  events: LogEvent[];
  /** The kinds that the source logs were filtered to; null when one of them had no filter. */
  filters: LogEventKind[] | null;
}

export interface ReportSource {
  fileName: string;
  /** What the report takes from the file, or why it takes nothing. */
  usage: string;
}

/** The part of a report that comes from a device or from files. */
export interface ReportContent {
  /** Null when no source identifies a device. */
  device: DeviceIdentity | null;
  status: StatusContent | MissingSection;
  settings: SettingsContent | MissingSection;
  log: ReportLog | MissingSection;
  graphs: ReportGraph[];
  /** Null for a report that is read from the connected device. */
  sources: ReportSource[] | null;
}

export interface ReportText {
  site: string;
  notes: string;
}

export interface ReportData extends ReportContent, ReportText {
  createdAt: Timestamp;
}

export function createMissingSection(reason: string): MissingSection {
  return { kind: 'missing', reason };
}
