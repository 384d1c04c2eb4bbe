import { Platform } from 'react-native';

// Android rejects the sixth scan start within 30 s. The extra second covers the delay until the native start.
const MAX_START_COUNT = 5;
const WINDOW_MS = 31_000;

/** Tracks Android's limit on scan starts. iOS has no limit. */
export class ScanStartLimiter {
  private startTimesMs: number[] = [];

  recordStart(): void {
    if (Platform.OS === 'android') this.startTimesMs = [...this.getRecentStartTimesMs(), performance.now()];
  }

  getRemainingStartCount(): number {
    return MAX_START_COUNT - this.getRecentStartTimesMs().length;
  }

  /** Returns the time until the next start is allowed, or 0 if it is allowed now. */
  getDelayMs(): number {
    const limitingStartMs = this.getRecentStartTimesMs().at(-MAX_START_COUNT);
    return limitingStartMs === undefined ? 0 : limitingStartMs + WINDOW_MS - performance.now();
  }

  private getRecentStartTimesMs(): number[] {
    return this.startTimesMs.filter((startMs) => performance.now() - startMs < WINDOW_MS);
  }
}
