import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { Checkpoint } from './parseProgress';

const CHUNK_SIZE_BYTES = 32 * 1024;

/** Decodes UTF-8, or UTF-16 with a BOM. Each invalid sequence, as in a legacy code page, becomes U+FFFD. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-8');
}

/** Decodes as `decodeText` does, passes the text to `processChunk` in order, and awaits `checkpoint` between chunks. */
export async function decodeTextChunks(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
  processChunk: (chunk: string) => void,
): Promise<void> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    await checkpoint(start / bytes.length);
    const end = start + CHUNK_SIZE_BYTES;
    processChunk(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
  }
}

/** Returns true when `decodeText` could not decode a part of `text`. */
export function hasUndecodedText(text: string): boolean {
  return text.includes('\uFFFD');
}

/** Returns the sentence that ends an error message about `text`, or nothing when all of `text` was decoded. */
export function suggestUtf8(text: string): string {
  return hasUndecodedText(text) ? ' Save the file as CSV UTF-8.' : '';
}

export const UNDECODED_TEXT_WARNING =
  'Some text could not be read, because the file is not saved as UTF-8. The numbers are not affected.';
