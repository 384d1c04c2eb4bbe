import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, RADII, SIZES, SPACING, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAlarm',
  text: 'accent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && variant !== 'text' && styles.disabled, style]}
    >
      {isLoading ? <ActivityIndicator color={colors[labelColor]} /> : icon && <Icon icon={icon} color={labelColor} />}
      <Text variant={variant === 'text' ? 'bodyStrong' : 'row'} color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them when their labels do not fit. Give each `BUTTON_ROW_ITEM`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={rowStyles.row}>{children}</View>;
}

const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  item: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

export const BUTTON_ROW_ITEM = rowStyles.item;

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.alarm },
  text: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));
