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
import { Text } from '@/ui/Text';
import { SIZES, SPACING } from '@/ui/theme';

import { describeExpectedStart, PENDING_START_LABELS } from './describePendingStart';
import { DeviceStateBadge } from './DeviceStateBadge';
import { LinkBadge } from './LinkBadge';
import { useIsStartOverdue } from './useIsStartOverdue';

function describeInstallation({ status, lastStatus }: SessionState): string {
  if (status !== null) return getEnumLabel(INSTALLATION_STATE_LABELS, status.installationState);
  if (lastStatus === null) return '';
  const lastState = getEnumLabel(DEVICE_STATE_LABELS, lastStatus.deviceState).toLowerCase();
  return `Was ${lastState} at ${formatTimeWithSeconds(lastStatus.at)}`;
}

function describePendingStart({ status, pendingStart }: SessionState, isOverdue: boolean): string | null {
  if (pendingStart === null) return null;
  if (!status?.startCountdownS) return describeExpectedStart(pendingStart, isOverdue);
  return `${PENDING_START_LABELS[pendingStart.kind]} in ${formatCountdown(status.startCountdownS)}`;
}

/** The header's rows for the active session. `showsLink` puts the link indicator in place of the installation state. */
export function DeviceStatusRows({ showsLink }: { showsLink: boolean }): ReactElement {
  const deviceState = useSessionState((state) => state.status?.deviceState ?? null);
  const installationText = useSessionState(describeInstallation);
  const isStartOverdue = useIsStartOverdue();
  const pendingStartText = useSessionState((state) => describePendingStart(state, isStartOverdue));
  const alarms = useSessionState(useShallow((state) => state.status?.alarms ?? []));
  const areAlarmsUnreported = useSessionState((state) => state.status?.alarms === null);

  return (
    <>
      <View style={styles.stateRow}>
        <View style={styles.state}>
          <DeviceStateBadge deviceState={deviceState} />
          {showsLink ? <LinkBadge /> : <Text color="onHeader">{installationText}</Text>}
        </View>
        <HeaderStopButton />
      </View>
      {(pendingStartText !== null || alarms.length > 0 || areAlarmsUnreported) && (
        <ScrollView horizontal style={styles.alertRow} contentContainerStyle={styles.alerts}>
          {pendingStartText !== null && <Badge tone="warning" icon={Timer} label={pendingStartText} />}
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
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  alertRow: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  alerts: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
