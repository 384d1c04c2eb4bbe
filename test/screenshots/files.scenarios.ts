import type { Page } from '@playwright/test';

import { createPlaceholderPdf } from '../../dev/storage/placeholderPdf';
import { connectToDevice, openApp, pressButton, test } from '../browser/fixtures';
import { GRAPH_CONTENT, LOG_CONTENT, SETTINGS_CONTENT } from '../helpers/fileContents';
import { createGraphContent, createStatusContent, CRUSHER } from '../helpers/fileSamples';
import { createMotorRecording } from '../helpers/motorRecording';
import { captureState, INPUT_LAYOUT_NAMES } from './capture';
import { importSamples } from './importSamples';

const LONG_NAME = 'Borehole pump 3 after replacing the main contactor and fuses';

const EARLIER_SAMPLES = {
  'Trial run.csv': createGraphContent({ ...createMotorRecording(600), device: CRUSHER }),
  'As commissioned.csv': { ...SETTINGS_CONTENT, device: CRUSHER },
  'Service report.pdf': createPlaceholderPdf(),
};

const RECENT_SAMPLES = {
  'After contactor change.csv': createStatusContent(),
  'Event log 10 Jan.csv': LOG_CONTENT,
  'Phase loss 10 Jan 02：14.csv': GRAPH_CONTENT,
};

async function openFiles(page: Page, samplesByFileName) {
  await openApp(page);
  await pressButton(page, 'Saved files');
  await importSamples(page, samplesByFileName);
  await pressButton(page, 'Done');
}

test('files: list, search and selection', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-04T13:58:00') });
  await openFiles(page, EARLIER_SAMPLES);
  await page.clock.fastForward(Date.parse('2027-01-10T09:41:00') - Date.parse('2027-01-04T13:58:00'));
  await importSamples(page, RECENT_SAMPLES);
  await pressButton(page, 'Done');
  await captureState(page, 'files-list');

  await page.getByRole('searchbox').fill('compressor');
  await captureState(page, 'files-no-match', INPUT_LAYOUT_NAMES);
  await pressButton(page, 'Show all files');

  await pressButton(page, 'Select files');
  await page.getByRole('checkbox', { name: 'Event log 10 Jan' }).click();
  await page.getByRole('checkbox', { name: 'After contactor change' }).click();
  await captureState(page, 'files-selection');

  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete');
  await captureState(page, 'files-delete');
  await pressButton(page, 'Cancel');

  // Each slice of the zip appears to take 50 ms, so the writer yields to a timer, which is paused.
  await page.clock.pauseAt(new Date('2027-01-10T10:00:00'));
  await page.evaluate(() => {
    let nowMs = performance.now();
    performance.now = () => (nowMs += 50);
  });
  await pressButton(page, 'Share');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'files-preparing-share');
});

test('files: while connected', async ({ page }) => {
  await openFiles(page, RECENT_SAMPLES);
  await pressButton(page, 'Back');
  await connectToDevice(page);
  await pressButton(page, 'Saved files');
  await captureState(page, 'files-connected');

  await pressButton(page, 'After contactor change');
  await page.getByText(/^As saved on/).waitFor();
  await captureState(page, 'files-viewer-connected');
});

test('files: empty, and import', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Saved files');
  await captureState(page, 'files-empty');

  await page.evaluate(() => {
    const { fileStorage } = window.devHandle.services;
    const write = fileStorage.write.bind(fileStorage);
    const released = new Promise((resolve) => window.addEventListener('release-writes', resolve));
    fileStorage.write = (path, bytes) => released.then(() => write(path, bytes));
  });
  await importSamples(page, {
    'After contactor change.csv': createStatusContent(),
    'contacts.csv': 'Name,Phone\nAda,123\n',
    'From the office.csv': Buffer.from('Time (s),IA (A),Temp (\xb0C)\n0,1,20\n1,2,21\n', 'latin1'),
  });
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'files-importing');

  await page.evaluate(() => window.dispatchEvent(new Event('release-writes')));
  await page.getByRole('heading', { name: /imported$/ }).waitFor();
  await captureState(page, 'files-import-result');

  await pressButton(page, 'Done');
  await pressButton(page, 'From the office');
  await page.getByText(/warnings? about this file/).waitFor();
  await captureState(page, 'files-viewer-warning');
});

test('files: menu, rename and the status viewer', async ({ page }) => {
  await openFiles(page, { [`${LONG_NAME}.csv`]: createStatusContent(), 'Event log.csv': LOG_CONTENT });
  await pressButton(page, LONG_NAME);
  await page.getByText(/^As saved on/).waitFor();
  await captureState(page, 'files-viewer-status');

  await pressButton(page, 'File actions');
  await captureState(page, 'files-menu');

  await pressButton(page, 'Rename');
  await page.getByLabel('File name').fill('EVENT LOG');
  await captureState(page, 'files-rename', INPUT_LAYOUT_NAMES);
});

test('files: loading and unreadable', async ({ page }) => {
  await openFiles(page, RECENT_SAMPLES);
  await page.evaluate(() => {
    window.devHandle.services.fileStorage.read = () =>
      new Promise((resolve) => window.addEventListener('release-reads', () => resolve(new Uint8Array())));
  });
  await pressButton(page, 'After contactor change');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'files-viewer-loading');

  await page.evaluate(() => window.dispatchEvent(new Event('release-reads')));
  await page.getByText('File cannot be read').waitFor();
  await captureState(page, 'files-viewer-unreadable');
});
