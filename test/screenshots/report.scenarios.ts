import type { Page } from '@playwright/test';

import { openApp, pressButton, runOnSimulator, test } from '../browser/fixtures';
import { createReportHtml, openDeviceReport } from '../browser/reportDriver';
import { GRAPH_CONTENT, LOG_CONTENT, SETTINGS_CONTENT } from '../helpers/fileContents';
import { createStatusContent, CRUSHER } from '../helpers/fileSamples';
import { captureState, INPUT_LAYOUT_NAMES } from './capture';
import { importSamples } from './importSamples';

async function selectAllFiles(page: Page, samplesByFileName) {
  await openApp(page);
  await pressButton(page, 'Saved files');
  await importSamples(page, samplesByFileName);
  await pressButton(page, 'Done');
  await pressButton(page, 'Select files');
  await pressButton(page, 'Select all');
}

test('report: from the device', async ({ page }) => {
  await openDeviceReport(page);
  await captureState(page, 'report-device');

  await page.getByLabel('Site').fill('Mill Lane waterworks, borehole 3');
  await page.getByLabel('Notes').fill('Found the fuse of phase B blown, and its holder loose. Replaced both.');
  await pressButton(page, 'Back');
  await captureState(page, 'report-discard');
  await pressButton(page, 'Stay');

  await runOnSimulator(page, ({ device }) => device.refuseNextRequest('readRecords', 'not_in_this_state'));
  await pressButton(page, 'Create report');
  await page.getByText('Report not created').waitFor();
  await captureState(page, 'report-failed');

  await runOnSimulator(page, ({ link }) => void (link.preset = 'slow'));
  await pressButton(page, 'Retry');
  await page.getByRole('checkbox', { name: 'Phase loss' }).first().scrollIntoViewIfNeeded();
  await page.getByText(/ of .*samples/).waitFor();
  await captureState(page, 'report-downloading');
});

test('report: from files', async ({ page }) => {
  await selectAllFiles(page, {
    'As found.csv': createStatusContent({ at: LOG_CONTENT.events[1].at }),
    'After contactor change.csv': createStatusContent(),
    'As commissioned.csv': SETTINGS_CONTENT,
    'Event log 10 Jan.csv': LOG_CONTENT,
    'Phase loss 10 Jan.csv': GRAPH_CONTENT,
  });
  await captureState(page, 'report-selection');
  await pressButton(page, 'Service report');
  await page.getByText('Files in the report').waitFor();
  await captureState(page, 'report-files', INPUT_LAYOUT_NAMES);

  await createReportHtml(page);
  await page.getByText(/^Saved as/).waitFor();
  await captureState(page, 'report-saved');
});

test('report: files of two devices', async ({ page }) => {
  await selectAllFiles(page, {
    'Pump.csv': createStatusContent(),
    'Crusher.csv': { ...SETTINGS_CONTENT, device: CRUSHER },
  });
  await pressButton(page, 'Service report');
  await page.getByText('These files are from different devices').waitFor();
  await captureState(page, 'report-refused');
});
