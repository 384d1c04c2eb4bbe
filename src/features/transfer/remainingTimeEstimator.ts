import type { TransferProgress } from '@/domain/transfer';

const RATE_WINDOW_MS = 20_000;
const MIN_MEASUREMENT_MS = 1000;
/** A longer silence is a pause, which says nothing about the link's rate. */
const MAX_SAMPLE_INTERVAL_MS = 3000;

/** Estimates the remaining time of a transfer from its recent rate. */
export class RemainingTimeEstimator {
  private samples: { atMs: number; receivedCount: number }[] = [];

  /** Records `progress` at `nowMs`. Returns null until the rate has been measured. */
  estimateRemainingS({ receivedCount, totalCount }: TransferProgress, nowMs: number): number | null {
    const wasPaused = nowMs - (this.samples.at(-1)?.atMs ?? nowMs) > MAX_SAMPLE_INTERVAL_MS;
    this.samples = wasPaused ? [] : this.samples.filter(({ atMs }) => nowMs - atMs <= RATE_WINDOW_MS);
    const [first] = this.samples;
    this.samples.push({ atMs: nowMs, receivedCount });
    if (first === undefined || nowMs - first.atMs < MIN_MEASUREMENT_MS) return null;

    const recordsPerS = (1000 * (receivedCount - first.receivedCount)) / (nowMs - first.atMs);
    return recordsPerS > 0 ? (totalCount - receivedCount) / recordsPerS : null;
  }
}
