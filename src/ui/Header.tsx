import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_HEADER_FONT_SCALE, Text } from './Text';
import { createStyles, OPACITY, RADII, SIZES, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. Without it, the title is large. */
  onBack?: () => void;
  /** A `HeaderButton` or a `Badge`, after the title. */
  action?: ReactNode;
  /** `HeaderRow`s below the title. */
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, action, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          {onBack && (
            <View style={styles.back}>
              <IconButton icon={ArrowLeft} label="Back" color="onHeader" onPress={onBack} />
            </View>
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={onBack ? 'title' : 'screenTitle'}
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                variant="caption"
                color="onHeaderSecondary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {action}
        </View>
        {children}
      </View>
    </View>
  );
}

/** A wrapping row of badges, text and buttons below the title. */
export function HeaderRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** `danger` is for Stop. */
  variant?: 'default' | 'danger';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

export function HeaderButton({
  label,
  onPress,
  icon,
  variant = 'default',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  accessibilityHint,
}: HeaderButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
    >
      <View style={[styles.pill, variant === 'danger' && styles.dangerPill, isDisabled && styles.disabled]}>
        {isLoading ? (
          <ActivityIndicator color={colors.onHeader} />
        ) : (
          icon && <Icon icon={icon} color="onHeader" size={16} />
        )}
        <Text variant="label" color="onHeader" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  content: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  titleRow: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Aligns the arrow, not its touch target, with the screen margin.
  back: { marginLeft: -SPACING.lg, marginRight: -SPACING.sm },
  titles: { flex: 1, paddingVertical: 2 },
  row: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.headerControl,
  },
  dangerPill: { backgroundColor: colors.alarm },
  disabled: { opacity: OPACITY.disabled },
}));
