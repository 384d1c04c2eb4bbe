import type { DeviceIdentity } from '@/domain/device';

import { FormatError } from '../formatError';
import { scaleCheckpoint, type Checkpoint } from '../parseProgress';
import { CellReader, detectDecimalSeparator } from './cellReader';
import { DEVICE_COLUMNS, DEVICE_TYPE, getRowCountWarnings, readDevice, ROW_COUNT } from './commonColumns';
import { inferDateOrder } from './dateCell';
import { FileFields } from './fileFields';
import type { Column } from './header';
import { assertHasRows, type Row, type Table } from './table';

/** A format with one item a row, whose columns identify the device: status, log or settings. */
interface ItemFormat<Item> {
  columns: readonly Column[];
  dateColumn: Column;
  /** The columns, besides the device's, that hold one value for the whole file. */
  fileColumns: readonly Column[];
  /** A column whose number must differ in every row. */
  keyColumn?: Column;
  readItem: (reader: CellReader, row: Row, device: DeviceIdentity) => Item;
}

interface ItemTable<Item> {
  device: DeviceIdentity;
  fields: FileFields;
  items: [Item, ...Item[]];
  warnings: string[];
}

/** Settles the file's decimal separator, date order and device from all of its rows, and then reads each row. */
export async function readItemTable<Item>(
  table: Table,
  { columns, dateColumn, fileColumns, keyColumn, readItem }: ItemFormat<Item>,
  checkpoint: Checkpoint,
): Promise<ItemTable<Item>> {
  const numberHeaders = columns.flatMap((column) => (column.schema ? (table.findHeader(column) ?? []) : []));
  const decimalSeparator = await detectDecimalSeparator(table, numberHeaders, scaleCheckpoint(checkpoint, 0, 0.1));
  const dateHeaders = [table.getHeader(dateColumn)];
  const dateOrder = await table.findInCells(dateHeaders, inferDateOrder, scaleCheckpoint(checkpoint, 0.1, 0.2));
  const reader = new CellReader(table, decimalSeparator, dateOrder);

  const fields = new FileFields(reader, [...DEVICE_COLUMNS, ROW_COUNT, ...fileColumns]);
  await table.scanRows(scaleCheckpoint(checkpoint, 0.2, 0.3), (rows) => fields.addRows(rows));
  assertHasRows(fields.rowCount);
  // The type selects the settings catalogue, so a setting cannot be read without it.
  const typeHeader = table.getHeader(DEVICE_TYPE);
  const device = readDevice(fields);
  if (device === null || fields.readText(DEVICE_TYPE) === null) {
    throw new FormatError(`Column "${typeHeader.text}" is empty. The file may be cut off.`);
  }

  const items: Item[] = [];
  const rowNumberByKey = new Map<number, number>();
  await table.scanRows(scaleCheckpoint(checkpoint, 0.3, 1), (rows) => {
    for (const row of rows) {
      items.push(readItem(reader, row, device));
      if (keyColumn === undefined) continue;
      const key = reader.readNumber(row, keyColumn);
      const earlierRowNumber = rowNumberByKey.get(key);
      if (earlierRowNumber !== undefined)
        throw reader.createError(row, keyColumn, `is also in row ${earlierRowNumber}`);
      rowNumberByKey.set(key, row.number);
    }
  });
  return { device, fields, items: items as [Item, ...Item[]], warnings: getRowCountWarnings(fields) };
}
