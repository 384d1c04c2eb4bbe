import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { LinkErrorCode } from '@/domain/linkError';
import { useServices } from '@/services/ServicesProvider';
import { Banner } from '@/ui/Banner';
import { showError } from '@/ui/toast';

/** Android 11 and earlier scan under the location permission. */
const LAST_LOCATION_SCAN_API_LEVEL = 30;

function getPermissionMessage(): string {
  if (Platform.OS !== 'android') return 'The app needs Bluetooth to find and connect to devices. Allow it in Settings.';
  const permission = Platform.Version <= LAST_LOCATION_SCAN_API_LEVEL ? 'Location' : 'Nearby devices';
  return `Android requires the “${permission}” permission to find Bluetooth devices. The app never reads your position.`;
}

function useSettingsAction(page: 'app' | 'location'): { label: string; onPress: () => void } {
  const { deviceLink } = useServices();
  return {
    label: 'Open settings',
    onPress: () => {
      deviceLink
        .openSystemSettings(page)
        .catch(() => showError('Settings could not be opened', 'Open them from the home screen.'));
    },
  };
}

function BluetoothOffBanner(): ReactElement {
  const { deviceLink } = useServices();
  const settingsAction = useSettingsAction('app');
  const [isManual, setIsManual] = useState(false);

  function enableBluetooth(): void {
    deviceLink.requestEnable().then(
      (result) => setIsManual(result === 'manual'),
      () => setIsManual(true),
    );
  }

  return (
    <Banner
      icon={BluetoothOff}
      title="Bluetooth is off"
      message={isManual ? 'In the phone’s Settings, open Bluetooth and turn it on.' : 'Turn it on to find devices.'}
      action={isManual ? settingsAction : { label: 'Enable', onPress: enableBluetooth }}
    />
  );
}

export function ScanProblemBanner({ problem }: { problem: LinkErrorCode }): ReactElement {
  const settingsAction = useSettingsAction(problem === 'location_off' ? 'location' : 'app');
  switch (problem) {
    case 'bluetooth_off':
      return <BluetoothOffBanner />;
    case 'permission_denied':
      return (
        <Banner icon={ShieldAlert} title="Permission needed" message={getPermissionMessage()} action={settingsAction} />
      );
    case 'location_off':
      return (
        <Banner
          icon={MapPinOff}
          title="Location services are off"
          message="This phone finds Bluetooth devices only while Location is on. Turn it on, then scan again."
          action={settingsAction}
        />
      );
    case 'unsupported':
      return (
        <Banner
          icon={BluetoothOff}
          title="Bluetooth is not supported"
          message="This phone has no Bluetooth Low Energy. You can still open saved files."
        />
      );
    default:
      return <Banner tone="danger" title="The scan failed" message="Turn Bluetooth off and on, then scan again." />;
  }
}
