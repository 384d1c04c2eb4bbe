import type { Phase } from '../measurement';
import type { OperatingPoint } from './operatingPoint';

export type FaultCause =
  'phase_loss' | 'unbalance' | 'overload' | 'jam' | 'long_start' | 'dry_run' | 'undervoltage' | 'overvoltage';

export type InconclusiveReason =
  | 'too_few_samples'
  | 'no_current'
  | 'silent_phase'
  | 'sensor_conflict'
  | 'brief_surge'
  | 'incomplete_start'
  | 'stall_without_onset'
  | 'load_rise'
  | 'load_drop'
  | 'light_load'
  | 'voltage_change'
  | 'unexplained_trip';

/** The measurements behind a finding. */
export interface Evidence {
  /** Normal running before the onset; null when the recording has none. */
  before: OperatingPoint | null;
  during: OperatingPoint;
  ratedCurrentA: number | null;
}

export interface FaultFinding {
  cause: FaultCause;
  /** The open phase of a phase loss. Null otherwise: RMS values do not locate the source of an unbalance. */
  phase: Phase | null;
  /** From the onset of the fault to its end, in the recording's time. */
  interval: { startS: number; endS: number };
  evidence: Evidence;
}

export interface HealthyFinding {
  cause: 'none';
  phase: null;
  interval: null;
  /** `starting` means that the recording ends in the first seconds of a start. */
  activity: 'running' | 'starting' | 'start' | 'stop' | 'start_and_stop';
  /** A phase that reads zero throughout, and is taken to have no current transformer. */
  silentPhase: Phase | null;
  evidence: Evidence;
}

export interface InconclusiveFinding {
  cause: 'inconclusive';
  phase: null;
  interval: null;
  reason: InconclusiveReason;
  evidence: Evidence | null;
}

/** The result of trip analysis. */
export type Finding = FaultFinding | HealthyFinding | InconclusiveFinding;

export function createInconclusiveFinding(reason: InconclusiveReason, evidence: Evidence | null): InconclusiveFinding {
  return { cause: 'inconclusive', phase: null, interval: null, reason, evidence };
}
