import type { Page } from '@playwright/test';

import { DEFAULT_PASSWORD } from '../../dev/simulator/deviceConfig';
import {
  connectToDevice,
  expect,
  expectDeviceState,
  getButton,
  importFiles,
  openApp,
  openTab,
  pressButton,
  pressSheetButton,
  saveDownload,
  test,
} from './fixtures';

/** Covers a download from the device on a slow machine. */
const TRANSFER_TIMEOUT_MS = 90_000;
const TRIP_FINDING = /^Phase B was open for /;

// Job 3 imports the files that jobs 1 and 2 share.
test.describe.configure({ mode: 'serial', timeout: 360_000 });
test.use({ actionTimeout: TRANSFER_TIMEOUT_MS });

const sharedPaths: string[] = [];
let technicianFinding: string;

function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function changeSimulator(page: Page, change: () => Promise<void>) {
  await pressButton(page, 'Open simulator panel');
  await change();
  await pressButton(page, 'Close simulator panel');
}

/** Presses the button, and waits for the toast that names the saved file. */
async function saveFile(page: Page, buttonName: string, expectedName: RegExp) {
  await pressButton(page, buttonName);
  await getText(page, expectedName).waitFor();
}

async function confirmWithPassword(page: Page, buttonName: string) {
  await page.getByLabel('Device password').fill(DEFAULT_PASSWORD);
  await pressSheetButton(page, buttonName);
}

/** Starts the motor on a connection that has accepted the password. */
async function startMotor(page: Page) {
  await openTab(page, 'Control');
  await pressButton(page, 'Start');
  await pressSheetButton(page, 'Start');
  await expectDeviceState(page, 'Running');
}

async function editSetting(page: Page, name: string, text: string) {
  await pressButton(page, new RegExp(`^${name},`));
  await page.getByLabel('New value').fill(text);
  await pressButton(page, 'Set');
}

async function writeSettings(page: Page) {
  await pressButton(page, 'Write to device');
  await confirmWithPassword(page, 'Write');
  await getText(page, 'Confirmed by the device').waitFor();
}

async function shareAllFiles(page: Page) {
  await openTab(page, 'Readings');
  await pressButton(page, 'Saved files');
  await pressButton(page, 'Select files');
  await pressButton(page, 'Select all');
  sharedPaths.push(await saveDownload(page, 'Share'));
}

test('job 1: a technician finds why a pump tripped, saves the evidence, starts it and sends a report', async ({
  page,
}) => {
  await openApp(page);
  await changeSimulator(page, async () => {
    await pressButton(page, 'Trip overnight');
    await page.getByRole('radio', { name: 'Fast' }).click();
  });

  await test.step('find the cause', async () => {
    await connectToDevice(page);
    await expectDeviceState(page, 'Tripped');
    await saveFile(page, 'Save status', /^Status \d/);
    await pressButton(page, 'Open trip graph');
    technicianFinding = await getButton(page, TRIP_FINDING).getAttribute('aria-label');
    await pressButton(page, TRIP_FINDING);
    await expect(page.getByRole('dialog')).toContainText(/fuse/i);
    await pressButton(page, 'Close');
  });

  await test.step('save the evidence', async () => {
    await saveFile(page, 'Save', /^Phase loss \d+ \w+ 02:14$/);
    await pressButton(page, 'Back');
    await openTab(page, 'Logs');
    expect(await saveDownload(page, 'Save to file')).toMatch(/Event log.*\.csv$/);
  });

  await test.step('reset the trip and start the pump', async () => {
    await openTab(page, 'Control');
    await pressButton(page, 'Reset trip');
    await confirmWithPassword(page, 'Reset trip');
    await expectDeviceState(page, 'Stopped');
    await startMotor(page);
  });

  await test.step('send the report and the files', async () => {
    await openTab(page, 'Readings');
    await pressButton(page, 'Service report');
    await page.getByLabel('Site').fill('Mill Lane waterworks');
    await page.getByLabel('Notes').fill('Replaced the fuse of phase B.');
    await page.getByRole('checkbox', { name: 'Phase loss', checked: true }).waitFor();
    expect(await saveDownload(page, 'Create report')).toMatch(/Service report.*\.pdf$/);
    await getText(page, /^Saved as /).waitFor();
    await pressButton(page, 'Back');
    await shareAllFiles(page);
    await expect(getText(page, '4 selected')).toBeVisible();
  });
});

