import { useState, type ReactElement } from 'react';

import { useSessionState } from '@/session/SessionContext';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { formatCount } from '@/ui/formatNumber';
import { showSuccess } from '@/ui/toast';

import { useDeviceSettings, useSettingsState } from './SettingsProvider';

interface ReadFromDevice {
  /** Asks first when there are pending edits. */
  requestRead: () => void;
  isReading: boolean;
  disabledReason: string | null;
  /** The confirmation, which the caller renders. */
  sheet: ReactElement | null;
}

export function useReadFromDevice(): ReadFromDevice {
  const deviceSettings = useDeviceSettings();
  const { pendingValues, snapshot, activeWrite } = useSettingsState();
  const isConnected = useSessionState((state) => state.link === 'connected');
  const deviceName = useSessionState((state) => state.info.name);
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'reading'>('idle');

  async function readSettings(): Promise<void> {
    setPhase('reading');
    await deviceSettings.reloadSettings();
    setPhase('idle');
    // A failure is shown by `SettingsPage`.
    if (deviceSettings.store.getState().snapshot !== snapshot) showSuccess('Settings read', deviceName);
  }

  function getDisabledReason(): string | null {
    if (!isConnected) return 'No link to the device';
    return activeWrite === null ? null : 'Waiting for the read-back';
  }

  return {
    requestRead: () => (pendingValues.size > 0 ? setPhase('confirming') : void readSettings()),
    isReading: phase === 'reading',
    disabledReason: getDisabledReason(),
    sheet:
      phase === 'confirming' ? (
        <ConfirmSheet
          title={`Discard ${formatCount(pendingValues.size, 'change')}?`}
          message={`Reading from ${deviceName} replaces the changes that you have not written.`}
          confirmLabel="Discard and read"
          cancelLabel="Keep changes"
          isDestructive
          isConfirmDisabled={!isConnected}
          error={getDisabledReason()}
          onConfirm={() => void readSettings()}
          onCancel={() => setPhase('idle')}
        />
      ) : null,
  };
}
