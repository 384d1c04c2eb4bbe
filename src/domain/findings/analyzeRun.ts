import { detectDryRun, detectLightLoad } from './dryRunRules';
import type { Finding, HealthyFinding } from './finding';
import { summarizePoints } from './operatingPoint';
import { detectOverload } from './overloadRules';
import { detectCutOffPhaseLoss, detectOpenSilentPhase, detectPhaseLoss, detectUnbalance } from './phaseRules';
import { collectEvidence, continuesTo, type RuleContext } from './rule';
import type { Run } from './runs';
import { getInterval, sumDurationS, takeLeading } from './segments';
import { detectJam, detectLongStart, detectSurge, detectUnbalancedInrush } from './stallRules';
import { analyzeStart } from './start';
import { detectVoltageFault } from './voltageRules';

/** The baseline is this fraction of the running time, and at most `MAX_BASELINE_S`. */
const BASELINE_RATIO = 0.12;
const MAX_BASELINE_S = 30;

/** A cause precedes its effects: a lost phase unbalances the currents, and a low voltage overloads or stalls the motor. */
const RULES = [
  detectPhaseLoss,
  detectOpenSilentPhase,
  detectUnbalancedInrush,
  detectLongStart,
  detectUnbalance,
  detectVoltageFault,
  detectJam,
  detectSurge,
  detectOverload,
  detectDryRun,
  detectLightLoad,
  detectCutOffPhaseLoss,
];

function getActivity({ run, start }: RuleContext): HealthyFinding['activity'] {
  if (start.state === 'stalled') return 'starting';
  if (run.followsStop || start.state === 'completed') return run.endsInStop ? 'start_and_stop' : 'start';
  return run.endsInStop ? 'stop' : 'running';
}

function reportHealthy(context: RuleContext): HealthyFinding {
  const { run, start } = context;
  return {
    cause: 'none',
    phase: null,
    interval: null,
    activity: getActivity(context),
    silentPhase: run.silentPhase,
    evidence: collectEvidence(context, start.running.length > 0 ? start.running : run.segments),
  };
}

/** Applies the rules to `run`. A fault that lasts to the end of the run takes precedence over a recovered one. */
export function analyzeRun(run: Run): Finding {
  const start = analyzeStart(run);
  const baselineS = Math.min(MAX_BASELINE_S, BASELINE_RATIO * sumDurationS(start.running));
  const context = { run, start, baseline: summarizePoints(takeLeading(start.running, baselineS)) };

  const findings = RULES.map((applyRule) => applyRule(context)).filter((finding) => finding !== null);
  const { endS } = getInterval(run.segments);
  // A failed sensor invalidates the rules after it.
  const isDecisive = (finding: Finding): boolean =>
    finding.cause === 'inconclusive'
      ? finding.reason === 'sensor_conflict'
      : finding.interval !== null && continuesTo(finding.interval, endS);
  return findings.find(isDecisive) ?? findings[0] ?? reportHealthy(context);
}
