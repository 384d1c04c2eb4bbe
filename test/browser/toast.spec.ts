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

const CLOCK_STEP_MS = 250;
const ERROR_VISIBILITY_TIME_MS = 7000;

/** Leaves the page's clock paused, so that the toast cannot expire during a measurement. */
async function showErrorToast(page: Page) {
  await runOnSimulator(page, ({ device }) => device.refuseNextRequest('control', 'unknown_command'));
  await pressButton(page, 'Stop Well 3 pump');
  await getSheetButton(page, 'Stop').click({ trial: true });
  await pauseClock(page);
  await pressSheetButton(page, 'Stop');
  await expect(async () => {
    await page.clock.runFor(CLOCK_STEP_MS);
    expect(await page.getByRole('dialog').count()).toBe(0);
    expect(await page.getByText('Stop refused').count()).toBe(1);
  }).toPass();
  // The toast's height reaches the layout through a timer.
  await page.getByText('Stop refused').click({ trial: true });
  await page.clock.runFor(CLOCK_STEP_MS);
}

/** Scrolls to the end of the content that holds `control`, and expects `control` to be clear of the toast. */
async function expectScrollAboveToast(page: Page, control: Locator) {
  const toastBox = await page.getByRole('alert').boundingBox();
  const scrollToEnd = (element: Element) => {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowY === 'auto') parent.scrollTop = parent.scrollHeight;
    }
    return element.getBoundingClientRect().bottom;
  };
  await expect.poll(() => control.evaluate(scrollToEnd)).toBeLessThanOrEqual(toastBox.y);
}

async function expectNoMoveAtExpiry(page: Page, control: Locator) {
  const expectedBox = await control.boundingBox();
  await page.clock.runFor(ERROR_VISIBILITY_TIME_MS);
  await page.clock.resume();
  await page.getByText('Stop refused').waitFor({ state: 'hidden' });
  await control.click({ trial: true });
  expect(await control.boundingBox()).toEqual(expectedBox);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
});

test.describe('Control on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Control');
    await showErrorToast(page);
  });

  test('the last command can be scrolled above a toast', async ({ page }) => {
    await expectScrollAboveToast(page, getButton(page, 'Unblock'));
  });

  test('no command moves when a toast disappears', async ({ page }) => {
    await expectScrollAboveToast(page, getButton(page, 'Unblock'));

    await expectNoMoveAtExpiry(page, getButton(page, 'Block'));
  });
});

test("a trip graph's actions can be scrolled above a toast", async ({ page }) => {
  await runOnSimulator(page, ({ link }) => void (link.preset = 'fast'));
  await openTab(page, 'Graphs');
  await getButton(page, /^Phase loss, /)
    .first()
    .click();
  await getButton(page, 'Export COMTRADE').waitFor({ timeout: 90_000 });

  await showErrorToast(page);

  await expectScrollAboveToast(page, getButton(page, 'Export COMTRADE'));
});

test.describe('the live graph', () => {
  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Graphs');
    await page.getByRole('radio', { name: 'Live' }).click();
    await page.getByText('Latest values').waitFor();
  });

  test('Save does not move when a toast disappears', async ({ page }) => {
    await showErrorToast(page);

    await expectNoMoveAtExpiry(page, getButton(page, 'Save'));
  });

  test('the full-screen controls do not move when a toast disappears', async ({ page }) => {
    await pressButton(page, 'Full screen');
    await page.getByRole('heading', { name: 'Live graph' }).waitFor();
    await showErrorToast(page);

    await expectNoMoveAtExpiry(page, page.getByRole('checkbox', { name: 'Powers' }));
  });
});
