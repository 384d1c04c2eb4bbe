import { type } from 'arktype';

import type { Channel } from '@/domain/recording';

import { ANY_NUMBER, DEVICE_COLUMNS, RATED_CURRENT, ROW_COUNT, SAMPLE_COLUMNS } from './commonColumns';
import {
  findHeaderConversion,
  findHeaders,
  getHeaderConversion,
  parseHeader,
  type Column,
  type Header,
} from './header';
import { escapeText, TEXT_MARK } from './textCell';

export const SAMPLE_TIME: Column = { name: 'Time', unit: 's', schema: ANY_NUMBER };
export const WAVEFORM_FREQUENCY: Column = { name: 'Waveform frequency', unit: 'Hz', schema: type('number > 0') };
export const TIME_ORIGIN: Column = { name: 'Time origin' };
export const TRIP_TIME: Column = { name: 'Trip time', unit: 's', schema: ANY_NUMBER };
export const TRIP_CAUSE: Column = { name: 'Trip cause' };

/** The columns that hold one value for the whole recording. */
export const GRAPH_FILE_COLUMNS: readonly Column[] = [
  RATED_CURRENT,
  WAVEFORM_FREQUENCY,
  TIME_ORIGIN,
  TRIP_TIME,
  TRIP_CAUSE,
  ...DEVICE_COLUMNS,
  ROW_COUNT,
];

const NON_CHANNEL_COLUMNS = [SAMPLE_TIME, ...GRAPH_FILE_COLUMNS];

export const GRAPH_COLUMNS: readonly Column[] = [...NON_CHANNEL_COLUMNS, ...SAMPLE_COLUMNS];

export type ChannelLabel = Omit<Channel, 'values'>;

export interface ChannelHeader {
  header: Header;
  label: ChannelLabel;
  /** The index in `SAMPLE_COLUMNS`; null for any other channel. */
  sampleIndex: number | null;
}

const NAME_AND_PHASE = /^([^]*) \[phase ([^[\]]*)\]$/;

/** Returns a header such as "IA (A)" or "Line 1 [phase A] (kA)" that reads back as exactly `label`. */
export function formatChannelHeader({ name, unit, phaseId }: ChannelLabel): string {
  const text = `${name}${phaseId === undefined ? '' : ` [phase ${phaseId}]`} (${unit})`;
  const header = parseHeader(text, 0);
  const sampleColumn = findColumn(header, SAMPLE_COLUMNS);
  const isRespelled =
    sampleColumn !== undefined &&
    (sampleColumn.name !== name || findHeaderConversion(header, sampleColumn)?.sourceUnit !== unit);
  return isRespelled || findColumn(header, NON_CHANNEL_COLUMNS) ? TEXT_MARK + text : escapeText(text);
}

/** Returns the headers that are not the time and do not describe the whole recording. */
export function findOtherHeaders(headers: readonly Header[]): Header[] {
  return headers.filter((header) => !findColumn(header, NON_CHANNEL_COLUMNS));
}

/** Returns null when `header` has no unit and is not a channel of a sample. A channel keeps the file's unit. */
export function parseChannelHeader(header: Header): ChannelHeader | null {
  const column = findColumn(header, SAMPLE_COLUMNS);
  if (column && (header.unit === null || findHeaderConversion(header, column))) {
    const label = { name: column.name, unit: getHeaderConversion(header, column).sourceUnit };
    return { header, label, sampleIndex: SAMPLE_COLUMNS.indexOf(column) };
  }
  if (header.unit === null) return null;
  const [, name = header.name, phaseId] = NAME_AND_PHASE.exec(header.name) ?? [];
  return { header, label: { name, unit: header.unit, ...(phaseId !== undefined && { phaseId }) }, sampleIndex: null };
}

function findColumn<Known extends Column>(header: Header, columns: readonly Known[]): Known | undefined {
  return columns.find((column) => findHeaders([header], column).length > 0);
}
