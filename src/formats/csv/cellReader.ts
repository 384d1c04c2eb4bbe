import { ArkErrors } from 'arktype';

import { createUnknownEnumValue, type ReportedEnum } from '@/domain/enumValue';
import type { Measurement } from '@/domain/measurement';
import type { Timestamp } from '@/domain/timestamp';

import type { FormatError } from '../formatError';
import type { Checkpoint } from '../parseProgress';
import { inferDateOrder, parseTimestamp, type DateOrder } from './dateCell';
import { getHeaderConversion, type Column, type Header } from './header';
import { inferDecimalSeparator, parseMeasurementKeyword, parseNumber, type DecimalSeparator } from './numberCell';
import { createCellError, isBlank, type Row, type Table } from './table';
import { normalizeKeyword, unescapeText } from './textCell';
import type { UnitConversion } from './units';

const UNKNOWN_LABEL = /^unknown ?\((-?\d{1,10})\)$/i;

/** Returns N of the label "Unknown (N)"; null for any other text. */
export function parseUnknownLabel(text: string): number | null {
  const match = UNKNOWN_LABEL.exec(text);
  return match ? Number(match[1]) : null;
}

/** Returns the separator of the first cell under `headers` that fits only one; null when the file has no such cell. */
export async function detectDecimalSeparator(
  table: Table,
  headers: readonly Header[],
  checkpoint: Checkpoint,
): Promise<DecimalSeparator | null> {
  return table.canHoldCommas ? table.findInCells(headers, inferDecimalSeparator, checkpoint) : '.';
}

/** Turns the cells of a table into domain values. Every failure is a `FormatError` that names the row and the column. */
export class CellReader {
  private readonly conversionByColumn = new Map<Column, UnitConversion>();
  private firstDependentCell: { row: Row; header: Header } | null = null;
  private hasMixedSeparators = false;

  /** `decimalSeparator` and `dateOrder` are null when no cell of the file settles them. */
  constructor(
    readonly table: Table,
    readonly decimalSeparator: DecimalSeparator | null,
    private readonly dateOrder: DateOrder | null,
  ) {}

  /** Returns true when the cell is blank or the file lacks `column`. */
  isEmpty(row: Row, column: Column): boolean {
    const header = this.table.findHeader(column);
    return header === null || isBlank(row.cells[header.index] ?? '');
  }

  createError(row: Row, column: Column, problem: string): FormatError {
    return createCellError(row, this.table.getHeader(column), problem);
  }

  readText(row: Row, column: Column): string {
    return unescapeText(this.getCell(row, column));
  }

  /** Returns the number in the unit of `column`, validated by its schema. */
  readNumber(row: Row, column: Column): number {
    const header = this.table.getHeader(column);
    const conversion = this.conversionByColumn.get(column) ?? getHeaderConversion(header, column);
    this.conversionByColumn.set(column, conversion);
    const value = conversion.convert(this.readUnconvertedNumber(row, header));
    const result = column.schema?.(value);
    if (result instanceof ArkErrors) throw createCellError(row, header, result.summary.replace(/ \(was .*/, ''));
    return value;
  }

  /** Returns null when the file lacks `column` or the cell means "not measured". */
  readMeasurement(row: Row, column: Column): Measurement {
    if (this.isEmpty(row, column)) return null;
    const keywordValue = parseMeasurementKeyword(this.getCell(row, column));
    return keywordValue === undefined ? this.readNumber(row, column) : keywordValue;
  }

  /** Returns the number under `header`, in the header's own unit. */
  readUnconvertedNumber(row: Row, header: Header): number {
    const cell = row.cells[header.index] ?? '';
    const cellSeparator = inferDecimalSeparator(cell);
    const separator = cellSeparator ?? this.decimalSeparator ?? '.';
    const value = parseNumber(cell, separator);
    if (!Number.isFinite(value)) throw createCellError(row, header, 'is not a number');

    // "1.234" and "1,234" depend on the rest of the file, which must show exactly one decimal separator.
    if (cellSeparator === null && this.dependsOnFile(cell)) this.firstDependentCell ??= { row, header };
    if (cellSeparator !== null && cellSeparator !== this.decimalSeparator) this.hasMixedSeparators = true;
    if (this.firstDependentCell && (this.decimalSeparator === null || this.hasMixedSeparators)) {
      const problem = 'could have a decimal or a thousands separator. Save the numbers with two or four decimals';
      throw createCellError(this.firstDependentCell.row, this.firstDependentCell.header, problem);
    }
    return value;
  }

  readTimestamp(row: Row, column: Column): Timestamp {
    const cell = this.getCell(row, column);
    const order = this.dateOrder ?? inferDateOrder(cell);
    const timestamp = parseTimestamp(cell, order ?? 'day_first');
    if (timestamp === null) throw this.createError(row, column, 'is not a date and time such as 2027-01-31 14:05:00');
    const isAmbiguous =
      order === null &&
      /^\s*\d\d?[/-]/.test(cell) &&
      parseTimestamp(cell, 'month_first')?.epochMs !== timestamp.epochMs;
    if (isAmbiguous) {
      throw this.createError(row, column, 'could have the day or the month first. Write dates as 2027-01-31');
    }
    return timestamp;
  }

  readEnum<Known extends string>(row: Row, column: Column, labels: Record<Known, string>): ReportedEnum<Known> {
    return this.parseEnum(this.readText(row, column), labels) ?? this.rejectLabel(row, column, Object.values(labels));
  }

  /** Reads labels that are separated by commas. */
  readEnumList<Known extends string>(row: Row, column: Column, labels: Record<Known, string>): ReportedEnum<Known>[] {
    return this.readText(row, column)
      .split(/[,;]/)
      .map((label) => this.parseEnum(label.trim(), labels) ?? this.rejectLabel(row, column, Object.values(labels)));
  }

  rejectLabel(row: Row, column: Column, expectedLabels: readonly string[]): never {
    throw this.createError(row, column, `is not one of: ${expectedLabels.join(', ')}`);
  }

  /** Returns true when `cell`, which fits both separators, has a mark that is not known to be a decimal separator. */
  private dependsOnFile(cell: string): boolean {
    // A comma-delimited file has decimal points unless a cell shows otherwise.
    const knownSeparator = this.decimalSeparator ?? (this.table.isCommaDelimited ? '.' : null);
    return ['.', ','].some((mark) => mark !== knownSeparator && cell.includes(mark));
  }

  private parseEnum<Known extends string>(text: string, labels: Record<Known, string>): ReportedEnum<Known> | null {
    const values = Object.keys(labels) as Known[];
    const value =
      values.find((candidate) => labels[candidate] === text) ??
      values.find((candidate) => normalizeKeyword(labels[candidate]) === normalizeKeyword(text));
    if (value !== undefined) return value;
    const wireValue = parseUnknownLabel(text);
    return wireValue === null ? null : createUnknownEnumValue(wireValue);
  }

  private getCell(row: Row, column: Column): string {
    return row.cells[this.table.getHeader(column).index] ?? '';
  }
}
