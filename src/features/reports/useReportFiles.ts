import { useEffect, useState } from 'react';

import { parseStoredFile } from '@/formats/parseFile';
import type { ParseOptions } from '@/formats/parseProgress';
import type { SavedFiles } from '@/storage/savedFiles';
import type { SavedFile } from '@/storage/schema';

import { describeFileError } from '../files/describeFileError';
import { createAnalysisAsync } from '../graphs/analysis';
import { useStorage } from '../startup/StorageContext';
import type { ReportFile } from './reportFiles';
import { createReportGraph } from './reportGraph';

type ReportFilesState = { status: 'loading'; fraction: number } | { status: 'loaded'; reportFiles: ReportFile[] };

/** Never rejects: an unreadable file becomes `unusable`, with the cause. */
async function loadContent(
  savedFiles: SavedFiles,
  file: SavedFile,
  options: ParseOptions,
): Promise<ReportFile['content']> {
  if (file.kind === 'report') return { kind: 'unusable', reason: 'A report cannot include another report.' };
  try {
    const { content, warnings } = await parseStoredFile(await savedFiles.read(file), options);
    if (content.kind !== 'graph') return content;
    const graph = createReportGraph(await createAnalysisAsync(content.recording, options.signal), file.name);
    const remarks = [...graph.remarks, ...warnings];
    return { kind: 'graph', device: content.recording.device, graph: { ...graph, remarks } };
  } catch (error) {
    return { kind: 'unusable', reason: `The file cannot be read. ${describeFileError(error)}` };
  }
}

/** Reads `files` one after the other. Unmounting the caller cancels the read. */
export function useReportFiles(files: readonly SavedFile[]): ReportFilesState {
  const { savedFiles } = useStorage();
  const [state, setState] = useState<ReportFilesState>({ status: 'loading', fraction: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function loadFiles(): Promise<void> {
      const reportFiles: ReportFile[] = [];
      const onProgress = (fraction: number): void =>
        setState({ status: 'loading', fraction: (reportFiles.length + fraction) / files.length });
      for (const file of files) {
        reportFiles.push({ file, content: await loadContent(savedFiles, file, { signal, onProgress }) });
        if (signal.aborted) return;
        onProgress(0);
      }
      setState({ status: 'loaded', reportFiles });
    }
    void loadFiles();
    return () => controller.abort();
  }, [savedFiles, files]);

  return state;
}
