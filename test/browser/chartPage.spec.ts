import { test as baseTest, expect } from '@playwright/test';

import { convertTimeToX, convertValueToY, convertXToTime, getSpan } from '../../src/chart/page/scale';
import { createMotorRecording, sliceRecording } from '../helpers/motorRecording';
import { ChartPageDriver, PAGE_COLORS } from './chartPageDriver';
import { doubleTap, moveFingers } from './touch';

const test = baseTest.extend({
  chart: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    const chart = new ChartPageDriver(page);
    await chart.load();
    await provide(chart);
    expect(errors).toEqual([]);
  },
});

test.use({ viewport: { width: 390, height: 500 }, deviceScaleFactor: 3, isMobile: true });

const RECORDING = createMotorRecording(3000);
const LIVE = { isStale: false };

const getPanes = (chart) => chart.getLastMessage('drawn').panes;
const getCursorTimes = (chart) => chart.getLastMessage('viewChanged').view.cursorTimesS;
const convertYToValue = ({ valueRange, top, height }, y) => valueRange[1] - (getSpan(valueRange) * (y - top)) / height;

/** Each finger is `[fromX, fromY, toX, toY]`. */
async function drag(chart, ...fingers) {
  const from = fingers.map(([x, y]) => ({ x, y }));
  const to = fingers.map(([, , x, y]) => ({ x, y }));
  await moveFingers(chart.page, from, to);
  await chart.waitUntilIdle();
}

const pinchHorizontally = (chart) => drag(chart, [160, 100, 80, 100], [240, 100, 320, 100]);
const pinchDiagonally = (chart) => drag(chart, [170, 80, 100, 50], [230, 140, 300, 170]);

/** Returns whether a pixel within 1.5 CSS pixels of the point has exactly `color`. */
function hasColorAt(chart, x, y, color) {
  return chart.page.evaluate(
    ([x, y, color]) => {
      const context = document.querySelector('canvas').getContext('2d');
      const { data } = context.getImageData(3 * x - 4, 3 * y - 4, 9, 9);
      const expected = Number.parseInt(`${color.slice(1)}ff`, 16);
      const pixels = new DataView(data.buffer);
      return Array.from({ length: 81 }, (_, index) => pixels.getUint32(4 * index)).includes(expected);
    },
    [x, y, color],
  );
}

/** Shows one current of 10 A, after `editValues` has changed it. Returns a function that looks for its trace. */
async function showCurrent(chart, sampleCount, editValues, overrides = {}) {
  const values = new Float64Array(sampleCount).fill(10);
  editValues(values);
  const timesS = values.map((_, index) => index);
  const channels = [{ name: 'IA', unit: 'A', values }];
  await chart.show({ recording: { ...RECORDING, timesS, channels, ratedCurrentA: null, ...overrides } });
  const [pane] = getPanes(chart);
  return (timeS, value) =>
    hasColorAt(chart, convertTimeToX(pane, timeS), convertValueToY(pane, value), PAGE_COLORS.phaseA);
}

