import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISPLAY_GROUP_LABELS, groupSettings, type DisplayGroup } from '@/domain/settings/settingParam';
import { Badge } from '@/ui/Badge';
import { CardGroup } from '@/ui/Card';
import { formatCount } from '@/ui/formatNumber';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { SIZES, SPACING } from '@/ui/theme';
import { useIsWideWindow } from '@/ui/useIsWideWindow';

import { MARK_APPEARANCES, type MarkedParam, type MarkKind } from './settingMarks';

const GROUP_ICONS: Record<DisplayGroup, LucideIcon> = {
  protection: ShieldCheck,
  voltage: Zap,
  current: Activity,
  timers: Timer,
  communication: Radio,
  other: Ellipsis,
};

const MARK_KINDS = Object.keys(MARK_APPEARANCES) as MarkKind[];

function GroupRow({ group, params }: { group: DisplayGroup; params: readonly MarkedParam[] }): ReactElement {
  const isWide = useIsWideWindow();
  const markCounts = MARK_KINDS.map((kind) => ({
    ...MARK_APPEARANCES[kind],
    count: params.filter(({ mark }) => mark?.kind === kind).length,
  })).filter(({ count }) => count > 0);
  return (
    <ListRow
      title={DISPLAY_GROUP_LABELS[group]}
      subtitle={isWide ? params.map(({ name }) => name).join(', ') : formatCount(params.length, 'setting')}
      leading={<IconTile icon={GROUP_ICONS[group]} tone="accent" />}
      hasChevron
      onPress={() => router.navigate({ pathname: '/device/settings/[group]', params: { group } })}
    >
      {markCounts.length > 0 && (
        <View style={styles.badges}>
          {markCounts.map(({ label, count, tone, icon }) => (
            <Badge key={label} label={`${label}: ${count}`} tone={tone} icon={icon} />
          ))}
        </View>
      )}
    </ListRow>
  );
}

export function GroupList({ params }: { params: readonly MarkedParam[] }): ReactElement {
  return (
    <CardGroup>
      {groupSettings(params).map(({ group, settings }) => (
        <GroupRow key={group} group={group} params={settings} />
      ))}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.xs,
    marginLeft: SIZES.iconTile + SPACING.md,
  },
});
