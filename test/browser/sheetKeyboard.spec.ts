import type { Page } from '@playwright/test';

import {
  connectToDevice,
  expect,
  getSheetButton,
  openApp,
  openTab,
  pressButton,
  pressSheetButton,
  test,
} from './fixtures';

/** What a keyboard leaves of a 320 × 568 screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 315 };

async function typeWrongPassword(page: Page) {
  await openApp(page);
  await connectToDevice(page, 'Well 4 pump');
  await openTab(page, 'Control');
  await pressButton(page, 'Start with delay');
  await page.getByLabel('Delay', { exact: true }).fill('10');
  await page.getByLabel('Device password').fill('1111');
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
}

test('a sheet keeps the focused field and the confirm button above the keyboard', async ({ page }) => {
  await typeWrongPassword(page);

  await expect(page.getByLabel('Device password')).toBeInViewport({ ratio: 1 });
  await expect(getSheetButton(page, 'Start with delay')).toBeInViewport({ ratio: 1 });
});

test("a sheet shows a field's error above the keyboard", async ({ page }) => {
  await typeWrongPassword(page);

  await pressSheetButton(page, 'Start with delay');

  await expect(page.getByText(/^Wrong password/)).toBeInViewport({ ratio: 1 });
});

test('a confirmation keeps its title and its warning above the keyboard', async ({ page }) => {
  await typeWrongPassword(page);

  await expect(page.getByText('Schedule a start of Well 4 pump?')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^The motor may start when/)).toBeInViewport({ ratio: 1 });
});

test('a review with two risks shows its warning, the password field and Stop without scrolling', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await openTab(page, 'Settings');
  await page.getByRole('searchbox').fill('r');
  for (const [name, text] of Object.entries({ 'Earth fault current': '0', 'Bluetooth power': '-8' })) {
    await pressButton(page, new RegExp(`^${name},`));
    await page.getByLabel('New value').fill(text);
    await pressButton(page, 'Set');
  }

  await pressButton(page, 'Write to device');
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(page.getByLabel('Device password')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^This switches a protection off/)).toBeInViewport({ ratio: 1 });
  await expect(getSheetButton(page, 'Stop Well 3 pump')).toBeInViewport({ ratio: 1 });
});

test("a confirmation with a warning shows the device's serial number in landscape", async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await openTab(page, 'Control');
  await page.setViewportSize({ width: 844, height: 390 });

  await pressButton(page, 'Block');

  await expect(page.getByText(/^Serial /)).toBeInViewport({ ratio: 1 });
});
