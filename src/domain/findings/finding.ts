import type { Phase } from '../measurement';

export type FindingCause =
  | 'phase_loss'
  | 'unbalance'
  | 'overload'
  | 'jam'
  | 'long_start'
  | 'dry_run'
  | 'undervoltage'
  | 'overvoltage'
  | 'none'
  | 'inconclusive';

/** The result of trip analysis. */
export interface Finding {
  cause: FindingCause;
  phase: Phase | null;
  /** From the onset of the fault to its end, in the recording's time. Null for `none` and `inconclusive`. */
  interval: { startS: number; endS: number } | null;
}
