import type { ControlCommand } from '@/domain/control';
import type { StatusSnapshot } from '@/domain/status';

import type { PendingStart } from './sessionState';

/** The countdown has a resolution of 1 s, so estimates within this range describe the same start. */
const SAME_START_TOLERANCE_MS = 2000;

/** Returns the start that `command` schedules. Counting from `requestedAtMs` gives a time that is never too late. */
export function predictPendingStart(command: ControlCommand, requestedAtMs: number): PendingStart | null {
  if (command.action !== 'start_with_delay') return null;
  return { kind: 'delayed_start', expectedAtMs: requestedAtMs + command.delayS * 1000, durationS: command.delayS };
}

/** Returns the start that `status` announces. Returns `previous` for the same start, so that its time stays steady. */
export function derivePendingStart(status: StatusSnapshot, previous: PendingStart | null): PendingStart | null {
  const { deviceState, startCountdownS, at } = status;
  const isDelayed = deviceState === 'delayed_start';
  if (startCountdownS === null || startCountdownS === 0) {
    return isDelayed ? (previous ?? { kind: 'delayed_start', expectedAtMs: null, durationS: 0 }) : null;
  }

  const kind = isDelayed ? 'delayed_start' : 'automatic_restart';
  const expectedAtMs = at.epochMs + startCountdownS * 1000;
  const isSameStart =
    previous?.kind === kind &&
    previous.expectedAtMs !== null &&
    Math.abs(previous.expectedAtMs - expectedAtMs) <= SAME_START_TOLERANCE_MS;
  return isSameStart ? previous : { kind, expectedAtMs, durationS: startCountdownS };
}
