import { useStore } from 'zustand';

import { showError } from '@/ui/toast';

import { useLeaveWarning } from '../dashboard/LeaveGuard';
import { useFileList } from '../files/useFileList';
import { useSaveFile } from '../files/useSaveFile';
import { useTransferStatus } from '../transfer/useTransfer';
import type { Logger } from './logger';
import { getSavedFileIds, type LoggerDownload } from './loggerState';

/** A download that makes more files stays unsaved until the user has seen their number and taps Save. */
const MAX_UNCONFIRMED_FILE_COUNT = 5;

export interface RecordingDownload {
  /** Downloads the recording and saves it. An earlier download that is still unsaved is saved instead. */
  downloadAndSave: () => void;
  isSaving: boolean;
  /** True when saved files hold the whole stored recording. */
  isRecordingSaved: boolean;
}

function getNamePrefix({ recordings, isPartial }: LoggerDownload, index: number): string {
  const name = isPartial ? 'Partial recording' : 'Recording';
  return recordings.length === 1 ? name : `${name} (${index + 1} of ${recordings.length})`;
}

export function useRecordingDownload(logger: Logger): RecordingDownload {
  const { saveFile, isSaving } = useSaveFile();
  const isDownloading = useTransferStatus(logger.transfer) === 'running';
  const unsavedDownload = useStore(logger.store, (state) => state.unsavedDownload);
  const savedFileIds = useStore(logger.store, getSavedFileIds);
  const files = useFileList();
  const isRecordingSaved = savedFileIds?.every((fileId) => files.some(({ id }) => id === fileId)) ?? false;

  useLeaveWarning(isDownloading ? 'The recording is still downloading. Nothing is saved if you leave.' : null);
  useLeaveWarning(unsavedDownload && 'The downloaded recording is not saved yet.');

  async function saveDownload(download: LoggerDownload): Promise<void> {
    const { recordings, fileIds } = download;
    if (recordings.length === 0) {
      logger.discardDownload();
      return showError('Nothing to save', 'The device measures none of the channels that it recorded.');
    }
    for (const [index, recording] of recordings.entries()) {
      if (index < fileIds.length) continue;
      const file = await saveFile({ kind: 'graph', recording }, { namePrefix: getNamePrefix(download, index) });
      if (file === null) return;
      logger.markSaved(file.id);
    }
  }

  async function downloadAndSave(): Promise<void> {
    if (unsavedDownload !== null) return saveDownload(unsavedDownload);
    const download = await logger.downloadRecording();
    if (download === null || download.isPartial || download.recordings.length > MAX_UNCONFIRMED_FILE_COUNT) return;
    await saveDownload(download);
  }

  return { downloadAndSave: () => void downloadAndSave(), isSaving, isRecordingSaved };
}
