import { useState, type ReactElement } from 'react';

import { CONTROL_ACTION_LABELS, isStopAction, type ControlAction, type ControlCommand } from '@/domain/control';
import { parseIntegerInRange } from '@/domain/numberInput';
import { DeviceActionSheet } from '@/features/dashboard/DeviceActionSheet';
import { getControlDisabledReason } from '@/session/controlAvailability';
import { useSession, useSessionState } from '@/session/SessionContext';
import { TextField } from '@/ui/TextField';

import { CONTROL_TEXTS } from './controlTexts';
import { runControlCommand } from './runControlCommand';

const DELAY_RANGE_S = { min: 1, max: 3600 };
const DELAY_HINT = `${DELAY_RANGE_S.min}–${DELAY_RANGE_S.max} s`;

function createCommand(action: ControlAction, delayText: string): ControlCommand | null {
  if (action !== 'start_with_delay') return { action };
  const delayS = parseIntegerInRange(delayText, DELAY_RANGE_S);
  return delayS === null ? null : { action, delayS };
}

export function ControlSheet({ action, onClose }: { action: ControlAction; onClose: () => void }): ReactElement {
  const session = useSession();
  const { name, commandsRequirePassword } = useSessionState((state) => state.info);
  const disabledReason = useSessionState((state) => getControlDisabledReason(state, action));
  const [delayText, setDelayText] = useState('');
  const { questionPrefix, message, warning } = CONTROL_TEXTS[action];
  const command = createCommand(action, delayText);

  // The sheet closes without waiting for the response, so that it never covers Stop while a start is unconfirmed.
  function sendCommand(): void {
    if (command !== null) void runControlCommand(session, command);
  }

  return (
    <DeviceActionSheet
      title={`${questionPrefix} ${name}?`}
      message={message}
      warning={warning}
      confirmLabel={CONTROL_ACTION_LABELS[action]}
      isDestructive={action === 'stop'}
      requiresPassword={commandsRequirePassword && !isStopAction(action)}
      disabledReason={disabledReason}
      isInputInvalid={command === null}
      onConfirm={sendCommand}
      onClose={onClose}
      showsTopBar={action !== 'stop'}
      field={
        action === 'start_with_delay' && (
          <TextField
            label="Delay"
            unit="s"
            inputMode="numeric"
            value={delayText}
            onChangeText={setDelayText}
            hint={DELAY_HINT}
            error={command === null && delayText !== '' ? `Enter a whole number, ${DELAY_HINT}` : null}
          />
        )
      }
    />
  );
}
