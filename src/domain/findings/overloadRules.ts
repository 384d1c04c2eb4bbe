import {
  endsInShutdown,
  findEpisode,
  reportFault,
  reportInconclusive,
  type Persistence,
  type RuleContext,
  type RuleResult,
} from './rule';
import { getSpanS, type Segment } from './segments';
import { isStalled } from './stallRules';

/** 1.1, less a margin for sensor gain. */
const OVERLOAD_CURRENT_PU = 1.08;
const OVERLOAD_PERSISTENCE: Persistence = { finalS: 2, finalSampleCount: 3, recoveredS: 20 };
/** A fully loaded motor reaches this current briefly. */
const MARGINAL_CURRENT_PU = 1.15;
/** Below that current, or without a rated current, an overload that does not trip must last this long. */
const MIN_MARGINAL_OVERLOAD_S = 5;
/** Without a rated current: the rise over the baseline that is an overload, and the rise that may be one. */
const OVERLOAD_RISE_RATIO = 1.4;
const POSSIBLE_OVERLOAD_RISE_RATIO = 1.23;
/** With no power factor and no shutdown to confirm it, an overload takes this rise. */
const UNCONFIRMED_OVERLOAD_RISE_RATIO = 1.7;
/** Without a rated current, a rise from which the motor recovers is a change of load. */
const LOAD_RISE_PERSISTENCE: Persistence = { ...OVERLOAD_PERSISTENCE, recoveredS: Infinity };
/** A starting current is at most this multiple of the rated current. */
const MAX_STARTING_CURRENT_PU = 8;
/** Fractions of the starting current. A rise from below the first to below the second may only be the load coming on. */
const UNLOADED_TO_START_RATIO = 1 / 12;
const LOADED_TO_START_RATIO = 1 / 4;
/** So may a rise by this ratio, such as that of an unloaded motor from star to delta. */
const UNLOADED_RISE_RATIO = 2.4;

function isBrief({ run }: RuleContext, episode: readonly Segment[]): boolean {
  return getSpanS(episode) < MIN_MARGINAL_OVERLOAD_S && !run.endsInTrip;
}

function detectLoadRise(context: RuleContext): RuleResult {
  const { run, start, baseline } = context;
  const episode = findEpisode(
    start.running,
    LOAD_RISE_PERSISTENCE,
    (segment) =>
      segment.meanCurrentA >= POSSIBLE_OVERLOAD_RISE_RATIO * baseline.meanCurrentA && !isStalled(context, segment),
  );
  if (!episode) return null;
  const finding = reportFault('overload', context, episode);
  const { during } = finding.evidence;
  const startingA = Number.isFinite(start.peakCurrentA) ? start.peakCurrentA : NaN;
  if (during.meanCurrentA < startingA / MAX_STARTING_CURRENT_PU) return null;
  const wasUnloaded =
    baseline.meanCurrentA < UNLOADED_TO_START_RATIO * startingA ||
    during.meanCurrentA >= UNLOADED_RISE_RATIO * baseline.meanCurrentA;
  if (wasUnloaded && during.meanCurrentA < LOADED_TO_START_RATIO * startingA) {
    return reportInconclusive('load_rise', context, episode);
  }

  // The power factor rises with the load up to the rated load, and is flat above it.
  const powerFactorRise = Math.max(1, during.powerFactor / baseline.powerFactor || 1);
  const riseRatio = during.meanCurrentA / baseline.meanCurrentA / powerFactorRise;
  const isConfirmed = Number.isFinite(during.powerFactor) || endsInShutdown(context, episode);
  const isLarge = riseRatio >= (isConfirmed ? OVERLOAD_RISE_RATIO : UNCONFIRMED_OVERLOAD_RISE_RATIO);
  const isOverload = run.endsInTrip || (isLarge && !isBrief(context, episode));
  return isOverload ? finding : reportInconclusive('load_rise', context, episode);
}

/** The three currents stay above the rated current. */
export function detectOverload(context: RuleContext): RuleResult {
  const { run, start } = context;
  if (Number.isNaN(run.ratedCurrentA)) return detectLoadRise(context);
  const episode = findEpisode(
    start.running,
    OVERLOAD_PERSISTENCE,
    (segment) => segment.meanCurrentA >= OVERLOAD_CURRENT_PU * run.ratedCurrentA && !isStalled(context, segment),
  );
  if (!episode) return null;
  const finding = reportFault('overload', context, episode);
  const isMarginal = finding.evidence.during.meanCurrentA < MARGINAL_CURRENT_PU * run.ratedCurrentA;
  return isMarginal && isBrief(context, episode) ? null : finding;
}
