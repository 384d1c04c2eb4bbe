import type { Locator } from '@playwright/test';

import { connectToDevice, expect, getButton, openApp, pressButton, test } from './fixtures';

const VIEWPORT = { width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34 };

test.use({ viewport: VIEWPORT });

test.beforeEach(async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
  await openApp(page);
});

async function expectInSafeArea(control: Locator) {
  await control.click({ trial: true });
  const { y, height } = await control.boundingBox();
  expect(y).toBeGreaterThanOrEqual(INSETS.top);
  expect(y + height).toBeLessThanOrEqual(VIEWPORT.height - INSETS.bottom);
}

test('a footer is above the home indicator', async ({ page }) => {
  await expectInSafeArea(getButton(page, 'Scan'));
});

test('a header is below the status bar', async ({ page }) => {
  await connectToDevice(page);

  await expectInSafeArea(getButton(page, 'Back'));
});

test('the tabs are above the home indicator', async ({ page }) => {
  await connectToDevice(page);

  await expectInSafeArea(page.getByRole('tab', { name: 'Control' }));
});

test("a sheet's buttons are above the home indicator", async ({ page }) => {
  await connectToDevice(page);

  await pressButton(page, 'Stop Well 3 pump');

  await expectInSafeArea(getButton(page, 'Cancel'));
});
