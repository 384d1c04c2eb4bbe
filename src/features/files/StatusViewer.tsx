import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEnumLabel } from '@/domain/enumValue';
import type { StatusContent } from '@/domain/fileContent';
import { DEVICE_STATE_LABELS, INSTALLATION_STATE_LABELS, type StatusSnapshot } from '@/domain/status';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { formatDateTimeWithOffset, formatDuration } from '@/ui/formatTime';
import { IconTile } from '@/ui/IconTile';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { getStateAppearance } from '../dashboard/DeviceStateBadge';
import { ReadingsView } from '../readings/ReadingsView';
import { DeviceCard } from './DeviceCard';

/** Worded in the past tense, so that it is not taken for the state of a connected device. */
function SavedStateCard({ status }: { status: StatusSnapshot }): ReactElement {
  const { at, deviceState, installationState, alarms, startCountdownS } = status;
  const details = [
    getEnumLabel(INSTALLATION_STATE_LABELS, installationState),
    startCountdownS ? `Start was due in ${formatDuration(startCountdownS)}` : null,
    alarms === null && 'Alarms not reported',
    alarms?.length === 0 && 'No alarms',
  ];
  return (
    <Card>
      <Text variant="caption" color="textSecondary">{`As saved on ${formatDateTimeWithOffset(at)}`}</Text>
      <View accessible style={styles.state}>
        <IconTile {...getStateAppearance(deviceState)} />
        <View style={styles.labels}>
          <Text variant="title">{getEnumLabel(DEVICE_STATE_LABELS, deviceState)}</Text>
          <Text variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {alarms !== null && alarms.length > 0 && (
        <View style={styles.alarms}>
          {alarms.map((alarm) => {
            const label = getEnumLabel(TRIP_CAUSE_LABELS, alarm);
            return (
              <Badge
                key={alarm}
                tone="danger"
                icon={TriangleAlert}
                label={label}
                accessibilityLabel={`Saved alarm: ${label}`}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
}

export function StatusViewer({ content }: { content: StatusContent }): ReactElement {
  return (
    <Screen>
      <SavedStateCard status={content.status} />
      <ReadingsView status={content.status} ratedCurrentA={content.ratedCurrentA} />
      <DeviceCard device={content.device} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  alarms: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
