import type { Recording } from '@/domain/recording';
import type { Timestamp } from '@/domain/timestamp';
import { formatTimeWithSeconds } from '@/ui/formatTime';

import type { TimeAxis } from './messages';

/** A shorter recording reads better in seconds from its start. */
const MIN_WALL_CLOCK_DURATION_S = 10;

/** Returns seconds from the trip where there is one, and otherwise the wall-clock time where it is known. */
export function selectTimeAxis({ timesS, timeOrigin, trip }: Recording, isLive: boolean): TimeAxis {
  if (trip !== null) return { kind: 'relative', zeroS: trip.timeS };
  const durationS = (timesS[timesS.length - 1] ?? 0) - (timesS[0] ?? 0);
  if (timeOrigin === null || (!isLive && durationS < MIN_WALL_CLOCK_DURATION_S)) return { kind: 'relative', zeroS: 0 };
  return { kind: 'wallClock', origin: timeOrigin };
}

/** Returns the wall-clock time at `timeS` of a recording that starts at `origin`. */
export function getTimestampAt(origin: Timestamp, timeS: number): Timestamp {
  return { ...origin, epochMs: Math.round(origin.epochMs + timeS * 1000) };
}

/** Returns "09:41:05.2". `decimalCount` is at most 3. */
export function formatClockTime(timestamp: Timestamp, decimalCount: number): string {
  const fraction = String(new Date(timestamp.epochMs).getUTCMilliseconds()).padStart(3, '0').slice(0, decimalCount);
  return formatTimeWithSeconds(timestamp) + (fraction && `.${fraction}`);
}
