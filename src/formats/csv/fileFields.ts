import type { ReportedEnum } from '@/domain/enumValue';
import type { Timestamp } from '@/domain/timestamp';

import type { CellReader } from './cellReader';
import type { Column } from './header';
import { isBlank, type Row } from './table';

/** Enough spellings of one value; a column with more of them has a conflict among these. */
const MAX_DISTINCT_CELL_COUNT = 16;

/**
 * Collects the columns that hold one value for the whole file. Any row can carry it, so sorting rows is harmless.
 * Each read returns null for a column with no value, and throws a `FormatError` when two rows disagree.
 */
export class FileFields {
  rowCount = 0;
  private readonly rowByCellByColumn = new Map<Column, Map<string, Row>>();

  constructor(
    private readonly reader: CellReader,
    private readonly columns: readonly Column[],
  ) {}

  addRows(rows: readonly Row[]): void {
    this.rowCount += rows.length;
    for (const column of this.columns) {
      const index = this.reader.table.findHeader(column)?.index;
      if (index === undefined) continue;
      const rowByCell = this.rowByCellByColumn.get(column) ?? new Map<string, Row>();
      this.rowByCellByColumn.set(column, rowByCell);
      let previousCell: string | undefined;
      rows.forEach((row) => {
        const cell = row.cells[index];
        if (cell === previousCell || cell === undefined) return;
        previousCell = cell;
        if (isBlank(cell) || rowByCell.has(cell) || rowByCell.size >= MAX_DISTINCT_CELL_COUNT) return;
        rowByCell.set(cell, row);
      });
    }
  }

  hasColumn(column: Column): boolean {
    return this.reader.table.findHeader(column) !== null;
  }

  readText(column: Column): string | null {
    return this.readValue(column, (row) => this.reader.readText(row, column));
  }

  readNumber(column: Column): number | null {
    return this.readValue(column, (row) => this.reader.readNumber(row, column));
  }

  readMeasurement(column: Column): number | null {
    return this.readValue(column, (row) => this.reader.readMeasurement(row, column));
  }

  readTimestamp(column: Column): Timestamp | null {
    return this.readValue(column, (row) => this.reader.readTimestamp(row, column));
  }

  readEnum<Known extends string>(column: Column, labels: Record<Known, string>): ReportedEnum<Known> | null {
    return this.readValue(column, (row) => this.reader.readEnum(row, column, labels));
  }

  private readValue<Value>(column: Column, readCell: (row: Row) => Value): Value | null {
    const rows = [...(this.rowByCellByColumn.get(column)?.values() ?? [])];
    const [firstRow, ...otherRows] = rows.filter((row) => readCell(row) !== null);
    if (firstRow === undefined) return null;
    const value = readCell(firstRow);
    const serializeValue = (cellValue: Value): string => JSON.stringify(cellValue).normalize('NFKC').toLowerCase();
    const conflictingRow = otherRows.find((row) => serializeValue(readCell(row)) !== serializeValue(value));
    if (conflictingRow) {
      const problem = `differs from row ${firstRow.number}. The file may be cut off, or joined from two files`;
      throw this.reader.createError(conflictingRow, column, problem);
    }
    return value;
  }
}
