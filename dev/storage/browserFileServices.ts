import type { View } from 'react-native';

import { captureView } from '@/platform/captureView';
import type { PickedFile, SharedFile } from '@/services/files';
import type { Services } from '@/services/services';

import { openMemoryDatabase } from './memoryDatabase';
import { MemoryFileStorage } from './memoryFileStorage';
import { createPlaceholderPdf } from './placeholderPdf';

async function downloadFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

async function pickFiles(): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Array.from(input.files ?? [], (file) => ({
    fileName: file.name,
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}

/** Shows `html` in the print dialog. A page cannot read the dialog's output, so the result is a placeholder. */
async function printToPdf(html: string): Promise<Uint8Array> {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  frame.remove();
  return createPlaceholderPdf();
}

/**
 * react-native-web draws an `Image` as a CSS background behind a transparent `<img>`. The browser implementation of
 * react-native-view-shot captures a background at one pixel per CSS pixel, and an `<img>` at its full resolution.
 */
function captureViewWithSharpImages(view: View): Promise<Uint8Array> {
  for (const image of (view as unknown as HTMLElement).querySelectorAll('img')) {
    image.style.opacity = '1';
    image.style.zIndex = '0';
  }
  return captureView(view);
}

/** The browser's services for the database and files. A reload of the page discards their data. */
export const browserFileServices = {
  openDatabase: () => openMemoryDatabase(),
  fileStorage: new MemoryFileStorage(),
  shareFile: downloadFile,
  pickFiles,
  printToPdf,
  captureView: captureViewWithSharpImages,
} satisfies Partial<Services>;
