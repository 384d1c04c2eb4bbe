import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { StorageError } from '@/domain/storageError';

import { LOG_CONTENT, SETTINGS_CONTENT, STATUS_CONTENT } from '../helpers/fileContents';
import { CRUSHER } from '../helpers/fileSamples';
import { advanceTime, pressButton, renderConnectedApp, typeText, waitUntil } from '../helpers/renderApp';
import { renderFiles } from '../helpers/renderFiles';
import { createPhaseLossRecording } from '../helpers/reportData';

const TRIPPED_PUMP = { preset: 'fast', device: { initialState: 'tripped', eventCount: 24, tripSampleCount: 400 } };
const STATUS_SAMPLE = { 'Status.csv': STATUS_CONTENT };

async function openDeviceReport() {
  const app = await renderConnectedApp(TRIPPED_PUMP);
  await pressButton('Service report');
  await waitUntil(() => screen.getByRole('button', { name: 'Create report', disabled: false }));
  return app;
}

async function reportOnAllFiles() {
  await pressButton('Select files');
  await pressButton('Select all');
  await pressButton('Service report');
}

async function openFilesReport(samplesByFileName) {
  const app = await renderFiles(samplesByFileName);
  await reportOnAllFiles();
  await waitUntil(() => screen.getByText('Files in the report'));
  return app;
}

/** Returns the text of the document that was printed. */
async function createReport({ services }, buttonName = 'Create report') {
  await pressButton(buttonName);
  await waitUntil(() => screen.getByText(/^Saved as/));
  const [html] = services.printToPdf.mock.lastCall;
  return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

async function toggleChoice(name) {
  fireEvent.press(screen.getAllByRole('checkbox', { name })[0]);
  await advanceTime(0);
}

describe('from the device', () => {
  test('prints every section with the newest trip, saves the PDF and shares it', async () => {
    const app = await openDeviceReport();
    app.device.setSetting('ratedCurrent', 155);
    await typeText('Site', 'Mill Lane');
    await typeText('Notes', 'Replaced the fuse.');

    const text = await createReport(app);

    expect(text).toMatch(
      /Mill Lane .*240117 .*Tripped.*Replaced the fuse\. Readings Measured.*Trip summary.*Phase B was open.*Recent events.*Settings.*Rated current 15\.5 A/,
    );
    expect(await app.fileStorage.list()).toEqual([expect.stringMatching(/\.report\.pdf$/)]);
    expect(app.services.shareFile.mock.calls).toEqual([[expect.objectContaining({ mimeType: 'application/pdf' })]]);
  });

  test('a trip screen preselects its own trip', async () => {
    const { device } = await renderConnectedApp(TRIPPED_PUMP);
    act(() => router.navigate(`/device/trips/${device.getTrips()[0].id}`));
    await waitUntil(() => screen.getByRole('button', { name: 'Export COMTRADE' }));

    await pressButton('Service report');
    await waitUntil(() => screen.getByRole('button', { name: 'Create report', disabled: false }));

    // The three parts come first, and the oldest trip last.
    const checkboxes = screen.getAllByRole('checkbox');
    const checkedIndexes = screen.getAllByRole('checkbox', { checked: true }).map((box) => checkboxes.indexOf(box));
    expect(checkedIndexes).toEqual([0, 1, 2, checkboxes.length - 1]);
  });

  test('prints no readings while they are stale', async () => {
    const app = await openDeviceReport();
    await toggleChoice('Event log');
    await toggleChoice('Phase loss');
    app.device.setInRange(false);
    await advanceTime(6000);

    expect(await createReport(app)).toContain('Readings The device sent no live readings');
  });

  test('Cancel ends a download and prints nothing', async () => {
    const { services } = await openDeviceReport();
    await pressButton('Create report');

    await pressButton('Cancel download');
    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Create report' })).toBeEnabled();
    expect(services.printToPdf).not.toHaveBeenCalled();
  });

  test('a failed download names its cause, and Retry uses the typed text', async () => {
    const app = await openDeviceReport();
    await typeText('Notes', 'Replaced the fuse.');
    app.device.refuseNextRequest('readRecords', 'no_such_record');
    await pressButton('Create report');
    await waitUntil(() => screen.getByText('The device no longer has this record.'));
    await waitUntil(() => screen.getByRole('button', { name: 'Retry', disabled: false }));

    expect(await createReport(app, 'Retry')).toContain('Notes Replaced the fuse.');
  });
});

describe('from files', () => {
  test('prints the selected files with no device connected', async () => {
    const app = await openFilesReport({
      ...STATUS_SAMPLE,
      'Settings.csv': SETTINGS_CONTENT,
      'Trips.csv': { ...LOG_CONTENT, events: LOG_CONTENT.events.slice(0, 1), filter: 'trip' },
      'Night.csv': { kind: 'graph', recording: createPhaseLossRecording() },
    });

    expect(await createReport(app)).toMatch(
      /Serial number 007 .*12\.34 A.*it holds only trips\..*Night .*Phase B was open.*Rated current 13\.5 A.*Source files/,
    );
  });

  test('refuses the files of two devices', async () => {
    await renderFiles({ ...STATUS_SAMPLE, 'Crusher.csv': { ...SETTINGS_CONTENT, device: CRUSHER } });

    await reportOnAllFiles();

    expect(screen.getByText('These files are from different devices')).toBeOnTheScreen();
  });

  test('lists an unreadable file as left out', async () => {
    const { fileStorage, initialFiles } = await renderFiles(STATUS_SAMPLE);
    await fileStorage.write(initialFiles[0].path, new Uint8Array());

    await reportOnAllFiles();

    await waitUntil(() => screen.getByText(/^Left out\. The file cannot be read\./));
    expect(screen.getByRole('button', { name: 'Create report' })).toBeDisabled();
  });

  test('Cancel discards a running print', async () => {
    const { services, fileStorage } = await openFilesReport(STATUS_SAMPLE);
    services.printToPdf.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 500, Uint8Array.of(1))));
    await pressButton('Create report');

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(await fileStorage.list()).toHaveLength(1);
  });

  test('after a failed save, leaving asks before the typed text is lost', async () => {
    const { fileStorage, getPathname } = await openFilesReport(STATUS_SAMPLE);
    jest.spyOn(fileStorage, 'write').mockRejectedValue(new StorageError('disk_full', 'no space left'));
    await typeText('Notes', 'Replaced the fuse.');
    await pressButton('Create report');
    await waitUntil(() => screen.getByText('Not saved'));

    await pressButton('Back');
    await pressButton('Stay');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Replaced the fuse.');

    await pressButton('Back');
    await pressButton('Discard');
    expect(getPathname()).toBe('/files');
  });

  test('leaving asks nothing once the typed text is in a saved report', async () => {
    const app = await openFilesReport(STATUS_SAMPLE);
    await typeText('Site', 'Mill Lane');
    await createReport(app);

    await pressButton('Back');

    expect(app.getPathname()).toBe('/files');
  });
});
