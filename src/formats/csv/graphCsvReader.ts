import type { Channel, Recording } from '@/domain/recording';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';

import { concatArrays } from '../concatArrays';
import type { ParsedFile } from '../fileParts';
import { FormatError } from '../formatError';
import { scaleCheckpoint, type Checkpoint } from '../parseProgress';
import { CellReader, detectDecimalSeparator } from './cellReader';
import { getRowCountWarnings, RATED_CURRENT, readDevice, ROW_COUNT, SAMPLE_COLUMNS } from './commonColumns';
import { FileFields } from './fileFields';
import {
  findOtherHeaders,
  GRAPH_FILE_COLUMNS,
  parseChannelHeader,
  SAMPLE_TIME,
  TIME_ORIGIN,
  TRIP_CAUSE,
  TRIP_TIME,
  WAVEFORM_FREQUENCY,
  type ChannelHeader,
} from './graphColumns';
import { getHeaderConversion, type Header } from './header';
import { parseMeasurementKeyword, parseNumber, type DecimalSeparator } from './numberCell';
import { assertHasRows, createCellError, type Row, type Table } from './table';

export async function readGraphCsv(table: Table, checkpoint: Checkpoint): Promise<ParsedFile> {
  const timeHeader = table.getHeader(SAMPLE_TIME);
  const { convert: convertToSeconds } = getHeaderConversion(timeHeader, SAMPLE_TIME);
  const otherHeaders = findOtherHeaders(table.layout.headers);
  const channelHeaders = sortChannels(otherHeaders.flatMap((header) => parseChannelHeader(header) ?? []));
  const reader = await createReader(table, channelHeaders, scaleCheckpoint(checkpoint, 0, 0));
  const fields = new FileFields(reader, GRAPH_FILE_COLUMNS);
  const warnings: string[] = [];

  let previousTime = -Number.MAX_VALUE;
  const timeChunks: Float64Array[] = [];
  const chunksByChannel = new Map(channelHeaders.map((channel) => [channel, [] as Float64Array[]]));
  await table.scanRows(checkpoint, (rows) => {
    if (rows.length === 0) return;
    if (timeChunks.length === 0) warnings.push(...getMissingUnitWarnings(reader, rows, otherHeaders));
    const times = readColumn(reader, rows, timeHeader);
    assertAscending(times, previousTime, rows, timeHeader);
    previousTime = times.at(-1) ?? previousTime;
    timeChunks.push(convertToSeconds(1) === 1 ? times : times.map(convertToSeconds));
    for (const [channel, chunks] of chunksByChannel) {
      try {
        chunks.push(readColumn(reader, rows, channel.header));
      } catch (error) {
        // Text in a column that someone added must not cost the device's own channels.
        if (!(error instanceof FormatError) || channel.sampleIndex !== null) throw error;
        chunksByChannel.delete(channel);
        warnings.push(`A column is not shown. ${error.message}`);
      }
    }
    fields.addRows(rows);
  });
  assertHasRows(fields.rowCount);
  // A recording that the app saved can have no channels: a COMTRADE record with digital channels only.
  if (chunksByChannel.size === 0 && !fields.hasColumn(ROW_COUNT)) {
    throw new FormatError('The file has no column of numbers with a unit, such as "IA (A)".');
  }

  const channels: Channel[] = [];
  for (const [{ label }, chunks] of chunksByChannel) {
    channels.push({ ...label, values: await concatArrays(Float64Array, chunks, () => checkpoint(1)) });
  }
  const timesS = await concatArrays(Float64Array, timeChunks, () => checkpoint(1));
  const recording = { timesS, channels, ...readFileFields(fields) };
  return { content: { kind: 'graph', recording }, warnings: [...warnings, ...getRowCountWarnings(fields)] };
}

/** Puts a file of sample channels into their usual order, so that moving columns changes nothing. Others follow. */
function sortChannels(channels: ChannelHeader[]): ChannelHeader[] {
  const getRank = ({ sampleIndex }: ChannelHeader): number => sampleIndex ?? SAMPLE_COLUMNS.length;
  return channels.sort((first, second) => getRank(first) - getRank(second));
}

