import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSheetCovered } from './SheetHost';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { createStyles, RADII, SPACING } from './theme';
import { hideToast } from './toast';

const TRANSITION_MS = 180;
const MAX_WIDTH = 560;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Scrolls with the title. */
  children?: ReactNode;
  /** Buttons that stay visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted: `{isRenaming && <Sheet … />}`.
 *
 * It renders in the root `SheetHost`, not in a native modal, because iOS cannot present a share sheet or a second
 * modal while one is being dismissed. Components in `children` and `footer` therefore see the app-level contexts but
 * not those of a route: call route-level hooks in the component that renders the sheet, and pass the values down.
 */
export function Sheet(props: SheetProps): ReactElement {
  const portalKey = useId();
  return (
    <Portal>
      <SheetOverlay key={portalKey} {...props} />
    </Portal>
  );
}

function SheetOverlay({ title, subtitle, onClose, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsSheetCovered();

  const handleOpen = useEffectEvent(() => {
    hideToast();
    AccessibilityInfo.announceForAccessibility(title);
  });
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    handleOpen();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  /** The first tap only hides the keyboard, because the iOS number pad has no key for that. */
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Pressable role="button" aria-label="Dismiss" onPress={handleBackdropPress} style={styles.backdropTarget} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the panel already includes.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_MS)}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <SheetScrollView>
            <View style={styles.titles}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            {children}
          </SheetScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  backdropTarget: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  titles: { gap: 2 },
  footer: { gap: SPACING.sm, paddingHorizontal: 20, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
}));
