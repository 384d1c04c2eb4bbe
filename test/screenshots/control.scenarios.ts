import {
  connectToDevice,
  expect,
  openApp,
  openTab,
  pressButton,
  pressSheetButton,
  runOnSimulator,
  test,
} from '../browser/fixtures';
import { captureFrozenState, captureState, INPUT_LAYOUT_NAMES } from './capture';

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
  await openTab(page, 'Control');
});

test('control commands', async ({ page }) => {
  await captureState(page, 'control-running');
  await pressButton(page, 'Block');
  await captureState(page, 'control-confirm-block');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Stop');
  await captureState(page, 'control-confirm-stop');
  await pressSheetButton(page, 'Stop');
  await page.getByText('Stop accepted').waitFor();
  await captureFrozenState(page, 'control-stopped');
});

test('control delayed start', async ({ page }) => {
  await runOnSimulator(page, ({ device }) => device.executeControl('stop'));
  await pressButton(page, 'Start with delay');
  await page.getByLabel('Delay', { exact: true }).fill('4000');
  await captureState(page, 'control-delay-invalid', INPUT_LAYOUT_NAMES);
  await page.getByLabel('Delay', { exact: true }).fill('600');
  await page.getByLabel('Device password').fill('1111');
  await pressSheetButton(page, 'Start with delay');
  await page.getByText(/^Wrong password/).waitFor();
  await captureState(page, 'control-wrong-password', INPUT_LAYOUT_NAMES);
  await page.getByLabel('Device password').fill('0042');
  await pressSheetButton(page, 'Start with delay');
  await page.getByRole('progressbar').waitFor();
  await page.clock.runFor(4000);
  await captureState(page, 'control-countdown');
  await pressButton(page, 'Back');
  await captureState(page, 'control-leave-warning');
  await pressButton(page, 'Stay');
  await runOnSimulator(page, ({ adapter }) => adapter.setState('off'));
  await page.getByText('Could not reconnect').last().waitFor();
  await captureState(page, 'control-disconnected');
  await page.clock.fastForward(600_000);
  await page
    .getByText(/^The motor may have started/)
    .last()
    .waitFor();
  await captureState(page, 'control-start-overdue');
});

test('control password lock', async ({ page }) => {
  await runOnSimulator(page, ({ device }) => device.executeControl('stop'));
  await pressButton(page, 'Start');
  for (const expectedError of [/2\stries left/, /1\stry left/, /Try again in/]) {
    await page.getByLabel('Device password').fill('1111');
    await pressSheetButton(page, 'Start');
    await page.getByText(expectedError).waitFor();
  }
  await captureFrozenState(page, 'control-password-locked', INPUT_LAYOUT_NAMES);
});

test('control problems', async ({ page }) => {
  await runOnSimulator(page, ({ faults }) => faults.loseNextResponse('control'));
  await pressButton(page, 'Block');
  await pressSheetButton(page, 'Block');
  await page
    .getByText(/the device reported/)
    .last()
    .waitFor();
  await captureFrozenState(page, 'control-unknown-outcome');
  await pressButton(page, 'OK');
  await runOnSimulator(page, ({ device }) => {
    device.executeControl('unblock');
    device.tripOvernight();
  });
  await expect(page.getByText('Tripped', { exact: true }).last()).toBeVisible();
  await page.clock.runFor(8000);
  await captureState(page, 'control-tripped');
  await runOnSimulator(page, ({ faults }) => void (faults.corruptionRate = 1));
  await page.getByText('Communication errors').last().waitFor();
  await captureState(page, 'control-communication-errors');
});
