import { Stack, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { useDeviceSettings } from './SettingsProvider';

/** The stack of the Settings tab. Opening the tab reads the settings, which can also change at the device's panel. */
export function SettingsLayout(): ReactElement {
  const deviceSettings = useDeviceSettings();
  useFocusEffect(useCallback(() => void deviceSettings.refreshSettings(), [deviceSettings]));
  return <Stack screenOptions={{ headerShown: false }} />;
}
