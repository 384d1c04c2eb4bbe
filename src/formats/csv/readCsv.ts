import { UNDECODED_TEXT_WARNING } from '../decodeText';
import type { ParsedFile } from '../fileParts';
import { FormatError } from '../formatError';
import { createCheckpoint, scaleCheckpoint, type Checkpoint, type ParseOptions } from '../parseProgress';
import { decodeCsvText } from './csvText';
import { GRAPH_COLUMNS, SAMPLE_TIME } from './graphColumns';
import { readGraphCsv } from './graphCsvReader';
import { findHeaderConversion, findHeaders, type Column, type Header } from './header';
import { detectLayout } from './layout';
import { LOG_COLUMNS, readLogCsv } from './logCsv';
import { readSettingsCsv, SETTINGS_COLUMNS } from './settingsCsv';
import { readStatusCsv, STATUS_COLUMNS } from './statusCsv';
import { Table } from './table';

interface CsvFormat {
  columns: readonly Column[];
  read: (table: Table, checkpoint: Checkpoint) => Promise<ParsedFile>;
}

const GRAPH_FORMAT: CsvFormat = { columns: GRAPH_COLUMNS, read: readGraphCsv };
const OTHER_FORMATS: readonly CsvFormat[] = [
  { columns: STATUS_COLUMNS, read: readStatusCsv },
  { columns: LOG_COLUMNS, read: readLogCsv },
  { columns: SETTINGS_COLUMNS, read: readSettingsCsv },
];
const KNOWN_COLUMNS = [...new Set([GRAPH_FORMAT, ...OTHER_FORMATS].flatMap(({ columns }) => columns))];

/** With fewer known columns, a table is someone else's, and the graph reader names what it lacks. */
const MIN_KNOWN_COLUMN_COUNT = 3;

/** Reads a status, log, graph or settings file. The header decides the kind. */
export async function readCsv(bytes: Uint8Array, options: ParseOptions): Promise<ParsedFile> {
  const checkpoint = createCheckpoint(options);
  const text = await decodeCsvText(bytes, scaleCheckpoint(checkpoint, 0, 0));
  const [firstChunk = ''] = text.chunks;
  const layout = detectLayout(firstChunk, KNOWN_COLUMNS);
  if (layout === null || layout.headers.every((header) => header.text === '')) {
    throw new FormatError('The file is empty.');
  }
  if (firstChunk.includes('\0') && !matchesFormat(layout.headers)) {
    throw new FormatError('The file is not a CSV, COMTRADE, PDF or zip file.');
  }
  const table = new Table(text, layout, options.isStored ?? false);
  const { content, warnings } = await selectFormat(layout.headers).read(table, checkpoint);
  return { content, warnings: text.hasUndecodedText ? [UNDECODED_TEXT_WARNING, ...warnings] : warnings };
}

/** Returns true when `text`, the start of a file, has the header of one of the formats. */
export function hasCsvHeader(text: string): boolean {
  return matchesFormat(detectLayout(text, KNOWN_COLUMNS)?.headers ?? []);
}

function matchesFormat(headers: readonly Header[]): boolean {
  return hasSampleTime(headers) || selectFormat(headers) !== GRAPH_FORMAT;
}

function hasSampleTime(headers: readonly Header[]): boolean {
  return findHeaders(headers, SAMPLE_TIME).some((header) => findHeaderConversion(header, SAMPLE_TIME) !== null);
}

function selectFormat(headers: readonly Header[]): CsvFormat {
  if (hasSampleTime(headers)) return GRAPH_FORMAT;
  const countColumns = ({ columns }: CsvFormat): number =>
    columns.filter((column) => findHeaders(headers, column).length > 0).length;
  const format = OTHER_FORMATS.reduce(
    (best, candidate) => (countColumns(candidate) > countColumns(best) ? candidate : best),
    GRAPH_FORMAT,
  );
  return countColumns(format) >= MIN_KNOWN_COLUMN_COUNT ? format : GRAPH_FORMAT;
}
