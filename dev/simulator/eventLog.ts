import { getElement, type EventRecord, type Table } from './records';

const MAX_NEW_EVENT_COUNT = 2000;

/** The events of the history, then those since. Past its limit it overwrites the history and the oldest new events. */
export class EventLog {
  private newEvents: readonly EventRecord[] = [];
  private appendedCount = 0;

  constructor(private readonly pastEvents: Table<EventRecord>) {}

  /** Later events do not affect the returned table. */
  get table(): Table<EventRecord> {
    const { pastEvents, newEvents } = this;
    const endIndex = pastEvents.endIndex + this.appendedCount;
    const firstNewIndex = endIndex - newEvents.length;
    return {
      firstIndex: firstNewIndex === pastEvents.endIndex ? pastEvents.firstIndex : firstNewIndex,
      endIndex,
      getRecord: (index) =>
        index < firstNewIndex ? pastEvents.getRecord(index) : getElement(newEvents, index - firstNewIndex),
    };
  }

  append(event: EventRecord): void {
    this.newEvents = [...this.newEvents, event].slice(-MAX_NEW_EVENT_COUNT);
    this.appendedCount += 1;
  }
}
