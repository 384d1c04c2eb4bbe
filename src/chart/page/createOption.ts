import type { CustomSeriesOption } from 'echarts/charts';
import type { ComposeOption } from 'echarts/core';

import type { ChartView } from '../messages';
import { createAnnotations, createBackground } from './annotations';
import { createTimeAxis, createValueAxis } from './axes';
import type { ChartElement } from './elements';
import { createBuckets } from './reduceChannel';
import type { Scene } from './scene';
import { createTraces } from './traces';

/** ECharts matches elements between drawings by index, so a group of its own keeps each layer's elements reusable. */
function createLayer(children: ChartElement[]): ChartElement {
  return { type: 'group', $mergeChildren: false, children };
}

function createLayers(scene: Scene, view: ChartView, endsNow: boolean): ChartElement[] {
  const { config, data, panes } = scene;
  const lastFrame = panes[panes.length - 1]?.frame;
  if (!lastFrame) return [];
  const buckets = createBuckets(data.timesS, lastFrame.timeRangeS, Math.ceil(lastFrame.width));
  return [
    createLayer(panes.flatMap(({ frame }) => createValueAxis(config, frame))),
    createLayer(createTimeAxis(config, lastFrame, endsNow)),
    createLayer(createBackground(scene, view.cursorTimesS)),
    createLayer(panes.map((pane) => createTraces(pane, data, buckets))),
    createLayer(createAnnotations(scene, view.cursorTimesS)),
  ];
}

/**
 * Returns one custom series in CSS pixels of the page. It draws the axes too: the scene has already laid them out, and
 * the grid component would repeat that work at every zoom step.
 */
export function createOption(scene: Scene, view: ChartView, endsNow: boolean): ComposeOption<CustomSeriesOption> {
  const children = createLayers(scene, view, endsNow);
  return {
    animation: false,
    series: {
      type: 'custom',
      coordinateSystem: 'none',
      silent: true,
      data: [0],
      renderItem: () => ({ type: 'group', $mergeChildren: false, children }),
    },
  };
}
