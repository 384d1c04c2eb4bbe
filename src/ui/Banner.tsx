import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** The action wraps to its own line where the icon and text would get less, in points at the default text size. */
const MIN_SUMMARY_WIDTHS = { shortAction: 186, longAction: 220 };
const MAX_SHORT_ACTION_LENGTH = 6;

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Smaller text and padding, for a sheet with little room. */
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
  const { fontScale } = useWindowDimensions();
  const isActionShort = action !== undefined && action.label.length <= MAX_SHORT_ACTION_LENGTH;
  const minSummaryWidth = MIN_SUMMARY_WIDTHS[isActionShort ? 'shortAction' : 'longAction'] * fontScale;
  const { foreground, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, isCompact && styles.compactBanner, { backgroundColor: colors[tint] }]}>
      <View accessible role="alert" style={[styles.summary, { flexBasis: minSummaryWidth }]}>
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
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  compactBanner: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADII.tile },
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  action: { maxWidth: '100%', marginVertical: -SPACING.xs },
  actionPill: { paddingHorizontal: SPACING.lg, paddingVertical: 10, borderRadius: RADII.pill },
});
