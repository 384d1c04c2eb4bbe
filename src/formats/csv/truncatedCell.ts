import { createCellError, isBlank, type Row, type Table } from './table';

/** The number of rows at the end of a file that `findTruncatedCell` needs. */
export const COMPARED_ROW_COUNT = 100;

/** With fewer rows above it, a short last number can be chance. */
const MIN_PRECEDING_ROW_COUNT = 20;

interface TruncatedCell {
  columnIndex: number;
  warning: string;
}

function countDecimals(cell: string): number {
  return /[.,](\d*)$/.exec(cell)?.[1]?.length ?? 0;
}

function hasFewerDigits(cell: string, referenceCell: string): boolean {
  // A motor that stops in the last row reads 0, which is the beginning of no number of 1 or more.
  if (cell === '0' && !referenceCell.startsWith('0')) return false;
  const referenceDecimalCount = countDecimals(referenceCell);
  if (referenceDecimalCount > 0) return countDecimals(cell) < referenceDecimalCount;
  return /^-?\d+$/.test(cell) && cell.length < referenceCell.length;
}

/**
 * Returns the cell that ends `table` if no line break follows it and it has fewer digits than each cell above it in
 * `lastRows`. The missing line break alone is no evidence, because many programs write none.
 */
export function findTruncatedCell(table: Table, lastRows: readonly Row[]): TruncatedCell | null {
  const lastRow = lastRows.at(-1);
  const precedingRows = lastRows.slice(0, -1);
  if (!lastRow || precedingRows.length < MIN_PRECEDING_ROW_COUNT) return null;
  const columnIndex = lastRow.cells.length - 1;
  const header = table.layout.headers[columnIndex];
  const cell = lastRow.cells[columnIndex] ?? '';
  if (!header || isBlank(cell) || !table.endsWith(cell)) return null;
  if (!precedingRows.every(({ cells }) => hasFewerDigits(cell.trim(), cells[columnIndex]?.trim() ?? ''))) return null;
  const { message } = createCellError(lastRow, header, 'has fewer digits than the rows above, and is left out');
  return { columnIndex, warning: `The file seems to be cut off. ${message}` };
}
