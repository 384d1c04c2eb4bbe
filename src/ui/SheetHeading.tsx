import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from './Banner';
import { SHEET_MARGIN } from './SheetScrollView';
import { Text } from './Text';
import { SPACING } from './theme';
import { useIsNarrowWindow } from './useIsNarrowWindow';

export interface SheetHeadingProps {
  title: string;
  subtitle?: string;
  /** A hazard of the sheet's action. */
  warning?: string;
  /** True where the keyboard or a landscape window leaves little height. */
  isCompact: boolean;
}

/** Stays above a sheet's scrolling content. It scrolls by itself only when the content has no height left to give. */
export function SheetHeading({ title, subtitle, warning, isCompact }: SheetHeadingProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <View style={styles.titles}>
        <Text role="heading" variant={isCompact || isNarrow ? 'row' : 'title'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {warning ? <Banner title={warning} isCompact={isCompact || isNarrow} /> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SHEET_MARGIN, paddingTop: 20, paddingBottom: SPACING.sm },
  compactContent: { gap: SPACING.xs, paddingTop: 10, paddingBottom: SPACING.xs },
  titles: { gap: 2 },
});
