import { FlashList } from '@shopify/flash-list';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceType } from '@/domain/device';
import type { LogEvent, LogEventKind } from '@/domain/logEvent';
import { CardRow } from '@/ui/Card';
import { Chip, ChipRow } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { formatDayLabel } from '@/ui/formatTime';
import { ToastSpacer } from '@/ui/Screen';
import { SectionTitle } from '@/ui/SectionTitle';
import { Skeleton } from '@/ui/Skeleton';
import { SPACING } from '@/ui/theme';
import { useNow } from '@/ui/useNow';

import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';
import { filterEvents, getEventName, groupEventsByDay, LOG_FILTERS, type LogFilter, type LogItem } from './logItems';
import { TripOverview } from './TripOverview';

const DAY_LABEL_REFRESH_MS = 60_000;
const KINDS = Object.keys(LOG_FILTERS) as LogEventKind[];
/** A new event scrolls into view near the top. Further down, the rows on screen stay where they are. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

/** `partial` is a log whose download has stopped. */
type Completeness = 'loading' | 'partial' | 'complete';

function NoEvents({ filter, completeness }: { filter: LogFilter; completeness: Completeness }): ReactElement {
  const title = `No ${getEventName(filter)}s`;
  switch (completeness) {
    case 'loading':
      return <Skeleton label="Reading the event log" />;
    case 'partial':
      return (
        <EmptyState icon={List} tone="neutral" title={`${title} yet`} message="The log is not fully downloaded." />
      );
    case 'complete': {
      const message =
        filter === null
          ? 'Trips, commands, setting changes and power losses appear here.'
          : 'Choose All to see the other events.';
      return <EmptyState icon={List} tone="neutral" title={title} message={message} />;
    }
  }
}

interface LogViewProps {
  /** Newest first, before filtering. */
  events: LogEvent[];
  completeness: Completeness;
  deviceType: DeviceType;
  filter: LogFilter;
  /** Null fixes the filter, for a file that holds only one kind of event. */
  onFilterChange: ((filter: LogFilter) => void) | null;
  onOpenTrip?: (tripId: number) => void;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Scrolls with the list, below the oldest event. */
  footer?: ReactNode;
}

/** The filter, the trip summary and the events, for the live screen and the file viewer. It fills its parent. */
export function LogView({
  events,
  completeness,
  deviceType,
  filter,
  onFilterChange,
  onOpenTrip,
  header,
  footer,
}: LogViewProps): ReactElement {
  const nowMs = useNow(DAY_LABEL_REFRESH_MS);
  const [openEvent, setOpenEvent] = useState<LogEvent | null>(null);
  const items = useMemo(() => groupEventsByDay(filterEvents(events, filter)), [events, filter]);

  function renderItem({ item }: { item: LogItem }): ReactElement {
    if (item.type === 'day') return <SectionTitle title={formatDayLabel(item.at, nowMs)} />;
    return (
      <View style={item.isLast && styles.lastRow}>
        <CardRow isFirst={item.isFirst} isLast={item.isLast}>
          <EventRow event={item.event} deviceType={deviceType} onPress={setOpenEvent} onOpenTrip={onOpenTrip} />
        </CardRow>
      </View>
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <ChipRow>
          {[null, ...KINDS].map((kind) => (
            <Chip
              key={kind ?? 'all'}
              label={kind === null ? 'All' : LOG_FILTERS[kind].label}
              isSelected={kind === filter}
              isDisabled={onFilterChange === null && kind !== filter}
              onPress={() => onFilterChange?.(kind)}
            />
          ))}
        </ChipRow>
      </View>
      <FlashList
        // Each filter starts at the top.
        key={filter}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'day' ? 'day' : item.event.kind)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.section}>
            {header}
            {(filter === null || filter === 'trip') && (
              <TripOverview
                events={events}
                isComplete={completeness === 'complete'}
                isExpanded={filter === 'trip'}
                onExpand={() => onFilterChange?.('trip')}
              />
            )}
          </View>
        }
        ListEmptyComponent={<NoEvents filter={filter} completeness={completeness} />}
        ListFooterComponent={
          <>
            <View style={styles.section}>{footer}</View>
            <ToastSpacer />
          </>
        }
      />
      {openEvent && (
        <EventSheet
          event={openEvent}
          deviceType={deviceType}
          onOpenTrip={onOpenTrip}
          onClose={() => setOpenEvent(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  // The growth centres an empty state.
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  section: { gap: SPACING.md, paddingBottom: SPACING.sm },
  lastRow: { paddingBottom: SPACING.sm },
});
