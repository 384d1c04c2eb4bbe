import { countSamples, getInterval, sumDurationS, type Segment } from './segments';

const TRIP_TOLERANCE_S = 1.5;
/** A recording that a trip ends has its last sample one interval before it at most; the rest allows for jitter. */
const MAX_TRIP_DELAY_SAMPLE_COUNT = 1.5;

/** The last sample of a recording has no duration. If a trip follows it closely, its values held until `tripS`. */
export function extendToTrip(segments: readonly Segment[], tripS: number): readonly Segment[] {
  const last = segments.at(-1);
  const maxDelayS = (MAX_TRIP_DELAY_SAMPLE_COUNT * sumDurationS(segments)) / countSamples(segments);
  const followsLastSample = last && tripS > last.endS && tripS - last.endS <= maxDelayS;
  return followsLastSample ? [...segments.slice(0, -1), { ...last, endS: tripS }] : segments;
}

/** A recorder's trigger marks the beginning of an event, so `tripS` must also be in the last quarter of the run. */
export function isTripAtEnd(segments: readonly Segment[], tripS: number): boolean {
  const { startS, endS } = getInterval(segments);
  return Math.abs(tripS - endS) <= Math.min(TRIP_TOLERANCE_S, (endS - startS) / 4);
}
