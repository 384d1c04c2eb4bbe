import { DeviceEventEmitter, Platform } from 'react-native';

import { FakePeripheral } from './fakePeripheral';

const LATENCY_MS = 30;
const ADVERTISING_INTERVAL_MS = 100;
const DEFAULT_MTU = 23;
const SCAN_ERROR_CODES: Record<string, number> = {
  Unsupported: 100,
  Unauthorized: 101,
  PoweredOff: 102,
  Unknown: 103,
  Resetting: 104,
};

const isAndroid = Platform.OS === 'android';

/** Returns a rejection in the native module's form, which has JSON as its message. */
export const rejectWithCode = (errorCode: number) => Promise.reject(new Error(JSON.stringify({ errorCode })));
export const createPendingPromise = () => new Promise<never>(() => {});
export const waitForDelay = (delayMs: number) => new Promise<void>((resolve) => setTimeout(resolve, delayMs));

/**
 * The native half of react-native-ble-plx 3.5.1 with one peripheral in range, modelled on the library's Android and iOS
 * source. The Jest preset selects the platform. A test injects a fault by overriding one method of `module`.
 */
export class FakeBlePlx {
  readonly peripheral = new FakePeripheral();
  isConnected = false;
  /** True if the native connect keeps running after `cancelDeviceConnection`. */
  missesCancel = false;
  connectDelayMs = LATENCY_MS;
  writeDelayMs = LATENCY_MS;
  /** The system's peripheral cache is empty until a scan has seen the address. */
  hasScannedAddress = false;

  private state = 'PoweredOn';
  private mtu = DEFAULT_MTU;
  /** Changes with each disconnect, which discards the writes that the stack still holds. */
  private connectionIndex = 0;
  private readonly scanStartTimesMs: number[] = [];
  private scanTimers: ReturnType<typeof setInterval>[] = [];
  private failPendingConnect: ((errorCode: number) => void) | null = null;
  private readonly monitors = new Map<string, (errorCode: number) => void>();

