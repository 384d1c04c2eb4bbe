import { createContext, use } from 'react';

import type { KnownDevices } from '@/storage/knownDevices';
import type { PasswordAttemptStore } from '@/storage/passwordAttempts';
import type { SavedFiles } from '@/storage/savedFiles';

export interface Storage {
  knownDevices: KnownDevices;
  passwordAttempts: PasswordAttemptStore;
  savedFiles: SavedFiles;
}

export const StorageContext = createContext<Storage | null>(null);

export function useStorage(): Storage {
  const storage = use(StorageContext);
  if (storage === null) throw new Error('useStorage was called outside StorageContext');
  return storage;
}
