import type { Page } from '@playwright/test';

import { DEFAULT_PASSWORD } from '../../dev/simulator/deviceConfig';
import { connectToDevice, getButton, openApp, openTab, pressButton, runOnSimulator, test } from '../browser/fixtures';
import { serializeSamples } from '../helpers/fileSamples';
import { createSettingsContent } from '../helpers/settingsSamples';
import { captureFrozenState, captureState, INPUT_LAYOUT_NAMES } from './capture';
import { LONG_DEVICE_NAME, replaceDevice } from './replaceDevice';

const FILE_SAMPLES = {
  'Well 1 as commissioned.csv': createSettingsContent({
    settings: { ratedCurrent: 155, tripClass: 20, dryRunDelay: 90, controlSource: 1, modbusAddress: 7 },
    extraSettings: [{ code: 9000, value: 3, min: 0, max: 9 }],
  }),
  'Well 3 backup.csv': createSettingsContent({ name: 'Well 3 pump', serial: '240117' }),
  'Conveyor.csv': createSettingsContent({ type: 'protection', name: 'Conveyor M1' }),
};

async function openSettings(page: Page) {
  await openApp(page);
  await connectToDevice(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Protection').waitFor();
}

async function editNumber(page: Page, name: string, text: string) {
  await pressButton(page, new RegExp(`^${name},`));
  await page.getByLabel('New value').fill(text);
  await pressButton(page, 'Set');
}

async function submitPassword(page: Page, password: string) {
  await page.getByLabel('Device password').fill(password);
  await pressButton(page, 'Write');
}

async function importSamples(page: Page, buttonName: string) {
  const files = await serializeSamples(FILE_SAMPLES);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles(
    files.map(({ fileName, bytes }) => ({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(bytes) })),
  );
  await pressButton(page, 'Done');
}

test('settings: groups, search and editors', async ({ page }) => {
  await openSettings(page);
  await captureState(page, 'settings-groups');
  await page.getByRole('searchbox').fill('torque');
  await captureState(page, 'settings-no-match');
  await page.getByRole('searchbox').fill('delay');
  await captureState(page, 'settings-search');
  await pressButton(page, 'Clear search');

  await pressButton(page, 'Communication');
  await captureState(page, 'settings-communication');
  await pressButton(page, /^Bluetooth power,/);
  await page.getByLabel('New value').fill('9');
  await captureState(page, 'settings-editor-invalid', INPUT_LAYOUT_NAMES);
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Modbus speed,/);
  await captureState(page, 'settings-editor-options');
});

test('settings: Stop from an editor', async ({ page }) => {
  await page.clock.install();
  await openSettings(page);
  await pressButton(page, 'Current');
  await pressButton(page, /^Rated current,/);
  await pressButton(page, 'Stop Well 3 pump');
  await captureState(page, 'settings-editor-confirm-stop');
  await pressButton(page, 'Stop');
  await page.getByText('Stop accepted').waitFor();
  await captureFrozenState(page, 'settings-editor-stopped', INPUT_LAYOUT_NAMES);
});

test('settings: conflict and discard', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Current');
  await editNumber(page, 'Jam current', '7');
  await editNumber(page, 'Short circuit current', '6');
  await captureState(page, 'settings-conflict');
  await pressButton(page, 'Read from device');
  await captureState(page, 'settings-discard');
});

test('settings: read-only firmware', async ({ page }) => {
  await openApp(page);
  await runOnSimulator(page, ({ device }) => void Object.assign(device.config, { protocolVersion: 2 }));
  await connectToDevice(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Protection');
  await captureState(page, 'settings-read-only');
});

test('settings: review and result', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Current');
  await editNumber(page, 'Rated current', '14,5');
  await editNumber(page, 'Current unbalance limit', '25');
  await pressButton(page, 'Write to device');
  await submitPassword(page, '1111');
  await page.getByText(/^Wrong password/).waitFor();
  await captureState(page, 'settings-review', INPUT_LAYOUT_NAMES);

  await runOnSimulator(page, ({ device }) => device.clampNextWrite('currentUnbalanceLimit', 15));
  await submitPassword(page, DEFAULT_PASSWORD);
  await getButton(page, 'Revert').waitFor();
  await captureState(page, 'settings-not-applied');
  await pressButton(page, 'Revert');
  await captureState(page, 'settings-pending');
});

test('settings: warnings and unknown outcome', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('searchbox').fill('r');
  await editNumber(page, 'Earth fault current', '0');
  await editNumber(page, 'Bluetooth power', '-8');
  await pressButton(page, 'Clear search');
  await captureState(page, 'settings-groups-pending');
  await pressButton(page, 'Communication');
  await pressButton(page, 'Write to device');
  await captureState(page, 'settings-review-warnings', INPUT_LAYOUT_NAMES);

  await runOnSimulator(page, ({ device }) => {
    device.requestReceived.subscribe(({ command }) => command === 'writeSettings' && device.setInRange(false));
  });
  await submitPassword(page, DEFAULT_PASSWORD);
  await page.getByText('Outcome unknown').last().waitFor();
  await captureState(page, 'settings-unknown');
});

test('settings: loading and read error', async ({ page }) => {
  await openApp(page);
  await runOnSimulator(page, ({ device }) => {
    device.requestReceived.subscribe(() => device.refuseNextRequest('readRecords', 'not_in_this_state'));
  });
  await connectToDevice(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'settings-error');

  await runOnSimulator(page, ({ faults }) => {
    for (let index = 0; index < 10; index++) faults.loseNextResponse('readRecords');
  });
  await pressButton(page, 'Retry');
  await captureState(page, 'settings-loading');
});

test('settings: long name, largest values and link lost', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await replaceDevice(page, { name: LONG_DEVICE_NAME, settings: { ratedCurrent: { value: 63_000, max: 65_000 } } });
  await connectToDevice(page, LONG_DEVICE_NAME);
  await openTab(page, 'Settings');
  await pressButton(page, 'Current');
  await editNumber(page, 'Rated current', '6500');
  await captureState(page, 'settings-largest');

  await runOnSimulator(page, ({ link, device }) => {
    device.setInRange(false);
    link.dropConnection();
  });
  await captureFrozenState(page, 'settings-link-lost');
});

test('settings: compare with the device', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Compare or apply a file');
  await captureState(page, 'settings-picker-empty');
  await importSamples(page, 'Import a file');
  await captureState(page, 'settings-picker');
  await pressButton(page, 'Conveyor');
  await getButton(page, 'Choose another file').waitFor();
  await captureState(page, 'settings-compare-refused');
  await pressButton(page, 'Choose another file');
  await pressButton(page, 'Well 1 as commissioned');
  await getButton(page, /^Apply/).waitFor();
  await captureState(page, 'settings-compare');

  await pressButton(page, 'Back');
  await pressButton(page, 'Compare or apply a file');
  await pressButton(page, 'Well 3 backup');
  await page.getByText('No differences').waitFor();
  await captureState(page, 'settings-compare-equal');
});

test('settings: file viewer and two files', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Saved files');
  await importSamples(page, 'Import');
  await pressButton(page, 'Well 3 backup');
  await getButton(page, 'Compare with a file').waitFor();
  await captureState(page, 'settings-viewer');
  await pressButton(page, 'Compare with a file');
  await pressButton(page, 'Well 1 as commissioned');
  await page.getByText(/differences$/).waitFor();
  await captureState(page, 'settings-compare-files');
});
