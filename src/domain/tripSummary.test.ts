import { summarizeTrips } from './tripSummary';

function createTrip(index, cause, time = '2027-01-10T02:14:00Z', utcOffsetMin = 0) {
  return { index, kind: 'trip', cause, tripId: index, values: {}, at: { epochMs: Date.parse(time), utcOffsetMin } };
}

const START_COMMAND = { ...createTrip(99, null), kind: 'command', action: 'start' };

test('gives no summary for a log with no trip', () => {
  expect(summarizeTrips([START_COMMAND])).toBeNull();
});

test('counts trips by cause, most frequent first', () => {
  const summary = summarizeTrips([
    START_COMMAND,
    createTrip(3, 'jam'),
    createTrip(2, 'dry_run'),
    createTrip(1, 'dry_run'),
  ]);

  expect(summary).toMatchObject({
    tripCount: 3,
    countsByCause: [
      { cause: 'dry_run', count: 2 },
      { cause: 'jam', count: 1 },
    ],
  });
});

test.each([
  [120, 1],
  [-330, 18],
  [null, 23],
])('counts 23:30 UTC with an offset of %s min in hour %s', (utcOffsetMin, hour) => {
  const { countsByHour } = summarizeTrips([createTrip(1, 'jam', '2027-01-10T23:30:00Z', utcOffsetMin)]);

  expect(countsByHour).toEqual(Array.from({ length: 24 }, (_, index) => (index === hour ? 1 : 0)));
});

test('takes the last trip by index when the clock was set back', () => {
  const summary = summarizeTrips([createTrip(1, 'jam'), createTrip(2, 'overload', '2000-01-01T00:00:00Z')]);

  expect(summary.lastTrip.cause).toBe('overload');
});
