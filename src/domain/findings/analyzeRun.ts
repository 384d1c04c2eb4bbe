import { detectDryRun, detectLightLoad } from './dryRunRules';
import type { Finding, HealthyFinding } from './finding';
import { summarizePoints, type OperatingPoint } from './operatingPoint';
import { detectOverload } from './overloadRules';
import { detectCutOffPhaseLoss, detectOpenSilentPhase, detectPhaseLoss, detectUnbalance } from './phaseRules';
import { collectEvidence, continuesTo, reportInconclusive, type RuleContext, type RuleResult } from './rule';
import type { Run } from './runs';
import { getInterval, getSpanS, sumDurationS, takeLeading } from './segments';
import { detectJam, detectLongStart, detectSurge, detectUnbalancedInrush } from './stallRules';
import { analyzeStart, type Start } from './start';
import { detectVoltageFault } from './voltageRules';

/** The baseline is this fraction of the running time, but no more than the longer of the two limits. */
const BASELINE_RATIO = 0.12;
const BASELINE_LIMIT = { durationS: 4, segmentCount: 5 };

/** A fault recorder keeps less than this before its trigger, which also fires on a normal stop, and records the stop. */
const MIN_PRE_TRIP_S = 2.5;

/** A trip is not a normal stop, so with no change before it the fault is older than the recording, or invisible in it. */
function detectUnexplainedTrip(context: RuleContext): RuleResult {
  const { run, start } = context;
  const isUnexplained = run.endsInTrip && (!run.endsInStop || getSpanS(start.running) >= MIN_PRE_TRIP_S);
  return isUnexplained ? reportInconclusive('unexplained_trip', context, start.running) : null;
}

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
  detectUnexplainedTrip,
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

function measureBaseline({ running }: Start): OperatingPoint {
  const limitS = Math.max(BASELINE_LIMIT.durationS, getSpanS(running.slice(0, BASELINE_LIMIT.segmentCount)));
  return summarizePoints(takeLeading(running, Math.min(limitS, BASELINE_RATIO * sumDurationS(running))));
}

/** Applies the rules to `run`. A fault that lasts to the end of the run takes precedence over a recovered one. */
export function analyzeRun(run: Run): Finding {
  const start = analyzeStart(run);
  const context = { run, start, baseline: measureBaseline(start) };

  const findings = RULES.map((applyRule) => applyRule(context)).filter((finding) => finding !== null);
  const { endS } = getInterval(run.segments);
  // A failed sensor invalidates the rules after it.
  const isDecisive = (finding: Finding): boolean =>
    finding.cause === 'inconclusive'
      ? finding.reason === 'sensor_conflict'
      : finding.interval !== null && continuesTo(finding.interval, endS);
  return findings.find(isDecisive) ?? findings[0] ?? reportHealthy(context);
}
