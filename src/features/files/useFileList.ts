import { useSyncExternalStore } from 'react';

import type { SavedFile } from '@/storage/schema';

import { useStorage } from '../startup/StorageContext';

/** Returns the saved files, newest first, and re-renders the caller after each save, rename and delete. */
export function useFileList(): readonly SavedFile[] {
  const { savedFiles } = useStorage();
  return useSyncExternalStore(savedFiles.subscribe, savedFiles.list);
}
