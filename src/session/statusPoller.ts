import { DeviceError } from '@/domain/deviceError';
import type { StatusSnapshot } from '@/domain/status';

const POLL_INTERVAL_MS = 1000;
const STALE_AFTER_MS = 3000;

interface StatusPollerOptions {
  getStatus: () => Promise<StatusSnapshot>;
  onStatus: (status: StatusSnapshot) => void;
  onStale: () => void;
}

/** The state of one period of polling. A response that belongs to an earlier period is discarded. */
interface PollingPeriod {
  pollTimer: ReturnType<typeof setInterval>;
  staleTimer?: ReturnType<typeof setTimeout>;
  isRequestPending: boolean;
  isPollDue: boolean;
  lastStatusAtMs: number;
}

/** Requests the status every second, and reports when the latest one becomes stale. */
export class StatusPoller {
  private period: PollingPeriod | null = null;

  constructor(private readonly options: StatusPollerOptions) {}

  start(): void {
    if (this.period !== null) return;
    this.period = {
      pollTimer: setInterval(() => void this.poll(), POLL_INTERVAL_MS),
      isRequestPending: false,
      isPollDue: false,
      lastStatusAtMs: -Infinity,
    };
    void this.poll();
  }

  stop(): void {
    clearInterval(this.period?.pollTimer);
    clearTimeout(this.period?.staleTimer);
    this.period = null;
  }

  /** Checks the status's age on the monotonic clock, because a blocked thread delays the stale timer. */
  checkStaleness(): void {
    if (this.period === null || performance.now() - this.period.lastStatusAtMs > STALE_AFTER_MS) this.options.onStale();
  }

  /** Requests a status now, or as soon as the pending request settles. Does nothing while polling is stopped. */
  async poll(): Promise<void> {
    const { period } = this;
    if (period === null) return;
    period.isPollDue = period.isRequestPending;
    if (period.isRequestPending) return;
    period.isRequestPending = true;
    const requestedAtMs = performance.now();
    try {
      const status = await this.options.getStatus();
      // A blocked thread delays the response and its timeout alike, so the status can be as old as its request.
      const isCurrent = this.period === period && performance.now() - requestedAtMs <= STALE_AFTER_MS;
      if (isCurrent) this.publishStatus(period, status);
    } catch (error) {
      // The stale timer and the link watchdog report a failed poll.
      if (!(error instanceof DeviceError)) throw error;
    } finally {
      period.isRequestPending = false;
    }
    if (period.isPollDue && this.period === period) void this.poll();
  }

  private publishStatus(period: PollingPeriod, status: StatusSnapshot): void {
    period.lastStatusAtMs = performance.now();
    clearTimeout(period.staleTimer);
    period.staleTimer = setTimeout(this.options.onStale, STALE_AFTER_MS);
    this.options.onStatus(status);
  }
}
