import { FlashList } from '@shopify/flash-list';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTimestamp } from '@/domain/timestamp';
import type { SavedFile } from '@/storage/schema';
import { CardRow } from '@/ui/Card';
import { formatDayLabel, formatTime } from '@/ui/formatTime';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { ToastSpacer } from '@/ui/Screen';
import { SectionTitle } from '@/ui/SectionTitle';
import { SPACING } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';
import { DAY_LABEL_REFRESH_MS, useNow } from '@/ui/useNow';

import { FILE_KINDS } from './fileKinds';
import { groupByDay, type ListItem } from './listItems';

interface FileRowProps {
  file: SavedFile;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onOpen: (file: SavedFile) => void;
  onOpenMenu: (file: SavedFile) => void;
  onToggle: (file: SavedFile) => void;
}

function FileRow({ file, selectedIds, onOpen, onOpenMenu, onToggle }: FileRowProps): ReactElement {
  const { label, icon, tone } = FILE_KINDS[file.kind];
  const isNarrow = useIsNarrowWindow();
  const summary = {
    title: file.name,
    subtitle: [label, file.deviceName, formatTime(createTimestamp(file.createdAt))].filter(Boolean).join(' · '),
    leading: !isNarrow && <IconTile icon={icon} tone={file.isTrip ? 'danger' : tone} />,
  };
  if (selectedIds === null) {
    return (
      <ListRow
        {...summary}
        onPress={() => onOpen(file)}
        onLongPress={() => onToggle(file)}
        action={
          <IconButton icon={EllipsisVertical} label={`Actions for ${file.name}`} onPress={() => onOpenMenu(file)} />
        }
      />
    );
  }
  const isSelected = selectedIds.has(file.id);
  return (
    <ListRow
      {...summary}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(file)}
      // With no handler, the release of the long press that started the selection would count as a press.
      onLongPress={() => onToggle(file)}
      trailing={
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'borderStrong'} size={24} />
      }
    />
  );
}

interface FileListProps extends Omit<FileRowProps, 'file'> {
  files: readonly SavedFile[];
}

export function FileList({ files, ...rowProps }: FileListProps): ReactElement {
  const nowMs = useNow(DAY_LABEL_REFRESH_MS);
  const items = useMemo(() => groupByDay(files), [files]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'day') return <SectionTitle title={formatDayLabel(createTimestamp(item.dayStartMs), nowMs)} />;
    return (
      <View style={item.isLast && styles.lastRow}>
        <CardRow isFirst={item.isFirst} isLast={item.isLast}>
          <FileRow file={item.file} {...rowProps} />
        </CardRow>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // The default would keep a newly imported file out of view, above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={ToastSpacer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  lastRow: { paddingBottom: SPACING.md },
});
