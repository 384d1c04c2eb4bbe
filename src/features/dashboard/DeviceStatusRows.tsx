import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { getEnumLabel } from '@/domain/enumValue';
import { DEVICE_STATE_LABELS, INSTALLATION_STATE_LABELS } from '@/domain/status';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import { HeaderStopButton } from '@/features/control/HeaderStopButton';
import { useSessionState } from '@/session/SessionContext';
import type { SessionState } from '@/session/sessionState';
import { Badge } from '@/ui/Badge';
import { formatCountdown, formatTimeWithSeconds } from '@/ui/formatTime';
import { MAX_HEADER_FONT_SCALE, Text } from '@/ui/Text';
import { SIZES, SPACING } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { describeExpectedStart, PENDING_START_LABELS } from './describePendingStart';
import { DeviceStateBadge } from './DeviceStateBadge';
import { LinkBadge } from './LinkBadge';
import { useIsStartOverdue } from './useIsStartOverdue';

/** Beside a state badge, a bare "Off" would read as "Delayed start: off". */
const HEADER_INSTALLATION_LABELS = { ...INSTALLATION_STATE_LABELS, off: 'Load off' };

function describeInstallation({ status, lastStatus }: SessionState): string {
  if (status !== null) return getEnumLabel(HEADER_INSTALLATION_LABELS, status.installationState);
  if (lastStatus === null) return '';
  const { deviceState, at } = lastStatus;
  const lastState = deviceState === 'delayed_start' ? 'waiting' : getEnumLabel(DEVICE_STATE_LABELS, deviceState);
  return `Was ${lastState.toLowerCase()} at\u00A0${formatTimeWithSeconds(at)}`;
}

/** Shows the installation state, or the last device state in smaller text while the status is stale. */
function InstallationText({ isStale }: { isStale: boolean }): ReactElement | null {
  const text = useSessionState(describeInstallation);
  const isLoadOffImplied = useSessionState(
    ({ status }) => status?.deviceState === 'delayed_start' && status.installationState === 'off',
  );
  const isNarrow = useIsNarrowWindow();
  // The widest badge leaves no room for the text.
  if (isNarrow && isLoadOffImplied) return null;
  return (
    <Text
      variant={isStale ? 'caption' : 'body'}
      color="onHeader"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      style={isStale && styles.lastState}
    >
      {text}
    </Text>
  );
}

function describePendingStart({ status, pendingStart }: SessionState, isOverdue: boolean): string | null {
  if (pendingStart === null) return null;
  if (!status?.startCountdownS) return describeExpectedStart(pendingStart, isOverdue);
  return `${PENDING_START_LABELS[pendingStart.kind]} in ${formatCountdown(status.startCountdownS)}`;
}

interface DeviceStatusRowsProps {
  /** Puts the link indicator in place of the installation state. */
  showsLink: boolean;
  showsAlarms?: boolean;
}

/** The header's rows for the active session. */
export function DeviceStatusRows({ showsLink, showsAlarms = true }: DeviceStatusRowsProps): ReactElement {
  const deviceState = useSessionState((state) => state.status?.deviceState ?? null);
  const isNarrow = useIsNarrowWindow();
  const isStartOverdue = useIsStartOverdue();
  const pendingStartText = useSessionState((state) => describePendingStart(state, isStartOverdue));
  const alarms = useSessionState(useShallow((state) => (showsAlarms ? (state.status?.alarms ?? []) : [])));
  const areAlarmsUnreported = useSessionState((state) => showsAlarms && state.status?.alarms === null);

  return (
    <>
      <View style={styles.stateRow}>
        <View style={styles.state}>
          <DeviceStateBadge deviceState={deviceState} />
          {showsLink ? <LinkBadge isCompact={isNarrow} /> : <InstallationText isStale={deviceState === null} />}
        </View>
        <HeaderStopButton />
      </View>
      {(pendingStartText !== null || alarms.length > 0 || areAlarmsUnreported) && (
        <ScrollView horizontal style={styles.alertRow} contentContainerStyle={styles.alerts}>
          {pendingStartText !== null && (
            <Badge variant="headerTint" tone="warning" icon={Timer} label={pendingStartText} />
          )}
          {alarms.map((alarm) => {
            const label = getEnumLabel(TRIP_CAUSE_LABELS, alarm);
            return (
              <Badge
                key={alarm}
                variant="alarm"
                icon={TriangleAlert}
                label={label}
                accessibilityLabel={`Alarm: ${label}`}
              />
            );
          })}
          {areAlarmsUnreported && <Badge variant="header" label="Alarms not reported" />}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that nothing moves when Stop appears.
  stateRow: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  state: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // Wraps beside the badge, so that the header keeps its height when the status goes stale.
  lastState: { flexGrow: 1, flexBasis: 72 },
  alertRow: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  alerts: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
