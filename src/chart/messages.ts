/** The messages between the app and the chart page. Each travels as one JSON string. */
import type { Timestamp } from '@/domain/timestamp';

/** The longest span that a live chart shows while it follows the newest sample. */
export const LIVE_WINDOW_S = 600;

export type Range = readonly [min: number, max: number];

/** Absolute ranges, so that a zoomed view does not drift as a live recording grows. */
export interface Zoom {
  timeRangeS: Range;
  /** By `Pane.key`. A pane with no entry shows its full range. */
  valueRanges: Readonly<Record<string, Range>>;
}

/** What the user has changed by touch. */
export interface ChartView {
  /** Null shows everything, or the last `LIVE_WINDOW_S` of a live chart, which then follows the newest sample. */
  zoom: Zoom | null;
  /** At most two, in the recording's time. Each cursor sits on the nearest sample. */
  cursorTimesS: readonly number[];
}

export interface Series {
  channelIndex: number;
  color: string;
}

export interface Pane {
  key: string;
  title: string;
  series: Series[];
  /** Extends the full range to 0, for quantities whose size matters more than their variation. */
  includesZero: boolean;
  referenceLine: { value: number; label: string } | null;
}

export type TimeAxis =
  /** Seconds from `zeroS`. */
  | { kind: 'relative'; zeroS: number }
  /** `origin` is the time at which the recording's time is 0. */
  | { kind: 'wallClock'; origin: Timestamp };

interface ChartColors {
  background: string;
  gridLine: string;
  label: string;
  cursor: string;
  alarm: string;
}

export interface ChartConfig {
  panes: Pane[];
  timeAxis: TimeAxis;
  marker: { timeS: number; label: string } | null;
  shadedRangeS: Range | null;
  live: { isStale: boolean } | null;
  colors: ChartColors;
  fontScale: number;
}

export type AppMessage =
  | { type: 'configure'; config: ChartConfig }
  | { type: 'setView'; view: ChartView }
  /** Discards every sample, and names the channels that the following chunks hold. */
  | { type: 'clearSamples'; channelIndexes: number[] }
  /** The page discards samples before `windowStartS`, and draws once it has the last chunk. */
  | { type: 'appendSamples'; chunk: string; windowStartS: number; isLast: boolean }
  | { type: 'exportImage' };

/** The axes of a pane, and its plot area in CSS pixels from the top left corner of the page. */
export interface PaneFrame {
  key: string;
  timeRangeS: Range;
  valueRange: Range;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ChartImage {
  /** A PNG. */
  dataUrl: string;
  /** In CSS pixels. */
  width: number;
  height: number;
}

export type PageMessage =
  | { type: 'ready' }
  /** Follows every drawing. */
  | { type: 'drawn'; panes: PaneFrame[] }
  /** Follows a gesture; never echoes `setView`. */
  | { type: 'viewChanged'; view: ChartView }
  | { type: 'image'; image: ChartImage };
