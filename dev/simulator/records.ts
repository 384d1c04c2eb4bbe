import type { ControlAction } from '@/domain/control';
import type { SampleValues } from '@/domain/measurement';
import type { KnownTripCause } from '@/domain/tripCause';

import type { SettingChange } from './settingsMemory';

/** A device table that holds the indexes from `firstIndex` up to, but not including, `endIndex`. */
export interface Table<Row> {
  firstIndex: number;
  endIndex: number;
  getRecord: (index: number) => Row;
}

export type EventDetail =
  | { kind: 'trip'; cause: KnownTripCause; tripId: number; values: SampleValues }
  | { kind: 'command'; action: ControlAction; values: SampleValues }
  | { kind: 'power'; change: 'lost' | 'restored'; values: SampleValues }
  | ({ kind: 'setting' } & SettingChange);

/** `atS` is Unix seconds on the device's clock, in every record. */
export type EventRecord = EventDetail & { atS: number };

export interface StoredTrip {
  id: number;
  atS: number;
  cause: KnownTripCause;
  sampleRateHz: number;
  tripSampleIndex: number;
  ratedCurrentA: number;
  samples: Table<SampleValues>;
}

export interface StoredLoggerRecord {
  atS: number;
  values: SampleValues;
}

export function createTable<Row>(rows: readonly Row[]): Table<Row> {
  return { firstIndex: 0, endIndex: rows.length, getRecord: (index) => getElement(rows, index) };
}

export function mapTable<Row, Mapped>(table: Table<Row>, mapRecord: (row: Row) => Mapped): Table<Mapped> {
  return { ...table, getRecord: (index) => mapRecord(table.getRecord(index)) };
}

export function listRecords<Row>({ firstIndex, endIndex, getRecord }: Table<Row>): Row[] {
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => getRecord(firstIndex + offset));
}

export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) throw new RangeError(`index is ${index}; expected 0 to ${elements.length - 1}`);
  return element;
}

export function toUnixSeconds(epochMs: number): number {
  return Math.max(0, Math.floor(epochMs / 1000));
}
