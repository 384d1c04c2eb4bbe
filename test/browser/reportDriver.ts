import type { Page } from '@playwright/test';

import { connectToDevice, expect, getButton, openApp, pressButton, runOnSimulator } from './fixtures';

const DOWNLOAD_TIMEOUT_MS = 90_000;

/** Opens the report form of a pump that tripped overnight, with its trips listed. */
export async function openDeviceReport(page: Page) {
  await openApp(page);
  await runOnSimulator(page, ({ device, link }) => {
    device.tripOvernight();
    link.preset = 'fast';
  });
  await connectToDevice(page);
  await pressButton(page, 'Service report');
  await page.getByRole('checkbox', { name: 'Phase loss' }).first().waitFor();
  await expect(getButton(page, 'Create report')).toBeEnabled();
}

/** Presses "Create report" and returns the HTML that the app prints. */
export async function createReportHtml(page: Page): Promise<string> {
  // The preview's print loads the HTML into a frame.
  await page.evaluate(() => {
    new MutationObserver((records) => {
      for (const node of records.flatMap(({ addedNodes }) => [...addedNodes])) window.printedHtml ??= node.srcdoc;
    }).observe(document.body, { childList: true });
  });
  await Promise.all([
    page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }),
    pressButton(page, 'Create report'),
  ]);
  return page.evaluate(() => window.printedHtml);
}
