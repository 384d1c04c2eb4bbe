import { MAX_PAYLOAD_SIZE, encodeFrame } from '@/protocol/frame';
import { PayloadWriter } from '@/protocol/payloadWriter';
import { COMMANDS, TABLE_CODES } from '@/protocol/wireCodes';

import { encodeEvent, encodeLoggerRecord, encodeSample, encodeSetting, encodeTripHeader } from './devicePayloads';
import type { Firmware } from './firmware';
import { createTable, mapTable, type Table } from './records';
import { Refusal } from './refusal';

/** The request id and the index. */
const RECORDS_HEADER_SIZE = 5;

/** Returns a snapshot of a table as encoded records. */
export function openTable(firmware: Firmware, tableCode: number, tripId: number): Table<Uint8Array> {
  const multiplier = firmware.config.currentMultiplier;
  switch (tableCode) {
    case TABLE_CODES.settings:
      return mapTable(createTable(firmware.settings.records), encodeSetting);
    case TABLE_CODES.events:
      return mapTable(firmware.eventLog.table, (event) => encodeEvent(event, multiplier));
    case TABLE_CODES.trips:
      return mapTable(createTable(firmware.trips), (trip) => encodeTripHeader(trip, multiplier));
    case TABLE_CODES.tripSamples: {
      const trip = firmware.trips.find(({ id }) => id === tripId);
      if (trip === undefined) throw new Refusal('no_such_record');
      return mapTable(trip.samples, (values) => encodeSample(values, multiplier));
    }
    case TABLE_CODES.logger:
      return mapTable(firmware.logger.table, (record) => encodeLoggerRecord(record, multiplier));
    default:
      throw new Refusal('invalid_value');
  }
}

/** The RECORDS frames of one read. */
export class RecordStream {
  nextIndex: number;

  constructor(
    private readonly requestId: number,
    private readonly table: Table<Uint8Array>,
    requestedIndex: number,
  ) {
    this.nextIndex = Math.max(table.firstIndex, requestedIndex);
  }

  get remainingCount(): number {
    return Math.max(0, this.table.endIndex - this.nextIndex);
  }

  /** Returns a frame with as many records as fit, or null at the end of the table. */
  takeFrame(): Uint8Array | null {
    if (this.remainingCount === 0) return null;
    const writer = new PayloadWriter().writeU8(this.requestId).writeU32(this.nextIndex);
    let freeSize = MAX_PAYLOAD_SIZE - RECORDS_HEADER_SIZE;
    let recordSize = 0;
    while (this.remainingCount > 0 && recordSize <= freeSize) {
      const record = this.table.getRecord(this.nextIndex++);
      writer.writeBytes(record);
      recordSize = record.length;
      freeSize -= recordSize;
    }
    return encodeFrame(COMMANDS.records, writer.toBytes());
  }
}
