import fc from 'fast-check';

import { OVER_RANGE } from '@/domain/measurement';

import { BlockStatistics } from './blockStatistics';

const sample = fc.oneof({ arbitrary: fc.integer(), weight: 50 }, fc.constant(NaN), fc.constant(OVER_RANGE));

test('equals a scan of the same samples, for any range', () => {
  fc.assert(
    fc.property(fc.array(sample, { maxLength: 500, size: 'max' }), fc.nat(), fc.nat(), (values, first, second) => {
      const [startIndex, endIndex] = [first, second].map((index) => index % (values.length + 1)).sort((a, b) => a - b);
      const range = values.slice(startIndex, endIndex);
      const finite = range.filter(Number.isFinite);

      expect(new BlockStatistics(Float64Array.from(values)).getStatistics(startIndex, endIndex)).toEqual({
        min: Math.min(...finite),
        max: Math.max(...finite),
        sum: finite.reduce((sum, value) => sum + value, 0),
        count: finite.length,
        isOverRange: range.includes(OVER_RANGE),
      });
    }),
  );
});
