import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useSessionState } from '@/session/SessionContext';
import { isActive } from '@/session/sessionState';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { formatCount, formatNumber } from '@/ui/formatNumber';
import { formatDuration } from '@/ui/formatTime';
import { IconButton } from '@/ui/IconButton';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { describeDeviceError } from '../dashboard/describeDeviceError';
import type { RunningTransfer, Transfer } from './transfer';

function describeProgress({ progress, remainingS }: RunningTransfer, recordName: string, isPaused: boolean): string {
  if (progress === null) return isPaused ? 'Continues when the link is back' : 'Starting…';
  const count = `${formatNumber(progress.receivedCount)} of ${formatCount(progress.totalCount, recordName)}`;
  if (isPaused) return `${count}\nContinues when the link is back`;
  if (remainingS === null) return count;
  const roundedS = remainingS > 90 ? 60 * Math.round(remainingS / 60) : Math.ceil(remainingS);
  return `${count} · ${formatDuration(roundedS)}\u00A0left`;
}

interface TransferCardProps {
  transfer: Transfer;
  /** Such as "Downloading the recording". */
  title: string;
  /** The singular name of one record, such as "event" or "sample". */
  recordName: string;
  /** Omit it where the caller offers the retry. */
  onRetry?: () => void;
  /** Called after Cancel has cancelled the transfer. */
  onCancel?: () => void;
  /** Omits the card's frame, for a footer. */
  isFrameless?: boolean;
}

/** Shows the progress of a running transfer with Cancel, or its failure with Retry. Otherwise it shows nothing. */
export function TransferCard({
  transfer,
  title,
  recordName,
  onRetry,
  onCancel,
  isFrameless = false,
}: TransferCardProps): ReactElement | null {
  const state = useStore(transfer.store);
  const isPaused = !useSessionState(isActive);
  const isNarrow = useIsNarrowWindow();

  if (state.status === 'failed') {
    const action = onRetry && { label: 'Retry', onPress: onRetry };
    return <Banner tone="danger" title="Download failed" message={describeDeviceError(state.error)} action={action} />;
  }
  if (state.status !== 'running') return null;

  function cancel(): void {
    transfer.cancel();
    onCancel?.();
  }

  const Frame = isFrameless ? View : Card;
  const fraction = state.progress === null ? 0 : state.progress.receivedCount / state.progress.totalCount;
  return (
    <Frame style={styles.frame}>
      <View style={styles.row}>
        <View accessible style={styles.labels}>
          <Text variant="bodyStrong">{isPaused ? 'Download paused' : title}</Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {describeProgress(state, recordName, isPaused)}
          </Text>
        </View>
        {isNarrow ? (
          <IconButton icon={X} label="Cancel download" color="accent" onPress={cancel} />
        ) : (
          <Button label="Cancel" accessibilityLabel="Cancel download" variant="text" onPress={cancel} />
        )}
      </View>
      <ProgressBar label={title} fraction={fraction} color={isPaused ? 'warningGraphic' : 'accent'} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
  // Aligns the label of Cancel, not its touch target, with the end of the bar.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  labels: { flex: 1 },
});
