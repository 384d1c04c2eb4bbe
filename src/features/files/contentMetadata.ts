import { getEnumLabel } from '@/domain/enumValue';
import type { FileContent } from '@/domain/fileContent';
import type { Recording } from '@/domain/recording';
import { createTimestamp, type Timestamp } from '@/domain/timestamp';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import type { NewFile } from '@/storage/savedFiles';
import { formatDayAndMonth, formatTime } from '@/ui/formatTime';

import type { ReportDevice } from './reportDevice';

type StoredContent = FileContent | { kind: 'report'; device: ReportDevice | null };

/** Returns the time of the trip, or else of the first sample. */
function getRecordingTime({ timeOrigin, trip, timesS }: Recording): Timestamp | null {
  if (timeOrigin === null) return null;
  return { ...timeOrigin, epochMs: timeOrigin.epochMs + Math.round(1000 * (trip?.timeS ?? timesS[0] ?? 0)) };
}

/** Returns the time at which the data was measured or read, or null when the content has no such time. */
export function getContentTime(content: StoredContent): Timestamp | null {
  switch (content.kind) {
    case 'status':
      return content.status.at;
    case 'settings':
      return content.readAt;
    case 'graph':
      return getRecordingTime(content.recording);
    case 'log':
    case 'report':
      return null;
  }
}

const NAME_PREFIXES = { status: 'Status', log: 'Event log', settings: 'Settings', report: 'Service report' };

function getNamePrefix(content: StoredContent): string {
  if (content.kind !== 'graph') return NAME_PREFIXES[content.kind];
  const { trip } = content.recording;
  if (trip === null) return 'Graph';
  return trip.cause === null ? 'Trip' : getEnumLabel(TRIP_CAUSE_LABELS, trip.cause);
}

/** Returns a name such as "Phase loss 10 Jan 02:14". `namePrefix` replaces the text before the date. */
export function createDefaultName(content: StoredContent, namePrefix = getNamePrefix(content)): string {
  const time = getContentTime(content) ?? createTimestamp(Date.now());
  return `${namePrefix} ${formatDayAndMonth(time)} ${formatTime(time)}`;
}

/** Returns the fields of a `SavedFile` that come from its content. */
export function getContentMetadata(content: StoredContent): Omit<NewFile, 'name' | 'parts'> {
  const device = content.kind === 'graph' ? content.recording.device : content.device;
  return {
    kind: content.kind,
    deviceName: device?.name || null,
    deviceSerial: device?.serial || null,
    isTrip: content.kind === 'graph' && content.recording.trip !== null,
  };
}
