import type { LogEvent, LogEventKind } from '@/domain/logEvent';
import type { Timestamp } from '@/domain/timestamp';
import { getDayNumber } from '@/ui/formatTime';

/** Null shows every event. */
export type LogFilter = LogEventKind | null;

export const LOG_FILTERS: Readonly<Record<LogEventKind, { label: string; eventName: string }>> = {
  trip: { label: 'Trips', eventName: 'trip' },
  command: { label: 'Commands', eventName: 'command' },
  setting: { label: 'Settings', eventName: 'setting change' },
  power: { label: 'Power', eventName: 'power event' },
};

export type LogItem =
  | { type: 'day'; key: string; at: Timestamp }
  | { type: 'event'; key: string; event: LogEvent; isFirst: boolean; isLast: boolean };

/** Returns the singular name of the events that `filter` shows. */
export function getEventName(filter: LogFilter): string {
  return filter === null ? 'event' : LOG_FILTERS[filter].eventName;
}

export function filterEvents(events: LogEvent[], filter: LogFilter): LogEvent[] {
  return filter === null ? events : events.filter(({ kind }) => kind === filter);
}

/** Returns true when an index between the newest and the oldest of `events` is absent. */
export function hasIndexGap(events: readonly LogEvent[]): boolean {
  const newestEvent = events.at(0);
  const oldestEvent = events.at(-1);
  if (newestEvent === undefined || oldestEvent === undefined) return false;
  return newestEvent.index - oldestEvent.index >= events.length;
}

/** Inserts a heading before each run of events of one day. A day recurs where the device's clock was set back. */
export function groupEventsByDay(events: readonly LogEvent[]): LogItem[] {
  const dayNumbers = events.map(({ at }) => getDayNumber(at));
  const items: LogItem[] = [];
  events.forEach((event, index) => {
    const isFirst = dayNumbers[index] !== dayNumbers[index - 1];
    const isLast = dayNumbers[index] !== dayNumbers[index + 1];
    if (isFirst) items.push({ type: 'day', key: `day-${event.index}`, at: event.at });
    items.push({ type: 'event', key: String(event.index), event, isFirst, isLast });
  });
  return items;
}
