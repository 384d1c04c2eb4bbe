import type { Page } from '@playwright/test';

import type { PaneFrame } from '../../src/chart/messages';
import { connectToDevice, expect, openApp, openTab, pressButton, runOnSimulator, test } from './fixtures';
import { moveFingers } from './touch';

/** Keeps the panes of the chart page's latest drawing in `window.drawnPanes`. */
function recordDrawings(page: Page) {
  return page.evaluate(() =>
    window.addEventListener('message', ({ data, source }) => {
      if (source !== document.querySelector('iframe')?.contentWindow) return;
      const message = JSON.parse(data);
      if (message.type === 'drawn') window.drawnPanes = message.panes;
    }),
  );
}

function getDrawnPanes(page: Page): Promise<PaneFrame[]> {
  return page.evaluate(() => window.drawnPanes ?? []);
}

async function getAxisRanges(page: Page) {
  return (await getDrawnPanes(page)).map(({ timeRangeS, valueRange }) => ({ timeRangeS, valueRange }));
}

function getSpan([min, max]: readonly [number, number]) {
  return max - min;
}

test('acceptance check 10: a pinch zooms both axes of a trip graph, and reset restores them', async ({ page }) => {
  await openApp(page);
  await runOnSimulator(page, ({ link }) => void (link.preset = 'fast'));
  await connectToDevice(page);
  await recordDrawings(page);
  await openTab(page, 'Graphs');
  await page
    .getByRole('button', { name: /^Phase loss, / })
    .first()
    .click();
  await expect.poll(() => getDrawnPanes(page), { timeout: 60_000 }).toHaveLength(2);
  const fullRanges = await getAxisRanges(page);
  expect(fullRanges[0].timeRangeS).toEqual([-59, 0.98]);

  await page.locator('[role=img][aria-busy=false]').waitFor();
  await page.getByTitle('Chart').scrollIntoViewIfNeeded();
  const chartBox = await page.getByTitle('Chart').boundingBox();
  const [{ left, top, width, height }] = await getDrawnPanes(page);
  const center = { x: chartBox.x + left + width / 2, y: chartBox.y + top + height / 2 };
  const getTouchPoints = (offset: number) =>
    [-offset, offset].map((delta) => ({ x: center.x + delta, y: center.y + delta }));
  await moveFingers(page, getTouchPoints(30), getTouchPoints(60));

  for (const axis of ['timeRangeS', 'valueRange'] as const) {
    const getZoomFactor = async () => getSpan(fullRanges[0][axis]) / getSpan((await getAxisRanges(page))[0][axis]);
    await expect.poll(getZoomFactor).toBeCloseTo(2, 1);
  }

  await page.getByRole('button', { name: 'Reset zoom' }).tap();

  await expect.poll(() => getAxisRanges(page)).toEqual(fullRanges);
});

test('a saved live graph holds a PNG of the chart', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await recordDrawings(page);
  await openTab(page, 'Graphs');
  await page.getByRole('radio', { name: 'Live' }).click();
  await expect.poll(() => getDrawnPanes(page), { timeout: 30_000 }).toHaveLength(2);

  await pressButton(page, 'Save');
  // The preview's view capture draws the page again in script, which is slow.
  await page.getByText('Saved to files').waitFor({ timeout: 60_000 });

  const picture = await page.evaluate(async () => {
    const { fileStorage } = window.devHandle.services;
    const path = (await fileStorage.list()).find((candidate) => candidate.endsWith('.png'));
    const { width, height } = await createImageBitmap(new Blob([await fileStorage.read(path)]));
    return { width, height };
  });
  const chartBox = await page.getByTitle('Chart').boundingBox();
  expect(picture.height / picture.width).toBeGreaterThan(chartBox.height / chartBox.width);
});
