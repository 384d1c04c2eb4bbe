import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { strFromU8, strToU8 } from 'fflate';

import type { DeviceIdentity } from '@/domain/device';

export type ReportDevice = Pick<DeviceIdentity, 'name' | 'serial'>;

/** The part of a PDF that holds the comment and the last `startxref`. */
const TAIL_SIZE_BYTES = 4096;

const COMMENT_PATTERN = /^%Device name=((?:[0-9a-f]{2})*) serial=((?:[0-9a-f]{2})*)$/m;

function decodeTail(pdf: Uint8Array): string {
  return strFromU8(pdf.subarray(-TAIL_SIZE_BYTES), true);
}

/**
 * Returns `pdf` with a comment that identifies `device`, so that another phone can list the report under it.
 * The comment precedes the last `startxref`, where it shifts no object. A PDF without that keyword is unchanged.
 */
export function addReportDevice(pdf: Uint8Array, { name, serial }: ReportDevice): Uint8Array {
  const tail = decodeTail(pdf);
  const tailIndex = tail.lastIndexOf('startxref');
  if (tailIndex === -1) return pdf;
  const offset = pdf.length - tail.length + tailIndex;
  const comment = strToU8(`\n%Device name=${toHex(strToU8(name))} serial=${toHex(strToU8(serial))}\n`);
  const bytes = new Uint8Array(pdf.length + comment.length);
  bytes.set(pdf.subarray(0, offset));
  bytes.set(comment, offset);
  bytes.set(pdf.subarray(offset), offset + comment.length);
  return bytes;
}

/** Returns the device that `addReportDevice` recorded, or null. */
export function readReportDevice(pdf: Uint8Array): ReportDevice | null {
  const [, name, serial] = COMMENT_PATTERN.exec(decodeTail(pdf)) ?? [];
  if (name === undefined || serial === undefined) return null;
  return { name: strFromU8(fromHex(name)), serial: strFromU8(fromHex(serial)) };
}
