import { getEnumLabel } from '@/domain/enumValue';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import type { TripHeader } from '@/domain/tripRecord';
import { formatDayLabel, formatTimeWithSeconds } from '@/ui/formatTime';

export function getCauseLabel({ cause }: TripHeader): string {
  return getEnumLabel(TRIP_CAUSE_LABELS, cause);
}

/** Returns "Today 02:14:36". */
export function formatTripTime({ at }: TripHeader, nowMs: number): string {
  return `${formatDayLabel(at, nowMs)} ${formatTimeWithSeconds(at)}`;
}
