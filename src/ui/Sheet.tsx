import { Portal } from '@gorhom/portal';
import { use, useEffect, useEffectEvent, useId, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapBlocker } from './DoubleTapBlocker';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';
import { SheetTopBarContext, useIsSheetCovered } from './SheetHost';
import { SHEET_MARGIN, SheetScrollView } from './SheetScrollView';
import { createStyles, RADII, SPACING } from './theme';
import { hideToast } from './toast';
import { ToastBar } from './ToastBar';

const TRANSITION_MS = 180;
const MAX_WIDTH = 560;
/** With less height than this above the keyboard, in points at the default text size, the sheet is compact. */
const MIN_REGULAR_HEIGHT = 480;
/** With less height than this, a warning needs the height of the subtitle. */
const MIN_HEIGHT_WITH_SUBTITLE = 310;

export interface SheetProps extends Omit<SheetHeadingProps, 'isCompact'> {
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Scrolls below the title and the warning. */
  children?: ReactNode;
  /** Controls that stay visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False omits the `topBar` of `SheetHost`. */
  showsTopBar?: boolean;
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

function SheetOverlay({
  title,
  subtitle,
  warning,
  onClose,
  children,
  footer,
  showsTopBar = true,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsSheetCovered();
  const topBar = use(SheetTopBarContext);
  const { fontScale } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const isCompact = availableHeight / fontScale < MIN_REGULAR_HEIGHT;
  const showsSubtitle = !warning || availableHeight / fontScale >= MIN_HEIGHT_WITH_SUBTITLE;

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
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the panel already includes.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { paddingTop: insets.top + SPACING.xs }]}
      >
        <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <Pressable role="button" aria-label="Dismiss" onPress={handleBackdropPress} style={styles.fill} />
        </Animated.View>
        <View onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)} style={styles.container}>
          <Animated.View
            entering={FadeInDown.duration(TRANSITION_MS)}
            style={[styles.panel, { paddingBottom: insets.bottom + (isCompact ? SPACING.sm : SPACING.lg) }]}
          >
            {!isCovered && <ToastBar isInSheet />}
            {showsTopBar && topBar}
            <SheetHeading
              title={title}
              subtitle={showsSubtitle ? subtitle : undefined}
              warning={warning}
              isCompact={isCompact}
            />
            {children ? <SheetScrollView>{children}</SheetScrollView> : null}
            {footer ? <View style={[styles.footer, isCompact && styles.compactFooter]}>{footer}</View> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapBlocker isCovered={isCovered} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  footer: { gap: SPACING.md, paddingHorizontal: SHEET_MARGIN, paddingTop: SPACING.md },
  compactFooter: { gap: SPACING.sm, paddingTop: SPACING.xs },
}));
