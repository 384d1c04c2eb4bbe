import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

/** Appends little-endian fields. A value outside its field's range throws a `RangeError` instead of wrapping. */
export class PayloadWriter {
  private readonly bytes: number[] = [];

  writeU8(value: number): this {
    return this.writeInteger(value, { byteCount: 1, min: 0, max: 0xff });
  }

  writeU16(value: number): this {
    return this.writeInteger(value, { byteCount: 2, min: 0, max: 0xffff });
  }

  writeU32(value: number): this {
    return this.writeInteger(value, { byteCount: 4, min: 0, max: 0xffffffff });
  }

  writeI32(value: number): this {
    return this.writeInteger(value, { byteCount: 4, min: -0x80000000, max: 0x7fffffff });
  }

  writeBytes(bytes: Uint8Array): this {
    this.bytes.push(...bytes);
    return this;
  }

  /** Writes a u8 byte count, then `text` as UTF-8. */
  writeString(text: string): this {
    const bytes = utf8fromStringLoose(text);
    return this.writeU8(bytes.length).writeBytes(bytes);
  }

  toBytes(): Uint8Array {
    return Uint8Array.from(this.bytes);
  }

  private writeInteger(value: number, { byteCount, min, max }: { byteCount: number; min: number; max: number }): this {
    if (!Number.isInteger(value) || value < min || value > max) {
      throw new RangeError(`field value is ${value}; expected an integer from ${min} to ${max}`);
    }
    for (let index = 0; index < byteCount; index++) this.bytes.push((value >>> (8 * index)) & 0xff);
    return this;
  }
}
