import type { FileContent } from '@/domain/fileContent';

export type FileExtension = 'csv' | 'png' | 'pdf' | 'cfg' | 'dat' | 'cff';

export interface FilePart {
  /** Names the format of `bytes`. For an import it comes from the content, not from the picked file's name. */
  extension: FileExtension;
  bytes: Uint8Array;
}

/** The bytes of one saved file. */
export interface StoredParts {
  main: FilePart;
  /** The PNG of a live graph, or the .dat of a .cfg. */
  companion: FilePart | null;
}

export interface ParsedFile {
  content: FileContent;
  /** What could not be read or was left out, in the user's words. */
  warnings: string[];
}

export interface ImportedFile {
  status: 'read';
  /** The name of the main part, with its extension and without a zip's directories. */
  fileName: string;
  /** The original bytes. */
  parts: StoredParts;
  /** A report is a PDF, which is not parsed. */
  content: FileContent | { kind: 'report' };
  warnings: string[];
}

export interface FailedImport {
  status: 'failed';
  fileName: string;
  /** Names the cause, in the user's words. */
  message: string;
}

export type ImportResult = ImportedFile | FailedImport;
