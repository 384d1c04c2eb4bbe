import type { ChartContent } from '@/chart/chartConfig';
import { LIVE_WINDOW_S, type ChartView, type Range } from '@/chart/messages';
import type { FaultFinding } from '@/domain/findings/finding';

/** The context on each side of a fault, as a fraction of its duration and as a minimum. */
const FAULT_MARGIN_RATIO = 1;
const MIN_FAULT_MARGIN_S = 0.5;

/** The one button that changes the zoom. */
export interface ZoomAction {
  kind: 'reset' | 'now' | 'show_fault' | 'show_all';
  /** The view after a press. Null disables the button. */
  nextView: ChartView | null;
}

/** Returns the time range of a close-up: the fault with its context, within the range of the recording. */
export function addFaultMargin({ startS, endS }: FaultFinding['interval'], [firstS, lastS]: Range): Range {
  const marginS = Math.max(FAULT_MARGIN_RATIO * (endS - startS), MIN_FAULT_MARGIN_S);
  return [Math.max(startS - marginS, firstS), Math.min(endS + marginS, lastS)];
}

/** A zoomed chart offers its reset. Any other offers the range that is hard to reach by pinching, if there is one. */
export function selectZoomAction(
  { recording: { timesS }, shadedInterval, live }: Omit<ChartContent, 'series'>,
  { zoom, cursorTimesS }: ChartView,
): ZoomAction {
  // Without a cursor, a live chart reads out its newest sample.
  const resetView = { zoom: null, cursorTimesS: live ? [] : cursorTimesS };
  if (zoom !== null) return { kind: 'reset', nextView: resetView };
  if (live && cursorTimesS.length > 0) return { kind: 'now', nextView: resetView };

  const createView = (timeRangeS: Range): ChartView => ({ zoom: { timeRangeS, valueRanges: {} }, cursorTimesS });
  const [firstS = 0, lastS = 0] = [timesS.at(0), timesS.at(-1)];
  if (live && lastS - firstS > LIVE_WINDOW_S) return { kind: 'show_all', nextView: createView([firstS, lastS]) };
  if (shadedInterval) {
    const [startS, endS] = addFaultMargin(shadedInterval, [firstS, lastS]);
    if (startS > firstS || endS < lastS) return { kind: 'show_fault', nextView: createView([startS, endS]) };
  }
  return { kind: 'reset', nextView: null };
}
