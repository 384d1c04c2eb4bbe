import { createTimestamp, getWallClockMs, type Timestamp } from '@/domain/timestamp';

import { formatQuantity } from './formatNumber';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const MS_PER_DAY = 86_400_000;
const JUST_NOW_MS = 5000;

const DURATION_UNITS = [
  { unit: 'd', lengthS: 86_400, countLimit: Infinity },
  { unit: 'h', lengthS: 3600, countLimit: 24 },
  { unit: 'min', lengthS: 60, countLimit: 60 },
  { unit: 's', lengthS: 1, countLimit: 60 },
];

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns a date whose UTC fields are the wall-clock fields of `timestamp`. */
function getWallClockDate(timestamp: Timestamp): Date {
  return new Date(getWallClockMs(timestamp));
}

/** Returns the number of the timestamp's calendar day at its site. Use it to group rows by day. */
export function getDayNumber(timestamp: Timestamp): number {
  return Math.floor(getWallClockMs(timestamp) / MS_PER_DAY);
}

/** Returns "09:41". */
export function formatTime(timestamp: Timestamp): string {
  const date = getWallClockDate(timestamp);
  return `${padTwoDigits(date.getUTCHours())}:${padTwoDigits(date.getUTCMinutes())}`;
}

/** Returns "09:41:07". */
export function formatTimeWithSeconds(timestamp: Timestamp): string {
  return `${formatTime(timestamp)}:${padTwoDigits(getWallClockDate(timestamp).getUTCSeconds())}`;
}

/** Returns "4 Jan". */
export function formatDayAndMonth(timestamp: Timestamp): string {
  const date = getWallClockDate(timestamp);
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]?.slice(0, 3)}`;
}

/** Returns "4 Jan 2027". */
export function formatDate(timestamp: Timestamp): string {
  return `${formatDayAndMonth(timestamp)} ${getWallClockDate(timestamp).getUTCFullYear()}`;
}

/** Returns "4 Jan 2027, 09:41:07". */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatTimeWithSeconds(timestamp)}`;
}

/** Returns "UTC+02:00". */
export function formatUtcOffset(utcOffsetMin: number): string {
  const minutes = Math.abs(utcOffsetMin);
  return `UTC${utcOffsetMin < 0 ? '\u2212' : '+'}${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}

/** Returns "4 Jan 2027, 09:41:07 UTC+02:00", without the offset where it is unknown. */
export function formatDateTimeWithOffset(timestamp: Timestamp): string {
  const dateTime = formatDateTime(timestamp);
  return timestamp.utcOffsetMin === null ? dateTime : `${dateTime} ${formatUtcOffset(timestamp.utcOffsetMin)}`;
}

/** Returns "Today", "Yesterday", "4 January", or "4 January 2026" for another year. */
export function formatDayLabel(timestamp: Timestamp, nowMs: number): string {
  const now = createTimestamp(nowMs);
  const ageDays = getDayNumber(now) - getDayNumber(timestamp);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  const date = getWallClockDate(timestamp);
  const dayAndMonth = `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]}`;
  const year = date.getUTCFullYear();
  return year === getWallClockDate(now).getUTCFullYear() ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** Returns "Just now", "6 s ago", "5 min ago", "Today 09:41", "Yesterday 16:05" or the day label. */
export function formatRelativeTime(timestamp: Timestamp, nowMs: number): string {
  const ageMs = nowMs - timestamp.epochMs;
  if (Math.abs(ageMs) < JUST_NOW_MS) return 'Just now';
  if (ageMs > 0 && ageMs < 60_000) return `${formatQuantity(Math.floor(ageMs / 1000), 's')} ago`;
  if (ageMs > 0 && ageMs < 3_600_000) return `${formatQuantity(Math.floor(ageMs / 60_000), 'min')} ago`;
  const dayLabel = formatDayLabel(timestamp, nowMs);
  const ageDays = getDayNumber(createTimestamp(nowMs)) - getDayNumber(timestamp);
  return ageDays === 0 || ageDays === 1 ? `${dayLabel} ${formatTime(timestamp)}` : dayLabel;
}

/** Returns the two largest units, such as "6 d 18 h", "2 min 5 s" or "45 s". */
export function formatDuration(durationS: number): string {
  const totalS = Math.max(0, Math.round(durationS));
  const largestIndex = DURATION_UNITS.findIndex(({ lengthS }) => totalS >= lengthS);
  if (largestIndex === -1) return formatQuantity(0, 's');
  return DURATION_UNITS.slice(largestIndex, largestIndex + 2)
    .map(({ unit, lengthS, countLimit }) => ({ unit, count: Math.floor(totalS / lengthS) % countLimit }))
    .filter(({ count }) => count > 0)
    .map(({ unit, count }) => formatQuantity(count, unit))
    .join(' ');
}

/** Returns "0:07", "15:00" or "1:00:00". A fraction of a second rounds up, so that "0:00" means elapsed. */
export function formatCountdown(remainingS: number): string {
  const totalS = Math.max(0, Math.ceil(remainingS));
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padTwoDigits(totalS % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Keeps a date or a time on one line when the text around it wraps. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
