import type { Page } from '@playwright/test';

import { pressButton } from '../browser/fixtures';
import { serializeSamples } from '../helpers/fileSamples';

/** Presses Import on Saved files, and picks the samples. */
export async function importSamples(page: Page, samplesByFileName) {
  const files = await serializeSamples(samplesByFileName);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Import')]);
  await chooser.setFiles(
    files.map(({ fileName, bytes }) => ({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(bytes) })),
  );
}
