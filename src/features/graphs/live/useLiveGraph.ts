import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';

import { getDeviceIdentity } from '@/domain/device';
import type { Recording } from '@/domain/recording';
import type { Unsubscribe } from '@/services/deviceLink';
import { useSessionState } from '@/session/SessionContext';

import { useRatedCurrentA } from '../../settings/SettingsProvider';
import type { LiveState } from './liveCollector';
import { useLiveCollector } from './LiveProvider';

interface LiveGraph extends Omit<LiveState, 'samples'> {
  recording: Recording;
  isEmpty: boolean;
}

function subscribeToNothing(): Unsubscribe {
  return () => {};
}

/** Re-renders for new samples only while the tab is focused. Otherwise the state ages, so it counts as stale. */
export function useLiveGraph(): LiveGraph {
  const { store } = useLiveCollector();
  const isFocused = useIsFocused();
  const { samples, isStale, error } = useSyncExternalStore(
    isFocused ? store.subscribe : subscribeToNothing,
    store.getState,
  );
  const info = useSessionState((state) => state.info);
  const ratedCurrentA = useRatedCurrentA();
  const recording = useMemo<Recording>(
    () => ({ ...samples, device: getDeviceIdentity(info), trip: null, ratedCurrentA, waveformFrequencyHz: null }),
    [samples, info, ratedCurrentA],
  );
  return { recording, isEmpty: samples.timesS.length === 0, isStale: isStale || !isFocused, error };
}
