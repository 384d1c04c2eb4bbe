import { groupByDay } from './listItems';

test('starts a group at local midnight', () => {
  const times = ['2027-01-10T09:00:00', '2027-01-10T00:00:00', '2027-01-09T23:59:59'];

  const items = groupByDay(times.map((time) => ({ id: time, createdAt: new Date(time).getTime() })));

  expect(items).toMatchObject([
    { type: 'day' },
    { type: 'file', isFirst: true, isLast: false },
    { type: 'file', isFirst: false, isLast: true },
    { type: 'day' },
    { type: 'file', isFirst: true, isLast: true },
  ]);
});
