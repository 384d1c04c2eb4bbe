import { createTimestamp } from '@/domain/timestamp';
import type { PendingStart } from '@/session/sessionState';
import { formatTimeWithSeconds } from '@/ui/formatTime';

export const PENDING_START_LABELS: Record<PendingStart['kind'], string> = {
  delayed_start: 'Start',
  automatic_restart: 'Automatic restart',
};

/** Returns, for example, "Start expected at 09:41:07". */
export function describeExpectedStart({ kind, expectedAtMs }: PendingStart): string {
  const label = PENDING_START_LABELS[kind];
  if (expectedAtMs === null) return `${label} scheduled`;
  return `${label} expected at ${formatTimeWithSeconds(createTimestamp(expectedAtMs))}`;
}
