import { summarizePoints, type OperatingPoint } from './operatingPoint';
import {
  classifyLoad,
  endsInShutdown,
  findEpisode,
  reportFault,
  reportInconclusive,
  type Persistence,
  type RuleContext,
  type RuleResult,
} from './rule';
import { getInterval, getSpanS, type Segment } from './segments';
import { LIGHT_LOAD_CURRENT_PU, LOW_POWER_FACTOR } from './thresholds';

/** A `probable` drop is a dry run when the motor is then switched off, and a `possible` drop when it trips. */
type LoadDrop = 'certain' | 'probable' | 'possible' | 'none';

/** Fractions of the baseline. */
const POWER_RATIOS = { certain: 0.45, possible: 0.55 };
const CURRENT_RATIOS = { certain: 0.6, probable: 0.66, possible: 0.77 };
/** A drop to this fraction of the power is `probable` when the power falls this much more than the current. */
const PROBABLE_POWER_RATIO = 0.65;
const PROBABLE_POWER_TO_CURRENT_RATIO = 0.84;
/** A pump that draws more than this is moving water. */
const MAX_DRY_CURRENT_PU = 0.85;
/** A `probable` drop that is shorter may be a valve that closes before a normal stop. */
const MIN_PROBABLE_DROP_S = 3;
const DRY_RUN_PERSISTENCE: Persistence = { finalS: 0.8, finalSampleCount: 3, recoveredS: 20 };

/** A drop earlier than this may be the end of a start. */
const MAX_SHORT_START_S = 4;
/** So may a drop to below `MAX_DELTA_TO_STAR_RATIO` of the baseline within the usual time in star. */
const MAX_STAR_S = 10;
const MAX_DELTA_TO_STAR_RATIO = 0.45;
/** So may a drop within the duration of a heavy start, if the motor runs on for longer than a usual dry-run delay. */
const MAX_HEAVY_START_S = 45;
const MAX_DRY_RUN_DELAY_S = 30;
/** A current that still falls to this fraction over the last third of the episode is a soft stop. */
const SOFT_STOP_RATIO = 0.85;

function classifyLoadDrop({ run, baseline }: RuleContext, point: OperatingPoint): LoadDrop {
  const currentPu = point.meanCurrentA / run.ratedCurrentA;
  if (currentPu > MAX_DRY_CURRENT_PU) return 'none';

  const currentRatio = point.meanCurrentA / baseline.meanCurrentA;
  const powerRatio = point.activePowerW / baseline.activePowerW;
  if (Number.isFinite(powerRatio)) {
    if (powerRatio <= POWER_RATIOS.certain) return 'certain';
    if (powerRatio <= Math.min(PROBABLE_POWER_RATIO, PROBABLE_POWER_TO_CURRENT_RATIO * currentRatio)) return 'probable';
    return powerRatio <= POWER_RATIOS.possible ? 'possible' : 'none';
  }
  // A baseline above the rated current, as in star before the changeover, is not the normal load.
  const loadRatio = Math.max(currentRatio, currentPu || 0);
  if (loadRatio > CURRENT_RATIOS.possible) return 'none';
  if (loadRatio <= CURRENT_RATIOS.certain) return 'certain';
  return loadRatio <= CURRENT_RATIOS.probable || currentPu <= LIGHT_LOAD_CURRENT_PU ? 'probable' : 'possible';
}

/** A dry run settles at a level; a soft stop only passes through that level on its way to zero. */
function isSoftStop({ run }: RuleContext, episode: readonly Segment[]): boolean {
  if (getSpanS(episode) < run.decayS) return true;
  const thirdLength = Math.ceil(episode.length / 3);
  const middleA = summarizePoints(episode.slice(-2 * thirdLength, -thirdLength)).meanCurrentA;
  return summarizePoints(episode.slice(-thirdLength)).meanCurrentA < SOFT_STOP_RATIO * middleA;
}

/** With no rated current and no power, the end of a star-delta or soft start has the signature of a dry run. */
function mayBeEndOfStart({ run, start, baseline }: RuleContext, episode: readonly Segment[]): boolean {
  if (start.state === 'completed' || Number.isFinite(run.ratedCurrentA) || Number.isFinite(baseline.powerFactor)) {
    return false;
  }
  const onsetS = getInterval(episode).startS - getInterval(run.segments).startS;
  if (getSpanS(episode) > MAX_DRY_RUN_DELAY_S) return onsetS < MAX_HEAVY_START_S;
  const isDeepDrop = summarizePoints(episode).meanCurrentA < MAX_DELTA_TO_STAR_RATIO * baseline.meanCurrentA;
  return onsetS < (isDeepDrop ? MAX_STAR_S : MAX_SHORT_START_S);
}

/** The power, or without it the current, falls and stays low. */
export function detectDryRun(context: RuleContext): RuleResult {
  const { run, start, baseline } = context;
  const episode = findEpisode(
    start.running,
    DRY_RUN_PERSISTENCE,
    (segment) => classifyLoadDrop(context, segment) !== 'none',
  );
  if (!episode) return null;
  const finding = reportFault('dry_run', context, episode);
  if (run.endsInTrip) return finding;
  if (isSoftStop(context, episode)) return null;

  const drop = classifyLoadDrop(context, finding.evidence.during);
  const isConfirmed = endsInShutdown(context, episode) && getSpanS(episode) >= MIN_PROBABLE_DROP_S;
  const isDry = drop === 'certain' || (drop === 'probable' && isConfirmed);
  // A motor with a low power factor was still starting or barely loaded, so its pump was not moving water.
  const isBaselineDoubtful = baseline.powerFactor < LOW_POWER_FACTOR || mayBeEndOfStart(context, episode);
  return isDry && !isBaselineDoubtful ? finding : reportInconclusive('load_drop', context, episode);
}

/** A pump that is dry from its start looks like a healthy unloaded motor, so only a trip makes it suspect. */
export function detectLightLoad(context: RuleContext): RuleResult {
  const { run, start } = context;
  return run.endsInTrip && classifyLoad(context) === 'light'
    ? reportInconclusive('light_load', context, start.running)
    : null;
}
