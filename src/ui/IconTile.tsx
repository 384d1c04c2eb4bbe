import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { RADII, SIZES, TONE_COLORS, useTheme, type Tone } from './theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[tint] }]}>
      <Icon icon={icon} color={foreground} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
