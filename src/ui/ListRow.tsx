import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, OPACITY, SPACING, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-selected'> {
  title: string;
  titleColor?: ColorName;
  /** Stays at full contrast in a disabled row, where it gives the reason. */
  subtitle?: string;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row, such as a value. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, such as an `IconButton`. */
  action?: ReactNode;
  /** Content below the row, outside its touch target. It can hold controls. */
  children?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  /** Defaults to `subtitle`. */
  accessibilityHint?: string;
}

/** The content of a `CardRow` or of a `CardGroup` child. */
export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  leading,
  trailing,
  action,
  children,
  hasChevron = false,
  onPress,
  onLongPress,
  isDisabled = false,
  accessibilityLabel = title,
  accessibilityHint = subtitle,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const contentStyle = [styles.content, Boolean(action) && styles.contentBeforeAction];
  const content = (
    <>
      {leading && <View style={isDisabled && styles.disabled}>{leading}</View>}
      <View style={styles.labels}>
        <Text variant="row" color={isDisabled ? 'textSecondary' : titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && !isDisabled && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  return (
    <View>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            aria-label={accessibilityLabel}
            accessibilityHint={accessibilityHint}
            disabled={isDisabled}
            onPress={() => onPress()}
            onLongPress={onLongPress}
            style={contentStyle}
            pressedStyle={styles.pressed}
            {...accessibilityProps}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible style={contentStyle}>
            {content}
          </View>
        )}
        {action}
      </View>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBeforeAction: { paddingRight: 0 },
  labels: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: OPACITY.disabled },
}));
