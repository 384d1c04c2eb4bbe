import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { DeviceError } from '@/domain/deviceError';

/** Reads little-endian fields in order. Reading past the end throws an `invalid_response` error. */
export class PayloadReader {
  private readonly view: DataView;
  private offset = 0;

  constructor(private readonly payload: Uint8Array) {
    this.view = new DataView(payload.buffer, payload.byteOffset, payload.byteLength);
  }

  get remainingByteCount(): number {
    return this.payload.length - this.offset;
  }

  readU8(): number {
    return this.view.getUint8(this.advanceOffset(1));
  }

  readU16(): number {
    return this.view.getUint16(this.advanceOffset(2), true);
  }

  readU32(): number {
    return this.view.getUint32(this.advanceOffset(4), true);
  }

  readI32(): number {
    return this.view.getInt32(this.advanceOffset(4), true);
  }

  readBytes(byteCount: number): Uint8Array {
    const start = this.advanceOffset(byteCount);
    return this.payload.subarray(start, start + byteCount);
  }

  /** Reads a u8 byte count, then that many bytes of UTF-8. */
  readString(): string {
    return utf8toStringLoose(this.readBytes(this.readU8()));
  }

  /** Returns the offset before the advance. */
  private advanceOffset(byteCount: number): number {
    const start = this.offset;
    if (byteCount > this.remainingByteCount) {
      const message = `payload length is ${this.payload.length}; expected at least ${start + byteCount}`;
      throw new DeviceError('invalid_response', message);
    }
    this.offset += byteCount;
    return start;
  }
}
