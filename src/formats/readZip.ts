import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';

import { concatArrays } from './concatArrays';
import { decodeText } from './decodeText';
import { FormatError } from './formatError';
import { assertImportSize } from './importLimit';
import type { Checkpoint } from './parseProgress';

export interface ZipEntry {
  /** The path inside the zip. */
  fileName: string;
  bytes: Uint8Array;
}

/** Deflate expands at most 1,032 times, so one slice inflates to at most 1 MB between two checkpoints. */
const SLICE_BYTES = 1024;

/** Directories, and the files that macOS and Windows add to a zip. */
const SYSTEM_ENTRY = /[/\\]$|(^|[/\\])(__MACOSX[/\\]|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;

/** An entry of every Office Open XML or OpenDocument file, which are zips too. */
const OFFICE_ENTRY = /^(\[Content_Types\]\.xml|META-INF\/manifest\.xml)$/;

/** Returns true when the zip is a document such as an .xlsx or an .ods file. */
export function isOfficeDocument(zipBytes: Uint8Array): boolean {
  return readDirectory(zipBytes).some(({ name }) => OFFICE_ENTRY.test(name));
}

/** Returns the files of a zip. The size limit is checked on the zip's directory, before anything is inflated. */
export async function readZip(zipBytes: Uint8Array, checkpoint: Checkpoint): Promise<ZipEntry[]> {
  const directory = readDirectory(zipBytes);
  if (directory.length === 0) throw new FormatError('The zip has no files.');
  const unpackedSizeBytes = directory.reduce((sum, { originalSize }) => sum + originalSize, 0);
  assertImportSize(unpackedSizeBytes, 'Unpacked, the zip');

  const entries: ZipEntry[] = [];
  const unzip = createUnzip(directory, (entry) => entries.push(entry));
  for (let start = 0; start < zipBytes.length; start += SLICE_BYTES) {
    const end = Math.min(start + SLICE_BYTES, zipBytes.length);
    runZipOperation(() => unzip.push(zipBytes.subarray(start, end), end === zipBytes.length));
    await checkpoint(end / zipBytes.length);
  }
  if (entries.length !== directory.length) throw createDamagedZipError();
  return entries;
}

/** Returns the name and the declared sizes of each file, and inflates nothing. */
function readDirectory(zipBytes: Uint8Array): UnzipFileInfo[] {
  const directory: UnzipFileInfo[] = [];
  const filter = (file: UnzipFileInfo): boolean => {
    if (!SYSTEM_ENTRY.test(file.name)) directory.push(file);
    return false;
  };
  runZipOperation(() => unzipSync(zipBytes, { filter, filenameDecoder: decodeText }));
  return directory;
}

/** A directory can understate a size, so inflating stops at the first slice that exceeds the declared size. */
function createUnzip(directory: readonly UnzipFileInfo[], onEntry: (entry: ZipEntry) => void): Unzip {
  const pendingFiles = [...directory];
  const unzip = new Unzip((file) => {
    if (SYSTEM_ENTRY.test(file.name)) return;
    const pendingIndex = pendingFiles.findIndex(({ name }) => name === file.name);
    const declaredSizeBytes = pendingFiles[pendingIndex]?.originalSize;
    if (declaredSizeBytes === undefined) throw createDamagedZipError();
    pendingFiles.splice(pendingIndex, 1);
    const chunks: Uint8Array[] = [];
    let sizeBytes = 0;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      sizeBytes += chunk.length;
      if (sizeBytes > declaredSizeBytes || (isFinal && sizeBytes < declaredSizeBytes)) throw createDamagedZipError();
      chunks.push(chunk);
      if (isFinal) onEntry({ fileName: file.name, bytes: concatArrays(Uint8Array, chunks.splice(0)) });
    };
    file.start();
  });
  // macOS writes UTF-8 names without the flag that says so.
  unzip.filenameDecoder = decodeText;
  unzip.register(UnzipInflate);
  return unzip;
}

function runZipOperation(operation: () => void): void {
  try {
    operation();
  } catch (error) {
    throw createDamagedZipError(error);
  }
}

function createDamagedZipError(cause?: unknown): FormatError {
  return new FormatError('The zip is damaged or has a password. Unpack it, and import its files.', { cause });
}
