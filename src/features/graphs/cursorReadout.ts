import { formatTimeSpan } from '@/chart/chartSummary';
import type { ChartView, TimeAxis } from '@/chart/messages';
import { findCursorIndexes, findNearestIndex } from '@/chart/sampleIndex';
import { formatClockTime, getTimestampAt } from '@/chart/timeAxis';
import type { Recording } from '@/domain/recording';
import { formatQuantity } from '@/ui/formatNumber';
import { formatDayAndMonth } from '@/ui/formatTime';

export interface CursorHeading {
  title: string;
  caption: string | null;
}

const MAX_CLOCK_DECIMAL_COUNT = 3;
const MAX_DECIMAL_COUNT = 6;

/** Returns the decimals that tell the sample at `index` from its neighbours. */
function getTimeDecimalCount(timesS: Float64Array, index: number): number {
  const timeS = timesS[index] ?? NaN;
  const intervalS = Math.min(timeS - (timesS[index - 1] ?? -Infinity), (timesS[index + 1] ?? Infinity) - timeS);
  // The margin keeps an interval of 0.0999 s, from jitter or rounding, at the decimals of 0.1 s.
  return Math.min(Math.max(Math.ceil(-Math.log10(intervalS) - 0.1), 0), MAX_DECIMAL_COUNT);
}

function formatSampleTime(axis: TimeAxis, timeS: number, decimalCount: number): string {
  if (axis.kind === 'relative') return formatQuantity(timeS - axis.zeroS, 's', decimalCount);
  return formatClockTime(getTimestampAt(axis.origin, timeS), Math.min(decimalCount, MAX_CLOCK_DECIMAL_COUNT));
}

function formatDay(axis: TimeAxis, timeS: number): string | null {
  return axis.kind === 'wallClock' ? formatDayAndMonth(getTimestampAt(axis.origin, timeS)) : null;
}

/** Returns the time of one cursor or the time between two, or null without a cursor. `cursorIndexes` ascend. */
export function createCursorHeading(
  timesS: Float64Array,
  axis: TimeAxis,
  [firstIndex, secondIndex]: readonly number[],
): CursorHeading | null {
  if (firstIndex === undefined) return null;
  const decimalCount = Math.max(
    getTimeDecimalCount(timesS, firstIndex),
    getTimeDecimalCount(timesS, secondIndex ?? firstIndex),
  );
  const firstTimeS = timesS[firstIndex] ?? NaN;
  const firstLabel = formatSampleTime(axis, firstTimeS, decimalCount);
  const firstDay = formatDay(axis, firstTimeS);
  if (secondIndex === undefined) return { title: firstLabel, caption: firstDay };

  const secondTimeS = timesS[secondIndex] ?? NaN;
  const secondLabel = formatSampleTime(axis, secondTimeS, decimalCount);
  const secondDay = formatDay(axis, secondTimeS);
  return {
    title: `Δt ${formatTimeSpan(secondTimeS - firstTimeS, decimalCount)}`,
    caption:
      firstDay === secondDay
        ? `${firstLabel} to ${secondLabel}`
        : `${firstDay} ${firstLabel} to ${secondDay} ${secondLabel}`,
  };
}

/** Returns the time of most interest: the middle of `interval`, the last sample before the trip, or the middle. */
export function selectInitialCursorTime(
  { timesS, trip }: Recording,
  interval: { startS: number; endS: number } | null,
): number {
  if (interval) return (interval.startS + interval.endS) / 2;
  const middleS = timesS[Math.floor(timesS.length / 2)] ?? 0;
  return trip ? (timesS[findNearestIndex(timesS, trip.timeS) - 1] ?? middleS) : middleS;
}

/** Removes the second cursor, or adds one in view. A first cursor that is out of view moves into it. */
export function toggleSecondCursor(timesS: Float64Array, view: ChartView): ChartView {
  const cursorTimesS = findCursorIndexes(timesS, view.cursorTimesS).map((index) => timesS[index] ?? NaN);
  if (cursorTimesS.length === 2) return { ...view, cursorTimesS: cursorTimesS.slice(0, 1) };

  const [startS, endS] = view.zoom?.timeRangeS ?? [timesS[0] ?? 0, timesS[timesS.length - 1] ?? 0];
  const offsetS = (endS - startS) / 3;
  const firstS = cursorTimesS.find((timeS) => timeS >= startS && timeS <= endS) ?? startS + offsetS;
  const secondS = firstS > (startS + endS) / 2 ? firstS - offsetS : firstS + offsetS;
  return { ...view, cursorTimesS: [firstS, secondS].map((timeS) => timesS[findNearestIndex(timesS, timeS)] ?? timeS) };
}
