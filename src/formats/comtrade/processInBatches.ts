import type { Checkpoint } from '../parseProgress';

/** The number of values to process between two checkpoints. */
const VALUES_PER_BATCH = 20_000;

/** Calls `processRows` on consecutive row ranges of a few milliseconds' work each, and awaits `checkpoint` between. */
export async function processInBatches(
  { rowCount, columnCount }: { rowCount: number; columnCount: number },
  checkpoint: Checkpoint,
  processRows: (startRow: number, endRow: number) => void,
): Promise<void> {
  const batchRowCount = Math.ceil(VALUES_PER_BATCH / (columnCount + 1));
  for (let startRow = 0; startRow < rowCount; startRow += batchRowCount) {
    await checkpoint(startRow / rowCount);
    processRows(startRow, Math.min(startRow + batchRowCount, rowCount));
  }
}
