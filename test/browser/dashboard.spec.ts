import { connectToDevice, expect, openApp, runOnSimulator, test } from './fixtures';

const ALARM_RED = 'rgb(212, 43, 51)';

test("an active alarm's chip is red", async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);

  await runOnSimulator(page, ({ device }) => device.setFault('phase_loss'));

  await expect(page.getByLabel('Alarm: Phase loss').locator('..')).toHaveCSS('background-color', ALARM_RED);
});
