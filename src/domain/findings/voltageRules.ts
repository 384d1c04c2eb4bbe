import { summarizePoints } from './operatingPoint';
import {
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
/** Below this fraction the supply is off, or the voltage is measured after the contactor. */
const DEAD_VOLTAGE_RATIO = 0.3;
/** The motor's own running current does not pull the voltage below this fraction of its idle value. */
const MIN_RUNNING_TO_IDLE_RATIO = 0.9;
const UNDERVOLTAGE_PERSISTENCE: Persistence = { finalS: 0.5, finalSampleCount: 2, recoveredS: 10 };
const OVERVOLTAGE_PERSISTENCE: Persistence = { finalS: 0.25, finalSampleCount: 2, recoveredS: 10 };
/** A low voltage raises the current by at most this margin over the inverse square of the voltage ratio. */
const CURRENT_RISE_MARGIN = 1.15;
const ONSET_DURATION_S = 0.3;
/** A motor cannot draw balanced currents from voltages this unbalanced, so a voltage input has failed. */
const MAX_VOLTAGE_UNBALANCE_PCT = 20;

/** Steady voltages that are more than 10% from each of 120, 127, 220, 230, 240, 277 and 347 V, and well below 208 V. */
const NONSTANDARD_BANDS = [
  { minV: 150, maxV: 195, nominalV: 230 },
  { minV: 305, maxV: 312, nominalV: 277 },
] as const;

/** Returns the voltage that is normal for this supply. A recording does not state its nominal voltage. */
function getReferenceVoltageV({ run, baseline }: RuleContext): number {
  const initialV = baseline.meanVoltageV;
  const band = NONSTANDARD_BANDS.find(({ minV, maxV }) => initialV >= minV && initialV <= maxV);
  if (band) return band.nominalV;
  const idleRatio = initialV / run.idleVoltageV;
  const hasChangedSinceIdle =
    idleRatio < MIN_RUNNING_TO_IDLE_RATIO || (idleRatio > OVERVOLTAGE_RATIO && idleRatio < 1 / DEAD_VOLTAGE_RATIO);
  return run.followsStop && hasChangedSinceIdle ? run.idleVoltageV : initialV;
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

/** The voltage moves, and the motor's own current does not explain it. */
export function detectVoltageFault(context: RuleContext): RuleResult {
  const { start, baseline } = context;
  const referenceV = getReferenceVoltageV(context);
  const found = findVoltageEpisode(start.running, referenceV);
  if (!found) return null;

  if (summarizePoints(found.episode).voltageUnbalancePct > MAX_VOLTAGE_UNBALANCE_PCT) {
    return reportInconclusive('sensor_conflict', context, found.episode);
  }
  const onset = summarizePoints(takeLeading(found.episode, ONSET_DURATION_S));
  const voltageRatio = onset.meanVoltageV / referenceV;
  const currentRatio = onset.meanCurrentA / baseline.meanCurrentA;
  const isEffectOfLoad = voltageRatio < 1 && currentRatio > CURRENT_RISE_MARGIN / voltageRatio ** 2;
  return isEffectOfLoad ? null : reportFault(found.cause, context, found.episode);
}
