import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Decodes UTF-8, or UTF-16 with a BOM. Each invalid sequence, as in a legacy code page, becomes U+FFFD. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-8');
}

/** Returns true when `decodeText` could not decode a part of `text`. */
export function hasUndecodedText(text: string): boolean {
  return text.includes('\uFFFD');
}

export const UNDECODED_TEXT_WARNING =
  'Some text could not be read, because the file is not saved as UTF-8. The numbers are not affected.';