test('job 2: an engineer commissions two panels from one settings file, and records the trial run', async ({
  page,
}) => {
  const settingsFileName = /^Settings \d+ \w+ \d\d:\d\d$/;
  await openApp(page);

  await test.step('set up the first panel and save its settings', async () => {
    await connectToDevice(page, 'Well 3 pump');
    await openTab(page, 'Settings');
    await pressButton(page, 'Current');
    await editSetting(page, 'Rated current', '14,5');
    await editSetting(page, 'Current unbalance limit', '25');
    await writeSettings(page);
    await pressButton(page, 'Back');
    await saveFile(page, 'Save to file', settingsFileName);
    await pressButton(page, 'Back');
  });

  await test.step('apply the file to the second panel', async () => {
    await connectToDevice(page, 'Well 4 pump');
    await pressButton(page, 'Saved files');
    await pressButton(page, settingsFileName);
    await pressButton(page, 'Compare with device');
    await pressButton(page, 'Apply 2 differences');
    await writeSettings(page);
    await expect(getText(page, 'No differences')).toBeVisible();
    await pressButton(page, 'Back');
    await saveFile(page, 'Save to file', /^Settings \d/);
  });

  await test.step('record the trial run', async () => {
    await openTab(page, 'Graphs');
    await page.getByRole('radio', { name: 'Live' }).click();
    await getButton(page, 'Save').click({ trial: true });
    await startMotor(page);
    await openTab(page, 'Readings');
    await getText(page, /^8\d% of rated$/).waitFor();
    await openTab(page, 'Graphs');
    await getText(page, /^12\.\d\d\sA$/)
      .first()
      .waitFor();
    await saveFile(page, 'Save', /^Live graph \d/);
  });

  await shareAllFiles(page);
  await expect(getText(page, '3 selected')).toBeVisible();
});

test('job 3: a reviewer with no device imports those files and reaches the same conclusions', async ({ page }) => {
  await openApp(page);
  await changeSimulator(page, () => page.getByRole('switch', { name: 'Bluetooth off' }).click());
  await pressButton(page, 'Saved files');
  await importFiles(page, sharedPaths);
  await page.getByRole('heading', { name: '7 files imported' }).waitFor();
  await pressButton(page, 'Done');

  await test.step('the trip graph gives the same finding', async () => {
    await pressButton(page, /^Phase loss \d+ \w+ 02:14$/);
    await expect(getButton(page, TRIP_FINDING)).toHaveAccessibleName(technicianFinding, {
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await pressButton(page, 'Back');
  });

  await test.step('the status and the log name the same cause', async () => {
    await pressButton(page, /^Status \d/);
    await expect(page.getByLabel('Saved alarm: Phase loss')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, /^Event log \d/);
    await page.getByRole('radio', { name: 'Trips' }).click();
    await expect(getText(page, /^Last: phase loss, .*02:14/)).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('the trial run shows no fault', async () => {
    await pressButton(page, /^Live graph \d/);
    await expect(getButton(page, /^No motor fault found/)).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('the two panels have the same settings', async () => {
    await getButton(page, /^Settings \d/)
      .filter({ hasText: 'Well 3 pump' })
      .click();
    await pressButton(page, 'Compare with a file');
    await getButton(page, /^Settings \d/)
      .filter({ hasText: 'Well 4 pump' })
      .click();
    await expect(getText(page, 'No differences')).toBeVisible();
  });
});
