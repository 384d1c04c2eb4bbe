import crc32 from 'crc/calculators/crc32';
import { Inflate } from 'fflate';

import { FormatError } from './formatError';
import { assertImportSize } from './importLimit';
import { scaleCheckpoint, type Checkpoint } from './parseProgress';
import { readZipDirectory, type DirectoryEntry } from './zipDirectory';

export interface ZipEntry {
  /** The path inside the zip. */
  fileName: string;
  bytes: Uint8Array;
}

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands at most 1,032 times, so one slice inflates to at most 0.5 MB between two checkpoints. */
const SLICE_BYTES = 512;

/** Directories, and the files that macOS and Windows add to a zip. */
const SYSTEM_ENTRY = /[/\\]$|(^|[/\\])(__MACOSX[/\\]|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;

/** An entry of every Office Open XML or OpenDocument file, which are zips too. */
const OFFICE_ENTRY = /^(\[Content_Types\]\.xml|META-INF\/manifest\.xml)$/;

/** Returns true when the zip is a document such as an .xlsx or an .ods file. */
export function isOfficeDocument(zipBytes: Uint8Array): boolean {
  return listFiles(zipBytes).some(({ fileName }) => OFFICE_ENTRY.test(fileName));
}

/** Returns the files of a zip. The size limit is checked on the zip's directory, before anything is inflated. */
export async function readZip(zipBytes: Uint8Array, checkpoint: Checkpoint): Promise<ZipEntry[]> {
  const files = listFiles(zipBytes);
  if (files.length === 0) throw new FormatError('The zip has no files.');
  const unpackedSizeBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  assertImportSize(unpackedSizeBytes, 'Unpacked, the zip');
  if (files.some(({ isEncrypted }) => isEncrypted)) {
    throw new FormatError('The zip has a password. Unpack it, and import its files.');
  }
  if (files.some(({ compressionMethod: method }) => method !== STORED_METHOD && method !== DEFLATE_METHOD)) {
    throw new FormatError('The zip uses a compression that the app cannot read. Unpack it, and import its files.');
  }

  const entries: ZipEntry[] = [];
  for (const [index, file] of files.entries()) {
    const bytes = await unpackFile(file, scaleCheckpoint(checkpoint, index / files.length, (index + 1) / files.length));
    entries.push({ fileName: file.fileName, bytes });
  }
  return entries;
}

function listFiles(zipBytes: Uint8Array): DirectoryEntry[] {
  return runZipOperation(() => readZipDirectory(zipBytes)).filter(({ fileName }) => !SYSTEM_ENTRY.test(fileName));
}

/** Returns the content of `file`, verified against its declared size and CRC. */
async function unpackFile(file: DirectoryEntry, checkpoint: Checkpoint): Promise<Uint8Array> {
  const { compressedBytes, compressionMethod } = file;
  const bytes = new Uint8Array(file.sizeBytes);
  let length = 0;
  let crc: number | undefined;
  const appendChunk = (chunk: Uint8Array): void => {
    // Throws at the first chunk beyond the declared size, so a directory that understates it cannot pass the limit.
    bytes.set(chunk, length);
    length += chunk.length;
    // `crc32` takes a previous value of 0 for a raw register, not for a CRC of 0, which equals the initial state.
    crc = crc32(chunk, crc) || undefined;
  };
  const inflate = compressionMethod === DEFLATE_METHOD ? new Inflate(appendChunk) : null;
  for (let start = 0; start < compressedBytes.length; start += SLICE_BYTES) {
    const slice = compressedBytes.subarray(start, start + SLICE_BYTES);
    const isFinal = start + SLICE_BYTES >= compressedBytes.length;
    runZipOperation(() => (inflate ? inflate.push(slice, isFinal) : appendChunk(slice)));
    await checkpoint((start + slice.length) / compressedBytes.length);
  }
  if (length !== file.sizeBytes || (crc ?? 0) !== file.crc) throw createDamagedZipError();
  return bytes;
}

function runZipOperation<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw createDamagedZipError(error);
  }
}

function createDamagedZipError(cause?: unknown): FormatError {
  return new FormatError('The zip is damaged or cut off. Get a new copy of it.', { cause });
}
