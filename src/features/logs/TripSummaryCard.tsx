import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getEnumLabel } from '@/domain/enumValue';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import type { TripSummary } from '@/domain/tripSummary';
import { Card } from '@/ui/Card';
import { formatCount, formatNumber } from '@/ui/formatNumber';
import { formatDate, formatDateTime, preventLineBreaks } from '@/ui/formatTime';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { createStyles, SPACING } from '@/ui/theme';

import { formatHour } from './formatHour';

const HISTOGRAM_HEIGHT = 48;
const AXIS_HOURS = [0, 6, 12, 18];

function HourHistogram({ countsByHour }: Pick<TripSummary, 'countsByHour'>): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(...countsByHour);
  const peakHour = countsByHour.indexOf(maxCount);
  const hasSinglePeak = peakHour === countsByHour.lastIndexOf(maxCount);
  const peakText = hasSinglePeak
    ? `Peak: ${formatNumber(maxCount)} at ${formatHour(peakHour)}–${formatHour(peakHour + 1)}`
    : `Tallest bars: ${formatCount(maxCount, 'trip')}`;
  const description = countsByHour
    .flatMap((count, hour) => (count === 0 ? [] : `${formatCount(count, 'trip')} from ${formatHour(hour)}`))
    .join(', ');
  return (
    <View accessible role="img" aria-label={`Trips by hour of the day: ${description}`} style={styles.section}>
      <View style={styles.sectionTitle}>
        <Text variant="captionStrong" color="textSecondary">
          By hour of the day
        </Text>
        <Text variant="caption" color="textSecondary">
          {peakText}
        </Text>
      </View>
      <View style={styles.histogram}>
        {countsByHour.map((count, hour) => (
          <View
            key={hour}
            style={[styles.bar, count === 0 && styles.emptyBar, { height: (HISTOGRAM_HEIGHT * count) / maxCount }]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} variant="caption" color="textSecondary" isTabular style={styles.axisLabel}>
            {formatHour(hour)}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function TripSummaryCard({ summary }: { summary: TripSummary }): ReactElement {
  const styles = useStyles();
  const { tripCount, countsByCause, countsByHour, firstTrip, lastTrip } = summary;
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="title">
          {`${formatCount(tripCount, 'trip')} since ${preventLineBreaks(formatDate(firstTrip.at))}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`Last: ${getEnumLabel(TRIP_CAUSE_LABELS, lastTrip.cause).toLowerCase()}, ${preventLineBreaks(formatDateTime(lastTrip.at))}`}
        </Text>
      </View>
      <View style={styles.causes}>
        {countsByCause.map(({ cause, count }) => {
          const label = getEnumLabel(TRIP_CAUSE_LABELS, cause);
          return (
            <View key={cause} accessible aria-label={`${label}: ${formatCount(count, 'trip')}`} style={styles.section}>
              <View style={styles.sectionTitle}>
                <Text variant="label">{label}</Text>
                <Text variant="label" isTabular>
                  {formatNumber(count)}
                </Text>
              </View>
              <ProgressBar label={`Share of ${label}`} fraction={count / tripCount} color="danger" />
            </View>
          );
        })}
      </View>
      <HourHistogram countsByHour={countsByHour} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  causes: { gap: SPACING.sm },
  section: { gap: SPACING.xs },
  sectionTitle: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  histogram: { height: HISTOGRAM_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2, marginTop: SPACING.xs },
  bar: { flex: 1, minHeight: 3, borderRadius: 2, backgroundColor: colors.danger },
  emptyBar: { backgroundColor: colors.border },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
}));
