import { OVER_RANGE } from '../measurement';
import { summarizePoints } from './operatingPoint';
import type { Run } from './runs';
import { getInterval, sumDurationS, takeLeading, type Segment } from './segments';
import { computeMedian, findFinitePeak } from './statistics';
import {
  LOADED_POWER_FACTOR,
  LOW_POWER_FACTOR,
  MAX_STALL_DURATION_S,
  MAX_STALL_UNBALANCE_PCT,
  STALL_CURRENT_PU,
} from './thresholds';

/** The starting current has fallen when it is below this fraction of its peak, or below `RUNNING_CURRENT_PU`. */
const FALLEN_TO_PEAK_RATIO = 0.6;
const RUNNING_CURRENT_PU = 1.3;
/** The current has settled when it changes by less than this fraction over the settling time. */
const SETTLED_CHANGE_RATIO = 0.07;
const MIN_SETTLING_TIME_S = 0.5;
const MIN_SETTLED_S = 0.2;
const SETTLING_TO_ELAPSED_RATIO = 0.25;
/** A second peak of this ratio, this soon, that falls again is the changeover from star to delta. */
const CHANGEOVER_RISE_RATIO = 1.4;
const MAX_CHANGEOVER_DELAY_S = 20;
/** After the changeover, the current has fallen when it is within this multiple of its level in star. */
const CHANGEOVER_RETURN_RATIO = 1.15;
const MAX_START_DURATION_S = 120;
/** All but the shortest inrush is sampled at this interval. */
const MAX_START_RESOLUTION_S = 0.15;
/** The limit for a constant current that ends in a trip, which excludes a healthy motor. */
const MAX_TRIPPED_START_RESOLUTION_S = 0.25;
/** After a stop, a constant current above the overload range is a starting current. */
const MAX_OVERLOAD_CURRENT_PU = 2.05;
/** The lowest starting current: a third of the direct-on-line current, in star. */
const MIN_STARTING_CURRENT_PU = 1.5;
/** A dry run does not divide the current by this much; the end of a start does. */
const MIN_INRUSH_RATIO = 3.3;
/** A recording that joins a soft start shows a later peak of this multiple of its first current. */
const MIN_LATE_PEAK_RATIO = 1.45;
/** The voltage sag that shows a starting current, with and without a low power factor or a trip to confirm it. */
const CONFIRMED_SAG_RATIO = 0.97;
const UNCONFIRMED_SAG_RATIO = 0.92;
/** A voltage that changes by this fraction during a run hides the sag of the motor's own current. */
const MIN_SUPPLY_CHANGE = 0.08;
/** Such a change raises the current of a running motor by at most this ratio. */
const MAX_SUPPLY_CURRENT_RATIO = 1.4;
/** A direct-on-line current reaches this fraction of its level within `MIN_SETTLING_TIME_S`. */
const STEP_ONSET_RATIO = 0.7;

/** How a run begins. `unclear` is a short run whose constant current may be a starting or a running current. */
export interface Start {
  state: 'absent' | 'completed' | 'stalled' | 'unclear';
  /** The segments after the start. */
  running: Segment[];
  /** NaN unless `state` is `completed`. */
  peakCurrentA: number;
}

function isStartResolved({ startResolutionS }: Run): boolean {
  return startResolutionS <= MAX_START_RESOLUTION_S;
}

/** A current on one phase only, or one sample over range, is not a starting current. */
function isSpike({ currentUnbalancePct, meanCurrentA, sampleCount }: Segment): boolean {
  return currentUnbalancePct > MAX_STALL_UNBALANCE_PCT || (meanCurrentA === OVER_RANGE && sampleCount === 1);
}

function isSettled(segments: readonly Segment[], index: number): boolean {
  const segment = segments[index];
  if (!segment || (segment.sampleCount === 1 && isSpike(segment))) return false;
  const elapsedS = segment.startS - getInterval(segments).startS;
  const settledS = segment.startS + Math.max(MIN_SETTLING_TIME_S, SETTLING_TO_ELAPSED_RATIO * elapsedS);
  let laterIndex = index;
  while (laterIndex < segments.length - 1 && (segments[laterIndex]?.startS ?? NaN) < settledS) laterIndex++;
  const later = segments[laterIndex];
  // A fall at the very end of a run can be the stop itself.
  if (!later || later.startS - segment.startS < MIN_SETTLED_S) return false;
  // The current can pass through the same level twice, as around the changeover from star to delta.
  const { meanCurrentA } = segment;
  const midpoint = segments[Math.ceil((index + laterIndex) / 2)] ?? later;
  return [midpoint, later].every((each) => Math.abs(each.meanCurrentA / meanCurrentA - 1) <= SETTLED_CHANGE_RATIO);
}

