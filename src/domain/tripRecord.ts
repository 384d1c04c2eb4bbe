import type { Measurement, Sample } from './measurement';
import type { Timestamp } from './timestamp';
import type { TripCause } from './tripCause';

/** One row of the device's trip table. */
export interface TripHeader {
  id: number;
  at: Timestamp;
  cause: TripCause;
  sampleRateHz: number;
  sampleCount: number;
  tripSampleIndex: number;
  ratedCurrentA: Measurement;
}

export interface TripRecord extends TripHeader {
  /** `t` is 0 at the trip. */
  samples: Sample[];
}
