import Papa from 'papaparse';

import { concatArrays } from '../concatArrays';
import { FormatError } from '../formatError';
import type { Checkpoint } from '../parseProgress';
import { formatHeader, type Column } from './header';
import { OVER_RANGE_TEXT } from './numberCell';

/** A string is written as it is, so pass free text through `escapeText`. Null is an empty cell. */
export type Cell = string | number | null;

export type Field = readonly [column: Column, cell: Cell];

const CELLS_PER_BATCH = 2000;
const NEWLINE = '\r\n';
/** Without a byte order mark, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns an empty cell for a value that is not measured, and a keyword for one that is over range. */
export function formatMeasurementCell(value: number | null): Cell {
  if (value === null || Number.isNaN(value)) return null;
  return Number.isFinite(value) ? value : OVER_RANGE_TEXT;
}

/** Returns UTF-8 CSV with one header row and `rowCount` data rows. */
export async function writeTable(
  headerCells: readonly string[],
  rowCount: number,
  getRowCells: (rowIndex: number) => Cell[],
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  if (rowCount === 0) throw new FormatError('There is nothing to save.');
  const encoder = new TextEncoder();
  const chunks = [encoder.encode(BYTE_ORDER_MARK + formatRow(headerCells))];
  const rowsPerBatch = Math.ceil(CELLS_PER_BATCH / headerCells.length);
  for (let start = 0; start < rowCount; start += rowsPerBatch) {
    const length = Math.min(rowsPerBatch, rowCount - start);
    const lines = Array.from({ length }, (_, offset) => formatRow(getRowCells(start + offset)));
    chunks.push(encoder.encode(lines.join('')));
    await checkpoint((start + length) / rowCount);
  }
  return concatArrays(Uint8Array, chunks, () => checkpoint(1));
}

/** Writes one row for each of `items`. `getFields` returns the same columns for every item. */
export function writeItems<Item>(
  items: readonly Item[],
  getFields: (item: Item) => Field[],
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const getItemFields = (item: Item | undefined): Field[] => (item === undefined ? [] : getFields(item));
  const headerCells = getItemFields(items[0]).map(([column]) => formatHeader(column));
  return writeTable(
    headerCells,
    items.length,
    (index) => getItemFields(items[index]).map(([, cell]) => cell),
    checkpoint,
  );
}

/** Writes 7.215 as "7.2150", because a spreadsheet that uses decimal commas opens "7.215" as 7215. */
function formatCell(cell: Cell): string {
  if (typeof cell !== 'number') return cell ?? '';
  const text = String(cell);
  return text.at(-4) === '.' ? `${text}0` : text;
}

/** LibreOffice splits at semicolons and tabs too, which could start a formula in the middle of a text. */
function needsQuotes(text: string): boolean {
  return /[;\t]/.test(text);
}

function formatRow(cells: readonly Cell[]): string {
  const texts = cells.map(formatCell);
  // Only text can need quotes, and checking each number for them takes longer than formatting it.
  const hasText = cells.some((cell) => typeof cell === 'string');
  return (hasText ? Papa.unparse([texts], { quotes: needsQuotes }) : texts.join(',')) + NEWLINE;
}
