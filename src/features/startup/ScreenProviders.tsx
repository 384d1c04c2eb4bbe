import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeProvider } from '@/ui/ThemeProvider';

/** What any screen needs, including one that replaces the app after a failure. */
export function ScreenProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider>
      <KeyboardProvider>
        <StatusBar style="light" />
        {children}
      </KeyboardProvider>
    </ThemeProvider>
  );
}
