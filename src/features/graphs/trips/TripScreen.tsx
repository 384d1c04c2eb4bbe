import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripHeader } from '@/domain/tripRecord';
import { useSessionState } from '@/session/SessionContext';
import { isActive } from '@/session/sessionState';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { preventLineBreaks } from '@/ui/formatTime';
import { HeaderButton } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { SPACING } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';
import { DAY_LABEL_REFRESH_MS, useNow } from '@/ui/useNow';

import { AppHeader } from '../../dashboard/AppHeader';
import { DeviceScreen } from '../../dashboard/DeviceScreen';
import { createDefaultName } from '../../files/contentMetadata';
import { useSaveFile } from '../../files/useSaveFile';
import { goBack } from '../../startup/goBack';
import { TransferCard } from '../../transfer/TransferCard';
import { useTransfer, useTransferStatus } from '../../transfer/useTransfer';
import { AnalyzedRecordingView } from '../AnalyzedRecordingView';
import { loadTrip, type TripReference, type TripResult } from './loadTrip';
import { useDeviceTrips } from './TripsProvider';
import { formatTripTime, getCauseLabel } from './tripTexts';

function DownloadNotice({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const isLinkActive = useSessionState(isActive);
  if (hasFailed || !isLinkActive) {
    const message = 'It opens after the download.';
    return <EmptyState icon={ChartLine} tone="neutral" title="No graph yet" message={message} />;
  }
  return <EmptyState icon={ChartLine} title="Getting the graph" message="Stay near the device." isBusy />;
}

function OverwrittenNotice(): ReactElement {
  return (
    <EmptyState
      icon={ChartLine}
      tone="neutral"
      title="This graph has been overwritten"
      message="The device keeps graphs of its latest trips only. Logs still has the values at the moment of this trip."
    >
      <Button label="Go back" variant="secondary" onPress={goBack} />
    </EmptyState>
  );
}

interface NotRecordedNoticeProps {
  newestHeader: TripHeader | null;
  nowMs: number;
  onRetry: () => void;
}

function NotRecordedNotice({ newestHeader, nowMs, onRetry }: NotRecordedNoticeProps): ReactElement {
  const newestText = newestHeader
    ? `Its newest graph is of an earlier trip: ${getCauseLabel(newestHeader)}, ${formatTripTime(newestHeader, nowMs)}.`
    : 'It holds no trip graphs.';
  return (
    <EmptyState
      icon={ChartLine}
      tone="neutral"
      title="No graph of this trip"
      message={`The device has not stored one yet. ${newestText}`}
    >
      <Button label="Retry" onPress={onRetry} />
      {newestHeader && (
        <Button
          label="Open the earlier trip"
          variant="secondary"
          onPress={() => router.replace(`/device/trips/${newestHeader.id}`)}
        />
      )}
    </EmptyState>
  );
}

/** In a narrow window it has no text, which keeps the device and the time of the trip on one line. */
function SaveButton({ isSaving, onPress }: { isSaving: boolean; onPress: () => void }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  if (!isNarrow) return <HeaderButton label="Save" icon={Download} isLoading={isSaving} onPress={onPress} />;
  return (
    <View style={styles.saveIcon}>
      <IconButton label="Save" icon={Download} color="onHeader" isDisabled={isSaving} onPress={onPress} />
    </View>
  );
}

function TripView({ reference }: { reference: TripReference }): ReactElement {
  const trips = useDeviceTrips();
  const transfer = useTransfer();
  const hasFailed = useTransferStatus(transfer) === 'failed';
  const deviceName = useSessionState((state) => state.info.name);
  const nowMs = useNow(DAY_LABEL_REFRESH_MS);
  const { saveFile, isSaving } = useSaveFile();
  const [header, setHeader] = useState<TripHeader | null>(null);
  const [result, setResult] = useState<TripResult | null>(null);

  const startDownload = useCallback(() => {
    void transfer.run(async (options) =>
      setResult(await loadTrip(trips, reference, { ...options, onHeader: setHeader })),
    );
  }, [transfer, trips, reference]);
  useEffect(startDownload, [startDownload]);

  function retryDownload(): void {
    setResult(null);
    startDownload();
  }

  const content = result?.status === 'loaded' ? ({ kind: 'graph', recording: result.recording } as const) : null;
  return (
    <DeviceScreen
      isScrollable={content === null}
      header={
        <AppHeader
          title={header ? `Trip: ${getCauseLabel(header).toLowerCase()}` : 'Trip graph'}
          subtitle={header ? `${deviceName} · ${preventLineBreaks(formatTripTime(header, nowMs))}` : deviceName}
          showsAlarms={false}
          onBack={goBack}
          action={content && <SaveButton isSaving={isSaving} onPress={() => void saveFile(content)} />}
        />
      }
      footer={
        result === null && (
          <TransferCard
            transfer={transfer}
            title="Downloading the trip"
            recordName="sample"
            isFrameless
            onRetry={retryDownload}
            onCancel={goBack}
          />
        )
      }
    >
      {content && (
        <AnalyzedRecordingView
          recording={content.recording}
          name={createDefaultName(content)}
          action={
            header && (
              <Button
                label="Report"
                accessibilityLabel="Service report"
                style={styles.reportButton}
                icon={FileText}
                variant="secondary"
                onPress={() => router.navigate(`/device/report?tripId=${header.id}`)}
              />
            )
          }
        />
      )}
      {result?.status === 'overwritten' && <OverwrittenNotice />}
      {result?.status === 'not_recorded' && (
        <NotRecordedNotice newestHeader={result.newestHeader} nowMs={nowMs} onRetry={retryDownload} />
      )}
      {result === null && <DownloadNotice hasFailed={hasFailed} />}
    </DeviceScreen>
  );
}

/** The route's `id` is a trip id, or "current". */
export function TripScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TripView key={id} reference={id === 'current' ? id : Number(id)} />;
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the screen margin.
  saveIcon: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
  // No minimum width, so that it fits beside the longer label of the export.
  reportButton: { flexGrow: 1 },
});
