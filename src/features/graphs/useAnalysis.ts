import { useEffect, useMemo, useState } from 'react';

import { analyzeRecording } from '@/domain/findings/analyzeRecording';
import type { Finding } from '@/domain/findings/finding';
import type { Recording } from '@/domain/recording';

/** A longer recording takes over 100 ms to analyze, and about as long to prepare for the chart. */
const MAX_SYNCHRONOUS_SAMPLE_COUNT = 60_000;

interface Analysis {
  recording: Recording;
  /** Null when the recording has no three phase currents. */
  finding: Finding | null;
}

function createAnalysis(recording: Recording): Analysis {
  return { recording, finding: analyzeRecording(recording) };
}

/** Returns null while a long recording waits for its analysis, which runs in a task of its own. */
export function useAnalysis(recording: Recording): Analysis | null {
  const isLong = recording.timesS.length > MAX_SYNCHRONOUS_SAMPLE_COUNT;
  const immediateAnalysis = useMemo(() => (isLong ? null : createAnalysis(recording)), [isLong, recording]);
  const [deferredAnalysis, setDeferredAnalysis] = useState<Analysis | null>(null);

  useEffect(() => {
    if (!isLong) return;
    const timer = setTimeout(() => setDeferredAnalysis(createAnalysis(recording)));
    return () => clearTimeout(timer);
  }, [isLong, recording]);

  return deferredAnalysis?.recording === recording ? deferredAnalysis : immediateAnalysis;
}
