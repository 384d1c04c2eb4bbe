import { eq } from 'drizzle-orm';

import type { Database } from '@/services/services';

import { passwordAttemptsTable } from './schema';

export type PasswordAttempts = Omit<typeof passwordAttemptsTable.$inferSelect, 'serial'>;

/** The wrong password attempts by serial number. It never holds a password. */
export interface PasswordAttemptStore {
  get(serial: string): PasswordAttempts | undefined;
  set(serial: string, attempts: PasswordAttempts): void;
}

/** A failed write goes to `onWriteError` instead of the caller: a full disk must not keep the user from the device. */
export function createPasswordAttemptStore(database: Database, onWriteError: () => void): PasswordAttemptStore {
  return {
    get: (serial) =>
      database.select().from(passwordAttemptsTable).where(eq(passwordAttemptsTable.serial, serial)).get(),
    set: (serial, attempts) => {
      try {
        database
          .insert(passwordAttemptsTable)
          .values({ serial, ...attempts })
          .onConflictDoUpdate({ target: passwordAttemptsTable.serial, set: attempts })
          .run();
      } catch {
        onWriteError();
      }
    },
  };
}
