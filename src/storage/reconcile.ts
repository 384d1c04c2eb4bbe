import type { FileKind } from '@/domain/fileContent';
import type { FileStorage } from '@/services/files';
import type { Database } from '@/services/services';

import { parsePath } from './filePath';
import { deleteRow, insertRow, selectRows } from './savedFileRows';
import type { SavedFile } from './schema';

interface UncommittedFile {
  id: string;
  temporaryPath: string;
  companionPath: string | null;
}

/**
 * Removes a file whose main part has its temporary path, which marks an unfinished save or delete.
 * The marker is removed last, so that `reconcile` repeats an interrupted call.
 */
export async function discardFile(
  database: Database,
  fileStorage: FileStorage,
  { id, temporaryPath, companionPath }: UncommittedFile,
): Promise<void> {
  if (companionPath !== null) await fileStorage.remove(companionPath);
  // Truncation frees the space that SQLite's journal needs on a full disk.
  if (await fileStorage.exists(temporaryPath)) await fileStorage.write(temporaryPath, new Uint8Array());
  deleteRow(database, id);
  await fileStorage.remove(temporaryPath);
}

/** Inserts a row for a complete file that has none, as after the loss of the database. */
async function recoverFile(
  database: Database,
  fileStorage: FileStorage,
  fields: { id: string; kind: FileKind; createdAt: number; path: string; companionPath: string | null },
): Promise<void> {
  let sizeBytes = await fileStorage.getSize(fields.path);
  if (fields.companionPath !== null) sizeBytes += await fileStorage.getSize(fields.companionPath);
  const name = `Recovered ${fields.kind} ${new Date(fields.createdAt).toISOString().slice(0, 10)}`;
  insertRow(database, { ...fields, name, sizeBytes, deviceName: null, deviceSerial: null, isTrip: false });
}

/**
 * Discards unfinished saves and deletes, recovers files that have no row, and returns the rows, newest first.
 * A file is never removed for lack of a row, and a row never for lack of a file.
 */
export async function reconcile(database: Database, fileStorage: FileStorage): Promise<SavedFile[]> {
  const rows = selectRows(database);
  const listedPaths = new Set(rows.map((row) => row.path));
  const unlistedParts = (await fileStorage.list()).flatMap((path) => {
    const parsedPath = listedPaths.has(path) ? null : parsePath(path);
    return parsedPath === null ? [] : [{ ...parsedPath, path }];
  });
  const companionPaths = new Map(
    unlistedParts.filter(({ role }) => role === 'companion').map(({ id, path }) => [id, path]),
  );

  let hasChanged = false;
  for (const { id, role, createdAt, isTemporary, path } of unlistedParts) {
    if (role === 'companion') continue;
    const companionPath = companionPaths.get(id) ?? null;
    if (isTemporary) await discardFile(database, fileStorage, { id, temporaryPath: path, companionPath });
    else await recoverFile(database, fileStorage, { id, kind: role, createdAt, path, companionPath });
    hasChanged = true;
  }
  return hasChanged ? selectRows(database) : rows;
}
