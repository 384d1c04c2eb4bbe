import { createTimestamp } from '@/domain/timestamp';
import type { PendingStart } from '@/session/sessionState';
import { formatTimeWithSeconds } from '@/ui/formatTime';

export const PENDING_START_LABELS: Record<PendingStart['kind'], string> = {
  delayed_start: 'Start',
  automatic_restart: 'Automatic restart',
};

/** Returns, for example, "Start expected at 09:41:07", or "Start was due at 09:41:07" when `isOverdue`. */
export function describeExpectedStart({ kind, expectedAtMs }: PendingStart, isOverdue: boolean): string {
  const label = PENDING_START_LABELS[kind];
  if (expectedAtMs === null) return `${label} scheduled`;
  return `${label} ${isOverdue ? 'was due' : 'expected'} at ${formatTimeWithSeconds(createTimestamp(expectedAtMs))}`;
}
