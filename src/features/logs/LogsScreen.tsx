import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { formatCount } from '@/ui/formatNumber';

import { DeviceScreen } from '../dashboard/DeviceScreen';
import { useTransferStatus } from '../transfer/useTransfer';
import { ClockBanner } from './ClockBanner';
import { useEventLog } from './EventLogProvider';
import { hasIndexGap, type LogFilter } from './logItems';
import { LogsFooter } from './LogsFooter';
import { LogView } from './LogView';

function openTrip(tripId: number): void {
  router.navigate(`/device/trips/${tripId}`);
}

export function LogsScreen(): ReactElement {
  const eventLog = useEventLog();
  const deviceType = useSessionState((state) => state.info.type);
  const events = useStore(eventLog.store, (state) => state.events);
  const isComplete = useStore(eventLog.store, (state) => state.missingCount === 0);
  const overwrittenCount = useStore(eventLog.store, (state) => state.overwrittenCount);
  const transferStatus = useTransferStatus(eventLog.transfer);
  const incompleteStatus = transferStatus === 'cancelled' || transferStatus === 'failed' ? 'partial' : 'loading';
  const [filter, setFilter] = useState<LogFilter>(null);
  const hasGap = hasIndexGap(events);

  useFocusEffect(useCallback(() => eventLog.watch(), [eventLog]));

  return (
    <DeviceScreen isScrollable={false} footer={<LogsFooter filter={filter} />}>
      <LogView
        events={events}
        completeness={isComplete ? 'complete' : incompleteStatus}
        deviceType={deviceType}
        filter={filter}
        onFilterChange={setFilter}
        onOpenTrip={openTrip}
        header={
          <>
            <ClockBanner />
            {hasGap && (
              <Banner title="Some events are missing" message="The device overwrote them between two reads." />
            )}
          </>
        }
        footer={
          isComplete &&
          overwrittenCount > 0 && (
            <Banner
              tone="neutral"
              title={`${formatCount(overwrittenCount, 'event')} overwritten`}
              message="The device keeps only its latest events."
            />
          )
        }
      />
    </DeviceScreen>
  );
}
