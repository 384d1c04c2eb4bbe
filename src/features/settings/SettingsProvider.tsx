import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SettingsContent } from '@/domain/fileContent';
import { useSession } from '@/session/SessionContext';
import { formatCount } from '@/ui/formatNumber';

import { useLeaveWarning } from '../dashboard/LeaveGuard';
import { announceWriteResult } from './announceWriteResult';
import { DeviceSettings } from './deviceSettings';
import { getConfirmedSettings, getRatedCurrentA, type SettingsState } from './settingsState';

const DeviceSettingsContext = createContext<DeviceSettings | null>(null);

function getLeaveWarning({ activeWrite, pendingValues }: SettingsState): string | null {
  if (activeWrite !== null) return 'The device has not confirmed the last settings write. Its outcome is unknown.';
  if (pendingValues.size === 0) return null;
  return `${formatCount(pendingValues.size, 'setting change')} not written to the device will be lost.`;
}

export function SettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const [deviceSettings] = useState(() => new DeviceSettings(session));
  useEffect(() => deviceSettings.start(), [deviceSettings]);
  useEffect(() => deviceSettings.store.subscribe(announceWriteResult), [deviceSettings]);
  useLeaveWarning(useStore(deviceSettings.store, getLeaveWarning));
  return <DeviceSettingsContext value={deviceSettings}>{children}</DeviceSettingsContext>;
}

export function useDeviceSettings(): DeviceSettings {
  const deviceSettings = use(DeviceSettingsContext);
  if (deviceSettings === null) throw new Error('useDeviceSettings was called outside SettingsProvider');
  return deviceSettings;
}

export function useSettingsState(): SettingsState {
  return useStore(useDeviceSettings().store);
}

/** Returns the rated current that the device holds, or null while it is unknown. */
export function useRatedCurrentA(): number | null {
  return useStore(useDeviceSettings().store, getRatedCurrentA);
}

/** Returns the settings that the device holds, or null while any is unknown. */
export function useConfirmedSettings(): SettingsContent | null {
  return useStore(useDeviceSettings().store, getConfirmedSettings);
}
