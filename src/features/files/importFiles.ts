import type { ImportResult } from '@/formats/fileParts';
import { splitFileName } from '@/formats/groupFiles';
import { CancelledError, type ParseOptions } from '@/formats/parseProgress';
import { readImportedFiles } from '@/formats/readImportedFiles';
import type { PickedFile } from '@/services/files';
import { decodeExportName } from '@/storage/exportName';
import type { SavedFiles } from '@/storage/savedFiles';
import type { SavedFile } from '@/storage/schema';

import { getContentMetadata } from './contentMetadata';
import { describeFileError } from './describeFileError';
import { readReportDevice } from './reportDevice';

export type ImportOutcome =
  { status: 'imported'; file: SavedFile; warnings: string[] } | Extract<ImportResult, { status: 'failed' }>;

export interface ImportReport {
  outcomes: ImportOutcome[];
  /** The files that were imported before a cancellation are kept. */
  isCancelled: boolean;
}

async function saveResult(savedFiles: SavedFiles, result: ImportResult): Promise<ImportOutcome> {
  if (result.status === 'failed') return result;
  const { fileName, parts, warnings } = result;
  const content =
    result.content.kind === 'report'
      ? { ...result.content, device: readReportDevice(parts.main.bytes) }
      : result.content;
  try {
    const name = decodeExportName(splitFileName(fileName).stem);
    const file = await savedFiles.save({ ...getContentMetadata(content), name, parts });
    return { status: 'imported', file, warnings };
  } catch (error) {
    return { status: 'failed', fileName, message: describeFileError(error) };
  }
}

/** Saves each readable file under its own name, and releases `pickedFiles`. One failure does not stop the others. */
export async function importFiles(
  savedFiles: SavedFiles,
  pickedFiles: readonly PickedFile[],
  options: ParseOptions = {},
): Promise<ImportReport> {
  const outcomes: ImportOutcome[] = [];
  try {
    for await (const result of readImportedFiles(pickedFiles, options)) {
      outcomes.push(await saveResult(savedFiles, result));
    }
    return { outcomes, isCancelled: false };
  } catch (error) {
    if (error instanceof CancelledError) return { outcomes, isCancelled: true };
    throw error;
  } finally {
    for (const file of pickedFiles) file.release?.();
  }
}
