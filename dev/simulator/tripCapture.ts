import type { SampleValues } from '@/domain/measurement';

import type { Sampler } from './motorTimeline';
import type { StoredTrip } from './records';

const SAMPLE_RATE_HZ = 50;
const POST_TRIP_SAMPLE_COUNT = 50;

interface TripCapture extends Pick<StoredTrip, 'id' | 'atS' | 'cause' | 'ratedCurrentA'> {
  sampler: Sampler;
  /** The time at which the contactor opens, on the sampler's clock. */
  tripMs: number;
  sampleCount: number;
}

/** The sample at `tripSampleIndex` is the last one before the contactor opens. */
export function captureTrip({ sampler, tripMs, sampleCount, ...header }: TripCapture): StoredTrip {
  const tripSampleIndex = Math.max(0, sampleCount - POST_TRIP_SAMPLE_COUNT);
  const getRecord = (index: number): SampleValues =>
    sampler(tripMs - 1 + ((index - tripSampleIndex) * 1000) / SAMPLE_RATE_HZ);
  return {
    ...header,
    sampleRateHz: SAMPLE_RATE_HZ,
    tripSampleIndex,
    samples: { firstIndex: 0, endIndex: sampleCount, getRecord },
  };
}

export function getValuesAtTrip({ samples, tripSampleIndex }: StoredTrip): SampleValues {
  return samples.getRecord(tripSampleIndex);
}
