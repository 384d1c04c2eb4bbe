import type { Services } from '@/services/services';

import { captureView } from './captureView';
import { fileStorage } from './fileStorage';
import { openDatabase } from './openDatabase';
import { pickFiles } from './pickFiles';
import { printToPdf } from './printToPdf';
import { shareFile } from './shareFile';

/** The phone's services for the database and files. This module does not load the Bluetooth library. */
export const fileServices = {
  openDatabase,
  fileStorage,
  shareFile,
  pickFiles,
  printToPdf,
  captureView,
} satisfies Partial<Services>;
