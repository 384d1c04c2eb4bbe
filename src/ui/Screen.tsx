import { useIsFocused } from 'expo-router';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenSheetCount } from './SheetHost';
import { createStyles, SIZES, SPACING } from './theme';
import { ToastBar, ToastOverlay } from './ToastBar';

/** The margins of screen content. Pass it as `contentContainerStyle` to a list in a screen that does not scroll. */
export const CONTENT_PADDING = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.md,
  paddingBottom: SPACING.lg,
} as const satisfies ViewStyle;

/** Keeps a field's error line visible above the keyboard. */
const KEYBOARD_CLEARANCE = 48;

/** The height by which the screen's tallest toast so far overlaid its content. */
const ToastClearanceContext = createContext(0);

interface ScreenProps {
  header?: ReactNode;
  /** The action bar, fixed at the bottom. */
  footer?: ReactNode;
  /** True by default, with margins and a gap between children. False gives the children the bare area. */
  isScrollable?: boolean;
  children: ReactNode;
}

interface BodyProps {
  insetStyle: { paddingLeft: number; paddingRight: number; paddingBottom: number };
  children: ReactNode;
}

/** A separate component, so that a change of focus or of the open sheets does not render the whole screen. */
function ScreenToast({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const isFocused = useIsFocused();
  const sheetCount = useOpenSheetCount();
  return isFocused && sheetCount === 0 ? <ToastBar bottomInset={bottomInset} /> : null;
}

/**
 * Ends scrollable content, so that it can scroll above a toast. A scrollable `Screen` adds it; any other needs it in its
 * own list. The space outlasts the toast: its removal would move scrolled content, and put another control under the
 * user's finger.
 */
export function ToastSpacer(): ReactElement {
  return <View style={{ height: use(ToastClearanceContext) }} />;
}

function ScrollingBody({ insetStyle, children }: BodyProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.grow, insetStyle]}
    >
      <View style={[styles.grow, styles.scrollContent, styles.limitedWidth]}>{children}</View>
      <ToastSpacer />
    </KeyboardAwareScrollView>
  );
}

function FixedBody({ insetStyle, children }: BodyProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View style={[styles.fill, insetStyle]}>
        <View style={[styles.fill, styles.limitedWidth]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Handles the background, the safe areas, the keyboard, toasts and the content width on tablets. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = footer ? 0 : insets.bottom;
  const [toastClearance, setToastClearance] = useState(0);
  const Body = isScrollable ? ScrollingBody : FixedBody;
  return (
    <View style={styles.screen}>
      {header}
      <View style={styles.fill}>
        <ToastClearanceContext value={toastClearance}>
          <Body insetStyle={{ ...sideInsets, paddingBottom: bottomInset }}>{children}</Body>
        </ToastClearanceContext>
        <ToastOverlay
          onLayout={({ nativeEvent }) =>
            setToastClearance(Math.max(toastClearance, nativeEvent.layout.height - bottomInset))
          }
        >
          <ScreenToast bottomInset={bottomInset} />
        </ToastOverlay>
      </View>
      {footer ? (
        <View style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}>
          <View style={[styles.footerContent, styles.limitedWidth]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

/** Wraps a tab's content. The tab bar covers the bottom inset, so a `Screen` inside must not add it again. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  limitedWidth: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  scrollContent: { ...CONTENT_PADDING, gap: SPACING.md },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
