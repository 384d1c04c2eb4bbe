import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { Button, BUTTON_ROW_ITEM, ButtonRow } from '@/ui/Button';
import { CardGroup } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { formatCount, formatNumber } from '@/ui/formatNumber';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { SPACING } from '@/ui/theme';
import { Text } from '@/ui/Text';

import { useFileList } from '../files/useFileList';
import { useTransferStatus } from '../transfer/useTransfer';
import type { Logger } from './logger';
import { getStoredCount, type LoggerDownload, type LoggerState, type SavedDownload } from './loggerState';
import type { RecordingDownload } from './useRecordingDownload';

interface StoredRecordingCardProps extends Pick<RecordingDownload, 'downloadAndSave' | 'isSaving'> {
  logger: Logger;
}

function UnsavedDownloadCard({
  logger,
  download: { range, recordCount, isPartial, recordings },
  downloadAndSave,
  isSaving,
}: StoredRecordingCardProps & { download: LoggerDownload }): ReactElement {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const totalText = formatCount(range.endIndex - range.firstIndex, 'record');
  return (
    <View style={styles.unsavedDownload}>
      {isPartial ? (
        <Banner
          title="Erased during the download"
          message={`Only the first ${formatNumber(recordCount)} of ${totalText} arrived. The device no longer has the rest.`}
        />
      ) : (
        <Banner
          tone={isSaving ? 'accent' : 'warning'}
          title={isSaving ? 'Saving the recording' : 'Downloaded, but not saved'}
          message={`The phone holds ${formatCount(recordCount, 'record')} until you leave the device.`}
        />
      )}
      {recordings.length > 1 && (
        <Text color="textSecondary">
          The device’s clock went back during the recording. Saving makes {formatCount(recordings.length, 'file')}, so
          that every record keeps its time.
        </Text>
      )}
      <ButtonRow>
        <Button
          label="Discard"
          accessibilityLabel="Discard download"
          variant="secondary"
          isDisabled={isSaving}
          onPress={() => setIsDiscarding(true)}
          style={BUTTON_ROW_ITEM}
        />
        <Button
          label={isPartial ? 'Save this part' : 'Save'}
          isLoading={isSaving}
          onPress={downloadAndSave}
          style={BUTTON_ROW_ITEM}
        />
      </ButtonRow>
      {isDiscarding && (
        <ConfirmSheet
          title="Discard the download?"
          message="If the device has erased this recording, it cannot be downloaded again."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => logger.discardDownload()}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
}

function describeStoredRecords(state: LoggerState): string {
  const storedCount = getStoredCount(state);
  if (state.isCurrent && state.config?.state === 'recording') return 'The records so far';
  if (storedCount === null) return 'As a graph file';
  return storedCount === 0 ? 'The device holds no recording' : `${formatCount(storedCount, 'record')}, as a graph`;
}

function describeSavedDownload({ fileIds, range, recordCount }: SavedDownload): string {
  const overwrittenCount = range.endIndex - range.firstIndex - recordCount;
  return [
    `Saved ${formatCount(recordCount, 'record')}`,
    fileIds.length > 1 && `In ${fileIds.length} files, because the device’s clock went back`,
    overwrittenCount > 0 && `${formatNumber(overwrittenCount)} overwritten during the download`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Offers the download, and then links to the saved file, or to Files when there are several. */
export function StoredRecordingCard(props: StoredRecordingCardProps): ReactElement {
  const { logger, downloadAndSave } = props;
  const state = useStore(logger.store);
  const isDownloading = useTransferStatus(logger.transfer) === 'running';
  const isConnected = useSessionState(({ link }) => link === 'connected');
  const { unsavedDownload, savedDownload } = state;
  const savedFile = useFileList().find(({ id }) => savedDownload?.fileIds.includes(id));

  function getSubtitle(): string {
    if (isDownloading) return 'Downloading…';
    return isConnected ? describeStoredRecords(state) : 'No link to the device';
  }

  if (unsavedDownload !== null) return <UnsavedDownloadCard {...props} download={unsavedDownload} />;
  return (
    <CardGroup>
      <ListRow
        title="Download recording"
        subtitle={getSubtitle()}
        leading={<IconTile icon={Download} tone="accent" />}
        isDisabled={isDownloading || !isConnected || getStoredCount(state) === 0}
        hasChevron
        onPress={downloadAndSave}
      />
      {savedDownload && savedFile && (
        <ListRow
          title={savedFile.name}
          subtitle={describeSavedDownload(savedDownload)}
          leading={<IconTile icon={ChartLine} tone="success" />}
          hasChevron
          onPress={() => router.navigate(savedDownload.fileIds.length > 1 ? '/files' : `/files/${savedFile.id}`)}
        />
      )}
    </CardGroup>
  );
}

const styles = StyleSheet.create({ unsavedDownload: { gap: SPACING.sm } });
