import { readCff } from './comtrade/readCff';
import { readComtrade, type ComtradeResult } from './comtrade/readComtrade';
import { readCsv } from './csv/readCsv';
import type { ParsedFile, StoredParts } from './fileParts';
import { FormatError } from './formatError';
import type { ParseOptions } from './parseProgress';

/** Rejects with a `FormatError` when the file cannot be read, and with a `CancelledError` once aborted. */
export async function parseFile({ main, companion }: StoredParts, options: ParseOptions = {}): Promise<ParsedFile> {
  switch (main.extension) {
    case 'csv':
      return readCsv(main.bytes, options);
    case 'cff':
      return convertToGraph(await readCff(main.bytes, options));
    case 'cfg':
      if (companion === null) throw new FormatError('The .dat file of this COMTRADE record is missing.');
      return convertToGraph(await readComtrade({ cfg: main.bytes, dat: companion.bytes }, options));
    default:
      throw new FormatError(`A .${main.extension} file holds no data that the app can show.`);
  }
}

export function parseStoredFile(parts: StoredParts, options: ParseOptions = {}): Promise<ParsedFile> {
  return parseFile(parts, { ...options, isStored: true });
}

function convertToGraph({ recording, warnings }: ComtradeResult): ParsedFile {
  return { content: { kind: 'graph', recording }, warnings };
}
