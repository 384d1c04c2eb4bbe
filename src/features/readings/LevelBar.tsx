import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII, useTheme, type ColorName } from '@/ui/theme';

/** The position of level 1 along the bar, which leaves room to show an overload. */
const REFERENCE_POSITION_PCT = 78;

interface LevelBarProps {
  /** The value divided by the reference value. */
  level: number;
  color: ColorName;
  hasReferenceMark: boolean;
}

export function LevelBar({ level, color, hasReferenceMark }: LevelBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const widthPct = Math.max(0, Math.min(100, level * REFERENCE_POSITION_PCT));
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${widthPct}%`, backgroundColor: colors[color] }]} />
      {hasReferenceMark && <View style={styles.mark} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, marginVertical: 4, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: '100%', borderRadius: RADII.pill },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: `${REFERENCE_POSITION_PCT}%`,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.textSecondary,
  },
}));
