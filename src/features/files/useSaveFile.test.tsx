import { act, renderHook } from '@testing-library/react-native';

import { ServicesProvider } from '@/services/ServicesProvider';
import { openSavedFiles } from '@/storage/savedFiles';

import { openMemoryDatabase } from '../../../dev/storage/memoryDatabase';
import { MemoryFileStorage } from '../../../dev/storage/memoryFileStorage';
import { createPlaceholderPdf } from '../../../dev/storage/placeholderPdf';
import { GRAPH_CONTENT, LOG_CONTENT } from '../../../test/helpers/fileContents';
import { CRUSHER, PNG_BYTES } from '../../../test/helpers/fileSamples';
import { StorageContext } from '../startup/StorageContext';
import { readReportDevice } from './reportDevice';
import { useSaveFile } from './useSaveFile';

async function renderSaver() {
  const savedFiles = await openSavedFiles(await openMemoryDatabase(), new MemoryFileStorage());
  const shareFile = jest.fn(async () => {});
  const { result } = renderHook(useSaveFile, {
    wrapper: ({ children }) => (
      <ServicesProvider services={{ shareFile }}>
        <StorageContext value={{ savedFiles }}>{children}</StorageContext>
      </ServicesProvider>
    ),
  });
  return { savedFiles, shareFile, saveFile: result.current.saveFile };
}

test('stores a graph and its picture as one file', async () => {
  const { savedFiles, saveFile } = await renderSaver();

  const file = await act(() => saveFile(GRAPH_CONTENT, { png: PNG_BYTES, namePrefix: 'Live graph' }));

  expect(savedFiles.list()).toMatchObject([{ name: 'Live graph 10 Jan 02:14', deviceName: 'Well 3 pump' }]);
  expect((await savedFiles.read(file)).companion.bytes).toEqual(PNG_BYTES);
});

test('records the device in the PDF of a report', async () => {
  const { savedFiles, saveFile } = await renderSaver();

  const file = await act(() => saveFile({ kind: 'report', device: CRUSHER, pdf: createPlaceholderPdf() }));

  const { main } = await savedFiles.read(file);
  expect(readReportDevice(main.bytes)).toEqual({ name: 'Crusher drive', serial: 'MP-2002' });
});

test('saves once for a double tap', async () => {
  const { savedFiles, saveFile } = await renderSaver();

  await act(() => Promise.all([saveFile(LOG_CONTENT), saveFile(LOG_CONTENT)]));

  expect(savedFiles.list()).toHaveLength(1);
});

test('returns the saved file when the share sheet fails', async () => {
  const { shareFile, saveFile } = await renderSaver();
  shareFile.mockRejectedValue(new Error('no activity'));

  const file = await act(() => saveFile(LOG_CONTENT, { shouldShare: true }));

  expect(shareFile).toHaveBeenCalledTimes(1);
  expect(file).toMatchObject({ kind: 'log' });
});
