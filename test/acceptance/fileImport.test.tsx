import { screen } from '@testing-library/react-native';

import { createPickedFiles, createStatusContent } from '../helpers/fileSamples';
import { advanceTime, pressButton, waitUntil } from '../helpers/renderApp';
import { renderFiles } from '../helpers/renderFiles';

const STATUS_SAMPLE = { 'Before repair.csv': createStatusContent() };

async function startImport({ services }, pickedFiles) {
  services.pickFiles.mockResolvedValueOnce(pickedFiles);
  await pressButton('Import');
}

async function importSamples(app, samplesByFileName) {
  await startImport(app, await createPickedFiles(samplesByFileName));
  await waitUntil(() => screen.getByRole('button', { name: 'Done' }));
}

test('shows a result for each file', async () => {
  const app = await renderFiles();

  await importSamples(app, { ...STATUS_SAMPLE, 'contacts.csv': 'Name,Phone\nAda,123\n' });

  expect(screen.getByRole('heading', { name: '1 of 2 files imported' })).toBeVisible();
  expect(screen.getByText('Status · Well 3 pump')).toBeOnTheScreen();
  expect(screen.getByText(/^Not imported\. .*Name, Phone/)).toBeOnTheScreen();
});

test('shows the warning of an imported file', async () => {
  const app = await renderFiles();

  await importSamples(app, { 'legacy.csv': Buffer.from('Time (s),IA (A),Temp (\xb0C)\n0,1,20\n1,2,21\n', 'latin1') });

  expect(screen.getByText(/^Graph .*could not be read/)).toBeOnTheScreen();
});

test('lists a file whose name is in use under a numbered name', async () => {
  const app = await renderFiles(STATUS_SAMPLE);

  await importSamples(app, STATUS_SAMPLE);
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Before repair (2)' })).toBeVisible();
});

test('names a full disk as the cause', async () => {
  const app = await renderFiles();
  app.fileStorage.capacityBytes = 10;

  await importSamples(app, STATUS_SAMPLE);

  expect(screen.getByText(/^Not imported\. The phone is out of storage/)).toBeOnTheScreen();
});

test('Cancel keeps the files that are already imported, and reads no more', async () => {
  const app = await renderFiles();
  const content = createStatusContent();
  const [first, second, third] = await createPickedFiles({ 'A.csv': content, 'B.csv': content, 'C.csv': content });
  const slowFile = { ...second, read: () => new Promise((resolve) => setTimeout(() => resolve(second.read()), 1000)) };
  const readSpy = jest.spyOn(third, 'read');
  await startImport(app, [first, slowFile, third]);
  expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();

  await pressButton('Cancel');
  await advanceTime(1100);

  expect(screen.getByRole('heading', { name: '1 file imported' })).toBeVisible();
  expect(readSpy).not.toHaveBeenCalled();
});

test('shows nothing when the picker is cancelled', async () => {
  const app = await renderFiles();

  await startImport(app, []);

  expect(screen.getByText('No saved files yet')).toBeVisible();
});
