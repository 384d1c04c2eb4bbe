import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement, ReactNode } from 'react';

import { useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { formatTime } from '@/ui/formatTime';
import { Skeleton } from '@/ui/Skeleton';

import { describeDeviceError } from '../dashboard/describeDeviceError';
import { DeviceScreen } from '../dashboard/DeviceScreen';
import { useDeviceSettings, useSettingsState } from './SettingsProvider';
import { WriteBar } from './WriteBar';

interface SettingsPageProps {
  header?: ReactNode;
  /** Defaults to the `WriteBar`, once there is an edit or a write. */
  footer?: ReactNode;
  /** Shown once the device has reported its settings. */
  children: ReactNode;
}

/** A `DeviceScreen` with the loading, error and unknown-outcome states that every settings screen shares. */
export function SettingsPage({ header, footer, children }: SettingsPageProps): ReactElement {
  const deviceSettings = useDeviceSettings();
  const { snapshot, readError, pendingValues, activeWrite, lastWrite } = useSettingsState();
  const isConnected = useSessionState((state) => state.link === 'connected');
  const isReadOnly = useSessionState((state) => state.info.isReadOnly);
  const hasEditOrWrite = pendingValues.size > 0 || activeWrite !== null || lastWrite !== null;
  const retry = { label: 'Retry', onPress: () => void deviceSettings.refreshSettings() };

  function renderPlaceholder(): ReactElement {
    if (snapshot !== null) return <EmptyState icon={SlidersHorizontal} title="This device reports no settings" />;
    if (!isConnected) {
      const message = 'They are read as soon as the link is back.';
      return <EmptyState icon={BluetoothOff} tone="neutral" title="Settings not read yet" message={message} />;
    }
    if (readError === null) return <Skeleton label="Reading settings" rowCount={5} />;
    return (
      <EmptyState icon={CircleAlert} tone="danger" title="Settings not read" message={describeDeviceError(readError)}>
        <Button {...retry} />
      </EmptyState>
    );
  }

  if (snapshot === null || snapshot.settings.length === 0) {
    return <DeviceScreen header={header}>{renderPlaceholder()}</DeviceScreen>;
  }
  return (
    <DeviceScreen header={header} footer={isReadOnly ? null : (footer ?? (hasEditOrWrite && <WriteBar />))}>
      {activeWrite?.isInterrupted && (
        <Banner
          title="Outcome unknown"
          message="The device may have the old or the new values until they are read back."
        />
      )}
      {readError && (
        <Banner
          tone="danger"
          title="Settings not read"
          message={`${describeDeviceError(readError)} These values are from ${formatTime(snapshot.readAt)}.`}
          action={retry}
        />
      )}
      {isReadOnly && (
        <Banner
          tone="neutral"
          title="Read-only"
          message="With this firmware version, the app cannot change settings or stop the motor. Use the panel."
        />
      )}
      {children}
    </DeviceScreen>
  );
}
