import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

/** The heading above a card. It includes the space down to the card, so place both in a parent with no gap. */
export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
