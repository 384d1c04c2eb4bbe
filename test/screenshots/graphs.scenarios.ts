import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { connectToDevice, getButton, openApp, openTab, pressButton, runOnSimulator, test } from '../browser/fixtures';
import { createGraphContent, CRUSHER, serializeSamples } from '../helpers/fileSamples';
import { createMotorRecording } from '../helpers/motorRecording';
import { captureFrozenState, captureState } from './capture';

async function waitForChart(page: Page) {
  await page.locator('[role=img][aria-busy=false]').waitFor({ timeout: 60_000 });
}

async function setLinkPreset(page: Page, preset: string) {
  await runOnSimulator(page, ({ link }, name) => void (link.preset = name), preset);
}

async function openLiveGraph(page: Page) {
  await openTab(page, 'Graphs');
  await page.getByRole('radio', { name: 'Live' }).click();
}

function createWaveformRecording() {
  const timesS = Float64Array.from({ length: 800 }, (_, index) => index / 2000);
  const channels = ['IA', 'IB', 'IC', 'UA', 'UB', 'UC'].map((name, index) => ({
    name,
    unit: index < 3 ? 'A' : 'V',
    values: timesS.map((timeS) => (index < 3 ? 17 : 325) * Math.sin(2 * Math.PI * (50 * timeS - index / 3))),
  }));
  return { ...createMotorRecording(0), timesS, channels, waveformFrequencyHz: 50 };
}

test('graphs: a trip', async ({ page }) => {
  await openApp(page);
  await setLinkPreset(page, 'fast');
  await runOnSimulator(page, ({ device }) => device.tripOvernight());
  await connectToDevice(page);
  await captureState(page, 'graphs-link-on-readings');
  await openTab(page, 'Control');
  await captureState(page, 'graphs-link-on-control');

  await openTab(page, 'Graphs');
  await getButton(page, /^Phase loss, /)
    .first()
    .waitFor();
  await captureState(page, 'graphs-trip-list');

  await getButton(page, /^Phase loss, /)
    .first()
    .click();
  await waitForChart(page);
  await captureState(page, 'graphs-trip');

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Full screen').waitFor({ state: 'detached' });
  await waitForChart(page);
  await captureState(page, 'graphs-trip-full-screen', ['landscape']);
});

test('graphs: a download, and its failures', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
  await runOnSimulator(page, ({ device }) => device.refuseNextRequest('readRecords', 'not_in_this_state'));
  await openTab(page, 'Graphs');
  await page.getByText('The trips could not be read').waitFor();
  await captureFrozenState(page, 'graphs-trip-list-failed');
  await pressButton(page, 'Retry');

  const tripRow = getButton(page, /^Phase loss, /).first();
  await tripRow.waitFor();
  await runOnSimulator(page, ({ device }) => device.refuseNextRequest('readRecords', 'no_such_record'));
  await tripRow.click();
  await page.getByText('This graph has been overwritten').waitFor();
  await captureState(page, 'graphs-trip-overwritten');
  await pressButton(page, 'Go back');

  await getButton(page, 'Refresh').click({ trial: true });
  await runOnSimulator(page, ({ device }) => device.refuseNextRequest('readRecords', 'not_in_this_state'));
  await tripRow.click();
  await page.getByText('Download failed').waitFor();
  await captureState(page, 'graphs-trip-failed');

  await pressButton(page, 'Retry');
  await page.getByText(/left$/).waitFor();
  await captureFrozenState(page, 'graphs-trip-downloading');

  await runOnSimulator(page, ({ device }) => device.setInRange(false));
  await page.getByText('Download paused').waitFor();
  await captureFrozenState(page, 'graphs-trip-paused');
});

test('graphs: no record of the current trip', async ({ page }) => {
  await openApp(page);
  await connectToDevice(page);
  await runOnSimulator(page, ({ device }) => device.tripOvernight());
  await pressButton(page, 'Open trip graph');
  await page.getByText('No graph of this trip').waitFor();
  await captureState(page, 'graphs-trip-not-recorded');
});

test('graphs: live', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await runOnSimulator(page, ({ device }) => device.executeControl('stop'));
  await connectToDevice(page);
  await runOnSimulator(page, ({ device }) => device.refuseNextRequest('setLive', 'unknown_command'));
  await openLiveGraph(page);
  await page.getByText('No live values').waitFor();
  await captureFrozenState(page, 'graphs-live-failed');

  await pressButton(page, 'Retry');
  await waitForChart(page);
  await page.clock.runFor(8000);
  await runOnSimulator(page, ({ device }) => device.executeControl('start'));
  await page.clock.runFor(12_000);
  await captureState(page, 'graphs-live');

  await pressButton(page, 'Save');
  await page.getByText('Saved to files').waitFor();
  const pngBytes = await page.evaluate(async () => {
    const { fileStorage } = window.devHandle.services;
    return [...(await fileStorage.read((await fileStorage.list()).find((path) => path.endsWith('.png'))))];
  });
  await writeFile('screenshots/graphs-live-picture.png', Uint8Array.from(pngBytes));

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Full screen').waitFor({ state: 'detached' });
  await waitForChart(page);
  await captureState(page, 'graphs-live-full-screen', ['landscape']);
  await page.setViewportSize({ width: 390, height: 844 });

  await runOnSimulator(page, ({ device }) => device.setInRange(false));
  await page
    .getByRole('alert')
    .getByText(/^Reconnecting/)
    .waitFor();
  await captureState(page, 'graphs-live-link-lost');
});

test('graphs: the file viewer', async ({ page }) => {
  const timeOrigin = { epochMs: Date.UTC(2027, 0, 4, 13, 58), utcOffsetMin: 0 };
  const files = await serializeSamples({
    'Trial run.csv': createGraphContent({ ...createMotorRecording(600), device: CRUSHER, timeOrigin }),
    'Feeder relay.csv': createGraphContent(createWaveformRecording()),
  });
  await openApp(page);
  await pressButton(page, 'Saved files');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Import')]);
  await chooser.setFiles(
    files.map(({ fileName, bytes }) => ({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(bytes) })),
  );
  await pressButton(page, 'Done');

  await pressButton(page, 'Trial run');
  await waitForChart(page);
  await captureState(page, 'graphs-viewer');
  await pressButton(page, 'Back');

  await pressButton(page, 'Feeder relay');
  await waitForChart(page);
  await captureState(page, 'graphs-viewer-waveform');
});
