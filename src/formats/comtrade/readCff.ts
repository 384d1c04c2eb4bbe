import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

import { FormatError } from '../formatError';
import type { ParseOptions } from '../parseProgress';
import { readComtrade, type ComtradeResult } from './readComtrade';

/** The DAT section, which is the last, must start within this many bytes. */
const MAX_HEADER_BYTES = 1024 * 1024;
const SNIFF_BYTES = 256;

/** Matches "--- file type: DAT BINARY: 4214 ---". Recorders vary the dashes, the colons and the letter case. */
const SECTION_MARKER = /-{1,8} *file type[ :]*([a-z]+)[^\r\n]*(?:\r\n|\r|\n)?/gi;

interface Marker {
  type: string;
  startOffset: number;
  endOffset: number;
}

/** Returns the markers in the first `byteCount` bytes, up to the DAT marker: binary data can resemble a marker. */
function findMarkers(bytes: Uint8Array, byteCount: number): Marker[] {
  const markers: Marker[] = [];
  // This decoding gives one character for each byte, so an index in the text is an offset in the file.
  for (const match of isomorphicDecode(bytes.subarray(0, byteCount)).matchAll(SECTION_MARKER)) {
    const type = match[1]?.toUpperCase() ?? '';
    markers.push({ type, startOffset: match.index, endOffset: match.index + match[0].length });
    if (type === 'DAT') break;
  }
  return markers;
}

/** Returns true when `bytes` start like a CFF file. */
export function isCff(bytes: Uint8Array): boolean {
  const [firstMarker] = findMarkers(bytes, SNIFF_BYTES);
  // Text before the marker would be another file that quotes one; a BOM or white space is not.
  return firstMarker?.type === 'CFG' && !/\w/.test(isomorphicDecode(bytes.subarray(0, firstMarker.startOffset)));
}

/** Reads a single-file COMTRADE record. Rejects as `readComtrade` does. */
export async function readCff(bytes: Uint8Array, options: ParseOptions = {}): Promise<ComtradeResult> {
  const markers = findMarkers(bytes, MAX_HEADER_BYTES);
  const cfgIndex = markers.findIndex(({ type }) => type === 'CFG');
  const cfgMarker = markers[cfgIndex];
  const datMarker = markers.find(({ type }) => type === 'DAT');
  if (!cfgMarker) throw new FormatError('The COMTRADE file has no configuration (CFG) section before its data.');
  if (!datMarker) throw new FormatError('The COMTRADE file has no data (DAT) section.');
  const cfg = bytes.subarray(cfgMarker.endOffset, markers[cfgIndex + 1]?.startOffset);
  return readComtrade({ cfg, dat: bytes.subarray(datMarker.endOffset) }, options);
}
