import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { concatArrays } from './concatArrays';
import type { Checkpoint } from './parseProgress';

export interface ZipEntry {
  fileName: string;
  bytes: Uint8Array;
}

const COMPRESSED_FILE_NAME = /\.(png|pdf)$/;

/** The input of one deflate call, between two checkpoints. */
const CHUNK_SIZE_BYTES = 32 * 1024;

/** Streams `entries` through fflate, whose one-call `zip` needs Web Workers, which Hermes lacks. */
export async function createZip(entries: readonly ZipEntry[], checkpoint: Checkpoint): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [entryIndex, { fileName, bytes }] of entries.entries()) {
    const isCompressed = COMPRESSED_FILE_NAME.test(fileName);
    const stream = isCompressed ? new ZipPassThrough(fileName) : new ZipDeflate(fileName, { level: 1 });
    zip.add(stream);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
      stream.push(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
      await checkpoint((entryIndex + offset / bytes.length) / entries.length);
    }
    stream.push(new Uint8Array(), true);
  }
  zip.end();
  return concatArrays(Uint8Array, chunks);
}
