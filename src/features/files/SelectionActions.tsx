import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SavedFile } from '@/storage/schema';
import { Button, ButtonRow } from '@/ui/Button';

import type { FileActions } from './useFileActions';

interface SelectionActionsProps {
  files: readonly SavedFile[];
  actions: FileActions;
}

export function SelectionActions({ files, actions }: SelectionActionsProps): ReactElement {
  const isEmpty = files.length === 0;
  const buttonProps = {
    isDisabled: isEmpty,
    accessibilityHint: isEmpty ? 'Select at least one file' : undefined,
    style: styles.button,
  };
  return (
    <ButtonRow>
      <Button
        {...buttonProps}
        label="Delete"
        icon={Trash}
        variant="secondary"
        onPress={() => actions.confirmDelete(files)}
      />
      <Button
        {...buttonProps}
        label="Report"
        accessibilityLabel="Service report"
        icon={FileText}
        variant="secondary"
        onPress={() =>
          router.navigate({ pathname: '/files/report', params: { ids: files.map(({ id }) => id).join(',') } })
        }
      />
      <Button {...buttonProps} label="Share" icon={Share2} onPress={() => actions.shareFiles(files)} />
    </ButtonRow>
  );
}

// No minimum width, so that all three share a row where they fit.
const styles = StyleSheet.create({ button: { flexGrow: 1 } });
