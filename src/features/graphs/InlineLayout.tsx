import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Card } from '@/ui/Card';
import { CONTENT_PADDING } from '@/ui/Screen';
import { SPACING } from '@/ui/theme';

// The height that a chart needs: its time axis, and each pane with its title.
const BASE_CHART_HEIGHT = 70;
const PANE_HEIGHT = 84;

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
  const minHeight = Math.min(
    BASE_CHART_HEIGHT + PANE_HEIGHT * Math.max(paneCount, 1),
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
      {below}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_PADDING, flexGrow: 1, gap: SPACING.sm },
  // The page draws its own margins, so that a gesture can start at the edge of the card.
  card: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: 0, paddingVertical: SPACING.xs, overflow: 'hidden' },
  readouts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  chart: { flexGrow: 1 },
});
