import type { Phase } from '../measurement';
import {
  averageOtherPhases,
  mapPhases,
  PHASES,
  summarizePoints,
  type OperatingPoint,
  type PhaseValues,
} from './operatingPoint';
import {
  classifyLoad,
  findEpisode,
  reportFault,
  reportInconclusive,
  type Persistence,
  type RuleContext,
  type RuleResult,
} from './rule';
import type { Run } from './runs';
import { getSpanS, sumDurationS } from './segments';
import { isFailedStart, isStalled } from './stallRules';

/** An open phase carries less than this fraction of the other two, allowing for offset and back-feed. */
const OPEN_PHASE_RATIO = 0.3;
/** The two remaining phases carry one current in series, so the lower is at least this fraction of the higher. */
const SERIES_CURRENT_RATIO = 0.6;
/** An open phase falls below this fraction of its previous current; the sound phase of a short circuit does not. */
const OPEN_PHASE_FALL_RATIO = 0.6;
/** When the other two currents rise by less than this, the sensor failed and not the phase. */
const MIN_REMAINING_RISE_RATIO = 1.12;
const PRECEDING_SEGMENT_COUNT = 8;
const PHASE_LOSS_PERSISTENCE: Persistence = { finalS: 0.25, finalSampleCount: 1, recoveredS: 1 };
/** Longer than the few cycles by which the poles of a contactor open apart. */
const CUT_OFF_PHASE_LOSS_PERSISTENCE: Persistence = { finalS: 0.1, finalSampleCount: 3, recoveredS: Infinity };

/** Signs that a phase which reads zero throughout is open: its voltage differs, or the other two are overloaded. */
const OPEN_PHASE_VOLTAGE_DEVIATION = 0.04;
const SINGLE_PHASING_CURRENT_PU = 1.12;
/** A voltage that sags to this fraction during a start, equally with the others, suggests that its phase conducts. */
const CONDUCTING_SAG_RATIO = 0.95;
const EQUAL_VOLTAGE_DEVIATION = 0.01;
/** A difference in sag above the resolution of a voltage input, as a fraction of the idle voltage. */
const MIN_SAG_DIFFERENCE = 0.015;
/** An open phase sags by less than this fraction of the sag of the other two. */
const MAX_OPEN_PHASE_SAG_RATIO = 1 / 3;
const MIN_TWO_PHASE_START_S = 1.5;
/** When the voltages confirm the open phase, it is enough to outlast a short circuit between two phases. */
const MIN_CONFIRMED_TWO_PHASE_START_S = 0.75;
const MIN_SINGLE_PHASING_S = 0.25;

/** A healthy unloaded motor shows up to 9%, and sensor gain adds to it. */
const UNBALANCE_PCT_BY_LOAD = { loaded: 10, unknown: 12.5, light: 15 } as const;
/** A lower unbalance is a fault when it is `UNBALANCE_RISE_PCT` points above the baseline. */
const MIN_RISEN_UNBALANCE_PCT = 8;
const UNBALANCE_RISE_PCT = 5;
const UNBALANCE_PERSISTENCE: Persistence = { finalS: 0.8, finalSampleCount: 3, recoveredS: 10 };

function isPhaseOpen({ currentsA }: OperatingPoint, phase: Phase): boolean {
  const othersA = PHASES.filter((other) => other !== phase).map((other) => currentsA[other]);
  const [lowerA, higherA] = [Math.min(...othersA), Math.max(...othersA)];
  return currentsA[phase] < OPEN_PHASE_RATIO * lowerA && lowerA >= SERIES_CURRENT_RATIO * higherA;
}

function detectLossOfPhase(context: RuleContext, phase: Phase): RuleResult {
  const { run, start } = context;
  const episode = findEpisode(run.segments, PHASE_LOSS_PERSISTENCE, (segment) => isPhaseOpen(segment, phase));
  if (!episode) return null;
  const finding = { ...reportFault('phase_loss', context, episode), phase };
  const preceding = start.running.filter(({ startS }) => startS < finding.interval.startS);
  if (preceding.length === 0) return start.state !== 'stalled' || isFailedStart(run) ? finding : null;

  // The baseline precedes a gradual onset, and the last segments follow a change of load.
  const references = [context.baseline, summarizePoints(preceding.slice(-PRECEDING_SEGMENT_COUNT))];
  const { currentsA } = finding.evidence.during;
  const hasFallen = references.some((before) => currentsA[phase] < OPEN_PHASE_FALL_RATIO * before.currentsA[phase]);
  const hasRisen = references.some(
    (before) =>
      averageOtherPhases(currentsA, phase) >= MIN_REMAINING_RISE_RATIO * averageOtherPhases(before.currentsA, phase),
  );
  if (!hasFallen) return reportInconclusive('brief_surge', context, episode);
  return hasRisen ? finding : reportInconclusive('sensor_conflict', context, episode);
}

