import { getEnumLabel } from '@/domain/enumValue';
import type { Recording } from '@/domain/recording';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';

import type { Checkpoint } from '../parseProgress';
import { getDeviceFields, RATED_CURRENT, ROW_COUNT } from './commonColumns';
import { formatTimestampCell } from './dateCell';
import {
  formatChannelHeader,
  SAMPLE_TIME,
  TIME_ORIGIN,
  TRIP_CAUSE,
  TRIP_TIME,
  WAVEFORM_FREQUENCY,
} from './graphColumns';
import { formatHeader, type Column } from './header';
import { formatMeasurementCell, writeTable, type Cell, type Field } from './tableWriter';

/** These change how a sample is read, so every row has them. Repeating the others would triple the file's size. */
const REPEATED_COLUMNS: readonly Column[] = [RATED_CURRENT, WAVEFORM_FREQUENCY, ROW_COUNT];

export function writeGraphCsv(recording: Recording, checkpoint: Checkpoint): Promise<Uint8Array> {
  const { timesS, channels } = recording;
  const fileFields = getFileFields(recording);
  const headerCells = [
    formatHeader(SAMPLE_TIME),
    ...channels.map(formatChannelHeader),
    ...fileFields.map(([column]) => formatHeader(column)),
  ];
  const firstRowCells = fileFields.map(([, cell]) => cell);
  const laterRowCells = fileFields.map(([column, cell]) => (REPEATED_COLUMNS.includes(column) ? cell : null));
  const getRowCells = (index: number): Cell[] => [
    timesS[index] ?? null,
    ...channels.map(({ values }) => formatMeasurementCell(values[index] ?? null)),
    ...(index === 0 ? firstRowCells : laterRowCells),
  ];
  return writeTable(headerCells, timesS.length, getRowCells, checkpoint);
}

function getFileFields({ timesS, ratedCurrentA, waveformFrequencyHz, timeOrigin, trip, device }: Recording): Field[] {
  const fields: Field[] = [[RATED_CURRENT, formatMeasurementCell(ratedCurrentA)]];
  if (waveformFrequencyHz !== null) fields.push([WAVEFORM_FREQUENCY, waveformFrequencyHz]);
  if (timeOrigin) fields.push([TIME_ORIGIN, formatTimestampCell(timeOrigin)]);
  if (trip) fields.push([TRIP_TIME, trip.timeS]);
  if (trip?.cause) fields.push([TRIP_CAUSE, getEnumLabel(TRIP_CAUSE_LABELS, trip.cause)]);
  if (device) fields.push(...getDeviceFields(device));
  fields.push([ROW_COUNT, timesS.length]);
  return fields;
}
