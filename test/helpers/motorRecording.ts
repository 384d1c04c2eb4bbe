import { SAMPLE_CHANNELS } from '../../src/domain/measurement';
import type { Recording } from '../../src/domain/recording';

const NOMINAL_VALUES = [12.3, 12.5, 12.1, 230.4, 229.1, 231.2, 7.1, 4.6, 8.5];

/** Returns deterministic noise from −0.5 to 0.5. */
function getNoise(seed: number): number {
  const value = Math.sin(seed) * 43_758.5453;
  return value - Math.floor(value) - 0.5;
}

/** Returns the nine channels of a running motor from time 0, with a slow load cycle and noise. */
export function createMotorRecording(sampleCount: number, sampleRateHz = 10): Recording {
  const timesS = Float64Array.from({ length: sampleCount }, (_, index) => index / sampleRateHz);
  const channels = SAMPLE_CHANNELS.map(({ name, unit }, channelIndex) => {
    const variation = unit === 'V' ? 0.01 : 0.1;
    const values = timesS.map((timeS, index) => {
      const deviation = Math.sin(timeS / 20) + 0.5 * getNoise(index * 9 + channelIndex);
      return (NOMINAL_VALUES[channelIndex] ?? 0) * (1 + variation * deviation);
    });
    return { name, unit, values };
  });
  return { timesS, channels, timeOrigin: null, device: null, trip: null, ratedCurrentA: 14, waveformFrequencyHz: null };
}

/** Returns the samples from `startIndex` to `endIndex` (exclusive), as one update of a live recording. */
export function sliceRecording(recording: Recording, startIndex: number, endIndex: number): Recording {
  return {
    ...recording,
    timesS: recording.timesS.subarray(startIndex, endIndex),
    channels: recording.channels.map((channel) => ({
      ...channel,
      values: channel.values.subarray(startIndex, endIndex),
    })),
  };
}
