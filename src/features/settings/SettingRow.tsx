import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISPLAY_GROUP_LABELS } from '@/domain/settings/settingParam';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { SIZES, SPACING } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';
import { useIsWideWindow } from '@/ui/useIsWideWindow';

import { formatRange, formatValue } from './formatSetting';
import { MARK_APPEARANCES, type MarkedParam } from './settingMarks';
import { SettingValueText } from './SettingValueText';

interface SettingRowProps {
  param: MarkedParam;
  showsGroup: boolean;
  /** Omitted for a setting that cannot be edited. */
  onEdit?: () => void;
  onUndo: () => void;
}

export function SettingRow({ param, showsGroup, onEdit, onUndo }: SettingRowProps): ReactElement {
  const { name, group, definition, value, pendingValue, mark } = param;
  const isPending = value !== null && pendingValue !== null;
  const valueText = formatValue(param, isPending ? pendingValue : value);
  const details = [showsGroup && DISPLAY_GROUP_LABELS[group], formatRange(param), definition === null && 'Read-only'];
  const isNarrow = useIsNarrowWindow();
  const help = useIsWideWindow() && definition ? `\n${definition.help}` : '';
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(' · ') + help}
      accessibilityLabel={`${name}, ${valueText}${isPending ? ', pending' : ''}`}
      trailing={<SettingValueText text={valueText} color={isPending ? 'accent' : 'text'} />}
      hasChevron={onEdit !== undefined && !isNarrow}
      onPress={onEdit}
    >
      {mark && (
        <View style={styles.markRow}>
          <View accessible style={styles.mark}>
            <Badge {...MARK_APPEARANCES[mark.kind]} />
            <Text variant="caption" color="textSecondary" style={styles.note}>
              {mark.note}
            </Text>
          </View>
          {isPending && <Button label="Undo" accessibilityLabel={`Undo ${name}`} variant="text" onPress={onUndo} />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the badge close to its setting while Undo has a full touch target.
  markRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: -SPACING.md,
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  mark: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingVertical: 11,
  },
  note: { flexShrink: 1 },
});
