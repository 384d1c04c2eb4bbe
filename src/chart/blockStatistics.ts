import { OVER_RANGE } from '@/domain/measurement';

/** A summary of consecutive samples. `min`, `max`, `sum` and `count` cover the finite samples only. */
export interface Statistics {
  /** Infinity when `count` is 0. */
  min: number;
  /** -Infinity when `count` is 0. */
  max: number;
  sum: number;
  count: number;
  isOverRange: boolean;
}

const BLOCK_SIZE = 32;

function scanValues(values: Float64Array, startIndex: number, endIndex: number): Statistics {
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let count = 0;
  let isOverRange = false;
  for (let index = startIndex; index < endIndex; index++) {
    const value = values[index] ?? NaN;
    if (Number.isFinite(value)) {
      if (value < min) min = value;
      if (value > max) max = value;
      sum += value;
      count += 1;
    } else if (value === OVER_RANGE) {
      isOverRange = true;
    }
  }
  return { min, max, sum, count, isOverRange };
}

function mergeInto(target: Statistics, source: Statistics): void {
  if (source.min < target.min) target.min = source.min;
  if (source.max > target.max) target.max = source.max;
  target.sum += source.sum;
  target.count += source.count;
  target.isOverRange ||= source.isOverRange;
}

/** Answers range queries on one channel. It caches the whole range, and each block that a query covers whole. */
export class BlockStatistics {
  private readonly blocks: (Statistics | undefined)[];
  private total: Statistics | undefined;

  constructor(readonly values: Float64Array) {
    this.blocks = Array.from({ length: Math.floor(values.length / BLOCK_SIZE) });
  }

  /** Returns the statistics of the samples from `startIndex` to `endIndex` (exclusive). */
  getStatistics(startIndex = 0, endIndex = this.values.length): Readonly<Statistics> {
    if (endIndex - startIndex < this.values.length) return this.computeStatistics(startIndex, endIndex);
    return (this.total ??= this.computeStatistics(startIndex, endIndex));
  }

  private computeStatistics(startIndex: number, endIndex: number): Statistics {
    const startBlock = Math.ceil(startIndex / BLOCK_SIZE);
    const endBlock = Math.floor(endIndex / BLOCK_SIZE);
    if (startBlock >= endBlock) return scanValues(this.values, startIndex, endIndex);

    const statistics = scanValues(this.values, startIndex, startBlock * BLOCK_SIZE);
    for (let block = startBlock; block < endBlock; block++) {
      mergeInto(
        statistics,
        (this.blocks[block] ??= scanValues(this.values, block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE)),
      );
    }
    mergeInto(statistics, scanValues(this.values, endBlock * BLOCK_SIZE, endIndex));
    return statistics;
  }
}

/** A channel's values never change, so their statistics can last as long as they do. */
const statisticsByValues = new WeakMap<Float64Array, BlockStatistics>();

/** Returns the same instance for the same `values`, so that a channel is scanned once. */
export function getBlockStatistics(values: Float64Array): BlockStatistics {
  const statistics = statisticsByValues.get(values) ?? new BlockStatistics(values);
  statisticsByValues.set(values, statistics);
  return statistics;
}
