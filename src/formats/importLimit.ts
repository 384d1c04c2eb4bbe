import { FormatError } from './formatError';

const BYTES_PER_MB = 1024 * 1024;

/** The largest import, unpacked. */
export const MAX_IMPORT_BYTES = 64 * BYTES_PER_MB;

/** Throws a `FormatError` when `sizeBytes` exceeds `MAX_IMPORT_BYTES`. `subject` starts the message: "The file". */
export function assertImportSize(sizeBytes: number, subject: string): void {
  if (sizeBytes <= MAX_IMPORT_BYTES) return;
  const sizeMb = Math.ceil(sizeBytes / BYTES_PER_MB);
  throw new FormatError(`${subject} is ${sizeMb} MB. The limit is ${MAX_IMPORT_BYTES / BYTES_PER_MB} MB.`);
}
