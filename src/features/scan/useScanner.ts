import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { AdapterState } from '@/services/deviceLink';
import { useServices } from '@/services/ServicesProvider';

import { DeviceScanner, type ScanState } from './deviceScanner';

interface Scanner extends ScanState {
  adapterState: AdapterState;
  startScan: () => void;
  stopScan: () => void;
}

/** A scan ends when the screen loses focus, the app enters the background, or Bluetooth becomes unavailable. */
export function useScanner(): Scanner {
  const { deviceLink } = useServices();
  const [scanner] = useState(() => new DeviceScanner(deviceLink));
  const [adapterState, setAdapterState] = useState<AdapterState>('unknown');
  const scanState = useStore(scanner.store);

  useEffect(
    () =>
      deviceLink.onAdapterState((state) => {
        setAdapterState(state);
        const hasOutdatedError = state === 'on' && scanner.store.getState().errorCode !== null;
        if (hasOutdatedError || (state !== 'on' && state !== 'unknown')) scanner.reset();
      }),
    [deviceLink, scanner],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        // Android reports `background` under its permission prompt, which must not cancel the pending start.
        if (appState === 'background' && scanner.store.getState().phase === 'scanning') scanner.stop();
      });
      return () => {
        subscription.remove();
        scanner.stop();
      };
    }, [scanner]),
  );

  return { ...scanState, adapterState, startScan: () => void scanner.start(), stopScan: () => scanner.stop() };
}
