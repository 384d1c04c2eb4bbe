import assert from 'node:assert/strict';

import type { Driver } from './driver';
import { FreshnessMonitor } from './freshnessMonitor';
import { RequestMonitor } from './requestMonitor';

const CHECK_INTERVAL_MS = 400;

interface ActiveFault {
  endsAtMs: number;
  clear: () => void;
}

/** The system under test. It advances the time, ends each fault when it is due, and checks the invariants. */
export class Harness {
  readonly requests: RequestMonitor;
  readonly freshness: FreshnessMonitor;

  private readonly activeFaults = new Set<ActiveFault>();
  private readonly idleResources: ReturnType<Harness['countResources']>;

  /** `driver` must have no device open. */
  constructor(readonly driver: Driver) {
    this.requests = new RequestMonitor(driver.simulator.device);
    this.freshness = new FreshnessMonitor(driver.simulator);
    this.idleResources = this.countResources();
  }

  /** Calls `clear` after `durationMs`. It uses no timer, because timers are counted. */
  scheduleFaultEnd(durationMs: number, clear: () => void) {
    this.activeFaults.add({ endsAtMs: Date.now() + durationMs, clear });
  }

  /** Advances the time by `durationMs`, or until `isDone` returns true. Checks the invariants at least once. */
  async advanceTime(durationMs: number, isDone = () => false) {
    let remainingMs = durationMs;
    do {
      const stepMs = Math.min(remainingMs, CHECK_INTERVAL_MS);
      remainingMs -= stepMs;
      await this.driver.advanceTime(stepMs);
      this.requests.assertNoViolation();
      this.freshness.assertFresh(this.driver.getCurrentValues());
      await this.clearDueFaults();
    } while (remainingMs > 0 && !isDone());
  }

  /** Leaves the device, and checks that the session left nothing behind. */
  async leaveDevice() {
    await this.driver.leave();
    await this.advanceTime(this.driver.timerGraceMs);
    this.requests.recordSessionEnd();
    assert.deepEqual(this.countResources(), this.idleResources);
  }

  private async clearDueFaults() {
    for (const fault of this.activeFaults) {
      if (fault.endsAtMs > Date.now()) continue;
      this.activeFaults.delete(fault);
      await this.driver.changeEnvironment(fault.clear);
    }
  }

  private countResources() {
    const { link, adapter, device } = this.driver.simulator;
    return {
      timerCount: this.driver.getTimerCount(),
      linkListenerCount: link.listenerCount,
      adapterListenerCount: adapter.stateChanged.listenerCount,
      connectionCount: device.radioChanged.listenerCount,
    };
  }
}
