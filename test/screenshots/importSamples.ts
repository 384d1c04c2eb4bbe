import type { Page } from '@playwright/test';

import { importFiles } from '../browser/fixtures';
import { serializeSamples } from '../helpers/fileSamples';

/** Presses Import on Saved files, and picks the samples. */
export async function importSamples(page: Page, samplesByFileName) {
  const files = await serializeSamples(samplesByFileName);
  await importFiles(
    page,
    files.map(({ fileName, bytes }) => ({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(bytes) })),
  );
}
