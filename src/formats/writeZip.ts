import { Zip, ZipDeflate } from 'fflate';

import { concatArrays } from './concatArrays';
import { createCheckpoint, type ParseOptions } from './parseProgress';
import type { ZipEntry } from './readZip';

const SLICE_BYTES = 16 * 1024;

interface NewZipEntry extends ZipEntry {
  /** False for data that compresses too little to be worth the time. */
  shouldCompress?: boolean;
}

/** Returns a zip of `entries`, whose file names must be unique. Rejects with a `CancelledError` once aborted. */
export async function writeZip(entries: readonly NewZipEntry[], options: ParseOptions = {}): Promise<Uint8Array> {
  const checkpoint = createCheckpoint(options);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [index, { fileName, bytes, shouldCompress = true }] of entries.entries()) {
    // The fastest level, because the phone compresses in JavaScript.
    const file = new ZipDeflate(fileName, { level: shouldCompress ? 1 : 0 });
    zip.add(file);
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      file.push(bytes.subarray(start, start + SLICE_BYTES));
      await checkpoint((index + start / bytes.length) / entries.length);
    }
    file.push(new Uint8Array(0), true);
  }
  zip.end();
  return concatArrays(Uint8Array, chunks, () => checkpoint(1));
}
