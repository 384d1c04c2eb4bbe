import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import type { DeviceType } from '@/domain/device';
import type { LogEvent } from '@/domain/logEvent';
import { describeEvent } from '@/domain/logEventText';
import { SAMPLE_CHANNELS, type SampleValues } from '@/domain/measurement';
import { Button, BUTTON_ROW_ITEM, ButtonRow } from '@/ui/Button';
import { CardGroup } from '@/ui/Card';
import { formatDateTimeWithOffset } from '@/ui/formatTime';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { ReadingCard } from '../readings/ReadingCard';
import { formatSettingChange } from './eventValues';

const PHASE_COLORS = ['phaseA', 'phaseB', 'phaseC'] as const;

const CHANNEL_GROUPS = [
  { title: 'Currents', channels: SAMPLE_CHANNELS.slice(0, 3), hasPhases: true },
  { title: 'Voltages', channels: SAMPLE_CHANNELS.slice(3, 6), hasPhases: true },
  { title: 'Powers', channels: SAMPLE_CHANNELS.slice(6), hasPhases: false },
];

function SampleCards({ values }: { values: SampleValues }): ReactElement[] {
  return CHANNEL_GROUPS.map(({ title, channels, hasPhases }) => (
    <ReadingCard
      key={title}
      title={title}
      maxVariant="valueSmall"
      cells={channels.map(({ key, name, unit }, index) => ({
        label: name,
        reading: values[key],
        unit,
        phaseColor: hasPhases ? PHASE_COLORS[index] : undefined,
      }))}
    />
  ));
}

function SettingChange({ oldText, newText }: ReturnType<typeof formatSettingChange>): ReactElement {
  return (
    <CardGroup>
      <ListRow title="Old value" trailing={<Text color="textSecondary">{oldText}</Text>} />
      <ListRow
        title="New value"
        trailing={
          <Text variant="row" color="accent">
            {newText}
          </Text>
        }
      />
    </CardGroup>
  );
}

interface EventSheetProps {
  event: LogEvent;
  deviceType: DeviceType;
  onOpenTrip?: (tripId: number) => void;
  onClose: () => void;
}

export function EventSheet({ event, deviceType, onOpenTrip, onClose }: EventSheetProps): ReactElement {
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  return (
    <Sheet
      title={describeEvent(event, deviceType)}
      subtitle={`${formatDateTimeWithOffset(event.at)}${separator}Event\u00A0${event.index}`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Close" variant="secondary" onPress={onClose} style={BUTTON_ROW_ITEM} />
          {event.kind === 'trip' && onOpenTrip && (
            <Button
              label="Trip graph"
              icon={ChartLine}
              onPress={() => {
                onClose();
                onOpenTrip(event.tripId);
              }}
              style={BUTTON_ROW_ITEM}
            />
          )}
        </ButtonRow>
      }
    >
      {'values' in event && <SampleCards values={event.values} />}
      {event.kind === 'setting' && <SettingChange {...formatSettingChange(event, deviceType)} />}
      {'code' in event && <Text color="textSecondary">This app does not know this type of event.</Text>}
    </Sheet>
  );
}
