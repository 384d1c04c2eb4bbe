import { router, useLocalSearchParams } from 'expo-router';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/theme';

import { NotFoundScreen } from '../startup/NotFoundScreen';
import { UNNAMED_DEVICE_LABEL } from './deviceAppearance';
import { useConnection } from './useConnection';

function cancelConnection(): void {
  router.dismissTo('/');
}

function ConnectionProgress({ deviceId, name }: { deviceId: string; name: string }): ReactElement {
  const { colors } = useTheme();
  useConnection(deviceId, name);
  return (
    <Screen
      header={<Header title="Connecting" onBack={cancelConnection} />}
      footer={<Button label="Cancel" variant="secondary" onPress={cancelConnection} />}
    >
      <EmptyState icon={BluetoothConnected} isBusy title={name} message="Stay close. This takes up to 10&nbsp;seconds.">
        <ActivityIndicator aria-label="Connecting" role="progressbar" color={colors.accent} />
      </EmptyState>
    </Screen>
  );
}

export function ConnectingScreen(): ReactElement {
  const { deviceId, name = UNNAMED_DEVICE_LABEL } = useLocalSearchParams<{ deviceId?: string; name?: string }>();
  if (deviceId === undefined) return <NotFoundScreen />;
  return <ConnectionProgress deviceId={deviceId} name={name} />;
}
