import { useState, type ReactElement } from 'react';

import type { SavedFile } from '@/storage/schema';

import { DeleteSheet } from './DeleteSheet';
import { FileMenuSheet } from './FileMenuSheet';
import { ProgressSheet } from './ProgressSheet';
import { RenameSheet } from './RenameSheet';
import { useExclusiveTask } from './useExclusiveTask';
import { useShareFiles } from './useShareFiles';

type OpenSheet =
  | { type: 'menu' | 'rename'; file: SavedFile }
  | { type: 'delete'; files: readonly SavedFile[] }
  | { type: 'share'; fraction: number };

export interface FileActions {
  openMenu: (file: SavedFile) => void;
  shareFiles: (files: readonly SavedFile[]) => void;
  confirmDelete: (files: readonly SavedFile[]) => void;
  /** The open sheet, which the caller renders. */
  sheet: ReactElement | null;
}

/** Share, rename and delete, for the list and the viewer. */
export function useFileActions({ onDeleted }: { onDeleted: () => void }): FileActions {
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const openShareSheet = useShareFiles();
  const { runTask, abortTask } = useExclusiveTask();
  const closeSheet = (): void => setOpenSheet(null);
  const confirmDelete = (files: readonly SavedFile[]): void => setOpenSheet({ type: 'delete', files });

  function shareFiles(files: readonly SavedFile[]): void {
    runTask(async (signal) => {
      closeSheet();
      // Progress is reported only for a zip that takes long enough to yield.
      const onProgress = (fraction: number): void => setOpenSheet({ type: 'share', fraction });
      await openShareSheet(files, { signal, onProgress, onPrepared: closeSheet });
      closeSheet();
    });
  }

  function renderSheet(sheet: OpenSheet): ReactElement {
    switch (sheet.type) {
      case 'menu':
        return (
          <FileMenuSheet
            file={sheet.file}
            onShare={() => shareFiles([sheet.file])}
            onRename={() => setOpenSheet({ type: 'rename', file: sheet.file })}
            onDelete={() => confirmDelete([sheet.file])}
            onClose={closeSheet}
          />
        );
      case 'rename':
        return <RenameSheet file={sheet.file} onClose={closeSheet} />;
      case 'delete':
        return (
          <DeleteSheet
            files={sheet.files}
            onDeleted={() => {
              closeSheet();
              onDeleted();
            }}
            onCancel={closeSheet}
          />
        );
      case 'share':
        return <ProgressSheet title="Preparing to share" fraction={sheet.fraction} onCancel={abortTask} />;
    }
  }

  return {
    openMenu: (file) => setOpenSheet({ type: 'menu', file }),
    shareFiles,
    confirmDelete,
    sheet: openSheet && renderSheet(openSheet),
  };
}
