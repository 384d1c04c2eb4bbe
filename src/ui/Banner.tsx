import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SPACING, TONE_COLORS, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Smaller text and padding, for a sheet above the keyboard. */
  isCompact?: boolean;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
  isCompact = false,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, isCompact && styles.compactBanner, { backgroundColor: colors[tint] }]}>
      <View accessible role="alert" style={styles.summary}>
        <Icon icon={icon} color={foreground} size={isCompact ? 16 : undefined} />
        <View style={styles.labels}>
          <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={foreground}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <View style={[styles.actionPill, { backgroundColor: colors[foreground] }]}>
            <Text variant="label" color={tint}>
              {action.label}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  compactBanner: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.tile },
  // The action wraps to its own line where the text would get less than flexBasis.
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 220, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  action: { maxWidth: '100%' },
  actionPill: { paddingHorizontal: SPACING.lg, paddingVertical: 10, borderRadius: RADII.pill },
});
