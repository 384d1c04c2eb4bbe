import type { ChartView } from '../messages';
import { findCursorIndexes, findNearestIndex } from '../sampleIndex';
import { clampToRange, convertTimeToX, convertXToTime } from './scale';
import type { Scene } from './scene';
import { computeZoom, type Finger, type Point } from './zoom';

export interface GestureTarget {
  /** Returns the current layout, or null while there is nothing to draw. */
  getScene(): Scene | null;
  getView(): ChartView;
  changeView(view: ChartView): void;
}

const TAP_SLOP_PX = 8;
const DOUBLE_TAP_SLOP_PX = 40;
const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Half of the width within which a drag takes a cursor instead of panning. */
const CURSOR_REACH_PX = 24;

interface Gesture {
  /** The layout when the number of fingers last changed. */
  scene: Scene;
  /** A `tap` becomes one of the others once it moves or a second finger joins. */
  action: { kind: 'tap' } | { kind: 'zoom' } | { kind: 'moveCursor'; cursorIndex: number };
}

interface Tap {
  point: Point;
  timeMs: number;
  previousCursorTimesS: readonly number[];
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Turns pointer events into changes of the view. The built-in pinch of ECharts ignores the fingers' distance. */
export class GestureHandler {
  private readonly fingers = new Map<number, Finger>();
  private gesture: Gesture | null = null;
  private lastTap: Tap | null = null;

  constructor(private readonly target: GestureTarget) {}

  listen(element: HTMLElement): void {
    element.addEventListener('pointerdown', (event) => {
      element.setPointerCapture(event.pointerId);
      this.addFinger(event);
    });
    element.addEventListener('pointermove', (event) => this.moveFinger(event));
    element.addEventListener('pointerup', (event) => this.removeFinger(event));
    element.addEventListener('pointercancel', (event) => this.removeFinger(event));
  }

  private addFinger({ pointerId, clientX: x, clientY: y }: PointerEvent): void {
    if (this.fingers.size === 2) return;
    this.fingers.set(pointerId, { start: { x, y }, current: { x, y } });
    this.restartGesture({ kind: this.fingers.size === 1 ? 'tap' : 'zoom' });
  }

  private moveFinger({ pointerId, clientX: x, clientY: y }: PointerEvent): void {
    const finger = this.fingers.get(pointerId);
    const { gesture } = this;
    if (!finger || !gesture) return;
    finger.current = { x, y };
    if (gesture.action.kind === 'tap') {
      if (getDistance(finger.start, finger.current) <= TAP_SLOP_PX) return;
      gesture.action = this.selectDragAction(gesture.scene, finger.start.x);
    }
    if (gesture.action.kind === 'moveCursor') this.moveCursor(gesture.action.cursorIndex, x);
    else
      this.target.changeView({
        ...this.target.getView(),
        zoom: computeZoom(gesture.scene, [...this.fingers.values()]),
      });
  }

  private removeFinger({ pointerId, type, timeStamp }: PointerEvent): void {
    const finger = this.fingers.get(pointerId);
    if (!finger) return;
    this.fingers.delete(pointerId);
    if (type === 'pointerup' && this.gesture?.action.kind === 'tap') {
      this.handleTap(this.gesture.scene, finger.start, timeStamp);
    }
    // The finger that remains after a pinch goes on panning.
    this.restartGesture({ kind: 'zoom' });
  }

  private restartGesture(action: Gesture['action']): void {
    for (const finger of this.fingers.values()) finger.start = finger.current;
    const scene = this.fingers.size > 0 ? this.target.getScene() : null;
    this.gesture = scene && { scene, action };
  }

  /** A drag moves a cursor when it starts on one, or when the view is not zoomed and so cannot pan. */
  private selectDragAction(scene: Scene, x: number): Gesture['action'] {
    const { cursorIndex, distancePx } = this.findNearestCursor(scene, x);
    const canPan = this.target.getView().zoom !== null;
    return canPan && distancePx > CURSOR_REACH_PX ? { kind: 'zoom' } : { kind: 'moveCursor', cursorIndex };
  }

  private handleTap(scene: Scene, point: Point, timeMs: number): void {
    const { lastTap } = this;
    if (
      lastTap !== null &&
      timeMs - lastTap.timeMs <= DOUBLE_TAP_TIMEOUT_MS &&
      getDistance(point, lastTap.point) <= DOUBLE_TAP_SLOP_PX
    ) {
      this.lastTap = null;
      this.target.changeView({ zoom: null, cursorTimesS: lastTap.previousCursorTimesS });
      return;
    }
    this.lastTap = { point, timeMs, previousCursorTimesS: this.target.getView().cursorTimesS };
    this.moveCursor(this.findNearestCursor(scene, point.x).cursorIndex, point.x);
  }

  /** Returns the times of the cursors that are still within the recording. */
  private getCursorTimes({ data: { timesS } }: Scene): number[] {
    return findCursorIndexes(timesS, this.target.getView().cursorTimesS).map((index) => timesS[index] ?? NaN);
  }

  /** Returns index 0 at an infinite distance when there is no cursor. */
  private findNearestCursor(scene: Scene, x: number): { cursorIndex: number; distancePx: number } {
    const frame = scene.panes[0]?.frame;
    const distances = frame
      ? this.getCursorTimes(scene).map((timeS) => Math.abs(convertTimeToX(frame, timeS) - x))
      : [];
    const distancePx = Math.min(...distances);
    return { cursorIndex: Math.max(distances.indexOf(distancePx), 0), distancePx };
  }

  private moveCursor(cursorIndex: number, x: number): void {
    // A live chart keeps scrolling under the finger, so the scene of the gesture's start would be out of date.
    const scene = this.target.getScene();
    const frame = scene?.panes[0]?.frame;
    if (!scene || !frame) return;
    const { timesS } = scene.data;
    const timeS = timesS[findNearestIndex(timesS, clampToRange(convertXToTime(frame, x), frame.timeRangeS))];
    const cursorTimesS = this.getCursorTimes(scene);
    if (timeS === undefined || timeS === cursorTimesS[cursorIndex]) return;
    cursorTimesS[cursorIndex] = timeS;
    this.target.changeView({ ...this.target.getView(), cursorTimesS });
  }
}
