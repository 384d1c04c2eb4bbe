import Papa from 'papaparse';

import { suggestUtf8 } from '../decodeText';
import { FormatError } from '../formatError';
import type { Checkpoint } from '../parseProgress';
import type { CsvText } from './csvText';
import { findHeaders, formatHeader, type Column, type Header } from './header';
import type { Layout } from './layout';

export interface Row {
  /** From 1, as in a spreadsheet: title rows and empty rows count. */
  number: number;
  cells: string[];
}

const MAX_ROW_LENGTH = 1024 * 1024;
/** The last chunk can be as short as one character, so the last rows are in the last two. */
const END_CHUNK_COUNT = 2;

/** The text of a CSV file, read as a header and data rows. Rows are parsed chunk by chunk and never all held at once. */
export class Table {
  private readonly headerByColumn = new Map<Column, Header | null>();
  /** A spreadsheet can omit the empty cells at the end of a row, but only a column of notes can be missing safely. */
  private readonly minCellCount: number;

  constructor(
    private readonly text: CsvText,
    readonly layout: Layout,
    readonly isStored: boolean,
  ) {
    this.minCellCount = (layout.dataHeaders.at(-1)?.index ?? 0) + 1;
  }

  get isCommaDelimited(): boolean {
    return this.layout.delimiter.startsWith(',');
  }

  /** False when no cell can hold a comma, which rules out decimal commas. */
  get canHoldCommas(): boolean {
    return !this.isCommaDelimited || this.text.hasQuotes;
  }

  /** Returns true when `text`, which is shorter than a chunk, is the very end of the file. */
  endsWith(text: string): boolean {
    return this.text.chunks.slice(-END_CHUNK_COUNT).join('').endsWith(text);
  }

  findHeader(column: Column): Header | null {
    const cachedHeader = this.headerByColumn.get(column);
    if (cachedHeader !== undefined) return cachedHeader;
    const [header = null, duplicate] = findHeaders(this.layout.headers, column);
    if (duplicate) throw new FormatError(`The header has two "${formatHeader(column)}" columns. Remove one of them.`);
    this.headerByColumn.set(column, header);
    return header;
  }

  /** Throws a `FormatError` when the file lacks `column`. */
  getHeader(column: Column): Header {
    const header = this.findHeader(column);
    if (header) return header;
    const headerTexts = this.layout.headers.map(({ text }) => text).filter((text) => text !== '');
    const name = column.name.toLowerCase();
    throw new FormatError(`No ${name} column in header: ${shortenText(headerTexts.join(', '), 120)}`);
  }

  /**
   * Passes the non-empty data rows to `visitRows` in batches, with the text that contains them, until it returns a
   * value, which is the result. `consumeRows` is first offered the text of each batch, except at the end of the file.
   * It returns the number of rows if it has read them itself, and otherwise 0.
   */
  async scanRows<Result>(
    checkpoint: Checkpoint,
    visitRows: (rows: Row[], text: string) => Result | void,
    consumeRows: (text: string) => number = () => 0,
  ): Promise<Result | null> {
    const { chunks } = this.text;
    let firstRowNumber = 1;
    let pendingText = '';
    for (const [index, chunk] of chunks.entries()) {
      const text = pendingText + chunk;
      const end = text.lastIndexOf(this.layout.newline);
      const consumedRowCount = end > 0 && index < chunks.length - END_CHUNK_COUNT ? consumeRows(text.slice(0, end)) : 0;
      if (consumedRowCount > 0) {
        firstRowNumber += consumedRowCount;
        pendingText = text.slice(end + 1);
        await checkpoint((index + 1) / chunks.length);
        continue;
      }
      const { cellRows, remainder } = this.parseRows(text, index === chunks.length - 1, firstRowNumber);
      const result = visitRows(this.selectDataRows(cellRows, firstRowNumber), text);
      if (result !== undefined) return result as Result;
      firstRowNumber += cellRows.length;
      pendingText = remainder;
      await checkpoint((index + 1) / chunks.length);
    }
    return null;
  }

