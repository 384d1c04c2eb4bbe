import { Linking, Platform } from 'react-native';

import { Emitter } from '@/domain/emitter';
import { LinkError } from '@/domain/linkError';
import type { AdapterState, DeviceLink, Frame, ScanListeners, Unsubscribe } from '@/services/deviceLink';

import { throwLinkError, toLinkError } from './bleErrors';
import { BluetoothAdapter } from './bluetoothAdapter';
import { CancellationScope } from './cancellationScope';
import { Connection } from './connection';
import { Scanner } from './scanner';

const CONNECT_TIMEOUT_MS = 10_000;
const CONNECT_TRY_COUNT = 3;
const CONNECT_RETRY_DELAY_MS = 500;
/** iOS has no disconnect timeout of its own. */
const DISCONNECT_TIMEOUT_MS = 2000;

/** `DeviceLink` on react-native-ble-plx. */
export class BleDeviceLink implements DeviceLink {
  private readonly adapter = new BluetoothAdapter();
  private readonly scanner = new Scanner(this.adapter);
  private readonly frames = new Emitter<Frame>();
  private readonly droppedFrames = new Emitter();
  private readonly disconnections = new Emitter();
  /** The scope of the pending `connect` call. */
  private connectScope: CancellationScope | null = null;
  /** The connection that is opening or open. */
  private connection: Connection | null = null;
  /** Resolves when the last native disconnect has finished or timed out. */
  private nativeDisconnect: Promise<void> = Promise.resolve();

  onAdapterState(listener: (state: AdapterState) => void): Unsubscribe {
    this.adapter.getManager();
    const unsubscribe = this.adapter.onStateChange(listener);
    listener(this.adapter.state);
    return unsubscribe;
  }

  requestPermission(): Promise<boolean> {
    return this.adapter.requestPermission().catch(throwLinkError);
  }

  requestEnable(): Promise<'requested' | 'manual'> {
    return this.adapter.requestEnable().catch(throwLinkError);
  }

  async openSystemSettings(page: 'app' | 'location'): Promise<void> {
    // iOS lets an app open only its own page.
    const request =
      page === 'location' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings();
    await request.catch(throwLinkError);
  }

  scan(listeners: ScanListeners): Unsubscribe {
    return this.scanner.startScan(listeners);
  }

  async connect(deviceId: string, signal: AbortSignal): Promise<void> {
    const cancelledError = new LinkError('cancelled', `connect to device ${deviceId} was aborted`);
    if (signal.aborted) throw cancelledError;
    void this.disconnect();

    const scope = new CancellationScope();
    this.connectScope = scope;
    scope.onCancel((error) => this.connection?.close(error));
    const abortConnect = (): void => scope.cancel(cancelledError);
    signal.addEventListener('abort', abortConnect);
    const timer = setTimeout(
      () => scope.cancel(new LinkError('timeout', `device ${deviceId} did not connect in ${CONNECT_TIMEOUT_MS} ms`)),
      CONNECT_TIMEOUT_MS,
    );

    try {
      await this.prepareConnect(deviceId, scope);
      await this.openConnectionWithRetries(deviceId, scope);
      scope.throwIfCancelled();
      if (this.connection === null) throw new LinkError('disconnected', `device ${deviceId} disconnected during setup`);
    } catch (error) {
      throw toLinkError(error);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortConnect);
      if (this.connectScope === scope) this.connectScope = null;
    }
  }

  async sendFrame(frameBytes: Uint8Array): Promise<void> {
    if (this.connection === null) throw new LinkError('disconnected', 'sendFrame was called without a connection');
    await this.connection.sendFrame(frameBytes);
  }

  onFrame(listener: (frame: Frame) => void): Unsubscribe {
    return this.frames.subscribe(listener);
  }

  onFrameDropped(listener: () => void): Unsubscribe {
    return this.droppedFrames.subscribe(listener);
  }

  onDisconnect(listener: () => void): Unsubscribe {
    return this.disconnections.subscribe(listener);
  }

  disconnect(): Promise<void> {
    this.connectScope?.cancel(new LinkError('cancelled', 'disconnect was called during connect'));
    const { connection } = this;
    // Detaching first keeps the close from being reported as a drop.
    this.connection = null;
    connection?.close(new LinkError('disconnected', 'disconnect was called'));
    return this.nativeDisconnect;
  }

  private async prepareConnect(deviceId: string, scope: CancellationScope): Promise<void> {
    await scope.runOperation(() => this.adapter.ensureReady());
    if (Platform.OS === 'android') await scope.runOperation(() => this.scanner.scanForAddress(deviceId, scope));
    await scope.runOperation(() => this.scanner.stopScan());
  }

  /** Retries a connection that drops during setup, such as with Android's GATT status 133. */
  private async openConnectionWithRetries(deviceId: string, scope: CancellationScope): Promise<void> {
    for (let tryNumber = 1; ; tryNumber++) {
      await scope.runOperation(() => this.nativeDisconnect);
      try {
        return await scope.runOperation(() => this.createConnection(deviceId).open());
      } catch (error) {
        if (toLinkError(error).code !== 'disconnected') throw error;
        if (tryNumber === CONNECT_TRY_COUNT) {
          throw new LinkError('failed', `connect to device ${deviceId} failed ${tryNumber} times`, { cause: error });
        }
      }
      await scope.waitForDelay(CONNECT_RETRY_DELAY_MS);
      // Android also reports a drop when Bluetooth is switched off.
      await scope.runOperation(() => this.adapter.ensureReady());
    }
  }

  private createConnection(deviceId: string): Connection {
    const connection: Connection = new Connection(this.adapter.getManager(), deviceId, {
      onFrame: (frame) => this.frames.emit(frame),
      onFrameDropped: () => this.droppedFrames.emit(),
      onClose: () => this.handleClose(connection),
      onLateConnect: () => {
        // The native disconnect goes by device id, so it would also end a newer connection to the same device.
        if (this.connection?.deviceId !== deviceId) this.cancelNativeConnection(deviceId);
      },
    });
    this.connection = connection;
    return connection;
  }

  private handleClose(connection: Connection): void {
    this.cancelNativeConnection(connection.deviceId);
    if (this.connection !== connection) return;
    this.connection = null;
    if (this.connectScope === null) this.disconnections.emit();
  }

  private cancelNativeConnection(deviceId: string): void {
    this.nativeDisconnect = new Promise((resolve) => {
      const timer = setTimeout(resolve, DISCONNECT_TIMEOUT_MS);
      const finishDisconnect = (): void => {
        clearTimeout(timer);
        resolve();
      };
      // The library rejects when the device is not connected, which is the requested state.
      this.adapter.getManager().cancelDeviceConnection(deviceId).then(finishDisconnect, finishDisconnect);
    });
  }
}
