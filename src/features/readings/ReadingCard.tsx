import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { SPACING, TYPOGRAPHY } from '@/ui/theme';

import { ReadingGrid, type GridCell } from './ReadingGrid';
import { NotMeasured } from './ReadingValue';

interface ReadingCardProps {
  title: string;
  cells: readonly GridCell[];
  /** Derived values, at the end of the title row. */
  summary?: ReactNode;
  /** A derived value below the cells, where the title row has no room for it. */
  footnote?: ReactNode;
  maxVariant: 'value' | 'valueSmall';
  referenceValue?: number | null;
}

/** Collapses to one row when the device measures none of the cells. */
export function ReadingCard({
  title,
  cells,
  summary,
  footnote,
  maxVariant,
  referenceValue,
}: ReadingCardProps): ReactElement {
  const isMeasured = cells.some(({ reading, secondary }) => reading !== null || secondary !== undefined);
  // The height of a badge, so that the row holds still when one appears.
  const minHeight = TYPOGRAPHY.captionStrong.lineHeight * useWindowDimensions().fontScale + 2 * SPACING.xs;
  return (
    <Card style={styles.card}>
      <View style={[styles.titleRow, { minHeight }]}>
        <Text role="heading" variant="row" color={isMeasured ? 'text' : 'textSecondary'} style={styles.title}>
          {title}
        </Text>
        {isMeasured ? summary : <NotMeasured />}
      </View>
      {isMeasured && <ReadingGrid cells={cells} maxVariant={maxVariant} referenceValue={referenceValue} />}
      {footnote}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexGrow: 1 },
});
