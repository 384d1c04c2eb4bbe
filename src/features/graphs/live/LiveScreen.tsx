import { useIsFocused } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useMemo, useRef, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { getDeviceIdentity } from '@/domain/device';
import type { Recording } from '@/domain/recording';
import type { Unsubscribe } from '@/services/deviceLink';
import { useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CONTENT_PADDING } from '@/ui/Screen';
import { createStyles, SIZES, SPACING } from '@/ui/theme';
import { useIsShortWindow } from '@/ui/useIsShortWindow';

import { describeDeviceError } from '../../dashboard/describeDeviceError';
import { DeviceScreen } from '../../dashboard/DeviceScreen';
import { useRatedCurrentA } from '../../settings/SettingsProvider';
import { FullScreenHeader } from '../FullScreenHeader';
import { RecordingView, type RecordingViewHandle } from '../RecordingView';
import type { LiveCollector, LiveState } from './liveCollector';
import { useLiveCollector } from './LiveProvider';
import { useSaveLiveGraph } from './useSaveLiveGraph';

const FAILURE_TITLE = 'No live values';

function subscribeToNothing(): Unsubscribe {
  return () => {};
}

/** Re-renders for new samples only while the tab is focused. Otherwise the state ages, so it counts as stale. */
function useLiveState({ store }: LiveCollector): LiveState {
  const isFocused = useIsFocused();
  const state = useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, store.getState);
  return isFocused ? state : { ...state, isStale: true };
}

/** The live graph. Mounting it starts the collection, which then lasts as long as the session. */
export function LiveScreen({ modeSelector }: { modeSelector: ReactNode }): ReactElement {
  const styles = useStyles();
  const collector = useLiveCollector();
  const { samples, isStale, error } = useLiveState(collector);
  const info = useSessionState((state) => state.info);
  const ratedCurrentA = useRatedCurrentA();
  const isShortWindow = useIsShortWindow();
  const recordingViewRef = useRef<RecordingViewHandle>(null);
  const { saveGraph, isSaving, picture } = useSaveLiveGraph(recordingViewRef);

  useEffect(() => collector.open(), [collector]);

  const recording = useMemo<Recording>(
    () => ({ ...samples, device: getDeviceIdentity(info), trip: null, ratedCurrentA, waveformFrequencyHz: null }),
    [samples, info, ratedCurrentA],
  );
  const isEmpty = samples.timesS.length === 0;
  const retryStream = (): void => void collector.requestStream();

  if (error && isEmpty) {
    return (
      <DeviceScreen isScrollable={false}>
        <ScrollView contentContainerStyle={styles.failure}>
          {modeSelector}
          <EmptyState icon={ChartLine} tone="danger" title={FAILURE_TITLE} message={describeDeviceError(error)}>
            <Button label="Retry" onPress={retryStream} />
          </EmptyState>
        </ScrollView>
      </DeviceScreen>
    );
  }

  const saveButton = (
    <Button
      label="Save"
      icon={Download}
      isLoading={isSaving}
      isDisabled={isEmpty}
      accessibilityHint={isEmpty ? 'There are no values to save yet' : 'Saves the values and a picture'}
      onPress={() => saveGraph(recording)}
      style={isShortWindow && styles.topButton}
    />
  );
  return (
    <DeviceScreen isScrollable={false} footer={!isShortWindow && saveButton}>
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
                  {/* A footer would take the chart's height. */}
                  {isShortWindow && saveButton}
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
    </DeviceScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flex: 1, overflow: 'hidden' },
  cover: { flex: 1, backgroundColor: colors.background },
  failure: { ...CONTENT_PADDING, flexGrow: 1 },
  topRow: { flexDirection: 'row', gap: SPACING.sm },
  modeSelector: { flex: 1 },
  topButton: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
}));
