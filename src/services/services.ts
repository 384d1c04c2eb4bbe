import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { ChartHostProps } from './chartHost';
import type { DeviceLink } from './deviceLink';
import type { FileStorage, PickedFile, SharedFile } from './files';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Everything that differs between a phone, the browser preview and tests. An entry point builds it. */
export interface Services {
  deviceLink: DeviceLink;
  /** Opens the database and applies its migrations. */
  openDatabase: () => Promise<Database>;
  fileStorage: FileStorage;
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens the document picker. Resolves to an empty array when the user cancels. */
  pickFiles: () => Promise<PickedFile[]>;
  /** Renders static HTML to PDF bytes. */
  printToPdf: (html: string) => Promise<Uint8Array>;
  /** Renders a mounted native view to PNG bytes. */
  captureView: (view: View) => Promise<Uint8Array>;
  ChartHost: ComponentType<ChartHostProps>;
}
