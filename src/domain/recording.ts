import type { DeviceIdentity } from './device';
import { SAMPLE_CHANNELS, type Sample } from './measurement';
import type { Timestamp } from './timestamp';
import type { TripCause } from './tripCause';

export interface Channel {
  name: string;
  /** As the source spells it, such as "A", "kV" or "". */
  unit: string;
  /** One value for each of `Recording.timesS`: NaN where not measured, `OVER_RANGE` where saturated. */
  values: Float64Array;
  /** The phase field of a COMTRADE channel, where the recorder filled it in. */
  phaseId?: string;
}

/** A time series with several channels, from a trip, live data, the logger or a file. */
export interface Recording {
  /** Seconds from `timeOrigin`, ascending. A gap is a sample whose channels are all NaN. */
  timesS: Float64Array;
  channels: Channel[];
  /** The wall-clock time at which `timesS` is 0. */
  timeOrigin: Timestamp | null;
  device: DeviceIdentity | null;
  /** The trip or the recorder's trigger, and the cause that the device gave. */
  trip: { timeS: number; cause: TripCause | null } | null;
  ratedCurrentA: number | null;
  /** The line frequency when the channels are instantaneous waveforms; null when they are RMS values. */
  waveformFrequencyHz: number | null;
}

/** Transposes `samples` into channels, and omits each channel that no sample measures. */
export function transposeSamples(samples: readonly Sample[]): Pick<Recording, 'timesS' | 'channels'> {
  const measuredChannels = SAMPLE_CHANNELS.filter(({ key }) => samples.some((sample) => sample[key] !== null));
  return {
    timesS: Float64Array.from(samples, (sample) => sample.t / 1000),
    channels: measuredChannels.map(({ key, name, unit }) => ({
      name,
      unit,
      values: Float64Array.from(samples, (sample) => sample[key] ?? NaN),
    })),
  };
}
