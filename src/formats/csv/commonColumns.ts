import { type } from 'arktype';

import { DEVICE_TYPE_LABELS, type DeviceIdentity } from '@/domain/device';
import { createUnknownEnumValue, getEnumLabel } from '@/domain/enumValue';
import { SAMPLE_CHANNELS, type SampleValues } from '@/domain/measurement';

import type { CellReader } from './cellReader';
import type { FileFields } from './fileFields';
import type { Column } from './header';
import type { Row } from './table';
import { formatMeasurementCell, type Field } from './tableWriter';
import { escapeText } from './textCell';

export const ANY_NUMBER = type('number');
export const NON_NEGATIVE_NUMBER = type('number >= 0');
export const UINT16 = type('0 <= number.integer <= 65535');
export const UINT32 = type('0 <= number.integer <= 4294967295');

export const TIME: Column = { name: 'Time' };
export const RATED_CURRENT: Column = { name: 'Rated current', unit: 'A', schema: NON_NEGATIVE_NUMBER };
/** Ends every row of a file with several rows, so that a cut anywhere in the file shows. */
export const ROW_COUNT: Column = { name: 'Row count', schema: UINT32 };

const DEVICE_NAME: Column = { name: 'Device name' };
const SERIAL_NUMBER: Column = { name: 'Serial number' };
const FIRMWARE: Column = { name: 'Firmware' };
export const DEVICE_TYPE: Column = { name: 'Device type' };
export const DEVICE_COLUMNS = [DEVICE_NAME, SERIAL_NUMBER, FIRMWARE, DEVICE_TYPE];

export const SAMPLE_COLUMNS = SAMPLE_CHANNELS.map((channel) => ({ ...channel, schema: ANY_NUMBER }));

export function getDeviceFields(device: DeviceIdentity): Field[] {
  return [
    [DEVICE_NAME, escapeText(device.name)],
    [SERIAL_NUMBER, escapeText(device.serial)],
    [FIRMWARE, escapeText(device.firmware)],
    [DEVICE_TYPE, getEnumLabel(DEVICE_TYPE_LABELS, device.type)],
  ];
}

/** Returns null when no device column has a value. */
export function readDevice(fields: FileFields): DeviceIdentity | null {
  const name = fields.readText(DEVICE_NAME);
  const serial = fields.readText(SERIAL_NUMBER);
  const firmware = fields.readText(FIRMWARE);
  const deviceType = fields.readEnum(DEVICE_TYPE, DEVICE_TYPE_LABELS);
  if (name === null && serial === null && firmware === null && deviceType === null) return null;
  return {
    name: name ?? '',
    type: deviceType ?? createUnknownEnumValue(0),
    serial: serial ?? '',
    firmware: firmware ?? '',
  };
}

/** `values` is null for a row with no sample. */
export function getSampleFields(values: SampleValues | null): Field[] {
  return SAMPLE_COLUMNS.map((column) => [column, formatMeasurementCell(values?.[column.key] ?? null)]);
}

export function readSampleValues(reader: CellReader, row: Row): SampleValues {
  const entries = SAMPLE_COLUMNS.map((column) => [column.key, reader.readMeasurement(row, column)]);
  return Object.fromEntries(entries) as SampleValues;
}

/** Returns a warning when rows were lost or added since the file was saved. Deleting rows on purpose is allowed. */
export function getRowCountWarnings(fields: FileFields): string[] {
  const { rowCount } = fields;
  const savedRowCount = fields.readNumber(ROW_COUNT);
  if (!fields.hasColumn(ROW_COUNT) || savedRowCount === rowCount) return [];
  if (savedRowCount === null) return [`Column "${ROW_COUNT.name}" is empty. The file was cut off or edited.`];
  return [`The file was saved with ${savedRowCount} rows and now has ${rowCount}. It was cut off or edited.`];
}
