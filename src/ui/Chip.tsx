import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { MAX_FONT_SCALE, MAX_HEADER_FONT_SCALE, Text } from './Text';
import { OPACITY, RADII, SPACING, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

type ChipRole = 'radio' | 'checkbox';

const CHIP_COLORS = {
  unselected: { background: 'surfaceMuted', foreground: 'textSecondary' },
  radio: { background: 'text', foreground: 'background' },
  checkbox: { background: 'accentTint', foreground: 'accent' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for a filter with one choice; `checkbox` for an independent toggle, which shows a tick. */
  role?: ChipRole;
  isDisabled?: boolean;
  /** For a row that must fit a narrow window. An outline replaces the tick, and the text scales less. */
  isCompact?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  isDisabled = false,
  isCompact = false,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = CHIP_COLORS[isSelected ? role : 'unselected'];
  const showsTick = role === 'checkbox' && isSelected && !isCompact;
  const fill = { backgroundColor: colors[background], borderColor: colors[isSelected ? foreground : background] };
  return (
    <Touchable role={role} aria-label={label} aria-checked={isSelected} disabled={isDisabled} onPress={() => onPress()}>
      <View
        style={[
          styles.chip,
          showsTick && styles.tickedChip,
          isCompact && styles.compactChip,
          fill,
          isDisabled && styles.disabled,
        ]}
      >
        {showsTick && <Icon icon={Check} color={foreground} size={16} />}
        <Text
          variant="label"
          color={foreground}
          maxFontSizeMultiplier={isCompact ? MAX_HEADER_FONT_SCALE : MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls chips horizontally. It extends over its parent's `SPACING.lg` side padding, to the screen edge. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  tickedChip: { paddingHorizontal: 10 },
  compactChip: { paddingHorizontal: 9, borderWidth: 1.5 },
  disabled: { opacity: OPACITY.disabled },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: 6, paddingHorizontal: SPACING.lg },
});
