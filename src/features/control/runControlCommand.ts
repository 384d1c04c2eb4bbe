import { CONTROL_ACTION_LABELS, type ControlCommand } from '@/domain/control';
import { isDeviceError } from '@/domain/deviceError';
import { describeDeviceError } from '@/features/dashboard/describeDeviceError';
import type { Session } from '@/session/session';
import { showError, showSuccess } from '@/ui/toast';

import { CONTROL_TEXTS } from './controlTexts';

/** Sends `command` once and shows its result in a toast. */
export async function runControlCommand(session: Session, command: ControlCommand): Promise<void> {
  const label = CONTROL_ACTION_LABELS[command.action];
  try {
    await session.sendControlCommand(command);
    showSuccess(CONTROL_TEXTS[command.action].acceptedTitle, session.store.getState().info.name);
  } catch (error) {
    if (isDeviceError(error, 'no_response')) {
      showError(`${label}: outcome unknown`, 'The device did not answer. Check its state before you try again.');
    } else {
      showError(`${label} ${isDeviceError(error, 'refused') ? 'refused' : 'not sent'}`, describeDeviceError(error));
    }
  }
}
