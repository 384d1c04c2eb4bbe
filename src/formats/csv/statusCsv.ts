import { type } from 'arktype';

import { getEnumLabel } from '@/domain/enumValue';
import type { StatusContent } from '@/domain/fileContent';
import { DEVICE_STATE_LABELS, INSTALLATION_STATE_LABELS, type StatusSnapshot } from '@/domain/status';
import { TRIP_CAUSE_LABELS, type TripCause } from '@/domain/tripCause';

import type { ParsedFile } from '../fileParts';
import { FormatError } from '../formatError';
import type { Checkpoint } from '../parseProgress';
import type { CellReader } from './cellReader';
import {
  ANY_NUMBER,
  DEVICE_COLUMNS,
  getDeviceFields,
  getSampleFields,
  NON_NEGATIVE_NUMBER,
  RATED_CURRENT,
  readSampleValues,
  SAMPLE_COLUMNS,
  TIME,
  UINT16,
} from './commonColumns';
import { formatTimestampCell } from './dateCell';
import type { Column } from './header';
import { readItemTable } from './itemTable';
import type { Row, Table } from './table';
import { formatMeasurementCell, writeItems, type Cell, type Field } from './tableWriter';
import { normalizeKeyword } from './textCell';

const DEVICE_STATE: Column = { name: 'Device state' };
const INSTALLATION_STATE: Column = { name: 'Installation state' };
const ALARMS: Column = { name: 'Alarms' };

/** The numbers of a status that a sample lacks. */
const VALUE_COLUMNS = [
  { key: 'pf', name: 'PF', schema: type('-1 <= number <= 1') },
  { key: 'uAB', name: 'UAB', unit: 'V', schema: ANY_NUMBER },
  { key: 'uBC', name: 'UBC', unit: 'V', schema: ANY_NUMBER },
  { key: 'uCA', name: 'UCA', unit: 'V', schema: ANY_NUMBER },
  { key: 'energyActive', name: 'Active energy', unit: 'kWh', schema: NON_NEGATIVE_NUMBER },
  { key: 'energyReactive', name: 'Reactive energy', unit: 'kvarh', schema: NON_NEGATIVE_NUMBER },
  { key: 'startCountdownS', name: 'Start countdown', unit: 's', schema: UINT16 },
] as const satisfies readonly (Column & { key: keyof StatusSnapshot })[];

type StatusValues = Pick<StatusSnapshot, (typeof VALUE_COLUMNS)[number]['key']>;

/** An empty cell means that the device does not report alarms. */
const NO_ALARMS_TEXT = 'None';

export const STATUS_COLUMNS: readonly Column[] = [
  TIME,
  DEVICE_STATE,
  INSTALLATION_STATE,
  ALARMS,
  ...SAMPLE_COLUMNS,
  ...VALUE_COLUMNS,
  RATED_CURRENT,
  ...DEVICE_COLUMNS,
];

export function writeStatusCsv(content: StatusContent, checkpoint: Checkpoint): Promise<Uint8Array> {
  const getFields = ({ device, status, ratedCurrentA }: StatusContent): Field[] => [
    [TIME, formatTimestampCell(status.at)],
    [DEVICE_STATE, getEnumLabel(DEVICE_STATE_LABELS, status.deviceState)],
    [INSTALLATION_STATE, getEnumLabel(INSTALLATION_STATE_LABELS, status.installationState)],
    [ALARMS, formatAlarms(status.alarms)],
    ...getSampleFields(status),
    ...VALUE_COLUMNS.map((column): Field => [column, formatMeasurementCell(status[column.key])]),
    [RATED_CURRENT, formatMeasurementCell(ratedCurrentA)],
    ...getDeviceFields(device),
  ];
  return writeItems([content], getFields, checkpoint);
}

export async function readStatusCsv(table: Table, checkpoint: Checkpoint): Promise<ParsedFile> {
  const format = { columns: STATUS_COLUMNS, dateColumn: TIME, fileColumns: [RATED_CURRENT], readItem: readStatus };
  const { device, fields, items, warnings } = await readItemTable(table, format, checkpoint);
  if (items.length > 1) throw new FormatError(`A status file has one row, but this file has ${items.length}.`);
  const ratedCurrentA = fields.readMeasurement(RATED_CURRENT);
  return { content: { kind: 'status', device, status: items[0], ratedCurrentA }, warnings };
}

function readStatus(reader: CellReader, row: Row): StatusSnapshot {
  const valueEntries = VALUE_COLUMNS.map((column) => [column.key, reader.readMeasurement(row, column)]);
  return {
    at: reader.readTimestamp(row, TIME),
    deviceState: reader.readEnum(row, DEVICE_STATE, DEVICE_STATE_LABELS),
    installationState: reader.readEnum(row, INSTALLATION_STATE, INSTALLATION_STATE_LABELS),
    alarms: readAlarms(reader, row),
    ...readSampleValues(reader, row),
    ...(Object.fromEntries(valueEntries) as StatusValues),
  };
}

function formatAlarms(alarms: TripCause[] | null): Cell {
  if (alarms === null) return null;
  return alarms.length === 0
    ? NO_ALARMS_TEXT
    : alarms.map((alarm) => getEnumLabel(TRIP_CAUSE_LABELS, alarm)).join(', ');
}

function readAlarms(reader: CellReader, row: Row): TripCause[] | null {
  if (reader.isEmpty(row, ALARMS)) return null;
  if (normalizeKeyword(reader.readText(row, ALARMS)) === normalizeKeyword(NO_ALARMS_TEXT)) return [];
  return reader.readEnumList(row, ALARMS, TRIP_CAUSE_LABELS);
}
