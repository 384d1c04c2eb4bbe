import { desc } from 'drizzle-orm';

import type { KnownDevice } from '@/domain/device';
import type { Database } from '@/services/services';

import { knownDevicesTable } from './schema';

export interface KnownDevices {
  /** Returns the most recently connected device first. */
  list(): KnownDevice[];
  /** Inserts `device`, or replaces the device with the same Bluetooth id. */
  remember(device: KnownDevice): void;
}

export function createKnownDevices(database: Database): KnownDevices {
  return {
    list: () => database.select().from(knownDevicesTable).orderBy(desc(knownDevicesTable.lastConnectedAt)).all(),
    remember: (device) => {
      database
        .insert(knownDevicesTable)
        .values(device)
        .onConflictDoUpdate({ target: knownDevicesTable.id, set: device })
        .run();
    },
  };
}
