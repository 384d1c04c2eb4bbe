import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SIZES, SPACING } from './theme';
import { ToastSlot } from './ToastSlot';

/** The margins of screen content. Pass it as `contentContainerStyle` to a list in a screen that does not scroll. */
export const CONTENT_PADDING = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.md,
  paddingBottom: SPACING.lg,
} as const satisfies ViewStyle;

/** Keeps a field's error line visible above the keyboard. */
const KEYBOARD_CLEARANCE = 48;

interface ScreenProps {
  header?: ReactNode;
  /** The action bar, fixed at the bottom. */
  footer?: ReactNode;
  /** True by default, with margins and a gap between children. False gives the children the bare area. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A separate component, so that a change of focus does not render the whole screen. */
function ScreenToastSlot({ bottomInset }: { bottomInset: number }): ReactElement | null {
  return useIsFocused() ? <ToastSlot bottomInset={bottomInset} /> : null;
}

/** Handles the background, the safe areas, the keyboard, toasts and the content width on tablets. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bodyInsets = { ...sideInsets, paddingBottom: footer ? 0 : insets.bottom };
  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.grow, bodyInsets]}
        >
          <View style={[styles.grow, styles.scrollContent, styles.limitedWidth]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          <View style={[styles.fill, bodyInsets]}>
            <View style={[styles.fill, styles.limitedWidth]}>{children}</View>
          </View>
        </KeyboardAvoidingView>
      )}
      <ScreenToastSlot bottomInset={bodyInsets.paddingBottom} />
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
