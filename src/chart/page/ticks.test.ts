import fc from 'fast-check';

import { createTimeTicks, createValueTicks } from './ticks';

const origin = { epochMs: Date.UTC(2027, 0, 10, 7, 40, 45), utcOffsetMin: 120 };

function getTimeLabels(timeRangeS, axis) {
  return createTimeTicks(timeRangeS, axis, 300).map(({ label }) => label);
}

test('labels a trip in seconds from the trip, with the unit on the first label', () => {
  expect(getTimeLabels([22, 30.3], { kind: 'relative', zeroS: 30 })).toEqual(['−8 s', '−6', '−4', '−2', '0']);
});

test('labels a live chart with the wall-clock time at the site', () => {
  expect(getTimeLabels([0, 30], { kind: 'wallClock', origin })).toEqual(['09:40:50', '09:41:00', '09:41:10']);
});

test('labels midnight with the day', () => {
  expect(getTimeLabels([0, 172_800], { kind: 'wallClock', origin })).toEqual(['12:00', '11 Jan', '12:00', '12 Jan']);
});

test('adds decimals to the wall-clock time when zoomed in', () => {
  expect(getTimeLabels([0.1, 1.1], { kind: 'wallClock', origin })).toEqual(['09:40:45.5', '09:40:46.0']);
});

test('gives any value range at least two ticks, all with different labels', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -1e6, max: 1e6, noNaN: true }),
      fc.double({ min: 1e-4, max: 1e6, noNaN: true }),
      (min, span) => {
        const labels = createValueTicks([min, min + span], 2).map(({ label }) => label);

        expect(new Set(labels).size).toBe(Math.max(labels.length, 2));
      },
    ),
  );
});
