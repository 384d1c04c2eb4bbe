import { getBlockStatistics } from '@/chart/blockStatistics';
import { analyzeRecording, analyzeSegments, iterateSegments } from '@/domain/findings/analyzeRecording';
import type { Finding } from '@/domain/findings/finding';
import type { Segment } from '@/domain/findings/segments';
import type { Recording } from '@/domain/recording';
import { convertToRms, convertToRmsInSteps } from '@/domain/rms';
import { createCheckpoint, type Checkpoint } from '@/formats/parseProgress';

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

async function cacheStatistics({ channels }: Recording, checkpoint: Checkpoint): Promise<void> {
  for (const { values } of channels) {
    for (let startIndex = 0; startIndex < values.length; startIndex += SCAN_BATCH_SIZE) {
      getBlockStatistics(values).getStatistics(startIndex, Math.min(startIndex + SCAN_BATCH_SIZE, values.length));
      await checkpoint(0);
    }
  }
}

async function convertToRmsAsync(recording: Recording, checkpoint: Checkpoint): Promise<Recording> {
  const steps = convertToRmsInSteps(recording);
  let step = steps.next();
  while (!step.done) {
    await checkpoint(0);
    step = steps.next();
  }
  return step.value;
}

async function analyzeRecordingAsync(recording: Recording, checkpoint: Checkpoint): Promise<Finding | null> {
  const lazySegments = iterateSegments(recording);
  if (lazySegments === null) return null;
  const segments: Segment[] = [];
  for (const segment of lazySegments) {
    segments.push(segment);
    await checkpoint(0);
  }
  return analyzeSegments(segments, recording);
}

/**
 * Like `createAnalysis`, and also caches the channel statistics that a chart needs. It yields between the steps, so
 * that Stop stays usable. Rejects with a `CancelledError` once `signal` is aborted.
 */
export async function createAnalysisAsync(recording: Recording, signal?: AbortSignal): Promise<Analysis> {
  const checkpoint = createCheckpoint({ signal });
  await cacheStatistics(recording, checkpoint);
  const rmsRecording = await convertToRmsAsync(recording, checkpoint);
  const finding = await analyzeRecordingAsync(rmsRecording, checkpoint);
  await checkpoint(1);
  return { recording, rmsRecording, finding };
}
