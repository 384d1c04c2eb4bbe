import type { PickedFile } from '@/services/files';

import { detectFormat, type FileFormat } from './detectFormat';
import type { FailedImport, ImportedFile, ImportResult, StoredParts } from './fileParts';
import { FormatError } from './formatError';
import { groupFiles, splitFileName, type FileGroup } from './groupFiles';
import { assertImportSize } from './importLimit';
import { parseFile } from './parseFile';
import { CancelledError, createCheckpoint, type ParseOptions } from './parseProgress';
import { readZip } from './readZip';

/** The part of a zip's progress that unpacking takes. */
const UNPACK_FRACTION = 0.3;

/**
 * Yields one result for each picked file and for each file in a picked zip. A .cfg with its .dat, or a graph with its
 * PNG, is one file. A file is read only when its result is requested, so storing each result in turn bounds memory.
 * `onProgress` covers the whole import. Throws only a `CancelledError`.
 */
export function readImportedFiles(
  pickedFiles: readonly PickedFile[],
  options: ParseOptions = {},
): AsyncGenerator<ImportResult> {
  return readFiles(pickedFiles, false, options);
}

async function* readFiles(
  files: readonly PickedFile[],
  isInZip: boolean,
  options: ParseOptions,
): AsyncGenerator<ImportResult> {
  const checkpoint = createCheckpoint(options);
  const groups = groupFiles(files);
  for (const [index, group] of groups.entries()) {
    const start = index / groups.length;
    await checkpoint(start);
    try {
      yield* readGroup(group, isInZip, scaleOptions(options, start, (index + 1) / groups.length));
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      yield createFailure(group.main, error);
    }
  }
}

async function* readGroup(group: FileGroup, isInZip: boolean, options: ParseOptions): AsyncGenerator<ImportResult> {
  const { main, companion } = group;
  assertImportSize(main.sizeBytes + (companion?.sizeBytes ?? 0), 'The file');
  const bytes = await main.read();
  // A document provider can report a wrong size.
  assertImportSize(bytes.length, 'The file');
  const format = detectFormat(bytes, splitFileName(main.fileName).extension);

  if (format === 'zip') {
    // Only one level is unpacked, so that the size limit holds for the picked file.
    if (isInZip) throw new FormatError('The file is a zip inside a zip. Unpack it, and import its files.');
    const entries = await readZip(bytes, createCheckpoint(scaleOptions(options, 0, UNPACK_FRACTION)));
    const files = entries.map(({ fileName, bytes }) => ({
      fileName,
      sizeBytes: bytes.length,
      read: async () => bytes,
    }));
    yield* readFiles(files, true, scaleOptions(options, UNPACK_FRACTION, 1));
  } else {
    const result = await readFile(group, format, bytes, options);
    yield result;
    if (result.parts.companion !== null) return;
  }
  if (companion) yield* readFiles([companion], isInZip, { signal: options.signal });
}

async function readFile(
  { main, companion }: FileGroup,
  format: FileFormat,
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ImportedFile> {
  const { baseName: fileName, stem } = splitFileName(main.fileName);
  assertIsMainFormat(format, stem);
  const parts: StoredParts = { main: { extension: format, bytes }, companion: null };
  if (format === 'pdf') return { status: 'read', fileName, parts, content: { kind: 'report' }, warnings: [] };

  if (format === 'cfg') {
    if (companion === null) throw createMissingPartError(`${stem}.dat`);
    parts.companion = { extension: 'dat', bytes: await companion.read() };
    assertImportSize(bytes.length + parts.companion.bytes.length, 'The file');
  }
  const { content, warnings } = await parseFile(parts, options);
  if (format === 'csv' && content.kind === 'graph' && companion !== null) {
    const imageBytes = await companion.read();
    if (detectFormat(imageBytes, '') === 'png') parts.companion = { extension: 'png', bytes: imageBytes };
  }
  return { status: 'read', fileName, parts, content, warnings };
}

function assertIsMainFormat(format: FileFormat, stem: string): asserts format is 'csv' | 'pdf' | 'cfg' | 'cff' {
  if (format === 'office_document') {
    throw new FormatError(
      'The file is a spreadsheet or another office document. Save it as CSV, and import that file.',
    );
  }
  if (format === 'dat') throw createMissingPartError(`${stem}.cfg`);
  if (format === 'png') {
    throw new FormatError(`A picture is imported only together with its graph, "${stem}.csv".`);
  }
}

function createMissingPartError(fileName: string): FormatError {
  return new FormatError(`"${fileName}" is missing. A COMTRADE record needs its .cfg and its .dat file: select both.`);
}

function scaleOptions({ signal, onProgress }: ParseOptions, start: number, end: number): ParseOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

function createFailure(file: PickedFile, error: unknown): FailedImport {
  const cause = error instanceof Error ? error.message : String(error);
  const message = error instanceof FormatError ? cause : `The file could not be opened (${cause}).`;
  return { status: 'failed', fileName: splitFileName(file.fileName).baseName, message };
}
