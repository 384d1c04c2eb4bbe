import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RADII, useTheme, type ColorName } from './theme';

interface ProgressProps {
  /** From 0 to 1; values outside are clamped. */
  fraction: number;
  /** The name for screen readers. */
  label: string;
  color?: ColorName;
}

/** Maps NaN, the result of 0 / 0, to 0. */
function clampFraction(fraction: number): number {
  return fraction > 0 ? Math.min(fraction, 1) : 0;
}

function getAccessibilityProps(label: string, fraction: number): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * clampFraction(fraction)),
  };
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...getAccessibilityProps(label, fraction)} style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${100 * clampFraction(fraction)}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

interface ProgressRingProps extends ProgressProps {
  size: number;
  /** Centred inside the ring. Screen readers read `label` instead. */
  children?: ReactNode;
}

/** In the units of the ring's 100 × 100 view box. */
const RING_STROKE_WIDTH = 7;
const RING_RADIUS = (100 - RING_STROKE_WIDTH) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export function ProgressRing({ fraction, label, color = 'accent', size, children }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const arcLength = RING_CIRCUMFERENCE * clampFraction(fraction);
  return (
    <View {...getAccessibilityProps(label, fraction)} style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" fill="none" style={StyleSheet.absoluteFill}>
        <Circle r={RING_RADIUS} stroke={colors.surfaceMuted} strokeWidth={RING_STROKE_WIDTH} />
        {arcLength > 0 && (
          <Circle
            r={RING_RADIUS}
            stroke={colors[color]}
            strokeWidth={RING_STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[arcLength, RING_CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
