import ChartLine from 'lucide-react-native/icons/chart-line';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChartHostHandle } from '@/services/chartHost';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStyles, SPACING, useTheme } from '@/ui/theme';

import { createChartConfig, type ChartContent } from './chartConfig';
import { CHART_PAGE_HTML } from './chartPageHtml.generated';
import { summarizeChart } from './chartSummary';
import { ImageExporter } from './imageExporter';
import type { ChartImage, ChartView, PageMessage } from './messages';
import { PageConnection } from './pageConnection';

/** A page that dies this often without drawing is out of memory, and would die again. */
const MAX_CONSECUTIVE_TERMINATIONS = 3;

export interface ChartHandle {
  /** Resolves to the drawing as it is on screen, or else to the first one. Rejects when the page does not answer. */
  exportImage(): Promise<ChartImage>;
}

interface ChartProps extends ChartContent {
  ref?: Ref<ChartHandle>;
  /** The owner keeps the view, so that it outlives the page. Store the objects of `onViewChange` as they are. */
  view: ChartView;
  onViewChange: (view: ChartView) => void;
}

/** Fills its parent with stacked panes on one time axis. Reloads the page when its process dies. */
export function Chart(props: ChartProps): ReactElement {
  const styles = useStyles();
  const [pageKey, setPageKey] = useState(0);
  const [terminationCount, setTerminationCount] = useState(0);

  function handleTerminate(): void {
    setPageKey((key) => key + 1);
    setTerminationCount((count) => count + 1);
  }

  if (terminationCount >= MAX_CONSECUTIVE_TERMINATIONS) {
    return (
      <View style={styles.failure}>
        <Icon icon={ChartLine} color="textSecondary" size={28} />
        <Text role="alert" color="textSecondary" align="center">
          The chart could not be drawn. Show fewer channels or close other apps.
        </Text>
        <Button label="Retry" variant="text" onPress={() => setTerminationCount(0)} />
      </View>
    );
  }
  return <HostedPage key={pageKey} {...props} onDrawn={() => setTerminationCount(0)} onTerminate={handleTerminate} />;
}

interface HostedPageProps extends ChartProps {
  onDrawn: () => void;
  onTerminate: () => void;
}

function HostedPage({ ref, view, onViewChange, onDrawn, onTerminate, ...content }: HostedPageProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const { ChartHost } = useServices();
  const hostRef = useRef<ChartHostHandle>(null);
  const [connection, setConnection] = useState<PageConnection | null>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const [imageExporter] = useState(() => new ImageExporter());

  useEffect(() => () => imageExporter.rejectRequests('the page closed'), [imageExporter]);
  useEffect(() => () => connection?.close(), [connection]);
  useEffect(() => connection?.setView(view), [connection, view]);
  // Runs after every render; the connection sends only the differences.
  useEffect(() => {
    const { recording, series, live } = content;
    connection?.setConfig(createChartConfig(content, theme, fontScale));
    connection?.setSamples({ recording, channelIndexes: series.map(({ index }) => index), isLive: Boolean(live) });
  });

  useImperativeHandle(ref, () => ({ exportImage: () => imageExporter.exportImage() }));

  function handleMessage(json: string): void {
    const message = JSON.parse(json) as PageMessage;
    switch (message.type) {
      case 'ready':
        setConnection(new PageConnection((data) => hostRef.current?.postMessage(data)));
        break;
      case 'drawn':
        setIsDrawn(true);
        imageExporter.receiveDrawn(() => connection?.requestImage());
        onDrawn();
        break;
      case 'viewChanged':
        connection?.receiveView(message.view);
        onViewChange(message.view);
        break;
      case 'image':
        imageExporter.receiveImage(message.image);
        break;
    }
  }

  return (
    <View accessible role="img" aria-label={summarizeChart(content)} aria-busy={!isDrawn} style={styles.fill}>
      <ChartHost ref={hostRef} html={CHART_PAGE_HTML} onMessage={handleMessage} onTerminate={onTerminate} />
      {!isDrawn && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <ActivityIndicator color={theme.colors.accent} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
}));
