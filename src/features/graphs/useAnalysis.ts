import { useEffect, useMemo, useState } from 'react';

import type { Recording } from '@/domain/recording';
import { CancelledError } from '@/formats/parseProgress';

import { createAnalysis, createAnalysisAsync, type Analysis } from './analysis';

/** A longer recording takes over 100 ms to analyze and to prepare for the chart. */
const MAX_SYNCHRONOUS_SAMPLE_COUNT = 30_000;
/** The same limit for a recording with many channels, in values of all channels. */
const MAX_SYNCHRONOUS_VALUE_COUNT = 270_000;

/** Returns null while a long recording is analyzed. */
export function useAnalysis(recording: Recording): Analysis | null {
  const sampleCount = recording.timesS.length;
  const isLong =
    sampleCount > MAX_SYNCHRONOUS_SAMPLE_COUNT || sampleCount * recording.channels.length > MAX_SYNCHRONOUS_VALUE_COUNT;
  const immediateAnalysis = useMemo(() => (isLong ? null : createAnalysis(recording)), [isLong, recording]);
  const [deferredAnalysis, setDeferredAnalysis] = useState<Analysis | null>(null);

  useEffect(() => {
    if (!isLong) return;
    const controller = new AbortController();
    createAnalysisAsync(recording, controller.signal).then(setDeferredAnalysis, (error: unknown) => {
      if (!(error instanceof CancelledError)) throw error;
    });
    return () => controller.abort();
  }, [isLong, recording]);

  return deferredAnalysis?.recording === recording ? deferredAnalysis : immediateAnalysis;
}
