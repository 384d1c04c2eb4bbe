import fc from 'fast-check';

import { OVER_RANGE } from '@/domain/measurement';

import { BlockStatistics } from '../blockStatistics';
import { createBuckets, reduceChannel } from './reduceChannel';

function reduceValues(values, timeRangeS, bucketCount, timesS = Float64Array.from(values, (_, index) => index)) {
  return reduceChannel(new BlockStatistics(Float64Array.from(values)), createBuckets(timesS, timeRangeS, bucketCount));
}

const fraction = fc.double({ min: 0, max: 1, noNaN: true });

test('keeps a one-sample peak or dip within a pixel of its time, at every zoom', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 20_000 }),
      fc.tuple(fraction, fraction, fraction),
      fc.constantFrom(0, 99),
      fc.integer({ min: 50, max: 900 }),
      (sampleCount, [position, before, after], outlier, bucketCount) => {
        const outlierIndex = Math.round(position * (sampleCount - 1));
        const values = new Float64Array(sampleCount).fill(10).fill(outlier, outlierIndex, outlierIndex + 1);
        const timeRangeS = [outlierIndex * (1 - before), outlierIndex + 0.001 + after * (sampleCount - outlierIndex)];

        const points = reduceValues(values, timeRangeS, bucketCount).flat();

        const point = points.find(({ min, max }) => min === outlier || max === outlier);
        expect(Math.abs(point.timeS - outlierIndex)).toBeLessThanOrEqual((timeRangeS[1] - timeRangeS[0]) / bucketCount);
      },
    ),
  );
});

test('gives about one point a bucket, however many samples are in view', () => {
  expect(reduceValues(new Float64Array(100_000), [0, 99_999], 300).flat().length).toBeLessThanOrEqual(303);
});

test('gives the exact samples when each bucket holds at most one', () => {
  expect(reduceValues([5, 7], [0, 1], 100)).toEqual([
    [
      { timeS: 0, min: 5, max: 5 },
      { timeS: 1, min: 7, max: 7 },
    ],
  ]);
});

test('includes the nearest sample on each side of the view', () => {
  const [run] = reduceValues([0, 1, 2, 3, 4, 5], [2.4, 2.6], 100);

  expect(run.map(({ timeS }) => timeS)).toEqual([2, 3]);
});

test('starts a new run after a missing sample', () => {
  const runs = reduceValues([1, 2, NaN, 4], [0, 3], 100);

  expect(runs.map((run) => run.map(({ max }) => max))).toEqual([[1, 2], [4]]);
});

test('draws no line across a long gap whose one missing sample shares a bucket with measured samples', () => {
  const timesS = Float64Array.of(0, 0.1, 0.2, 500, 500.1);

  expect(reduceValues([1, 1, NaN, 2, 2], [0, 600], 300, timesS)).toHaveLength(2);
});

test('gives nothing for a channel that is never measured', () => {
  expect(reduceValues([NaN, NaN], [0, 1], 100)).toEqual([]);
});

test('keeps an over-range sample as the maximum of its bucket', () => {
  const values = new Float64Array(1000).fill(10).fill(OVER_RANGE, 505, 506);

  expect(reduceValues(values, [0, 999], 10).flat()).toContainEqual(
    expect.objectContaining({ min: 10, max: OVER_RANGE }),
  );
});
