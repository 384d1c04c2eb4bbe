import { createStore } from 'zustand/vanilla';

import { DeviceError } from '@/domain/deviceError';
import type { LogEvent } from '@/domain/logEvent';
import type { IndexRange, TransferOptions, TransferProgress } from '@/domain/transfer';
import type { Unsubscribe } from '@/services/deviceLink';
import type { Session } from '@/session/session';
import { setActiveInterval } from '@/session/setActiveInterval';

import { readTableRange } from '../transfer/readTableRange';
import type { Transfer } from '../transfer/transfer';

const REFRESH_INTERVAL_MS = 3000;
/** One screen of events, which the slow link delivers in under a second. */
const FIRST_PAGE_SIZE = 7;
/** Each page costs a round trip, and Cancel discards the unfinished one. Pages double until one takes this long. */
const MIN_PAGE_DURATION_MS = 4000;

export interface EventLogState {
  /** Newest first. It is the whole log only while `missingCount` is 0. */
  events: LogEvent[];
  /** The number of events that are on the device and not in `events`. Null before the first response. */
  missingCount: number | null;
  /** The number of events that the device overwrote before they were read. */
  overwrittenCount: number;
  /** Epoch milliseconds of the last response that gave the end of the log. */
  checkedAtMs: number | null;
  hasRefreshFailed: boolean;
}

interface Ranges {
  /** The indexes that the device holds. */
  table: IndexRange;
  /** The indexes that need no further read. */
  loaded: IndexRange;
}

/** The phone's copy of the device's event log. It loads from the newest event backwards, in pages. */
export class EventLog {
  readonly store = createStore<EventLogState>(() => ({
    events: [],
    missingCount: null,
    overwrittenCount: 0,
    checkedAtMs: null,
    hasRefreshFailed: false,
  }));

  private ranges: Ranges | null = null;
  private download: Promise<LogEvent[] | null> = Promise.resolve(null);
  private isRefreshing = false;

  constructor(
    private readonly session: Session,
    readonly transfer: Transfer,
  ) {}

  /**
   * Downloads every missing event, or joins the running download. Resolves to the complete log, newest first, or to
   * null after a cancellation or a failure, which `transfer` then reports.
   */
  loadCompleteLog(): Promise<LogEvent[] | null> {
    if (!this.transfer.isRunning) this.download = this.transfer.run((options) => this.readMissingEvents(options));
    return this.download;
  }

  /** Loads the log and follows new events, until the returned function is called. A running download continues. */
  watch(): Unsubscribe {
    void this.refresh();
    const refreshUnlessDownloading = (): void => {
      // Each page of a download reveals new events, with no extra request.
      if (!this.transfer.isRunning) void this.refresh();
    };
    const stopInterval = setActiveInterval(this.session, refreshUnlessDownloading, REFRESH_INTERVAL_MS);
    const unsubscribe = this.session.store.subscribe(({ status }, previousState) => {
      if (status !== null && status.deviceState !== previousState.status?.deviceState) void this.refresh();
    });
    return () => {
      stopInterval();
      unsubscribe();
    };
  }

  /** Fetches a few new events with no progress display, and downloads the rest unless the user has to resume. */
  private async refresh(): Promise<void> {
    if (this.isRefreshing) return;
    this.isRefreshing = true;
    try {
      if (this.ranges !== null) await this.readNewEvents(this.ranges, FIRST_PAGE_SIZE, {});
      const isIncomplete = this.store.getState().missingCount !== 0;
      if (isIncomplete && this.transfer.store.getState().status === 'idle') void this.loadCompleteLog();
    } catch (error) {
      if (!(error instanceof DeviceError)) throw error;
      this.store.setState({ hasRefreshFailed: true });
    } finally {
      this.isRefreshing = false;
    }
  }

  private async readMissingEvents({ signal, onProgress }: Required<TransferOptions>): Promise<LogEvent[]> {
    const reportProgress = (pageProgress: TransferProgress): void => {
      const { events, missingCount } = this.store.getState();
      const totalCount = events.length + (missingCount ?? 0);
      onProgress({ receivedCount: Math.min(totalCount, events.length + pageProgress.receivedCount), totalCount });
    };
    const options = { signal, onProgress: reportProgress };

    if (this.ranges === null) this.ranges = await this.readRanges(signal);
    else await this.readNewEvents(this.ranges, FIRST_PAGE_SIZE, options);

    const { ranges } = this;
    let pageSize = FIRST_PAGE_SIZE;
    while (this.store.getState().missingCount !== 0) {
      const startedAtMs = performance.now();
      if (ranges.loaded.endIndex < ranges.table.endIndex) await this.readNewEvents(ranges, pageSize, options);
      else await this.readOlderEvents(ranges, pageSize, options);
      if (performance.now() - startedAtMs < MIN_PAGE_DURATION_MS) pageSize *= 2;
    }
    return this.store.getState().events;
  }

  private async readRanges(signal: AbortSignal): Promise<Ranges> {
    const table = await readTableRange((options) => this.session.client.readEvents(options), signal);
    const ranges = { table, loaded: { firstIndex: table.endIndex, endIndex: table.endIndex } };
    this.publish(ranges, this.store.getState().events);
    return ranges;
  }

  private async readNewEvents(ranges: Ranges, maxCount: number, options: TransferOptions): Promise<void> {
    const { loaded, table } = ranges;
    const page = { firstIndex: loaded.endIndex, endIndex: loaded.endIndex + maxCount };
    const records = await this.readPage(table, page, options);
    // A refresh and a download can read the same page at the same time.
    const newEvents = records.filter(({ index }) => index >= loaded.endIndex).reverse();
    loaded.endIndex = Math.max(loaded.endIndex, (records.at(-1)?.index ?? -1) + 1, table.firstIndex);
    const { events } = this.store.getState();
    this.publish(ranges, newEvents.length === 0 ? events : [...newEvents, ...events]);
  }

  private async readOlderEvents(ranges: Ranges, maxCount: number, options: TransferOptions): Promise<void> {
    const { loaded, table } = ranges;
    const page = { firstIndex: Math.max(table.firstIndex, loaded.firstIndex - maxCount), endIndex: loaded.firstIndex };
    const records = await this.readPage(table, page, options);
    loaded.firstIndex = page.firstIndex;
    this.publish(ranges, [...this.store.getState().events, ...records.reverse()]);
  }

  /** Also updates `table` from the device's response. */
  private async readPage(table: IndexRange, page: IndexRange, options: TransferOptions): Promise<LogEvent[]> {
    const { records, gaps, tableEndIndex } = await this.session.client.readEvents({ ...page, ...options });
    table.firstIndex = Math.max(table.firstIndex, ...gaps.map((gap) => gap.endIndex));
    table.endIndex = tableEndIndex;
    return records;
  }

  private publish({ table, loaded }: Ranges, events: LogEvent[]): void {
    const missingCount =
      Math.max(0, loaded.firstIndex - table.firstIndex) + Math.max(0, table.endIndex - loaded.endIndex);
    this.store.setState({
      events,
      missingCount,
      overwrittenCount: table.endIndex - events.length - missingCount,
      checkedAtMs: Date.now(),
      hasRefreshFailed: false,
    });
  }
}
