import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { SPACING, TYPOGRAPHY } from '@/ui/theme';
import { useIsWideWindow } from '@/ui/useIsWideWindow';

import type { ValueVariant } from './gridLayout';
import { ReadingGrid, type GridCell } from './ReadingGrid';
import { NotMeasured } from './ReadingValue';

interface ReadingCardProps {
  title: string;
  /** False where the labels of the cells make the title redundant. A collapsed card still shows it. */
  showsTitle?: boolean;
  cells: readonly GridCell[];
  /** Derived values, at the end of the title row. */
  summary?: ReactNode;
  /** A derived value below the cells, where the title row has no room for it. */
  footnote?: ReactNode;
  maxVariant: ValueVariant;
  referenceValue?: number | null;
}

/** Collapses to one row when the device measures none of the cells. */
export function ReadingCard({
  title,
  showsTitle = true,
  cells,
  summary,
  footnote,
  maxVariant,
  referenceValue,
}: ReadingCardProps): ReactElement {
  const isMeasured = cells.some(({ reading, secondary }) => reading !== null || secondary !== undefined);
  // The height of a badge, so that the row holds still when one appears.
  const minHeight = TYPOGRAPHY.captionStrong.lineHeight * useWindowDimensions().fontScale + 2 * SPACING.xs;
  const isWide = useIsWideWindow();
  return (
    <Card style={isWide ? styles.wideCard : styles.card}>
      {(showsTitle || !isMeasured) && (
        <View style={[styles.titleRow, { minHeight }]}>
          <Text role="heading" variant="row" color={isMeasured ? 'text' : 'textSecondary'} style={styles.title}>
            {title}
          </Text>
          {isMeasured ? summary : <NotMeasured />}
        </View>
      )}
      {isMeasured && <ReadingGrid cells={cells} maxVariant={maxVariant} referenceValue={referenceValue} />}
      {footnote}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  wideCard: { gap: SPACING.md, paddingVertical: SPACING.xl },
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
