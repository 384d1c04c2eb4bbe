import type { Recording } from './recording';

/** An interval is a pause when it is this many times as long as both of its neighbours. A slow segment's is not. */
const PAUSE_INTERVAL_RATIO = 3;

/** Returns the index of the first sample after each pause that is longer than `minDurationS`. */
function findResumeIndexes(timesS: Float64Array, minDurationS: number): number[] {
  const getIntervalS = (index: number): number => (timesS[index] ?? NaN) - (timesS[index - 1] ?? NaN) || 0;
  const indexes: number[] = [];
  for (let index = 1; index < timesS.length; index++) {
    const intervalS = getIntervalS(index);
    if (intervalS <= minDurationS) continue;
    const neighbourIntervalS = Math.max(getIntervalS(index - 1), getIntervalS(index + 1));
    if (intervalS > PAUSE_INTERVAL_RATIO * neighbourIntervalS) indexes.push(index);
  }
  return indexes;
}

function insertValues(
  source: Float64Array,
  indexes: readonly number[],
  getValue: (index: number) => number,
): Float64Array {
  const result = new Float64Array(source.length + indexes.length);
  [...indexes, source.length].forEach((endIndex, insertedCount) => {
    const startIndex = indexes[insertedCount - 1] ?? 0;
    result.set(source.subarray(startIndex, endIndex), startIndex + insertedCount);
    if (endIndex < source.length) result[endIndex + insertedCount] = getValue(endIndex);
  });
  return result;
}

/** Returns a waveform recording with a gap sample wherever the recorder paused for more than a cycle. */
export function markWaveformGaps(recording: Recording): Recording {
  const { timesS, channels, waveformFrequencyHz } = recording;
  const indexes = waveformFrequencyHz === null ? [] : findResumeIndexes(timesS, 1 / waveformFrequencyHz);
  if (indexes.length === 0) return recording;
  return {
    ...recording,
    timesS: insertValues(timesS, indexes, (index) => ((timesS[index - 1] ?? NaN) + (timesS[index] ?? NaN)) / 2),
    channels: channels.map((channel) => ({ ...channel, values: insertValues(channel.values, indexes, () => NaN) })),
  };
}
