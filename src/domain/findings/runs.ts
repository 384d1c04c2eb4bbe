import { OVER_RANGE, type Phase } from '../measurement';
import type { Recording } from '../recording';
import {
  averageOtherPhases,
  createOperatingPoint,
  mapPhases,
  PHASES,
  summarizePoints,
  type PhaseValues,
} from './operatingPoint';
import { countSamples, getInterval, sumDurationS, type Segment } from './segments';
import { computeMedian, findFinitePeak } from './statistics';
import { LOADED_POWER_FACTOR } from './thresholds';
import { extendToTrip, isTripAtEnd } from './tripTiming';

/** The motor is stopped below this multiple of the rated current. An unloaded motor in star draws as little as 0.08. */
const STOPPED_CURRENT_PU = 0.07;
/** Without a rated current: an unloaded motor draws more than this fraction of its starting current. */
const STOPPED_TO_PEAK_RATIO = 0.025;
/** Without a rated current: a lowest level below this fraction of the peak is the sensors' offset. */
const MAX_OFFSET_TO_PEAK_RATIO = 0.03;
/** Offsets differ between phases more than the currents of an unloaded motor do, which identifies a larger offset. */
const MAX_UNEVEN_OFFSET_TO_PEAK_RATIO = 0.08;
const UNEVEN_OFFSET_PCT = 13;
const OFFSET_MARGIN_RATIO = 2.5;
/** Without a rated current: a run that stays below this current is noise. */
const MIN_RUN_PEAK_A = 0.2;
const MIN_RUN_TO_PEAK_RATIO = 0.08;
/** A current whose median change between segments exceeds this fraction is noise. */
const MAX_JITTER_RATIO = 0.25;
const MIN_JITTER_SEGMENT_COUNT = 20;
/** A star-delta starter interrupts the current for less than this. */
const MAX_CHANGEOVER_S = 0.3;
/** One sample can coincide with that interruption. At a longer sample interval than this, it is more likely a stop. */
const MAX_CHANGEOVER_SAMPLE_INTERVAL_S = 1.1;
/** While the RMS value decays after a stop, each segment is brief and below this fraction of the previous one. */
const DECAY_RATIO = 0.9;
const MAX_DECAY_SEGMENT_S = 0.55;
/** A recording begins in a soft start when each of its first two changes is a rise within these ratios. */
const MIN_RAMP_RATIO = 1.06;
const MAX_RAMP_RATIO = 1.4;
const MAX_RAMP_S = 2;
/** When one phase is over range, a phase above this fraction of the peak is taken to be at the limit too. */
const NEAR_RANGE_RATIO = 0.5;
/** A phase below this fraction of the other two in all but `MAX_STRAY_SAMPLE_COUNT` samples reads zero throughout. */
const SILENT_PHASE_RATIO = 0.15;
const MAX_STRAY_SAMPLE_COUNT = 2;
/** Below this fraction of the median current, as at the edges of a run, the offset hides a silent phase. */
const MIN_SILENT_LEVEL_RATIO = 0.25;

/** A period in which the motor draws current. */
export interface Run {
  segments: Segment[];
  followsStop: boolean;
  /** The longest inrush that can fall between two samples; Infinity when the start is in a gap or not recorded. */
  startResolutionS: number;
  endsInStop: boolean;
  endsInTrip: boolean;
  /** The time for which the current fell steeply before the stop. `segments` omits it. */
  decayS: number;
  /** The voltages with the motor stopped: before the run, or after it if only that is recorded. NaN when unknown. */
  idleVoltagesV: PhaseValues;
  /** The median voltage with the motor stopped before the run; NaN when unknown. */
  preStartVoltageV: number;
  /** NaN when unknown. */
  ratedCurrentA: number;
  /** A phase that reads zero in every run. Its current is NaN in `segments`. */
  silentPhase: Phase | null;
}

function getMaxCurrentA({ currentsA }: Segment): number {
  return Math.max(currentsA.A, currentsA.B, currentsA.C);
}

function getMedianCurrentA({ currentsA }: Segment): number {
  return computeMedian(Object.values(currentsA));
}

/** Returns the highest phase current; for a single sample, which may be a spike on one phase, the median phase. */
function getConfirmedCurrentA(segment: Segment): number {
  return segment.sampleCount > 1 ? getMaxCurrentA(segment) : getMedianCurrentA(segment);
}

