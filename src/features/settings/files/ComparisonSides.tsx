import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { formatDate, formatTime, preventLineBreaks } from '@/ui/formatTime';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { SPACING, type ColorName } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import type { LoadedSettingsFile } from './SettingsFileLoader';

type Side = Pick<LoadedSettingsFile, 'name' | 'device' | 'readAt' | 'warnings'>;

function SideRow({ side, icon, color }: { side: Side; icon: LucideIcon; color: ColorName }): ReactElement {
  const { name, device, readAt } = side;
  const identity = [device.name, device.serial].filter(Boolean).join(' · ');
  const details = [identity, preventLineBreaks(`${formatDate(readAt)} ${formatTime(readAt)}`)];
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  return (
    <View accessible style={styles.side}>
      <Icon icon={icon} color={color} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={color}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join(separator)}
        </Text>
      </View>
    </View>
  );
}

/** Names the two sides in the order and the colours of the values in a `ChangeRow`. */
export function ComparisonSides({ base, other }: { base: Side; other: Side }): ReactElement {
  return (
    <>
      <Card>
        <SideRow side={base} icon={CircleDot} color="textSecondary" />
        <SideRow side={other} icon={ArrowRight} color="accent" />
      </Card>
      {[base, other].map(
        ({ name, warnings }, index) =>
          warnings.length > 0 && <Banner key={index} title={`Check “${name}”`} message={warnings.join('\n')} />,
      )}
    </>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
