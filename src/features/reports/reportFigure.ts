import { classifyChannels, getSelectedChannels } from '@/chart/channelSelection';
import type { ChartContent } from '@/chart/chartConfig';
import { createChartSeries } from '@/chart/chartSeries';
import type { Range } from '@/chart/messages';
import { getSpan } from '@/chart/page/scale';
import { findNearestIndex } from '@/chart/sampleIndex';
import type { Recording } from '@/domain/recording';

import { addFaultMargin } from '../graphs/zoomAction';
import { createReportChart, type ReportChart } from './reportChart';

const FIGURE_WIDTH_PX = 680;

/** A fault that fills more of the recording than this, with its margin, is legible without a close-up. */
const MAX_CLOSE_UP_FRACTION = 0.5;

export interface ReportFigure {
  /** The whole recording. */
  chart: ReportChart;
  /** Drawn beside `chart`. Null without a fault, or when `chart` shows the fault well. */
  closeUp: ReportChart | null;
}

/** Keeps one more sample on each side, so that a range between two samples still has a line. */
function sliceRecording(recording: Recording, [startS, endS]: Range): Recording {
  const startIndex = Math.max(findNearestIndex(recording.timesS, startS) - 1, 0);
  const endIndex = findNearestIndex(recording.timesS, endS) + 2;
  return {
    ...recording,
    timesS: recording.timesS.subarray(startIndex, endIndex),
    channels: recording.channels.map((channel) => ({
      ...channel,
      values: channel.values.subarray(startIndex, endIndex),
    })),
  };
}

function createCloseUpContent({ recording, series, shadedInterval }: ChartContent): ChartContent | null {
  if (!shadedInterval) return null;
  const fullRangeS: Range = [recording.timesS.at(0) ?? 0, recording.timesS.at(-1) ?? 0];
  const rangeS = addFaultMargin(shadedInterval, fullRangeS);
  if (getSpan(rangeS) > MAX_CLOSE_UP_FRACTION * getSpan(fullRangeS)) return null;
  const slice = sliceRecording(recording, rangeS);
  const channelIndexes = series.map(({ index }) => index);
  const channels = getSelectedChannels(classifyChannels(slice.channels), channelIndexes);
  return { recording: slice, series: createChartSeries(slice, channels), shadedInterval };
}

export function createReportFigure(content: ChartContent): ReportFigure {
  const closeUpContent = createCloseUpContent(content);
  if (closeUpContent === null) return { chart: createReportChart(content, FIGURE_WIDTH_PX), closeUp: null };
  const chart = createReportChart(content, FIGURE_WIDTH_PX / 2);
  // On its own, a short slice would get seconds where the whole recording has the wall-clock time.
  const closeUp = { ...createReportChart(closeUpContent, FIGURE_WIDTH_PX / 2), timeAxis: chart.timeAxis };
  return { chart, closeUp };
}
