import { Emitter } from '@/domain/emitter';
import { StorageError } from '@/domain/storageError';
import type { FilePart, StoredParts } from '@/formats/fileParts';
import type { FileStorage } from '@/services/files';
import type { Database } from '@/services/services';

import { normalizeName, validateName, type NameProblem } from './fileName';
import { createFileId, createPath, getExtension, getTemporaryPath } from './filePath';
import { discardFile, reconcile } from './reconcile';
import { findIdByName, insertRow, updateRowName } from './savedFileRows';
import type { SavedFile } from './schema';

export type FilePaths = Pick<SavedFile, 'path' | 'companionPath'>;

export interface NewFile extends Pick<SavedFile, 'kind' | 'deviceName' | 'deviceSerial' | 'isTrip'> {
  /** Truncated and numbered where it is too long or in use. */
  name: string;
  parts: StoredParts;
}

/**
 * The saved files: one row, one main file and an optional companion each.
 * Moving the main file from its temporary path commits a save, and moving it back commits a delete.
 */
export class SavedFiles {
  private readonly changes = new Emitter();

  constructor(
    private readonly database: Database,
    private readonly fileStorage: FileStorage,
    private files: readonly SavedFile[],
  ) {}

  /** Returns the newest file first. The array keeps its identity until the next change. */
  readonly list = (): readonly SavedFile[] => this.files;

  readonly subscribe = (listener: () => void): (() => void) => this.changes.subscribe(listener);

  async save({ parts: { main, companion }, ...fields }: NewFile): Promise<SavedFile> {
    const createdAt = Date.now();
    const id = createFileId(createdAt);
    const path = createPath(id, fields.kind, main.extension);
    const temporaryPath = getTemporaryPath(path);
    const companionPath = companion && createPath(id, 'companion', companion.extension);
    const sizeBytes = main.bytes.length + (companion?.bytes.length ?? 0);

    let file: SavedFile;
    try {
      await this.fileStorage.write(temporaryPath, main.bytes);
      if (companion && companionPath) await this.fileStorage.write(companionPath, companion.bytes);
      file = insertRow(this.database, { ...fields, id, createdAt, path, companionPath, sizeBytes });
      await this.fileStorage.move(temporaryPath, path);
    } catch (error) {
      // The caller needs the first error. If the rollback also fails, `reconcile` repeats it at the next start.
      await Promise.allSettled([discardFile(this.database, this.fileStorage, { id, temporaryPath, companionPath })]);
      throw error;
    }
    this.setFiles([file, ...this.files].sort((a, b) => b.createdAt - a.createdAt));
    return file;
  }

  /** Rejects with `file_missing` when the main file is gone. A missing companion is returned as null. */
  async read({ path, companionPath }: FilePaths): Promise<StoredParts> {
    const main = await this.readPart(path);
    if (main === null) throw new StorageError('file_missing', `no file at path ${path}`);
    return { main, companion: companionPath === null ? null : await this.readPart(companionPath) };
  }

  /** Returns why the file `id` cannot be renamed to `text`, or null when it can. */
  validateName(id: string, text: string): NameProblem | null {
    return validateName(normalizeName(text), (name) => (findIdByName(this.database, name) ?? id) !== id);
  }

  rename(id: string, text: string): void {
    const problem = this.validateName(id, text);
    if (problem !== null) throw new Error(`name "${text}" is invalid: ${problem}`);
    const fields = updateRowName(this.database, id, normalizeName(text));
    this.setFiles(this.files.map((file) => (file.id === id ? { ...file, ...fields } : file)));
  }

  /** Deletes `files` in order, and stops at the first failure. */
  async delete(files: readonly SavedFile[]): Promise<void> {
    const deletedIds = new Set<string>();
    try {
      for (const { id, path, companionPath } of files) {
        const temporaryPath = getTemporaryPath(path);
        if (await this.fileStorage.exists(path)) await this.fileStorage.move(path, temporaryPath);
        await discardFile(this.database, this.fileStorage, { id, temporaryPath, companionPath });
        deletedIds.add(id);
      }
    } finally {
      this.setFiles(this.files.filter(({ id }) => !deletedIds.has(id)));
    }
  }

  private async readPart(path: string): Promise<FilePart | null> {
    if (!(await this.fileStorage.exists(path))) return null;
    return { extension: getExtension(path), bytes: await this.fileStorage.read(path) };
  }

  private setFiles(files: readonly SavedFile[]): void {
    this.files = files;
    this.changes.emit();
  }
}

/** Reconciles the rows with the files, and returns the result. */
export async function openSavedFiles(database: Database, fileStorage: FileStorage): Promise<SavedFiles> {
  return new SavedFiles(database, fileStorage, await reconcile(database, fileStorage));
}
