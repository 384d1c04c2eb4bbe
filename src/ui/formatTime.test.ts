import { createTimestamp } from '@/domain/timestamp';

import {
  formatCountdown,
  formatDateTime,
  formatDayLabel,
  formatDuration,
  formatRelativeTime,
  formatUtcOffset,
} from './formatTime';

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');
const parseLocalTime = (text) => createTimestamp(new Date(text).getTime());
const NOW_MS = parseLocalTime('2027-01-10T09:41:07').epochMs;

test.each([
  [120, '5 Jan 2027, 01:30:05'],
  [-330, '4 Jan 2027, 18:00:05'],
  [null, '4 Jan 2027, 23:30:05'],
])('formats the wall-clock time at UTC offset %p', (utcOffsetMin, expected) => {
  expect(formatDateTime({ epochMs: Date.UTC(2027, 0, 4, 23, 30, 5), utcOffsetMin })).toBe(expected);
});

test.each([
  [0, 'UTC+00:00'],
  [345, 'UTC+05:45'],
  [-210, 'UTC−03:30'],
])('formats UTC offset %i as "%s"', (utcOffsetMin, expected) => {
  expect(formatUtcOffset(utcOffsetMin)).toBe(expected);
});

test.each([
  ['2027-01-10T00:00:00', 'Today'],
  ['2027-01-09T23:59:59', 'Yesterday'],
  ['2027-01-04T12:00:00', '4 January'],
  ['2027-01-11T12:00:00', '11 January'],
  ['2026-12-31T12:00:00', '31 December 2026'],
])('labels the day of %s as "%s"', (time, expected) => {
  expect(formatDayLabel(parseLocalTime(time), NOW_MS)).toBe(expected);
});

test.each([
  ['2027-01-10T09:41:08', 'Just now'],
  ['2027-01-10T09:41:03', 'Just now'],
  ['2027-01-10T09:41:01', '6 s ago'],
  ['2027-01-10T09:36:00', '5 min ago'],
  ['2027-01-10T02:14:00', 'Today 02:14'],
  ['2027-01-10T11:00:00', 'Today 11:00'],
  ['2027-01-09T16:05:00', 'Yesterday 16:05'],
  ['2027-01-04T16:05:00', '4 January'],
])('formats %s relative to now as "%s"', (time, expected) => {
  expect(normalizeSpaces(formatRelativeTime(parseLocalTime(time), NOW_MS))).toBe(expected);
});

test.each([
  [0, '0 s'],
  [45, '45 s'],
  [59.6, '1 min'],
  [125, '2 min 5 s'],
  [3605, '1 h'],
  [583_500, '6 d 18 h'],
])('formats a duration of %p s as "%s"', (durationS, expected) => {
  expect(normalizeSpaces(formatDuration(durationS))).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [6.2, '0:07'],
  [900, '15:00'],
  [3600, '1:00:00'],
])('formats a countdown of %p s as "%s"', (remainingS, expected) => {
  expect(formatCountdown(remainingS)).toBe(expected);
});
