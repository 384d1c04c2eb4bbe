import type { LogEvent, LogEventDetail } from '@/domain/logEvent';
import type { LoggerRecord } from '@/domain/logging';
import type { SampleValues } from '@/domain/measurement';
import type { SettingRecord } from '@/domain/settings/settingRecord';
import { createTimestamp, type Timestamp } from '@/domain/timestamp';
import type { TripHeader } from '@/domain/tripRecord';

import { SAMPLE_SIZE, readCurrent, readSampleValues } from './measurementCodec';
import type { PayloadReader } from './payloadReader';
import { ACTION_CODES, CAUSE_CODES, EVENT_KIND_CODES, POWER_CHANGE_CODES, TABLE_CODES, decodeEnum } from './wireCodes';

export interface Table<TableRecord> {
  code: number;
  recordSize: number;
  /** True when an index always names the same record, so that an interrupted read can continue. */
  isResumable: boolean;
  readRecord: (reader: PayloadReader, context: { index: number; currentMultiplier: number }) => TableRecord;
}

function readTimestamp(reader: PayloadReader): Timestamp {
  return createTimestamp(reader.readU32() * 1000);
}

function readEventDetail(reader: PayloadReader, currentMultiplier: number): LogEventDetail {
  const kind = decodeEnum(EVENT_KIND_CODES, reader.readU8());
  const code = reader.readU8();
  const referenceId = reader.readU16();
  const readValues = (): SampleValues => readSampleValues(reader, currentMultiplier);
  switch (kind) {
    case 'trip':
      return { kind, cause: decodeEnum(CAUSE_CODES, code), tripId: referenceId, values: readValues() };
    case 'command':
      return { kind, action: decodeEnum(ACTION_CODES, code), values: readValues() };
    case 'setting':
      return { kind, settingCode: referenceId, oldValue: reader.readI32(), newValue: reader.readI32() };
    case 'power':
      return { kind, change: decodeEnum(POWER_CHANGE_CODES, code), values: readValues() };
    default:
      return { kind, code };
  }
}

export const SETTINGS_TABLE: Table<SettingRecord> = {
  code: TABLE_CODES.settings,
  recordSize: 14,
  isResumable: false,
  readRecord: (reader) => ({
    code: reader.readU16(),
    value: reader.readI32(),
    min: reader.readI32(),
    max: reader.readI32(),
  }),
};

export const EVENTS_TABLE: Table<LogEvent> = {
  code: TABLE_CODES.events,
  recordSize: 8 + SAMPLE_SIZE,
  isResumable: true,
  readRecord: (reader, { index, currentMultiplier }) => ({
    index,
    at: readTimestamp(reader),
    ...readEventDetail(reader, currentMultiplier),
  }),
};

export const TRIPS_TABLE: Table<TripHeader> = {
  code: TABLE_CODES.trips,
  recordSize: 15,
  isResumable: false,
  readRecord: (reader, { currentMultiplier }) => ({
    id: reader.readU16(),
    at: readTimestamp(reader),
    cause: decodeEnum(CAUSE_CODES, reader.readU8()),
    sampleRateHz: reader.readU16(),
    sampleCount: reader.readU16(),
    tripSampleIndex: reader.readU16(),
    ratedCurrentA: readCurrent(reader, currentMultiplier),
  }),
};

export const TRIP_SAMPLES_TABLE: Table<SampleValues> = {
  code: TABLE_CODES.tripSamples,
  recordSize: SAMPLE_SIZE,
  isResumable: true,
  readRecord: (reader, { currentMultiplier }) => readSampleValues(reader, currentMultiplier),
};

export const LOGGER_TABLE: Table<LoggerRecord> = {
  code: TABLE_CODES.logger,
  recordSize: 4 + SAMPLE_SIZE,
  isResumable: true,
  readRecord: (reader, { currentMultiplier }) => ({
    at: readTimestamp(reader),
    values: readSampleValues(reader, currentMultiplier),
  }),
};
