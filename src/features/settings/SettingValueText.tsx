import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';
import type { ColorName } from '@/ui/theme';

/** The value at the end of a `ListRow`. A long option label wraps before it can squeeze the name. */
export function SettingValueText({ text, color }: { text: string; color?: ColorName }): ReactElement {
  return (
    <Text variant="row" color={color} align="right" style={styles.value}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '52%' } });
