import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { formatDate, formatTime } from '@/ui/formatTime';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import type { LoadedSettingsFile } from './SettingsFileLoader';

type Side = Pick<LoadedSettingsFile, 'name' | 'device' | 'readAt' | 'warnings'>;

function SideLabels({ side: { name, device, readAt }, isOther }: { side: Side; isOther: boolean }): ReactElement {
  const align = isOther ? 'right' : undefined;
  const details = [
    device.name,
    device.serial && `Serial ${device.serial}`,
    `${formatDate(readAt)}, ${formatTime(readAt)}`,
  ];
  return (
    <View accessible style={styles.side}>
      <Text variant="bodyStrong" color={isOther ? 'accent' : 'text'} align={align}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" align={align}>
        {details.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

/** Names the two sides in the order and the colours of the values in a `ChangeRow`. */
export function ComparisonSides({ base, other }: { base: Side; other: Side }): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <SideLabels side={base} isOther={false} />
        <Icon icon={ArrowRight} color="textSecondary" />
        <SideLabels side={other} isOther />
      </Card>
      {[base, other].map(
        ({ name, warnings }, index) =>
          warnings.length > 0 && <Banner key={index} title={`Check “${name}”`} message={warnings.join('\n')} />,
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm },
  side: { flex: 1, gap: 2 },
});
