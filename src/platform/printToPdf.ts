import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

const A4_SIZE_PT = { width: 595, height: 842 };

/** Applies on iOS only. Android takes the margins from the `@page` rule of the HTML. */
const MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

/** Applies on Android only, where a WebView otherwise scales text by the phone's font size setting. */
const TEXT_ZOOM_PCT = 100;

export async function printToPdf(html: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, margins: MARGINS_PT, textZoom: TEXT_ZOOM_PCT });
  const cacheFile = new File(uri);
  try {
    return await cacheFile.bytes();
  } finally {
    cacheFile.delete();
  }
}