/** Takes the decimal separator from the known columns first, so that an added column cannot change their values. */
async function createReader(table: Table, channels: ChannelHeader[], checkpoint: Checkpoint): Promise<CellReader> {
  const knownHeaders = [
    ...[SAMPLE_TIME, RATED_CURRENT, TRIP_TIME].flatMap((column) => table.findHeader(column) ?? []),
    ...channels.filter(({ sampleIndex }) => sampleIndex !== null).map(({ header }) => header),
  ];
  const addedHeaders = channels.filter(({ sampleIndex }) => sampleIndex === null).map(({ header }) => header);
  const decimalSeparator =
    (await detectDecimalSeparator(table, knownHeaders, checkpoint)) ??
    (await detectDecimalSeparator(table, addedHeaders, checkpoint));
  return new CellReader(table, decimalSeparator, null);
}

/**
 * Returns the values under `header` in the header's own unit, with NaN where not measured. Converting the cells takes
 * half of the time of reading a file, so `Float64Array` converts them in one native call, and only a cell that it
 * cannot read goes through the full rules.
 */
function readColumn(reader: CellReader, rows: Row[], header: Header): Float64Array {
  const { index } = header;
  const values = new Float64Array(getPointDecimalCells(rows, index, reader.decimalSeparator) as unknown[] as number[]);
  // The conversion reads a blank cell as 0, and takes "-Infinity" for a number.
  for (let rowIndex = values.indexOf(0); rowIndex !== -1; rowIndex = values.indexOf(0, rowIndex + 1)) {
    if (rows[rowIndex]?.cells[index]?.trim() === '') values[rowIndex] = NaN;
  }
  if (!values.includes(NaN) && !values.includes(-Infinity)) return values;
  rows.forEach((row, rowIndex) => {
    const isConverted = (values[rowIndex] ?? NaN) > -Infinity;
    if (!isConverted && row.cells[index] !== '') values[rowIndex] = readCell(reader, row, header);
  });
  return values;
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

function readCell(reader: CellReader, row: Row, header: Header): number {
  const keywordValue = parseMeasurementKeyword(row.cells[header.index] ?? '');
  return keywordValue === undefined ? reader.readUnconvertedNumber(row, header) : (keywordValue ?? NaN);
}

function assertAscending(times: Float64Array, precedingTime: number, rows: Row[], header: Header): void {
  let previousTime = precedingTime;
  for (let index = 0; index < times.length; index++) {
    const time = times[index] ?? NaN;
    if (!(time >= previousTime && time < Infinity)) {
      const problem = Number.isFinite(time)
        ? 'is earlier than the row above. Sort the rows by time'
        : 'is not a number';
      throw createCellError(rows[index] as Row, header, problem);
    }
    previousTime = time;
  }
}

function getMissingUnitWarnings(reader: CellReader, [firstRow]: Row[], headers: Header[]): string[] {
  const holdsNumber = ({ index }: Header): boolean =>
    !Number.isNaN(parseNumber(firstRow?.cells[index] ?? '', reader.decimalSeparator ?? '.'));
  return headers
    .filter((header) => parseChannelHeader(header) === null && holdsNumber(header))
    .map(({ text }) => `Column "${text}" is not shown, because its header has no unit in brackets.`);
}

function readFileFields(fields: FileFields): Omit<Recording, 'timesS' | 'channels'> {
  const tripTimeS = fields.readNumber(TRIP_TIME);
  return {
    timeOrigin: fields.readTimestamp(TIME_ORIGIN),
    device: readDevice(fields),
    trip: tripTimeS === null ? null : { timeS: tripTimeS, cause: fields.readEnum(TRIP_CAUSE, TRIP_CAUSE_LABELS) },
    ratedCurrentA: fields.readMeasurement(RATED_CURRENT),
    waveformFrequencyHz: fields.readNumber(WAVEFORM_FREQUENCY),
  };
}
