import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/services/files';

import { writeFile } from './writeFile';

export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  // On Android the receiving app can read the copy after `shareAsync` resolves, so the next share deletes it.
  const directory = new Directory(Paths.cache, 'shared-file');
  if (directory.exists) directory.delete();

  const file = new File(directory, fileName);
  writeFile(file, bytes);
  await shareAsync(file.uri, { mimeType });
}
