import {
  connectToDevice,
  expect,
  expectDeviceState,
  openApp,
  openTab,
  pressButton,
  pressSheetButton,
  test,
} from './fixtures';

test('a technician scans, connects, reads, stops and starts the pump', async ({ page }) => {
  await openApp(page);

  await connectToDevice(page, 'Well 3 pump');
  await expectDeviceState(page, 'Running');
  await expect(page.getByText(/^12\.\d\d\sA$/).first()).toBeVisible();

  await pressButton(page, 'Stop Well 3 pump');
  await pressSheetButton(page, 'Stop');
  await expectDeviceState(page, 'Stopped');

  await openTab(page, 'Control');
  await pressButton(page, 'Start');
  await page.getByLabel('Device password').fill('0042');
  await pressSheetButton(page, 'Start');
  await expectDeviceState(page, 'Running');
});
