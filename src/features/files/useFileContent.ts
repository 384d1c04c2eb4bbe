import { useEffect, useState } from 'react';

import type { ParsedFile } from '@/formats/fileParts';
import { parseStoredFile } from '@/formats/parseFile';
import type { ParseOptions } from '@/formats/parseProgress';
import type { FilePaths, SavedFiles } from '@/storage/savedFiles';

import { useStorage } from '../startup/StorageContext';
import { describeFileError } from './describeFileError';

type FileContentState =
  | { status: 'loading'; fraction: number }
  | ({ status: 'loaded' } & ParsedFile)
  | { status: 'failed'; message: string; retry: () => void };

const INITIAL_STATE: FileContentState = { status: 'loading', fraction: 0 };

/** Reads and parses a saved file that is not a report. */
async function loadFileContent(
  savedFiles: SavedFiles,
  paths: FilePaths,
  options: ParseOptions = {},
): Promise<ParsedFile> {
  const parts = await savedFiles.read(paths);
  const { content, warnings } = await parseStoredFile(parts, options);
  const isPictureMissing = paths.companionPath !== null && parts.companion === null;
  return { content, warnings: isPictureMissing ? [...warnings, 'The picture of this graph is missing.'] : warnings };
}

/** Loads a saved file. Unmounting the caller cancels the load; a rename does not repeat it. */
export function useFileContent({ path, companionPath }: FilePaths): FileContentState {
  const { savedFiles } = useStorage();
  const [attemptCount, setAttemptCount] = useState(1);
  const [latest, setLatest] = useState({ path, state: INITIAL_STATE });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function setState(state: FileContentState): void {
      if (!signal.aborted) setLatest({ path, state });
    }
    function retry(): void {
      setState(INITIAL_STATE);
      setAttemptCount(attemptCount + 1);
    }
    const onProgress = (fraction: number): void => setState({ status: 'loading', fraction });
    loadFileContent(savedFiles, { path, companionPath }, { signal, onProgress }).then(
      (parsedFile) => setState({ status: 'loaded', ...parsedFile }),
      (error: unknown) => setState({ status: 'failed', message: describeFileError(error), retry }),
    );
    return () => controller.abort();
  }, [savedFiles, path, companionPath, attemptCount]);

  return latest.path === path ? latest.state : INITIAL_STATE;
}
