import { isStorageError } from '@/domain/storageError';
import { FormatError } from '@/formats/formatError';

/** Returns the cause of a failed file operation and what to do, in the user's words. */
export function describeFileError(error: unknown): string {
  if (error instanceof FormatError) return error.message;
  if (isStorageError(error, 'disk_full')) return 'The phone is out of storage. Free some space, then try again.';
  if (isStorageError(error, 'file_missing')) return 'The file is missing from this phone. You can delete its entry.';
  return 'The phone reported an error. Check that it has free storage, then try again.';
}
