import type { Channel } from '@/domain/recording';
import { isAlternatingUnit, MIN_SAMPLES_PER_CYCLE } from '@/domain/rms';

const NOMINAL_FREQUENCIES_HZ = [50, 60];
const FREQUENCY_TOLERANCE_HZ = 4;

/** Bounds the work on a long record, which is done without yielding. */
const MAX_INSPECTED_VALUES = 40_000;

/** A swing counts from this fraction of the channel's peak, which keeps noise out. */
const SWING_THRESHOLD = 0.1;

interface InspectedChannel {
  values: Float64Array;
  peak: number;
  min: number;
}

/** Returns the alternating channels that go clearly below zero, which RMS values never do; the largest first. */
function findBipolarChannels(channels: readonly Channel[]): InspectedChannel[] {
  const candidates = channels.filter(({ unit }) => isAlternatingUnit(unit));
  return candidates
    .map(({ values }) => {
      // A golden-ratio sequence spreads the inspected rows over the record and cannot lock to the line frequency.
      const count = Math.min(values.length, Math.ceil(MAX_INSPECTED_VALUES / candidates.length));
      let min = 0;
      let max = 0;
      for (let index = 0; index < count; index++) {
        const row = count === values.length ? index : Math.floor(((index * 0.6180339887) % 1) * values.length);
        const value = values[row] ?? NaN;
        if (value < min) min = value;
        if (value > max) max = value;
      }
      return { values, min, peak: Math.max(max, -min) };
    })
    .filter(({ min, peak }) => min < -SWING_THRESHOLD * peak)
    .sort((a, b) => b.peak - a.peak);
}

/** Returns the nominal frequency that the median period of the channel matches, or null. */
function estimateFrequencyHz(timesS: Float64Array, { values, peak }: InspectedChannel): number | null {
  const periodsS: number[] = [];
  let lastRiseS: number | null = null;
  let isNegative = false;
  values.subarray(0, MAX_INSPECTED_VALUES).forEach((value, row) => {
    if (value < -SWING_THRESHOLD * peak) isNegative = true;
    if (!isNegative || !(value > SWING_THRESHOLD * peak)) return;
    const riseS = timesS[row] ?? NaN;
    if (lastRiseS !== null) periodsS.push(riseS - lastRiseS);
    lastRiseS = riseS;
    isNegative = false;
  });
  const frequencyHz = 1 / (Float64Array.from(periodsS).sort()[periodsS.length >> 1] ?? NaN);
  return (
    NOMINAL_FREQUENCIES_HZ.find((nominalHz) => Math.abs(frequencyHz - nominalHz) <= FREQUENCY_TOLERANCE_HZ) ?? null
  );
}

/**
 * Returns the line frequency if the channels are waveforms, or null if they are RMS values; the format does not say.
 * The frequency is estimated from the samples when `lineFrequencyHz` is 0.
 */
export function detectWaveformFrequency(
  timesS: Float64Array,
  channels: readonly Channel[],
  lineFrequencyHz: number,
): number | null {
  const [largestChannel] = findBipolarChannels(channels);
  if (!largestChannel) return null;
  const frequencyHz = lineFrequencyHz > 0 ? lineFrequencyHz : estimateFrequencyHz(timesS, largestChannel);
  if (frequencyHz === null) return null;
  const maxSpanS = 2 / (frequencyHz * MIN_SAMPLES_PER_CYCLE);
  // Two consecutive intervals, because a single short one can be timestamp jitter.
  const isDense = timesS
    .subarray(0, MAX_INSPECTED_VALUES)
    .some((timeS, row) => (timesS[row + 2] ?? Infinity) - timeS <= maxSpanS);
  return isDense ? frequencyHz : null;
}
