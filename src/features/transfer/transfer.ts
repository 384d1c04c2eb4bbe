import { createStore } from 'zustand/vanilla';

import type { TransferOptions, TransferProgress } from '@/domain/transfer';

import { RemainingTimeEstimator } from './remainingTimeEstimator';

/** A fast link reports progress 60 times a second. */
const MIN_UPDATE_INTERVAL_MS = 250;

export interface RunningTransfer {
  status: 'running';
  /** Null until the device reports the record count. */
  progress: TransferProgress | null;
  remainingS: number | null;
}

export type TransferState = { status: 'idle' | 'cancelled' } | RunningTransfer | { status: 'failed'; error: unknown };

/** Runs one download at a time, and publishes its state. */
export class Transfer {
  readonly store = createStore<TransferState>(() => ({ status: 'idle' }));

  private controller: AbortController | null = null;

  get isRunning(): boolean {
    return this.controller !== null;
  }

  /**
   * Cancels the running download and starts `download`, which must pass its options to the `DeviceClient`.
   * Never rejects: resolves to null after a cancellation or a failure, which `store` then reports.
   */
  async run<Result>(download: (options: Required<TransferOptions>) => Promise<Result>): Promise<Result | null> {
    this.controller?.abort();
    const controller = new AbortController();
    const { signal } = controller;
    this.controller = controller;
    this.store.setState({ status: 'running', progress: null, remainingS: null }, true);
    try {
      const result = await download({ signal, onProgress: this.createProgressListener(signal) });
      if (signal.aborted) return null;
      this.finish({ status: 'idle' });
      return result;
    } catch (error) {
      if (!signal.aborted) this.finish({ status: 'failed', error });
      return null;
    }
  }

  cancel(): void {
    if (this.controller === null) return;
    this.controller.abort();
    this.finish({ status: 'cancelled' });
  }

  private finish(state: TransferState): void {
    this.controller = null;
    this.store.setState(state, true);
  }

  private createProgressListener(signal: AbortSignal): (progress: TransferProgress) => void {
    const estimator = new RemainingTimeEstimator();
    let updatedAtMs = -Infinity;
    return (progress) => {
      const nowMs = performance.now();
      if (signal.aborted || nowMs - updatedAtMs < MIN_UPDATE_INTERVAL_MS) return;
      updatedAtMs = nowMs;
      const remainingS = estimator.estimateRemainingS(progress, nowMs);
      this.store.setState({ status: 'running', progress, remainingS }, true);
    };
  }
}
