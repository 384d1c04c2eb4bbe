import type { Evidence, FaultFinding, Finding, HealthyFinding, InconclusiveFinding } from '@/domain/findings/finding';
import { averageOtherPhases, PHASES, type OperatingPoint } from '@/domain/findings/operatingPoint';
import type { Phase } from '@/domain/measurement';
import { formatNumber, formatPercent } from '@/ui/formatNumber';

import { formatCurrent, formatFaultDuration, formatPower, formatVoltage } from './formatEvidence';

interface FindingText {
  title: string;
  summary: string;
}

export const NO_FAULT_BEFORE_TRIP =
  'The recorded values look normal. The cause may lie before the recording, or in a setting.';

/** Above this voltage unbalance, the supply explains a current unbalance. */
const SUPPLY_UNBALANCE_PCT = 1.5;

/** Returns "rose from 12.0 A to 19.5 A", or "was 19.5 A" when there is no different earlier value. */
function describeChange(
  { before, during }: Evidence,
  getValue: (point: OperatingPoint) => number,
  format: (value: number) => string,
): string {
  const [from, to] = [before ? getValue(before) : NaN, getValue(during)];
  if (Number.isNaN(from) || format(from) === format(to)) return `was ${format(to)}`;
  return `${to > from ? 'rose' : 'fell'} from ${format(from)} to ${format(to)}`;
}

function describeCurrent(evidence: Evidence): string {
  const change = describeChange(evidence, (point) => point.meanCurrentA, formatCurrent);
  const percent = (100 * evidence.during.meanCurrentA) / (evidence.ratedCurrentA ?? NaN);
  return `The current ${change}${Number.isFinite(percent) ? `, ${formatPercent(percent)} of rated` : ''}.`;
}

function describePowerFactor(evidence: Evidence): string {
  if (!Number.isFinite(evidence.during.powerFactor)) return '';
  const change = describeChange(
    evidence,
    (point) => point.powerFactor,
    (value) => formatNumber(value, 2),
  );
  return ` The power factor ${change}.`;
}

function describePhaseLoss(evidence: Evidence, phase: Phase): string {
  const open = describeChange(evidence, (point) => point.currentsA[phase], formatCurrent);
  const openText = Number.isNaN(evidence.during.currentsA[phase]) ? 'stayed near zero' : open;
  const othersA = averageOtherPhases(evidence.during.currentsA, phase);
  return `I${phase} ${openText} while the other two phases were ${Number.isFinite(othersA) ? 'at ' : ''}${formatCurrent(othersA)}.`;
}

function describeUnbalance({ during }: Evidence): string {
  const currents = PHASES.map((phase) => `I${phase}\u00A0${formatCurrent(during.currentsA[phase])}`).join(', ');
  if (Number.isNaN(during.voltageUnbalancePct)) return `${currents}.`;
  const source = during.voltageUnbalancePct > SUPPLY_UNBALANCE_PCT ? 'the supply' : 'the motor or its cable';
  return `${currents}. The voltage unbalance was ${formatPercent(during.voltageUnbalancePct, 1)}, so suspect ${source}.`;
}

function describeDryRun(evidence: Evidence): string {
  if (Number.isNaN(evidence.during.activePowerW)) return `${describeCurrent(evidence)} The motor lost its load.`;
  const power = describeChange(evidence, (point) => point.activePowerW, formatPower);
  return `The power ${power}. ${describeCurrent(evidence)}`;
}

function describeFault({ cause, phase, interval, evidence }: FaultFinding): FindingText {
  const duration = formatFaultDuration(interval.endS - interval.startS);
  switch (cause) {
    case 'phase_loss':
      return {
        title: `Phase ${phase} was open for ${duration}`,
        summary: phase ? describePhaseLoss(evidence, phase) : '',
      };
    case 'unbalance':
      return {
        title: `Currents were ${formatPercent(evidence.during.currentUnbalancePct)} unbalanced for ${duration}`,
        summary: describeUnbalance(evidence),
      };
    case 'overload': {
      const caveat =
        evidence.ratedCurrentA === null ? ' The rated current is not recorded: compare with the nameplate.' : '';
      return { title: `The motor was overloaded for ${duration}`, summary: describeCurrent(evidence) + caveat };
    }
    case 'jam':
      return {
        title: `The motor was jammed for ${duration}`,
        summary: describeCurrent(evidence) + describePowerFactor(evidence),
      };
    case 'long_start':
      return {
        title: `The start did not finish in ${duration}`,
        summary: `${describeCurrent(evidence)} It never fell to a running level.`,
      };
    case 'dry_run':
      return { title: `The pump ran dry for ${duration}`, summary: describeDryRun(evidence) };
    case 'undervoltage':
    case 'overvoltage': {
      const voltage = describeChange(evidence, (point) => point.meanVoltageV, formatVoltage);
      return {
        title: `The voltage was ${cause === 'undervoltage' ? 'low' : 'high'} for ${duration}`,
        summary: `The voltage ${voltage}. ${describeCurrent(evidence)}`,
      };
    }
  }
}

const ACTIVITY_TEXTS: Record<HealthyFinding['activity'], string> = {
  running: 'Steady running at',
  starting: 'The recording ends during a start, at',
  start: 'A normal start, then running at',
  stop: 'A normal stop after running at',
  start_and_stop: 'A normal start and stop, running at',
};

function describeHealthy({ activity, silentPhase, evidence }: HealthyFinding): FindingText {
  const sentences = [`${ACTIVITY_TEXTS[activity]} ${formatCurrent(evidence.during.meanCurrentA)}.`];
  if (silentPhase) sentences.push(`I${silentPhase} reads zero throughout, probably for lack of a current transformer.`);
  else if (evidence.ratedCurrentA === null)
    sentences.push('With no rated current, a constant overload cannot be seen.');
  return { title: 'No motor fault found', summary: sentences.join(' ') };
}

function explainInconclusive({ reason, evidence }: InconclusiveFinding): string {
  const current = evidence ? `${describeCurrent(evidence)} ` : '';
  switch (reason) {
    case 'too_few_samples':
      return 'The recording is too short to analyse.';
    case 'no_current':
      return 'The recording shows no motor current.';
    case 'silent_phase':
      return 'One current reads zero throughout. The phase is either open or has no current transformer.';
    case 'sensor_conflict':
      return 'One channel dropped while the others did not react, which points to its sensor and not to the motor.';
    case 'brief_surge':
      return 'The current surged, but too briefly, too high or too unevenly for a stalled motor. It may be a short circuit.';
    case 'incomplete_start':
      return `${current}The recording does not show whether the motor reached full speed.`;
    case 'stall_without_onset':
      return `${current}The recording begins at this current, so it could be a jam or a start.`;
    case 'load_rise':
      return `${current}With no rated current, this could be an overload or a normal change of load.`;
    case 'load_drop':
      return `${current}This could be a dry run or a normal change of load.`;
    case 'light_load':
      return `${current}A pump that is dry from the start looks the same as an unloaded motor.`;
    case 'unexplained_trip':
      return current + NO_FAULT_BEFORE_TRIP;
    case 'voltage_change': {
      const voltage = evidence ? describeChange(evidence, (point) => point.meanVoltageV, formatVoltage) : 'changed';
      return `The voltage ${voltage}. This may still be within the supply’s tolerance.`;
    }
  }
}

/** Returns what the samples show, without regard to the device's cause. */
export function getFindingText(finding: Finding): FindingText {
  if (finding.cause === 'none') return describeHealthy(finding);
  if (finding.cause === 'inconclusive') return { title: 'No clear cause', summary: explainInconclusive(finding) };
  return describeFault(finding);
}
