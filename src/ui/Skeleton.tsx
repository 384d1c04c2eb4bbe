import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardGroup } from './Card';
import { Pulse } from './Pulse';
import { createStyles, RADII, SIZES, SPACING } from './theme';

interface SkeletonProps {
  /** Says what is loading, for screen readers. */
  label: string;
  rowCount?: number;
}

/** Stands in for a grouped card while its rows load. */
export function Skeleton({ label, rowCount = 4 }: SkeletonProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy>
      <CardGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Pulse key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </View>
          </Pulse>
        ))}
      </CardGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tile: { width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: RADII.tile, backgroundColor: colors.border },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '75%', height: 10, borderRadius: RADII.pill, backgroundColor: colors.border },
  titleLine: { width: '50%', height: 14 },
}));
