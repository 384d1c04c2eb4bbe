import type { DeviceIdentity } from '@/domain/device';
import type { LogContent, SettingsContent, StatusContent } from '@/domain/fileContent';
import type { LogEvent } from '@/domain/logEvent';
import type { SavedFile } from '@/storage/schema';
import { formatCount } from '@/ui/formatNumber';
import { formatDateTime } from '@/ui/formatTime';

import { getContentTime } from '../files/contentMetadata';
import { getEventName } from '../logs/logItems';
import { formatList } from '../settings/formatSetting';
import { createMissingSection, type ReportContent, type ReportLog } from './reportData';
import type { ReportGraph } from './reportGraph';
import { toggleItem } from './toggleItem';

/** Each graph takes a page, and each file is parsed before the form opens. */
const MAX_FILE_COUNT = 30;
const MAX_LISTED_DEVICE_COUNT = 3;

type UsableContent =
  StatusContent | SettingsContent | LogContent | { kind: 'graph'; device: DeviceIdentity | null; graph: ReportGraph };

/** A selected file, as far as a report can use it. */
export interface ReportFile {
  file: SavedFile;
  content: UsableContent | { kind: 'unusable'; reason: string };
}

/** Returns why `files` cannot make one report, or null. A file with no serial number fits any device. */
export function findSelectionProblem(files: readonly SavedFile[]): { title: string; message: string } | null {
  if (files.length > MAX_FILE_COUNT) {
    const message = `A report takes up to ${MAX_FILE_COUNT} files. You selected ${files.length}.`;
    return { title: 'Too many files', message };
  }
  if (files.every(({ kind }) => kind === 'report')) {
    return { title: 'Nothing to report on', message: 'Select status, log, graph or settings files.' };
  }
  const devices = new Map<string, string>();
  for (const { kind, deviceName, deviceSerial } of files) {
    if (kind === 'report' || deviceSerial === null) continue;
    devices.set(deviceSerial, `${deviceName ?? 'a device'} (serial ${deviceSerial})`);
  }
  if (devices.size <= 1) return null;
  const labels = [...devices.values()].slice(0, MAX_LISTED_DEVICE_COUNT);
  if (devices.size > labels.length) labels.push(`${devices.size - labels.length} more`);
  return {
    title: 'These files are from different devices',
    message: `A report covers one device. You selected files of ${formatList(labels, 'and')}.`,
  };
}

function listContents<Kind extends UsableContent['kind']>(
  files: readonly ReportFile[],
  kind: Kind,
): Extract<UsableContent, { kind: Kind }>[] {
  return files
    .map(({ content }) => content)
    .filter((content): content is Extract<UsableContent, { kind: Kind }> => content.kind === kind);
}

/** A report has one set of readings and one set of settings. */
function isExclusive({ content }: ReportFile): boolean {
  return content.kind === 'status' || content.kind === 'settings';
}

export function isUsable({ content }: ReportFile): boolean {
  return content.kind !== 'unusable';
}

/** Adds or removes `entry`. A status or settings file replaces the included one of its kind. */
export function toggleReportFile(includedFiles: readonly ReportFile[], entry: ReportFile): ReportFile[] {
  const isReplaced = (other: ReportFile): boolean =>
    other !== entry && isExclusive(other) && other.content.kind === entry.content.kind;
  return toggleItem(includedFiles, entry).filter((other) => !isReplaced(other));
}

function getMeasurementEpochMs({ content }: ReportFile): number {
  return content.kind === 'status' || content.kind === 'settings' ? (getContentTime(content)?.epochMs ?? 0) : 0;
}

/** Returns every log and graph, and the status and the settings that were measured last. */
export function selectDefaultFiles(files: readonly ReportFile[]): ReportFile[] {
  return files
    .filter(isUsable)
    .sort((first, second) => getMeasurementEpochMs(first) - getMeasurementEpochMs(second))
    .reduce<ReportFile[]>(toggleReportFile, []);
}

/** Returns each event of `logs` once, or null when there is no log. */
function mergeLogs(logs: readonly LogContent[]): ReportLog | null {
  const [firstLog] = logs;
  if (firstLog === undefined) return null;
  const eventsByKey = new Map<string, LogEvent>();
  for (const event of logs.flatMap(({ events }) => events))
    eventsByKey.set(`${event.index}@${event.at.epochMs}`, event);
  const filters = logs.flatMap(({ filter }) => filter ?? []);
  return {
    kind: 'log',
    device: firstLog.device,
    events: [...eventsByKey.values()].sort((first, second) => second.index - first.index),
    filters: filters.length < logs.length ? null : [...new Set(filters)],
  };
}

function describeContent({ content }: ReportFile, isMerged: boolean): string {
  switch (content.kind) {
    case 'unusable':
      return content.reason;
    case 'status':
      return `Readings of ${formatDateTime(content.status.at)}`;
    case 'settings':
      return `Settings of ${formatDateTime(content.readAt)}`;
    case 'log': {
      const count = formatCount(content.events.length, getEventName(content.filter));
      return [count, content.filter && 'filtered', isMerged && 'merged with the other logs'].filter(Boolean).join(', ');
    }
    case 'graph': {
      const usage = content.graph.finding ? 'Chart and finding' : 'Chart';
      return content.device ? usage : `${usage}. The file does not identify its device.`;
    }
  }
}

/** Returns what a report of `includedFiles` takes from `entry`, or that it is left out. */
export function describeUsage(entry: ReportFile, includedFiles: readonly ReportFile[]): string {
  if (includedFiles.includes(entry)) return describeContent(entry, listContents(includedFiles, 'log').length > 1);
  const isSuperseded = isExclusive(entry) && includedFiles.some(({ content }) => content.kind === entry.content.kind);
  const label = isSuperseded ? `Left out: a report takes one ${entry.content.kind} file` : 'Left out';
  return `${label}. ${describeContent(entry, false)}`;
}

/** `files` has at most one status and one settings file. The logs are merged, and the graphs ordered newest first. */
export function createFilesContent(files: readonly ReportFile[]): ReportContent {
  const [status] = listContents(files, 'status');
  const [settings] = listContents(files, 'settings');
  const log = mergeLogs(listContents(files, 'log'));
  const graphs = listContents(files, 'graph').sort(
    (first, second) => (second.graph.at?.epochMs ?? 0) - (first.graph.at?.epochMs ?? 0),
  );
  const devices = [status, settings, log, ...graphs].flatMap((content) => content?.device ?? []);
  return {
    device: devices.find(({ serial }) => serial !== '') ?? devices[0] ?? null,
    status: status ?? createMissingSection('No status file is included.'),
    settings: settings ?? createMissingSection('No settings file is included.'),
    log: log ?? createMissingSection('No event log is included.'),
    graphs: graphs.map(({ graph }) => graph),
    sources: files.map((entry) => ({ fileName: entry.file.name, usage: describeUsage(entry, files) })),
  };
}
