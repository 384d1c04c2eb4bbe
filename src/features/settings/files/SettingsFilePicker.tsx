import { FlashList } from '@shopify/flash-list';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTimestamp } from '@/domain/timestamp';
import { AppHeader } from '@/features/dashboard/AppHeader';
import { FILE_KINDS } from '@/features/files/fileKinds';
import { filterFiles } from '@/features/files/listItems';
import { useImportFiles } from '@/features/files/useImportFiles';
import { goBack } from '@/features/startup/goBack';
import type { SavedFile } from '@/storage/schema';
import { Button } from '@/ui/Button';
import { CardRow } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { formatDate } from '@/ui/formatTime';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { CONTENT_PADDING, Screen, ToastSpacer } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

interface SettingsFilePickerProps {
  /** Names what the chosen file is compared with. */
  subtitle: string;
  /** Files of other kinds are left out. */
  files: readonly SavedFile[];
  onPick: (file: SavedFile) => void;
}

/** A screen that lists the settings files, and imports more. */
export function SettingsFilePicker({ subtitle, files, onPick }: SettingsFilePickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const importer = useImportFiles({ onFinished: () => setQuery('') });
  const { icon, tone } = FILE_KINDS.settings;
  const isNarrow = useIsNarrowWindow();
  const hasSettingsFile = files.some(({ kind }) => kind === 'settings');
  const matches = filterFiles(files, { query, kind: 'settings' });

  function renderItem({ item: file, index }: { item: SavedFile; index: number }): ReactElement {
    return (
      <CardRow isFirst={index === 0} isLast={index === matches.length - 1}>
        <ListRow
          title={file.name}
          subtitle={[file.deviceName, `Added ${formatDate(createTimestamp(file.createdAt))}`]
            .filter(Boolean)
            .join('\n')}
          leading={!isNarrow && <IconTile icon={icon} tone={tone} />}
          hasChevron
          onPress={() => onPick(file)}
        />
      </CardRow>
    );
  }

  return (
    <Screen
      isScrollable={!hasSettingsFile}
      header={<AppHeader title="Choose a settings file" subtitle={subtitle} onBack={goBack} />}
      footer={<Button label="Import a file" icon={FileInput} variant="secondary" onPress={importer.startImport} />}
    >
      {hasSettingsFile ? (
        <>
          <View style={styles.search}>
            <SearchField placeholder="Search settings files" value={query} onChangeText={setQuery} />
          </View>
          <FlashList
            data={matches}
            renderItem={renderItem}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={<EmptyState icon={icon} tone="neutral" title="No file matches" />}
            // The default would keep a newly imported file out of view, above the first row.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={CONTENT_PADDING}
            ListFooterComponent={ToastSpacer}
          />
        </>
      ) : (
        <EmptyState
          icon={icon}
          title="No settings file to compare"
          message="Save a device’s settings from its Settings tab, or import a file."
        />
      )}
      {importer.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { ...CONTENT_PADDING, paddingBottom: 0 } });
