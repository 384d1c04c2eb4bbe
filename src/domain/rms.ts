import type { Channel, Recording } from './recording';

/** Admits 4 samples a cycle with rounded timestamps. A lower rate does not resolve a waveform. */
export const MIN_SAMPLES_PER_CYCLE = 3.5;

/** The fraction of a cycle or of a sample interval that is attributed to timestamp rounding. */
const TIME_TOLERANCE = 0.01;

/** The relative difference within which a slow sample counts as equal to the preceding cycle's RMS or amplitude. */
const MAGNITUDE_TOLERANCE = 0.05;

/** Frequency, angle, temperature, speed and power do not alternate, so their value for a cycle is the signed mean. */
const NON_ALTERNATING_UNIT = /^(hz|°c?|deg\w*|rad|%|rpm|[km]?(w|va|var))$/i;

/** The number of samples that `splitSegments` scans in one step. */
const SAMPLES_PER_STEP = 10_000;

/** A computation that yields after each step of a few milliseconds at most, so that its caller can pause it. */
type Steps<Result> = Generator<void, Result, void>;

/** Samples `startIndex` to `endIndex` (exclusive), which either all resolve the waveform or all do not. */
interface Segment {
  startIndex: number;
  endIndex: number;
  isWaveform: boolean;
}

interface Row {
  timeS: number;
  /** One value for each channel. */
  values: number[];
}

export function isAlternatingUnit(unit: string): boolean {
  return !NON_ALTERNATING_UNIT.test(unit);
}

/** Returns the time at which the sample at `index` is superseded. The last sample repeats the preceding interval. */
function getSampleEndS(timesS: Float64Array, index: number): number {
  return timesS[index + 1] ?? 2 * (timesS[index] ?? NaN) - (timesS[index - 1] ?? NaN);
}

function* splitSegments(timesS: Float64Array, periodS: number): Steps<Segment[]> {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  for (let index = 0; index < timesS.length; index++) {
    const isWaveform = getSampleEndS(timesS, index) - (timesS[index] ?? NaN) <= periodS / MIN_SAMPLES_PER_CYCLE;
    if (segment?.isWaveform === isWaveform) {
      segment.endIndex = index + 1;
    } else {
      segment = { startIndex: index, endIndex: index + 1, isWaveform };
      segments.push(segment);
    }
    if (index % SAMPLES_PER_STEP === 0) yield;
  }
  return segments;
}

/** Returns the RMS, or the mean, of the samples of `channel` from `startIndex`, one for each of `weights`. */
function averageCycle({ values, unit }: Channel, startIndex: number, weights: readonly number[]): number {
  const isAlternating = isAlternatingUnit(unit);
  let sum = 0;
  let totalWeight = 0;
  for (let offset = 0; offset < weights.length; offset++) {
    const value = values[startIndex + offset] ?? NaN;
    const weight = weights[offset] ?? NaN;
    sum += weight * (isAlternating ? value * value : value);
    totalWeight += weight;
  }
  return isAlternating ? Math.sqrt(sum / totalWeight) : sum / totalWeight;
}

/** Returns one row for each whole cycle. A sample is weighted by the part of its interval that lies in the cycle. */
function* convertWaveformSegment({ timesS, channels }: Recording, segment: Segment, periodS: number): Steps<Row[]> {
  const segmentStartS = timesS[segment.startIndex] ?? NaN;
  const durationS = getSampleEndS(timesS, segment.endIndex - 1) - segmentStartS;
  const cycleCount = Math.floor(durationS / periodS + TIME_TOLERANCE);
  const rows: Row[] = [];
  let startIndex = segment.startIndex;
  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex++) {
    const cycleStartS = segmentStartS + cycleIndex * periodS;
    const weights: number[] = [];
    for (let index = startIndex; index < segment.endIndex; index++) {
      const sampleStartS = timesS[index] ?? NaN;
      const sampleEndS = getSampleEndS(timesS, index);
      const overlapS = Math.min(sampleEndS, cycleStartS + periodS) - Math.max(sampleStartS, cycleStartS);
      if (overlapS > TIME_TOLERANCE * (sampleEndS - sampleStartS)) weights.push(overlapS);
      else if (weights.length === 0) startIndex = index + 1;
      else break;
    }
    const values = channels.map((channel) => averageCycle(channel, startIndex, weights));
    rows.push({ timeS: cycleStartS + periodS / 2, values });
    startIndex += Math.max(weights.length - 1, 0);
    yield;
  }
  return rows;
}

