import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '@/services/services';
import migrations from '@/storage/migrations/migrations';

/** Opens a SQLite database in memory, empty or from `fileBytes`, and applies the phone's migrations. */
export async function openMemoryDatabase(fileBytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  const database: Database = drizzle(new sqlJs.Database(fileBytes));
  // The migrator is typed for expo-sqlite, but uses only the synchronous session that both drivers have.
  await migrate(database as Parameters<typeof migrate>[0], migrations);
  return database;
}
