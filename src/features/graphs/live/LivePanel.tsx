import { useIsFocused } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useMemo, useRef, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { getDeviceIdentity } from '@/domain/device';
import type { Recording } from '@/domain/recording';
import type { Unsubscribe } from '@/services/deviceLink';
import { useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { createStyles } from '@/ui/theme';

import { describeDeviceError } from '../../dashboard/describeDeviceError';
import { useRatedCurrentA } from '../../settings/SettingsProvider';
import { FullScreenHeader } from '../FullScreenHeader';
import { RecordingView, type RecordingViewHandle } from '../RecordingView';
import type { LiveCollector, LiveState } from './liveCollector';
import { useLiveCollector } from './LiveProvider';
import { useSaveLiveGraph } from './useSaveLiveGraph';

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
export function LivePanel({ modeSelector }: { modeSelector: ReactNode }): ReactElement {
  const styles = useStyles();
  const collector = useLiveCollector();
  const { samples, isStale, error } = useLiveState(collector);
  const info = useSessionState((state) => state.info);
  const ratedCurrentA = useRatedCurrentA();
  const recordingViewRef = useRef<RecordingViewHandle>(null);
  const { saveGraph, isSaving, picture } = useSaveLiveGraph(recordingViewRef);

  useEffect(() => collector.open(), [collector]);

  const recording = useMemo<Recording>(
    () => ({ ...samples, device: getDeviceIdentity(info), trip: null, ratedCurrentA, waveformFrequencyHz: null }),
    [samples, info, ratedCurrentA],
  );
  const isEmpty = samples.timesS.length === 0;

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
              {modeSelector}
              {error && (
                <Banner
                  tone="danger"
                  title="No live values"
                  message={describeDeviceError(error)}
                  action={{ label: 'Retry', onPress: () => void collector.requestStream() }}
                />
              )}
            </>
          }
          below={
            <Button
              label="Save"
              icon={Download}
              isLoading={isSaving}
              isDisabled={isEmpty}
              accessibilityHint={isEmpty ? 'There are no values to save yet' : 'Saves the values and a picture'}
              onPress={() => saveGraph(recording)}
            />
          }
          renderFullScreenHeader={(exitFullScreen) => (
            <FullScreenHeader title={`Live: ${info.name}`} onBack={exitFullScreen} />
          )}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flex: 1, overflow: 'hidden' },
  cover: { flex: 1, backgroundColor: colors.background },
}));
