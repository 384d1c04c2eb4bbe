import { isStorageError } from '@/domain/storageError';
import { createTimestamp } from '@/domain/timestamp';
import type { FileExtension, FilePart } from '@/formats/fileParts';
import { FormatError } from '@/formats/formatError';
import { assertImportSize } from '@/formats/importLimit';
import type { ParseOptions } from '@/formats/parseProgress';
import { writeZip } from '@/formats/writeZip';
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

  const entries = parts.map((part) => ({ ...part, shouldCompress: !COMPRESSED_EXTENSIONS.includes(part.extension) }));
  const zipName = onlyFile?.name ?? `Service files ${formatDate(createTimestamp(Date.now()))}`;
  return {
    fileName: `${encodeExportName(zipName)}.zip`,
    mimeType: 'application/zip',
    bytes: await writeZip(entries, options),
  };
}
