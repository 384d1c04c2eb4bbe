import { fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { createPlaceholderPdf } from '../../dev/storage/placeholderPdf';
import { LOG_CONTENT } from '../helpers/fileContents';
import { createGraphContent, createStatusContent, CRUSHER, PNG_BYTES } from '../helpers/fileSamples';
import { advanceTime, pressButton, pressHardwareBack, renderApp, typeText, waitUntil } from '../helpers/renderApp';
import { createStorageWithFiles, renderFiles } from '../helpers/renderFiles';

const SAMPLES = {
  'Trial run.csv': createGraphContent({ device: CRUSHER }),
  'Trial run.png': PNG_BYTES,
  'Event log.csv': LOG_CONTENT,
  'Насос до ремонта.csv': createStatusContent(),
};

function getListedNames() {
  const menuButtons = screen.queryAllByRole('button', { name: /^Actions for / });
  return menuButtons.map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''));
}

async function chooseAction(fileName, action) {
  await pressButton(`Actions for ${fileName}`);
  await pressButton(action);
}

async function selectFiles(names) {
  await pressButton('Select files');
  for (const name of names) fireEvent.press(screen.getByRole('checkbox', { name }));
}

async function getSharedFile({ shareFile }) {
  await waitUntil(() => expect(shareFile).toHaveBeenCalledTimes(1));
  return shareFile.mock.lastCall[0];
}

