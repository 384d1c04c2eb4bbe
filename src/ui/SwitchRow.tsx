import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow } from './ListRow';
import { useTheme } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A `ListRow` that is one switch: the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={rowProps.isDisabled}
            trackColor={{ false: colors.borderStrong, true: colors.accent }}
            thumbColor={colors.onHeader}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
