import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { createStyles, OPACITY, RADII } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A `ListRow` that is one switch: the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack, rowProps.isDisabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 52, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onHeader },
  disabled: { opacity: OPACITY.disabled },
}));
