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
import { parseNumber } from './numberCell';
import { createColumnReader } from './numberColumn';
import { assertHasRows, createCellError, isBlank, type Row, type Table } from './table';
import { COMPARED_ROW_COUNT, findTruncatedCell } from './truncatedCell';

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
  const unitlessHeaders = new Set(otherHeaders.filter((header) => parseChannelHeader(header) === null));
  let lastRows: Row[] = [];
  await table.scanRows(checkpoint, (rows, text) => {
    if (rows.length === 0) return;
    for (const header of unitlessHeaders) {
      if (!holdsNumber(reader, rows, header)) continue;
      unitlessHeaders.delete(header);
      warnings.push(formatMissingUnitWarning(header));
    }
    const readColumn = createColumnReader(reader, rows, text);
    const times = readColumn(timeHeader);
    assertAscending(times, previousTime, rows, timeHeader);
    previousTime = times.at(-1) ?? previousTime;
    timeChunks.push(convertToSeconds(1) === 1 ? times : times.map(convertToSeconds));
    for (const [channel, chunks] of chunksByChannel) {
      try {
        chunks.push(readColumn(channel.header));
      } catch (error) {
        // Text in a column that someone added must not cost the device's own channels.
        if (!(error instanceof FormatError) || channel.sampleIndex !== null) throw error;
        chunksByChannel.delete(channel);
        warnings.push(`A column is not shown. ${error.message}`);
      }
    }
    fields.addRows(rows);
    lastRows = lastRows.concat(rows).slice(-COMPARED_ROW_COUNT);
  });
  assertHasRows(fields.rowCount);
  // A recording that the app saved can have no channels: a COMTRADE record with digital channels only.
  if (chunksByChannel.size === 0 && !fields.hasColumn(ROW_COUNT)) {
    throw new FormatError('The file has no column of numbers with a unit, such as "IA (A)".');
  }

  const channels: Channel[] = [];
  const truncatedCell = findTruncatedCell(table, lastRows);
  for (const [{ header, label }, chunks] of chunksByChannel) {
    const values = await concatArrays(Float64Array, chunks, () => checkpoint(1));
    if (truncatedCell?.columnIndex === header.index) {
      values[values.length - 1] = NaN;
      warnings.push(truncatedCell.warning);
    }
    channels.push({ ...label, values });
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
