import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 6;

/** Moves real touch points, one for each of `from`, in a straight line to `to`. */
export async function moveFingers(page: Page, from: Point[], to: Point[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const touchPoints = from.map(({ x, y }, id) => ({
      id,
      x: x + ((to[id].x - x) * step) / MOVE_STEP_COUNT,
      y: y + ((to[id].y - y) * step) / MOVE_STEP_COUNT,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** The events carry their own timestamps, so that a slow machine does not turn a double tap into two taps. */
export async function doubleTap(page: Page, point: Point) {
  const session = await page.context().newCDPSession(page);
  const startS = Date.now() / 1000;
  for (const timestamp of [startS, startS + 0.1]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }
  await session.detach();
}
