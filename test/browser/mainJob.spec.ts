import { connectToDevice, expect, openApp, openTab, pressButton, test } from './fixtures';

test('a technician scans, connects, reads, stops and starts the pump', async ({ page }) => {
  const getState = (label: string) => page.getByLabel(`Device state: ${label}`).filter({ visible: true }).last();
  await openApp(page);

  await connectToDevice(page, 'Well 3 pump');
  await expect(getState('Running')).toBeVisible();
  await expect(page.getByText(/^12\.\d\d\sA$/).first()).toBeVisible();

  await pressButton(page, 'Stop Well 3 pump');
  await pressButton(page, 'Stop');
  await expect(getState('Stopped')).toBeVisible();

  await openTab(page, 'Control');
  await pressButton(page, 'Start');
  await page.getByLabel('Device password').fill('0042');
  await pressButton(page, 'Start');
  await expect(getState('Running')).toBeVisible();
});
