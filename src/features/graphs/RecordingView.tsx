import ChartLine from 'lucide-react-native/icons/chart-line';
import { useImperativeHandle, useMemo, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';

import { classifyChannels, getSelectedChannels, selectDefaultChannels } from '@/chart/channelSelection';
import { Chart, type ChartHandle } from '@/chart/Chart';
import type { ChartContent } from '@/chart/chartConfig';
import { createChartSeries } from '@/chart/chartSeries';
import type { ChartImage, ChartView } from '@/chart/messages';
import { findCursorIndexes } from '@/chart/sampleIndex';
import { selectTimeAxis } from '@/chart/timeAxis';
import type { Recording } from '@/domain/recording';
import { markWaveformGaps } from '@/domain/waveformGaps';
import { EmptyState } from '@/ui/EmptyState';
import { SegmentedControl } from '@/ui/SegmentedControl';
import type { ColorName } from '@/ui/theme';

import { ChannelPicker } from './ChannelPicker';
import { ChartToolbar } from './ChartToolbar';
import { createCursorHeading, selectInitialCursorTime, toggleSecondCursor } from './cursorReadout';
import { FullScreenLayout } from './FullScreenLayout';
import { InlineLayout } from './InlineLayout';
import { RangeReadout, SampleReadout } from './Readouts';
import { useFullScreen } from './useFullScreen';
import { selectZoomAction } from './zoomAction';

export interface RecordingImage extends ChartImage {
  legend: { name: string; unit: string; color: ColorName }[];
}

export interface RecordingViewHandle {
  /** Resolves to the chart as it is on screen. Rejects when no chart is shown. */
  exportImage(): Promise<RecordingImage>;
}

interface RecordingViewProps extends Omit<ChartContent, 'series'> {
  ref?: Ref<RecordingViewHandle>;
  /** The per-cycle RMS of a waveform `recording`. It adds the choice between the two. */
  rmsRecording?: Recording;
  /** Content above the channel chips, such as a finding card. */
  above?: ReactNode;
  /** Content below the chart, such as the actions. */
  below?: ReactNode;
  /**
   * Returns the header of the full screen, whose back button calls `exitFullScreen`. While a device is connected it
   * must offer Stop. Like the content of a `Sheet`, it sees the app-level contexts but not those of a route.
   */
  renderFullScreenHeader: (exitFullScreen: () => void) => ReactNode;
}

const SIGNAL_OPTIONS = [
  { value: 'waveform', label: 'Waveform' },
  { value: 'rms', label: 'RMS' },
] as const;

type Signal = (typeof SIGNAL_OPTIONS)[number]['value'];

/** Returns why there is nothing to draw, or null. */
function getEmptyMessage(source: Recording, shown: Recording, seriesCount: number, isLive: boolean): string | null {
  if (source.timesS.length === 0) return isLive ? 'Waiting for the first values…' : 'This recording has no samples.';
  if (source.channels.length === 0) return 'This recording has no measured channels.';
  if (shown.timesS.length === 0) return 'This recording has no whole cycle, so it has no RMS values.';
  return seriesCount === 0 ? 'Choose the channels to show.' : null;
}

/**
 * The layout of a trip, a live graph and a graph file. It scrolls by itself: put it in a `Screen` with
 * `isScrollable={false}`. It keeps the selection, zoom and cursors, so give it a new `key` for another recording.
 */
export function RecordingView(props: RecordingViewProps): ReactElement {
  const { ref, recording: source, rmsRecording = source, shadedInterval = null, live = null } = props;
  const { above, below, renderFullScreenHeader } = props;
  const isLive = live !== null;
  const chartRef = useRef<ChartHandle>(null);
  const { isFullScreen, enterFullScreen, exitFullScreen } = useFullScreen();
  const [signal, setSignal] = useState<Signal>('waveform');
  const [chosenIndexes, setChosenIndexes] = useState<number[] | null>(null);
  const [view, setView] = useState<ChartView>(() => ({
    zoom: null,
    cursorTimesS: isLive ? [] : [selectInitialCursorTime(source, shadedInterval)],
  }));

  const waveformRecording = useMemo(() => markWaveformGaps(source), [source]);
  const recording = signal === 'rms' ? rmsRecording : waveformRecording;
  const channels = useMemo(() => classifyChannels(recording.channels), [recording]);
  const selectedIndexes = useMemo(() => chosenIndexes ?? selectDefaultChannels(channels), [chosenIndexes, channels]);
  const series = useMemo(
    () => createChartSeries(recording, getSelectedChannels(channels, selectedIndexes)),
    [recording, channels, selectedIndexes],
  );

  useImperativeHandle(ref, () => ({
    async exportImage() {
      if (!chartRef.current) throw new Error('chart image export failed: no chart is shown');
      const legend = series.map(({ name, unit, color }) => ({ name, unit, color }));
      return { ...(await chartRef.current.exportImage()), legend };
    },
  }));

  /** Other channels or another signal have other magnitudes, so only the time axis stays zoomed. */
  function releaseValueAxes(): void {
    setView(({ zoom, cursorTimesS }) => ({ zoom: zoom && { ...zoom, valueRanges: {} }, cursorTimesS }));
  }

  const selectors = (
    <>
      {rmsRecording !== source && (
        <SegmentedControl
          label="Signal"
          options={SIGNAL_OPTIONS}
          value={signal}
          onChange={(value) => {
            setSignal(value);
            releaseValueAxes();
          }}
        />
      )}
      {channels.length > 0 && (
        <ChannelPicker
          channels={channels}
          selectedIndexes={selectedIndexes}
          onChange={(indexes) => {
            setChosenIndexes(indexes);
            releaseValueAxes();
          }}
        />
      )}
    </>
  );

  const { timesS } = recording;
  const cursorIndexes = findCursorIndexes(timesS, view.cursorTimesS).sort((first, second) => first - second);
  const [firstIndex, secondIndex] = cursorIndexes;
  const isCurrent = live !== null && !live.isStale;
  const idleTitle = !isLive ? 'Tap the chart' : isCurrent ? 'Latest values' : 'No new data';
  const heading = createCursorHeading(timesS, selectTimeAxis(recording, isLive), cursorIndexes);
  const emptyMessage = getEmptyMessage(source, recording, series.length, isLive);

  const readouts = emptyMessage === null && (
    <>
      <ChartToolbar
        heading={heading ?? { title: idleTitle, caption: null }}
        hasSecondCursor={secondIndex !== undefined}
        onToggleSecondCursor={() => setView(toggleSecondCursor(timesS, view))}
        zoomAction={selectZoomAction({ recording, shadedInterval, live }, view)}
        onViewChange={setView}
        onEnterFullScreen={isFullScreen ? null : enterFullScreen}
      />
      {firstIndex !== undefined && secondIndex !== undefined ? (
        <RangeReadout series={series} firstIndex={firstIndex} lastIndex={secondIndex} />
      ) : (
        <SampleReadout series={series} sampleIndex={firstIndex ?? (isCurrent ? timesS.length - 1 : null)} />
      )}
    </>
  );

  const chart =
    emptyMessage === null ? (
      <Chart
        ref={chartRef}
        recording={recording}
        series={series}
        shadedInterval={shadedInterval}
        live={live}
        view={view}
        onViewChange={setView}
      />
    ) : (
      <EmptyState
        icon={ChartLine}
        tone="neutral"
        title={isLive ? 'No graph yet' : 'Nothing to draw'}
        message={emptyMessage}
      />
    );

  if (isFullScreen) {
    const panel = (
      <>
        {readouts}
        {selectors}
      </>
    );
    return (
      <FullScreenLayout
        header={renderFullScreenHeader(exitFullScreen)}
        chart={chart}
        panel={panel}
        onExit={exitFullScreen}
      />
    );
  }
  return (
    <InlineLayout
      above={
        <>
          {above}
          {selectors}
        </>
      }
      readouts={readouts}
      chart={chart}
      paneCount={new Set(series.map(({ paneKey }) => paneKey)).size}
      below={below}
    />
  );
}
