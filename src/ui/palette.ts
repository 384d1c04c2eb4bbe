// This module has no React Native import, so code that also runs in Node can use the colours.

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
