import { DeviceError } from '@/domain/deviceError';
import type { IndexRange, TransferProgress, TransferResult } from '@/domain/transfer';

import { PayloadReader } from './payloadReader';
import { PayloadWriter } from './payloadWriter';
import type { Table } from './tables';

export interface TableQuery<TableRecord> extends Partial<IndexRange> {
  table: Table<TableRecord>;
  tripId?: number;
  currentMultiplier: number;
}

/** Collects the records of one query, over as many READ_RECORDS requests as it takes. */
export class TableRead<TableRecord> {
  private records: TableRecord[] = [];
  private gaps: IndexRange[] = [];
  private nextIndex: number;
  private tableEndIndex = Infinity;

  constructor(private readonly query: TableQuery<TableRecord>) {
    this.nextIndex = query.firstIndex ?? 0;
  }

  get isResumable(): boolean {
    return this.query.table.isResumable;
  }

  get isComplete(): boolean {
    return this.nextIndex >= this.endIndex;
  }

  /** True while the device's stream continues past the records received. */
  get hasUnreadRecords(): boolean {
    return this.nextIndex < this.tableEndIndex;
  }

  get progress(): TransferProgress {
    const receivedCount = this.records.length;
    return { receivedCount, totalCount: receivedCount + Math.max(0, this.endIndex - this.nextIndex) };
  }

  get result(): TransferResult<TableRecord> {
    return { records: this.records, gaps: this.gaps, tableEndIndex: this.tableEndIndex };
  }

  private get endIndex(): number {
    return Math.min(this.tableEndIndex, this.query.endIndex ?? Infinity);
  }

  /** Returns the READ_RECORDS payload for the first missing record. A table that cannot resume starts again. */
  prepareRequest(): Uint8Array {
    if (!this.isResumable) {
      this.records = [];
      this.gaps = [];
      this.nextIndex = 0;
    }
    const { table, tripId = 0 } = this.query;
    return new PayloadWriter().writeU8(table.code).writeU16(tripId).writeU32(this.nextIndex).toBytes();
  }

  acceptResponse(payload: Uint8Array): void {
    const reader = new PayloadReader(payload);
    const firstIndex = reader.readU32();
    const recordCount = reader.readU32();
    if (firstIndex < this.nextIndex && recordCount > 0) {
      throw new DeviceError('invalid_response', `firstIndex is ${firstIndex}; expected at least ${this.nextIndex}`);
    }
    this.tableEndIndex = firstIndex + recordCount;
    if (firstIndex <= this.nextIndex) return;
    this.gaps.push({ firstIndex: this.nextIndex, endIndex: firstIndex });
    this.nextIndex = firstIndex;
  }

  /** Takes a RECORDS payload without its request id. Returns false when it does not start at the next index. */
  acceptRecords(payload: Uint8Array): boolean {
    const { table, currentMultiplier } = this.query;
    const reader = new PayloadReader(payload);
    if (reader.readU32() !== this.nextIndex || reader.remainingByteCount < table.recordSize) return false;
    while (reader.remainingByteCount >= table.recordSize && !this.isComplete) {
      const recordReader = new PayloadReader(reader.readBytes(table.recordSize));
      this.records.push(table.readRecord(recordReader, { index: this.nextIndex, currentMultiplier }));
      this.nextIndex++;
    }
    return true;
  }
}
