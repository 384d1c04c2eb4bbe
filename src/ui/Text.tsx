import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, useTheme, type ColorName } from './theme';

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
/** The header does not scroll, so its text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.2;

const VALUE_VARIANTS: readonly TextVariant[] = ['display', 'value', 'valueSmall'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, so that a changing number does not move. The value variants default to true. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = VALUE_VARIANTS.includes(variant),
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, tabular: { fontVariant: ['tabular-nums'] } });
