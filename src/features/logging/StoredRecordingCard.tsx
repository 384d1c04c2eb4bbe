import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { Button, BUTTON_ROW_ITEM, ButtonRow } from '@/ui/Button';
import { Card, CardGroup } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { formatCount, formatNumber } from '@/ui/formatNumber';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

import { useFileList } from '../files/useFileList';
import { TransferCard } from '../transfer/TransferCard';
import { useTransferStatus } from '../transfer/useTransfer';
import type { Logger } from './logger';
import { getStoredCount, type LoggerDownload, type LoggerState } from './loggerState';
import type { RecordingDownload } from './useRecordingDownload';

interface StoredRecordingCardProps extends Pick<RecordingDownload, 'downloadAndSave' | 'isSaving'> {
  logger: Logger;
}

function UnsavedDownloadCard({
  logger,
  download: { range, recordCount, isPartial },
  downloadAndSave,
  isSaving,
}: StoredRecordingCardProps & { download: LoggerDownload }): ReactElement {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const totalText = formatCount(range.endIndex - range.firstIndex, 'record');
  return (
    <Card>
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
    </Card>
  );
}

function describeStoredRecords(state: LoggerState): string {
  const storedCount = getStoredCount(state);
  if (state.isCurrent && state.config?.state === 'recording') return 'The records so far, as a graph file';
  if (storedCount === null) return 'Saves it as a graph file';
  return storedCount === 0 ? 'The device holds no recording' : `${formatCount(storedCount, 'record')}, as a graph file`;
}

function describeSavedDownload({ range, recordCount, clockResetCount }: Omit<LoggerDownload, 'recording'>): string {
  const overwrittenCount = range.endIndex - range.firstIndex - recordCount;
  return [
    `Saved ${formatCount(recordCount, 'record')}`,
    overwrittenCount > 0 && `${formatNumber(overwrittenCount)} overwritten during the download`,
    clockResetCount > 0 && 'The device’s clock went back, so later times are shifted',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Offers the download, shows its progress, and then links to the saved file. */
export function StoredRecordingCard(props: StoredRecordingCardProps): ReactElement {
  const { logger, downloadAndSave } = props;
  const state = useStore(logger.store);
  const transferStatus = useTransferStatus(logger.transfer);
  const isConnected = useSessionState(({ link }) => link === 'connected');
  const { unsavedDownload, savedDownload } = state;
  const savedFile = useFileList().find(({ id }) => id === savedDownload?.fileId);

  if (unsavedDownload !== null) return <UnsavedDownloadCard {...props} download={unsavedDownload} />;
  if (transferStatus === 'running' || transferStatus === 'failed') {
    return (
      <TransferCard
        transfer={logger.transfer}
        title="Downloading the recording"
        recordName="record"
        onRetry={downloadAndSave}
      />
    );
  }
  return (
    <CardGroup>
      <ListRow
        title="Download recording"
        subtitle={isConnected ? describeStoredRecords(state) : 'No link to the device'}
        leading={<IconTile icon={Download} tone="accent" />}
        isDisabled={!isConnected || getStoredCount(state) === 0}
        hasChevron
        onPress={downloadAndSave}
      />
      {savedDownload && savedFile && (
        <ListRow
          title={savedFile.name}
          subtitle={describeSavedDownload(savedDownload)}
          leading={<IconTile icon={ChartLine} tone="success" />}
          hasChevron
          onPress={() => router.navigate(`/files/${savedFile.id}`)}
        />
      )}
    </CardGroup>
  );
}
