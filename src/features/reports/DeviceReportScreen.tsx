import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { isDeviceError } from '@/domain/deviceError';
import type { TripHeader } from '@/domain/tripRecord';
import { useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { Card, CardGroup } from '@/ui/Card';
import { SectionTitle } from '@/ui/SectionTitle';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { DAY_LABEL_REFRESH_MS, useNow } from '@/ui/useNow';

import { AppHeader } from '../dashboard/AppHeader';
import { DeviceScreen } from '../dashboard/DeviceScreen';
import { FILE_KINDS } from '../files/fileKinds';
import { useDeviceTrips } from '../graphs/trips/TripsProvider';
import { formatTripTime, getCauseLabel } from '../graphs/trips/tripTexts';
import { useConfirmedSettings } from '../settings/SettingsProvider';
import { goBack } from '../startup/goBack';
import { TransferCard } from '../transfer/TransferCard';
import { useTransfer, useTransferStatus } from '../transfer/useTransfer';
import { ChoiceRow } from './ChoiceRow';
import type { ReportContent } from './reportData';
import { ReportForm } from './ReportForm';
import { toggleItem } from './toggleItem';
import { useDeviceContent, type DevicePart } from './useDeviceContent';

const ALL_PARTS: readonly DevicePart[] = ['status', 'settings', 'log'];

interface ChoicesProps<Item> {
  selection: readonly Item[];
  isDisabled: boolean;
  onChange: (selection: Item[]) => void;
}

function PartChoices({ selection, isDisabled, onChange }: ChoicesProps<DevicePart>): ReactElement {
  const isStale = useSessionState((state) => state.status === null);
  const hasSettings = useConfirmedSettings() !== null;
  const texts: Record<DevicePart, { title: string; subtitle: string }> = {
    status: { title: 'Readings', subtitle: isStale ? 'No live readings to include' : 'State, currents and power' },
    settings: { title: 'Settings', subtitle: hasSettings ? 'As stored in the device' : 'Not yet read from the device' },
    log: { title: 'Event log', subtitle: 'Trip summary and recent events' },
  };
  return (
    <CardGroup>
      {ALL_PARTS.map((part) => (
        <ChoiceRow
          key={part}
          {...texts[part]}
          icon={FILE_KINDS[part].icon}
          tone={FILE_KINDS[part].tone}
          isChecked={selection.includes(part)}
          isDisabled={isDisabled}
          onToggle={() => onChange(toggleItem(selection, part))}
        />
      ))}
    </CardGroup>
  );
}

function TripChoices({
  headers,
  selection,
  isDisabled,
  onChange,
}: ChoicesProps<number> & { headers: readonly TripHeader[] }): ReactElement {
  const nowMs = useNow(DAY_LABEL_REFRESH_MS);
  if (headers.length === 0) {
    return (
      <Card>
        <Text color="textSecondary">The device holds no trip graphs.</Text>
      </Card>
    );
  }
  return (
    <CardGroup>
      {headers.map((header) => (
        <ChoiceRow
          key={header.id}
          title={getCauseLabel(header)}
          subtitle={formatTripTime(header, nowMs)}
          icon={FILE_KINDS.graph.icon}
          tone="danger"
          isChecked={selection.includes(header.id)}
          isDisabled={isDisabled}
          onToggle={() => onChange(toggleItem(selection, header.id))}
        />
      ))}
    </CardGroup>
  );
}

/** The route's optional `tripId` preselects that trip in place of the newest. */
export function DeviceReportScreen(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  const deviceName = useSessionState((state) => state.info.name);
  const deviceTrips = useDeviceTrips();
  const headers = useStore(deviceTrips.store, (state) => state.headers);
  const listTransfer = useTransfer();
  const listStatus = useTransferStatus(listTransfer);
  const { collectContent, download } = useDeviceContent();
  const [parts, setParts] = useState(ALL_PARTS);
  const [chosenTripIds, setChosenTripIds] = useState(tripId === undefined ? null : [Number(tripId)]);
  const tripIds = chosenTripIds ?? headers?.slice(0, 1).map(({ id }) => id) ?? [];
  const trips = headers?.filter(({ id }) => tripIds.includes(id)) ?? [];

  const readTripList = useCallback(
    () => void listTransfer.run((options) => deviceTrips.readHeaders(options)),
    [listTransfer, deviceTrips],
  );
  useEffect(readTripList, [readTripList]);

  async function collectChosenContent(signal: AbortSignal): Promise<ReportContent> {
    try {
      return await collectContent(parts, trips, signal);
    } catch (error) {
      // The list loses the overwritten trip, so that Retry can succeed.
      if (isDeviceError(error, 'refused') && error.reason === 'no_such_record') readTripList();
      throw error;
    }
  }

  function getDisabledReason(): string | null {
    if (listStatus === 'running') return 'Waiting for the list of trips.';
    return parts.length + trips.length === 0 ? 'Include at least one item.' : null;
  }

  return (
    <ReportForm
      Frame={DeviceScreen}
      header={<AppHeader title="Service report" subtitle={deviceName} onBack={goBack} />}
      collectContent={collectChosenContent}
      downloadProgress={download && <TransferCard {...download} isFrameless />}
      disabledReason={getDisabledReason()}
      renderChoices={(isBusy) => (
        <>
          <View>
            <SectionTitle title="From the device" />
            <PartChoices selection={parts} isDisabled={isBusy} onChange={setParts} />
          </View>
          <View>
            <SectionTitle title="Trips, each with its graph and finding" />
            <View style={styles.trips}>
              <TransferCard
                transfer={listTransfer}
                title="Listing the trips"
                recordName="trip"
                onRetry={readTripList}
              />
              {listStatus === 'cancelled' && (
                <Banner tone="neutral" title="Trips not listed" action={{ label: 'Retry', onPress: readTripList }} />
              )}
              {headers && (
                <TripChoices headers={headers} selection={tripIds} isDisabled={isBusy} onChange={setChosenTripIds} />
              )}
            </View>
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ trips: { gap: SPACING.md } });
