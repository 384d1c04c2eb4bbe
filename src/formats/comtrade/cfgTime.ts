import type { Revision } from './config';

/** A CFG date and time, in two parts because one number of epoch milliseconds cannot hold nanoseconds. */
export interface CfgTime {
  /** The epoch time whose UTC fields equal the date and the whole seconds. */
  wallClockMs: number;
  fractionS: number;
}

const DATE = /^(\d{1,4})[/.-] *(\d{1,2})[/.-] *(\d{1,4})$/;
const TIME = /^(\d{1,2}): *(\d{1,2}): *(\d{1,2})(\.\d*)?$/;
const TIME_CODE = /^([+-]?)(\d{1,2})(?:[h:](\d{0,2}))?$/i;

function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (year < 70 ? 2000 : 1900);
}

function parseDateMs(field: string, revision: Revision): number | null {
  const match = DATE.exec(field);
  if (!match) return null;
  const [first, second, third] = [Number(match[1]), Number(match[2]), Number(match[3])];
  // A number above 12 cannot be the month, whatever order the revision prescribes.
  const isMonthFirst = revision === 1991 ? first <= 12 : second > 12;
  let [year, month, day] = isMonthFirst ? [third, first, second] : [third, second, first];
  if (match[1]?.length === 4) [year, month, day] = [first, second, third];
  const date = new Date(Date.UTC(expandYear(year), month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : null;
}

/** Returns null for a blank or invalid date or time. */
export function parseCfgTime([dateField = '', timeField = '']: readonly string[], revision: Revision): CfgTime | null {
  const dateMs = parseDateMs(dateField, revision);
  const match = TIME.exec(timeField);
  if (dateMs === null || !match) return null;
  const [hours, minutes, seconds] = [Number(match[1]), Number(match[2]), Number(match[3])];
  // 60 is a leap second.
  if (hours > 23 || minutes > 59 || seconds > 60) return null;
  return {
    wallClockMs: dateMs + ((hours * 60 + minutes) * 60 + seconds) * 1000,
    fractionS: Number(`0${match[4] ?? ''}`),
  };
}

export function subtractCfgTimesS(end: CfgTime, start: CfgTime): number {
  return (end.wallClockMs - start.wallClockMs) / 1000 + (end.fractionS - start.fractionS);
}

/** Returns "dd/mm/yyyy,hh:mm:ss.ssssss" for `offsetS` after `wallClockMs`. */
export function formatCfgTime(wallClockMs: number, offsetS: number): string {
  const baseS = Math.floor(wallClockMs / 1000);
  const offsetUs = Math.round((wallClockMs - baseS * 1000) * 1000 + offsetS * 1e6);
  const carryS = Math.floor(offsetUs / 1e6);
  const [date = '', time = ''] = new Date((baseS + carryS) * 1000).toISOString().split(/[T.]/);
  return `${date.split('-').reverse().join('/')},${time}.${String(offsetUs - carryS * 1e6).padStart(6, '0')}`;
}

/** Returns the minutes east of UTC of a time code such as "-5h30", or null for "x", a blank or an invalid code. */
export function parseTimeCode(field = ''): number | null {
  const match = TIME_CODE.exec(field);
  if (!match) return null;
  const [hours, minutes] = [Number(match[2]), Number(match[3] ?? 0)];
  if (hours > 23 || minutes > 59) return null;
  // Subtraction gives 0 for "-0", where negation gives -0.
  return match[1] === '-' ? 0 - (hours * 60 + minutes) : hours * 60 + minutes;
}

export function formatTimeCode(utcOffsetMin: number | null): string {
  if (utcOffsetMin === null) return 'x';
  if (utcOffsetMin === 0) return '0';
  const hours = Math.floor(Math.abs(utcOffsetMin) / 60);
  const minutes = Math.abs(utcOffsetMin) % 60;
  return `${utcOffsetMin < 0 ? '-' : '+'}${hours}${minutes > 0 ? `h${String(minutes).padStart(2, '0')}` : ''}`;
}
