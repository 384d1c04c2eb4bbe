import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { isDeviceError } from '@/domain/deviceError';
import { getEnumLabel } from '@/domain/enumValue';
import { DEVICE_STATE_LABELS } from '@/domain/status';
import { getWriteDisabledReason } from '@/session/controlAvailability';
import { useSession, useSessionState } from '@/session/SessionContext';
import type { SessionState } from '@/session/sessionState';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { formatCount, formatQuantity } from '@/ui/formatNumber';
import { showError } from '@/ui/toast';

import { describeDeviceError } from './describeDeviceError';
import { PasswordField } from './PasswordField';
import { useRemainingLockS } from './useRemainingLockS';

interface DeviceActionSheetProps {
  /** Names the device, as in "Start Well 3 pump?". */
  title: string;
  message?: string;
  warning?: string;
  children?: ReactNode;
  /** An input of the request. The password field then scrolls with it, as two fixed fields would not fit. */
  field?: ReactNode;
  showsTopBar?: boolean;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Asks for the password, unless the device has accepted it on this connection. */
  requiresPassword: boolean;
  /** Disables the confirm button and is shown as the cause. A link that is down always disables it. */
  disabledReason?: string | null;
  /** Disables the confirm button for input that shows its own error. */
  isInputInvalid?: boolean;
  /** Disables the confirm button, with a spinner, while the content is being read from the device. */
  isLoading?: boolean;
  /** Runs at most once at a time. A rejection is shown in the sheet; otherwise the sheet closes. */
  onConfirm: () => Promise<void> | void;
  onClose: () => void;
}

function describeDevice({ info, status }: SessionState): string {
  const stateLabel = status === null ? 'State unknown' : getEnumLabel(DEVICE_STATE_LABELS, status.deviceState);
  return `Serial ${info.serial} · ${stateLabel}`;
}

/** Confirms a request that changes the device, and takes the password where the request needs it. */
export function DeviceActionSheet({
  requiresPassword,
  disabledReason,
  isInputInvalid = false,
  isLoading = false,
  children,
  field,
  onConfirm,
  onClose,
  ...sheetProps
}: DeviceActionSheetProps): ReactElement {
  const session = useSession();
  const subtitle = useSessionState(describeDevice);
  const blockingReason = useSessionState(getWriteDisabledReason) ?? disabledReason ?? null;
  const asksPassword = useSessionState((state) => requiresPassword && !state.passwordAccepted);
  const remainingLockS = useRemainingLockS(session.passwordLock);
  const [password, setPassword] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [isBusy, setIsBusy] = useState(false);
  // State updates too late for a second tap in the same frame.
  const phaseRef = useRef<'idle' | 'confirming' | 'closed'>('idle');

  useEffect(() => {
    phaseRef.current = 'idle';
    return () => {
      phaseRef.current = 'closed';
    };
  }, []);

  const isClosed = (): boolean => phaseRef.current === 'closed';
  const isConfirmDisabled =
    blockingReason !== null || isInputInvalid || (asksPassword && (password === '' || remainingLockS > 0));
  const isWrongPassword = isDeviceError(error, 'refused') && error.reason === 'wrong_password';

  function close(): void {
    if (isClosed()) return;
    phaseRef.current = 'closed';
    onClose();
  }

  async function confirm(): Promise<void> {
    if (phaseRef.current !== 'idle' || isConfirmDisabled || isLoading) return;
    phaseRef.current = 'confirming';
    setIsBusy(true);
    setError(null);
    try {
      if (asksPassword) await session.authenticate(password).finally(() => setPassword(''));
      if (isClosed()) return;
      await onConfirm();
      close();
    } catch (confirmError) {
      if (isClosed()) return showError(`${sheetProps.confirmLabel} failed`, describeDeviceError(confirmError));
      phaseRef.current = 'idle';
      setIsBusy(false);
      setError(confirmError);
    }
  }

  function getPasswordError(): string | null {
    if (remainingLockS > 0) return `Wrong password. Try again in ${formatQuantity(remainingLockS, 's')}.`;
    if (!isWrongPassword) return null;
    return `Wrong password. ${formatCount(session.passwordLock.getRemainingAttemptCount(), 'try', 'tries')} left.`;
  }

  const passwordField = asksPassword && (
    <PasswordField
      value={password}
      error={getPasswordError()}
      onChangeText={setPassword}
      onSubmitEditing={() => void confirm()}
    />
  );
  return (
    <ConfirmSheet
      {...sheetProps}
      subtitle={subtitle}
      error={blockingReason ?? (error === null || isWrongPassword ? null : describeDeviceError(error))}
      isConfirmDisabled={isConfirmDisabled}
      isBusy={isBusy || (isLoading && blockingReason === null)}
      onConfirm={() => void confirm()}
      onCancel={close}
      footerField={!field && passwordField}
    >
      {field ? (
        <>
          {field}
          {passwordField}
        </>
      ) : (
        children
      )}
    </ConfirmSheet>
  );
}
