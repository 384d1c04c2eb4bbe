import ListChecks from 'lucide-react-native/icons/list-checks';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  addGroup,
  canAddChannel,
  CHANNEL_GROUPS,
  getSelectedChannels,
  MAX_CHANNEL_COUNT,
  MAX_PANE_COUNT,
  type ChannelGroup,
  type ChartChannel,
} from '@/chart/channelSelection';
import { Button } from '@/ui/Button';
import { CardGroup } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { SectionTitle } from '@/ui/SectionTitle';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

const GROUP_LABELS: Record<ChannelGroup, string> = {
  currents: 'Currents',
  voltages: 'Voltages',
  powers: 'Powers',
  other: 'Other',
};

/** The window width, at a font scale of 1, that holds three chips with ticks and the button in one row. */
const MIN_WIDTH_WITH_TICKS = 384;

interface ChannelPickerProps {
  channels: readonly ChartChannel[];
  selectedIndexes: readonly number[];
  onChange: (selectedIndexes: number[]) => void;
}

function listGroups(channels: readonly ChartChannel[]): { group: ChannelGroup; members: ChartChannel[] }[] {
  return CHANNEL_GROUPS.map((group) => ({
    group,
    members: channels.filter((channel) => channel.group === group),
  })).filter(({ members }) => members.length > 0);
}

/** A chip for each group of channels, and a sheet that lists every channel. */
export function ChannelPicker(props: ChannelPickerProps): ReactElement {
  const { channels, selectedIndexes, onChange } = props;
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selected = getSelectedChannels(channels, selectedIndexes);

  function showGroup(group: ChannelGroup): void {
    const indexes = addGroup(channels, selectedIndexes, group);
    // The sheet explains the limits, and lets the user make room.
    if (indexes.length === selected.length) setIsSheetOpen(true);
    else onChange(indexes);
  }

  function hideGroup(group: ChannelGroup): void {
    onChange(selected.filter((channel) => channel.group !== group).map(({ index }) => index));
  }

  const chips = listGroups(channels).map(({ group }) => {
    const isShown = selected.some((channel) => channel.group === group);
    return (
      <Chip
        key={group}
        role="checkbox"
        label={GROUP_LABELS[group]}
        isSelected={isShown}
        isCompact={width / fontScale < MIN_WIDTH_WITH_TICKS}
        onPress={() => (isShown ? hideGroup(group) : showGroup(group))}
      />
    );
  });

  return (
    <View style={styles.picker}>
      {chips}
      <View style={styles.sheetButton}>
        <IconButton icon={ListChecks} label="Choose channels" onPress={() => setIsSheetOpen(true)} />
      </View>
      {isSheetOpen && <ChannelSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function ChannelSheet({
  channels,
  selectedIndexes,
  onChange,
  onClose,
}: ChannelPickerProps & { onClose: () => void }): ReactElement {
  const selected = getSelectedChannels(channels, selectedIndexes);

  function renderRow(channel: ChartChannel): ReactElement {
    const isSelected = selected.includes(channel);
    const isDisabled = !isSelected && !canAddChannel(selected, channel);
    const otherIndexes = selectedIndexes.filter((index) => index !== channel.index);
    return (
      <ListRow
        key={channel.index}
        role="checkbox"
        aria-checked={isSelected}
        title={channel.name}
        titleColor={channel.role.phase ? `phase${channel.role.phase}` : 'text'}
        subtitle={isDisabled ? 'Hide another channel first' : undefined}
        isDisabled={isDisabled}
        leading={
          <Icon icon={isSelected ? SquareCheck : Square} color={isSelected ? 'accent' : 'textSecondary'} size={24} />
        }
        trailing={<Text color="textSecondary">{channel.unit}</Text>}
        onPress={() => onChange(isSelected ? otherIndexes : [...otherIndexes, channel.index])}
      />
    );
  }

  return (
    <Sheet
      title="Channels"
      subtitle={`${selected.length} of ${channels.length} shown. The chart holds up to ${MAX_CHANNEL_COUNT} channels in ${MAX_PANE_COUNT} panes.`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {listGroups(channels).map(({ group, members }) => (
        <View key={group}>
          <SectionTitle title={GROUP_LABELS[group]} />
          <CardGroup>{members.map(renderRow)}</CardGroup>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the button's icon, not its touch target, with the screen margin.
  picker: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, marginRight: -SPACING.md },
  sheetButton: { marginLeft: 'auto' },
});