  readonly module = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: () => {},
    removeListeners: () => {},
    createClient: jest.fn(),
    destroyClient: async () => {},
    state: async () => this.state,
    enable: jest.fn(() => (isAndroid ? createPendingPromise() : rejectWithCode(105))),
    startDeviceScan: jest.fn(async (uuids: string[], options: object) => this.startScan(uuids, options)),
    // Only the last scan stops: an earlier one has leaked.
    stopDeviceScan: jest.fn(async () => clearInterval(this.scanTimers.pop())),
    isDeviceConnected: async () => this.isConnected,
    connectToDevice: jest.fn((_deviceId: string, _options?: object) => this.connect()),
    cancelDeviceConnection: jest.fn(() => this.cancelConnection()),
    requestConnectionPriorityForDevice: jest.fn((_deviceId: string, _priority: number) => this.respondWithDevice()),
    requestMTUForDevice: jest.fn((_deviceId: string, mtu: number) => {
      // Android 14 asks the peripheral for 517, whatever the app requests.
      if (isAndroid) this.mtu = Math.min(Number(Platform.Version) >= 34 ? 517 : mtu, this.peripheral.maxMtu);
      return this.respondWithDevice();
    }),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(() => {
      if (!isAndroid) this.mtu = this.peripheral.maxMtu;
      return this.respondWithDevice();
    }),
    servicesForDevice: async () => [{ uuid: this.peripheral.service.uuid }],
    characteristicsForDevice: async () =>
      Object.entries(this.peripheral.service.characteristics).map(([uuid, properties]) => ({ uuid, ...properties })),
    writeCharacteristicForDevice: jest.fn(
      (_deviceId: string, _serviceUuid: string, uuid: string, base64Value: string, isWithResponse: boolean) =>
        this.write(uuid, Uint8Array.from(Buffer.from(base64Value, 'base64')), isWithResponse),
    ),
    monitorCharacteristicForDevice: (_deviceId: string, _serviceUuid: string, uuid: string, transactionId: string) =>
      this.monitor(uuid, transactionId),
    cancelTransaction: async (transactionId: string) => this.monitors.get(transactionId)?.(2),
  };

  get runningScanCount() {
    return this.scanTimers.length;
  }

  setState(state: string) {
    this.state = state;
    DeviceEventEmitter.emit('StateChangeEvent', state);
    if (state === 'PoweredOn') return;
    if (this.scanTimers.length > 0) this.failScan(SCAN_ERROR_CODES[state]!);
    if (this.isConnected) this.dropConnection();
    this.failPendingConnect?.(isAndroid ? 201 : 102);
  }

  failScan(errorCode: number) {
    this.scanTimers.forEach(clearInterval);
    this.scanTimers = [];
    DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]);
  }

  failMonitors(errorCode: number) {
    for (const failMonitor of this.monitors.values()) failMonitor(errorCode);
  }

  dropConnection() {
    this.isConnected = false;
    this.connectionIndex++;
    this.mtu = DEFAULT_MTU;
    this.peripheral.handleDisconnect();
    this.failMonitors(201);
    this.emitDisconnection();
  }

  emitDisconnection() {
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: this.peripheral.id }]);
  }

  private startScan(uuids: string[], { allowDuplicates }: { allowDuplicates?: boolean }) {
    const recentStartCount = this.scanStartTimesMs.filter((startMs) => Date.now() - startMs < 30_000).length;
    const errorCode = SCAN_ERROR_CODES[this.state] ?? (isAndroid && recentStartCount >= 5 ? 600 : undefined);
    if (errorCode !== undefined) {
      setTimeout(() => this.failScan(errorCode), LATENCY_MS);
      return;
    }
    this.scanStartTimesMs.push(Date.now());

    let reportCount = 0;
    const reportPeripheral = () => {
      const { id, isPowered, service, advertisedFields } = this.peripheral;
      if (!isPowered || this.isConnected || !uuids.includes(service.uuid)) return;
      if (!isAndroid && !allowDuplicates && reportCount > 0) return;
      reportCount++;
      this.hasScannedAddress = true;
      const fields = { id, name: null, localName: 'Pump 1', rssi: -60, manufacturerData: '//+lAg==' };
      DeviceEventEmitter.emit('ScanEvent', [null, { ...fields, ...advertisedFields }]);
    };
    this.scanTimers.push(setInterval(reportPeripheral, ADVERTISING_INTERVAL_MS));
  }

  private connect() {
    return new Promise((resolve) => {
      const timer = setInterval(() => {
        if (!this.peripheral.isPowered) return;
        clearInterval(timer);
        this.failPendingConnect = null;
        this.isConnected = true;
        resolve({ id: this.peripheral.id, mtu: this.mtu });
      }, this.connectDelayMs);
      this.failPendingConnect = (errorCode) => {
        clearInterval(timer);
        this.failPendingConnect = null;
        resolve(rejectWithCode(errorCode));
        if (isAndroid) this.emitDisconnection();
      };
    });
  }

  private async cancelConnection() {
    if (this.isConnected) {
      // Android disposes of the connection at once; iOS waits for the peripheral.
      if (!isAndroid) await waitForDelay(LATENCY_MS);
      this.dropConnection();
      return { id: this.peripheral.id };
    }
    if (this.failPendingConnect === null || this.missesCancel) return rejectWithCode(isAndroid ? 205 : 2);
    this.failPendingConnect(2);
    return isAndroid ? { id: this.peripheral.id } : rejectWithCode(2);
  }

  private async respondWithDevice() {
    await waitForDelay(LATENCY_MS);
    return this.isConnected ? { id: this.peripheral.id, mtu: this.mtu } : rejectWithCode(205);
  }

  private async write(uuid: string, bytes: Uint8Array, isWithResponse: boolean) {
    if (!this.isConnected) return rejectWithCode(205);
    const properties = this.peripheral.service.characteristics[uuid];
    const hasWriteType = isWithResponse ? properties?.isWritableWithResponse : properties?.isWritableWithoutResponse;
    if (!hasWriteType) return isAndroid ? rejectWithCode(4) : createPendingPromise();

    const { connectionIndex } = this;
    await waitForDelay(this.writeDelayMs);
    if (connectionIndex !== this.connectionIndex) return isAndroid ? rejectWithCode(201) : createPendingPromise();
    // The peripheral responds before the write resolves, and the stack truncates a write that exceeds the MTU.
    this.peripheral.receiveWrite(bytes.subarray(0, this.mtu - 3), isWithResponse);
    return { uuid };
  }

  private monitor(uuid: string, transactionId: string) {
    if (!this.peripheral.service.characteristics[uuid]?.isNotifiable) return rejectWithCode(403);
    this.peripheral.sendNotification = (bytes) => {
      const characteristic = { uuid, value: Buffer.from(bytes).toString('base64') };
      DeviceEventEmitter.emit('ReadEvent', [null, characteristic, transactionId]);
    };
    return new Promise((resolve) => {
      this.monitors.set(transactionId, (errorCode) => {
        this.monitors.delete(transactionId);
        resolve(rejectWithCode(errorCode));
      });
    });
  }
}
