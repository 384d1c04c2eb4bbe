import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  connectToDevice,
  getButton,
  openApp,
  openTab,
  pauseClock,
  pressButton,
  runOnSimulator,
  test,
} from '../browser/fixtures';
import { createCfg } from '../helpers/comtradeFixtures';
import { createGraphContent, CRUSHER } from '../helpers/fileSamples';
import { createMotorRecording } from '../helpers/motorRecording';
import { createPhaseLossRecording } from '../helpers/reportData';
import { captureFrozenState, captureState } from './capture';
import { importSamples } from './importSamples';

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

/** Returns the .cfg and .dat texts of 0.4 s at 2 kHz, in which phase B opens halfway. */
function createComtradeFiles(baseName: string) {
  const names = ['IA', 'IB', 'IC', 'UA', 'UB', 'UC'];
  const analog = names.map(
    (name, index) => `${index + 1},${name},${name[1]},,${index < 3 ? 'A' : 'V'},0.1,0,0,-32767,32767,1,1,P`,
  );
  const rows = Array.from({ length: 800 }, (_, rowIndex) => {
    const amplitudes = [...(rowIndex < 400 ? [170, 170, 170] : [295, 0, 295]), 3250, 3250, 3250];
    const values = amplitudes.map(
      (amplitude, index) => amplitude * Math.sin(2 * Math.PI * (rowIndex / 40 - index / 3)),
    );
    return [rowIndex + 1, 500 * rowIndex, ...values.map(Math.round)].join(',');
  });
  return {
    [`${baseName}.cfg`]: createCfg({ analog, rates: ['2000,800'], trigger: '03/02/2024,10:20:30.200000' }),
    [`${baseName}.dat`]: rows.join('\r\n'),
  };
}

async function importFiles(page: Page, samplesByFileName) {
  await openApp(page);
  await pressButton(page, 'Saved files');
  await importSamples(page, samplesByFileName);
  await getButton(page, 'Done').click({ timeout: 60_000 });
}

/** Stops the page's timers once `text` is shown, so that a task that yields stays at that step. */
async function holdTimersAt(page: Page, text: string) {
  await page.evaluate((expectedText) => {
    const { setTimeout } = window;
    let nowMs = performance.now();
    // Every checkpoint is then due.
    performance.now = () => (nowMs += 50);
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === 0 && document.body.textContent.includes(expectedText) ? 0 : setTimeout(callback, delayMs, ...args);
  }, text);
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
  await pressButton(page, 'Show fault');
  await captureState(page, 'graphs-trip-fault');
  await getButton(page, /What to check$/).click();
  await captureState(page, 'graphs-what-to-check', ['phone', 'small', 'large-text', 'tablet', 'landscape']);
  await pressButton(page, 'Close');

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Full screen').waitFor({ state: 'detached' });
  await waitForChart(page);
  await captureState(page, 'graphs-trip-full-screen', ['landscape']);
});

test('graphs: a download, and its failures', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
  // The settings are read with `readRecords` too, and would take the refusal.
  await page.getByText(/of rated$/).waitFor();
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

test('graphs: a loading and an empty trip list', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await connectToDevice(page);
  await runOnSimulator(page, ({ device }) => void (device.firmware.trips = []));
  await pauseClock(page);
  await openTab(page, 'Graphs');
  await captureState(page, 'graphs-trip-list-loading');
  await page.clock.resume();

  await page.getByText('No trip graphs').waitFor();
  await captureState(page, 'graphs-trip-list-empty');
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

  await pauseClock(page);
  await pressButton(page, 'Retry');
  await captureState(page, 'graphs-live-waiting');
  await page.clock.resume();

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
  await page.getByText('Saved to files').waitFor({ state: 'hidden' });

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
  await importFiles(page, {
    'Trial run.csv': createGraphContent({ ...createMotorRecording(600), device: CRUSHER, timeOrigin }),
    'Night trip.csv': createGraphContent({ ...createPhaseLossRecording(), trip: { timeS: 13, cause: 'overload' } }),
  });

  await pressButton(page, 'Trial run');
  await waitForChart(page);
  await captureState(page, 'graphs-viewer');
  await page.getByRole('checkbox', { name: 'Powers' }).click();
  await captureState(page, 'graphs-three-panes');
  await page.getByRole('checkbox', { name: 'Powers' }).click();
  await pressButton(page, 'Choose channels');
  await captureState(page, 'graphs-channels');
  await pressButton(page, 'Done');
  await page.getByRole('switch', { name: 'Second cursor' }).click();
  await captureState(page, 'graphs-two-cursors');
  await pressButton(page, 'Back');

  await pressButton(page, 'Night trip');
  await waitForChart(page);
  await captureState(page, 'graphs-viewer-other-cause');
});

test('graphs: a COMTRADE waveform, and its export', async ({ page }) => {
  await importFiles(page, createComtradeFiles('Feeder relay'));
  await pressButton(page, 'Feeder relay');
  await waitForChart(page);
  await captureState(page, 'graphs-viewer-waveform');
  await page.getByRole('radio', { name: 'RMS' }).click();
  await captureState(page, 'graphs-viewer-rms');

  await holdTimersAt(page, 'Exporting COMTRADE');
  await pressButton(page, 'Export COMTRADE');
  await page.getByText('Exporting COMTRADE').waitFor();
  await captureState(page, 'graphs-exporting');
});

test('graphs: checking a long recording', async ({ page }) => {
  await importFiles(page, { 'Week.csv': createGraphContent(createMotorRecording(31_000)) });
  await holdTimersAt(page, 'Checking the graph');
  await pressButton(page, 'Week');
  await page.getByText('Checking the graph').waitFor({ timeout: 60_000 });
  await captureState(page, 'graphs-checking');
});
