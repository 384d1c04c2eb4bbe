import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { MAX_CHART_FONT_SCALE } from '@/chart/chartConfig';
import { Card } from '@/ui/Card';
import { CONTENT_PADDING, ToastSpacer } from '@/ui/Screen';
import { SPACING } from '@/ui/theme';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

// The height that a chart needs at a font scale of 1: its time axis, and each pane with its title.
const BASE_CHART_HEIGHT = 60;
const PANE_HEIGHT = 90;
const SHORT_WINDOW_PANE_HEIGHT = 70;

/** The chart keeps its touches, so it must leave part of the viewport free for scrolling. */
const MAX_VIEWPORT_FRACTION = 0.75;

interface InlineLayoutProps {
  above: ReactNode;
  readouts: ReactNode;
  chart: ReactNode;
  paneCount: number;
  below: ReactNode;
}

/** Gives the chart the height that is left, and scrolls when that is too little. */
export function InlineLayout({ above, readouts, chart, paneCount, below }: InlineLayoutProps): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [isChartTouched, setIsChartTouched] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHART_FONT_SCALE);
  const paneHeight = useIsShortWindow() ? SHORT_WINDOW_PANE_HEIGHT : PANE_HEIGHT;
  const minHeight = Math.min(
    fontScale * (BASE_CHART_HEIGHT + paneHeight * Math.max(paneCount, 1)),
    MAX_VIEWPORT_FRACTION * viewportHeight,
  );

  function handleTouchEnd({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length === 0) setIsChartTouched(false);
  }

  return (
    <ScrollView
      // On iOS, the scroll view would otherwise take a vertical pan or pinch from the page.
      scrollEnabled={!isChartTouched}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() => setIsChartTouched(false)}
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      {above}
      <Card style={styles.card}>
        {readouts ? <View style={styles.readouts}>{readouts}</View> : null}
        <View onTouchStart={() => setIsChartTouched(true)} style={[styles.chart, { minHeight }]}>
          {chart}
        </View>
      </Card>
      {below ? (
        <View>
          <View style={styles.below}>{below}</View>
          <ToastSpacer />
        </View>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_PADDING, flexGrow: 1, gap: SPACING.sm },
  // The page draws its own margins, so that a gesture can start at the edge of the card.
  card: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: 0, paddingVertical: SPACING.xs, overflow: 'hidden' },
  readouts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  chart: { flexGrow: 1 },
  below: { gap: SPACING.sm },
});
