import { LinkError } from '@/domain/linkError';
import { FrameDecoder, type FrameDecoderListeners } from '@/protocol/frameDecoder';
import type { Frame, Unsubscribe } from '@/services/deviceLink';

import type { LinkFaults } from './linkFaults';
import { getChunkSize, type LinkPreset } from './linkPresets';
import type { ProtocolServer } from './protocolServer';
import type { SimulatedDevice } from './simulatedDevice';

interface ConnectionOptions extends FrameDecoderListeners {
  device: SimulatedDevice;
  faults: LinkFaults;
  getPreset: () => LinkPreset;
  /** Reports that the device ended the connection. */
  onDropped: () => void;
}

interface PendingWrite {
  unsentBytes: Uint8Array;
  readyAtMs: number;
  resolve: () => void;
  reject: (error: LinkError) => void;
}

/**
 * Moves bytes at each connection event: the preset's notifications from the device, then one acknowledged write from
 * the phone. Its timer runs only while there is something to send.
 */
export class Connection {
  private readonly server: ProtocolServer;
  private readonly phoneDecoder: FrameDecoder;
  private readonly deviceDecoder: FrameDecoder;
  private readonly unsubscribeFromRadio: Unsubscribe;
  private readonly openedAtMs = Date.now();
  private readonly writes: PendingWrite[] = [];
  /** The rest of the frame that the device is sending. */
  private unsentFrameBytes: Uint8Array = new Uint8Array(0);
  private nextEvent: { atMs: number; timer: ReturnType<typeof setTimeout> } | null = null;
  private isOpen = true;

  constructor(private readonly options: ConnectionOptions) {
    const { device } = options;
    this.server = device.acceptConnection();
    this.phoneDecoder = new FrameDecoder(options);
    // The device ignores a damaged request.
    this.deviceDecoder = new FrameDecoder({ onFrame: (frame) => this.deliverRequest(frame), onFrameDropped: () => {} });
    this.unsubscribeFromRadio = device.radioChanged.subscribe((change) =>
      change === 'restarted' ? options.onDropped() : this.scheduleEvent(),
    );
  }

  get device(): SimulatedDevice {
    return this.options.device;
  }

  write(frameBytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      const readyAtMs = Date.now() + this.options.faults.writeDelayMs;
      this.writes.push({ unsentBytes: frameBytes, readyAtMs, resolve, reject });
      this.scheduleEvent();
    });
  }

  close(): void {
    this.isOpen = false;
    clearTimeout(this.nextEvent?.timer);
    this.unsubscribeFromRadio();
    this.phoneDecoder.reset();
    this.deviceDecoder.reset();
    for (const { reject } of this.writes.splice(0)) {
      reject(new LinkError('disconnected', `the connection to ${this.device.id} closed during a write`));
    }
  }

  /** Sets the timer to the first connection event at which either side has bytes to send. */
  private scheduleEvent(): void {
    const deviceReadyAtMs = this.unsentFrameBytes.length > 0 ? -Infinity : this.server.nextFrameAtMs;
    const readyAtMs = Math.min(
      this.writes[0]?.readyAtMs ?? Infinity,
      this.device.isReachable ? Math.max(deviceReadyAtMs, this.options.faults.responsesDelayedUntilMs) : Infinity,
    );
    if (!this.isOpen || readyAtMs === Infinity) return;

    const nowMs = Date.now();
    const { intervalMs } = this.options.getPreset();
    const atMs =
      this.openedAtMs + Math.ceil((Math.max(readyAtMs, nowMs + 1) - this.openedAtMs) / intervalMs) * intervalMs;
    if (this.nextEvent !== null && this.nextEvent.atMs <= atMs) return;
    clearTimeout(this.nextEvent?.timer);
    this.nextEvent = { atMs, timer: setTimeout(() => this.runEvent(), atMs - nowMs) };
  }

  private runEvent(): void {
    this.nextEvent = null;
    const preset = this.options.getPreset();
    const chunkSize = getChunkSize(preset);
    const isDelayed = Date.now() < this.options.faults.responsesDelayedUntilMs;
    if (this.device.isReachable && !isDelayed) this.sendNotifications(preset.notificationsPerInterval, chunkSize);
    if (!this.isOpen) return;
    if (this.server.isRadioRestarting && this.unsentFrameBytes.length === 0) return this.options.onDropped();
    this.sendWriteChunk(chunkSize);
    this.scheduleEvent();
  }

  private sendNotifications(maxCount: number, chunkSize: number): void {
    for (let count = 0; count < maxCount && this.isOpen; count++) {
      const notification = this.takeNotification(chunkSize);
      if (notification.length === 0) return;
      this.phoneDecoder.push(notification);
    }
  }

  /** Returns the next bytes of the device's stream, which can span several frames. */
  private takeNotification(chunkSize: number): Uint8Array {
    const notification = new Uint8Array(chunkSize);
    let size = 0;
    while (size < chunkSize) {
      if (this.unsentFrameBytes.length === 0) {
        const frame = this.server.takeFrame();
        if (frame === null) break;
        // A lost frame still occupies the link: zeros take its place, and the decoder skips them.
        this.unsentFrameBytes = this.options.faults.applyToFrame(frame) ?? new Uint8Array(frame.bytes.length);
      }
      const part = this.unsentFrameBytes.subarray(0, chunkSize - size);
      notification.set(part, size);
      size += part.length;
      this.unsentFrameBytes = this.unsentFrameBytes.subarray(part.length);
    }
    return notification.subarray(0, size);
  }

  private sendWriteChunk(chunkSize: number): void {
    const write = this.writes[0];
    if (write === undefined || write.readyAtMs > Date.now()) return;
    const chunk = write.unsentBytes.subarray(0, chunkSize);
    write.unsentBytes = write.unsentBytes.subarray(chunkSize);
    if (write.unsentBytes.length === 0) this.writes.shift()?.resolve();
    if (this.device.isReachable) this.deviceDecoder.push(chunk);
  }

  private deliverRequest(request: Frame): void {
    if (!this.options.faults.shouldLoseRequest(request.command)) this.server.handleRequest(request);
  }
}
