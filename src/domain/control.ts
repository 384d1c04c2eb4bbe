export const CONTROL_ACTION_LABELS = {
  start: 'Start',
  start_with_delay: 'Start with delay',
  stop: 'Stop',
  block: 'Block',
  unblock: 'Unblock',
  reset_trip: 'Reset trip',
} as const;

export type ControlAction = keyof typeof CONTROL_ACTION_LABELS;

export type ControlCommand =
  { action: 'start_with_delay'; delayS: number } | { action: Exclude<ControlAction, 'start_with_delay'> };

/** Returns true for Stop and Block. Every other action can start the motor. */
export function isStopAction(action: ControlAction): boolean {
  return action === 'stop' || action === 'block';
}
