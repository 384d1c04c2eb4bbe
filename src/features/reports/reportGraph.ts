import { addGroup, classifyChannels, getSelectedChannels, selectDefaultChannels } from '@/chart/channelSelection';
import { getMarkerLabel } from '@/chart/chartConfig';
import { createChartSeries } from '@/chart/chartSeries';
import { getEnumLabel } from '@/domain/enumValue';
import type { Recording } from '@/domain/recording';
import type { Timestamp } from '@/domain/timestamp';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import { formatCount, formatNumber } from '@/ui/formatNumber';

import { getContentTime } from '../files/contentMetadata';
import type { Analysis } from '../graphs/analysis';
import { describeFinding, type FindingDescription } from '../graphs/finding/describeFinding';
import { createReportFigure, type ReportFigure } from './reportFigure';

/** A recording, analyzed and reduced. It holds no samples, so a report needs one recording in memory at a time. */
export interface ReportGraph {
  title: string;
  /** Of the trip, or else of the first sample. */
  at: Timestamp | null;
  fileName: string | null;
  /** Null when the recording has no three phase currents. */
  finding: FindingDescription | null;
  /** Null when the recording has no sample or no channel. */
  figure: ReportFigure | null;
  /** Sentences that say how to read the chart. */
  remarks: string[];
}

function getGraphTitle(recording: Recording): string {
  const { trip } = recording;
  if (trip === null) return 'Graph';
  if (trip.cause === null) return `${getMarkerLabel(recording)} record`;
  return `Trip: ${getEnumLabel(TRIP_CAUSE_LABELS, trip.cause).toLowerCase()}`;
}

export function createReportGraph(analysis: Analysis, fileName: string | null): ReportGraph {
  const { recording: source, rmsRecording, finding } = analysis;
  // A waveform shorter than one cycle has no RMS value.
  const recording = rmsRecording.timesS.length > 0 ? rmsRecording : source;
  const channels = classifyChannels(recording.channels);
  const shownChannels = getSelectedChannels(channels, addGroup(channels, selectDefaultChannels(channels), 'powers'));
  const series = createChartSeries(recording, shownChannels);
  const isDrawable = series.length > 0 && recording.timesS.length > 0;

  const remarks = [
    `${formatCount(source.timesS.length, 'sample')}.`,
    recording !== source && 'Waveforms are shown as per-cycle RMS.',
    recording.waveformFrequencyHz !== null && 'The values are instantaneous, not RMS.',
    series.length < channels.length &&
      `${formatNumber(series.length)} of ${formatCount(channels.length, 'channel')} are shown.`,
    Boolean(finding?.interval) && 'The shaded interval is the fault.',
    source.device === null && 'This file does not identify its device.',
  ];
  return {
    title: getGraphTitle(source),
    at: getContentTime({ kind: 'graph', recording: source }),
    fileName,
    finding: finding && describeFinding(finding, source.trip?.cause ?? null),
    figure: isDrawable ? createReportFigure({ recording, series, shadedInterval: finding?.interval }) : null,
    remarks: remarks.filter((remark) => remark !== false),
  };
}
