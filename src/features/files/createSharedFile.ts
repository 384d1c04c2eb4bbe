import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { isStorageError } from '@/domain/storageError';
import { createTimestamp } from '@/domain/timestamp';
import { concatArrays } from '@/formats/concatArrays';
import type { FileExtension, FilePart } from '@/formats/fileParts';
import { FormatError } from '@/formats/formatError';
import { assertImportSize } from '@/formats/importLimit';
import { createCheckpoint, type ParseOptions } from '@/formats/parseProgress';
import type { SharedFile } from '@/services/files';
import { encodeExportName } from '@/storage/exportName';
import type { SavedFiles } from '@/storage/savedFiles';
import type { SavedFile } from '@/storage/schema';
import { formatDate } from '@/ui/formatTime';

const MIME_TYPES: Record<FileExtension, string> = {
  csv: 'text/csv',
  png: 'image/png',
  pdf: 'application/pdf',
  cfg: 'text/plain',
  dat: 'application/octet-stream',
  cff: 'application/octet-stream',
};

const COMPRESSED_EXTENSIONS: readonly FileExtension[] = ['png', 'pdf'];

/** The input of one deflate call, between two checkpoints. */
const CHUNK_SIZE_BYTES = 32 * 1024;

interface NamedPart extends FilePart {
  fileName: string;
}

async function readNamedParts(savedFiles: SavedFiles, file: SavedFile): Promise<NamedPart[]> {
  try {
    const { main, companion } = await savedFiles.read(file);
    const baseName = encodeExportName(file.name);
    return (companion ? [main, companion] : [main]).map((part) => ({
      ...part,
      fileName: `${baseName}.${part.extension}`,
    }));
  } catch (error) {
    if (!isStorageError(error, 'file_missing')) throw error;
    throw new FormatError(`“${file.name}” is missing from this phone.`, { cause: error });
  }
}

/** Streams the parts through fflate, whose one-call `zip` needs Web Workers, which Hermes lacks. */
async function createZip(parts: readonly NamedPart[], options: ParseOptions): Promise<Uint8Array> {
  const checkpoint = createCheckpoint(options);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [partIndex, { fileName, extension, bytes }] of parts.entries()) {
    const isCompressed = COMPRESSED_EXTENSIONS.includes(extension);
    const entry = isCompressed ? new ZipPassThrough(fileName) : new ZipDeflate(fileName, { level: 1 });
    zip.add(entry);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
      entry.push(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
      await checkpoint((partIndex + offset / bytes.length) / parts.length);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  return concatArrays<Uint8Array>(Uint8Array, chunks);
}

/** Returns one file as it is stored, or a zip for several files or for one with a companion. */
export async function createSharedFile(
  savedFiles: SavedFiles,
  files: readonly SavedFile[],
  options: ParseOptions = {},
): Promise<SharedFile> {
  const onlyFile = files.length === 1 ? files[0] : undefined;
  // Another phone would refuse to import a larger zip.
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  if (!onlyFile) assertImportSize(totalBytes, 'The selection');

  const parts: NamedPart[] = [];
  for (const file of files) parts.push(...(await readNamedParts(savedFiles, file)));

  const onlyPart = parts.length === 1 ? parts[0] : undefined;
  if (onlyPart) return { fileName: onlyPart.fileName, mimeType: MIME_TYPES[onlyPart.extension], bytes: onlyPart.bytes };

  const zipName = onlyFile?.name ?? `Service files ${formatDate(createTimestamp(Date.now()))}`;
  return {
    fileName: `${encodeExportName(zipName)}.zip`,
    mimeType: 'application/zip',
    bytes: await createZip(parts, options),
  };
}
