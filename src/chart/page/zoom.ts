import type { Range, Zoom } from '../messages';
import { clampToRange, getSpan } from './scale';
import { getMinTimeSpanS, type Scene, type ScenePane } from './scene';

export interface Point {
  x: number;
  y: number;
}

/** Where one finger was at the start of the gesture, and where it is now. */
export interface Finger {
  start: Point;
  current: Point;
}

/** Fingers that start closer than this on an axis only pan it: the ratio of two small distances is mostly noise. */
const MIN_PINCH_DISTANCE_PX = 32;

/** An axis also only pans when the fingers' distance on it is below this fraction of that on the other axis. */
const MIN_PINCH_ASPECT = 0.35;

const MAX_VALUE_MAGNIFICATION = 200;

/** The movement of a gesture along one axis, in fractions of the axis from its minimum. */
interface AxisMovement {
  startFraction: number;
  currentFraction: number;
  magnification: number;
}

function getCenter(points: readonly Point[], axis: keyof Point): number {
  return points.reduce((sum, point) => sum + point[axis], 0) / points.length;
}

function getMagnification([first, second]: readonly Finger[], axis: keyof Point): number {
  if (!first || !second) return 1;
  const otherAxis = axis === 'x' ? 'y' : 'x';
  const startDistance = second.start[axis] - first.start[axis];
  const otherDistance = Math.abs(second.start[otherAxis] - first.start[otherAxis]);
  if (Math.abs(startDistance) < Math.max(MIN_PINCH_DISTANCE_PX, MIN_PINCH_ASPECT * otherDistance)) return 1;
  // Fingers that cross would otherwise mirror the axis.
  return Math.max((second.current[axis] - first.current[axis]) / startDistance, 1 / Math.abs(startDistance));
}

/** Returns the range that keeps the value at `startFraction` under `currentFraction`, as far as `bounds` allow. */
function moveRange(range: Range, movement: AxisMovement, bounds: Range, minSpan: number): Range {
  const anchor = range[0] + movement.startFraction * getSpan(range);
  const span = Math.max(getSpan(range) / movement.magnification, minSpan);
  // The tolerance absorbs the rounding of a span that was copied from `bounds`.
  if (span >= getSpan(bounds) * (1 - 1e-9)) return bounds;
  const min = clampToRange(anchor - movement.currentFraction * span, [bounds[0], bounds[1] - span]);
  return [min, min + span];
}

function isSameRange(range: Range | undefined, [min, max]: Range): boolean {
  return range?.[0] === min && range[1] === max;
}

/** Returns the pane at `y`. The title above a pane counts as part of it, and the time axis as part of the last. */
function findPane({ panes }: Scene, y: number): ScenePane | undefined {
  return panes.find(({ frame }) => y <= frame.top + frame.height) ?? panes[panes.length - 1];
}

/**
 * Returns the zoom after one or two `fingers` moved over `scene`, the drawing at the start of the gesture. The time
 * axis moves in every pane, and the value axis in the pane between the fingers. Returns null for the default view.
 */
export function computeZoom(scene: Scene, fingers: readonly Finger[]): Zoom | null {
  const startPoints = fingers.map(({ start }) => start);
  const currentPoints = fingers.map(({ current }) => current);
  const touchedPane = findPane(scene, getCenter(startPoints, 'y'));
  if (!touchedPane) return null;

  const { frame, fullValueRange } = touchedPane;
  const timeMovement: AxisMovement = {
    startFraction: (getCenter(startPoints, 'x') - frame.left) / frame.width,
    currentFraction: (getCenter(currentPoints, 'x') - frame.left) / frame.width,
    magnification: getMagnification(fingers, 'x'),
  };
  const valueMovement: AxisMovement = {
    startFraction: 1 - (getCenter(startPoints, 'y') - frame.top) / frame.height,
    currentFraction: 1 - (getCenter(currentPoints, 'y') - frame.top) / frame.height,
    magnification: getMagnification(fingers, 'y'),
  };
  const minValueSpan = getSpan(fullValueRange) / MAX_VALUE_MAGNIFICATION;
  const timeRangeS = moveRange(frame.timeRangeS, timeMovement, scene.fullTimeRangeS, getMinTimeSpanS(scene));
  const valueRanges: Zoom['valueRanges'] = {
    ...Object.fromEntries(scene.panes.map((pane) => [pane.frame.key, pane.frame.valueRange])),
    [frame.key]: moveRange(frame.valueRange, valueMovement, fullValueRange, minValueSpan),
  };

  const isDefaultView =
    isSameRange(timeRangeS, scene.defaultTimeRangeS) &&
    scene.panes.every((pane) => isSameRange(valueRanges[pane.frame.key], pane.fullValueRange));
  return isDefaultView ? null : { timeRangeS, valueRanges };
}
