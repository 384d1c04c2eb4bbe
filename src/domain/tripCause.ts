import type { ReportedEnum } from './enumValue';

export const TRIP_CAUSE_LABELS = {
  overload: 'Overload',
  jam: 'Jam',
  long_start: 'Long start',
  dry_run: 'Dry run',
  phase_loss: 'Phase loss',
  current_unbalance: 'Current unbalance',
  undervoltage: 'Undervoltage',
  overvoltage: 'Overvoltage',
  phase_sequence: 'Phase sequence',
  earth_fault: 'Earth fault',
  short_circuit: 'Short circuit',
  too_many_starts: 'Too many starts',
  tank_low: 'Tank low',
} as const;

export type KnownTripCause = keyof typeof TRIP_CAUSE_LABELS;

/** The cause of a trip or of an active alarm, as the device reports it. */
export type TripCause = ReportedEnum<KnownTripCause>;
