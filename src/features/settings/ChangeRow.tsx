import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SettingIdentity } from '@/domain/settings/settingParam';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { SIZES, SPACING, type ColorName } from '@/ui/theme';

import { formatValue } from './formatSetting';

interface ChangeRowProps {
  setting: SettingIdentity;
  /** Null for a side that lacks the setting. */
  oldValue: number | null;
  newValue: number | null;
  newValueColor?: ColorName;
  note?: string;
  noteColor?: ColorName;
}

/** A setting's name and two of its values, as a row of a `CardGroup`. */
export function ChangeRow({
  setting,
  oldValue,
  newValue,
  newValueColor = 'accent',
  note,
  noteColor = 'textSecondary',
}: ChangeRowProps): ReactElement {
  const oldText = oldValue === null ? 'Absent' : formatValue(setting, oldValue);
  const newText = newValue === null ? 'Absent' : formatValue(setting, newValue);
  return (
    <View
      accessible
      aria-label={`${setting.name}: ${oldText} to ${newText}`}
      accessibilityHint={note}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text style={styles.shrink}>{setting.name}</Text>
        <View style={[styles.values, styles.shrink]}>
          <Text color="textSecondary">{oldText}</Text>
          <Icon icon={ArrowRight} color="textSecondary" size={16} />
          <Text variant="bodyStrong" color={newValueColor}>
            {newText}
          </Text>
        </View>
      </View>
      {note !== undefined && (
        <Text variant="caption" color={noteColor}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  shrink: { flexShrink: 1 },
  values: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
});
