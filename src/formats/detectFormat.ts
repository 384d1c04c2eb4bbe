import { isCff } from './comtrade/readCff';
import { isCfg } from './comtrade/readComtrade';
import { hasCsvHeader } from './csv/readCsv';
import { decodeText } from './decodeText';
import type { FileExtension } from './fileParts';
import { isOfficeDocument } from './readZip';

export type FileFormat = FileExtension | 'zip' | 'office_document';

const SIGNATURES: readonly { format: FileFormat; bytes: readonly number[] }[] = [
  { format: 'pdf', bytes: [0x25, 0x50, 0x44, 0x46, 0x2d] },
  { format: 'png', bytes: [0x89, 0x50, 0x4e, 0x47] },
  { format: 'zip', bytes: [0x50, 0x4b, 0x03, 0x04] },
  // A zip with no entries.
  { format: 'zip', bytes: [0x50, 0x4b, 0x05, 0x06] },
  // An .xls file, or an .xlsx file with a password.
  { format: 'office_document', bytes: [0xd0, 0xcf, 0x11, 0xe0] },
];

const HEADER_SEARCH_BYTES = 4096;

/** Detects the format from the content. `extension` decides only for a COMTRADE part with nothing to recognize it by. */
export function detectFormat(bytes: Uint8Array, extension: string): FileFormat {
  const signature = SIGNATURES.find((candidate) => candidate.bytes.every((byte, index) => bytes[index] === byte));
  if (signature) return signature.format === 'zip' && isOfficeDocument(bytes) ? 'office_document' : signature.format;
  if (isCff(bytes)) return 'cff';
  if (isCfg(bytes)) return 'cfg';
  const isComtradePart = extension === 'cfg' || extension === 'cff' || extension === 'dat';
  return isComtradePart && !hasCsvHeader(decodeText(bytes.subarray(0, HEADER_SEARCH_BYTES))) ? extension : 'csv';
}
