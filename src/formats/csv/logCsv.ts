import { CONTROL_ACTION_LABELS } from '@/domain/control';
import type { DeviceIdentity, DeviceType } from '@/domain/device';
import { getEnumLabel, isUnknownEnumValue } from '@/domain/enumValue';
import type { LogContent } from '@/domain/fileContent';
import { POWER_CHANGE_LABELS, type LogEvent, type LogEventDetail } from '@/domain/logEvent';
import { describeEvent, LOG_EVENT_KIND_LABELS } from '@/domain/logEventText';
import { getSettingDefinition } from '@/domain/settings/catalogue';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';

import type { ParsedFile } from '../fileParts';
import type { Checkpoint } from '../parseProgress';
import type { CellReader } from './cellReader';
import {
  ANY_NUMBER,
  DEVICE_COLUMNS,
  getDeviceFields,
  getSampleFields,
  readSampleValues,
  ROW_COUNT,
  SAMPLE_COLUMNS,
  TIME,
  UINT16,
  UINT32,
} from './commonColumns';
import { formatTimestampCell } from './dateCell';
import type { Column } from './header';
import { readItemTable } from './itemTable';
import { formatSettingCell, formatSettingUnitCell, readSettingCell, SETTING_UNIT } from './settingCell';
import type { Row, Table } from './table';
import { writeItems, type Cell, type Field } from './tableWriter';
import { escapeText } from './textCell';

/** For people. Reading uses the type, the detail and the code. */
const EVENT: Column = { name: 'Event' };
const EVENT_TYPE: Column = { name: 'Event type' };
const DETAIL: Column = { name: 'Detail' };
const OLD_VALUE: Column = { name: 'Old value', schema: ANY_NUMBER };
const NEW_VALUE: Column = { name: 'New value', schema: ANY_NUMBER };
/** The code of the changed setting, or of an event of an unknown type. */
const CODE: Column = { name: 'Code', schema: UINT16 };
const TRIP_NUMBER: Column = { name: 'Trip number', schema: UINT16 };
const EVENT_NUMBER: Column = { name: 'Event number', schema: UINT32 };
const FILTER: Column = { name: 'Filter' };

const FILTER_LABELS = { all: 'All events', ...LOG_EVENT_KIND_LABELS };

export const LOG_COLUMNS: readonly Column[] = [
  TIME,
  EVENT,
  EVENT_TYPE,
  DETAIL,
  ...SAMPLE_COLUMNS,
  OLD_VALUE,
  NEW_VALUE,
  SETTING_UNIT,
  CODE,
  TRIP_NUMBER,
  EVENT_NUMBER,
  FILTER,
  ...DEVICE_COLUMNS,
  ROW_COUNT,
];

export function writeLogCsv({ device, events, filter }: LogContent, checkpoint: Checkpoint): Promise<Uint8Array> {
  const fileFields: Field[] = [
    [FILTER, FILTER_LABELS[filter ?? 'all']],
    ...getDeviceFields(device),
    [ROW_COUNT, events.length],
  ];
  const getFields = (event: LogEvent): Field[] => [
    [TIME, formatTimestampCell(event.at)],
    [EVENT, escapeText(describeEvent(event, device.type))],
    [EVENT_TYPE, getEnumLabel(LOG_EVENT_KIND_LABELS, event.kind)],
    [DETAIL, formatDetail(event)],
    ...getSampleFields('values' in event ? event.values : null),
    ...getSettingFields(event, device.type),
    [TRIP_NUMBER, event.kind === 'trip' ? event.tripId : null],
    [EVENT_NUMBER, event.index],
    ...fileFields,
  ];
  return writeItems(events, getFields, checkpoint);
}

export async function readLogCsv(table: Table, checkpoint: Checkpoint): Promise<ParsedFile> {
  const { device, fields, items, warnings } = await readItemTable(
    table,
    { columns: LOG_COLUMNS, dateColumn: TIME, fileColumns: [FILTER], keyColumn: EVENT_NUMBER, readItem: readEvent },
    checkpoint,
  );
  const events = items.sort((first, second) => second.index - first.index);
  const filterValue = fields.readEnum(FILTER, FILTER_LABELS) ?? 'all';
  const filter = filterValue === 'all' || isUnknownEnumValue(filterValue) ? null : filterValue;
  return { content: { kind: 'log', device, events, filter }, warnings };
}

function formatDetail(event: LogEventDetail): Cell {
  switch (event.kind) {
    case 'trip':
      return getEnumLabel(TRIP_CAUSE_LABELS, event.cause);
    case 'command':
      return getEnumLabel(CONTROL_ACTION_LABELS, event.action);
    case 'power':
      return getEnumLabel(POWER_CHANGE_LABELS, event.change);
    default:
      return null;
  }
}

function getSettingFields(event: LogEventDetail, deviceType: DeviceType): Field[] {
  if (event.kind !== 'setting') {
    return [
      [OLD_VALUE, null],
      [NEW_VALUE, null],
      [SETTING_UNIT, null],
      [CODE, 'code' in event ? event.code : null],
    ];
  }
  const definition = getSettingDefinition(deviceType, event.settingCode);
  return [
    [OLD_VALUE, formatSettingCell(definition, event.oldValue)],
    [NEW_VALUE, formatSettingCell(definition, event.newValue)],
    [SETTING_UNIT, formatSettingUnitCell(definition)],
    [CODE, event.settingCode],
  ];
}

function readEvent(reader: CellReader, row: Row, device: DeviceIdentity): LogEvent {
  return {
    at: reader.readTimestamp(row, TIME),
    index: reader.readNumber(row, EVENT_NUMBER),
    ...readEventDetail(reader, row, device.type),
  };
}

function readEventDetail(reader: CellReader, row: Row, deviceType: DeviceType): LogEventDetail {
  const kind = reader.readEnum(row, EVENT_TYPE, LOG_EVENT_KIND_LABELS);
  switch (kind) {
    case 'trip': {
      const cause = reader.readEnum(row, DETAIL, TRIP_CAUSE_LABELS);
      return { kind, cause, tripId: reader.readNumber(row, TRIP_NUMBER), values: readSampleValues(reader, row) };
    }
    case 'command':
      return {
        kind,
        action: reader.readEnum(row, DETAIL, CONTROL_ACTION_LABELS),
        values: readSampleValues(reader, row),
      };
    case 'power':
      return { kind, change: reader.readEnum(row, DETAIL, POWER_CHANGE_LABELS), values: readSampleValues(reader, row) };
    case 'setting': {
      const settingCode = reader.readNumber(row, CODE);
      const definition = getSettingDefinition(deviceType, settingCode);
      const oldValue = readSettingCell(reader, row, OLD_VALUE, definition);
      return { kind, settingCode, oldValue, newValue: readSettingCell(reader, row, NEW_VALUE, definition) };
    }
    default:
      return { kind, code: reader.readNumber(row, CODE) };
  }
}
