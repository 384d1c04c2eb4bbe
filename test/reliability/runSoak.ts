import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import fc from 'fast-check';
import { parseArgs } from 'node:util';
import initSqlJs from 'sql.js';

import { runSequence, type CreateDriver } from './sequence';
import { createSequenceProperty } from './sequenceProperty';
import { createStoreDriver } from './storeDriver';

const PROGRESS_INTERVAL = 500;

/** Runs outside Jest, whose sandbox and fake timers are slower. */
async function runSoak(seed: number, numRuns: number) {
  const sqlJs = await initSqlJs();
  const requestCounts: Record<string, number> = {};
  let sequenceCount = 0;

  console.log(`Running ${numRuns} sequences with --seed ${seed}`);
  const property = createSequenceProperty(async (options, commands) => {
    const sqlite = new sqlJs.Database();
    const database = drizzle(sqlite);
    migrate(database, { migrationsFolder: 'src/storage/migrations' });
    const createDriver: CreateDriver = (simulatorOptions) => createStoreDriver(simulatorOptions, database);
    const { requestNames } = await runSequence(createDriver, options, commands).finally(() => sqlite.close());
    for (const name of requestNames) requestCounts[name] = (requestCounts[name] ?? 0) + 1;
    if (++sequenceCount % PROGRESS_INTERVAL === 0) console.log(`${sequenceCount} sequences passed`);
  });
  await fc.assert(property, { seed, numRuns });
  console.log('No invariant was violated. Confirmed requests that reached the device:', requestCounts);
}

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(Date.now()) },
    sequences: { type: 'string', default: '10000' },
  },
});
runSoak(Number(values.seed), Number(values.sequences)).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
