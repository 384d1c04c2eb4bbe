import { decodeTextChunks, hasUndecodedText } from '../decodeText';
import type { Checkpoint } from '../parseProgress';

/** The text of a CSV file. It stays in chunks, because one operation on 64 MB of text would block the UI. */
export interface CsvText {
  /** A chunk can end anywhere in a row. */
  chunks: string[];
  hasQuotes: boolean;
  hasUndecodedText: boolean;
}

export async function decodeCsvText(bytes: Uint8Array, checkpoint: Checkpoint): Promise<CsvText> {
  const text: CsvText = { chunks: [], hasQuotes: false, hasUndecodedText: false };
  await decodeTextChunks(bytes, checkpoint, (chunk) => {
    text.chunks.push(chunk);
    text.hasQuotes ||= chunk.includes('"');
    text.hasUndecodedText ||= hasUndecodedText(chunk);
  });
  return text;
}
