import { groupEventsByDay, hasIndexGap } from './logItems';

function createEvent(index, time) {
  return { index, at: { epochMs: Date.parse(time), utcOffsetMin: 120 } };
}

test('starts a day at the site’s midnight', () => {
  const events = [
    createEvent(3, '2027-01-10T08:00Z'),
    createEvent(2, '2027-01-09T22:00Z'),
    createEvent(1, '2027-01-09T21:59Z'),
  ];

  expect(groupEventsByDay(events).map(({ type }) => type)).toEqual(['day', 'event', 'event', 'day', 'event']);
});

test('gives unique keys where a day recurs after a clock change', () => {
  const events = [
    createEvent(3, '2027-01-10T08:00Z'),
    createEvent(2, '2000-01-01T00:00Z'),
    createEvent(1, '2027-01-10T07:00Z'),
  ];

  expect(new Set(groupEventsByDay(events).map(({ key }) => key)).size).toBe(6);
});

test.each([
  [[], false],
  [[42, 41, 40], false],
  [[42, 40], true],
])('checks indexes %j for a gap: %s', (indexes, expected) => {
  expect(hasIndexGap(indexes.map((index) => ({ index })))).toBe(expected);
});
