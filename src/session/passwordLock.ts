const MAX_FAILURE_COUNT = 3;
const LOCK_DURATION_MS = 30_000;

/** Counts wrong passwords for one serial number. It outlives a session, so a reconnect does not lift the lock. */
export class PasswordLock {
  private failureCount = 0;
  /** On the monotonic clock. */
  private lockedUntilMs = -Infinity;

  getRemainingAttemptCount(): number {
    return MAX_FAILURE_COUNT - this.failureCount;
  }

  getRemainingLockS(): number {
    return Math.max(0, Math.ceil((this.lockedUntilMs - performance.now()) / 1000));
  }

  recordFailure(): void {
    this.failureCount++;
    if (this.failureCount < MAX_FAILURE_COUNT) return;
    this.failureCount = 0;
    this.lockedUntilMs = performance.now() + LOCK_DURATION_MS;
  }

  recordSuccess(): void {
    this.failureCount = 0;
  }
}
