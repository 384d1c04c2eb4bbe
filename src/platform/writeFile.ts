import { Paths, type File } from 'expo-file-system';

import { StorageError } from '@/domain/storageError';

/** File systems refuse writes shortly before the reported free space reaches 0. */
const RESERVED_BYTES = 1_000_000;

/** Writes all of `bytes`, and creates the parent directory. Throws `disk_full` when they do not fit. */
export function writeFile(file: File, bytes: Uint8Array): void {
  try {
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    // The native modules read a typed array through its buffer, which an empty array may not have.
    file.write(bytes.length === 0 ? '' : bytes);
    // Android makes one FileChannel.write call, which writes a prefix without an error when the disk fills.
    if (file.size !== bytes.length) throw new Error(`wrote ${file.size} bytes; expected ${bytes.length}`);
  } catch (error) {
    // The native errors have no code for a full disk.
    if (Paths.availableDiskSpace >= bytes.length + RESERVED_BYTES) throw error;
    throw new StorageError('disk_full', `no space for ${bytes.length} bytes`, { cause: error });
  }
}