/**
 * Returns the ratio of the slow sample at `index` to the RMS values of `lastCycle`: 1 if the recorder stores RMS
 * values, √2 if it stores amplitudes, and null if it is neither. The format does not say which.
 */
function inferMagnitudeRatio(channels: readonly Channel[], index: number, lastCycle: Row): number | null {
  let sampleSum = 0;
  let rmsSum = 0;
  channels.forEach(({ values, unit }, channelIndex) => {
    const value = values[index] ?? NaN;
    const rms = lastCycle.values[channelIndex] ?? NaN;
    if (!isAlternatingUnit(unit) || !Number.isFinite(value + rms)) return;
    sampleSum += value;
    rmsSum += rms;
  });
  return [1, Math.SQRT2].find((ratio) => Math.abs(sampleSum / rmsSum / ratio - 1) <= MAGNITUDE_TOLERANCE) ?? null;
}

/** Returns the magnitudes of a slow segment as RMS values, or one gap row if its samples are not magnitudes. */
function* convertSlowSegment(
  { timesS, channels }: Recording,
  segment: Segment,
  lastCycle: Row | undefined,
): Steps<Row[]> {
  // The first sample can still be the last one of the preceding waveform.
  const startIndex = segment.startIndex + 1;
  const ratio =
    lastCycle && startIndex < segment.endIndex ? inferMagnitudeRatio(channels, startIndex, lastCycle) : null;
  if (ratio === null) return [{ timeS: timesS[segment.startIndex] ?? NaN, values: channels.map(() => NaN) }];
  const divisors = channels.map(({ unit }) => (isAlternatingUnit(unit) ? ratio : 1));
  const rows: Row[] = [];
  for (let index = startIndex; index < segment.endIndex; index++) {
    const values = channels.map((channel, column) => (channel.values[index] ?? NaN) / (divisors[column] ?? NaN));
    rows.push({ timeS: timesS[index] ?? NaN, values });
    yield;
  }
  return rows;
}

/** Computes `convertToRms(recording)` in steps. */
export function* convertToRmsInSteps(recording: Recording): Steps<Recording> {
  if (recording.waveformFrequencyHz === null) return recording;
  const periodS = 1 / recording.waveformFrequencyHz;
  const rowsBySegment: Row[][] = [];
  let lastCycle: Row | undefined;
  for (const segment of yield* splitSegments(recording.timesS, periodS)) {
    const segmentRows = segment.isWaveform
      ? yield* convertWaveformSegment(recording, segment, periodS)
      : yield* convertSlowSegment(recording, segment, lastCycle);
    if (segment.isWaveform) lastCycle = segmentRows.at(-1);
    rowsBySegment.push(segmentRows);
  }
  const rows = rowsBySegment.flat();
  const channels: Channel[] = [];
  for (const [index, channel] of recording.channels.entries()) {
    channels.push({ ...channel, values: new Float64Array(rows.map((row) => row.values[index] ?? NaN)) });
    yield;
  }
  return { ...recording, timesS: new Float64Array(rows.map((row) => row.timeS)), channels, waveformFrequencyHz: null };
}

/**
 * Returns the per-cycle RMS of a waveform recording, timed at the middle of each cycle; returns an RMS recording as is.
 * A cycle with a missing sample is NaN. A recording shorter than one cycle gives no samples.
 */
export function convertToRms(recording: Recording): Recording {
  const steps = convertToRmsInSteps(recording);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
