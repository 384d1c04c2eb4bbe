import type { IndexRange, TransferResult } from '@/domain/transfer';
import type { RangeOptions } from '@/protocol/deviceClient';

/** Returns the indexes that a table holds, in one round trip. `readRecords` is that table's read. */
export async function readTableRange(
  readRecords: (options: RangeOptions) => Promise<TransferResult<unknown>>,
  signal?: AbortSignal,
): Promise<IndexRange> {
  const { gaps, tableEndIndex } = await readRecords({ endIndex: 0, signal });
  return { firstIndex: gaps[0]?.endIndex ?? 0, endIndex: tableEndIndex };
}
