import { createChartConfig, type ChartContent } from '@/chart/chartConfig';
import { formatSeriesValue, getMinMeanMax, type ChartSeries } from '@/chart/chartSeries';
import { summarizeChart } from '@/chart/chartSummary';
import type { ChartConfig, Pane, PaneFrame } from '@/chart/messages';
import { createBuckets, reduceChannel, type Bucket, type EnvelopePoint } from '@/chart/page/reduceChannel';
import { createScene, type Size } from '@/chart/page/scene';
import { NOT_MEASURED_LABEL } from '@/ui/formatNumber';
import { THEMES } from '@/ui/palette';

const BASE_HEIGHT_PX = 130;
const HEIGHT_PER_PANE_PX = 110;

export interface ReportTrace {
  name: string;
  color: string;
  /** Such as "0.00 A to 21.30 A". */
  range: string;
  runs: EnvelopePoint[][];
}

export interface ReportPane extends Pick<Pane, 'title' | 'referenceLine'> {
  frame: PaneFrame;
  isOverRange: boolean;
  traces: ReportTrace[];
}

export interface ReportChart extends Pick<ChartConfig, 'timeAxis' | 'marker' | 'shadedRangeS'> {
  size: Size;
  /** The text alternative. */
  summary: string;
  panes: ReportPane[];
}

function createTrace(series: ChartSeries, buckets: readonly Bucket[]): ReportTrace {
  const { min, max } = getMinMeanMax(series.statistics.getStatistics());
  return {
    name: series.name,
    color: THEMES.light.colors[series.color],
    range: Number.isNaN(min)
      ? NOT_MEASURED_LABEL
      : `${formatSeriesValue(series, min)} to ${formatSeriesValue(series, max)}`,
    runs: reduceChannel(series.statistics, buckets),
  };
}

/** Lays `content` out like the app's chart, and reduces each channel to one minimum and maximum per pixel. */
export function createReportChart(content: ChartContent, widthPx: number): ReportChart {
  const { timesS } = content.recording;
  const config = createChartConfig(content, THEMES.light, 1);
  const size = { width: widthPx, height: BASE_HEIGHT_PX + HEIGHT_PER_PANE_PX * config.panes.length };
  const channels = new Map(content.series.map(({ index, statistics }) => [index, statistics]));
  const scene = createScene(config, { timesS, channels }, null, size);

  const panes = scene.panes.map(({ pane: { key, title, referenceLine }, frame, isOverRange }) => {
    const buckets = createBuckets(timesS, frame.timeRangeS, Math.ceil(frame.width));
    const members = content.series.filter(({ paneKey }) => paneKey === key);
    return { title, referenceLine, frame, isOverRange, traces: members.map((series) => createTrace(series, buckets)) };
  });
  const { timeAxis, marker, shadedRangeS } = config;
  return { timeAxis, marker, shadedRangeS, size, summary: summarizeChart(content), panes };
}
