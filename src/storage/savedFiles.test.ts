import { readFileSync } from 'node:fs';

import { openMemoryDatabase } from '../../dev/storage/memoryDatabase';
import { MemoryFileStorage } from '../../dev/storage/memoryFileStorage';
import { createNewFile } from '../../test/helpers/newFiles';
import { createKnownDevices } from './knownDevices';
import { openSavedFiles } from './savedFiles';

async function openStorage() {
  const database = await openMemoryDatabase();
  const fileStorage = new MemoryFileStorage();
  return { database, fileStorage, savedFiles: await openSavedFiles(database, fileStorage) };
}

const getNames = (savedFiles) => savedFiles.list().map(({ name }) => name);

describe('save', () => {
  test('stores both parts', async () => {
    const { savedFiles } = await openStorage();

    const file = await savedFiles.save(createNewFile('Trial run'));

    expect(await savedFiles.read(file)).toEqual(createNewFile('Trial run').parts);
  });

  test('lists the newest file first, before and after a restart', async () => {
    const { database, fileStorage, savedFiles } = await openStorage();

    for (const name of ['First', 'Second', 'Third']) await savedFiles.save(createNewFile(name));

    expect(getNames(savedFiles)).toEqual(['Third', 'Second', 'First']);
    expect((await openSavedFiles(database, fileStorage)).list()).toEqual(savedFiles.list());
  });

  test('gives concurrent saves of one name unique names', async () => {
    const { savedFiles } = await openStorage();

    await Promise.all(['Насос', 'НАСОС', 'насос'].map((name) => savedFiles.save(createNewFile(name))));

    expect(getNames(savedFiles).sort()).toEqual(['НАСОС (2)', 'Насос', 'насос (3)']);
  });

  test.each([
    ['main file', 5],
    ['companion', 25],
  ])('rejects with disk_full and leaves nothing when the %s does not fit', async (_part, capacityBytes) => {
    const { fileStorage, savedFiles } = await openStorage();
    fileStorage.capacityBytes = capacityBytes;

    await expect(savedFiles.save(createNewFile('Trial run'))).rejects.toMatchObject({ code: 'disk_full' });

    expect(savedFiles.list()).toEqual([]);
    expect(await fileStorage.list()).toEqual([]);
  });
});

describe('rename', () => {
  test('rejects the name of another file in another letter case', async () => {
    const { savedFiles } = await openStorage();
    await savedFiles.save(createNewFile('Насос'));
    const file = await savedFiles.save(createNewFile('Trial run'));

    expect(() => savedFiles.rename(file.id, ' НАСОС ')).toThrow('duplicate');
  });

  test("accepts another letter case of the file's own name", async () => {
    const { savedFiles } = await openStorage();
    const file = await savedFiles.save(createNewFile('trial run'));

    savedFiles.rename(file.id, 'Trial Run');

    expect(getNames(savedFiles)).toEqual(['Trial Run']);
  });
});

describe('delete', () => {
  test('removes the row and both parts, also on a full disk', async () => {
    const { database, fileStorage, savedFiles } = await openStorage();
    const file = await savedFiles.save(createNewFile('Trial run'));
    fileStorage.capacityBytes = 0;

    await savedFiles.delete([file]);

    expect(await fileStorage.list()).toEqual([]);
    expect((await openSavedFiles(database, fileStorage)).list()).toEqual([]);
  });
});

describe('a missing main file', () => {
  async function openWithMissingFile() {
    const { database, fileStorage, savedFiles } = await openStorage();
    const file = await savedFiles.save(createNewFile('Trial run'));
    await fileStorage.remove(file.path);
    return { file, fileStorage, savedFiles: await openSavedFiles(database, fileStorage) };
  }

  test('stays listed, and rejects a read with file_missing', async () => {
    const { file, savedFiles } = await openWithMissingFile();

    expect(savedFiles.list()).toEqual([file]);
    await expect(savedFiles.read(file)).rejects.toMatchObject({ code: 'file_missing' });
  });

  test('can be deleted with its companion', async () => {
    const { file, fileStorage, savedFiles } = await openWithMissingFile();

    await savedFiles.delete([file]);

    expect(savedFiles.list()).toEqual([]);
    expect(await fileStorage.list()).toEqual([]);
  });
});

describe('reconciliation', () => {
  test('recovers a file with its kind, time and companion after the loss of the database', async () => {
    const { fileStorage, savedFiles } = await openStorage();
    const { kind, createdAt, sizeBytes } = await savedFiles.save(createNewFile('Trial run'));

    const recoveredFiles = await openSavedFiles(await openMemoryDatabase(), fileStorage);

    expect(recoveredFiles.list()).toMatchObject([
      { name: expect.stringMatching(/^Recovered graph/), kind, createdAt, sizeBytes },
    ]);
    expect(await recoveredFiles.read(recoveredFiles.list()[0])).toEqual(createNewFile('Trial run').parts);
  });

  test('keeps every file when the database cannot be read', async () => {
    const { database, fileStorage, savedFiles } = await openStorage();
    const { path, companionPath } = await savedFiles.save(createNewFile('Trial run'));
    database.run('DROP TABLE saved_files');

    await expect(openSavedFiles(database, fileStorage)).rejects.toThrow('saved_files');

    expect((await fileStorage.list()).sort()).toEqual([companionPath, path]);
  });

  test('keeps a file that the app did not create', async () => {
    const { database, fileStorage } = await openStorage();
    await fileStorage.write('notes.tmp', Uint8Array.of(1));

    await openSavedFiles(database, fileStorage);

    expect(await fileStorage.list()).toEqual(['notes.tmp']);
  });
});

test('opens a database that version 1.0 wrote', async () => {
  const database = await openMemoryDatabase(readFileSync('test/fixtures/database/version-1.0.db'));

  const savedFiles = await openSavedFiles(database, new MemoryFileStorage());

  expect(createKnownDevices(database).list()).toMatchObject([{ name: 'Well 3 pump', serial: 'PC-1001' }]);
  expect(savedFiles.list()).toMatchObject([
    { name: 'Пробный пуск', kind: 'graph', isTrip: true, companionPath: expect.stringMatching(/\.png$/) },
    { name: 'After contactor change', kind: 'status', deviceSerial: 'PC-1001', createdAt: Date.UTC(2027, 0, 10, 9) },
  ]);
});
