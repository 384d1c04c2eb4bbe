import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DeviceType } from '@/domain/device';
import type { LogEvent } from '@/domain/logEvent';
import { describeEvent } from '@/domain/logEventText';
import { Button } from '@/ui/Button';
import { formatDateTime, formatTimeWithSeconds } from '@/ui/formatTime';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { SIZES, SPACING } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { getEventAppearance } from './eventAppearance';
import { describeEventValues } from './eventValues';

interface EventRowProps {
  event: LogEvent;
  deviceType: DeviceType;
  onPress: (event: LogEvent) => void;
  /** Omitted where no device is connected. */
  onOpenTrip?: (tripId: number) => void;
}

export const EventRow = memo(function EventRow({
  event,
  deviceType,
  onPress,
  onOpenTrip,
}: EventRowProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const title = describeEvent(event, deviceType);
  const dateTime = formatDateTime(event.at);
  const time = formatTimeWithSeconds(event.at);
  const valuesText = describeEventValues(event, deviceType);
  return (
    <ListRow
      title={title}
      subtitle={isNarrow ? `${time}\n${valuesText}` : valuesText}
      accessibilityLabel={`${title}, ${dateTime}`}
      leading={<IconTile {...getEventAppearance(event)} />}
      trailing={
        !isNarrow && (
          <Text variant="caption" color="textSecondary" isTabular>
            {time}
          </Text>
        )
      }
      onPress={() => onPress(event)}
    >
      {event.kind === 'trip' && onOpenTrip && (
        <Button
          label="Open trip graph"
          accessibilityLabel={`Open trip graph, ${dateTime}`}
          variant="text"
          icon={ChartLine}
          onPress={() => onOpenTrip(event.tripId)}
          style={styles.tripLink}
        />
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  // Aligns with the title. The touch target takes the place of the row's own padding.
  tripLink: {
    alignSelf: 'flex-start',
    marginLeft: SIZES.iconTile + SPACING.md,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    paddingHorizontal: 0,
  },
});
