import type { DeviceIdentity } from '@/domain/device';
import type { SettingsContent } from '@/domain/fileContent';
import { getSettingDefinition } from '@/domain/settings/catalogue';
import { DISPLAY_GROUP_LABELS, identifySetting } from '@/domain/settings/settingParam';
import type { SettingRecord } from '@/domain/settings/settingRecord';

import type { ParsedFile } from '../fileParts';
import { FormatError } from '../formatError';
import type { Checkpoint } from '../parseProgress';
import type { CellReader } from './cellReader';
import { ANY_NUMBER, DEVICE_COLUMNS, getDeviceFields, ROW_COUNT, UINT16 } from './commonColumns';
import { formatTimestampCell } from './dateCell';
import type { Column } from './header';
import { readItemTable } from './itemTable';
import { formatSettingCell, formatSettingUnitCell, readSettingCell, SETTING_UNIT } from './settingCell';
import type { Row, Table } from './table';
import { writeItems, type Field } from './tableWriter';
import { escapeText } from './textCell';

// The group and the name are for people. Reading uses the code.
const GROUP: Column = { name: 'Group' };
const SETTING: Column = { name: 'Setting' };
const VALUE: Column = { name: 'Value', schema: ANY_NUMBER };
const MINIMUM: Column = { name: 'Minimum', schema: ANY_NUMBER };
const MAXIMUM: Column = { name: 'Maximum', schema: ANY_NUMBER };
const CODE: Column = { name: 'Code', schema: UINT16 };
const READ_AT: Column = { name: 'Read at' };

export const SETTINGS_COLUMNS: readonly Column[] = [
  GROUP,
  SETTING,
  VALUE,
  SETTING_UNIT,
  MINIMUM,
  MAXIMUM,
  CODE,
  READ_AT,
  ...DEVICE_COLUMNS,
  ROW_COUNT,
];

export function writeSettingsCsv(content: SettingsContent, checkpoint: Checkpoint): Promise<Uint8Array> {
  const { device, readAt, settings } = content;
  const getFields = ({ code, value, min, max }: SettingRecord): Field[] => {
    const { name, group, definition } = identifySetting(device.type, code);
    return [
      [GROUP, DISPLAY_GROUP_LABELS[group]],
      [SETTING, escapeText(name)],
      [VALUE, formatSettingCell(definition, value)],
      [SETTING_UNIT, formatSettingUnitCell(definition)],
      [MINIMUM, formatSettingCell(definition, min)],
      [MAXIMUM, formatSettingCell(definition, max)],
      [CODE, code],
      [READ_AT, formatTimestampCell(readAt)],
      ...getDeviceFields(device),
      [ROW_COUNT, settings.length],
    ];
  };
  return writeItems(settings, getFields, checkpoint);
}

export async function readSettingsCsv(table: Table, checkpoint: Checkpoint): Promise<ParsedFile> {
  const { device, fields, items, warnings } = await readItemTable(
    table,
    { columns: SETTINGS_COLUMNS, dateColumn: READ_AT, fileColumns: [READ_AT], keyColumn: CODE, readItem: readSetting },
    checkpoint,
  );
  const readAt = fields.readTimestamp(READ_AT);
  if (readAt === null) throw new FormatError(`Column "${READ_AT.name}" is empty.`);
  return { content: { kind: 'settings', device, readAt, settings: items }, warnings };
}

function readSetting(reader: CellReader, row: Row, device: DeviceIdentity): SettingRecord {
  const code = reader.readNumber(row, CODE);
  const definition = getSettingDefinition(device.type, code);
  return {
    code,
    value: readSettingCell(reader, row, VALUE, definition),
    min: readSettingCell(reader, row, MINIMUM, definition),
    max: readSettingCell(reader, row, MAXIMUM, definition),
  };
}
