import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, THEMES } from './theme';

/** Follows the system's theme with one subscription, instead of one for each text on the screen. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={THEMES[useColorScheme() === 'dark' ? 'dark' : 'light']}>{children}</ThemeContext>;
}
