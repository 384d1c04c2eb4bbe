import { importFiles } from '@/features/files/importFiles';
import { openSavedFiles } from '@/storage/savedFiles';

import { openMemoryDatabase } from '../../dev/storage/memoryDatabase';
import { MemoryFileStorage } from '../../dev/storage/memoryFileStorage';
import { createPickedFiles } from './fileSamples';
import { pressButton, renderApp, START_TIME } from './renderApp';

/** Returns the storage of a phone that has imported the samples, in order, at `START_TIME`. */
export async function createStorageWithFiles(samplesByFileName) {
  jest.useRealTimers();
  const database = await openMemoryDatabase();
  const fileStorage = new MemoryFileStorage();
  const savedFiles = await openSavedFiles(database, fileStorage);
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(START_TIME.getTime());
  const { outcomes } = await importFiles(savedFiles, await createPickedFiles(samplesByFileName));
  nowSpy.mockRestore();
  expect(outcomes.filter(({ status }) => status === 'failed')).toEqual([]);
  return { database, fileStorage, savedFiles };
}

/** Renders the app with no device connected, and opens Saved files. */
export async function renderFiles(samplesByFileName = {}) {
  const { database, fileStorage, savedFiles } = await createStorageWithFiles(samplesByFileName);
  const app = await renderApp({ database, fileStorage });
  await pressButton('Saved files');
  return { ...app, initialFiles: savedFiles.list() };
}
