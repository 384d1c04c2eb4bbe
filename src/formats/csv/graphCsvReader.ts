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
import { SampleCollector } from './sampleCollector';
import { assertHasRows, type Table } from './table';
import { findTruncatedCell } from './truncatedCell';

export async function readGraphCsv(table: Table, checkpoint: Checkpoint): Promise<ParsedFile> {
  const timeHeader = table.getHeader(SAMPLE_TIME);
  const otherHeaders = findOtherHeaders(table.layout.headers);
  const channelHeaders = sortChannels(otherHeaders.flatMap((header) => parseChannelHeader(header) ?? []));
  const unitlessHeaders = otherHeaders.filter((header) => parseChannelHeader(header) === null);
  const reader = await createReader(table, channelHeaders, scaleCheckpoint(checkpoint, 0, 0));
  const fields = new FileFields(reader, GRAPH_FILE_COLUMNS);
  const samples = new SampleCollector(reader, timeHeader, channelHeaders, unitlessHeaders);
  await table.scanRows(
    checkpoint,
    (rows, text) => {
      samples.addRows(rows, text);
      fields.addRows(rows);
    },
    (text) => {
      const rowCount = samples.addNumberRows(text);
      fields.rowCount += rowCount;
      return rowCount;
    },
  );
  assertHasRows(fields.rowCount);
  const { chunksByChannel, warnings } = samples;
  // A recording that the app saved can have no channels: a COMTRADE record with digital channels only.
  if (chunksByChannel.size === 0 && !fields.hasColumn(ROW_COUNT)) {
    throw new FormatError('The file has no column of numbers with a unit, such as "IA (A)".');
  }

  const channels: Channel[] = [];
  const truncatedCell = findTruncatedCell(table, samples.lastRows);
  for (const [{ header, label }, chunks] of chunksByChannel) {
    const values = await concatArrays(Float64Array, chunks, () => checkpoint(1));
    if (truncatedCell?.columnIndex === header.index) {
      values[values.length - 1] = NaN;
      warnings.push(truncatedCell.warning);
    }
    channels.push({ ...label, values });
  }
  const timesS = await concatArrays(Float64Array, samples.timeChunks, () => checkpoint(1));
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
