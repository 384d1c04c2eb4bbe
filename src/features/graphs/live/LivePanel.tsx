import ChartLine from 'lucide-react-native/icons/chart-line';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CONTENT_PADDING } from '@/ui/Screen';
import { createStyles, SPACING } from '@/ui/theme';

import { describeDeviceError } from '../../dashboard/describeDeviceError';
import { FullScreenHeader } from '../FullScreenHeader';
import { RecordingView } from '../RecordingView';
import { useLiveCollector } from './LiveProvider';
import { LiveSaveButton } from './LiveSaveButton';
import { useLiveGraph } from './useLiveGraph';
import type { LiveGraphSaver } from './useSaveLiveGraph';

const FAILURE_TITLE = 'No live values';

interface LivePanelProps {
  modeSelector: ReactNode;
  saver: LiveGraphSaver;
  /** Shows Save beside `modeSelector`. */
  showsSaveButton: boolean;
}

/** The live graph. Mounting it starts the collection, which then lasts as long as the session. */
export function LivePanel({ modeSelector, saver, showsSaveButton }: LivePanelProps): ReactElement {
  const styles = useStyles();
  const collector = useLiveCollector();
  const { recording, isEmpty, isStale, error } = useLiveGraph();
  const { recordingViewRef, picture } = saver;

  useEffect(() => collector.open(), [collector]);

  const retryStream = (): void => void collector.requestStream();

  if (error && isEmpty) {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        {modeSelector}
        <EmptyState icon={ChartLine} tone="danger" title={FAILURE_TITLE} message={describeDeviceError(error)}>
          <Button label="Retry" onPress={retryStream} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <View style={styles.panel}>
      {picture}
      <View style={styles.cover}>
        <RecordingView
          ref={recordingViewRef}
          recording={recording}
          live={{ isStale }}
          above={
            <>
              <View style={styles.topRow}>
                <View style={styles.modeSelector}>{modeSelector}</View>
                {showsSaveButton && <LiveSaveButton saver={saver} isCompact />}
              </View>
              {error && (
                <Banner
                  tone="danger"
                  title={FAILURE_TITLE}
                  message={describeDeviceError(error)}
                  action={{ label: 'Retry', onPress: retryStream }}
                />
              )}
            </>
          }
          renderFullScreenHeader={(exitFullScreen) => <FullScreenHeader title="Live graph" onBack={exitFullScreen} />}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flex: 1, overflow: 'hidden' },
  cover: { flex: 1, backgroundColor: colors.background },
  failure: { ...CONTENT_PADDING, flexGrow: 1 },
  topRow: { flexDirection: 'row', gap: SPACING.sm },
  modeSelector: { flex: 1 },
}));
