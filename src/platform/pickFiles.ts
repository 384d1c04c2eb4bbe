import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '@/services/files';

export async function pickFiles(): Promise<PickedFile[]> {
  // Android's providers disagree on the MIME type of CSV, so every type is offered.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const cacheCopy = new File(uri);
    return {
      fileName: name,
      // An Android provider can omit the asset's size.
      sizeBytes: cacheCopy.size,
      read: () => cacheCopy.bytes(),
      release: () => {
        if (cacheCopy.exists) cacheCopy.delete();
      },
    };
  });
}
