import type { FileContent } from '@/domain/fileContent';

import { writeGraphCsv } from './csv/graphCsvWriter';
import { writeLogCsv } from './csv/logCsv';
import { writeSettingsCsv } from './csv/settingsCsv';
import { writeStatusCsv } from './csv/statusCsv';
import { createCheckpoint, type ParseOptions } from './parseProgress';

/** Returns the CSV of `content`. Rejects with a `FormatError` when it has no event, sample or setting. */
export function serializeFile(content: FileContent, options?: ParseOptions): Promise<Uint8Array> {
  const checkpoint = createCheckpoint(options);
  switch (content.kind) {
    case 'status':
      return writeStatusCsv(content, checkpoint);
    case 'log':
      return writeLogCsv(content, checkpoint);
    case 'graph':
      return writeGraphCsv(content.recording, checkpoint);
    case 'settings':
      return writeSettingsCsv(content, checkpoint);
  }
}
