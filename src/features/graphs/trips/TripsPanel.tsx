import { router, useIsFocused } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { TripHeader } from '@/domain/tripRecord';
import { useSessionState } from '@/session/SessionContext';
import { isActive } from '@/session/sessionState';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CardGroup } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { formatCount } from '@/ui/formatNumber';
import { formatDayLabel, formatTimeWithSeconds } from '@/ui/formatTime';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { CONTENT_PADDING } from '@/ui/Screen';
import { SectionTitle } from '@/ui/SectionTitle';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { DAY_LABEL_REFRESH_MS, useNow } from '@/ui/useNow';

import { describeDeviceError } from '../../dashboard/describeDeviceError';
import { useTransfer } from '../../transfer/useTransfer';
import { useDeviceTrips } from './TripsProvider';
import { formatTripTime, getCauseLabel } from './tripTexts';

function TripList({ headers }: { headers: readonly TripHeader[] }): ReactElement {
  const nowMs = useNow(DAY_LABEL_REFRESH_MS);
  if (headers.length === 0) {
    const message = 'When protection stops the motor, the device keeps a graph of the moments before.';
    return <EmptyState icon={ChartLine} title="No trip graphs" message={message} />;
  }
  return (
    <View>
      <SectionTitle title={`${formatCount(headers.length, 'trip')} stored on the device`} />
      <CardGroup>
        {headers.map((header) => (
          <ListRow
            key={header.id}
            title={getCauseLabel(header)}
            subtitle={`${formatDayLabel(header.at, nowMs)} · ${formatTimeWithSeconds(header.at)}`}
            accessibilityLabel={`${getCauseLabel(header)}, ${formatTripTime(header, nowMs)}`}
            accessibilityHint="Opens the trip graph"
            leading={<IconTile icon={ZapOff} tone="danger" />}
            hasChevron
            onPress={() => router.navigate(`/device/trips/${header.id}`)}
          />
        ))}
      </CardGroup>
    </View>
  );
}

/** Lists the device's trip records. */
export function TripsPanel({ modeSelector }: { modeSelector: ReactNode }): ReactElement {
  const trips = useDeviceTrips();
  const headers = useStore(trips.store, (state) => state.headers);
  const transfer = useTransfer();
  const transferState = useStore(transfer.store);
  const isFocused = useIsFocused();
  const isLinkActive = useSessionState(isActive);
  const deviceState = useSessionState((state) => state.lastStatus?.deviceState);
  const refreshList = useCallback(() => void transfer.run((options) => trips.readHeaders(options)), [transfer, trips]);

  // A trip changes `deviceState`, unless it happens while the link is down.
  useEffect(() => {
    if (!isFocused || !isLinkActive) return;
    refreshList();
    return () => transfer.cancel();
  }, [isFocused, isLinkActive, deviceState, refreshList, transfer]);

  const hasFailed = transferState.status === 'failed';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {modeSelector}
      {hasFailed && isLinkActive && (
        <Banner
          tone="danger"
          title="The trips could not be read"
          message={describeDeviceError(transferState.error)}
          action={{ label: 'Retry', onPress: refreshList }}
        />
      )}
      {headers !== null && <TripList headers={headers} />}
      {!isLinkActive && (
        <Text variant="caption" color="textSecondary" align="center">
          {headers === null ? 'The trips load when the link is back.' : 'The list updates when the link is back.'}
        </Text>
      )}
      {isLinkActive && !hasFailed && headers === null && <Skeleton label="Reading the trips" />}
      {isLinkActive && !hasFailed && headers !== null && (
        <Button
          label="Refresh"
          icon={RefreshCw}
          variant="text"
          isLoading={transferState.status === 'running'}
          onPress={refreshList}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...CONTENT_PADDING, flexGrow: 1, gap: SPACING.md } });
