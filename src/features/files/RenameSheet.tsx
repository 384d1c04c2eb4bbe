import { useState, type ReactElement } from 'react';

import { countCodePoints, MAX_NAME_LENGTH, normalizeName, type NameProblem } from '@/storage/fileName';
import type { SavedFile } from '@/storage/schema';
import { Button, BUTTON_ROW_ITEM, ButtonRow } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

import { useStorage } from '../startup/StorageContext';
import { describeFileError } from './describeFileError';

const PROBLEM_MESSAGES: Record<NameProblem, string> = {
  empty: 'Enter a name.',
  too_long: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  duplicate: 'Another file already has this name.',
};

interface RenameSheetProps {
  file: SavedFile;
  onClose: () => void;
}

export function RenameSheet({ file, onClose }: RenameSheetProps): ReactElement {
  const { savedFiles } = useStorage();
  const [text, setText] = useState(file.name);
  const [failure, setFailure] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const problem = savedFiles.validateName(file.id, text);

  function renameFile(): void {
    if (problem !== null) return;
    try {
      savedFiles.rename(file.id, text);
      onClose();
    } catch (error) {
      setFailure(`Not renamed. ${describeFileError(error)}`);
    }
  }

  return (
    <>
      <Sheet
        title="Rename file"
        onClose={() => (text === file.name ? onClose() : setIsConfirmingDiscard(true))}
        footer={
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={onClose} style={BUTTON_ROW_ITEM} />
            <Button label="Rename" isDisabled={problem !== null} onPress={renameFile} style={BUTTON_ROW_ITEM} />
          </ButtonRow>
        }
      >
        <TextField
          label="File name"
          value={text}
          onChangeText={setText}
          onSubmitEditing={renameFile}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          hint={`${countCodePoints(normalizeName(text))} of ${MAX_NAME_LENGTH} characters`}
          error={problem === null ? failure : PROBLEM_MESSAGES[problem]}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard the new name?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
