import { connectToDevice, expect, getButton, importFiles, openApp, pressButton, saveDownload, test } from './fixtures';

test('a shared status file opens in another instance of the app', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await pressButton(page, 'Save status');
  await page.getByText('Saved to files').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Saved files');
  await pressButton(page, /^Actions for Status/);
  const path = await saveDownload(page, 'Share');

  await openApp(page);
  await pressButton(page, 'Saved files');
  await importFiles(page, path);
  await pressButton(page, 'Done');
  await getButton(page, /^Status \d+ \w+ \d\d:\d\d$/).click();

  await expect(page.getByText(/^As saved on/)).toBeVisible();
});

test("the preview's print and view capture yield a PDF and a PNG", async ({ page }) => {
  await openApp(page);

  const signatures = await page.evaluate(async () => {
    const { printToPdf, captureView } = window.devHandle.services;
    const files = [await printToPdf('<h1>Report</h1>'), await captureView(document.querySelector('[role=heading]'))];
    return files.map((bytes) => String.fromCharCode(...bytes.subarray(1, 4)));
  });

  expect(signatures).toEqual(['PDF', 'PNG']);
});
