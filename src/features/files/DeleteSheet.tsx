import { useState, type ReactElement } from 'react';

import type { SavedFile } from '@/storage/schema';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { formatCount, formatNumber } from '@/ui/formatNumber';
import { Text } from '@/ui/Text';
import { showSuccess } from '@/ui/toast';

import { useStorage } from '../startup/StorageContext';
import { describeFileError } from './describeFileError';

const MAX_LISTED_NAMES = 5;

interface DeleteSheetProps {
  files: readonly SavedFile[];
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteSheet({ files, onDeleted, onCancel }: DeleteSheetProps): ReactElement {
  const { savedFiles } = useStorage();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const fileCount = formatCount(files.length, 'file');
  const unlistedCount = files.length - MAX_LISTED_NAMES;

  async function deleteFiles(): Promise<void> {
    setIsDeleting(true);
    try {
      await savedFiles.delete(files);
      showSuccess(`${fileCount} deleted`);
      onDeleted();
    } catch (error) {
      setFailure(`Deleting did not finish. ${describeFileError(error)}`);
      setIsDeleting(false);
    }
  }

  return (
    <ConfirmSheet
      title={files.length === 1 ? 'Delete this file?' : `Delete ${fileCount}?`}
      message="This cannot be undone. Copies that you have shared are not affected."
      error={failure}
      confirmLabel="Delete"
      isDestructive
      isBusy={isDeleting}
      onConfirm={() => void deleteFiles()}
      onCancel={() => {
        if (!isDeleting) onCancel();
      }}
    >
      <Card>
        {files.slice(0, MAX_LISTED_NAMES).map(({ id, name }) => (
          <Text key={id} variant="bodyStrong">
            {name}
          </Text>
        ))}
        {unlistedCount > 0 && <Text color="textSecondary">and {formatNumber(unlistedCount)} more</Text>}
      </Card>
    </ConfirmSheet>
  );
}
