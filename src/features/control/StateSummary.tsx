import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DeviceState } from '@/domain/status';
import { describeExpectedStart } from '@/features/dashboard/describePendingStart';
import { getStateAppearance } from '@/features/dashboard/DeviceStateBadge';
import { useIsStartOverdue } from '@/features/dashboard/useIsStartOverdue';
import { useSessionState } from '@/session/SessionContext';
import type { PendingStart } from '@/session/sessionState';
import { formatCountdown } from '@/ui/formatTime';
import { IconTile } from '@/ui/IconTile';
import { ProgressRing } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

const RING_SIZE = 164;
/** On a shorter window the ring would push Stop off the screen. */
const MIN_WINDOW_HEIGHT_FOR_RING = 640;

const STATE_SENTENCES: Partial<Record<DeviceState, string>> = {
  stopped: 'The motor is off',
  running: 'The motor is running',
  blocked: 'Every start is refused',
  delayed_start: 'A start is scheduled',
  tripped: 'Protection stopped the motor',
};

function Countdown({ pendingStart, remainingS }: { pendingStart: PendingStart; remainingS: number }): ReactElement {
  const { height } = useWindowDimensions();
  const countdown = formatCountdown(remainingS);
  const caption = pendingStart.kind === 'delayed_start' ? 'until start' : 'until restart';
  const labels = (
    <>
      <Text variant={remainingS < 3600 ? 'display' : 'value'} maxFontSizeMultiplier={1}>
        {countdown}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </>
  );
  if (height < MIN_WINDOW_HEIGHT_FOR_RING) return <View style={styles.countdown}>{labels}</View>;
  return (
    <View style={styles.countdown}>
      <ProgressRing
        size={RING_SIZE}
        color="warningGraphic"
        fraction={remainingS / pendingStart.durationS}
        label={`${countdown} ${caption}`}
      >
        {labels}
      </ProgressRing>
    </View>
  );
}

/** Shows the device's countdown while there is one, and otherwise the state in a sentence. */
export function StateSummary(): ReactElement {
  const deviceState = useSessionState((state) => state.status?.deviceState ?? null);
  const remainingS = useSessionState((state) => state.status?.startCountdownS ?? 0);
  const pendingStart = useSessionState((state) => state.pendingStart);
  const isStartOverdue = useIsStartOverdue();
  if (pendingStart !== null && remainingS > 0) return <Countdown pendingStart={pendingStart} remainingS={remainingS} />;

  return (
    <View accessible style={styles.summary}>
      <IconTile {...getStateAppearance(deviceState)} />
      <View style={styles.labels}>
        <Text variant="title">{(deviceState && STATE_SENTENCES[deviceState]) ?? 'The state is unknown'}</Text>
        {pendingStart && (
          <Text variant="captionStrong" color="warning">
            {describeExpectedStart(pendingStart, isStartOverdue)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
