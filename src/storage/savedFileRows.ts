import { desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/services/services';

import { createUniqueName, foldName } from './fileName';
import { savedFilesTable, type SavedFile } from './schema';

/** Returns the newest row first. */
export function selectRows(database: Database): SavedFile[] {
  return database
    .select()
    .from(savedFilesTable)
    .orderBy(desc(savedFilesTable.createdAt), desc(sql`rowid`))
    .all();
}

/** Returns the id of the row whose name equals `name` after folding. */
export function findIdByName(database: Database, name: string): string | undefined {
  const hasName = eq(savedFilesTable.foldedName, foldName(name));
  return database.select({ id: savedFilesTable.id }).from(savedFilesTable).where(hasName).get()?.id;
}

/** Inserts a row whose name is `fields.name`, made valid and unique. */
export function insertRow(database: Database, fields: Omit<SavedFile, 'foldedName'>): SavedFile {
  const name = createUniqueName(fields.name, (candidate) => findIdByName(database, candidate) !== undefined);
  const row = { ...fields, name, foldedName: foldName(name) };
  database.insert(savedFilesTable).values(row).run();
  return row;
}

export function updateRowName(database: Database, id: string, name: string): Pick<SavedFile, 'name' | 'foldedName'> {
  const fields = { name, foldedName: foldName(name) };
  database.update(savedFilesTable).set(fields).where(eq(savedFilesTable.id, id)).run();
  return fields;
}

export function deleteRow(database: Database, id: string): void {
  database.delete(savedFilesTable).where(eq(savedFilesTable.id, id)).run();
}
