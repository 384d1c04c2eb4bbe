import { useState, type ReactElement } from 'react';

import { countCodePoints, MAX_NAME_LENGTH, normalizeName, type NameProblem } from '@/storage/fileName';
import type { SavedFile } from '@/storage/schema';
import { InputSheet } from '@/ui/InputSheet';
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
    <InputSheet
      title="Rename file"
      submitLabel="Rename"
      isValid={problem === null}
      isDirty={text !== file.name}
      discardTitle="Discard the new name?"
      onSubmit={renameFile}
      onClose={onClose}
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
    </InputSheet>
  );
}
