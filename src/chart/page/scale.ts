import type { PaneFrame, Range } from '../messages';

export function getSpan(range: Range): number {
  return range[1] - range[0];
}

export function clampToRange(value: number, [min, max]: Range): number {
  return Math.min(Math.max(value, min), max);
}

export function isWithinRange(value: number, [min, max]: Range): boolean {
  return value >= min && value <= max;
}

export function convertTimeToX({ timeRangeS, left, width }: PaneFrame, timeS: number): number {
  return left + (width * (timeS - timeRangeS[0])) / getSpan(timeRangeS);
}

export function convertXToTime({ timeRangeS, left, width }: PaneFrame, x: number): number {
  return timeRangeS[0] + (getSpan(timeRangeS) * (x - left)) / width;
}

/** Keeps an over-range sample's line inside the pane's clip area. */
const OVER_RANGE_INSET_PX = 1;

/** Maps `OVER_RANGE` to the top of the pane. */
export function convertValueToY({ valueRange, top, height }: PaneFrame, value: number): number {
  if (value === Infinity) return top + OVER_RANGE_INSET_PX;
  return top + (height * (valueRange[1] - value)) / getSpan(valueRange);
}
