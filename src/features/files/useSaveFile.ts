import { useRef, useState } from 'react';

import type { FileContent } from '@/domain/fileContent';
import type { StoredParts } from '@/formats/fileParts';
import { serializeFile } from '@/formats/serializeFile';
import type { SavedFile } from '@/storage/schema';
import { showError, showSuccess } from '@/ui/toast';

import { useStorage } from '../startup/StorageContext';
import { createDefaultName, getContentMetadata } from './contentMetadata';
import { describeFileError } from './describeFileError';
import { addReportDevice, type ReportDevice } from './reportDevice';
import { useShareFiles } from './useShareFiles';

type SavableContent = FileContent | { kind: 'report'; device: ReportDevice | null; pdf: Uint8Array };

interface SaveOptions {
  /** The picture of a live graph. It is shared and deleted with the file. */
  png?: Uint8Array;
  /** Replaces the text before the date in the default name, such as "Live graph". */
  namePrefix?: string;
  /** Opens the share sheet after the save. */
  shouldShare?: boolean;
}

interface FileSaver {
  /** Shows the result as a toast, and never rejects. Resolves to null after a failure, or during another save. */
  saveFile: (content: SavableContent, options?: SaveOptions) => Promise<SavedFile | null>;
  isSaving: boolean;
}

async function createParts(content: SavableContent, png: Uint8Array | undefined): Promise<StoredParts> {
  if (content.kind === 'report') {
    const bytes = content.device ? addReportDevice(content.pdf, content.device) : content.pdf;
    return { main: { extension: 'pdf', bytes }, companion: null };
  }
  return {
    main: { extension: 'csv', bytes: await serializeFile(content) },
    companion: png ? { extension: 'png', bytes: png } : null,
  };
}

export function useSaveFile(): FileSaver {
  const { savedFiles } = useStorage();
  const shareFiles = useShareFiles();
  const [isSaving, setIsSaving] = useState(false);
  // The second press of a double tap can arrive before `isSaving` is rendered.
  const isSavingRef = useRef(false);

  async function saveFile(content: SavableContent, options: SaveOptions = {}): Promise<SavedFile | null> {
    if (isSavingRef.current) return null;
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      const file = await savedFiles.save({
        ...getContentMetadata(content),
        name: createDefaultName(content, options.namePrefix),
        parts: await createParts(content, options.png),
      });
      showSuccess('Saved to files', file.name);
      if (options.shouldShare) await shareFiles([file]);
      return file;
    } catch (error) {
      showError('Not saved', describeFileError(error));
      return null;
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  return { saveFile, isSaving };
}
