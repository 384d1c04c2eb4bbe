import type { Page } from '@playwright/test';

import { DEFAULT_PASSWORD } from '../../dev/simulator/deviceConfig';
import { connectToDevice, getButton, openApp, openTab, pressButton, runOnSimulator, test } from '../browser/fixtures';
import { captureFrozenState, captureState } from './capture';

async function openLogging(page: Page, deviceName?: string) {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page, deviceName);
  await openTab(page, 'Logging');
  await page.getByText(/^720\srecords/).waitFor();
}

test('logging: idle, edits, start, recording and link lost', async ({ page }) => {
  await openLogging(page);
  await captureState(page, 'logging-idle');

  await pressButton(page, /^Interval/);
  await page.getByLabel('Time between records').fill('4000');
  await captureState(page, 'logging-interval-invalid');
  await page.getByLabel('Time between records').fill('10');
  await pressButton(page, 'Done');
  await page.getByRole('switch', { name: 'Powers' }).first().click();
  await captureState(page, 'logging-edits');

  await pressButton(page, 'Start recording');
  await captureState(page, 'logging-start');
  await page.getByLabel('Device password').fill(DEFAULT_PASSWORD);
  await page.getByRole('dialog').getByRole('button', { name: 'Start recording' }).click();
  await page.getByText('Recording started').waitFor();
  await page.getByText('Recording started').waitFor({ state: 'hidden' });
  await getButton(page, 'Stop recording').scrollIntoViewIfNeeded();
  await captureState(page, 'logging-recording');

  await runOnSimulator(page, ({ link, device }) => {
    device.setInRange(false);
    link.dropConnection();
  });
  await captureFrozenState(page, 'logging-link-lost');
});

test('logging: downloading, not saved, saved and erased', async ({ page }) => {
  await openLogging(page);
  await page.evaluate(() => (window.devHandle.services.fileStorage.capacityBytes = 0));
  await pressButton(page, 'Download recording');
  await page.getByText(/left$/).waitFor();
  await captureFrozenState(page, 'logging-downloading');

  await runOnSimulator(page, ({ link }) => (link.preset = 'fast'));
  await page.getByText('Downloaded, but not saved').waitFor();
  await page.getByText('Not saved', { exact: true }).waitFor({ state: 'hidden' });
  await captureState(page, 'logging-not-saved');

  await page.evaluate(() => (window.devHandle.services.fileStorage.capacityBytes = Infinity));
  await pressButton(page, 'Save');
  await page.getByText('Saved to files').waitFor();
  await page.getByText('Saved to files').waitFor({ state: 'hidden' });
  await captureState(page, 'logging-saved');

  await runOnSimulator(page, ({ link }) => (link.preset = 'typical'));
  await pressButton(page, 'Download recording');
  await page.getByText(/left$/).waitFor();
  await runOnSimulator(page, ({ link, device }) => {
    link.dropConnection();
    device.startLogging();
  });
  await page.getByText('Erased during the download').waitFor();
  await captureState(page, 'logging-erased');
});

test('logging: channels not measured, and a failed read', async ({ page }) => {
  await openLogging(page, 'Heater bank');
  await captureState(page, 'logging-not-measured');

  await runOnSimulator(page, ({ devices: [, , device] }) =>
    device.requestReceived.subscribe(() => device.refuseNextRequest('getLogging', 'unknown_command')),
  );
  await page.getByText('Could not read the logging state').waitFor();
  await captureState(page, 'logging-read-failed');
});
