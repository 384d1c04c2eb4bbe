import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from './Icon';
import { Pulse } from './Pulse';
import { SPACING, TONE_COLORS, useTheme, type Tone } from './theme';

const RING_RADII = [49, 37, 25];
const MIN_SIZE = 72;
const MAX_SIZE = 208;
/** The rings get a fraction of the height that the header, the text and the footer leave. */
const RESERVED_HEIGHT = 300;
const FREE_HEIGHT_FRACTION = 0.3;

interface HaloProps {
  icon: LucideIcon;
  tone: Tone;
  isPulsing?: boolean;
}

/** An icon inside three concentric rings. */
export function Halo({ icon, tone, isPulsing = false }: HaloProps): ReactElement {
  const { foreground } = TONE_COLORS[tone];
  const color = useTheme().colors[foreground];
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - RESERVED_HEIGHT * fontScale;
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, freeHeight * FREE_HEIGHT_FRACTION));
  const RingContainer = isPulsing ? Pulse : View;
  return (
    <View aria-hidden style={[styles.halo, { width: size, height: size }]}>
      <RingContainer style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              r={radius}
              fill={color}
              fillOpacity={0.07}
              stroke={color}
              strokeOpacity={0.16}
              strokeWidth={0.6}
            />
          ))}
        </Svg>
      </RingContainer>
      <Icon icon={icon} color={foreground} size={size / 4} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm },
});
