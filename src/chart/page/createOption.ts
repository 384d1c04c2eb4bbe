import type { CustomSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

import type { ChartConfig, ChartView, PaneFrame } from '../messages';
import { createAnnotations, createBackground } from './annotations';
import { FONT_FAMILY, FONT_SIZE_PX, type ChartElement } from './elements';
import { createBuckets } from './reduceChannel';
import { convertTimeToX } from './scale';
import { DIGIT_WIDTH_PX, getMaxValueTickCount, MARGIN_PX, type Scene } from './scene';
import { createTimeTicks, createValueTicks, type Tick } from './ticks';
import { createTraces } from './traces';

type ChartOption = ComposeOption<CustomSeriesOption | GridComponentOption>;
type AxisOption = Omit<Extract<NonNullable<ChartOption['yAxis']>, { type?: 'value' }>, 'mainType'>;

const NOW_LABEL = 'Now';

/** The label "Now" and a gap, at a font scale of 1. */
const NOW_LABEL_CLEARANCE_PX = 32;

function createAxis(
  gridIndex: number,
  ticks: readonly Tick[],
  { colors, fontScale }: ChartConfig,
  lastLabelAlign: 'center' | 'right',
): AxisOption {
  const customValues = ticks.map(({ value }) => value);
  return {
    type: 'value',
    gridIndex,
    axisLine: { show: false },
    axisTick: { show: false, customValues },
    splitLine: { lineStyle: { color: colors.gridLine } },
    axisLabel: {
      customValues,
      formatter: (value: number) => ticks.find((tick) => tick.value === value)?.label ?? '',
      alignMaxLabel: lastLabelAlign,
      color: colors.label,
      fontFamily: FONT_FAMILY,
      fontSize: FONT_SIZE_PX * fontScale,
      fontWeight: 500,
    },
  };
}

function createTimeAxisTicks({ live, timeAxis, fontScale }: ChartConfig, frame: PaneFrame, view: ChartView): Tick[] {
  const right = frame.left + frame.width;
  const isFollowingNow = live !== null && !live.isStale && view.zoom === null;
  const ticks = createTimeTicks(frame.timeRangeS, timeAxis, frame.width / fontScale).filter(({ value, label }) => {
    // A label is centred on its tick, and must stay clear of "Now" and of the edge of the page.
    const labelRight = convertTimeToX(frame, value) + (label.length * DIGIT_WIDTH_PX * fontScale) / 2;
    return labelRight <= right + (isFollowingNow ? -NOW_LABEL_CLEARANCE_PX * fontScale : MARGIN_PX);
  });
  return isFollowingNow ? [...ticks, { value: frame.timeRangeS[1], label: NOW_LABEL }] : ticks;
}

/** Returns a series that draws `children`, whose coordinates are CSS pixels of the page. */
function createLayer(id: string, z: number, children: ChartElement[]): CustomSeriesOption {
  return {
    type: 'custom',
    id,
    z,
    silent: true,
    coordinateSystem: 'none',
    data: [0],
    renderItem: () => ({ type: 'group', $mergeChildren: false, children }),
  };
}

export function createOption(scene: Scene, view: ChartView): ChartOption {
  const { config, data, panes } = scene;
  const frames = panes.map(({ frame }) => frame);
  const buckets = frames[0] ? createBuckets(data.timesS, frames[0].timeRangeS, Math.ceil(frames[0].width)) : [];
  return {
    animation: false,
    backgroundColor: config.colors.background,
    grid: frames.map(({ left, top, width, height }) => ({ left, top, width, height, outerBoundsMode: 'none' })),
    xAxis: frames.map((frame, index) => {
      const isLast = index === frames.length - 1;
      const ticks = isLast ? createTimeAxisTicks(config, frame, view) : [];
      return {
        ...createAxis(index, ticks, config, ticks[ticks.length - 1]?.label === NOW_LABEL ? 'right' : 'center'),
        show: isLast,
        min: frame.timeRangeS[0],
        max: frame.timeRangeS[1],
        splitLine: { show: false },
      };
    }),
    yAxis: frames.map(({ valueRange, height }, index) => ({
      ...createAxis(
        index,
        createValueTicks(valueRange, getMaxValueTickCount(height, config.fontScale)),
        config,
        'right',
      ),
      min: valueRange[0],
      max: valueRange[1],
    })),
    series: [
      createLayer('background', 1, createBackground(scene, view.cursorTimesS)),
      ...panes.map((pane, index) => ({
        ...createLayer(`traces ${index}`, 2, createTraces(pane, data, buckets)),
        coordinateSystem: 'cartesian2d',
        xAxisIndex: index,
        yAxisIndex: index,
        clip: true,
      })),
      createLayer('annotations', 3, createAnnotations(scene, view.cursorTimesS)),
    ],
  };
}
