import { summarizePoints, type OperatingPoint } from './operatingPoint';
import {
  classifyLoad,
  findEpisode,
  reportFault,
  reportInconclusive,
  type Persistence,
  type RuleContext,
  type RuleResult,
} from './rule';
import { getInterval, type Segment } from './segments';
import { isStalled } from './stallRules';
import { LIGHT_LOAD_CURRENT_PU } from './thresholds';

/** 1.1, less a margin for sensor gain. */
const OVERLOAD_CURRENT_PU = 1.08;
const OVERLOAD_PERSISTENCE: Persistence = { finalS: 2, finalSampleCount: 3, recoveredS: 20 };
/** Without a rated current: the rise over the baseline that is an overload, and the rise that may be one. */
const OVERLOAD_RISE_RATIO = 1.4;
const POSSIBLE_OVERLOAD_RISE_RATIO = 1.23;
/** Without a rated current, a rise from which the motor recovers is a change of load. */
const LOAD_RISE_PERSISTENCE: Persistence = { ...OVERLOAD_PERSISTENCE, recoveredS: Infinity };
/** A starting current is at most this multiple of the rated current. */
const MAX_STARTING_CURRENT_PU = 8;
/** Fractions of the starting current. A rise from below the first to below the second may only be the load coming on. */
const UNLOADED_TO_START_RATIO = 1 / 12;
const LOADED_TO_START_RATIO = 1 / 4;
/** So may a rise by this ratio, such as that of an unloaded motor from star to delta. */
const UNLOADED_RISE_RATIO = 2.4;

// Fractions of the baseline. The first limit of each pair is a dry run, and the second may be one.
const DRY_POWER_RATIO = 0.45;
const POSSIBLE_DRY_POWER_RATIO = 0.55;
const DRY_CURRENT_RATIO = 0.66;
const POSSIBLE_DRY_CURRENT_RATIO = 0.77;
/** A smaller drop in power is a dry run when the power also falls this much more than the current. */
const CONFIRMED_DRY_POWER_RATIO = 0.65;
const DRY_POWER_TO_CURRENT_RATIO = 0.84;
/** A pump that draws more than this is moving water. */
const MAX_DRY_CURRENT_PU = 0.85;
/** With currents alone, a drop earlier than this may be the end of a star-delta or soft start. */
const MIN_UNVERIFIED_RUNNING_S = 4;
/** A current that still falls to this fraction over the last third of the episode is a soft stop. */
const SOFT_STOP_RATIO = 0.85;
const DRY_RUN_PERSISTENCE: Persistence = { finalS: 0.8, finalSampleCount: 3, recoveredS: 20 };

/** Returns how much more the power changed than the current, which is the ratio of the power factors. */
function computePowerToCurrentRatio(point: OperatingPoint, baseline: OperatingPoint): number {
  return point.activePowerW / baseline.activePowerW / (point.meanCurrentA / baseline.meanCurrentA);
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
  const powerFactorRise = Math.max(1, computePowerToCurrentRatio(during, baseline) || 1);
  const riseRatio = during.meanCurrentA / baseline.meanCurrentA / powerFactorRise;
  return riseRatio >= OVERLOAD_RISE_RATIO || run.endsInTrip
    ? finding
    : reportInconclusive('load_rise', context, episode);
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
  return episode && reportFault('overload', context, episode);
}

function classifyLoadDrop({ run, baseline }: RuleContext, point: OperatingPoint): 'dry' | 'possible' | 'none' {
  const currentPu = point.meanCurrentA / run.ratedCurrentA;
  if (currentPu > MAX_DRY_CURRENT_PU) return 'none';

  const powerRatio = point.activePowerW / baseline.activePowerW;
  if (Number.isFinite(powerRatio)) {
    const isConfirmed = computePowerToCurrentRatio(point, baseline) <= DRY_POWER_TO_CURRENT_RATIO;
    if (powerRatio <= (isConfirmed ? CONFIRMED_DRY_POWER_RATIO : DRY_POWER_RATIO)) return 'dry';
    return powerRatio <= POSSIBLE_DRY_POWER_RATIO ? 'possible' : 'none';
  }
  // A baseline above the rated current, as in star before the changeover, is not the normal load.
  const currentRatio = Math.max(point.meanCurrentA / baseline.meanCurrentA, currentPu || 0);
  if (currentRatio > POSSIBLE_DRY_CURRENT_RATIO) return 'none';
  return currentRatio <= DRY_CURRENT_RATIO || currentPu <= LIGHT_LOAD_CURRENT_PU ? 'dry' : 'possible';
}

function isSoftStop(episode: readonly Segment[]): boolean {
  const thirdLength = Math.ceil(episode.length / 3);
  const middleA = summarizePoints(episode.slice(-2 * thirdLength, -thirdLength)).meanCurrentA;
  return summarizePoints(episode.slice(-thirdLength)).meanCurrentA < SOFT_STOP_RATIO * middleA;
}

/** The power, or without it the current, falls and stays low. */
export function detectDryRun(context: RuleContext): RuleResult {
  const { run, start } = context;
  const episode = findEpisode(
    start.running,
    DRY_RUN_PERSISTENCE,
    (segment) => classifyLoadDrop(context, segment) !== 'none',
  );
  if (!episode || (isSoftStop(episode) && !run.endsInTrip)) return null;
  const finding = reportFault('dry_run', context, episode);
  const { during } = finding.evidence;
  const mayBeEndOfStart =
    start.state !== 'completed' &&
    Number.isNaN(run.ratedCurrentA) &&
    Number.isNaN(during.powerFactor) &&
    finding.interval.startS - getInterval(run.segments).startS < MIN_UNVERIFIED_RUNNING_S;
  const isDry = (classifyLoadDrop(context, during) === 'dry' && !mayBeEndOfStart) || run.endsInTrip;
  return isDry ? finding : reportInconclusive('load_drop', context, episode);
}

/** A pump that is dry from its start looks like a healthy unloaded motor, so only a trip makes it suspect. */
export function detectLightLoad(context: RuleContext): RuleResult {
  const { run, start } = context;
  return run.endsInTrip && classifyLoad(context) === 'light'
    ? reportInconclusive('light_load', context, start.running)
    : null;
}
