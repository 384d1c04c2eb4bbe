import type { BlockStatistics } from '../blockStatistics';
import { LIVE_WINDOW_S, type ChartConfig, type Pane, type PaneFrame, type Range, type Zoom } from '../messages';
import { clampToRange, getSpan } from './scale';
import { createValueTicks } from './ticks';

export interface PageData {
  timesS: Float64Array;
  /** By channel index. */
  channels: ReadonlyMap<number, BlockStatistics>;
}

export interface ScenePane {
  pane: Pane;
  frame: PaneFrame;
  fullValueRange: Range;
  isOverRange: boolean;
}

/** Everything that one drawing shows, and where. */
export interface Scene {
  config: ChartConfig;
  data: PageData;
  fullTimeRangeS: Range;
  /** The range with no zoom. It is shorter than `fullTimeRangeS` when a live recording spans a long gap. */
  defaultTimeRangeS: Range;
  panes: ScenePane[];
}

export interface Size {
  width: number;
  height: number;
}

export const MARGIN_PX = 16;
export const LABEL_GAP_PX = 8;

// These three are multiplied by the font scale.
const TITLE_HEIGHT_PX = 28;
const TIME_AXIS_HEIGHT_PX = 26;
export const DIGIT_WIDTH_PX = 7.5;

/** The share of the height that the first pane gets, relative to each other pane. */
const FIRST_PANE_WEIGHT = 1.5;

const MIN_LIVE_SPAN_S = 30;

/** As a fraction of the magnitude. Keeps the noise of a steady voltage from filling its pane. */
const MIN_RELATIVE_SPAN = 0.08;

/** Leaves room for the label above the line. */
const REFERENCE_LINE_HEADROOM = 1.3;

// Fractions of the span.
const VALUE_PADDING = 0.06;
const OVER_RANGE_PADDING = 0.25;
const MAX_MARKER_DISTANCE = 0.1;

function computeFullTimeRange({ live, marker }: ChartConfig, timesS: Float64Array): Range {
  const startS = timesS[0] ?? 0;
  const endS = timesS[timesS.length - 1] ?? 0;
  if (live) return [Math.min(startS, endS - MIN_LIVE_SPAN_S), endS];
  if (startS === endS) return [startS - 1, endS + 1];
  // A pre-trip record can end one sample before its trip.
  const isMarkerNear = marker !== null && marker.timeS - endS <= MAX_MARKER_DISTANCE * (endS - startS);
  return [startS, isMarkerNear ? Math.max(endS, marker.timeS) : endS];
}

function measurePane(pane: Pane, data: PageData): Omit<ScenePane, 'frame'> {
  const statistics = pane.series.flatMap(({ channelIndex }) => data.channels.get(channelIndex)?.getStatistics() ?? []);
  const isOverRange = statistics.some((entry) => entry.isOverRange);
  const values = statistics.flatMap(({ min, max, count }) => (count > 0 ? [min, max] : []));
  if (pane.referenceLine) values.push(REFERENCE_LINE_HEADROOM * pane.referenceLine.value);
  if (pane.includesZero || values.length === 0) values.push(0);

  const min = Math.min(...values);
  const max = Math.max(...values);
  if (min === 0 && max === 0) return { pane, isOverRange, fullValueRange: [-VALUE_PADDING, 1 + VALUE_PADDING] };
  const span = Math.max(max - min, MIN_RELATIVE_SPAN * Math.max(-min, max));
  const padding = (span - (max - min)) / 2 + VALUE_PADDING * span;
  const topPadding = padding + (isOverRange ? OVER_RANGE_PADDING * span : 0);
  return { pane, isOverRange, fullValueRange: [min - padding, max + topPadding] };
}

/** Depends on the full ranges only, so that the plot area does not move under a gesture. */
function computePlotLeft(fullValueRanges: readonly Range[], fontScale: number): number {
  const labelLengths = fullValueRanges.flatMap((range) => createValueTicks(range, 6).map(({ label }) => label.length));
  return Math.round(MARGIN_PX + LABEL_GAP_PX + Math.max(3, ...labelLengths) * DIGIT_WIDTH_PX * fontScale);
}

export function createScene(config: ChartConfig, data: PageData, zoom: Zoom | null, size: Size): Scene {
  const { fontScale } = config;
  const fullTimeRangeS = computeFullTimeRange(config, data.timesS);
  const [startS, endS] = fullTimeRangeS;
  const defaultTimeRangeS: Range = config.live ? [Math.max(startS, endS - LIVE_WINDOW_S), endS] : fullTimeRangeS;
  const measuredPanes = config.panes.map((pane) => measurePane(pane, data));
  const left = computePlotLeft(
    measuredPanes.map(({ fullValueRange }) => fullValueRange),
    fontScale,
  );
  const titleHeight = TITLE_HEIGHT_PX * fontScale;
  const totalPlotHeight = size.height - TIME_AXIS_HEIGHT_PX * fontScale - measuredPanes.length * titleHeight;
  const unitHeight = Math.max(totalPlotHeight / (measuredPanes.length - 1 + FIRST_PANE_WEIGHT), 1);

  let bottom = 0;
  const panes = measuredPanes.map((measuredPane, index) => {
    const { key } = measuredPane.pane;
    const frame: PaneFrame = {
      key,
      timeRangeS: zoom?.timeRangeS ?? defaultTimeRangeS,
      valueRange: zoom?.valueRanges[key] ?? measuredPane.fullValueRange,
      left,
      top: Math.round(bottom + titleHeight),
      width: Math.max(size.width - left - MARGIN_PX, 1),
      height: Math.round(unitHeight * (index === 0 ? FIRST_PANE_WEIGHT : 1)),
    };
    bottom = frame.top + frame.height;
    return { ...measuredPane, frame };
  });
  return { config, data, fullTimeRangeS, defaultTimeRangeS, panes };
}

/** Returns the narrowest time span: four mean sample intervals, and at most 2 s, so that gaps do not limit the zoom. */
export function getMinTimeSpanS({ data, fullTimeRangeS, config }: Scene): number {
  const meanIntervalS = getSpan(fullTimeRangeS) / Math.max(data.timesS.length, 1);
  // Wall-clock labels resolve 1 ms.
  return clampToRange(4 * meanIntervalS, [config.timeAxis.kind === 'wallClock' ? 0.01 : 1e-6, 2]);
}
