import type { Recording } from '@/domain/recording';
import { formatQuantity } from '@/ui/formatNumber';
import type { Theme } from '@/ui/theme';

import type { ChannelGroup } from './channelSelection';
import type { ChartSeries } from './chartSeries';
import type { ChartConfig, Pane } from './messages';
import { selectTimeAxis } from './timeAxis';

export interface ChartContent {
  recording: Recording;
  /** From `createChartSeries(recording, …)`. */
  series: readonly ChartSeries[];
  /** Shades part of the time axis, such as `Finding.interval`. */
  shadedInterval?: { startS: number; endS: number } | null;
  /**
   * Marks `recording` as growing. Pass a new `Recording` for each update, with the same `timeOrigin` and channel names
   * and strictly ascending times. It may have lost its oldest samples, but no other sample may change. The page gets
   * only the samples after the last one sent, and shows the last 10 minutes. A new `timeOrigin` starts again.
   *
   * Set `isStale` while no samples arrive, so that the last one is not presented as "Now".
   */
  live?: { isStale: boolean } | null;
}

const PANE_NAMES: Record<Exclude<ChannelGroup, 'other'>, string> = {
  currents: 'Current',
  voltages: 'Voltage',
  powers: 'Power',
};

/** A larger scale leaves no room for the traces. */
export const MAX_CHART_FONT_SCALE = 1.3;

function createPaneTitle({ group }: ChartSeries, members: readonly ChartSeries[]): string {
  const name = group === 'other' ? members.map((member) => member.name).join(' · ') : PANE_NAMES[group];
  const units = [...new Set(members.map(({ unit }) => unit))].filter((unit) => unit !== '');
  return units.length === 0 ? name : `${name}, ${units.join(' · ')}`;
}

/** The rated current is an RMS value, so it is not drawn over a waveform. */
function createRatedLine({ ratedCurrentA, waveformFrequencyHz }: Recording, first: ChartSeries): Pane['referenceLine'] {
  if (first.group !== 'currents' || ratedCurrentA === null || waveformFrequencyHz !== null) return null;
  return { value: ratedCurrentA / first.role.scale, label: `Rated ${formatQuantity(ratedCurrentA, 'A', 1)}` };
}

function createPanes({ recording, series }: ChartContent, { colors }: Theme): Pane[] {
  const firstOfEachPane = series.filter((entry) => entry === series.find(({ paneKey }) => paneKey === entry.paneKey));
  return firstOfEachPane.map((first) => {
    const members = series.filter(({ paneKey }) => paneKey === first.paneKey);
    return {
      key: first.paneKey,
      title: createPaneTitle(first, members),
      series: members.map(({ index, color }) => ({ channelIndex: index, color: colors[color] })),
      includesZero: first.group === 'currents' || first.group === 'powers',
      referenceLine: createRatedLine(recording, first),
    };
  });
}

/** A recorder's trigger has no cause, and need not be a trip. */
export function getMarkerLabel({ trip, device }: Recording): string {
  return trip?.cause === null && device === null ? 'Trigger' : 'Trip';
}

export function createChartConfig(content: ChartContent, theme: Theme, fontScale: number): ChartConfig {
  const { recording, shadedInterval, live = null } = content;
  const { surface, border, textSecondary, text, danger } = theme.colors;
  return {
    panes: createPanes(content, theme),
    timeAxis: selectTimeAxis(recording, live !== null),
    marker: recording.trip && { timeS: recording.trip.timeS, label: getMarkerLabel(recording) },
    shadedRangeS: shadedInterval ? [shadedInterval.startS, shadedInterval.endS] : null,
    live,
    colors: { background: surface, gridLine: border, label: textSecondary, cursor: text, alarm: danger },
    fontScale: Math.min(fontScale, MAX_CHART_FONT_SCALE),
  };
}
