import type { CellReader } from './cellReader';
import type { Header } from './header';
import { parseMeasurementKeyword, type DecimalSeparator } from './numberCell';
import type { Row } from './table';

/** Returns the values under `header` in the header's own unit, with NaN where not measured. */
export type ColumnReader = (header: Header) => Float64Array;

/** JavaScript converts "0x10", "0o10" and "0b10" to numbers. An import refuses them; a stored file keeps their values. */
const RADIX_PREFIX = /0[xob]/i;

/** `text` is the part of the file that `rows` were parsed from. */
export function createColumnReader(reader: CellReader, rows: Row[], text: string): ColumnReader {
  const checksRadixPrefix = !reader.table.isStored && RADIX_PREFIX.test(text);
  return (header) => {
    const cells = getPointDecimalCells(rows, header.index, reader.decimalSeparator);
    return convertCells(reader, rows, header, checksRadixPrefix ? cells.map(rejectRadixPrefix) : cells);
  };
}

/** Returns undefined for each cell that needs the full rules, because its point can be a thousands separator. */
function getPointDecimalCells(rows: Row[], index: number, separator: DecimalSeparator | null): (string | undefined)[] {
  if (separator === '.') return rows.map((row) => row.cells[index]);
  return rows.map((row) => {
    const cell = row.cells[index];
    if (cell === undefined || cell.includes('.')) return undefined;
    return separator === null ? cell : cell.replace(',', '.');
  });
}

function rejectRadixPrefix(cell: string | undefined): string | undefined {
  return RADIX_PREFIX.test(cell ?? '') ? undefined : cell;
}

/**
 * Converting the cells takes half of the time of reading a file, so `Float64Array` converts `cells` in one native
 * call, and only a cell that it cannot read goes through the full rules.
 */
function convertCells(reader: CellReader, rows: Row[], header: Header, cells: (string | undefined)[]): Float64Array {
  const values = new Float64Array(cells as unknown[] as number[]);
  // The conversion reads a blank cell as 0, and takes "-Infinity" for a number.
  for (let rowIndex = values.indexOf(0); rowIndex !== -1; rowIndex = values.indexOf(0, rowIndex + 1)) {
    if (cells[rowIndex]?.trim() === '') values[rowIndex] = NaN;
  }
  if (!values.includes(NaN) && !values.includes(-Infinity)) return values;
  rows.forEach((row, rowIndex) => {
    const isConverted = (values[rowIndex] ?? NaN) > -Infinity;
    if (!isConverted && cells[rowIndex] !== '') values[rowIndex] = readCell(reader, row, header);
  });
  return values;
}

function readCell(reader: CellReader, row: Row, header: Header): number {
  const keywordValue = parseMeasurementKeyword(row.cells[header.index] ?? '');
  return keywordValue === undefined ? reader.readUnconvertedNumber(row, header) : (keywordValue ?? NaN);
}
