import type { Page } from '@playwright/test';

import { connectToDevice, expect, getButton, openApp, openTab, runOnSimulator, test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

async function openLiveGraph(page: Page) {
  await openApp(page);
  await connectToDevice(page);
  await openTab(page, 'Graphs');
  await page.getByRole('radio', { name: 'Live' }).click();
  await page.getByText('Latest values').waitFor();
}

test("the live graph's controls need no scrolling", async ({ page }) => {
  await openLiveGraph(page);

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('checkbox', { name: 'Powers' })).toBeInViewport({ ratio: 1 });
});

test('Logging replaces Start recording with Stop recording while the device records', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await openTab(page, 'Logging');
  const recordingButtons = getButton(page, /^(Start|Stop) recording$/);
  await expect(recordingButtons).toHaveText(['Start recording']);

  await runOnSimulator(page, ({ device }) => device.startLogging());

  await expect(recordingButtons).toHaveText(['Stop recording']);
});
