import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { MemoryFileStorage } from '../../dev/storage/memoryFileStorage';
import { createNewFile } from '../../test/helpers/newFiles';
import migrations from './migrations/migrations';
import { openSavedFiles } from './savedFiles';

/**
 * Returns storage whose call number `failureIndex` fails. A failed write leaves half of its bytes.
 * With `isCrash`, every later call also fails, as when the process is killed.
 */
function injectFailure({ client, fileStorage }, isCrash) {
  const fault = { failureIndex: Infinity, callCount: 0 };
  function countCall() {
    const callIndex = fault.callCount++;
    if (isCrash ? callIndex >= fault.failureIndex : callIndex === fault.failureIndex) throw new Error('interrupted');
  }
  const failingFileStorage = new Proxy(fileStorage, {
    get:
      (target, method) =>
      async (...args) => {
        if (method === 'write' && fault.callCount === fault.failureIndex) {
          await target.write(args[0], args[1].subarray(0, args[1].length / 2));
        }
        countCall();
        return target[method](...args);
      },
  });
  return { fault, database: drizzle(client, { logger: { logQuery: countCall } }), fileStorage: failingFileStorage };
}

async function createDisk() {
  const client = new (await initSqlJs()).Database();
  await migrate(drizzle(client), migrations);
  const fileStorage = new MemoryFileStorage();
  const savedFiles = await openSavedFiles(drizzle(client), fileStorage);
  for (const name of ['A', 'B', 'C']) await savedFiles.save(createNewFile(name));
  return { client, fileStorage };
}

/** Returns the sorted names after a restart, and asserts that each file is complete and that no other file exists. */
async function restartAndVerify({ client, fileStorage }) {
  const savedFiles = await openSavedFiles(drizzle(client), fileStorage);
  const files = savedFiles.list();
  for (const file of files) expect(await savedFiles.read(file)).toEqual(createNewFile(file.name[0]).parts);
  expect((await fileStorage.list()).sort()).toEqual(files.flatMap((file) => [file.path, file.companionPath]).sort());
  return files
    .map(({ name }) => name)
    .sort()
    .join();
}

/** Runs `operation` on `disk` with a failure at `failureIndex`. Returns false when it makes fewer calls. */
async function runWithFailure(disk, operation, { failureIndex, isCrash }) {
  const { fault, database, fileStorage } = injectFailure(disk, isCrash);
  const savedFiles = await openSavedFiles(database, fileStorage);
  fault.failureIndex = fault.callCount + failureIndex;
  const [result] = await Promise.allSettled([operation(savedFiles)]);
  const hasFailed = fault.callCount > fault.failureIndex;
  expect(result.status).toBe(hasFailed ? 'rejected' : 'fulfilled');
  return hasFailed;
}

const findFiles = (savedFiles, names) => savedFiles.list().filter(({ name }) => names.includes(name));

const OPERATIONS = [
  { name: 'save', run: (savedFiles) => savedFiles.save(createNewFile('D')), outcomes: ['A,B,C', 'A,B,C,D'] },
  {
    name: 'an import of two files',
    run: async (savedFiles) => {
      await savedFiles.save(createNewFile('A'));
      await savedFiles.save(createNewFile('D'));
    },
    outcomes: ['A,B,C', 'A,A (2),B,C', 'A,A (2),B,C,D'],
  },
  {
    name: 'rename',
    run: async (savedFiles) => savedFiles.rename(findFiles(savedFiles, ['B'])[0].id, 'B renamed'),
    outcomes: ['A,B,C', 'A,B renamed,C'],
  },
  {
    name: 'a delete of two files',
    run: (savedFiles) => savedFiles.delete(findFiles(savedFiles, ['B', 'C'])),
    outcomes: ['A,B,C', 'A,B', 'A'],
  },
];

describe.each([
  ['a crash', true],
  ['one failed call', false],
])('after %s at any storage call and a restart', (_failure, isCrash) => {
  test.each(OPERATIONS)('$name leaves each file complete and listed, or absent', async ({ run, outcomes }) => {
    const actualOutcomes = new Set();

    for (let failureIndex = 0, hasFailed = true; hasFailed; failureIndex++) {
      const disk = await createDisk();
      hasFailed = await runWithFailure(disk, run, { failureIndex, isCrash });
      actualOutcomes.add(await restartAndVerify(disk));
    }

    expect([...actualOutcomes]).toEqual(outcomes);
  });
});

test('a crash at any storage call of reconciliation is repaired by the next start', async () => {
  for (let failureIndex = 0, hasFailed = true; hasFailed; failureIndex++) {
    const disk = await createDisk();
    // Calls 0 and 1 of a delete find and move the main file.
    const deleteFile = (savedFiles) => savedFiles.delete(findFiles(savedFiles, ['C']));
    await runWithFailure(disk, deleteFile, { failureIndex: 2, isCrash: true });
    const { fault, database, fileStorage } = injectFailure(disk, true);
    fault.failureIndex = failureIndex;

    const [result] = await Promise.allSettled([openSavedFiles(database, fileStorage)]);
    hasFailed = result.status === 'rejected';

    expect(await restartAndVerify(disk)).toBe('A,B');
  }
});
