import { OVER_RANGE } from '@/domain/measurement';

import type { BlockStatistics } from '../blockStatistics';
import type { Range } from '../messages';
import { findLowerBound } from '../sampleIndex';
import { getSpan } from './scale';

/** The samples from `startIndex` to `endIndex` (exclusive), drawn at `timeS`. Never empty. */
export interface Bucket {
  startIndex: number;
  endIndex: number;
  timeS: number;
}

export interface EnvelopePoint {
  timeS: number;
  min: number;
  max: number;
}

/**
 * Groups the samples within `timeRangeS` into intervals of 1 / `bucketCount` of its span, and adds the nearest sample
 * on each side, so that a line reaches the edges of the pane.
 */
export function createBuckets(timesS: Float64Array, timeRangeS: Range, bucketCount: number): Bucket[] {
  const bucketDurationS = getSpan(timeRangeS) / bucketCount;
  const buckets: Bucket[] = [];
  let startIndex = Math.max(findLowerBound(timesS, timeRangeS[0]) - 1, 0);

  function addBucket(endIndex: number): void {
    if (endIndex <= startIndex) return;
    const timeS = ((timesS[startIndex] ?? NaN) + (timesS[endIndex - 1] ?? NaN)) / 2;
    buckets.push({ startIndex, endIndex, timeS });
    startIndex = endIndex;
  }

  addBucket(findLowerBound(timesS, timeRangeS[0]));
  // Boundaries are multiples of the duration, so that a peak keeps its shape while the view pans.
  const firstBoundary = Math.ceil(timeRangeS[0] / bucketDurationS);
  for (let offset = 0; offset < bucketCount; offset++) {
    addBucket(findLowerBound(timesS, (firstBoundary + offset) * bucketDurationS));
  }
  addBucket(findLowerBound(timesS, timeRangeS[1]));
  addBucket(Math.min(startIndex + 1, timesS.length));
  return buckets;
}

/** Returns the minimum and maximum of each bucket, in runs that are separated by missing samples. */
export function reduceChannel(channel: BlockStatistics, buckets: readonly Bucket[]): EnvelopePoint[][] {
  const runs: EnvelopePoint[][] = [];
  let run: EnvelopePoint[] = [];
  for (const { startIndex, endIndex, timeS } of buckets) {
    const { min, max, count, isOverRange } = channel.getStatistics(startIndex, endIndex);
    if (count === 0 && !isOverRange) continue;
    const followsGap = Number.isNaN(channel.values[startIndex - 1]) || Number.isNaN(channel.values[startIndex]);
    if (followsGap || runs.length === 0) {
      run = [];
      runs.push(run);
    }
    run.push({ timeS, min, max: isOverRange ? OVER_RANGE : max });
  }
  return runs;
}
