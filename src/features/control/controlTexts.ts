import type { ControlAction } from '@/domain/control';

interface ControlText {
  /** What the command does, under its name in the list. */
  summary: string;
  /** The confirmation's title is this, then the device name. */
  questionPrefix: string;
  message?: string;
  warning?: string;
  acceptedTitle: string;
}

export const CONTROL_TEXTS: Record<ControlAction, ControlText> = {
  start: {
    summary: 'Start the motor now',
    questionPrefix: 'Start',
    warning: 'The motor may start at once. Make sure that nobody is working on it.',
    acceptedTitle: 'Start accepted',
  },
  start_with_delay: {
    summary: 'The device counts down, then starts',
    questionPrefix: 'Schedule a start of',
    warning: 'The motor may start when the delay ends, even if this phone is gone.',
    acceptedTitle: 'Start scheduled',
  },
  stop: {
    summary: 'Stop the motor and cancel any scheduled start',
    questionPrefix: 'Stop',
    message: 'This stops the motor and cancels any scheduled start. It is not electrical isolation.',
    acceptedTitle: 'Stop accepted',
  },
  block: {
    summary: 'Stop the motor and refuse every start',
    questionPrefix: 'Block',
    message: 'The device stops the motor and refuses every start until it is unblocked.',
    warning: 'Block is not electrical isolation. Isolate and lock out before any work.',
    acceptedTitle: 'Block accepted',
  },
  unblock: {
    summary: 'Allow starts again',
    questionPrefix: 'Unblock',
    warning: 'The motor may start as soon as the device is unblocked. Make sure that nobody is working on it.',
    acceptedTitle: 'Unblock accepted',
  },
  reset_trip: {
    summary: 'Clear the trip once its cause is fixed',
    questionPrefix: 'Reset the trip on',
    warning: 'The motor may start as soon as the trip is reset. Make sure that nobody is working on it.',
    acceptedTitle: 'Trip reset accepted',
  },
};
