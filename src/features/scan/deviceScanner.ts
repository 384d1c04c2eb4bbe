import { createStore } from 'zustand/vanilla';

import { LinkError, type LinkErrorCode } from '@/domain/linkError';
import type { Advertisement, DeviceLink, Unsubscribe } from '@/services/deviceLink';

import { mergeAdvertisement, type NearbyDevice } from './nearbyDevices';

const NO_DEVICES_TIMEOUT_MS = 15_000;
/** A low-latency scan drains the battery, so it also ends when it has found devices. */
const MAX_SCAN_DURATION_MS = 60_000;
/** A device advertises up to 50 times a second. Only a new device is published at once. */
const PUBLISH_INTERVAL_MS = 1000;

export interface ScanState {
  phase: 'idle' | 'scanning' | 'no_devices';
  /** In order of discovery, so that a row never moves under the user's finger. */
  devices: NearbyDevice[];
  errorCode: LinkErrorCode | null;
}

const INITIAL_STATE: ScanState = { phase: 'idle', devices: [], errorCode: null };

export class DeviceScanner {
  readonly store = createStore<ScanState>(() => INITIAL_STATE);

  private readonly devicesById = new Map<string, NearbyDevice>();
  private timers: ReturnType<typeof setTimeout>[] = [];
  private publishTimer: ReturnType<typeof setInterval> | undefined;
  private stopLinkScan: Unsubscribe | undefined;
  /** Changes on each stop, which invalidates a start that still waits for the permission prompt. */
  private generation = 0;

  constructor(private readonly link: DeviceLink) {}

  async start(): Promise<void> {
    this.reset();
    const { generation } = this;
    try {
      const isPermitted = await this.link.requestPermission();
      if (isPermitted && generation === this.generation) this.startLinkScan();
    } catch (error) {
      this.fail(error instanceof LinkError ? error.code : 'failed');
    }
  }

  /** Ends the scan and keeps its results. */
  stop(): void {
    this.generation += 1;
    this.timers.forEach(clearTimeout);
    clearInterval(this.publishTimer);
    this.stopLinkScan?.();
    this.stopLinkScan = undefined;
    if (this.store.getState().phase !== 'scanning') return;
    this.publishDevices();
    this.store.setState({ phase: 'idle' });
  }

  /** Ends the scan and discards its results. */
  reset(): void {
    this.stop();
    this.devicesById.clear();
    this.store.setState(INITIAL_STATE);
  }

  private startLinkScan(): void {
    this.store.setState({ phase: 'scanning' });
    this.publishTimer = setInterval(() => this.publishDevices(), PUBLISH_INTERVAL_MS);
    this.timers = [setTimeout(() => this.stop(), MAX_SCAN_DURATION_MS)];
    this.stopLinkScan = this.link.scan({
      onStart: () => this.timers.push(setTimeout(() => this.stopIfEmpty(), NO_DEVICES_TIMEOUT_MS)),
      onAdvertisement: (advertisement) => this.addAdvertisement(advertisement),
      onError: ({ code }) => this.fail(code),
    });
  }

  private addAdvertisement(advertisement: Advertisement): void {
    const previous = this.devicesById.get(advertisement.deviceId);
    this.devicesById.set(advertisement.deviceId, mergeAdvertisement(previous, advertisement, Date.now()));
    if (previous === undefined) this.publishDevices();
  }

  private publishDevices(): void {
    this.store.setState({ devices: [...this.devicesById.values()] });
  }

  private stopIfEmpty(): void {
    if (this.devicesById.size > 0) return;
    this.stop();
    this.store.setState({ phase: 'no_devices' });
  }

  private fail(errorCode: LinkErrorCode): void {
    this.stop();
    this.store.setState({ errorCode });
  }
}
