import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, RADII, SPACING, TONE_COLORS, type Tone } from './theme';
import { hideToast, type ToastType } from './toast';
import { Touchable } from './Touchable';

/** Clears the tab bar and the action bar. A toast at the top would cover the header's Stop button. */
const BOTTOM_OFFSET = 148;
const TRANSITION_MS = 180;

function ToastCard({ tone, toast }: { tone: Tone; toast: ToastConfigParams<unknown> }): ReactElement | null {
  const styles = useStyles();
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  if (!toast.isVisible) return null;
  return (
    <Touchable role="alert" onPress={hideToast} style={styles.card}>
      <Icon icon={TONE_ICONS[tone]} color={TONE_COLORS[tone].solid} size={22} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" color="onHeader">
          {toast.text1}
        </Text>
        {toast.text2 !== undefined && (
          <Text variant="caption" color="onHeaderSecondary">
            {toast.text2}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: (toast) => <ToastCard tone="success" toast={toast} />,
  error: (toast) => <ToastCard tone="danger" toast={toast} />,
  info: (toast) => <ToastCard tone="accent" toast={toast} />,
};

const ANIMATIONS = {
  normal: { type: 'timing', duration: TRANSITION_MS },
  reduced: { type: 'timing', duration: 0 },
} as const;

/** Displays `showSuccess`, `showError` and `showInfo`. Mount it once, after everything that it must cover. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const animation = ANIMATIONS[useReducedMotion() ? 'reduced' : 'normal'];
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={animation}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    width: '90%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.headerControl,
    boxShadow: `0 6px 20px -6px ${colors.backdrop}`,
  },
  labels: { flex: 1 },
}));
