import { OVER_RANGE } from '../measurement';
import { summarizePoints, type OperatingPoint } from './operatingPoint';
import {
  findEpisode,
  reportFault,
  reportInconclusive,
  type Persistence,
  type RuleContext,
  type RuleResult,
} from './rule';
import type { Run } from './runs';
import { getSpanS, sumDurationS, takeLeading } from './segments';
import { findFinitePeak } from './statistics';
import {
  LOADED_POWER_FACTOR,
  LOW_POWER_FACTOR,
  MAX_STALL_DURATION_S,
  MAX_STALL_UNBALANCE_PCT,
  STALL_CURRENT_PU,
} from './thresholds';

/** Without a rated current, a stall is this multiple of the baseline current. */
const STALL_RISE_RATIO = 3.5;
/** With a low power factor to confirm it, a stall is this multiple of the rated or the baseline current. */
const CONFIRMED_STALL_RATIO = 2;
/** A locked rotor draws at least this fraction of the recorded starting current. */
const MIN_STALL_TO_START_RATIO = 0.35;
/** A current above this multiple of the rated or the baseline current is a short circuit. */
const SHORT_CIRCUIT_CURRENT_PU = 11;
const SHORT_CIRCUIT_RISE_RATIO = 18;
const JAM_PERSISTENCE: Persistence = { finalS: 0.35, finalSampleCount: 1, recoveredS: 5 };
const SURGE_PERSISTENCE: Persistence = { finalS: 0, finalSampleCount: 1, recoveredS: Infinity };
const UNBALANCED_SURGE_PERSISTENCE: Persistence = { finalS: 0, finalSampleCount: 3, recoveredS: 0 };

/** Longer than the few cycles for which the DC offset unbalances the inrush of a motor. */
const UNBALANCED_INRUSH_PERSISTENCE: Persistence = { finalS: 0.12, finalSampleCount: 3, recoveredS: 0.12 };

/** A start that is switched off at full current after this long has failed. */
const MIN_ABORTED_START_S = 1;
/** A start that the recording leaves unfinished is normal up to this long. */
const MAX_NORMAL_START_S = 3;
/** It has failed after this long. */
const MIN_UNFINISHED_START_S = 4;
/** A motor has accelerated when its current ends below this fraction of that in the first `MAX_NORMAL_START_S`. */
const ACCELERATED_RATIO = 0.72;
/** A stalled motor draws a continuous current; a recurring network fault spends part of its time far below its peak. */
const DIP_TO_PEAK_RATIO = 0.15;
const MAX_DIP_TIME_RATIO = 0.15;

/** Returns true when `point` has the current of a locked rotor. */
export function isStalled(
  { run, start, baseline }: RuleContext,
  { meanCurrentA, powerFactor }: OperatingPoint,
): boolean {
  if (powerFactor >= LOADED_POWER_FACTOR) return false;
  if (Number.isFinite(start.peakCurrentA) && meanCurrentA < MIN_STALL_TO_START_RATIO * start.peakCurrentA) return false;
  const isRated = !Number.isNaN(run.ratedCurrentA);
  const ratio = meanCurrentA / (isRated ? run.ratedCurrentA : baseline.meanCurrentA);
  if (powerFactor < LOW_POWER_FACTOR) return ratio >= CONFIRMED_STALL_RATIO;
  return ratio >= (isRated ? STALL_CURRENT_PU : STALL_RISE_RATIO);
}

function isShortCircuit({ run, baseline }: RuleContext, point: OperatingPoint): boolean {
  if (point.currentUnbalancePct > MAX_STALL_UNBALANCE_PCT) return true;
  if (point.meanCurrentA === OVER_RANGE) return false;
  return (
    point.meanCurrentA > SHORT_CIRCUIT_CURRENT_PU * run.ratedCurrentA ||
    point.meanCurrentA > SHORT_CIRCUIT_RISE_RATIO * baseline.meanCurrentA
  );
}