function computeStoppedLimitA(segments: readonly Segment[], peakA: number): number {
  const lowestA = segments.reduce((lowest, segment) => Math.min(lowest, getMaxCurrentA(segment)), Infinity);
  const lowest = segments.filter((segment) => getMaxCurrentA(segment) <= OFFSET_MARGIN_RATIO * lowestA);
  const isUneven = computeMedian(lowest.map((segment) => segment.currentUnbalancePct)) > UNEVEN_OFFSET_PCT;
  const offsetA =
    lowestA < (isUneven ? MAX_UNEVEN_OFFSET_TO_PEAK_RATIO : MAX_OFFSET_TO_PEAK_RATIO) * peakA ? lowestA : 0;
  return Math.max(STOPPED_TO_PEAK_RATIO * peakA, OFFSET_MARGIN_RATIO * offsetA);
}

function isNoise(segments: readonly Segment[]): boolean {
  if (segments.length < MIN_JITTER_SEGMENT_COUNT) return false;
  const changeRatios = segments.map((segment, index) => {
    const previous = segments[index - 1] ?? segment;
    const changesA = PHASES.map((phase) => Math.abs(segment.currentsA[phase] - previous.currentsA[phase]));
    return Math.max(...changesA) / getMaxCurrentA(segment);
  });
  return computeMedian(changeRatios.map((ratio) => (Number.isFinite(ratio) ? ratio : 0))) > MAX_JITTER_RATIO;
}

function findSilentPhase(runSegments: readonly Segment[]): Phase | null {
  const minLevelA = MIN_SILENT_LEVEL_RATIO * computeMedian(runSegments.map(getMaxCurrentA));
  const segments = runSegments.filter((segment) => getMaxCurrentA(segment) >= minLevelA);
  const isSilent = (phase: Phase): boolean => {
    const conducting = segments.filter(
      ({ currentsA }) => currentsA[phase] >= SILENT_PHASE_RATIO * averageOtherPhases(currentsA, phase),
    );
    return conducting.length < segments.length / 2 && countSamples(conducting) <= MAX_STRAY_SAMPLE_COUNT;
  };
  return PHASES.find(isSilent) ?? null;
}

function omitPhase(segment: Segment, phase: Phase): Segment {
  return { ...segment, ...createOperatingPoint({ ...segment, currentsA: { ...segment.currentsA, [phase]: NaN } }) };
}

function saturatePhases(segment: Segment, limitA: number): Segment {
  if (segment.meanCurrentA !== OVER_RANGE) return segment;
  const currentsA = mapPhases((phase) => (segment.currentsA[phase] > limitA ? OVER_RANGE : segment.currentsA[phase]));
  return { ...segment, currentsA };
}

function beginsInRamp([first, second, third]: readonly Segment[]): boolean {
  if (!first || !second || !third || third.startS - first.startS > MAX_RAMP_S) return false;
  const isStep = first.sampleCount > 1 && second.meanCurrentA > MAX_RAMP_RATIO * first.meanCurrentA;
  const hasRisen = (from: Segment, to: Segment): boolean => to.meanCurrentA >= MIN_RAMP_RATIO * from.meanCurrentA;
  return !isStep && hasRisen(first, second) && hasRisen(second, third) && !(first.powerFactor >= LOADED_POWER_FACTOR);
}

/** The first RMS value of a recording that begins as the contactor closes is partway through the rise. */
function beginsInStep([first, second]: readonly Segment[]): boolean {
  if (!first || !second || first.sampleCount > 1) return false;
  return getMedianCurrentA(second) > MAX_RAMP_RATIO * getMedianCurrentA(first);
}

function trimDecay(segments: readonly Segment[]): Segment[] {
  const getCurrentA = (index: number): number => segments[index]?.meanCurrentA ?? NaN;
  const isDecaying = (index: number): boolean => {
    const segment = segments[index];
    const isBrief = segment && (segment.sampleCount === 1 || segment.endS - segment.startS < MAX_DECAY_SEGMENT_S);
    return Boolean(isBrief) && getCurrentA(index) < DECAY_RATIO * getCurrentA(index - 1);
  };
  // Near the stopped limit, noise can lift the last sample of a decay above the one before it.
  const endsInNoise =
    segments.at(-1)?.sampleCount === 1 && [2, 3].every((offset) => isDecaying(segments.length - offset));
  let length = segments.length - (endsInNoise ? 1 : 0);
  while (isDecaying(length - 1)) length--;
  return segments.slice(0, length);
}

