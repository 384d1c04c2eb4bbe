import { screen } from '@testing-library/react-native';

import { createGraphContent, createStatusContent, PNG_BYTES } from '../helpers/fileSamples';
import { advanceTime, pressButton, renderApp, renderConnectedApp, typeText, waitUntil } from '../helpers/renderApp';
import { renderFiles } from '../helpers/renderFiles';

const STATUS_SAMPLE = { 'Before repair.csv': createStatusContent({ deviceState: 'tripped', alarms: ['phase_loss'] }) };

async function openFile(name) {
  await pressButton(name);
  await waitUntil(() => expect(screen.queryByRole('progressbar')).toBeNull());
}

test('acceptance check 11: a saved status opens read-only with no device connected', async () => {
  const { database, fileStorage, unmount } = await renderConnectedApp();
  const liveEnergyLabel = screen.getByLabelText(/^Active energy/).props['aria-label'];
  await pressButton('Save status');
  await waitUntil(() => screen.getByText('Saved to files'));
  unmount();

  await renderApp({ database, fileStorage });
  await pressButton('Saved files');
  await openFile('Status 10 Jan 09:41');

  expect(liveEnergyLabel).toMatch(/\d\skWh/);
  expect(screen.getByLabelText(liveEnergyLabel)).toBeVisible();
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Back',
    'Share file',
    'File actions',
  ]);
});

test("shows a status file's readings, state, alarms, device and site time", async () => {
  await renderFiles(STATUS_SAMPLE);

  await openFile('Before repair');

  expect(screen.getByText('12.34 A')).toBeVisible();
  expect(screen.getByText('Tripped')).toBeVisible();
  expect(screen.getByLabelText('Saved alarm: Phase loss')).toBeVisible();
  expect(screen.getByText('Pump controller · Serial 007 · Firmware 2.10')).toBeVisible();
  expect(screen.getByText('As saved on 10 Jan 2027, 02:14:36 UTC+01:00')).toBeVisible();
});

test('shows "File cannot be read" for a corrupt file', async () => {
  const { fileStorage, initialFiles } = await renderFiles(STATUS_SAMPLE);
  await fileStorage.write(initialFiles[0].path, new Uint8Array(100));

  await openFile('Before repair');

  expect(screen.getByText('File cannot be read')).toBeVisible();
});

test('Retry reads the file again', async () => {
  const { fileStorage } = await renderFiles(STATUS_SAMPLE);
  jest.spyOn(fileStorage, 'read').mockRejectedValueOnce(new Error('EIO'));
  await openFile('Before repair');

  await openFile('Retry');

  expect(screen.getByText('12.34 A')).toBeVisible();
});

test('deletes the entry of a missing file, and returns to the list', async () => {
  const { fileStorage } = await renderFiles(STATUS_SAMPLE);
  fileStorage.files.clear();
  await openFile('Before repair');
  expect(screen.getByText(/^The file is missing from this phone/)).toBeVisible();

  await pressButton('Delete file');
  await pressButton('Delete');

  expect(screen.getByText('No saved files yet')).toBeVisible();
});

test('Cancel leaves a file that is still loading', async () => {
  const { fileStorage, getPathname } = await renderFiles(STATUS_SAMPLE);
  jest.spyOn(fileStorage, 'read').mockReturnValue(new Promise(() => {}));
  await pressButton('Before repair');

  await pressButton('Cancel');

  expect(getPathname()).toBe('/files');
});

test('a rename changes the title without reading the file again', async () => {
  const { fileStorage } = await renderFiles(STATUS_SAMPLE);
  await openFile('Before repair');
  const readSpy = jest.spyOn(fileStorage, 'read');
  await pressButton('File actions');
  await pressButton('Rename');

  await typeText('File name', 'After repair');
  await pressButton('Rename');

  expect(screen.getByRole('heading', { name: 'After repair' })).toBeVisible();
  expect(readSpy).not.toHaveBeenCalled();
});

test('warns that the picture of a graph is missing', async () => {
  const { fileStorage, initialFiles } = await renderFiles({ 'Run.csv': createGraphContent(), 'Run.png': PNG_BYTES });
  await fileStorage.remove(initialFiles[0].companionPath);
  await openFile('Run');

  await pressButton(/^1\swarning about this file/);

  expect(screen.getByText('The picture of this graph is missing.')).toBeVisible();
});

test('Stop stays reachable in the list and in the viewer while the motor runs', async () => {
  await renderConnectedApp();
  await pressButton('Save status');
  await waitUntil(() => screen.getByText('Saved to files'));

  await pressButton('Saved files');
  expect(screen.getByRole('button', { name: /^Stop/ })).toBeEnabled();

  await openFile('Status 10 Jan 09:41');
  expect(screen.getByRole('button', { name: /^Stop/ })).toBeEnabled();
});

test('the header of Saved files names the connected device', async () => {
  await renderConnectedApp();

  await pressButton('Saved files');

  expect(screen.getByText('Connected device: Well 3 pump')).toBeVisible();
});

describe('saving', () => {
  test('a full disk gives a clear error, and keeps the readings on screen', async () => {
    const { fileStorage } = await renderConnectedApp();
    fileStorage.capacityBytes = 10;

    await pressButton('Save status');
    await advanceTime(100);

    expect(screen.getByText('The phone is out of storage. Free some space, then try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save status' })).toBeEnabled();
    expect(await fileStorage.list()).toEqual([]);
  });

  test('a second status in the same minute gets a numbered name', async () => {
    await renderConnectedApp();
    await pressButton('Save status');
    await advanceTime(100);

    await pressButton('Save status');
    await advanceTime(100);

    expect(screen.getByText('Status 10 Jan 09:41 (2)')).toBeOnTheScreen();
  });
});
