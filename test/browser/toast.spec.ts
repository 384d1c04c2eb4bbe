import { connectToDevice, expect, getButton, openApp, openTab, pressButton, runOnSimulator, test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await runOnSimulator(page, ({ device }) => device.refuseNextRequest('control', 'unknown_command'));
  await openTab(page, 'Control');
  await pressButton(page, 'Stop Well 3 pump');
  await pressButton(page, 'Stop');
  await page.getByText('Stop refused').click({ trial: true });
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
  await getButton(page, 'Block').click({ trial: true });
  const expectedBox = await getButton(page, 'Block').boundingBox();

  await page.getByText('Stop refused').waitFor({ state: 'hidden' });

  expect(await getButton(page, 'Block').boundingBox()).toEqual(expectedBox);
});
