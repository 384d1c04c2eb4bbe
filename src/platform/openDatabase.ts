import { drizzle } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/services/services';
import migrations from '@/storage/migrations/migrations';

export async function openDatabase(): Promise<Database> {
  const database = drizzle(await openDatabaseAsync('service-tool.db'));
  await migrate(database, migrations);
  return database;
}
