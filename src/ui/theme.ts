import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { THEMES, type Theme } from './palette';

export { THEMES, TONE_COLORS, type ColorName, type Theme, type Tone } from './palette';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { tile: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 48, button: 52, iconTile: 44, icon: 20, maxContentWidth: 720 } as const;

export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

/** Android selects a custom font by family name only, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  screenTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  value: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  valueSmall: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  row: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme, once, and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
