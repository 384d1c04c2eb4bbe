import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSheetCovered } from '@/ui/SheetHost';
import { createStyles, SPACING } from '@/ui/theme';
import { ToastBar, ToastOverlay } from '@/ui/ToastBar';

const PANEL_WIDTH = 252;

interface FullScreenLayoutProps {
  header: ReactNode;
  chart: ReactNode;
  /** Scrolls beside the chart, or below it in portrait. */
  panel: ReactNode;
  onExit: () => void;
}

/** Covers the screen and its tabs. It renders in the root `SheetHost`, so that the confirmation of Stop opens above it. */
export function FullScreenLayout(props: FullScreenLayoutProps): ReactElement {
  return (
    <Portal>
      <FullScreenOverlay {...props} />
    </Portal>
  );
}

function FullScreenOverlay({ header, chart, panel, onExit }: FullScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bodyInsets = { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom };
  const isCovered = useIsSheetCovered();
  const isLandscape = width > height;

  const handleBackPress = useEffectEvent(() => {
    onExit();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onExit}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {header}
      <View style={[styles.body, bodyInsets, isLandscape && styles.landscapeBody]}>
        <View style={styles.chart}>{chart}</View>
        <ScrollView
          style={isLandscape ? styles.sidePanel : styles.bottomPanel}
          contentContainerStyle={styles.panelContent}
        >
          {panel}
        </ScrollView>
      </View>
      <ToastOverlay>{!isCovered && <ToastBar bottomInset={insets.bottom} />}</ToastOverlay>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { backgroundColor: colors.surface },
  body: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  landscapeBody: { flexDirection: 'row' },
  chart: { flex: 1 },
  sidePanel: { flexGrow: 0, width: PANEL_WIDTH, maxWidth: '47%', borderLeftWidth: 1, borderColor: colors.border },
  bottomPanel: { flexGrow: 0, maxHeight: '40%', borderTopWidth: 1, borderColor: colors.border },
  panelContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
