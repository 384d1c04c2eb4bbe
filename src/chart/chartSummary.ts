import { formatQuantity, NOT_MEASURED_LABEL } from '@/ui/formatNumber';
import { formatDuration } from '@/ui/formatTime';

import { getMarkerLabel, type ChartContent } from './chartConfig';
import { formatSeriesValue, getMinMeanMax, type ChartSeries } from './chartSeries';

const MIN_ROUNDED_DURATION_S = 60;

/** Returns "1.60 s" below a minute, and "2 min 5 s" from there. */
export function formatTimeSpan(durationS: number, decimalCount: number): string {
  return durationS < MIN_ROUNDED_DURATION_S ? formatQuantity(durationS, 's', decimalCount) : formatDuration(durationS);
}

function summarizeSeries(series: ChartSeries): string {
  const { min, max } = getMinMeanMax(series.statistics.getStatistics());
  if (Number.isNaN(min)) return `${series.name}: ${NOT_MEASURED_LABEL}.`;
  return `${series.name} from ${formatSeriesValue(series, min)} to ${formatSeriesValue(series, max)}.`;
}

/** Returns the chart's text alternative for screen readers. */
export function summarizeChart({ recording, series, live }: ChartContent): string {
  const { timesS, trip, ratedCurrentA } = recording;
  const startS = timesS[0] ?? 0;
  const durationS = (timesS[timesS.length - 1] ?? 0) - startS;
  const sentences = [
    live ? 'Live chart.' : `Chart of ${formatTimeSpan(durationS, 2)}.`,
    ...series.map(summarizeSeries),
  ];
  if (ratedCurrentA !== null) sentences.push(`Rated current ${formatQuantity(ratedCurrentA, 'A', 1)}.`);
  if (trip !== null) sentences.push(`${getMarkerLabel(recording)} after ${formatTimeSpan(trip.timeS - startS, 2)}.`);
  return sentences.join(' ');
}
