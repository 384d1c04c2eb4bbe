import type { PaneFrame } from '../messages';
import type { ChartElement } from './elements';
import { reduceChannel, type Bucket, type EnvelopePoint } from './reduceChannel';
import { convertTimeToX, convertValueToY } from './scale';
import type { PageData, ScenePane } from './scene';
import type { Point } from './zoom';

const HALF_LINE_WIDTH_PX = 0.75;

/**
 * Returns the outer side of the stroke that a square pen draws along `points`. `offset` is half of the pen's width:
 * positive for an upper edge that runs to the right, negative for a lower edge that runs to the left.
 */
function offsetEdge(points: readonly Point[], offset: number): number[][] {
  const vertices: number[][] = [];
  const pixelRatio = window.devicePixelRatio;
  let incomingShift = -offset;
  points.forEach(({ x, y }, index) => {
    const movesOutward = ((points[index + 1]?.y ?? y) - y) * offset < 0;
    const outgoingShift = movesOutward ? -offset : offset;
    // Steep edges fill about twice as fast when their vertices lie on rows of device pixels.
    const edgeY = Math.round((y - offset) * pixelRatio) / pixelRatio;
    vertices.push([x + incomingShift, edgeY]);
    if (outgoingShift !== incomingShift) vertices.push([x + outgoingShift, edgeY]);
    incomingShift = outgoingShift;
  });
  return vertices;
}

/** Returns a polygon along the maxima and back along the minima. Filling it is faster than stroking a line. */
function createOutline(frame: PaneFrame, run: readonly EnvelopePoint[]): number[][] {
  const maxima = run.map(({ timeS, max }) => ({ x: convertTimeToX(frame, timeS), y: convertValueToY(frame, max) }));
  const minima = run.map(({ timeS, min }) => ({ x: convertTimeToX(frame, timeS), y: convertValueToY(frame, min) }));
  return [...offsetEdge(maxima, HALF_LINE_WIDTH_PX), ...offsetEdge(minima.reverse(), -HALF_LINE_WIDTH_PX)];
}

/** Returns the channels of a pane, clipped to its plot area. */
export function createTraces({ pane, frame }: ScenePane, data: PageData, buckets: readonly Bucket[]): ChartElement {
  const children = pane.series.flatMap(({ channelIndex, color }): ChartElement[] => {
    const channel = data.channels.get(channelIndex);
    if (!channel) return [];
    return reduceChannel(channel, buckets).map((run) => ({
      type: 'polygon',
      shape: { points: createOutline(frame, run) },
      style: { fill: color },
    }));
  });
  const { left: x, top: y, width, height } = frame;
  return { type: 'group', $mergeChildren: false, clipPath: { type: 'rect', shape: { x, y, width, height } }, children };
}
