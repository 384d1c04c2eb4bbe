import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getDeviceIdentity } from '@/domain/device';
import type { Session } from '@/session/session';
import { useSessionManager } from '@/session/SessionManagerProvider';
import type { KnownDevices } from '@/storage/knownDevices';
import { hideToast, showError } from '@/ui/toast';

import { useStorage } from '../startup/StorageContext';
import { describeConnectionFailure } from './describeConnectionFailure';

/** A storage failure is reported, and does not keep the user from the device. */
function rememberDevice(knownDevices: KnownDevices, session: Session): void {
  const identity = getDeviceIdentity(session.store.getState().info);
  try {
    knownDevices.remember({ ...identity, id: session.deviceId, lastConnectedAt: Date.now() });
  } catch {
    showError('Not added to recent devices', 'The phone’s storage may be full.');
  }
}

/** Connects while the screen has focus. Success opens the dashboard; a failure returns to the device list. */
export function useConnection(deviceId: string, name: string): void {
  const manager = useSessionManager();
  const { knownDevices } = useStorage();

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();

      function handleSuccess(session: Session): void {
        if (controller.signal.aborted) {
          manager.closeSession();
          return;
        }
        rememberDevice(knownDevices, session);
        router.replace('/device/readings');
      }

      function handleFailure(error: unknown): void {
        if (controller.signal.aborted) return;
        showError(`Could not connect to ${name}`, describeConnectionFailure(error));
        router.dismissTo('/');
      }

      hideToast();
      manager.connect(deviceId, controller.signal).then(handleSuccess, handleFailure);
      return () => controller.abort();
    }, [deviceId, knownDevices, manager, name]),
  );
}
