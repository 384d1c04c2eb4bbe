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
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { CONTENT_PADDING, ToastSpacer } from '@/ui/Screen';
import { SectionTitle } from '@/ui/SectionTitle';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { DAY_LABEL_REFRESH_MS, useNow } from '@/ui/useNow';

import { describeDeviceError } from '../../dashboard/describeDeviceError';
import { useTransfer } from '../../transfer/useTransfer';
import { useDeviceTrips } from './TripsProvider';
import { formatTripTime, getCauseLabel } from './tripTexts';

const FAILURE_TITLE = 'The trips could not be read';

function TripList({ headers, footer }: { headers: readonly TripHeader[]; footer: ReactNode }): ReactElement {
  const nowMs = useNow(DAY_LABEL_REFRESH_MS);
  if (headers.length === 0) {
    const message = 'When protection stops the motor, the device keeps a graph of the moments before.';
    return (
      <EmptyState icon={ChartLine} title="No trip graphs" message={message}>
        {footer}
      </EmptyState>
    );
  }
  return (
    <View>
      <SectionTitle title={`${formatCount(headers.length, 'trip')} stored on the device`} />
      <CardGroup>
        {headers.map((header) => (
          <ListRow
            key={header.id}
            title={getCauseLabel(header)}
            subtitle={formatTripTime(header, nowMs)}
            accessibilityLabel={`${getCauseLabel(header)}, ${formatTripTime(header, nowMs)}`}
            accessibilityHint="Opens the trip graph"
            leading={<IconTile icon={ZapOff} tone="danger" />}
            hasChevron
            onPress={() => router.navigate(`/device/trips/${header.id}`)}
          />
        ))}
      </CardGroup>
      <View style={styles.footer}>{footer}</View>
      <ToastSpacer />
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

  const failureMessage = transferState.status === 'failed' ? describeDeviceError(transferState.error) : null;

  function renderUnreadList(): ReactElement {
    if (!isLinkActive) {
      const message = 'The trips load when the link is back.';
      return <EmptyState icon={ChartLine} tone="neutral" title="Trips not read yet" message={message} />;
    }
    if (failureMessage === null) return <Skeleton label="Reading the trips" />;
    return (
      <EmptyState icon={ChartLine} tone="danger" title={FAILURE_TITLE} message={failureMessage}>
        <Button label="Retry" onPress={refreshList} />
      </EmptyState>
    );
  }

  function renderRefresh(): ReactNode {
    if (!isLinkActive) {
      return (
        <Text variant="caption" color="textSecondary" align="center">
          The list updates when the link is back.
        </Text>
      );
    }
    const isLoading = transferState.status === 'running';
    return (
      failureMessage === null && (
        <Button label="Refresh" icon={RefreshCw} variant="text" isLoading={isLoading} onPress={refreshList} />
      )
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {modeSelector}
      {headers !== null && isLinkActive && failureMessage !== null && (
        <Banner
          tone="danger"
          title={FAILURE_TITLE}
          message={failureMessage}
          action={{ label: 'Retry', onPress: refreshList }}
        />
      )}
      {headers === null ? renderUnreadList() : <TripList headers={headers} footer={renderRefresh()} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_PADDING, flexGrow: 1, gap: SPACING.md },
  footer: { paddingTop: SPACING.xs },
});