/** Returns the first index from `fromIndex` at which the current has settled below its peak or `runningLimitA`, or -1. */
function findFallIndex({ segments, ratedCurrentA }: Run, fromIndex: number, runningLimitA: number): number {
  const deadlineS = getInterval(segments).startS + MAX_START_DURATION_S;
  let peakA = 0;
  return segments.findIndex((segment, index) => {
    const { meanCurrentA, startS } = segment;
    if (index < fromIndex || startS > deadlineS) return false;
    if (index === fromIndex || !isSpike(segment)) peakA = Math.max(peakA, meanCurrentA);
    const currentPu = meanCurrentA / ratedCurrentA;
    const hasFallen = meanCurrentA < FALLEN_TO_PEAK_RATIO * peakA || meanCurrentA <= runningLimitA;
    return hasFallen && !(currentPu >= STALL_CURRENT_PU) && isSettled(segments, index);
  });
}

function findStartEnd(run: Run): { endIndex: number; hasChangeover: boolean } {
  const runningLimitA = RUNNING_CURRENT_PU * run.ratedCurrentA;
  const fallIndex = findFallIndex(run, 0, runningLimitA);
  const fallen = run.segments[fallIndex];
  if (!fallen) return { endIndex: -1, hasChangeover: false };
  const changeoverIndex = run.segments.findIndex(
    (segment, index) =>
      index > fallIndex &&
      !isSpike(segment) &&
      segment.startS <= fallen.startS + MAX_CHANGEOVER_DELAY_S &&
      segment.meanCurrentA >= CHANGEOVER_RISE_RATIO * fallen.meanCurrentA &&
      !(segment.meanCurrentA < MIN_STARTING_CURRENT_PU * run.ratedCurrentA),
  );

  const returnLimitA = Math.max(runningLimitA || 0, CHANGEOVER_RETURN_RATIO * fallen.meanCurrentA);
  const returnIndex = changeoverIndex < 0 ? -1 : findFallIndex(run, changeoverIndex, returnLimitA);
  return { endIndex: Math.max(fallIndex, returnIndex), hasChangeover: returnIndex >= 0 };
}

/** Returns true when the fall from `first` to `fallen` is the end of a start, and not a drop of the load. */
function isInrush(run: Run, first: Segment, fallen: Segment, peakA: number, hasChangeover: boolean): boolean {
  if (isStartResolved(run)) return true;
  const hasLatePeak =
    hasChangeover ||
    peakA >= MIN_LATE_PEAK_RATIO * first.meanCurrentA ||
    peakA >= MIN_STARTING_CURRENT_PU * run.ratedCurrentA;
  if (hasLatePeak && !(first.powerFactor >= LOADED_POWER_FACTOR)) return true;
  if (!Number.isNaN(run.ratedCurrentA)) {
    return run.followsStop || first.meanCurrentA >= MIN_STARTING_CURRENT_PU * run.ratedCurrentA;
  }
  if (peakA >= MIN_INRUSH_RATIO * fallen.meanCurrentA) return true;
  const beforeFall = summarizePoints(run.segments.filter(({ startS }) => startS < fallen.startS));
  if (beforeFall.powerFactor >= LOADED_POWER_FACTOR) return false;
  return run.followsStop || fallen.powerFactor > first.powerFactor;
}

/** Returns true when the voltage at the end of `run` differs from that of `first`, and the current does not explain it. */
function hasSupplyChange(run: Run, first: Segment): boolean {
  const last = run.segments.at(-1) ?? first;
  const currentRatio = last.meanCurrentA / first.meanCurrentA;
  const voltageChange = Math.abs(last.meanVoltageV / first.meanVoltageV - 1);
  return voltageChange >= MIN_SUPPLY_CHANGE && currentRatio >= 1 && currentRatio <= MAX_SUPPLY_CURRENT_RATIO;
}

