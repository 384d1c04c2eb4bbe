import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { SavedFile } from '@/storage/schema';

interface FileSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Starts selection mode where necessary, and replaces the selection. */
  selectFiles: (files: readonly SavedFile[]) => void;
  toggleFile: (file: SavedFile) => void;
  endSelection: () => void;
}

/** Holds the list's selection mode, which Android's back button ends. */
export function useFileSelection(): FileSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    selectFiles: (files) => setSelectedIds(new Set(files.map(({ id }) => id))),
    toggleFile: ({ id }) =>
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      }),
    endSelection: () => setSelectedIds(null),
  };
}
