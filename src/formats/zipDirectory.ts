// fflate exposes neither an entry's CRC nor the position of its data, and its streaming reader finds the end of an
// entry by searching for a signature that the data can contain. The offsets here are from PKWARE's APPNOTE.TXT, 4.3.
import { decodeText } from './decodeText';

export interface DirectoryEntry {
  /** The path inside the zip. */
  fileName: string;
  isEncrypted: boolean;
  compressionMethod: number;
  compressedBytes: Uint8Array;
  /** The declared size of the unpacked file. */
  sizeBytes: number;
  /** A signed 32-bit integer, as `crc32` returns it. */
  crc: number;
}

const END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ENTRY_SIGNATURE = 0x02014b50;

const END_RECORD_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const ENTRY_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const MAX_COMMENT_BYTES = 0xffff;

const ZIP64_FIELD_ID = 1;
/** A 32-bit size or offset whose value is in the Zip64 field. */
const ZIP64_MARKER = 0xffffffff;

/** Returns the entries of a zip's central directory, and inflates nothing. Throws a `RangeError` when it is invalid. */
export function readZipDirectory(zipBytes: Uint8Array): DirectoryEntry[] {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const { entryCount, directoryOffset } = readEndRecord(view);
  const entries: DirectoryEntry[] = [];
  for (let offset = directoryOffset; entries.length < entryCount;) {
    if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) throw new RangeError(`no zip entry at offset ${offset}`);
    const nameOffset = offset + ENTRY_HEADER_BYTES;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const { sizeBytes, compressedSizeBytes, headerOffset } = readEntryExtent(view, offset, extraOffset);
    const localFieldsLength = view.getUint16(headerOffset + 26, true) + view.getUint16(headerOffset + 28, true);
    const dataOffset = headerOffset + LOCAL_HEADER_BYTES + localFieldsLength;
    entries.push({
      // macOS writes UTF-8 names without the flag that says so.
      fileName: decodeText(zipBytes.subarray(nameOffset, extraOffset)),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      compressedBytes: zipBytes.subarray(dataOffset, dataOffset + compressedSizeBytes),
      sizeBytes,
      crc: view.getInt32(offset + 16, true),
    });
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}

function readEndRecord(view: DataView): { entryCount: number; directoryOffset: number } {
  const lastOffset = view.byteLength - END_RECORD_BYTES;
  let offset = lastOffset;
  while (view.getUint32(offset, true) !== END_SIGNATURE) {
    if (lastOffset - offset === MAX_COMMENT_BYTES) throw new RangeError('zip has no end of central directory record');
    offset--;
  }
  const locatorOffset = offset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset < 0 || view.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return { entryCount: view.getUint16(offset + 10, true), directoryOffset: view.getUint32(offset + 16, true) };
  }
  const zip64Offset = readUint64(view, locatorOffset + 8);
  return { entryCount: readUint64(view, zip64Offset + 32), directoryOffset: readUint64(view, zip64Offset + 48) };
}

function readEntryExtent(
  view: DataView,
  entryOffset: number,
  extraOffset: number,
): { sizeBytes: number; compressedSizeBytes: number; headerOffset: number } {
  // The Zip64 field holds only the marked values, in the order in which they are read below.
  let zip64Index = 0;
  const readValue = (fieldOffset: number): number => {
    const value = view.getUint32(entryOffset + fieldOffset, true);
    return value === ZIP64_MARKER ? readUint64(view, findZip64Values(view, extraOffset) + 8 * zip64Index++) : value;
  };
  return { sizeBytes: readValue(24), compressedSizeBytes: readValue(20), headerOffset: readValue(42) };
}

/** Returns the offset of the values of the Zip64 field. Each extra field starts with a 16-bit id and a 16-bit length. */
function findZip64Values(view: DataView, extraOffset: number): number {
  let offset = extraOffset;
  while (view.getUint16(offset, true) !== ZIP64_FIELD_ID) offset += 4 + view.getUint16(offset + 2, true);
  return offset + 4;
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
