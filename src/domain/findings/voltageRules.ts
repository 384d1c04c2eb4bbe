import { summarizePoints } from './operatingPoint';
import {
  endsInShutdown,
  findEpisode,
  reportFault,
  reportInconclusive,
  type Persistence,
  type RuleContext,
  type RuleResult,
} from './rule';
import { getInterval, takeLeading, type Segment } from './segments';

/** Fractions of the reference voltage. */
const UNDERVOLTAGE_RATIO = 0.93;
const OVERVOLTAGE_RATIO = 1.065;
/** A change within these fractions can stay inside the supply's tolerance, so it is a fault only before a shutdown. */
const MIN_TOLERATED_RATIO = 0.89;
const MAX_TOLERATED_RATIO = 1.085;
/** Below this fraction the supply is off, or the voltage is measured after the contactor. */
const DEAD_VOLTAGE_RATIO = 0.3;
/** The motor's own running current does not pull the voltage below this fraction of its idle value. */
const MIN_RUNNING_TO_IDLE_RATIO = 0.9;
const UNDERVOLTAGE_PERSISTENCE: Persistence = { finalS: 0.5, finalSampleCount: 2, recoveredS: 10 };
const OVERVOLTAGE_PERSISTENCE: Persistence = { finalS: 0.25, finalSampleCount: 2, recoveredS: 10 };
/** A change of voltage moves the current by at most this margin beyond the inverse square of the voltage ratio. */
const CURRENT_CHANGE_MARGIN = 1.15;
const ONSET_DURATION_S = 0.3;
/** A motor cannot draw balanced currents from voltages this unbalanced, so a voltage input has failed. */
const MAX_VOLTAGE_UNBALANCE_PCT = 20;

/** Steady voltages that are too high for a 127 V supply and too low for a 208 V supply. */
const NONSTANDARD_BAND = { minV: 150, maxV: 190, nominalV: 230 };

/** Returns the voltage that is normal for this supply. A recording does not state its nominal voltage. */
function getReferenceVoltageV({ run, baseline }: RuleContext): number {
  const initialV = baseline.meanVoltageV;
  if (initialV >= NONSTANDARD_BAND.minV && initialV <= NONSTANDARD_BAND.maxV) return NONSTANDARD_BAND.nominalV;
  const idleRatio = initialV / run.preStartVoltageV;
  const hasChangedSinceIdle =
    idleRatio < MIN_RUNNING_TO_IDLE_RATIO || (idleRatio > OVERVOLTAGE_RATIO && idleRatio < 1 / DEAD_VOLTAGE_RATIO);
  return hasChangedSinceIdle ? run.preStartVoltageV : initialV;
}

/** Returns the last undervoltage or overvoltage episode of `segments`, relative to `referenceV`. */
export function findVoltageEpisode(
  segments: readonly Segment[],
  referenceV: number,
): { cause: 'undervoltage' | 'overvoltage'; episode: Segment[] } | null {
  const low = findEpisode(
    segments,
    UNDERVOLTAGE_PERSISTENCE,
    ({ meanVoltageV }) =>
      meanVoltageV <= UNDERVOLTAGE_RATIO * referenceV && meanVoltageV > DEAD_VOLTAGE_RATIO * referenceV,
  );

  const high = findEpisode(
    segments,
    OVERVOLTAGE_PERSISTENCE,
    ({ meanVoltageV }) =>
      meanVoltageV >= OVERVOLTAGE_RATIO * referenceV && meanVoltageV < referenceV / DEAD_VOLTAGE_RATIO,
  );
  if (low && !(high && getInterval(high).endS > getInterval(low).endS)) return { cause: 'undervoltage', episode: low };
  return high && { cause: 'overvoltage', episode: high };
}

/** Returns true when the current at the onset of `episode` changed too much to be an effect of the voltage. */
function isEffectOfLoad({ baseline }: RuleContext, episode: readonly Segment[], referenceV: number): boolean {
  const onset = summarizePoints(takeLeading(episode, ONSET_DURATION_S));
  const voltageRatio = onset.meanVoltageV / referenceV;
  const unexplainedRatio = (onset.meanCurrentA / baseline.meanCurrentA) * voltageRatio ** 2;
  return voltageRatio < 1 ? unexplainedRatio > CURRENT_CHANGE_MARGIN : unexplainedRatio < 1 / CURRENT_CHANGE_MARGIN;
}

/** The voltage moves, and the motor's own current does not explain it. */
export function detectVoltageFault(context: RuleContext): RuleResult {
  const referenceV = getReferenceVoltageV(context);
  const found = findVoltageEpisode(context.start.running, referenceV);
  if (!found) return null;

  const { cause, episode } = found;
  if (summarizePoints(episode).voltageUnbalancePct > MAX_VOLTAGE_UNBALANCE_PCT) {
    return reportInconclusive('sensor_conflict', context, episode);
  }
  if (isEffectOfLoad(context, episode, referenceV)) return null;
  const finding = reportFault(cause, context, episode);
  const voltageRatio = finding.evidence.during.meanVoltageV / referenceV;
  const isTolerated = voltageRatio > MIN_TOLERATED_RATIO && voltageRatio < MAX_TOLERATED_RATIO;
  return isTolerated && !endsInShutdown(context, episode)
    ? reportInconclusive('voltage_change', context, episode)
    : finding;
}
