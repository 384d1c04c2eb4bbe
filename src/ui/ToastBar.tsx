import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactElement } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { MAX_HEADER_FONT_SCALE, Text } from './Text';
import { createStyles, SIZES, SPACING, TONE_COLORS, type Tone } from './theme';
import { hideToast } from './toast';
import { ToastContext } from './ToastProvider';
import { Touchable } from './Touchable';

const TOAST_TONES: Record<string, Tone> = { success: 'success', error: 'danger', info: 'accent' };

interface ToastBarProps {
  isInSheet?: boolean;
  /** The safe-area inset below the toast, where nothing else follows it. */
  bottomInset?: number;
}

/** Shows the current toast, if there is one. Only the top sheet or the focused screen may mount it. */
export function ToastBar({ isInSheet = false, bottomInset = 0 }: ToastBarProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = use(ToastContext);

  useEffect(() => {
    // A sheet moves above the keyboard, but the bottom of a screen stays behind it.
    if (toast && !isInSheet) Keyboard.dismiss();
  }, [toast, isInSheet]);

  if (toast === null) return null;
  const tone = TOAST_TONES[toast.type ?? 'info'] ?? 'accent';
  const screenInsets = { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: bottomInset };
  return (
    <Touchable
      role="alert"
      accessibilityHint="Dismisses the message"
      onPress={hideToast}
      style={[styles.bar, !isInSheet && screenInsets]}
    >
      <View style={styles.content}>
        <Icon icon={TONE_ICONS[tone]} color={TONE_COLORS[tone].solid} size={22} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" color="onHeader" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {toast.text1}
          </Text>
          {toast.text2 !== undefined && (
            <Text variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {toast.text2}
            </Text>
          )}
        </View>
        <Icon icon={X} color="onHeaderSecondary" size={18} />
      </View>
    </Touchable>
  );
}

/** Draws its toast over the bottom of the parent, so that no control moves when the toast expires. */
export function ToastOverlay(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  return <View {...props} style={styles.overlay} />;
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: { backgroundColor: colors.headerControl },
  content: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
}));
