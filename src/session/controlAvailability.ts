import { isStopAction, type ControlAction } from '@/domain/control';
import type { DeviceState, StatusSnapshot } from '@/domain/status';

import type { SessionState } from './sessionState';

const START_DISABLED_REASONS: Partial<Record<DeviceState, string>> = {
  running: 'Already running',
  blocked: 'Unblock the device first',
  delayed_start: 'A start is already scheduled',
  tripped: 'Reset the trip first',
};

function hasNothingToStop({ deviceState, startCountdownS }: StatusSnapshot): boolean {
  // A tripped device that reports no countdown can have an automatic restart pending.
  if (deviceState === 'tripped') return startCountdownS === 0;
  return (deviceState === 'stopped' || deviceState === 'blocked') && !startCountdownS;
}

function getStateReason(action: ControlAction, status: StatusSnapshot): string | null {
  const { deviceState } = status;
  switch (action) {
    case 'start':
    case 'start_with_delay':
      return deviceState === 'stopped' ? null : (START_DISABLED_REASONS[deviceState] ?? 'The device state is unknown');
    case 'stop':
      return hasNothingToStop(status) ? 'Nothing is running or scheduled' : null;
    case 'block':
      return deviceState === 'blocked' ? 'Already blocked' : null;
    case 'unblock':
      return deviceState === 'blocked' ? null : 'The device is not blocked';
    case 'reset_trip':
      if (deviceState === 'blocked') return 'Unblock the device first';
      return deviceState === 'tripped' ? null : 'The device has not tripped';
  }
}

/** Returns why nothing can be written to the device, in the user's words, or null when writes are allowed. */
export function getWriteDisabledReason({ link, info }: SessionState): string | null {
  if (link !== 'connected') return 'No link to the device';
  return info.isReadOnly ? 'This app can only read this device’s firmware version' : null;
}

/** Returns why `action` is disabled, in the user's words, or null when it can be sent. */
export function getControlDisabledReason(state: SessionState, action: ControlAction): string | null {
  const writeDisabledReason = getWriteDisabledReason(state);
  if (writeDisabledReason !== null) return writeDisabledReason;

  const { status, isStartUnconfirmed, inFlightActions } = state;
  if (isStopAction(action)) return status === null || isStartUnconfirmed ? null : getStateReason(action, status);
  if (status === null) return 'Waiting for the current status';
  if (isStartUnconfirmed || inFlightActions.length > 0) return 'Waiting for the device to confirm';
  return getStateReason(action, status);
}
