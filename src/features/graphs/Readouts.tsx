import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatSeriesValue, getMinMeanMax, type ChartSeries } from '@/chart/chartSeries';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

/** The mean advance of a character, with a share of the gap between two columns. */
const CHARACTER_WIDTHS = { label: 8.8, captionStrong: 7.9 };

const PHASE_COUNT = 3;

/** Three columns of the largest values still fit a small phone at this scale. */
const MAX_TABLE_FONT_SCALE = 1.15;

function getLongestLabelLength(series: ChartSeries): number {
  const { min, max } = getMinMeanMax(series.statistics.getStatistics());
  return series.name.length + 1 + Math.max(...[min, max].map((value) => formatSeriesValue(series, value).length));
}

/** Keeps each three phases together: in a row where three columns fit, and otherwise in a column. */
function arrangeColumns(series: readonly ChartSeries[], maxColumnCount: number): (readonly ChartSeries[])[] {
  if (maxColumnCount >= PHASE_COUNT) {
    return Array.from({ length: PHASE_COUNT }, (_, column) =>
      series.filter((_, index) => index % PHASE_COUNT === column),
    );
  }
  if (maxColumnCount < 2) return [series];
  const rowCount = PHASE_COUNT * Math.ceil(series.length / (2 * PHASE_COUNT));
  return [series.slice(0, rowCount), series.slice(rowCount)];
}

interface SampleReadoutProps {
  series: readonly ChartSeries[];
  /** Null shows a dash for every value. */
  sampleIndex: number | null;
}

/** The legend, with each channel's value. Its columns fit the widest values, so it keeps its size as they change. */
export function SampleReadout({ series, sampleIndex }: SampleReadoutProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const scaledLength = Math.max(...series.map(getLongestLabelLength)) * fontScale;
  const labelColumnCount = Math.floor(width / (scaledLength * CHARACTER_WIDTHS.label));
  const captionColumnCount = Math.floor(width / (scaledLength * CHARACTER_WIDTHS.captionStrong));
  // The smaller variant is used only where it makes room for another column.
  const variant = labelColumnCount < Math.min(captionColumnCount, PHASE_COUNT) ? 'captionStrong' : 'label';

  function renderCell(entry: ChartSeries): ReactElement {
    const label = formatSeriesValue(entry, entry.values[sampleIndex ?? -1] ?? NaN);
    return (
      <View key={entry.index} accessible aria-label={`${entry.name} ${label}`} style={styles.cell}>
        <Text variant={variant} color={entry.color} numberOfLines={1} style={styles.name}>
          {entry.name}
        </Text>
        <Text variant={variant} isTabular>
          {label}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {arrangeColumns(series, captionColumnCount).map((column, index) => (
        <View key={index} style={styles.column}>
          {column.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

interface RangeReadoutProps {
  series: readonly ChartSeries[];
  firstIndex: number;
  /** Inclusive. */
  lastIndex: number;
}

/** The minimum, mean and maximum of each channel between two cursors. */
export function RangeReadout({ series, firstIndex, lastIndex }: RangeReadoutProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE };
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.rowName} />
        {['Min', 'Mean', 'Max'].map((heading) => (
          <Text
            key={heading}
            variant="caption"
            color="textSecondary"
            align="right"
            style={styles.rowValue}
            {...textProps}
          >
            {heading}
          </Text>
        ))}
      </View>
      {series.map((entry) => {
        const { min, mean, max } = getMinMeanMax(entry.statistics.getStatistics(firstIndex, lastIndex + 1));
        const labels = [min, mean, max].map((value) => formatSeriesValue(entry, value));
        return (
          <View
            key={entry.index}
            accessible
            aria-label={`${entry.name} minimum ${labels[0]}, mean ${labels[1]}, maximum ${labels[2]}`}
            style={styles.row}
          >
            <Text variant="captionStrong" color={entry.color} style={styles.rowName} {...textProps}>
              {entry.name}
            </Text>
            {labels.map((label, column) => (
              <Text key={column} variant="captionStrong" isTabular align="right" style={styles.rowValue} {...textProps}>
                {label}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6 },
  cell: { flexDirection: 'row', gap: SPACING.xs },
  name: { flexShrink: 1 },
  table: { gap: 2 },
  row: { flexDirection: 'row' },
  rowName: { flex: 1, minWidth: 24 },
  // A value grows at the expense of the name, and is never cut.
  rowValue: { minWidth: '27%', flexShrink: 0, paddingLeft: SPACING.xs },
});
