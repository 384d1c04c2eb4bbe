import type { LogEvent } from './logEvent';
import { getWallClockMs } from './timestamp';
import type { TripCause } from './tripCause';

export type TripEvent = Extract<LogEvent, { kind: 'trip' }>;

export interface TripSummary {
  tripCount: number;
  /** Most frequent first. Of equal counts, the cause that tripped last is first. */
  countsByCause: { cause: TripCause; count: number }[];
  /** 24 counts, by the hour at the site: each event's own UTC offset applies. */
  countsByHour: number[];
  firstTrip: TripEvent;
  lastTrip: TripEvent;
}

const HOURS_PER_DAY = 24;

/** Returns null when `events` has no trip. Trips are ordered by index, because the device's clock can be set back. */
export function summarizeTrips(events: readonly LogEvent[]): TripSummary | null {
  const trips = events.filter((event) => event.kind === 'trip').sort((a, b) => b.index - a.index);
  const lastTrip = trips.at(0);
  const firstTrip = trips.at(-1);
  if (lastTrip === undefined || firstTrip === undefined) return null;

  const causeCounts = new Map<TripCause, number>();
  const countsByHour = Array<number>(HOURS_PER_DAY).fill(0);
  for (const { cause, at } of trips) {
    const hour = new Date(getWallClockMs(at)).getUTCHours();
    causeCounts.set(cause, (causeCounts.get(cause) ?? 0) + 1);
    countsByHour[hour] = (countsByHour[hour] ?? 0) + 1;
  }
  const countsByCause = [...causeCounts].map(([cause, count]) => ({ cause, count })).sort((a, b) => b.count - a.count);
  return { tripCount: trips.length, countsByCause, countsByHour, firstTrip, lastTrip };
}
