import type { Page } from '@playwright/test';

import { connectToDevice, getButton, openApp, openTab, pressButton, runOnSimulator, test } from '../browser/fixtures';
import { LOG_CONTENT } from '../helpers/fileContents';
import { captureFrozenState, captureState, INPUT_LAYOUT_NAMES } from './capture';
import { importSamples } from './importSamples';
import { replaceDevice } from './replaceDevice';

function selectFilter(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function openLogsAfterTrip(page: Page) {
  await openApp(page);
  await runOnSimulator(page, ({ device }) => device.tripOvernight());
  await connectToDevice(page);
  await openTab(page, 'Logs');
  await getButton(page, 'Save to file').waitFor();
}

test('logs: list and events', async ({ page }) => {
  await openLogsAfterTrip(page);
  await captureState(page, 'logs-list');

  await getButton(page, /^Trip: /)
    .first()
    .click();
  await captureState(page, 'logs-trip-event');
  await pressButton(page, 'Close');

  await selectFilter(page, 'Settings');
  await getButton(page, / changed, /)
    .first()
    .click();
  await captureState(page, 'logs-setting-event');
});

test('logs: trip summary, save and viewer', async ({ page }) => {
  await openLogsAfterTrip(page);
  await selectFilter(page, 'Trips');
  await captureState(page, 'logs-trip-summary');
  await pressButton(page, 'Save to file');
  await captureState(page, 'logs-save-filtered');

  await pressButton(page, /^Filtered: /);
  await page.getByText('Saved to files').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Saved files');
  await pressButton(page, /^Event log/);
  await page.getByText('Saved with a filter').waitFor();
  await page.getByText('Saved to files').waitFor({ state: 'hidden' });
  await captureState(page, 'logs-viewer');
});

test('logs: loading, downloading, cancelled, failed and paused', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
  await runOnSimulator(page, ({ link, device }) => {
    link.preset = 'slow';
    for (let count = 0; count < 1500; count++) device.setSetting('ratedCurrent', 141 - (count % 2));
    device.executeControl('stop');
    device.executeControl('start');
  });
  await openTab(page, 'Logs');
  await captureFrozenState(page, 'logs-loading');

  await page.getByText(/left$/).waitFor();
  await captureFrozenState(page, 'logs-downloading');

  await pressButton(page, 'Cancel download');
  await captureState(page, 'logs-cancelled');

  await runOnSimulator(page, ({ device }) =>
    device.requestReceived.subscribe(() => device.refuseNextRequest('readRecords', 'not_in_this_state')),
  );
  await pressButton(page, 'Continue download');
  await page.getByText('Download failed').waitFor();
  await captureState(page, 'logs-failed');

  await runOnSimulator(page, ({ link, device }) => {
    device.setInRange(false);
    link.dropConnection();
  });
  await pressButton(page, 'Retry');
  await page.getByText('Download paused').waitFor();
  await captureFrozenState(page, 'logs-paused');
});

test('logs: empty, missing events and link lost', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await replaceDevice(page, { eventCount: 0, tripRecordCount: 0 });
  await connectToDevice(page);
  await openTab(page, 'Logs');
  await page.getByText('No events to save').waitFor();
  await captureState(page, 'logs-empty');

  await runOnSimulator(page, ({ device }) => device.executeControl('stop'));
  await getButton(page, /^Stop command/).waitFor();
  await runOnSimulator(page, ({ link, device }) => {
    link.preset = 'fast';
    for (let count = 0; count < 2100; count++) device.setSetting('ratedCurrent', 141 - (count % 2));
  });
  await page.getByText(/^2\s?001\sevents/).waitFor({ timeout: 60_000 });
  await captureState(page, 'logs-missing');

  await runOnSimulator(page, ({ link, device }) => {
    device.setInRange(false);
    link.dropConnection();
  });
  await captureFrozenState(page, 'logs-link-lost');
});

test('logs: viewer with missing events, large values and an unknown event', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Saved files');
  await importSamples(page, { 'Event log.csv': { ...LOG_CONTENT, events: LOG_CONTENT.events.toSpliced(1, 1) } });
  await pressButton(page, 'Done');
  await pressButton(page, 'Event log');
  await page.getByText('Some events are missing').waitFor();
  await captureState(page, 'logs-viewer-missing');
});

test('logs: wrong clock and overwritten events', async ({ page }) => {
  await openApp(page);
  await runOnSimulator(page, ({ link, device }) => {
    link.preset = 'fast';
    for (let count = 0; count < 2100; count++) device.setSetting('ratedCurrent', 141 - (count % 2));
    device.setClockOffset(-3_900_000);
  });
  await connectToDevice(page);
  await openTab(page, 'Logs');
  await getButton(page, 'Save to file').waitFor();
  await captureState(page, 'logs-clock');

  await pressButton(page, 'Set clock');
  await captureState(page, 'logs-set-clock', INPUT_LAYOUT_NAMES);
  await pressButton(page, 'Cancel');

  await selectFilter(page, 'Power');
  await captureState(page, 'logs-empty-filter');
});
