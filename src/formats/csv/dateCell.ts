import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

import { getWallClockMs, type Timestamp } from '@/domain/timestamp';

export type DateOrder = 'day_first' | 'month_first';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** Captures the date, hours, minutes, seconds, AM or PM, and the UTC offset. */
const DATE_TIME =
  /^(.{6,30}?)[T\s,]+(\d\d?):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?\s*([AP]M)?\s*((?:Z|UTC|GMT)?(?:[+-][01]?\d(?::?[0-5]\d)?)?)$/i;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const UTC_OFFSET = /([+-])(\d\d??):?(\d\d)?$/;

/** A spreadsheet's day count for the years 1954 to 2091. */
const SERIAL_DATE = /^[2-6]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_OF_EPOCH = 25_569;

/** Day and month as two numbers that either can lead. Dates with points are day-first everywhere. */
const ORDER_DEPENDENT_DATE = /^(\d\d?)[/-](\d\d?)[/-]\d/;

/** A two-digit year is read as the one within 50 years of this date. */
const REFERENCE_DATE = new Date(2020, 0, 1);

/** Returns ISO 8601 with the UTC offset. A spreadsheet keeps that form as text, so the seconds and the offset survive. */
export function formatTimestampCell(timestamp: Timestamp): string {
  const wallClock = new Date(getWallClockMs(timestamp)).toISOString().replace(/(\.000)?Z$/, '');
  const { utcOffsetMin } = timestamp;
  if (utcOffsetMin === null) return wallClock;
  const hoursAndMinutes = new Date(Math.abs(utcOffsetMin) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${wallClock}${utcOffsetMin < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** Returns the one order in which `cell` can be a date; null when it fits both or does not depend on the order. */
export function inferDateOrder(cell: string): DateOrder | null {
  const match = ORDER_DEPENDENT_DATE.exec(cell.trim());
  if (Number(match?.[1]) > 12) return 'day_first';
  return Number(match?.[2]) > 12 ? 'month_first' : null;
}

/** Returns null when `cell` is not a date with a time of day. `order` applies only to dates such as 01/02/2027. */
export function parseTimestamp(cell: string, order: DateOrder): Timestamp | null {
  const text = cell.trim();
  if (SERIAL_DATE.test(text)) {
    const dayCount = Number(text.replace(',', '.')) - SERIAL_DATE_OF_EPOCH;
    return { epochMs: Math.round(dayCount * MS_PER_DAY), utcOffsetMin: null };
  }
  const match = DATE_TIME.exec(text);
  if (!match) return null;
  const [, date = '', hours, minutes, seconds = '0', meridiem, offset = ''] = match;
  const midnightMs = parseDate(date, order);
  const hourOfDay = convertTo24Hours(Number(hours), meridiem);
  if (midnightMs === null || hourOfDay === null) return null;
  const utcOffsetMin = parseUtcOffset(offset);
  const minuteCount = hourOfDay * 60 + Number(minutes) - (utcOffsetMin ?? 0);
  const secondsMs = Math.round(Number(seconds.replace(',', '.')) * 1000);
  return { epochMs: midnightMs + minuteCount * MS_PER_MINUTE + secondsMs, utcOffsetMin };
}

/** Returns the epoch time of the date's midnight in UTC. */
function parseDate(text: string, order: DateOrder): number | null {
  const fields = text.split(/[\s./,-]+/).filter((field) => field !== '');
  // parseISO is several times faster than parse, and reads every row of a log that the app wrote.
  const date = ISO_DATE.test(text)
    ? parseISO(text)
    : parse(fields.join(' '), getDateFormat(text, fields, order), REFERENCE_DATE);
  return isValid(date) ? Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) : null;
}

function getDateFormat(text: string, [first = '', second = '', third = '']: string[], order: DateOrder): string {
  const isName = (field: string): boolean => /^[a-z]{3}/i.test(field);
  const year = third.length === 4 ? 'yyyy' : 'yy';
  if (isName(first)) return `MMMM d ${year}`;
  if (first.length === 4) return isName(second) ? 'yyyy MMMM d' : 'yyyy M d';
  if (isName(second)) return `d MMMM ${year}`;
  return order === 'month_first' && ORDER_DEPENDENT_DATE.test(text) ? `M d ${year}` : `d M ${year}`;
}

function convertTo24Hours(hours: number, meridiem: string | undefined): number | null {
  if (meridiem === undefined) return hours < 24 ? hours : null;
  if (hours > 12) return null;
  return (hours % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0);
}

function parseUtcOffset(text: string): number | null {
  if (text === '') return null;
  const [, sign, hours = '0', minutes = '0'] = UTC_OFFSET.exec(text) ?? [];
  const magnitudeMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - magnitudeMin : magnitudeMin;
}
