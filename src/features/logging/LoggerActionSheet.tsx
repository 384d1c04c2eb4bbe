import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSessionState } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { formatCount } from '@/ui/formatNumber';
import { Text } from '@/ui/Text';
import { showError, showSuccess } from '@/ui/toast';

import { DeviceActionSheet } from '../dashboard/DeviceActionSheet';
import type { Logger, LoggerOutcome } from './logger';
import type { LoggerAction } from './loggerAvailability';
import { countEdits, getEditedParameters, getStoredCount } from './loggerState';
import { describeParameters } from './loggingTexts';
import { useLoggerDisabledReason } from './useLoggerDisabledReason';

interface ActionDefinition {
  question: string;
  confirmLabel: string;
  confirmedTitle: string;
  notAppliedTitle: string;
  run: (logger: Logger) => Promise<LoggerOutcome>;
}

const ACTIONS: Record<LoggerAction, ActionDefinition> = {
  start: {
    question: 'Start recording on',
    confirmLabel: 'Start recording',
    confirmedTitle: 'Recording started',
    notAppliedTitle: 'Recording not started',
    run: (logger) => logger.startRecording(),
  },
  stop: {
    question: 'Stop recording on',
    confirmLabel: 'Stop recording',
    confirmedTitle: 'Recording stopped',
    notAppliedTitle: 'Recording not stopped',
    run: (logger) => logger.stopRecording(),
  },
  write: {
    question: 'Write the logging parameters to',
    confirmLabel: 'Write',
    confirmedTitle: 'Logging parameters written',
    notAppliedTitle: 'Not applied',
    run: (logger) => logger.writeEdits(),
  },
};

interface LoggerActionSheetProps {
  logger: Logger;
  action: LoggerAction;
  /** True when saved files hold the whole stored recording. */
  isRecordingSaved: boolean;
  onDownload: () => void;
  onClose: () => void;
}

export function LoggerActionSheet({
  logger,
  action,
  isRecordingSaved,
  onDownload,
  onClose,
}: LoggerActionSheetProps): ReactElement {
  const deviceName = useSessionState((state) => state.info.name);
  const state = useStore(logger.store);
  const disabledReason = useLoggerDisabledReason(logger, action);
  const [isRunning, setIsRunning] = useState(false);
  const { question, confirmLabel, confirmedTitle, notAppliedTitle, run } = ACTIONS[action];
  const parameters = getEditedParameters(state);
  const storedCount = getStoredCount(state);
  const willErase = action === 'start' && storedCount !== 0;

  function getMessage(): string | undefined {
    if (action === 'stop') return 'The records stay on the device. The motor is not affected.';
    if (!willErase) return undefined;
    const advice = isRecordingSaved ? 'You have saved it to a file.' : 'Download it first to keep it.';
    return storedCount === null ? advice : `The device holds ${formatCount(storedCount, 'record')}. ${advice}`;
  }

  async function confirm(): Promise<void> {
    setIsRunning(true);
    switch (await run(logger).finally(() => setIsRunning(false))) {
      case 'confirmed':
        return showSuccess(confirmedTitle, deviceName);
      case 'not_applied': {
        const keptParameters = action !== 'stop' && countEdits(logger.store.getState()) > 0;
        return showError(
          notAppliedTitle,
          keptParameters
            ? 'The device did not take the parameters. Your changes are kept.'
            : 'The device reports no change. Try again.',
        );
      }
      case 'unknown':
        return showError(`${confirmLabel}: outcome unknown`, 'The device did not answer. Nothing was sent again.');
    }
  }

  return (
    <DeviceActionSheet
      title={`${question} ${deviceName}?`}
      warning={willErase ? 'This erases the previous recording' : undefined}
      message={getMessage()}
      confirmLabel={confirmLabel}
      requiresPassword
      // The running action changes the state that it was checked against.
      disabledReason={isRunning ? null : disabledReason}
      onConfirm={confirm}
      onClose={onClose}
    >
      {willErase && !isRecordingSaved && (
        <Button
          label="Download first"
          icon={Download}
          variant="secondary"
          onPress={() => {
            onClose();
            onDownload();
          }}
        />
      )}
      {action !== 'stop' && parameters !== null && <Text color="textSecondary">{describeParameters(parameters)}</Text>}
    </DeviceActionSheet>
  );
}
