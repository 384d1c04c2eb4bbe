import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getDeviceIdentity } from '@/domain/device';
import { createTimestamp } from '@/domain/timestamp';
import { useSession, useSessionState } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { formatCount, formatNumber } from '@/ui/formatNumber';
import { formatTime } from '@/ui/formatTime';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { useSaveFile } from '../files/useSaveFile';
import { TransferCard } from '../transfer/TransferCard';
import { useTransferStatus } from '../transfer/useTransfer';
import type { EventLogState } from './eventLog';
import { useEventLog } from './EventLogProvider';
import { filterEvents, getEventName, LOG_FILTERS, type LogFilter } from './logItems';

function FooterRow({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

function describeFreshness({ checkedAtMs, hasRefreshFailed }: EventLogState, isConnected: boolean): string {
  if (checkedAtMs === null || (isConnected && !hasRefreshFailed)) return 'Up\u00A0to\u00A0date';
  return `As\u00A0of\u00A0${formatTime(createTimestamp(checkedAtMs))}`;
}

/** Rendered only for a complete log, so that a partial one cannot be saved. */
function SaveLogRow({ filter }: { filter: LogFilter }): ReactElement {
  const session = useSession();
  const { store } = useEventLog();
  const isConnected = useSessionState((state) => state.link === 'connected');
  const events = useStore(store, (state) => state.events);
  const freshness = useStore(store, (state) => describeFreshness(state, isConnected));
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const { saveFile, isSaving } = useSaveFile();
  const [isChoosing, setIsChoosing] = useState(false);
  const filteredCount = filterEvents(events, filter).length;
  const filteredText = formatCount(filteredCount, getEventName(filter));

  function saveLog(savedFilter: LogFilter): void {
    setIsChoosing(false);
    const device = getDeviceIdentity(session.store.getState().info);
    void saveFile(
      { kind: 'log', device, events: filterEvents(events, savedFilter), filter: savedFilter },
      { namePrefix: savedFilter ? `Event log (${getEventName(savedFilter)}s)` : undefined, shouldShare: true },
    );
  }

  return (
    <FooterRow text={events.length === 0 ? 'No events to save' : `${filteredText}${separator}${freshness}`}>
      <Button
        label="Save to file"
        icon={Download}
        isLoading={isSaving}
        isDisabled={events.length === 0}
        onPress={() => (filter === null ? saveLog(null) : setIsChoosing(true))}
      />
      {isChoosing && filter !== null && (
        <Sheet
          title="Which events do you want to save?"
          subtitle={`The ${LOG_FILTERS[filter].label} filter is on`}
          onClose={() => setIsChoosing(false)}
        >
          <Button label={`Whole log: ${formatCount(events.length, 'event')}`} onPress={() => saveLog(null)} />
          <Button
            label={`Filtered: ${filteredText}`}
            variant="secondary"
            isDisabled={filteredCount === 0}
            onPress={() => saveLog(filter)}
          />
          <Button label="Cancel" variant="text" onPress={() => setIsChoosing(false)} />
        </Sheet>
      )}
    </FooterRow>
  );
}

/** Shows the download until the log is complete, and then Save. */
export function LogsFooter({ filter }: { filter: LogFilter }): ReactElement {
  const eventLog = useEventLog();
  const status = useTransferStatus(eventLog.transfer);
  const loadedCount = useStore(eventLog.store, (state) => state.events.length);
  const missingCount = useStore(eventLog.store, (state) => state.missingCount);
  const download = (): void => void eventLog.loadCompleteLog();

  if (missingCount === 0) return <SaveLogRow filter={filter} />;
  if (status !== 'cancelled') {
    return (
      <TransferCard
        transfer={eventLog.transfer}
        title="Downloading the log"
        recordName="event"
        onRetry={download}
        isFrameless
      />
    );
  }
  const count =
    missingCount === null
      ? 'No events read'
      : `${formatNumber(loadedCount)} of ${formatCount(loadedCount + missingCount, 'event')}`;
  return (
    <FooterRow text={`${count}. Download the rest to save the log.`}>
      <Button label="Continue" accessibilityLabel="Continue download" icon={Download} onPress={download} />
    </FooterRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