/** Returns true when the starting current of a stalled `run` lasted too long to be a normal start in progress. */
export function isFailedStart({ segments, endsInStop, endsInTrip }: Run): boolean {
  const earlyCurrentA = summarizePoints(takeLeading(segments, MAX_NORMAL_START_S)).meanCurrentA;
  const hasAccelerated = summarizePoints(segments.slice(-3)).meanCurrentA < ACCELERATED_RATIO * earlyCurrentA;
  if (hasAccelerated && !endsInTrip) return false;
  return getSpanS(segments) >= (endsInStop || endsInTrip ? MIN_ABORTED_START_S : MIN_UNFINISHED_START_S);
}

function isIntermittent({ segments }: Run): boolean {
  const dipLimitA = DIP_TO_PEAK_RATIO * findFinitePeak(segments.map((segment) => segment.meanCurrentA));
  const dips = segments.filter((segment) => segment.meanCurrentA < dipLimitA);
  return sumDurationS(dips) > MAX_DIP_TIME_RATIO * sumDurationS(segments);
}

/** The starting current never falls. */
export function detectLongStart(context: RuleContext): RuleResult {
  const { run, start } = context;
  if (start.state === 'unclear') return reportInconclusive('incomplete_start', context, run.segments);
  if (start.state !== 'stalled') return null;
  if (isShortCircuit(context, summarizePoints(run.segments)) || isIntermittent(run)) {
    return reportInconclusive('brief_surge', context, run.segments);
  }
  // With its beginning unrecorded, a brief stall may as well be a jam or a normal start.
  if (!run.followsStop && getSpanS(run.segments) < MIN_UNFINISHED_START_S) {
    return reportInconclusive('stall_without_onset', context, run.segments);
  }
  if (isFailedStart(run) && !run.silentPhase) return reportFault('long_start', context, run.segments);
  if (getSpanS(run.segments) > MAX_NORMAL_START_S) return reportInconclusive('incomplete_start', context, run.segments);
  return run.endsInStop || run.endsInTrip ? reportInconclusive('brief_surge', context, run.segments) : null;
}

/** The current steps from running to that of a locked rotor. */
export function detectJam(context: RuleContext): RuleResult {
  const episode = findEpisode(
    context.start.running,
    JAM_PERSISTENCE,
    (segment) => isStalled(context, segment) && !isShortCircuit(context, segment),
  );
  if (!episode) return null;
  const isLoadRise = Number.isNaN(context.run.ratedCurrentA) && getSpanS(episode) > MAX_STALL_DURATION_S;
  return isLoadRise ? reportInconclusive('load_rise', context, episode) : reportFault('jam', context, episode);
}

/** An inrush with unequal currents is a network fault or a transformer, so the rules for a motor do not apply. */
export function detectUnbalancedInrush(context: RuleContext): RuleResult {
  const { run, start } = context;
  const inrush = run.segments.slice(0, run.segments.length - start.running.length);
  const episode = findEpisode(
    inrush,
    UNBALANCED_INRUSH_PERSISTENCE,
    (segment) =>
      segment.currentUnbalancePct > MAX_STALL_UNBALANCE_PCT &&
      segment.meanCurrentA >= MIN_STALL_TO_START_RATIO * start.peakCurrentA,
  );
  return episode && reportInconclusive('brief_surge', context, episode);
}

/** A high current that is too brief, too high or too unbalanced to be a jam. */
export function detectSurge(context: RuleContext): RuleResult {
  const { running } = context.start;
  const episode =
    findEpisode(running, SURGE_PERSISTENCE, (segment) => isStalled(context, segment)) ??
    findEpisode(running, UNBALANCED_SURGE_PERSISTENCE, (segment) => {
      const meanCurrentA = Math.max(...Object.values(segment.currentsA));
      return isShortCircuit(context, segment) && isStalled(context, { ...segment, meanCurrentA });
    });
  return episode && reportInconclusive('brief_surge', context, episode);
}
