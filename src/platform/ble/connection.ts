import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { BleManager } from 'react-native-ble-plx';

import { LinkError } from '@/domain/linkError';
import { FrameDecoder, type FrameDecoderListeners } from '@/protocol/frameDecoder';

import { toLinkError } from './bleErrors';
import { CancellationScope } from './cancellationScope';
import { discoverSerialChannel, type SerialChannel } from './serialChannel';

/** iOS has no write timeout of its own. */
const WRITE_TIMEOUT_MS = 3000;

interface ConnectionListeners extends FrameDecoderListeners {
  /** Called once. The owner then cancels the native connection. */
  onClose: () => void;
  /** Reports that the native connect missed its cancellation and completed after `onClose`. */
  onLateConnect: () => void;
}

/** One GATT connection, from the connect call to its close. An instance is never reopened. */
export class Connection {
  private readonly scope = new CancellationScope();
  private channel: SerialChannel | null = null;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly manager: BleManager,
    readonly deviceId: string,
    private readonly listeners: ConnectionListeners,
  ) {
    this.scope.onCancel(listeners.onClose);
  }

  /** Connects and subscribes to notifications. A failure closes the connection. */
  async open(): Promise<void> {
    try {
      await this.scope.runOperation(() => this.connectPeripheral());
      this.monitorDisconnect();
      const channel = await discoverSerialChannel(this.manager, this.deviceId, this.scope);
      await this.scope.runOperation(async () => this.monitorNotifications(channel));
      this.channel = channel;
    } catch (error) {
      const linkError = toLinkError(error);
      this.close(linkError);
      throw linkError;
    }
  }

  /** Rejects every pending operation and every unwritten frame with `error`. Idempotent. */
  close(error: LinkError): void {
    this.scope.cancel(error);
  }

  sendFrame(frameBytes: Uint8Array): Promise<void> {
    const { channel } = this;
    if (channel === null) return Promise.reject(new LinkError('disconnected', 'the connection is not open yet'));
    // A failed write closes the connection, so its rejection also applies to every frame behind it.
    this.lastWrite = this.lastWrite.then(async () => {
      for (let offset = 0; offset < frameBytes.length; offset += channel.chunkSize) {
        const chunk = frameBytes.subarray(offset, offset + channel.chunkSize);
        await this.writeChunk(channel, chunk);
      }
    });
    return this.lastWrite;
  }

  private async connectPeripheral(): Promise<void> {
    // The `timeout` and `requestMTU` options would report every failure as a cancellation.
    await this.manager.connectToDevice(this.deviceId);
    if (this.scope.isCancelled) this.listeners.onLateConnect();
  }

  /** Subscribes only after the connect, because the event also fires for an earlier attempt that failed. */
  private monitorDisconnect(): void {
    const subscription = this.manager.onDeviceDisconnected(this.deviceId, () => this.drop('disconnected'));
    this.scope.onCancel(() => subscription.remove());
  }

  private monitorNotifications({ serviceUuid, notifyUuid }: SerialChannel): void {
    const decoder = new FrameDecoder(this.listeners);
    const subscription = this.manager.monitorCharacteristicForDevice(
      this.deviceId,
      serviceUuid,
      notifyUuid,
      (error, characteristic) => {
        // The library calls this listener until the native side has processed `remove`.
        if (this.scope.isCancelled) return;
        if (error !== null) this.drop('stopped notifications', error);
        else if (characteristic?.value) decoder.push(fromBase64(characteristic.value));
      },
    );
    this.scope.onCancel(() => {
      subscription.remove();
      decoder.reset();
    });
  }

  /**
   * Closes the connection when a write fails or times out. The Bluetooth stack may still hold that chunk, and only a
   * disconnect keeps it from reaching the device after a later frame.
   */
  private async writeChunk(channel: SerialChannel, chunk: Uint8Array): Promise<void> {
    const timer = setTimeout(() => this.drop(`did not complete a write in ${WRITE_TIMEOUT_MS} ms`), WRITE_TIMEOUT_MS);
    try {
      await this.scope.runOperation(() =>
        this.writeCharacteristic(channel, toBase64(chunk)).catch((error: unknown) =>
          this.drop('failed a write', error),
        ),
      );
    } finally {
      clearTimeout(timer);
    }
  }

  /** On iOS, a write type that the characteristic lacks never settles. */
  private async writeCharacteristic(channel: SerialChannel, base64Value: string): Promise<void> {
    const parameters = [this.deviceId, channel.serviceUuid, channel.writeUuid, base64Value] as const;
    if (channel.isWritableWithResponse) await this.manager.writeCharacteristicWithResponseForDevice(...parameters);
    else await this.manager.writeCharacteristicWithoutResponseForDevice(...parameters);
  }

  private drop(description: string, cause?: unknown): void {
    this.close(new LinkError('disconnected', `device ${this.deviceId} ${description}`, { cause }));
  }
}