interface SegmentGroup {
  segments: Segment[];
  stopBefore: Segment[];
  stopAfter: Segment[];
}

function isChangeover(stop: readonly Segment[], resumeS: number): boolean {
  const limitS = countSamples(stop) === 1 ? MAX_CHANGEOVER_SAMPLE_INTERVAL_S : MAX_CHANGEOVER_S;
  return resumeS - getInterval(stop).startS <= limitS;
}

function groupByStops(segments: readonly Segment[], stoppedLimitA: number): SegmentGroup[] {
  const groups: SegmentGroup[] = [];
  let stop: Segment[] = [];
  for (const segment of segments) {
    const group = groups.at(-1);
    if (getMaxCurrentA(segment) <= stoppedLimitA) {
      stop.push(segment);
    } else if (group && (stop.length === 0 || isChangeover(stop, segment.startS))) {
      group.segments.push(segment);
      stop.length = 0;
    } else {
      const stopAfter: Segment[] = [];
      groups.push({ segments: [segment], stopBefore: stop, stopAfter });
      stop = stopAfter;
    }
  }
  return groups;
}

function getStartResolutionS({ segments, stopBefore }: SegmentGroup): number {
  const [first, second] = segments;
  const lastStopped = stopBefore.at(-1);
  if (!lastStopped || !first) return beginsInRamp(segments) ? 0 : Infinity;
  const hasGap = lastStopped.endS < first.startS || first.endS < (second?.startS ?? first.endS);
  return hasGap ? Infinity : (lastStopped.endS - lastStopped.startS) / lastStopped.sampleCount;
}

/** Returns the periods of `segments` in which the motor draws current, in time order. */
export function findRuns(segments: readonly Segment[], recording: Pick<Recording, 'ratedCurrentA' | 'trip'>): Run[] {
  const ratedCurrentA = recording.ratedCurrentA || NaN;
  const isRated = !Number.isNaN(ratedCurrentA);
  const tripS = recording.trip?.timeS ?? NaN;
  const peakA = findFinitePeak(segments.map(getConfirmedCurrentA));
  const stoppedLimitA = isRated ? STOPPED_CURRENT_PU * ratedCurrentA : computeStoppedLimitA(segments, peakA);
  const minRunPeakA = isRated ? 0 : Math.max(MIN_RUN_PEAK_A, MIN_RUN_TO_PEAK_RATIO * peakA);

  const nearRangeA = Math.max(NEAR_RANGE_RATIO * peakA, ratedCurrentA || 0);
  const saturated = extendToTrip(segments, tripS).map((segment) => saturatePhases(segment, nearRangeA));
  const groups = groupByStops(saturated, stoppedLimitA).filter(
    (group) => group.segments.some((segment) => getMaxCurrentA(segment) >= minRunPeakA) && !isNoise(group.segments),
  );
  const silentPhase = findSilentPhase(groups.flatMap((group) => group.segments));
  return groups.map((group) => {
    const { stopBefore, stopAfter } = group;
    const runSegments = silentPhase ? group.segments.map((segment) => omitPhase(segment, silentPhase)) : group.segments;
    const followsStop = stopBefore.length > 0 || beginsInRamp(runSegments) || beginsInStep(runSegments);
    const endsInStop = stopAfter.length > 0;
    const beforeDecay = endsInStop ? trimDecay(runSegments) : runSegments;
    return {
      segments: beforeDecay,
      decayS: sumDurationS(runSegments.slice(beforeDecay.length)),
      followsStop,
      startResolutionS: getStartResolutionS(group),
      endsInStop,
      endsInTrip: isTripAtEnd(runSegments, tripS),
      idleVoltagesV: summarizePoints(stopBefore.length > 0 ? stopBefore : stopAfter).voltagesV,
      preStartVoltageV: computeMedian(stopBefore.flatMap((idle) => Object.values(idle.voltagesV))),
      ratedCurrentA,
      silentPhase,
    };
  });
}
