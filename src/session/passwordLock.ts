import { createStore } from 'zustand/vanilla';

const MAX_FAILURE_COUNT = 3;
const LOCK_DURATION_MS = 30_000;

/** Counts wrong passwords for one serial number. It outlives a session, so a reconnect does not lift the lock. */
export class PasswordLock {
  /** `lockedUntilMs` is on the monotonic clock. */
  readonly store = createStore(() => ({ remainingAttemptCount: MAX_FAILURE_COUNT, lockedUntilMs: -Infinity }));

  getRemainingLockS(): number {
    return Math.max(0, Math.ceil((this.store.getState().lockedUntilMs - performance.now()) / 1000));
  }

  recordFailure(): void {
    const remainingAttemptCount = this.store.getState().remainingAttemptCount - 1;
    this.store.setState(
      remainingAttemptCount > 0
        ? { remainingAttemptCount }
        : { remainingAttemptCount: MAX_FAILURE_COUNT, lockedUntilMs: performance.now() + LOCK_DURATION_MS },
    );
  }

  recordSuccess(): void {
    this.store.setState({ remainingAttemptCount: MAX_FAILURE_COUNT });
  }
}
