import { useStore } from 'zustand';

import { showError } from '@/ui/toast';

import { useLeaveWarning } from '../dashboard/LeaveGuard';
import { useFileList } from '../files/useFileList';
import { useSaveFile } from '../files/useSaveFile';
import { useTransferStatus } from '../transfer/useTransfer';
import type { Logger } from './logger';
import { getSavedFileId, type LoggerDownload } from './loggerState';

export interface RecordingDownload {
  /** Downloads the recording and saves it. An earlier download that is still unsaved is saved instead. */
  downloadAndSave: () => void;
  isSaving: boolean;
  /** True when a saved file holds the whole stored recording. */
  isRecordingSaved: boolean;
}

export function useRecordingDownload(logger: Logger): RecordingDownload {
  const { saveFile, isSaving } = useSaveFile();
  const isDownloading = useTransferStatus(logger.transfer) === 'running';
  const unsavedDownload = useStore(logger.store, (state) => state.unsavedDownload);
  const savedFileId = useStore(logger.store, getSavedFileId);
  const isRecordingSaved = useFileList().some(({ id }) => id === savedFileId);

  useLeaveWarning(isDownloading ? 'The recording is still downloading. Nothing is saved if you leave.' : null);
  useLeaveWarning(unsavedDownload && 'The downloaded recording is not saved yet.');

  async function saveDownload(download: LoggerDownload): Promise<void> {
    const { recording, isPartial } = download;
    if (recording.channels.length === 0) {
      logger.discardDownload();
      return showError('Nothing to save', 'The device measures none of the channels that it recorded.');
    }
    const file = await saveFile(
      { kind: 'graph', recording },
      { namePrefix: isPartial ? 'Partial recording' : 'Recording' },
    );
    if (file !== null) logger.markSaved(download, file.id);
  }

  async function downloadAndSave(): Promise<void> {
    if (unsavedDownload !== null) return saveDownload(unsavedDownload);
    const download = await logger.downloadRecording();
    if (download !== null && !download.isPartial) await saveDownload(download);
  }

  return { downloadAndSave: () => void downloadAndSave(), isSaving, isRecordingSaved };
}
