import { router, useFocusEffect } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Folder from 'lucide-react-native/icons/folder';
import Radar from 'lucide-react-native/icons/radar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useState, type ReactElement } from 'react';

import type { KnownDevice } from '@/domain/device';
import type { LinkErrorCode } from '@/domain/linkError';
import type { AdapterState } from '@/services/deviceLink';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header, HeaderButton, HeaderRow } from '@/ui/Header';
import { Pulse } from '@/ui/Pulse';
import { Screen } from '@/ui/Screen';

import { useStorage } from '../startup/StorageContext';
import { NearbyList, RecentList } from './DeviceLists';
import type { ScanState } from './deviceScanner';
import { ScanProblemBanner } from './ScanProblemBanner';
import { useScanner } from './useScanner';

const MAX_RECENT_DEVICE_COUNT = 10;

const ADAPTER_STATES: Record<AdapterState, { label: string; problem: LinkErrorCode | null }> = {
  unknown: { label: 'Checking Bluetooth', problem: null },
  on: { label: 'Bluetooth on', problem: null },
  off: { label: 'Bluetooth off', problem: 'bluetooth_off' },
  unauthorized: { label: 'Bluetooth not allowed', problem: 'permission_denied' },
  unsupported: { label: 'No Bluetooth', problem: 'unsupported' },
};

const EMPTY_STATES: Record<ScanState['phase'], { title: string; message: string }> = {
  idle: { title: 'Find a device', message: 'Stand near the cabinet and tap\u00A0Scan.' },
  scanning: { title: 'Looking for devices', message: 'Devices in range appear here.' },
  no_devices: {
    title: 'No devices found',
    message: 'Check that the device has power and no other phone is connected to it. Then move closer and try again.',
  },
};

/** Reads the list again whenever the screen gains focus, because a connection changes it. */
function useKnownDevices(): KnownDevice[] {
  const { knownDevices } = useStorage();
  const [devices, setDevices] = useState(() => knownDevices.list());
  useFocusEffect(useCallback(() => setDevices(knownDevices.list()), [knownDevices]));
  return devices;
}

export function ScanScreen(): ReactElement {
  const { adapterState, phase, devices, errorCode, startScan, stopScan } = useScanner();
  const recentDevices = useKnownDevices()
    .filter(({ id }) => !devices.some((device) => device.id === id))
    .slice(0, MAX_RECENT_DEVICE_COUNT);
  const adapter = ADAPTER_STATES[adapterState];
  const isUnavailable = adapter.problem !== null;
  const problem = adapter.problem ?? errorCode;
  const isScanning = phase === 'scanning';
  const hasEmptyState = devices.length === 0 && problem === null && (phase !== 'idle' || recentDevices.length === 0);

  const header = (
    <Header
      title="Devices"
      action={<HeaderButton label="Saved files" icon={Folder} onPress={() => router.navigate('/files')} />}
    >
      <HeaderRow>
        {isUnavailable ? (
          <Badge label={adapter.label} icon={BluetoothOff} variant="headerTint" tone="warning" />
        ) : (
          <Badge label={adapter.label} icon={Bluetooth} variant="header" />
        )}
        {isScanning && (
          <Pulse>
            <Badge label="Scanning" icon={Radar} variant="header" />
          </Pulse>
        )}
      </HeaderRow>
    </Header>
  );
  const footer = isScanning ? (
    <Button label="Stop scanning" variant="secondary" onPress={stopScan} />
  ) : (
    <Button
      label={phase === 'no_devices' ? 'Retry' : 'Scan'}
      icon={phase === 'no_devices' ? RefreshCw : Radar}
      isDisabled={isUnavailable}
      accessibilityHint={isUnavailable ? adapter.label : undefined}
      onPress={startScan}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {problem !== null && <ScanProblemBanner problem={problem} />}
      {devices.length > 0 && <NearbyList devices={devices} />}
      {hasEmptyState && <EmptyState icon={BluetoothSearching} isBusy={isScanning} {...EMPTY_STATES[phase]} />}
      {recentDevices.length > 0 && <RecentList devices={recentDevices} isDisabled={isUnavailable} />}
      {problem !== null && devices.length === 0 && recentDevices.length === 0 && (
        <EmptyState
          icon={isUnavailable ? BluetoothOff : Radar}
          tone="neutral"
          title="Cannot scan"
          message="Saved files open without Bluetooth."
        />
      )}
    </Screen>
  );
}
