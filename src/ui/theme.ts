import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

/** The header is navy in both themes, so the colours on it do not vary. */
const HEADER_COLORS = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B6C5DD',
  successSolid: '#5BE39B',
  warningSolid: '#FFCB6B',
  dangerSolid: '#FF9C9F',
  accentSolid: '#9CC6FF',
  neutralSolid: '#C5D0E2',
  onSolid: '#0F1B2D',
  alarm: '#D42B33',
  onAlarm: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...HEADER_COLORS,
  background: '#F2F4F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EDF3',
  /** The selected segment, on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#DDE3EB',
  /** The outline of an input and the track of a switch that is off. */
  borderStrong: '#8793A6',
  header: '#0E2240',
  headerControl: '#2B3D57',
  backdrop: '#06101F99',
  text: '#0F1B2D',
  textSecondary: '#526075',
  accent: '#0B5FD9',
  accentTint: '#E3EEFF',
  onAccent: '#FFFFFF',
  success: '#0B7A45',
  successTint: '#DFF5E8',
  warning: '#8F5400',
  warningTint: '#FFF1D6',
  /** For rings and bars; too light for text. */
  warningGraphic: '#E8A018',
  danger: '#C4232B',
  dangerTint: '#FDE7E8',
  phaseA: '#1769D6',
  phaseB: '#B35C00',
  phaseC: '#A93F97',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...HEADER_COLORS,
  background: '#0A111C',
  surface: '#141E2E',
  surfaceMuted: '#1F2B3F',
  surfaceRaised: '#364763',
  border: '#27354B',
  borderStrong: '#5F7089',
  header: '#101C30',
  headerControl: '#2C3749',
  backdrop: '#000000A6',
  text: '#EDF2F9',
  textSecondary: '#9BAAC0',
  accent: '#6AA9FF',
  accentTint: '#172F54',
  onAccent: '#06162E',
  success: '#4FD18B',
  successTint: '#11331F',
  warning: '#FFC15A',
  warningTint: '#3A2B0E',
  warningGraphic: '#FFC15A',
  danger: '#FF8085',
  dangerTint: '#41191E',
  phaseA: '#5EA5FF',
  phaseB: '#FFAB40',
  phaseC: '#E58AD6',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', tint: 'surfaceMuted', solid: 'neutralSolid' },
  accent: { foreground: 'accent', tint: 'accentTint', solid: 'accentSolid' },
  success: { foreground: 'success', tint: 'successTint', solid: 'successSolid' },
  warning: { foreground: 'warning', tint: 'warningTint', solid: 'warningSolid' },
  danger: { foreground: 'danger', tint: 'dangerTint', solid: 'dangerSolid' },
} as const satisfies Record<Tone, Record<'foreground' | 'tint' | 'solid', ColorName>>;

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

export function useTheme(): Theme {
  return THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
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
