/** The app's private directory of saved files. Each path is a file name relative to it. */
export interface FileStorage {
  list(): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  /** In bytes. */
  getSize(path: string): Promise<number>;
  read(path: string): Promise<Uint8Array>;
  /** Not atomic: an interruption can leave a partial file. A full disk rejects with a `StorageError`. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** `toPath` must not exist. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(path: string): Promise<void>;
}

export interface SharedFile {
  /** The sanitized file name, with its extension. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  read(): Promise<Uint8Array>;
  /** Deletes the temporary copy, where the picker made one. */
  release?(): void;
}
