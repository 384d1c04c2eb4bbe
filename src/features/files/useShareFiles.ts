import { CancelledError, type ParseOptions } from '@/formats/parseProgress';
import { useServices } from '@/services/ServicesProvider';
import type { SavedFile } from '@/storage/schema';
import { showError } from '@/ui/toast';

import { useStorage } from '../startup/StorageContext';
import { createSharedFile } from './createSharedFile';
import { describeFileError } from './describeFileError';

interface ShareOptions extends ParseOptions {
  /** Called before the share sheet opens. */
  onPrepared?: () => void;
}

/** Returns a function that opens the share sheet for `files`. It shows a failure as a toast, and never rejects. */
export function useShareFiles(): (files: readonly SavedFile[], options?: ShareOptions) => Promise<void> {
  const { savedFiles } = useStorage();
  const { shareFile } = useServices();
  return async (files, options) => {
    try {
      const sharedFile = await createSharedFile(savedFiles, files, options);
      options?.onPrepared?.();
      await shareFile(sharedFile);
    } catch (error) {
      if (!(error instanceof CancelledError)) showError('Not shared', describeFileError(error));
    }
  };
}