/** A motor that crawls below full speed has a running power factor, but keeps most of its starting current. */
function isCrawling({ segments }: Run, currentPu: number): boolean {
  const peakA = findFinitePeak(segments.map((segment) => segment.meanCurrentA));
  const hasInrush = peakA >= MIN_INRUSH_RATIO * summarizePoints(segments).meanCurrentA;
  return currentPu >= STALL_CURRENT_PU && !hasInrush && sumDurationS(segments) <= MAX_STALL_DURATION_S;
}

/** Classifies a run whose current never falls from a peak. */
function classifyConstantRun(run: Run, first: Segment): Start['state'] {
  const level = summarizePoints(run.segments);
  // A run that the recording joins at a running current is a jam if it stalls later, so its first segment decides.
  const { meanCurrentA, meanVoltageV, powerFactor } = isStartResolved(run) ? level : first;
  const currentPu = meanCurrentA / run.ratedCurrentA;
  if (powerFactor >= LOADED_POWER_FACTOR) return isCrawling(run, currentPu) ? 'stalled' : 'absent';
  if (currentPu >= STALL_CURRENT_PU || meanCurrentA === OVER_RANGE) return 'stalled';

  const hasLowPowerFactor = powerFactor < LOW_POWER_FACTOR;
  if (!Number.isNaN(currentPu)) {
    if (run.followsStop && level.meanCurrentA > MAX_OVERLOAD_CURRENT_PU * run.ratedCurrentA) return 'stalled';
    return currentPu >= MIN_STARTING_CURRENT_PU && (isStartResolved(run) || hasLowPowerFactor) ? 'stalled' : 'absent';
  }

  const isShort = sumDurationS(run.segments) <= MAX_STALL_DURATION_S;
  const nextToStop = run.followsStop ? level : summarizePoints(run.segments.slice(-3));
  const sagRatio = Math.max(meanVoltageV, nextToStop.meanVoltageV) / computeMedian(Object.values(run.idleVoltagesV));
  const isConstant = meanCurrentA >= STEP_ONSET_RATIO * nextToStop.meanCurrentA;
  const isSagConfirmed = hasLowPowerFactor || (run.followsStop && run.endsInTrip);
  const sagLimit = isSagConfirmed ? CONFIRMED_SAG_RATIO : UNCONFIRMED_SAG_RATIO;
  if (isShort && isConstant && sagRatio <= sagLimit && !hasSupplyChange(run, first)) return 'stalled';
  if (!run.followsStop || !isShort) return 'absent';
  const maxResolutionS = run.endsInTrip ? MAX_TRIPPED_START_RESOLUTION_S : MAX_START_RESOLUTION_S;
  if (run.startResolutionS > maxResolutionS) return 'unclear';
  const onsetPeakA = findFinitePeak(takeLeading(run.segments, MIN_SETTLING_TIME_S).map((early) => early.meanCurrentA));
  return hasLowPowerFactor || onsetPeakA >= STEP_ONSET_RATIO * meanCurrentA ? 'stalled' : 'unclear';
}

/** Separates the start of `run` from the running that follows it. */
export function analyzeStart(run: Run): Start {
  const { segments } = run;
  const [first] = segments;
  if (!first) return { state: 'absent', running: [], peakCurrentA: NaN };

  const { endIndex, hasChangeover } = findStartEnd(run);
  const fallen = segments[endIndex];
  const peakCurrentA = segments
    .slice(0, endIndex + 1)
    .reduce((peak, { meanCurrentA }) => Math.max(peak, meanCurrentA), 0);
  if (fallen && isInrush(run, first, fallen, peakCurrentA, hasChangeover)) {
    return { state: 'completed', running: segments.slice(endIndex), peakCurrentA };
  }
  // A lone first sample can be partway through the rise of the current.
  const state = classifyConstantRun(run, first.sampleCount > 1 ? first : (segments[1] ?? first));
  if (state === 'stalled') return { state, running: [], peakCurrentA: NaN };
  const settledIndex = run.followsStop ? segments.findIndex((_, index) => isSettled(segments, index)) : 0;
  return { state, running: segments.slice(Math.max(0, settledIndex)), peakCurrentA: NaN };
}
