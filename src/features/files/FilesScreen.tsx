import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { SavedFile } from '@/storage/schema';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { formatBytes, formatCount, formatNumber } from '@/ui/formatNumber';
import { HeaderButton } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { AppHeader } from '../dashboard/AppHeader';
import { goBack } from '../startup/goBack';
import { FileFilterBar } from './FileFilterBar';
import { FileList } from './FileList';
import { filterFiles, type FileFilter } from './listItems';
import { NoMatchNotice } from './NoMatchNotice';
import { SelectionActions } from './SelectionActions';
import { useFileActions } from './useFileActions';
import { useFileList } from './useFileList';
import { useFileSelection } from './useFileSelection';
import { useImportFiles } from './useImportFiles';

const NO_FILTER: FileFilter = { query: '', kind: null };

function formatTotalSize(files: readonly SavedFile[]): string {
  return formatBytes(files.reduce((sum, file) => sum + file.sizeBytes, 0));
}

export function FilesScreen(): ReactElement {
  const files = useFileList();
  const [filter, setFilter] = useState(NO_FILTER);
  const visibleFiles = useMemo(() => filterFiles(files, filter), [files, filter]);
  const { selectedIds, selectFiles, toggleFile, endSelection } = useFileSelection();
  const selectedFiles = selectedIds && files.filter(({ id }) => selectedIds.has(id));
  const actions = useFileActions({ onDeleted: endSelection });
  const importer = useImportFiles({ onFinished: () => setFilter(NO_FILTER) });

  function openFile(file: SavedFile): void {
    // Android's WebView shows no PDF, so another app opens a report.
    if (file.kind === 'report') actions.shareFiles([file]);
    else router.navigate(`/files/${file.id}`);
  }

  function renderHeader(): ReactElement {
    if (selectedFiles === null) {
      const importButton = <HeaderButton label="Import" icon={FileInput} onPress={importer.startImport} />;
      const summary = files.length > 0 ? `${formatCount(files.length, 'file')} · ${formatTotalSize(files)}` : undefined;
      return <AppHeader title="Saved files" subtitle={summary} onBack={goBack} action={importButton} />;
    }
    const areAllSelected = visibleFiles.every(({ id }) => selectedIds?.has(id));
    return (
      <AppHeader
        title={`${formatNumber(selectedFiles.length)} selected`}
        subtitle={selectedFiles.length > 0 ? formatTotalSize(selectedFiles) : 'Tap files to select them'}
        onBack={endSelection}
        action={
          <HeaderButton
            label={areAllSelected ? 'Clear' : 'Select all'}
            onPress={() => selectFiles(areAllSelected ? [] : [...selectedFiles, ...visibleFiles])}
          />
        }
      />
    );
  }

  function renderList(): ReactElement {
    if (visibleFiles.length > 0) {
      return (
        <FileList
          // A new filter starts at the top of the list.
          key={`${filter.kind}:${filter.query}`}
          files={visibleFiles}
          selectedIds={selectedIds}
          onOpen={openFile}
          onOpenMenu={actions.openMenu}
          onToggle={toggleFile}
        />
      );
    }
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        {files.length === 0 ? (
          <EmptyState
            icon={FolderOpen}
            title="No saved files yet"
            message="Save a status, log or graph from a device, or import a colleague’s files."
          >
            <Button label="Import files" icon={FileInput} onPress={importer.startImport} />
          </EmptyState>
        ) : (
          <NoMatchNotice onShowAll={() => setFilter(NO_FILTER)} />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={renderHeader()}
      footer={selectedFiles && <SelectionActions files={selectedFiles} actions={actions} />}
    >
      {files.length > 0 && (
        <FileFilterBar
          filter={filter}
          onChange={setFilter}
          onStartSelection={selectedIds === null ? () => selectFiles([]) : null}
        />
      )}
      {renderList()}
      {actions.sheet}
      {importer.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
