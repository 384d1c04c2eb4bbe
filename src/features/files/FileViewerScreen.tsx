import { useLocalSearchParams } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FileContent } from '@/domain/fileContent';
import type { SavedFile } from '@/storage/schema';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { formatBytes } from '@/ui/formatNumber';
import { formatDate, formatTime, preventLineBreaks } from '@/ui/formatTime';
import { IconButton } from '@/ui/IconButton';
import { ProgressBar } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { createStyles, SPACING } from '@/ui/theme';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { AppHeader } from '../dashboard/AppHeader';
import { goBack } from '../startup/goBack';
import { getContentTime } from './contentMetadata';
import { ContentViewer } from './ContentViewer';
import { FILE_KINDS } from './fileKinds';
import { FileWarnings } from './FileWarnings';
import { useFileActions } from './useFileActions';
import { useFileContent } from './useFileContent';
import { useFileList } from './useFileList';

/** Returns which device the data came from, and when. The date and time wrap as one unit. */
function describeOrigin(file: SavedFile, content: FileContent | null): string {
  const time = content && getContentTime(content);
  return [
    file.deviceName ?? FILE_KINDS[file.kind].label,
    time && preventLineBreaks(`${formatDate(time)} ${formatTime(time)}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

function FileViewer({ file }: { file: SavedFile }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const state = useFileContent(file);
  const actions = useFileActions({ onDeleted: goBack });

  function renderBody(): ReactElement {
    switch (state.status) {
      case 'loading':
        return (
          <Screen footer={<Button label="Cancel" variant="secondary" onPress={goBack} />}>
            <EmptyState icon={FileSearch} title="Opening file" message={formatBytes(file.sizeBytes)} isBusy>
              <ProgressBar label="Opening file" fraction={state.fraction} />
            </EmptyState>
          </Screen>
        );
      case 'failed':
        return (
          <Screen>
            <EmptyState icon={FileX} tone="danger" title="File cannot be read" message={state.message}>
              <Button label="Retry" variant="secondary" onPress={state.retry} />
              <Button label="Delete file" icon={Trash} variant="text" onPress={() => actions.confirmDelete([file])} />
            </EmptyState>
          </Screen>
        );
      case 'loaded':
        return (
          <>
            {state.warnings.length > 0 && <FileWarnings warnings={state.warnings} />}
            <ContentViewer file={file} content={state.content} />
          </>
        );
    }
  }

  return (
    <View style={styles.screen}>
      <AppHeader
        title={file.name}
        subtitle={describeOrigin(file, state.status === 'loaded' ? state.content : null)}
        onBack={goBack}
        action={
          <View style={styles.headerActions}>
            {/* In a narrow window the title needs the width, and the menu has Share too. */}
            {!isNarrow && (
              <IconButton
                icon={Share2}
                label="Share file"
                color="onHeader"
                onPress={() => actions.shareFiles([file])}
              />
            )}
            <IconButton
              icon={EllipsisVertical}
              label="File actions"
              color="onHeader"
              onPress={() => actions.openMenu(file)}
            />
          </View>
        }
      />
      {renderBody()}
      {actions.sheet}
    </View>
  );
}

export function FileViewerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const file = useFileList().find((candidate) => candidate.id === id);
  if (file) return <FileViewer file={file} />;
  return (
    <Screen header={<AppHeader title="Saved file" onBack={goBack} />}>
      <EmptyState icon={FileX} tone="neutral" title="This file is no longer on the phone" />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Aligns the last icon, not its touch target, with the screen margin.
  headerActions: { flexDirection: 'row', marginLeft: -SPACING.sm, marginRight: -SPACING.md },
}));
