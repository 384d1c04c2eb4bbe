import { getBlockStatistics } from '@/chart/blockStatistics';
import { analyzeRecording } from '@/domain/findings/analyzeRecording';
import type { Finding } from '@/domain/findings/finding';
import type { Recording } from '@/domain/recording';
import { convertToRms } from '@/domain/rms';
import { createCheckpoint } from '@/formats/parseProgress';

/** The number of samples that are scanned between two checkpoints. */
const SCAN_BATCH_SIZE = 65_536;

/** What the graph viewer and the service report derive from a recording. */
export interface Analysis {
  recording: Recording;
  /** `recording` itself, unless that is a waveform. */
  rmsRecording: Recording;
  /** Null when the recording has no three phase currents. */
  finding: Finding | null;
}

export function createAnalysis(recording: Recording): Analysis {
  const rmsRecording = convertToRms(recording);
  return { recording, rmsRecording, finding: analyzeRecording(rmsRecording) };
}

/**
 * Like `createAnalysis`, and also caches the channel statistics that a chart needs. It yields between the steps, so
 * that Stop stays usable. Rejects with a `CancelledError` once `signal` is aborted.
 */
export async function createAnalysisAsync(recording: Recording, signal?: AbortSignal): Promise<Analysis> {
  const checkpoint = createCheckpoint({ signal });
  for (const { values } of recording.channels) {
    for (let startIndex = 0; startIndex < values.length; startIndex += SCAN_BATCH_SIZE) {
      getBlockStatistics(values).getStatistics(startIndex, Math.min(startIndex + SCAN_BATCH_SIZE, values.length));
      await checkpoint(0);
    }
  }
  const rmsRecording = convertToRms(recording);
  await checkpoint(0);
  const finding = analyzeRecording(rmsRecording);
  await checkpoint(1);
  return { recording, rmsRecording, finding };
}
