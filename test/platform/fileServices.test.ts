import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { fileServices } from '@/platform/fileServices';
import { openSavedFiles } from '@/storage/savedFiles';

import { MemoryFileStorage } from '../../dev/storage/memoryFileStorage';
import { createNewFile } from '../helpers/newFiles';

// expo-file-system runs its real JavaScript over the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-ble-plx', () => {
  throw new Error('the file services loaded react-native-ble-plx');
});
// The statement methods that drizzle's Expo driver calls, over sql.js.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => {
    const client = new (await jest.requireActual('sql.js/dist/sql-wasm-inline.js')()).Database();
    return {
      prepareSync: (sql) => ({
        executeSync: (params) => client.run(sql, params),
        executeForRawResultSync: (params) => ({ getAllSync: () => client.exec(sql, params)[0]?.values ?? [] }),
      }),
    };
  },
}));

const BYTES = Uint8Array.of(1, 2, 3);

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write(BYTES);
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe.each([
  ['the phone', () => fileServices.fileStorage],
  ['memory', () => new MemoryFileStorage()],
])('FileStorage contract: %s', (_implementation, createStorage) => {
  test('lists nothing before the first write', async () => {
    expect(await createStorage().list()).toEqual([]);
  });

  test('reads what it wrote', async () => {
    const storage = createStorage();

    await storage.write('a.csv', BYTES);

    expect(await storage.read('a.csv')).toEqual(BYTES);
  });

  test('truncates a file by writing no bytes', async () => {
    const storage = createStorage();
    await storage.write('a.csv', BYTES);

    await storage.write('a.csv', new Uint8Array());

    expect(await storage.getSize('a.csv')).toBe(0);
  });

  test('moves a file', async () => {
    const storage = createStorage();
    await storage.write('a.tmp', BYTES);

    await storage.move('a.tmp', 'a.csv');

    expect(await storage.list()).toEqual(['a.csv']);
  });

  test('removes a file, and ignores a missing one', async () => {
    const storage = createStorage();
    await storage.write('a.csv', BYTES);

    await storage.remove('a.csv');
    await storage.remove('a.csv');

    expect(await storage.exists('a.csv')).toBe(false);
  });

  test('rejects a read of a missing file', async () => {
    await expect(createStorage().read('a.csv')).rejects.toThrow();
  });
});

describe('a failed write', () => {
  test('rejects with disk_full when Android writes only a prefix', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
      write.call(this, bytes.subarray(0, 1));
    });
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

    await expect(fileServices.fileStorage.write('a.csv', BYTES)).rejects.toMatchObject({ code: 'disk_full' });
  });

  test('keeps the native error when the disk has space', async () => {
    const nativeError = new Error('EIO');
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw nativeError;
    });

    await expect(fileServices.fileStorage.write('a.csv', BYTES)).rejects.toBe(nativeError);
  });
});

test('openDatabase applies the migrations, so that a saved file is listed after a restart', async () => {
  const database = await fileServices.openDatabase();
  const file = await (await openSavedFiles(database, fileServices.fileStorage)).save(createNewFile('Trial run'));

  const savedFiles = await openSavedFiles(database, fileServices.fileStorage);

  expect(savedFiles.list()).toEqual([file]);
});

describe('shareFile', () => {
  test('shares a cache copy under its name and MIME type, and keeps it for the receiving app', async () => {
    await fileServices.shareFile({ fileName: 'Pump #3 100%.csv', mimeType: 'text/csv', bytes: BYTES });

    const [uri, options] = shareAsync.mock.lastCall;
    expect(uri).toBe(`${Paths.cache.uri}shared-file/Pump%20%233%20100%25.csv`);
    expect(options).toEqual({ mimeType: 'text/csv' });
    expect(await new File(uri).bytes()).toEqual(BYTES);
  });

  test('deletes the previous copy', async () => {
    await fileServices.shareFile({ fileName: 'a.csv', mimeType: 'text/csv', bytes: BYTES });
    await fileServices.shareFile({ fileName: 'b.csv', mimeType: 'text/csv', bytes: BYTES });

    expect(new Directory(Paths.cache, 'shared-file').list().map(({ name }) => name)).toEqual(['b.csv']);
  });
});

describe('pickFiles', () => {
  test('resolves to no file when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileServices.pickFiles()).toEqual([]);
  });

  test('reports the size of a file whose provider omits it', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'trip.csv', uri: createCacheFile('copy.csv').uri }] });

    const [file] = await fileServices.pickFiles();

    expect(file).toMatchObject({ fileName: 'trip.csv', sizeBytes: 3 });
    expect(await file.read()).toEqual(BYTES);
  });

  test('deletes the cache copy on release', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'trip.csv', uri: createCacheFile('copy.csv').uri }] });
    const [file] = await fileServices.pickFiles();

    file.release();

    expect(Paths.cache.list()).toEqual([]);
  });
});

test('printToPdf returns the PDF and deletes its cache file', async () => {
  printToFileAsync.mockResolvedValue({ uri: createCacheFile('print.pdf').uri });

  expect(await fileServices.printToPdf('<p>Report</p>')).toEqual(BYTES);
  expect(Paths.cache.list()).toEqual([]);
});

test("printToPdf prints A4 with margins, at a text size that ignores the phone's setting", async () => {
  printToFileAsync.mockResolvedValue({ uri: createCacheFile('print.pdf').uri });

  await fileServices.printToPdf('<p>Report</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});

test('captureView decodes the PNG without a cache file', async () => {
  const view = {};
  captureRef.mockResolvedValue('AQID');

  expect(await fileServices.captureView(view)).toEqual(BYTES);
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'base64' });
});
