import { useState, type ReactElement } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { showError } from '@/ui/toast';

import { useStorage } from '../startup/StorageContext';
import { describeFileError } from './describeFileError';
import { importFiles, type ImportReport } from './importFiles';
import { ImportResultSheet } from './ImportResultSheet';
import { ProgressSheet } from './ProgressSheet';
import { useExclusiveTask } from './useExclusiveTask';

type ImportState =
  { status: 'idle' } | { status: 'importing'; fraction: number } | { status: 'done'; report: ImportReport };

interface FileImporter {
  /** Opens the document picker. */
  startImport: () => void;
  /** The progress or the result, which the caller renders. */
  sheet: ReactElement | null;
}

export function useImportFiles({ onFinished }: { onFinished: () => void }): FileImporter {
  const { pickFiles } = useServices();
  const { savedFiles } = useStorage();
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function pickAndImportFiles(signal: AbortSignal): Promise<void> {
    try {
      const pickedFiles = await pickFiles();
      if (pickedFiles.length === 0) return;
      const onProgress = (fraction: number): void => setState({ status: 'importing', fraction });
      onProgress(0);
      const report = await importFiles(savedFiles, pickedFiles, { signal, onProgress });
      setState(report.isCancelled && report.outcomes.length === 0 ? { status: 'idle' } : { status: 'done', report });
      onFinished();
    } catch (error) {
      setState({ status: 'idle' });
      showError('Import did not finish', describeFileError(error));
    }
  }

  function renderSheet(): ReactElement | null {
    switch (state.status) {
      case 'idle':
        return null;
      case 'importing':
        return <ProgressSheet title="Importing" fraction={state.fraction} onCancel={abortTask} />;
      case 'done':
        return <ImportResultSheet report={state.report} onClose={() => setState({ status: 'idle' })} />;
    }
  }

  return { startImport: () => runTask(pickAndImportFiles), sheet: renderSheet() };
}
