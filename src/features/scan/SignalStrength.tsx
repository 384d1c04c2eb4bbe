import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatQuantity, PLACEHOLDER } from '@/ui/formatNumber';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';

/** The weakest signal that lights each bar. */
const BAR_THRESHOLDS_DBM = [-100, -82, -70, -60];

export function formatSignal(rssiDbm: number | null): string {
  return rssiDbm === null ? PLACEHOLDER : formatQuantity(rssiDbm, 'dBm');
}

interface SignalStrengthProps {
  rssiDbm: number | null;
  /** Greys the bars of a device that has not been seen for a while. */
  isStale: boolean;
}

export function SignalStrength({ rssiDbm, isStale }: SignalStrengthProps): ReactElement {
  const styles = useStyles();
  const litStyle = isStale ? styles.staleBar : styles.litBar;
  return (
    <View style={styles.signal}>
      <View style={styles.bars}>
        {BAR_THRESHOLDS_DBM.map((thresholdDbm, index) => (
          <View
            key={thresholdDbm}
            style={[styles.bar, { height: 4 * (index + 1) }, rssiDbm !== null && rssiDbm >= thresholdDbm && litStyle]}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={1.2}>
        {formatSignal(rssiDbm)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  signal: { alignItems: 'flex-end', gap: 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1, backgroundColor: colors.border },
  litBar: { backgroundColor: colors.text },
  staleBar: { backgroundColor: colors.borderStrong },
}));
