import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { getEnumLabel } from '@/domain/enumValue';
import type { LoggingConfig } from '@/domain/logging';
import { Badge } from '@/ui/Badge';
import { Button, BUTTON_ROW_ITEM, ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { formatPercent, formatQuantity, PLACEHOLDER } from '@/ui/formatNumber';
import { formatDuration } from '@/ui/formatTime';
import { ProgressRing } from '@/ui/Progress';
import { MAX_FONT_SCALE, Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import type { Logger } from './logger';
import { STALE_REASON } from './loggerAvailability';
import { computeMemoryDurationS } from './loggerState';
import { useLoggerDisabledReason } from './useLoggerDisabledReason';

const MIN_RING_SIZE = 108;
const RING_SIZE_PER_FONT_SCALE = 96;
const LOGGING_STATE_LABELS = { idle: 'Idle', recording: 'Recording' };

function describeMemory({ state, stopMode }: LoggingConfig, durationS: number | null): string {
  if (durationS === null) return 'Capacity unknown';
  const duration = formatDuration(durationS).replace(' ', '\u00A0');
  if (state !== 'recording') return `Memory holds ${duration}`;
  if (durationS !== 0) return `Memory full in ${duration}`;
  return stopMode === 'manual' ? 'Overwriting the oldest records' : 'Memory is full';
}

interface LoggerStatusCardProps {
  logger: Logger;
  config: LoggingConfig;
  onStart: () => void;
  onStop: () => void;
}

export function LoggerStatusCard({ logger, config, onStart, onStop }: LoggerStatusCardProps): ReactElement {
  const state = useStore(logger.store);
  const startReason = useLoggerDisabledReason(logger, 'start');
  const stopReason = useLoggerDisabledReason(logger, 'stop');
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // Two buttons would stack in a narrow window, so it shows only the one that fits the state.
  const isNarrow = useIsNarrowWindow();
  const { isCurrent, edits } = state;
  const isIdle = config.state === 'idle';
  const isRecording = config.state === 'recording';
  const intervalS = (isRecording ? undefined : edits.intervalS) ?? config.intervalS;
  const usedText = isCurrent ? formatPercent(config.memoryUsedPct) : PLACEHOLDER;
  const stateLabel = isCurrent ? getEnumLabel(LOGGING_STATE_LABELS, config.state) : 'No data';
  // The badge explains a stale state, and the button that does not fit the state.
  const reason = isRecording ? stopReason : startReason;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <ProgressRing
          label={`Memory used: ${isCurrent ? usedText : 'no data'}`}
          fraction={isCurrent ? config.memoryUsedPct / 100 : 0}
          color={config.remainingRecordCount === 0 ? 'warningGraphic' : 'accent'}
          size={Math.max(MIN_RING_SIZE, RING_SIZE_PER_FONT_SCALE * fontScale)}
        >
          <Text variant="value">{usedText}</Text>
          <Text variant="caption" color="textSecondary">
            used
          </Text>
        </ProgressRing>
        <View style={styles.labels}>
          <Badge
            label={stateLabel}
            accessibilityLabel={`Logging state: ${stateLabel}`}
            {...(isCurrent && isRecording && { tone: 'success', icon: CircleDot })}
          />
          <Text variant="row">{describeMemory(config, computeMemoryDurationS(state))}</Text>
          <Text
            variant="caption"
            color="textSecondary"
          >{`at one record every\u00A0${formatQuantity(intervalS, 's')}`}</Text>
        </View>
      </View>
      <ButtonRow>
        {(!isNarrow || isIdle) && (
          <Button
            label="Start recording"
            variant={isRecording ? 'secondary' : 'primary'}
            isDisabled={startReason !== null}
            accessibilityHint={startReason ?? undefined}
            onPress={onStart}
            style={[BUTTON_ROW_ITEM, styles.button]}
          />
        )}
        {(!isNarrow || !isIdle) && (
          <Button
            label="Stop recording"
            variant={isRecording ? 'primary' : 'secondary'}
            isDisabled={stopReason !== null}
            accessibilityHint={stopReason ?? undefined}
            onPress={onStop}
            style={[BUTTON_ROW_ITEM, styles.button]}
          />
        )}
      </ButtonRow>
      {reason !== null && reason !== STALE_REASON && (
        <Text variant="caption" color="textSecondary" align="center">
          {reason}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  button: { paddingHorizontal: SPACING.sm },
});
