import { getWallClockMs, type Timestamp } from '@/domain/timestamp';
import { formatNumber } from '@/ui/formatNumber';
import { formatDayAndMonth, formatTime } from '@/ui/formatTime';

import type { Range, TimeAxis } from '../messages';
import { formatClockTime, getTimestampAt } from '../timeAxis';
import { getSpan } from './scale';

interface Tick {
  value: number;
  label: string;
}

const MINUTE_S = 60;
const HOUR_S = 3600;
const DAY_S = 86_400;

const CLOCK_STEPS_S = [
  ...[1, 2, 5, 10, 15, 30],
  ...[1, 2, 5, 10, 15, 30].map((minuteCount) => minuteCount * MINUTE_S),
  ...[1, 2, 3, 6, 12].map((hourCount) => hourCount * HOUR_S),
];

/** The room for a time label and the space beside it, at a font scale of 1. */
const RELATIVE_LABEL_WIDTH_PX = 56;
const CLOCK_LABEL_WIDTH_PX = 64;
const DECIMAL_LABEL_RATIO = 1.45;

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function roundUpStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

function roundUpClockStep(minStepS: number): number {
  if (minStepS < 1) return roundUpStep(minStepS);
  return CLOCK_STEPS_S.find((stepS) => stepS >= minStepS) ?? DAY_S * roundUpStep(Math.max(minStepS / DAY_S, 1));
}

function getDecimalCount(step: number): number {
  return Math.max(0, -Math.floor(Math.log10(step) + 1e-9));
}

function listMultiples([min, max]: Range, step: number): number[] {
  const firstFactor = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - firstFactor + 1 }, (_, offset) => (firstFactor + offset) * step);
}

/** Returns about `maxCount` round values within `range`, and never fewer than two. */
export function createValueTicks(range: Range, maxCount: number): Tick[] {
  const step = roundUpStep(getSpan(range) / maxCount);
  const values = listMultiples(range, step);
  if (values.length < 2) return createValueTicks(range, maxCount + 1);
  return values.map((value) => ({ value, label: formatNumber(value, getDecimalCount(step)) }));
}

function createRelativeTicks([startS, endS]: Range, zeroS: number, maxCount: number): Tick[] {
  return createValueTicks([startS - zeroS, endS - zeroS], maxCount).map(({ value, label }, index) => ({
    value: value + zeroS,
    label: index === 0 ? `${label} s` : label,
  }));
}

function formatClockTick(timestamp: Timestamp, stepS: number): string {
  if (stepS < MINUTE_S) return formatClockTime(timestamp, getDecimalCount(stepS));
  const isMidnight = getWallClockMs(timestamp) % (DAY_S * 1000) === 0;
  return isMidnight ? formatDayAndMonth(timestamp) : formatTime(timestamp);
}

function createClockTicks([startS, endS]: Range, origin: Timestamp, maxCount: number): Tick[] {
  const originS = getWallClockMs(origin) / 1000;
  const minStepS = (endS - startS) / maxCount;
  // Decimals make a label longer.
  const stepS = roundUpClockStep(minStepS < 1 ? DECIMAL_LABEL_RATIO * minStepS : minStepS);
  return listMultiples([startS + originS, endS + originS], stepS)
    .map((wallClockS) => wallClockS - originS)
    .map((value) => ({ value, label: formatClockTick(getTimestampAt(origin, value), stepS) }));
}

/** `widthPx` is the length of the axis divided by the font scale. */
export function createTimeTicks(timeRangeS: Range, axis: TimeAxis, widthPx: number): Tick[] {
  return axis.kind === 'relative'
    ? createRelativeTicks(timeRangeS, axis.zeroS, Math.max(widthPx / RELATIVE_LABEL_WIDTH_PX, 1))
    : createClockTicks(timeRangeS, axis.origin, Math.max(widthPx / CLOCK_LABEL_WIDTH_PX, 1));
}
