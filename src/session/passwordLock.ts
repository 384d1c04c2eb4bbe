import type { PasswordAttemptStore } from '@/storage/passwordAttempts';

const MAX_FAILURE_COUNT = 3;
const LOCK_DURATION_MS = 30_000;

/** Counts wrong passwords for one serial number. The count and the lock outlive a session and a restart of the app. */
export class PasswordLock {
  private failureCount: number;
  /** On the monotonic clock, so that a change of the phone's clock has no effect while the app runs. */
  private lockedUntilMs: number;

  constructor(
    private readonly serial: string,
    private readonly store: PasswordAttemptStore,
  ) {
    const { failureCount = 0, lockedUntil = null } = store.get(serial) ?? {};
    // The limit applies when the phone's clock was set back after the lock was stored.
    const remainingMs = lockedUntil === null ? 0 : Math.min(LOCK_DURATION_MS, lockedUntil - Date.now());
    this.failureCount = failureCount;
    this.lockedUntilMs = performance.now() + remainingMs;
  }

  getRemainingAttemptCount(): number {
    return MAX_FAILURE_COUNT - this.failureCount;
  }

  getRemainingLockS(): number {
    return Math.max(0, Math.ceil((this.lockedUntilMs - performance.now()) / 1000));
  }

  recordFailure(): void {
    this.failureCount++;
    if (this.failureCount < MAX_FAILURE_COUNT) {
      this.store.set(this.serial, { failureCount: this.failureCount, lockedUntil: null });
      return;
    }
    this.failureCount = 0;
    this.lockedUntilMs = performance.now() + LOCK_DURATION_MS;
    this.store.set(this.serial, { failureCount: 0, lockedUntil: Date.now() + LOCK_DURATION_MS });
  }

  recordSuccess(): void {
    this.failureCount = 0;
    this.store.set(this.serial, { failureCount: 0, lockedUntil: null });
  }
}
