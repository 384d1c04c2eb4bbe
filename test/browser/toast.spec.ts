import type { Locator, Page } from '@playwright/test';

import { connectToDevice, expect, getButton, openApp, openTab, pressButton, runOnSimulator, test } from './fixtures';

async function showErrorToast(page: Page) {
  await runOnSimulator(page, ({ device }) => device.refuseNextRequest('control', 'unknown_command'));
  await pressButton(page, 'Stop Well 3 pump');
  await pressButton(page, 'Stop');
  await page.getByText('Stop refused').click({ trial: true });
}

/** Returns the box of `control` while the toast is visible, and after it has expired. */
async function getBoxesAroundExpiry(page: Page, control: Locator) {
  await control.click({ trial: true });
  const boxBefore = await control.boundingBox();
  await page.getByText('Stop refused').waitFor({ state: 'hidden' });
  return { boxBefore, boxAfter: await control.boundingBox() };
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
});

test.describe('Control on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Control');
    await showErrorToast(page);
    await getButton(page, 'Block').hover();
    await page.mouse.wheel(0, 1000);
  });

  test('the last command can be scrolled above a toast', async ({ page }) => {
    const toastBox = await page.getByRole('alert').boundingBox();

    await expect
      .poll(async () => getButton(page, 'Unblock').evaluate((row) => row.getBoundingClientRect().bottom))
      .toBeLessThanOrEqual(toastBox.y);
  });

  test('no command moves when a toast disappears', async ({ page }) => {
    const { boxBefore, boxAfter } = await getBoxesAroundExpiry(page, getButton(page, 'Block'));

    expect(boxAfter).toEqual(boxBefore);
  });
});

test.describe('the live graph', () => {
  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Graphs');
    await page.getByRole('radio', { name: 'Live' }).click();
    await page.getByText('Latest values').waitFor();
  });

  test('Save does not move when a toast disappears', async ({ page }) => {
    await showErrorToast(page);

    const { boxBefore, boxAfter } = await getBoxesAroundExpiry(page, getButton(page, 'Save'));

    expect(boxAfter).toEqual(boxBefore);
  });

  test('the full-screen controls do not move when a toast disappears', async ({ page }) => {
    await pressButton(page, 'Full screen');
    await showErrorToast(page);

    const { boxBefore, boxAfter } = await getBoxesAroundExpiry(page, page.getByRole('checkbox', { name: 'Powers' }));

    expect(boxAfter).toEqual(boxBefore);
  });
});
