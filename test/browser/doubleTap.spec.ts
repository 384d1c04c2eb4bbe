import type { Locator, Page } from '@playwright/test';

import {
  connectToDevice,
  expect,
  getButton,
  getSheetButton,
  openApp,
  openTab,
  pauseClock,
  pressButton,
  pressSheetButton,
  runOnSimulator,
  test,
} from './fixtures';

const TAP_INTERVAL_MS = 250;
const COMMAND_DELIVERY_MS = 2000;

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
});

/** Taps the bottom right of `target` twice, with the page's clock paused so that the interval is exact. */
async function doubleTap(page: Page, target: Locator) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await pauseClock(page);
  await page.mouse.click(x + 0.8 * width, y + height - 2);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.getByRole('dialog').first().waitFor();
  await page.mouse.click(x + 0.8 * width, y + height - 2);
  await page.clock.runFor(COMMAND_DELIVERY_MS);
  await page.clock.resume();
}

test("a double tap on a command's row does not confirm the command", async ({ page }) => {
  await openTab(page, 'Control');
  await getButton(page, 'Block').evaluate((row) => row.scrollIntoView({ block: 'end' }));

  await doubleTap(page, getButton(page, 'Block'));

  expect(await runOnSimulator(page, ({ device }) => device.controlRequests)).toEqual([]);
});

test("a double tap on the header's Stop leaves its confirmation open", async ({ page }) => {
  await doubleTap(page, getButton(page, 'Stop Well 3 pump'));

  await expect(page.getByRole('dialog', { name: 'Stop Well 3 pump?' })).toBeVisible();
});

test('a later tap on the backdrop closes a sheet', async ({ page }) => {
  await pressButton(page, 'Stop Well 3 pump');

  await getButton(page, 'Dismiss').click({ position: { x: 160, y: 20 } });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test("a double tap on Stop's confirmation does not confirm the sheet below", async ({ page }) => {
  await openTab(page, 'Control');
  await pressButton(page, 'Block');
  await pressSheetButton(page, 'Stop Well 3 pump');

  await doubleTap(page, getSheetButton(page, 'Stop'));

  expect(await runOnSimulator(page, ({ device }) => device.controlRequests.map(({ action }) => action))).toEqual([
    'stop',
  ]);
});