describe('the list', () => {
  test('shows "No saved files yet" when it is empty', async () => {
    await renderFiles();

    expect(screen.getByText('No saved files yet')).toBeVisible();
  });

  test('shows the name, kind, device and date of each file, newest first', async () => {
    await renderFiles(SAMPLES);

    expect(getListedNames()).toEqual(['Насос до ремонта', 'Event log', 'Trial run']);
    expect(screen.getByText('Graph · Crusher drive · 09:41')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  test.each([
    ['name in another letter case', 'НАСОС', ['Насос до ремонта']],
    ['device', 'crusher', ['Trial run']],
    ['serial number', 'mp-2002', ['Trial run']],
    ['words from the name and the device', 'well log', ['Event log']],
  ])('searches by %s', async (_field, query, expectedNames) => {
    await renderFiles(SAMPLES);

    await typeText('Name or device', query);

    expect(getListedNames()).toEqual(expectedNames);
  });

  test('filters by kind', async () => {
    await renderFiles(SAMPLES);

    fireEvent.press(screen.getByRole('radio', { name: 'Logs' }));

    expect(getListedNames()).toEqual(['Event log']);
  });

  test('offers to show all files when none matches', async () => {
    await renderFiles(SAMPLES);
    await typeText('Name or device', 'compressor');

    await pressButton('Show all files');

    expect(getListedNames()).toHaveLength(3);
  });

  test('mounts only the rows near the viewport at 5,000 files', async () => {
    const { database, fileStorage } = await createStorageWithFiles({});
    database.run(`
      WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 5000)
      INSERT INTO saved_files (id, name, folded_name, kind, is_trip, created_at, path, size_bytes)
      SELECT n, 'File ' || n, 'FILE ' || n, 'status', 0, n, n || '.csv', 1 FROM numbers
    `);

    await renderApp({ database, fileStorage, initialUrl: '/files' });
    await advanceTime(500);

    expect(getListedNames()[0]).toBe('File 5000');
    expect(getListedNames().length).toBeLessThan(40);
  });
});

describe('delete', () => {
  test('acceptance check 12: a deleted file disappears from the list and from storage', async () => {
    const { database, fileStorage } = await renderFiles({ 'Status.csv': createStatusContent() });

    await chooseAction('Status', 'Delete');
    expect(await fileStorage.list()).toHaveLength(1);
    await pressButton('Delete');

    expect(screen.getByText('No saved files yet')).toBeVisible();
    expect(await fileStorage.list()).toEqual([]);
    expect(database.all('SELECT * FROM saved_files')).toEqual([]);
  });

  test('keeps the file when the confirmation is cancelled', async () => {
    await renderFiles(SAMPLES);
    await chooseAction('Event log', 'Delete');

    await pressButton('Cancel');

    expect(getListedNames()).toContain('Event log');
  });

  test('deletes the selected files with their pictures', async () => {
    const { fileStorage } = await renderFiles(SAMPLES);
    await selectFiles(['Trial run', 'Event log']);

    await pressButton('Delete');
    await pressButton('Delete');

    expect(getListedNames()).toEqual(['Насос до ремонта']);
    expect(await fileStorage.list()).toHaveLength(1);
  });

  test('shows a failure in the confirmation', async () => {
    const { fileStorage } = await renderFiles(SAMPLES);
    jest.spyOn(fileStorage, 'move').mockRejectedValue(new Error('EIO'));
    await chooseAction('Event log', 'Delete');

    await pressButton('Delete');

    expect(screen.getByText(/^Deleting did not finish/)).toBeVisible();
  });
});

describe('rename', () => {
  test('shows the new name in the list', async () => {
    await renderFiles(SAMPLES);
    await chooseAction('Event log', 'Rename');

    await typeText('File name', '  Night shift ');
    await pressButton('Rename');

    expect(getListedNames()).toEqual(['Насос до ремонта', 'Night shift', 'Trial run']);
  });

  test.each([
    ['an empty name', ' ', 'Enter a name.'],
    ['61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
    ['a used name in another letter case', 'НАСОС ДО РЕМОНТА', 'Another file already has this name.'],
  ])('rejects %s', async (_description, text, expectedMessage) => {
    await renderFiles(SAMPLES);
    await chooseAction('Event log', 'Rename');

    await typeText('File name', text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  });

  test('asks before the back button discards the typed name', async () => {
    await renderFiles(SAMPLES);
    await chooseAction('Event log', 'Rename');
    await typeText('File name', 'Night shift');

    await pressHardwareBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('File name')).toHaveDisplayValue('Night shift');
  });
});

describe('share', () => {
  test('shares one file as a CSV under its name', async () => {
    const { services } = await renderFiles(SAMPLES);

    await chooseAction('Event log', 'Share');

    expect(await getSharedFile(services)).toMatchObject({ fileName: 'Event log.csv', mimeType: 'text/csv' });
  });

  test('shares the selected files and their pictures as one zip', async () => {
    const { services } = await renderFiles(SAMPLES);
    await selectFiles(['Trial run', 'Event log']);

    await pressButton('Share');

    const { fileName, bytes } = await getSharedFile(services);
    expect(fileName).toBe('Service files 10 Jan 2027.zip');
    expect(Object.keys(unzipSync(bytes))).toEqual(['Event log.csv', 'Trial run.csv', 'Trial run.png']);
  });

  describe('a zip that is slow to write', () => {
    async function startSlowShare() {
      const app = await renderFiles(SAMPLES);
      await selectFiles(['Trial run', 'Event log']);
      // Each slice of the zip appears to take 50 ms, so the writer yields after it.
      let nowMs = 0;
      jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 50));
      await pressButton('Share');
      return app;
    }

    test('shows progress', async () => {
      await startSlowShare();

      expect(screen.getByRole('progressbar', { name: 'Preparing to share' })).toBeOnTheScreen();
    });

    test('closes the progress sheet when the share sheet opens', async () => {
      const { services } = await startSlowShare();

      await getSharedFile(services);

      expect(screen.queryByText('Preparing to share')).toBeNull();
    });

    test('is not shared after Cancel', async () => {
      const { services } = await startSlowShare();

      await pressButton('Cancel');
      await advanceTime(1000);

      expect(services.shareFile).not.toHaveBeenCalled();
      expect(screen.getByText('2 selected')).toBeVisible();
    });
  });

  test('opens a report through the share sheet', async () => {
    const { services } = await renderFiles({ 'Report.pdf': createPlaceholderPdf() });

    await pressButton('Report');

    expect(await getSharedFile(services)).toMatchObject({ fileName: 'Report.pdf', mimeType: 'application/pdf' });
  });

  test('names a file that is missing', async () => {
    const { fileStorage } = await renderFiles(SAMPLES);
    fileStorage.files.clear();

    await chooseAction('Event log', 'Share');

    expect(screen.getByText('“Event log” is missing from this phone.')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('starts with a long press', async () => {
    await renderFiles(SAMPLES);

    fireEvent(screen.getByRole('button', { name: 'Event log' }), 'longPress');

    expect(screen.getByRole('checkbox', { name: 'Event log' })).toBeChecked();
  });

  test('"Select all" selects only the files that the filter shows', async () => {
    await renderFiles(SAMPLES);
    await typeText('Name or device', 'well');
    await pressButton('Select files');

    await pressButton('Select all');

    expect(screen.getByText('2 selected')).toBeVisible();
  });

  test("Android's back button closes a confirmation and keeps the selection", async () => {
    await renderFiles(SAMPLES);
    await selectFiles(['Event log']);
    await pressButton('Delete');

    await pressHardwareBack();

    expect(screen.getByRole('checkbox', { name: 'Event log' })).toBeChecked();
  });

  test("ends with Android's back button", async () => {
    await renderFiles(SAMPLES);
    await selectFiles(['Event log']);

    await pressHardwareBack();

    expect(getListedNames()).toHaveLength(3);
  });
});
