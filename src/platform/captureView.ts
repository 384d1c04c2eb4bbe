import { fromBase64 } from '@exodus/bytes/base64.js';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** On Android, `view` needs `collapsable={false}`. A base64 result leaves no file in the cache. */
export async function captureView(view: View): Promise<Uint8Array> {
  return fromBase64(await captureRef(view, { format: 'png', result: 'base64' }));
}
