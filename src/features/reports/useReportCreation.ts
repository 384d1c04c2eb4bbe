import { useEffect, useRef, useState } from 'react';

import { createTimestamp } from '@/domain/timestamp';
import { CancelledError } from '@/formats/parseProgress';
import { useServices } from '@/services/ServicesProvider';
import type { SavedFile } from '@/storage/schema';
import { useKeepAwakeWhile } from '@/ui/useKeepAwakeWhile';

import { describeDeviceError } from '../dashboard/describeDeviceError';
import { describeFileError } from '../files/describeFileError';
import { useSaveFile } from '../files/useSaveFile';
import { renderReport } from './document/renderReport';
import type { ReportContent, ReportText } from './reportData';

/** Rejects with a `CancelledError` when the user cancels a download, and with a `DeviceError` when one fails. */
export type CollectContent = (signal: AbortSignal) => Promise<ReportContent>;

export type CreationState =
  | { status: 'idle' | 'collecting' | 'printing' | 'saving' }
  | { status: 'failed'; message: string }
  | { status: 'saved'; file: SavedFile; text: ReportText };

interface ReportCreation {
  state: CreationState;
  isBusy: boolean;
  /** Collects, prints, saves, and opens the share sheet. Does nothing while an earlier call runs. */
  createReport: (text: ReportText) => void;
  /** Ends the wait at once. A print cannot be interrupted, so its result is discarded. */
  cancelCreation: () => void;
}

export function useReportCreation(collectContent: CollectContent): ReportCreation {
  const { printToPdf } = useServices();
  const { saveFile } = useSaveFile();
  const [state, setState] = useState<CreationState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  useKeepAwakeWhile(state.status === 'printing');

  async function printAndSave(content: ReportContent, text: ReportText, signal: AbortSignal): Promise<CreationState> {
    setState({ status: 'printing' });
    let pdf: Uint8Array;
    try {
      pdf = await printToPdf(renderReport({ ...content, ...text, createdAt: createTimestamp(Date.now()) }));
    } catch (error) {
      return { status: 'failed', message: describeFileError(error) };
    }
    if (signal.aborted) return { status: 'idle' };
    setState({ status: 'saving' });
    const file = await saveFile({ kind: 'report', device: content.device, pdf }, { shouldShare: true });
    // saveFile has shown the cause of a failure.
    return file === null ? { status: 'idle' } : { status: 'saved', file, text };
  }

  async function runCreation(text: ReportText, signal: AbortSignal): Promise<CreationState> {
    setState({ status: 'collecting' });
    try {
      const content = await collectContent(signal);
      return signal.aborted ? { status: 'idle' } : await printAndSave(content, text, signal);
    } catch (error) {
      if (error instanceof CancelledError) return { status: 'idle' };
      return { status: 'failed', message: describeDeviceError(error) };
    }
  }

  function finishCreation(finalState: CreationState): void {
    controllerRef.current = null;
    setState(finalState);
  }

  return {
    state,
    isBusy: ['collecting', 'printing', 'saving'].includes(state.status),
    createReport: (text) => {
      if (controllerRef.current !== null) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      void runCreation(text, signal).then((finalState) => {
        if (!signal.aborted) finishCreation(finalState);
      });
    },
    cancelCreation: () => {
      controllerRef.current?.abort();
      finishCreation({ status: 'idle' });
    },
  };
}
