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
const THREE_DECIMALS = /\.\d{3}$/;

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
  const chunks = [encoder.encode(BYTE_ORDER_MARK + formatRows([headerCells]))];
  const rowsPerBatch = Math.ceil(CELLS_PER_BATCH / headerCells.length);
  for (let start = 0; start < rowCount; start += rowsPerBatch) {
    const length = Math.min(rowsPerBatch, rowCount - start);
    chunks.push(encoder.encode(formatRows(Array.from({ length }, (_, offset) => getRowCells(start + offset)))));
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
function disambiguateNumber(cell: Cell): Cell {
  return typeof cell === 'number' && THREE_DECIMALS.test(String(cell)) ? `${cell}0` : cell;
}

function formatRows(rows: (readonly Cell[])[]): string {
  // LibreOffice splits at semicolons and tabs too, which could start a formula in the middle of a text.
  const quotes = (cell: Cell): boolean => typeof cell === 'string' && /[;\t]/.test(cell);
  return (
    Papa.unparse(
      rows.map((cells) => cells.map(disambiguateNumber)),
      { newline: NEWLINE, quotes },
    ) + NEWLINE
  );
}
