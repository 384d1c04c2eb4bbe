import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DeviceType } from '@/domain/device';
import type { FileKind } from '@/domain/fileContent';

export const knownDevicesTable = sqliteTable('known_devices', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  type: text('type').$type<DeviceType>().notNull(),
  serial: text('serial').notNull(),
  firmware: text('firmware').notNull(),
  lastConnectedAt: integer('last_connected_at').notNull(),
});

export const passwordAttemptsTable = sqliteTable('password_attempts', {
  serial: text('serial').primaryKey(),
  /** The wrong passwords since the last lock or accepted password. */
  failureCount: integer('failure_count').notNull(),
  /** Epoch milliseconds at which the lock ends. */
  lockedUntil: integer('locked_until'),
});

export const savedFilesTable = sqliteTable('saved_files', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** `foldName(name)`. SQLite's NOCASE collation covers ASCII only. */
  foldedName: text('folded_name').notNull().unique(),
  kind: text('kind').$type<FileKind>().notNull(),
  deviceName: text('device_name'),
  /** Identifies the device on any phone, which a Bluetooth id does not. */
  deviceSerial: text('device_serial'),
  /** True for a graph that contains a trip. */
  isTrip: integer('is_trip', { mode: 'boolean' }).notNull(),
  /** Epoch milliseconds at which the file was saved or imported. */
  createdAt: integer('created_at').notNull(),
  /** Relative to `FileStorage`, because the iOS container path changes with each app update. */
  path: text('path').notNull(),
  /** The PNG of a live graph, or the .dat of a COMTRADE .cfg. */
  companionPath: text('companion_path'),
  /** Includes the companion. */
  sizeBytes: integer('size_bytes').notNull(),
});

export type SavedFile = typeof savedFilesTable.$inferSelect;
