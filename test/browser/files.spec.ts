import { connectToDevice, expect, getButton, openApp, pressButton, test } from './fixtures';

test('a shared status file opens in another instance of the app', async ({ page }, testInfo) => {
  await openApp(page);
  await connectToDevice(page);
  await pressButton(page, 'Save status');
  await page.getByText('Saved to files').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Saved files');
  await pressButton(page, /^Actions for Status/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  const path = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(path);

  await openApp(page);
  await pressButton(page, 'Saved files');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Import')]);
  await chooser.setFiles(path);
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
