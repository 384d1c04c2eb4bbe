import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownDevice } from '@/domain/device';
import { createTimestamp } from '@/domain/timestamp';
import { CardGroup } from '@/ui/Card';
import { formatRelativeTime } from '@/ui/formatTime';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { SectionTitle } from '@/ui/SectionTitle';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';
import { useNow } from '@/ui/useNow';

import { getDeviceTypeIcon, getDeviceTypeLabel, UNNAMED_DEVICE_LABEL } from './deviceAppearance';
import type { NearbyDevice } from './nearbyDevices';
import { formatSignal, SignalStrength } from './SignalStrength';

const CLOCK_INTERVAL_MS = 1000;
const STALE_SIGNAL_AGE_MS = 10_000;

function openConnecting(deviceId: string, name: string): void {
  // Unlike `push`, `navigate` opens one screen for a double tap.
  router.navigate({ pathname: '/connecting', params: { deviceId, name } });
}

export function NearbyList({ devices }: { devices: readonly NearbyDevice[] }): ReactElement {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const isNarrow = useIsNarrowWindow();
  // A time that wraps only at some lengths would move the rows under the user's finger.
  const separator = isNarrow ? '\n' : ' · ';
  return (
    <View>
      <SectionTitle title={`Nearby · ${devices.length}`} />
      <CardGroup>
        {devices.map(({ id, name, type, rssiDbm, lastSeenAtMs }) => {
          const title = name ?? UNNAMED_DEVICE_LABEL;
          const subtitle = `${getDeviceTypeLabel(type)}${separator}${formatRelativeTime(createTimestamp(lastSeenAtMs), nowMs)}`;
          return (
            <ListRow
              key={id}
              title={title}
              subtitle={subtitle}
              accessibilityHint={`${subtitle}. Signal ${formatSignal(rssiDbm)}`}
              leading={!isNarrow && <IconTile icon={getDeviceTypeIcon(type)} tone="accent" />}
              trailing={<SignalStrength rssiDbm={rssiDbm} isStale={nowMs - lastSeenAtMs > STALE_SIGNAL_AGE_MS} />}
              onPress={() => openConnecting(id, title)}
            />
          );
        })}
      </CardGroup>
    </View>
  );
}

interface RecentListProps {
  devices: readonly KnownDevice[];
  isDisabled: boolean;
}

export function RecentList({ devices, isDisabled }: RecentListProps): ReactElement {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const isNarrow = useIsNarrowWindow();
  return (
    <View>
      <SectionTitle title="Recently connected" />
      <CardGroup>
        {devices.map(({ id, name, type, lastConnectedAt }) => (
          <ListRow
            key={id}
            title={name || UNNAMED_DEVICE_LABEL}
            subtitle={`${getDeviceTypeLabel(type)} · ${formatRelativeTime(createTimestamp(lastConnectedAt), nowMs)}`}
            leading={!isNarrow && <IconTile icon={getDeviceTypeIcon(type)} />}
            hasChevron
            isDisabled={isDisabled}
            onPress={() => openConnecting(id, name || UNNAMED_DEVICE_LABEL)}
          />
        ))}
      </CardGroup>
    </View>
  );
}