test.describe('zoom', () => {
  test.beforeEach(({ chart }) => chart.show({ recording: RECORDING }));

  test('acceptance check 10: a pinch zooms both axes, and a reset returns them to the full range', async ({
    chart,
  }) => {
    const fullPanes = getPanes(chart);
    await pinchDiagonally(chart);
    expect(getSpan(getPanes(chart)[0].timeRangeS)).toBeLessThan(getSpan(fullPanes[0].timeRangeS) / 3);
    expect(getSpan(getPanes(chart)[0].valueRange)).toBeLessThan(getSpan(fullPanes[0].valueRange) / 1.9);

    await chart.sendMessage({ type: 'setView', view: { zoom: null, cursorTimesS: [] } });

    expect(getPanes(chart)).toEqual(fullPanes);
  });

  test('keeps the data under both fingers during a pinch', async ({ chart }) => {
    const [before] = getPanes(chart);

    await pinchDiagonally(chart);

    const [after] = getPanes(chart);
    expect(convertTimeToX(after, convertXToTime(before, 170))).toBeCloseTo(100, 1);
    expect(convertTimeToX(after, convertXToTime(before, 230))).toBeCloseTo(300, 1);
    expect(convertValueToY(after, convertYToValue(before, 80))).toBeCloseTo(50, 1);
    expect(convertValueToY(after, convertYToValue(before, 140))).toBeCloseTo(170, 1);
  });

  test('a horizontal pinch zooms only the time axis, in every pane', async ({ chart }) => {
    const before = getPanes(chart);

    await pinchHorizontally(chart);

    for (const [index, pane] of getPanes(chart).entries()) {
      expect(getSpan(pane.timeRangeS)).toBeCloseTo(getSpan(before[index].timeRangeS) / 3);
      expect(pane.valueRange).toEqual(before[index].valueRange);
    }
  });

  test('a vertical pinch zooms only the value axis of its pane', async ({ chart }) => {
    const [before, ...otherPanes] = getPanes(chart);

    await drag(chart, [200, 80, 200, 50], [200, 140, 200, 170]);

    expect(getSpan(getPanes(chart)[0].valueRange)).toBeCloseTo(getSpan(before.valueRange) / 2);
    expect(getPanes(chart).slice(1)).toEqual(otherPanes);
  });

  test('keeps the data under one finger during a pan', async ({ chart }) => {
    await pinchDiagonally(chart);
    const [before] = getPanes(chart);

    await drag(chart, [200, 100, 140, 120]);

    const [after] = getPanes(chart);
    expect(convertTimeToX(after, convertXToTime(before, 200))).toBeCloseTo(140, 1);
    expect(convertValueToY(after, convertYToValue(before, 100))).toBeCloseTo(120, 1);
  });

  test('stops a pan at the start of the recording', async ({ chart }) => {
    await pinchHorizontally(chart);

    await drag(chart, [20, 100, 380, 100]);

    expect(getPanes(chart)[0].timeRangeS[0]).toBe(0);
  });

  test('a double tap resets the zoom and places no cursor', async ({ chart }) => {
    await pinchDiagonally(chart);

    await doubleTap(chart.page, { x: 200, y: 100 });
    await chart.waitUntilIdle();

    expect(chart.getLastMessage('viewChanged').view).toEqual({ zoom: null, cursorTimesS: [] });
  });
});

test.describe('cursors', () => {
  test.beforeEach(({ chart }) => chart.show({ recording: sliceRecording(RECORDING, 0, 30) }));

  test('a tap places the cursor on the nearest sample', async ({ chart }) => {
    await chart.page.touchscreen.tap(convertTimeToX(getPanes(chart)[0], 1.22), 100);
    await chart.waitUntilIdle();

    expect(getCursorTimes(chart)).toEqual([1.2]);
  });

  test('a drag on the second cursor moves it and does not pan', async ({ chart }) => {
    const zoom = { timeRangeS: [1, 2], valueRanges: {} };
    await chart.sendMessage({ type: 'setView', view: { zoom, cursorTimesS: [1.2, 1.5] } });
    const [pane] = getPanes(chart);

    await drag(chart, [convertTimeToX(pane, 1.5) + 10, 100, convertTimeToX(pane, 1.8), 100]);

    expect(chart.getLastMessage('viewChanged').view).toEqual({ zoom, cursorTimesS: [1.2, 1.8] });
  });
});

test.describe('live', () => {
  test.beforeEach(({ chart }) => chart.show({ recording: sliceRecording(RECORDING, 0, 1001), live: LIVE }));

  test('follows the newest sample', async ({ chart }) => {
    await chart.show({ recording: sliceRecording(RECORDING, 500, 2001), live: LIVE });

    expect(getPanes(chart)[0].timeRangeS).toEqual([50, 200]);
  });

  test('shows the last 10 minutes of a longer recording', async ({ chart }) => {
    await chart.show({ recording: createMotorRecording(7001), live: LIVE });

    await expect.poll(() => getPanes(chart)[0].timeRangeS).toEqual([100, 700]);
  });

  test('holds every axis still after a pinch', async ({ chart }) => {
    await pinchHorizontally(chart);
    const zoomedPanes = getPanes(chart);

    await chart.show({ recording: sliceRecording(RECORDING, 100, 3000), live: LIVE });

    expect(getPanes(chart)).toEqual(zoomedPanes);
  });
});

