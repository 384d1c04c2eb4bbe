import type { PaneFrame } from '../messages';
import type { ChartElement } from './elements';
import { reduceChannel, type Bucket, type EnvelopePoint } from './reduceChannel';
import { convertTimeToX, convertValueToY } from './scale';
import type { PageData, ScenePane } from './scene';

const HALF_LINE_WIDTH_PX = 0.85;

/**
 * Returns the outline of the envelope as a polygon: along the maxima, then back along the minima. Filling it is several
 * times faster than stroking a line through the same points.
 */
function createOutline(frame: PaneFrame, run: readonly EnvelopePoint[]): number[][] {
  const upper = run.map(({ timeS, max }) => [convertTimeToX(frame, timeS), convertValueToY(frame, max)]);
  const lower = run.map(({ timeS, min }) => [convertTimeToX(frame, timeS), convertValueToY(frame, min)]);
  return [...upper, ...lower.reverse()];
}

export function createTraces({ pane, frame }: ScenePane, data: PageData, buckets: readonly Bucket[]): ChartElement[] {
  return pane.series.flatMap(({ channelIndex, color }) => {
    const channel = data.channels.get(channelIndex);
    if (!channel) return [];
    return reduceChannel(channel, buckets).map((run) => ({
      type: 'polygon',
      shape: { points: createOutline(frame, run) },
      style: { fill: color, stroke: color, lineWidth: 2 * HALF_LINE_WIDTH_PX, lineJoin: 'bevel' },
    }));
  });
}
