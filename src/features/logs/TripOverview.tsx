import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactElement } from 'react';

import { getEnumLabel } from '@/domain/enumValue';
import type { LogEvent } from '@/domain/logEvent';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import { summarizeTrips, type TripSummary } from '@/domain/tripSummary';
import { Banner } from '@/ui/Banner';
import { CardGroup } from '@/ui/Card';
import { formatCount } from '@/ui/formatNumber';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { TripSummaryCard } from './TripSummaryCard';

const INCOMPLETE_TEXT = 'Shown once the whole log is downloaded';

function describeTrips({ tripCount, countsByCause: [first, second] }: TripSummary): string {
  const count = formatCount(tripCount, 'trip');
  if (first === undefined || first.count === second?.count) return count;
  const cause = getEnumLabel(TRIP_CAUSE_LABELS, first.cause).toLowerCase();
  return second === undefined ? `${count} · ${cause}` : `${count} · most often ${cause}`;
}

interface TripOverviewProps {
  events: LogEvent[];
  /** The counts of a partial log would mislead, so it gets no summary. */
  isComplete: boolean;
  isExpanded: boolean;
  onExpand: () => void;
}

/** The trip summary, or the row that leads to it. A log with no trip has neither. */
export function TripOverview({ events, isComplete, isExpanded, onExpand }: TripOverviewProps): ReactElement | null {
  const isNarrow = useIsNarrowWindow();
  const summary = useMemo(() => summarizeTrips(events), [events]);
  if (summary === null) return null;
  if (isExpanded) {
    if (isComplete) return <TripSummaryCard summary={summary} />;
    return <Banner tone="neutral" icon={ChartColumn} title="Trip summary" message={INCOMPLETE_TEXT} />;
  }
  return (
    <CardGroup>
      <ListRow
        title="Trip summary"
        subtitle={isComplete ? describeTrips(summary) : INCOMPLETE_TEXT}
        leading={!isNarrow && <IconTile icon={ChartColumn} />}
        hasChevron
        onPress={onExpand}
      />
    </CardGroup>
  );
}
