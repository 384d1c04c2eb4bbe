import { Emitter } from '@/domain/emitter';
import { LinkError } from '@/domain/linkError';
import { ADVERTISEMENT_PREFIX, DEVICE_TYPE_CODES } from '@/protocol/wireCodes';
import type { AdapterState, Advertisement, DeviceLink, Frame, ScanListeners, Unsubscribe } from '@/services/deviceLink';

import { Connection } from './connection';
import type { LinkFaults } from './linkFaults';
import { LINK_PRESETS, type LinkPresetName } from './linkPresets';
import { getNoise } from './noise';
import type { SimulatedAdapter } from './simulatedAdapter';
import type { SimulatedDevice } from './simulatedDevice';

const FIRST_ADVERTISEMENT_DELAY_MS = 100;
const ADVERTISING_INTERVAL_MS = 1000;
const RSSI_VARIATION_DBM = 3;
/** The time from `connect` until notifications are on. */
const CONNECT_DURATION_MS = 250;
const CONNECT_TIMEOUT_MS = 10_000;

/** A `DeviceLink` to simulated devices. Timers run only during a scan, a connection attempt or a transfer. */
export class SimulatedLink implements DeviceLink {
  private readonly frameReceived = new Emitter<Frame>();
  private readonly frameDropped = new Emitter();
  private readonly connectionDropped = new Emitter();
  private connection: Connection | null = null;
  private activeScan: { listeners: ScanListeners; timer: ReturnType<typeof setTimeout> } | null = null;
  private failAttempt: ((error: LinkError) => void) | null = null;

  constructor(
    private readonly devices: readonly SimulatedDevice[],
    private readonly adapter: SimulatedAdapter,
    private readonly faults: LinkFaults,
    /** A change applies from the next connection event. */
    public preset: LinkPresetName,
  ) {
    adapter.stateChanged.subscribe(() => this.handleAdapterChange());
  }

  get connectedDevice(): SimulatedDevice | null {
    return this.connection?.device ?? null;
  }

  get isScanning(): boolean {
    return this.activeScan !== null;
  }

  /** The number of frame, dropped-frame and disconnect listeners that the app holds. */
  get listenerCount(): number {
    return this.frameReceived.listenerCount + this.frameDropped.listenerCount + this.connectionDropped.listenerCount;
  }

  /** Ends the connection with a disconnect event. The device accepts a new one at once. */
  dropConnection(): void {
    if (this.connection === null) return;
    this.closeConnection();
    this.connectionDropped.emit();
  }

  onAdapterState(listener: (state: AdapterState) => void): Unsubscribe {
    listener(this.adapter.state);
    return this.adapter.stateChanged.subscribe(listener);
  }

  async requestPermission(): Promise<boolean> {
    return this.adapter.requestPermission();
  }

  async requestEnable(): Promise<'requested' | 'manual'> {
    return this.adapter.requestEnable();
  }

  async openSystemSettings(page: 'app' | 'location'): Promise<void> {
    this.adapter.openedSettingsPage = page;
  }

  scan(listeners: ScanListeners): Unsubscribe {
    this.stopScan();
    const scan = { listeners, timer: setTimeout(() => reportAdvertisements(), FIRST_ADVERTISEMENT_DELAY_MS) };
    this.activeScan = scan;
    listeners.onStart?.();

    const reportAdvertisements = (): void => {
      const { adapter } = this;
      const error = adapter.getError();
      if (error !== null) return this.failScan(error);
      if (!adapter.isLocationOn) return this.failScan(new LinkError('location_off', 'location services are off'));
      scan.timer = setTimeout(reportAdvertisements, ADVERTISING_INTERVAL_MS);
      if (adapter.state !== 'on' || !adapter.findsDevices) return;
      for (const device of this.devices) {
        if (this.activeScan === scan && device.isReachable) listeners.onAdvertisement(createAdvertisement(device));
      }
    };
    return () => {
      if (this.activeScan === scan) this.stopScan();
    };
  }

  connect(deviceId: string, signal: AbortSignal): Promise<void> {
    this.stopScan();
    this.endAttemptAndConnection();
    return new Promise((resolve, reject) => {
      let elapsedMs = 0;
      const endAttempt = (): void => {
        clearInterval(timer);
        signal.removeEventListener('abort', cancel);
        this.failAttempt = null;
      };
      const fail = (error: LinkError): void => {
        endAttempt();
        reject(error);
      };
      const cancel = (): void => fail(new LinkError('cancelled', `the connection to ${deviceId} was cancelled`));
      const timer = setInterval(() => {
        elapsedMs += CONNECT_DURATION_MS;
        const device = this.devices.find(({ id }) => id === deviceId);
        if (this.adapter.state === 'on' && device?.isReachable) {
          endAttempt();
          this.openConnection(device);
          resolve();
        } else if (elapsedMs >= CONNECT_TIMEOUT_MS) {
          fail(new LinkError('timeout', `${deviceId} accepted no connection within ${CONNECT_TIMEOUT_MS} ms`));
        }
      }, CONNECT_DURATION_MS);
      signal.addEventListener('abort', cancel);
      this.failAttempt = fail;

      const adapterError = this.adapter.getError();
      if (signal.aborted) cancel();
      else if (adapterError !== null) fail(adapterError);
    });
  }

  sendFrame(frameBytes: Uint8Array): Promise<void> {
    return (
      this.connection?.write(frameBytes) ?? Promise.reject(new LinkError('disconnected', 'no device is connected'))
    );
  }

  onFrame(listener: (frame: Frame) => void): Unsubscribe {
    return this.frameReceived.subscribe(listener);
  }

  onFrameDropped(listener: () => void): Unsubscribe {
    return this.frameDropped.subscribe(listener);
  }

  onDisconnect(listener: () => void): Unsubscribe {
    return this.connectionDropped.subscribe(listener);
  }

  async disconnect(): Promise<void> {
    this.endAttemptAndConnection();
  }

  private openConnection(device: SimulatedDevice): void {
    this.connection = new Connection({
      device,
      faults: this.faults,
      getPreset: () => LINK_PRESETS[this.preset],
      onFrame: (frame) => this.frameReceived.emit(frame),
      onFrameDropped: () => this.frameDropped.emit(),
      onDropped: () => this.dropConnection(),
    });
  }

  private closeConnection(): void {
    this.connection?.close();
    this.connection = null;
  }

  private endAttemptAndConnection(): void {
    this.failAttempt?.(new LinkError('cancelled', 'a later connect or disconnect cancelled the attempt'));
    this.closeConnection();
  }

  private handleAdapterChange(): void {
    if (this.adapter.state !== 'on') this.dropConnection();
    const error = this.adapter.getError();
    if (error === null) return;
    this.failScan(error);
    this.failAttempt?.(error);
  }

  private stopScan(): void {
    clearTimeout(this.activeScan?.timer);
    this.activeScan = null;
  }

  private failScan(error: LinkError): void {
    const listeners = this.activeScan?.listeners;
    this.stopScan();
    listeners?.onError(error);
  }
}

function createAdvertisement({ config }: SimulatedDevice): Advertisement {
  const rssiOffsetDbm = Math.round(RSSI_VARIATION_DBM * (2 * getNoise(config.seed, Date.now()) - 1));
  return {
    deviceId: config.id,
    name: config.name,
    rssiDbm: config.rssiDbm + rssiOffsetDbm,
    manufacturerData: config.advertisesType
      ? Uint8Array.of(...ADVERTISEMENT_PREFIX, DEVICE_TYPE_CODES[config.type])
      : null,
  };
}