test.describe('drawing', () => {
  test('shows a one-sample dip among 60,000 samples, also on the trip marker', async ({ chart }) => {
    const trip = { timeS: 31_234, cause: 'phase_loss' };

    const hasTrace = await showCurrent(chart, 60_000, (values) => (values[31_234] = 2), { trip });

    expect(await hasTrace(31_234, 2.1)).toBe(true);
  });

  test('leaves a gap, with no line and no zero, for missing samples', async ({ chart }) => {
    const hasTrace = await showCurrent(chart, 100, (values) => values.fill(NaN, 40, 60));

    expect([await hasTrace(30, 10), await hasTrace(50, 10), await hasTrace(50, 0)]).toEqual([true, false, false]);
  });

  test('shows a single sample between two gaps', async ({ chart }) => {
    const hasTrace = await showCurrent(chart, 100, (values) => values.fill(NaN, 40, 60).fill(5, 50, 51));

    expect(await hasTrace(50, 5)).toBe(true);
  });

  test('draws an over-range sample at the top of its pane', async ({ chart }) => {
    const hasTrace = await showCurrent(chart, 100, (values) => values.fill(Infinity, 40, 60));

    expect(await hasTrace(50, getPanes(chart)[0].valueRange[1])).toBe(true);
  });

  test('leaves nothing of a removed pane, marker or cursor', async ({ chart }) => {
    const recording = { ...RECORDING, channels: RECORDING.channels.slice(0, 3) };
    await chart.show({ recording });
    const expectedImage = await chart.page.screenshot();
    await chart.show({ recording: RECORDING });
    await chart.show({
      recording: { ...recording, trip: { timeS: 100, cause: 'jam' } },
      shadedInterval: { startS: 9, endS: 99 },
    });
    await chart.sendMessage({ type: 'setView', view: { zoom: null, cursorTimesS: [50, 80] } });

    await chart.show({ recording: { ...recording, channels: [...recording.channels] } });
    await chart.sendMessage({ type: 'setView', view: { zoom: null, cursorTimesS: [] } });

    expect((await chart.page.screenshot()).equals(expectedImage)).toBe(true);
  });

  test('fits the panes to a new size', async ({ chart }) => {
    await chart.show({ recording: RECORDING });

    await chart.page.setViewportSize({ width: 800, height: 300 });

    await expect.poll(() => getPanes(chart)[0].width).toBeGreaterThan(700);
  });

  test('draws markup in a channel name as literal text', async ({ chart }) => {
    const name = '<img src=x> {a|b}';
    await chart.page.evaluate(() => {
      window.drawnTexts = [];
      CanvasRenderingContext2D.prototype.fillText = (text) => window.drawnTexts.push(text);
    });

    await chart.show({ recording: { ...RECORDING, channels: [{ ...RECORDING.channels[0], name, unit: 'm' }] } });

    expect(await chart.page.evaluate(() => window.drawnTexts)).toContain(`${name}, m`);
  });
});

test('exports the drawing as a PNG at three times its size', async ({ chart }) => {
  await chart.show({ recording: RECORDING });

  await chart.sendMessage({ type: 'exportImage' });

  const png = Buffer.from(chart.getLastMessage('image').image.dataUrl.replace('data:image/png;base64,', ''), 'base64');
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1170, 1500]);
});

test('exports a current live chart like a stale one, with no "Now" label', async ({ chart }) => {
  await chart.show({ recording: RECORDING, live: LIVE });
  async function exportLiveChart(isStale: boolean) {
    await chart.configure({ recording: RECORDING, live: { isStale } });
    await chart.sendMessage({ type: 'exportImage' });
    return chart.getLastMessage('image').image.dataUrl;
  }

  expect(await exportLiveChart(false)).toBe(await exportLiveChart(true));
});

test('receives a message on window, as on iOS', async ({ chart }) => {
  await chart.show({ recording: RECORDING });
  const message = { type: 'setView', view: { zoom: { timeRangeS: [1, 2], valueRanges: {} }, cursorTimesS: [] } };

  await chart.page.evaluate(
    (data) => window.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(message),
  );

  await expect.poll(() => getPanes(chart)[0].timeRangeS).toEqual([1, 2]);
});

test('blocks a request by its content security policy', async ({ chart }) => {
  const directive = await chart.page.evaluate(
    () =>
      new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        // The driver answers this URL itself, so nothing would leave the browser if the policy were missing.
        new Image().src = location.href;
      }),
  );

  expect(directive).toBe('img-src');
});
