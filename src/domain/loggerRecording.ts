import type { DeviceIdentity } from './device';
import { computeMedian } from './findings/statistics';
import type { LoggerRecord } from './logging';
import type { Sample, SampleValues } from './measurement';
import { transposeSamples, type Recording } from './recording';

const GAP_VALUES: SampleValues = {
  iA: null,
  iB: null,
  iC: null,
  uA: null,
  uB: null,
  uC: null,
  p: null,
  q: null,
  s: null,
};

/** A longer step between two records, in intervals, is a gap. */
const MAX_STEP_INTERVALS = 1.5;
const MIN_INTERVAL_MS = 1000;

export interface LoggerRecording {
  recording: Recording;
  /** How often the device's clock failed to advance between two records. The later times are shifted. */
  clockResetCount: number;
}

/** Returns the median step. The configured interval cannot serve: it may have changed since the recording. */
function inferIntervalMs(records: readonly LoggerRecord[]): number {
  const stepsMs = records
    .map(({ at }, index) => at.epochMs - (records[index - 1]?.at.epochMs ?? NaN))
    .filter((stepMs) => stepMs > 0);
  return stepsMs.length === 0 ? MIN_INTERVAL_MS : computeMedian(stepsMs);
}

/**
 * Converts logger records, in index order, to a recording whose times ascend. Missing time becomes a gap. Where the
 * clock went back, the later records continue after a gap of one sample.
 */
export function convertLoggerRecords(records: readonly LoggerRecord[], device: DeviceIdentity): LoggerRecording {
  const intervalMs = inferIntervalMs(records);
  const samples: Sample[] = [];
  let clockResetCount = 0;
  let timeMs = 0;
  records.forEach(({ at, values }, index) => {
    const previousRecord = records[index - 1];
    if (previousRecord !== undefined) {
      const clockStepMs = at.epochMs - previousRecord.at.epochMs;
      if (clockStepMs <= 0) clockResetCount++;
      const stepMs = clockStepMs > 0 ? clockStepMs : 2 * intervalMs;
      if (stepMs > MAX_STEP_INTERVALS * intervalMs) samples.push({ t: timeMs + intervalMs, ...GAP_VALUES });
      timeMs += stepMs;
    }
    samples.push({ t: timeMs, ...values });
  });
  const recording = {
    ...transposeSamples(samples),
    timeOrigin: records[0]?.at ?? null,
    device,
    trip: null,
    ratedCurrentA: null,
    waveformFrequencyHz: null,
  };
  return { recording, clockResetCount };
}