  /** Returns the first non-null result of `infer` for a cell under one of `headers`. */
  async findInCells<Result>(
    headers: readonly Header[],
    infer: (cell: string) => Result | null,
    checkpoint: Checkpoint,
  ): Promise<Result | null> {
    if (headers.length === 0) return null;
    return this.scanRows<Result>(checkpoint, (rows) => {
      for (const { cells } of rows) {
        for (const { index } of headers) {
          const result = infer(cells[index] ?? '');
          if (result !== null) return result;
        }
      }
      return undefined;
    });
  }

  /**
   * Parses the whole rows at the start of `text`, and returns the text after them. Papa's own chunking copies the
   * remaining text for each chunk, which is quadratic on Hermes.
   */
  private parseRows(
    text: string,
    isLast: boolean,
    firstRowNumber: number,
  ): { cellRows: string[][]; remainder: string } {
    if (text.length > MAX_ROW_LENGTH) {
      throw new FormatError(`Row ${firstRowNumber} or a row after it is too long, or has a quote that is not closed.`);
    }
    const { delimiter, newline } = this.layout;
    const end = isLast ? text.length : text.lastIndexOf(newline) + 1;
    const { data, errors } = Papa.parse<string[]>(text.slice(0, end), { delimiter, newline });
    const [error] = errors;
    // Papa reports an empty row after the last newline.
    if (!error) return { cellRows: isLast ? data : data.slice(0, -1), remainder: text.slice(end) };
    // The newline is inside a quoted cell, which the next chunk can close.
    if (error.code === 'MissingQuotes' && !isLast) return { cellRows: [], remainder: text };
    const rowNumber = firstRowNumber + (error.row ?? 0);
    throw new FormatError(`Row ${rowNumber} has a quote that is not closed. The file may be cut off.`);
  }

  private selectDataRows(cellRows: string[][], firstRowNumber: number): Row[] {
    const { headerRowNumber, headers } = this.layout;
    const columnCount = headers.length;
    const rows: Row[] = [];
    for (let index = Math.max(0, headerRowNumber + 1 - firstRowNumber); index < cellRows.length; index++) {
      let cells = cellRows[index] ?? [];
      // The first cell settles almost every row, without a call for each cell.
      if (!cells[0]?.trim() && cells.every(isBlank)) continue;
      const number = firstRowNumber + index;
      if (cells.length === 1) cells = this.splitQuotedRow(cells);
      if (cells.length !== columnCount) this.assertCellCount(cells, number);
      rows.push({ number, cells });
    }
    return rows;
  }

  /** Excel opens a file with another delimiter as one column, and then saves each row that has quotes as one quoted cell. */
  private splitQuotedRow(cells: string[]): string[] {
    const { delimiter, newline } = this.layout;
    const { data, errors } = Papa.parse<string[]>(cells.join(), { delimiter, newline });
    const [splitCells = cells] = data;
    return data.length === 1 && errors.length === 0 ? splitCells : cells;
  }

  private assertCellCount(cells: string[], rowNumber: number): void {
    const columnCount = this.layout.headers.length;
    const counts = `Row ${rowNumber} has ${cells.length} of the header's ${columnCount} columns`;
    if (cells.length < this.minCellCount) throw new FormatError(`${counts}. The file may be cut off.`);
    if (!cells.slice(columnCount).every(isBlank)) {
      throw new FormatError(`Row ${rowNumber} has ${cells.length} cells, but the header has ${columnCount} columns.`);
    }
  }
}

/** Returns the error for the cell of `row` under `header`. `problem` follows the quoted cell: "is not a number". */
export function createCellError(row: Row, header: Header, problem: string): FormatError {
  const cell = row.cells[header.index]?.trim() ?? '';
  const description = cell === '' ? 'the cell is empty' : `"${shortenText(cell, 40)}" ${problem}`;
  return new FormatError(`Row ${row.number}, column "${header.text}": ${description}.${suggestUtf8(cell)}`);
}

export function assertHasRows(rowCount: number): void {
  if (rowCount === 0) throw new FormatError('The file has a header but no rows.');
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

function shortenText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}
