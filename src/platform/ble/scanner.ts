import { fromBase64 } from '@exodus/bytes/base64.js';
import { ScanMode, type Device } from 'react-native-ble-plx';

import type { Advertisement, ScanListeners, Unsubscribe } from '@/services/deviceLink';

import { toLinkError } from './bleErrors';
import type { BluetoothAdapter } from './bluetoothAdapter';
import type { CancellationScope } from './cancellationScope';
import { ScanStartLimiter } from './scanStartLimiter';
import { SERIAL_PROFILES } from './serialProfiles';

const SERVICE_UUIDS = SERIAL_PROFILES.map((profile) => profile.serviceUuid);
/** The defaults are a low-power scan on Android and one report per peripheral on iOS. */
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
const RSSI_UNAVAILABLE = 127;

const ADDRESS_SCAN_TIMEOUT_MS = 3000;
const ADDRESS_MAX_AGE_MS = 10_000;
/** The scan starts that address scans leave for the user's own scans. */
const RESERVED_START_COUNT = 2;

interface ScanRecord {
  advertisement: Advertisement;
  receivedAtMs: number;
}

/** Runs at most one native scan, for one set of listeners, within Android's limit on scan starts. */
export class Scanner {
  private listeners: ScanListeners | null = null;
  private isNativeScanRunning = false;
  private updateTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly startLimiter = new ScanStartLimiter();
  private readonly records = new Map<string, ScanRecord>();

  constructor(private readonly adapter: BluetoothAdapter) {
    adapter.onStateChange(() => this.updateNativeScan());
  }

  /** Replaces the listeners of a running scan. A second native start would leak the first scan. */
  startScan(listeners: ScanListeners): Unsubscribe {
    const ownListeners = { ...listeners };
    this.listeners = ownListeners;
    if (this.isNativeScanRunning) ownListeners.onStart?.();
    this.updateNativeScan();
    return () => {
      if (this.listeners !== ownListeners) return;
      this.listeners = null;
      this.updateNativeScan();
    };
  }

  async stopScan(): Promise<void> {
    this.listeners = null;
    await this.stopNativeScan();
  }

  /**
   * Scans until `deviceId` advertises, because Android can fail to connect to a saved address until a scan has seen it.
   * Also resolves on a timeout or a scan error: the connection can succeed without the scan.
   * The caller then stops the scan with `stopScan`.
   */
  async scanForAddress(deviceId: string, scope: CancellationScope): Promise<void> {
    const ageMs = performance.now() - (this.records.get(deviceId)?.receivedAtMs ?? -Infinity);
    const canScan = this.isNativeScanRunning || this.startLimiter.getRemainingStartCount() > RESERVED_START_COUNT;
    if (ageMs < ADDRESS_MAX_AGE_MS || !canScan) return;

    await new Promise<void>((resolve) => {
      const finishWait = (): void => {
        clearTimeout(timer);
        resolve();
      };
      const timer = setTimeout(finishWait, ADDRESS_SCAN_TIMEOUT_MS);
      const unsubscribe = this.startScan({
        onAdvertisement: (advertisement) => {
          if (advertisement.deviceId === deviceId) finishWait();
        },
        onError: finishWait,
      });
      scope.onCancel(() => {
        unsubscribe();
        finishWait();
      });
    });
  }

  private updateNativeScan(): void {
    clearTimeout(this.updateTimer);
    const isScanRequested = this.listeners !== null;
    if (isScanRequested === this.isNativeScanRunning) return;

    // At the limit a stop is deferred too, so that the next scan can reuse the running one instead of waiting.
    const delayMs = this.startLimiter.getDelayMs();
    if (delayMs > 0) {
      this.updateTimer = setTimeout(() => this.updateNativeScan(), delayMs);
      return;
    }
    const update = isScanRequested ? this.startNativeScan() : this.stopNativeScan();
    update.catch((error: unknown) => this.failScan(error));
  }

  private async startNativeScan(): Promise<void> {
    const manager = this.adapter.getManager();
    // iOS fails a scan that starts in Unknown. The next state change starts it.
    if (this.adapter.state === 'unknown') return;

    this.isNativeScanRunning = true;
    this.startLimiter.recordStart();
    this.listeners?.onStart?.();
    await manager.startDeviceScan(SERVICE_UUIDS, SCAN_OPTIONS, (error, device) => {
      if (error !== null) this.failScan(error);
      else if (device !== null) this.reportAdvertisement(device);
    });
  }

  private async stopNativeScan(): Promise<void> {
    clearTimeout(this.updateTimer);
    if (!this.isNativeScanRunning) return;
    this.isNativeScanRunning = false;
    await this.adapter.getManager().stopDeviceScan();
  }

  private failScan(error: unknown): void {
    const { listeners } = this;
    // The library keeps its event listener after a scan error, until the scan is stopped.
    this.stopScan().catch((stopError: unknown) => this.failScan(stopError));
    listeners?.onError(toLinkError(error));
  }

  /** Merges with earlier reports, because the name and the manufacturer data can arrive in separate packets. */
  private reportAdvertisement(device: Device): void {
    const previous = this.records.get(device.id)?.advertisement;
    const advertisement: Advertisement = {
      deviceId: device.id,
      // `device.name` comes from the system's cache and can be stale.
      name: device.localName || previous?.name || device.name || null,
      rssiDbm: device.rssi === RSSI_UNAVAILABLE ? null : device.rssi,
      manufacturerData: device.manufacturerData
        ? fromBase64(device.manufacturerData)
        : (previous?.manufacturerData ?? null),
    };
    this.records.set(device.id, { advertisement, receivedAtMs: performance.now() });
    // Android stops timers in the background, so an advertisement also triggers a deferred stop that is due.
    if (this.listeners === null) this.updateNativeScan();
    else this.listeners.onAdvertisement(advertisement);
  }
}
