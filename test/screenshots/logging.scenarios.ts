import type { Page } from '@playwright/test';

import { DEFAULT_PASSWORD } from '../../dev/simulator/deviceConfig';
import {
  connectToDevice,
  getButton,
  openApp,
  openTab,
  pressButton,
  pressSheetButton,
  runOnSimulator,
  test,
} from '../browser/fixtures';
import { captureFrozenState, captureState, INPUT_LAYOUT_NAMES } from './capture';
import { LONG_DEVICE_NAME, replaceDevice } from './replaceDevice';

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
  await captureState(page, 'logging-interval-invalid', INPUT_LAYOUT_NAMES);
  await page.getByLabel('Time between records').fill('10');
  await pressButton(page, 'Done');
  await page.getByRole('switch', { name: 'Powers' }).first().click();
  await captureState(page, 'logging-edits');

  await pressButton(page, 'Start recording');
  await captureState(page, 'logging-start', INPUT_LAYOUT_NAMES);
  await page.getByLabel('Device password').fill(DEFAULT_PASSWORD);
  await pressSheetButton(page, 'Start recording');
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

test('logging: write, stop and unknown outcome', async ({ page }) => {
  await openLogging(page);
  await page.getByRole('switch', { name: 'Powers' }).first().click();
  await pressButton(page, 'Write to device');
  await captureState(page, 'logging-write');
  await page.getByLabel('Device password').fill(DEFAULT_PASSWORD);
  await pressButton(page, 'Write');
  await page.getByText('Logging parameters written').waitFor();

  await runOnSimulator(page, ({ device }) => {
    device.requestReceived.subscribe(({ command }) => command === 'startLogging' && device.setInRange(false));
  });
  await pressButton(page, 'Start recording');
  await pressSheetButton(page, 'Start recording');
  await getButton(page, 'Reconnect').waitFor({ timeout: 60_000 });
  await page.getByText('Recording state unknown').scrollIntoViewIfNeeded();
  await captureState(page, 'logging-unknown');

  await runOnSimulator(page, ({ device }) => device.setInRange(true));
  await pressButton(page, 'Reconnect');
  await pressButton(page, 'Stop recording');
  await captureState(page, 'logging-stop');
});

test('logging: loading, and no link before the first read', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
  await runOnSimulator(page, ({ device }) => device.setInRange(false));
  await openTab(page, 'Logging');
  await captureFrozenState(page, 'logging-loading');

  await page.getByText('Logging state unknown').waitFor();
  await captureFrozenState(page, 'logging-unread');
});

test('logging: long name and largest values', async ({ page }) => {
  await openApp(page);
  await replaceDevice(page, { name: LONG_DEVICE_NAME, loggerCapacity: 100_000, loggerRecordCount: 100_000 });
  await connectToDevice(page, LONG_DEVICE_NAME);
  await openTab(page, 'Logging');
  await pressButton(page, /^Interval/);
  await page.getByLabel('Time between records').fill('3600');
  await pressButton(page, 'Done');
  await getButton(page, 'Stop recording').scrollIntoViewIfNeeded();
  await captureState(page, 'logging-largest');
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
  await page.getByText('Logging state not read').waitFor();
  await captureState(page, 'logging-read-failed');
});
