import type { Frame } from '@/services/deviceLink';

import { CRC_SIZE, HEADER_SIZE, START_BYTE, hasValidCrc } from './frame';

const INCOMPLETE_FRAME_TIMEOUT_MS = 500;

export interface FrameDecoderListeners {
  onFrame: (frame: Frame) => void;
  onFrameDropped: () => void;
}

/** Reassembles frames from arbitrary fragments of a byte stream. */
export class FrameDecoder {
  private buffer: Uint8Array = new Uint8Array(0);
  /** The number of upcoming bytes that lie inside the last dropped frame's claimed length. */
  private droppedByteCount = 0;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listeners: FrameDecoderListeners) {}

  push(fragment: Uint8Array): void {
    const buffer = new Uint8Array(this.buffer.length + fragment.length);
    buffer.set(this.buffer);
    buffer.set(fragment, this.buffer.length);
    this.buffer = buffer;

    this.decodeCompleteFrames();
    clearTimeout(this.expiryTimer);
    if (this.buffer.length > 0) {
      this.expiryTimer = setTimeout(() => this.expireIncompleteFrames(), INCOMPLETE_FRAME_TIMEOUT_MS);
    }
  }

  /** Discards buffered bytes and cancels the expiry timer. */
  reset(): void {
    clearTimeout(this.expiryTimer);
    this.buffer = new Uint8Array(0);
    this.droppedByteCount = 0;
  }

  /** Leaves the buffer empty, or starting with an incomplete frame. */
  private decodeCompleteFrames(): void {
    for (;;) {
      const startIndex = this.buffer.indexOf(START_BYTE);
      this.skipBytes(startIndex === -1 ? this.buffer.length : startIndex);

      const command = this.buffer[1];
      const payloadSize = this.buffer[2];
      if (command === undefined || payloadSize === undefined) return;
      const frameSize = HEADER_SIZE + payloadSize + CRC_SIZE;
      if (this.buffer.length < frameSize) return;

      if (hasValidCrc(this.buffer.subarray(0, frameSize))) {
        const payload = this.buffer.slice(HEADER_SIZE, HEADER_SIZE + payloadSize);
        this.skipBytes(frameSize);
        this.listeners.onFrame({ command, payload });
      } else {
        this.dropFrame(frameSize);
      }
    }
  }

  private expireIncompleteFrames(): void {
    while (this.buffer.length > 0) {
      this.dropFrame(this.buffer.length);
      this.decodeCompleteFrames();
    }
  }

  /** Skips only the start byte, because a corrupt length can cover valid frames. */
  private dropFrame(frameSize: number): void {
    const isInsideDroppedFrame = this.droppedByteCount > 0;
    if (!isInsideDroppedFrame) this.droppedByteCount = frameSize;
    this.skipBytes(1);
    if (!isInsideDroppedFrame) this.listeners.onFrameDropped();
  }

  private skipBytes(byteCount: number): void {
    this.buffer = this.buffer.subarray(byteCount);
    this.droppedByteCount = Math.max(0, this.droppedByteCount - byteCount);
  }
}
