import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { SessionManagerProvider } from '@/session/SessionManagerProvider';
import { FONT_FAMILIES, useTheme } from '@/ui/theme';
import { ToastProvider } from '@/ui/ToastProvider';

import { DeviceSheetHost } from '../control/DeviceSheetHost';
import { FailureScreen } from './FailureScreen';
import { ScreenProviders } from './ScreenProviders';
import { StorageContext } from './StorageContext';
import { useOpenStorage } from './useOpenStorage';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the storage are ready, then mounts the providers and the routes. */
function Startup(): ReactElement | null {
  const { colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { state, retry } = useOpenStorage();
  // After a font error, the app is still usable in the system font.
  const isLoading = state.status === 'opening' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === 'failed') {
    return (
      <FailureScreen
        title="The app could not start"
        message="Its storage could not be opened. Free some space on the phone, then try again."
        error={state.error}
        isRetrying={state.isRetrying}
        onRetry={retry}
      />
    );
  }
  return (
    <StorageContext value={state.storage}>
      <SessionManagerProvider passwordAttempts={state.storage.passwordAttempts}>
        <ToastProvider>
          <DeviceSheetHost>
            {/* iOS 26 otherwise takes any swipe to the right as Back, including a pan of a chart. */}
            <Stack
              screenOptions={{
                headerShown: false,
                fullScreenGestureEnabled: false,
                contentStyle: { backgroundColor: colors.background },
              }}
            />
          </DeviceSheetHost>
        </ToastProvider>
      </SessionManagerProvider>
    </StorageContext>
  );
}

export function AppRoot(): ReactElement {
  return (
    <ScreenProviders>
      <Startup />
    </ScreenProviders>
  );
}
