import { useFocusEffect } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSession, useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';
import { Skeleton } from '@/ui/Skeleton';

import { describeDeviceError } from '../dashboard/describeDeviceError';
import { DeviceScreen } from '../dashboard/DeviceScreen';
import { useLeaveWarning } from '../dashboard/LeaveGuard';
import { ClockBanner } from '../logs/ClockBanner';
import { TransferCard } from '../transfer/TransferCard';
import { useTransfer, useTransferStatus } from '../transfer/useTransfer';
import { Logger } from './logger';
import { LoggerActionSheet } from './LoggerActionSheet';
import type { LoggerAction } from './loggerAvailability';
import { countEdits } from './loggerState';
import { LoggerStatusCard } from './LoggerStatusCard';
import { LoggingParameterForm } from './LoggingParameterForm';
import { PendingEditsFooter } from './PendingEditsFooter';
import { StoredRecordingCard } from './StoredRecordingCard';
import { useRecordingDownload } from './useRecordingDownload';

/** A tab stays mounted for the whole session, so its edits and its download outlast a change of tab. */
export function LoggingScreen(): ReactElement {
  const session = useSession();
  const transfer = useTransfer();
  const transferStatus = useTransferStatus(transfer);
  const [logger] = useState(() => new Logger(session, transfer));
  const state = useStore(logger.store);
  const isConnected = useSessionState(({ link }) => link === 'connected');
  const { downloadAndSave, isSaving, isRecordingSaved } = useRecordingDownload(logger);
  const [action, setAction] = useState<LoggerAction | null>(null);
  const { config, readError, isOutcomeUnknown } = state;
  const editCount = countEdits(state);

  useFocusEffect(useCallback(() => logger.watch(), [logger]));
  useLeaveWarning(editCount > 0 ? 'Your changes to the logging parameters are not on the device yet.' : null);

  function renderContent(): ReactElement | null {
    if (config === null) {
      if (isConnected) return readError === null ? <Skeleton label="Reading the logging state" /> : null;
      return (
        <EmptyState
          icon={CircleDot}
          tone="neutral"
          title="Logging state unknown"
          message="It is read when the link is back."
        />
      );
    }
    return (
      <>
        <LoggerStatusCard
          logger={logger}
          config={config}
          onStart={() => setAction('start')}
          onStop={() => setAction('stop')}
        />
        <StoredRecordingCard logger={logger} downloadAndSave={downloadAndSave} isSaving={isSaving} />
        <LoggingParameterForm logger={logger} config={config} />
      </>
    );
  }

  function renderFooter(): ReactElement | null {
    const showsTransfer = transferStatus === 'running' || transferStatus === 'failed';
    const showsEdits = editCount > 0 && transferStatus !== 'running';
    if (!showsTransfer && !showsEdits) return null;
    return (
      <>
        <TransferCard
          transfer={transfer}
          title="Downloading the recording"
          recordName="record"
          onRetry={downloadAndSave}
          isFrameless
        />
        {showsEdits && <PendingEditsFooter logger={logger} editCount={editCount} onWrite={() => setAction('write')} />}
      </>
    );
  }

  return (
    <DeviceScreen footer={renderFooter()}>
      {isOutcomeUnknown && (
        <Banner title="Recording state unknown" message="The device did not answer. Nothing was sent again." />
      )}
      {isConnected && readError !== null && (
        <Banner
          tone="danger"
          title="Logging state not read"
          message={describeDeviceError(readError)}
          action={{ label: 'Retry', onPress: () => void logger.refresh() }}
        />
      )}
      <ClockBanner />
      {renderContent()}
      {action !== null && (
        <LoggerActionSheet
          logger={logger}
          action={action}
          isRecordingSaved={isRecordingSaved}
          onDownload={downloadAndSave}
          onClose={() => setAction(null)}
        />
      )}
    </DeviceScreen>
  );
}
