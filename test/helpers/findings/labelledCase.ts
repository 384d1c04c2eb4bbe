import type { Phase } from '@/domain/measurement';
import type { Recording } from '@/domain/recording';

/** A generated recording, labelled with the event that was simulated. */
export interface LabelledCase {
  recording: Recording;
  expectedCause: string;
  /** The open phase of a phase loss, otherwise null. */
  expectedPhase: Phase | null;
  /** True when the samples do not determine the cause, so that `inconclusive` is a correct finding too. */
  isAmbiguous: boolean;
}