/** One current falls to near zero while the other two rise. */
export function detectPhaseLoss(context: RuleContext): RuleResult {
  return PHASES.map((phase) => detectLossOfPhase(context, phase)).find((result) => result !== null) ?? null;
}

/** The recording ends with a phase open for too short a time to call it a phase loss, or the motor healthy. */
export function detectCutOffPhaseLoss(context: RuleContext): RuleResult {
  const { run } = context;
  const hasOpenPhase = (point: OperatingPoint): boolean => PHASES.some((phase) => isPhaseOpen(point, phase));
  const episode = run.endsInStop ? null : findEpisode(run.segments, CUT_OFF_PHASE_LOSS_PERSISTENCE, hasOpenPhase);
  return episode && reportInconclusive('too_few_samples', context, episode);
}

/** A phase that carries no current keeps its idle voltage while the other two sag. Sensor gain cancels in each ratio. */
function hasTwoPhaseSag({ idleVoltagesV }: Run, voltagesV: PhaseValues, phase: Phase): boolean {
  const sags = mapPhases((each) => 1 - voltagesV[each] / idleVoltagesV[each]);
  const othersSag = averageOtherPhases(sags, phase);
  return othersSag - sags[phase] >= MIN_SAG_DIFFERENCE && sags[phase] < MAX_OPEN_PHASE_SAG_RATIO * othersSag;
}

/** A phase that reads zero throughout is open only if something else shows it; it may have no current transformer. */
export function detectOpenSilentPhase(context: RuleContext): RuleResult {
  const { run, start, baseline } = context;
  const phase = run.silentPhase;
  // A three-phase motor cannot start on two phases.
  if (!phase || start.state === 'completed' || sumDurationS(run.segments) < MIN_SINGLE_PHASING_S) return null;
  const finding = { ...reportFault('phase_loss', context, run.segments), phase };
  const { voltagesV } = finding.evidence.during;
  const voltageDeviation = Math.abs(voltagesV[phase] / averageOtherPhases(voltagesV, phase) - 1);
  const hasOpenPhaseVoltage = voltageDeviation >= OPEN_PHASE_VOLTAGE_DEVIATION || hasTwoPhaseSag(run, voltagesV, phase);

  if (start.state === 'stalled' || (start.state === 'unclear' && run.endsInTrip)) {
    const minSpanS = hasOpenPhaseVoltage ? MIN_CONFIRMED_TWO_PHASE_START_S : MIN_TWO_PHASE_START_S;
    if (getSpanS(run.segments) < minSpanS && !isFailedStart(run)) return null;
    const isConducting =
      voltageDeviation < EQUAL_VOLTAGE_DEVIATION && voltagesV[phase] <= CONDUCTING_SAG_RATIO * run.idleVoltagesV[phase];
    const isOpen = hasOpenPhaseVoltage || (isFailedStart(run) && !isConducting);
    return isOpen ? finding : reportInconclusive('silent_phase', context, run.segments);
  }
  const currentPu = baseline.meanCurrentA / run.ratedCurrentA;
  if (hasOpenPhaseVoltage || currentPu >= SINGLE_PHASING_CURRENT_PU) return finding;
  const isUnverifiable = Number.isNaN(voltageDeviation) && Number.isNaN(currentPu);
  return isUnverifiable || run.endsInTrip ? reportInconclusive('silent_phase', context, run.segments) : null;
}

/** The currents diverge and stay apart. */
export function detectUnbalance(context: RuleContext): RuleResult {
  const { start, baseline } = context;
  const initialPct = Math.min(baseline.currentUnbalancePct, summarizePoints(start.running).currentUnbalancePct);
  const isInitiallyUnbalanced = initialPct >= UNBALANCE_PCT_BY_LOAD[classifyLoad(context)];
  const limitPct = Math.max(MIN_RISEN_UNBALANCE_PCT, isInitiallyUnbalanced ? 0 : initialPct + UNBALANCE_RISE_PCT);

  const episode = findEpisode(start.running, UNBALANCE_PERSISTENCE, (segment) => {
    // The same difference in amperes is a larger percentage of a lower current, as in a dry run.
    const loadRatio = Math.min(1, segment.meanCurrentA / baseline.meanCurrentA);
    return segment.currentUnbalancePct * loadRatio >= limitPct && !isStalled(context, segment);
  });
  return episode && reportFault('unbalance', context, episode);
}
