import { createStore } from 'zustand/vanilla';

import { DeviceError } from '@/domain/deviceError';
import type { Sample } from '@/domain/measurement';
import type { Unsubscribe } from '@/services/deviceLink';
import type { Session } from '@/session/session';
import { isActive } from '@/session/sessionState';

import { LIVE_INTERVAL_MS, LiveWindow, type LiveSamples } from './liveWindow';

const STALE_TIMEOUT_MS = 3000;

export interface LiveState {
  samples: LiveSamples;
  /** True while the last sample is not current. */
  isStale: boolean;
  /** Why the device is not streaming, until the next request. */
  error: DeviceError | null;
}

/** Collects live samples from `open` until the end of the session. The device streams only while the session is active. */
export class LiveCollector {
  private readonly liveWindow = new LiveWindow();
  readonly store = createStore<LiveState>(() => ({
    samples: this.liveWindow.getSamples(),
    isStale: true,
    error: null,
  }));

  private isOpen = false;
  private isStreamExpected = false;
  private staleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly session: Session) {}

  /** Follows the session until the returned function is called. */
  start(): Unsubscribe {
    const subscriptions = [
      this.session.client.liveSamples.subscribe((samples) => this.handleSamples(samples)),
      this.session.store.subscribe(() => this.updateStream()),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.stopStream();
    };
  }

  open(): void {
    this.isOpen = true;
    this.updateStream();
  }

  /** Asks the device for the stream. A failure is published in `store`. */
  async requestStream(): Promise<void> {
    this.store.setState({ error: null });
    try {
      await this.session.client.setLiveInterval(LIVE_INTERVAL_MS);
      // Only a sample extends the time for which the graph is current.
      if (this.isStreamExpected && this.store.getState().isStale) this.restartStaleTimer();
    } catch (error) {
      if (!(error instanceof DeviceError)) throw error;
      if (this.isStreamExpected) this.store.setState({ error });
    }
  }

  private updateStream(): void {
    if (!this.isOpen || !isActive(this.session.store.getState())) {
      this.stopStream();
    } else if (!this.isStreamExpected) {
      this.isStreamExpected = true;
      void this.requestStream();
    }
  }

  private stopStream(): void {
    if (!this.isStreamExpected) return;
    this.isStreamExpected = false;
    this.liveWindow.markInterrupted();
    clearTimeout(this.staleTimer);
    this.store.setState({ isStale: true, error: null });
    this.session.client.setLiveInterval(0).catch((error: unknown) => {
      // A dropped link ends the stream, and the client discards the frames of one that continues.
      if (!(error instanceof DeviceError)) throw error;
    });
  }

  private handleSamples(samples: Sample[]): void {
    if (samples.length === 0) return;
    this.liveWindow.appendFrame(samples, Date.now());
    this.restartStaleTimer();
    this.store.setState({ samples: this.liveWindow.getSamples(), isStale: false, error: null });
  }

  private restartStaleTimer(): void {
    clearTimeout(this.staleTimer);
    this.staleTimer = setTimeout(() => {
      this.store.setState({ isStale: true });
      void this.requestStream();
    }, STALE_TIMEOUT_MS);
  }
}
