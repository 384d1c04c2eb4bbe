import { openSavedFiles } from '@/storage/savedFiles';

import { openMemoryDatabase } from '../../../dev/storage/memoryDatabase';
import { MemoryFileStorage } from '../../../dev/storage/memoryFileStorage';
import { createPlaceholderPdf } from '../../../dev/storage/placeholderPdf';
import { createCfg } from '../../../test/helpers/comtradeFixtures';
import { LOG_CONTENT, SETTINGS_CONTENT } from '../../../test/helpers/fileContents';
import {
  createGraphContent,
  createPickedFiles,
  createStatusContent,
  PNG_BYTES,
} from '../../../test/helpers/fileSamples';
import { createSharedFile } from './createSharedFile';
import { importFiles } from './importFiles';
import { addReportDevice } from './reportDevice';

async function createPhone(samplesByFileName) {
  const savedFiles = await openSavedFiles(await openMemoryDatabase(), new MemoryFileStorage());
  await importFiles(savedFiles, await createPickedFiles(samplesByFileName));
  return savedFiles;
}

async function shareToNewPhone(savedFiles) {
  const { fileName, bytes } = await createSharedFile(savedFiles, savedFiles.list());
  return createPhone({ [fileName]: bytes });
}

async function readFilesByName(savedFiles) {
  const filesByName = {};
  for (const file of savedFiles.list()) {
    const { name, kind, deviceName, deviceSerial, isTrip } = file;
    filesByName[name] = { kind, deviceName, deviceSerial, isTrip, parts: await savedFiles.read(file) };
  }
  return filesByName;
}

test('a zip restores each file on another phone with its name, kind, device and companion', async () => {
  const sender = await createPhone({
    'status.csv': createStatusContent(),
    'log.csv': LOG_CONTENT,
    'settings.csv': SETTINGS_CONTENT,
    'trip.csv': createGraphContent({ trip: { timeS: 0, cause: 'jam' } }),
    'live.csv': createGraphContent(),
    'live.png': PNG_BYTES,
    'report.pdf': createPlaceholderPdf(),
    'record.cfg': createCfg(),
    'record.dat': '1,0,10\r\n2,1000,20\r\n',
  });
  const names = ['Jam 10 Jan 02:14', 'a/b', 'a\\b', '../Насос?', 'aux', '._v1.2', '😀'.repeat(60)];
  names.forEach((name, index) => sender.rename(sender.list()[index].id, name));

  const receiver = await shareToNewPhone(sender);

  expect(receiver.list()).toHaveLength(7);
  expect(await readFilesByName(receiver)).toEqual(await readFilesByName(sender));
});

test('a report keeps its device on another phone', async () => {
  const pdf = addReportDevice(createPlaceholderPdf(), { name: 'Насос %3\n', serial: '007' });

  const receiver = await createPhone({ 'report.pdf': pdf });

  expect(receiver.list()).toMatchObject([{ kind: 'report', deviceName: 'Насос %3\n', deviceSerial: '007' }]);
});

test('a single graph is shared together with its picture', async () => {
  const sender = await createPhone({ 'live.csv': createGraphContent(), 'live.png': PNG_BYTES });

  const receiver = await shareToNewPhone(sender);

  expect((await receiver.read(receiver.list()[0])).companion.bytes).toEqual(PNG_BYTES);
});

test('refuses to share a selection that another phone could not import', async () => {
  const savedFiles = await createPhone({ 'a.csv': createStatusContent(), 'b.csv': createStatusContent() });
  const largeFiles = savedFiles.list().map((file) => ({ ...file, sizeBytes: 40 * 1024 * 1024 }));

  await expect(createSharedFile(savedFiles, largeFiles)).rejects.toThrow('The selection is 80 MB');
});

test('an import releases each picked file, also one that it cannot read', async () => {
  const release = jest.fn();
  const pickedFiles = await createPickedFiles({ 'a.csv': createStatusContent(), 'b.csv': '' });

  await importFiles(
    await createPhone({}),
    pickedFiles.map((file) => ({ ...file, release })),
  );

  expect(release).toHaveBeenCalledTimes(2);
});
