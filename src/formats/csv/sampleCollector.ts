import { FormatError } from '../formatError';
import type { CellReader } from './cellReader';
import { SAMPLE_TIME, type ChannelHeader } from './graphColumns';
import { getHeaderConversion, type Header } from './header';
import { parseNumber } from './numberCell';
import { createColumnReader } from './numberColumn';
import { getNumberColumn, parseNumberRows, type NumberRow } from './numberRows';
import { createCellError, isBlank, type Row } from './table';
import { COMPARED_ROW_COUNT } from './truncatedCell';
import type { UnitConversion } from './units';

/** Collects the times, in seconds, and the channels of a graph CSV, one chunk for each batch of rows. */
export class SampleCollector {
  readonly timeChunks: Float64Array[] = [];
  readonly chunksByChannel: Map<ChannelHeader, Float64Array[]>;
  readonly warnings: string[] = [];
  /** The last rows that were passed to `addRows`. */
  lastRows: Row[] = [];
  private readonly unreportedHeaders: Set<Header>;
  /** The columns that can hold any number: the time, the channels, and those that a warning names as not shown. */
  private readonly variableIndexes: Set<number>;
  private readonly timeConversion: UnitConversion;
  private lastTime = -Number.MAX_VALUE;

  constructor(
    private readonly reader: CellReader,
    private readonly timeHeader: Header,
    channelHeaders: readonly ChannelHeader[],
    unitlessHeaders: readonly Header[],
  ) {
    this.timeConversion = getHeaderConversion(timeHeader, SAMPLE_TIME);
    this.chunksByChannel = new Map(channelHeaders.map((channel) => [channel, []]));
    this.unreportedHeaders = new Set(unitlessHeaders);
    this.variableIndexes = new Set([timeHeader.index, ...channelHeaders.map(({ header }) => header.index)]);
  }

  /** `text` is the part of the file that `rows` were parsed from. */
  addRows(rows: Row[], text: string): void {
    if (rows.length === 0) return;
    for (const header of this.unreportedHeaders) {
      if (!holdsNumber(this.reader, rows, header)) continue;
      this.unreportedHeaders.delete(header);
      this.variableIndexes.add(header.index);
      this.warnings.push(formatMissingUnitWarning(header));
    }
    const readColumn = createColumnReader(this.reader, rows, text);
    const times = readColumn(this.timeHeader);
    const invalidIndex = findInvalidTime(times, this.lastTime);
    if (invalidIndex !== -1) {
      const problem = Number.isFinite(times[invalidIndex])
        ? 'is earlier than the row above. Sort the rows by time'
        : 'is not a number';
      throw createCellError(rows[invalidIndex] as Row, this.timeHeader, problem);
    }
    this.addTimes(times);
    for (const [channel, chunks] of this.chunksByChannel) {
      try {
        chunks.push(readColumn(channel.header));
      } catch (error) {
        // Text in a column that someone added must not cost the device's own channels.
        if (!(error instanceof FormatError) || channel.sampleIndex !== null) throw error;
        this.chunksByChannel.delete(channel);
        this.warnings.push(`A column is not shown. ${error.message}`);
      }
    }
    this.lastRows = this.lastRows.concat(rows).slice(-COMPARED_ROW_COUNT);
  }

  /**
   * Adds the rows of `text` and returns their number, if they have only plain numbers, valid times, and in each other
   * column the value of the last row that `addRows` checked. Otherwise adds nothing and returns 0.
   */
  addNumberRows(text: string): number {
    const { table, decimalSeparator } = this.reader;
    const checkedText = this.lastRows.at(-1)?.cells.join(table.layout.delimiter);
    if (checkedText === undefined) return 0;
    const [checkedRow] = parseNumberRows(checkedText, table.layout, decimalSeparator) ?? [];
    const rows = checkedRow && parseNumberRows(text, table.layout, decimalSeparator);
    if (!rows || !this.repeatsOtherColumns(rows, checkedRow)) return 0;
    const times = getNumberColumn(rows, this.timeHeader.index);
    if (findInvalidTime(times, this.lastTime) !== -1) return 0;
    this.addTimes(times);
    for (const [{ header }, chunks] of this.chunksByChannel) chunks.push(getNumberColumn(rows, header.index));
    return rows.length;
  }

  /** Returns true when each cell of `rows` outside `variableIndexes` is empty or equals that of `checkedRow`. */
  private repeatsOtherColumns(rows: readonly NumberRow[], checkedRow: NumberRow): boolean {
    return checkedRow.every(
      (value, index) => this.variableIndexes.has(index) || rows.every((row) => (row[index] ?? value) === value),
    );
  }

  private addTimes(times: Float64Array): void {
    const { convert } = this.timeConversion;
    this.lastTime = times.at(-1) ?? this.lastTime;
    this.timeChunks.push(convert(1) === 1 ? times : times.map(convert));
  }
}

/** Returns the index of the first of `times` that is not finite or is below the one before it, or -1. */
function findInvalidTime(times: Float64Array, precedingTime: number): number {
  return times.findIndex((time, index) => !(time >= (times[index - 1] ?? precedingTime) && time < Infinity));
}

function holdsNumber(reader: CellReader, rows: Row[], { index }: Header): boolean {
  const separator = reader.decimalSeparator ?? '.';
  return rows.some(({ cells }) => {
    const cell = cells[index] ?? '';
    return !isBlank(cell) && !Number.isNaN(parseNumber(cell, separator));
  });
}

function formatMissingUnitWarning({ text, index }: Header): string {
  return text === ''
    ? `Column ${index + 1} is not shown, because it has no header.`
    : `Column "${text}" is not shown, because its header has no unit in brackets.`;
}
