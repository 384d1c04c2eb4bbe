import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { MAX_FONT_SCALE, MAX_HEADER_FONT_SCALE, Text } from './Text';
import { RADII, SPACING, TONE_COLORS, useTheme, type ColorName, type Tone } from './theme';

/**
 * All but `tint` are for the header, which limits the text size. `solid` is the large device-state pill. `header` and
 * `alarm` have fixed colours and ignore `tone`.
 */
type BadgeVariant = 'tint' | 'headerTint' | 'solid' | 'header' | 'alarm';

interface BadgeProps {
  label: string;
  tone?: Tone;
  variant?: BadgeVariant;
  icon?: LucideIcon;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

function getBadgeColors(variant: BadgeVariant, tone: Tone): { background: ColorName; foreground: ColorName } {
  switch (variant) {
    case 'tint':
    case 'headerTint':
      return { background: TONE_COLORS[tone].tint, foreground: TONE_COLORS[tone].foreground };
    case 'solid':
      return { background: TONE_COLORS[tone].solid, foreground: 'onSolid' };
    case 'header':
      return { background: 'headerControl', foreground: 'onHeader' };
    case 'alarm':
      return { background: 'alarm', foreground: 'onAlarm' };
  }
}

/** A non-interactive pill. Place it in a row; a column stretches it. */
export function Badge({
  label,
  tone = 'neutral',
  variant = 'tint',
  icon,
  accessibilityLabel,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = getBadgeColors(variant, tone);
  const isSolid = variant === 'solid';
  return (
    <View style={[styles.badge, isSolid && styles.solid, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={isSolid ? 16 : 14} />}
      <Text
        aria-label={accessibilityLabel}
        variant={isSolid ? 'bodyStrong' : 'captionStrong'}
        color={foreground}
        maxFontSizeMultiplier={variant === 'tint' ? MAX_FONT_SCALE : MAX_HEADER_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  solid: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
