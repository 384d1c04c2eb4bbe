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

/** Returns the median step. The configured interval cannot serve: it may have changed since the recording. */
function inferIntervalMs(records: readonly LoggerRecord[]): number {
  const stepsMs = records
    .map(({ at }, index) => at.epochMs - (records[index - 1]?.at.epochMs ?? NaN))
    .filter((stepMs) => stepMs > 0);
  return stepsMs.length === 0 ? MIN_INTERVAL_MS : computeMedian(stepsMs);
}

/** Starts a new segment at each record that is earlier than the one before it. */
function splitAtClockResets(records: readonly LoggerRecord[]): LoggerRecord[][] {
  const startIndexes = records.flatMap(({ at }, index) =>
    at.epochMs < (records[index - 1]?.at.epochMs ?? Infinity) ? [index] : [],
  );
  return startIndexes.map((startIndex, segmentIndex) => records.slice(startIndex, startIndexes[segmentIndex + 1]));
}

function convertSegment(records: readonly LoggerRecord[], intervalMs: number, device: DeviceIdentity): Recording {
  const timeOrigin = records[0]?.at ?? null;
  const samples: Sample[] = [];
  for (const { at, values } of records) {
    const timeMs = at.epochMs - (timeOrigin?.epochMs ?? 0);
    const previousTimeMs = samples.at(-1)?.t ?? timeMs;
    if (timeMs - previousTimeMs > MAX_STEP_INTERVALS * intervalMs) {
      samples.push({ t: previousTimeMs + intervalMs, ...GAP_VALUES });
    }
    samples.push({ t: timeMs, ...values });
  }
  return {
    ...transposeSamples(samples),
    timeOrigin,
    device,
    trip: null,
    ratedCurrentA: null,
    waveformFrequencyHz: null,
  };
}

/**
 * Converts logger records, in index order, and keeps the stored time of each. Missing time becomes a gap. The times of
 * a recording cannot decrease, so a new recording starts wherever the clock went back. One with no channel is omitted.
 */
export function convertLoggerRecords(records: readonly LoggerRecord[], device: DeviceIdentity): Recording[] {
  const intervalMs = inferIntervalMs(records);
  return splitAtClockResets(records)
    .map((segment) => convertSegment(segment, intervalMs, device))
    .filter(({ channels }) => channels.length > 0);
}
