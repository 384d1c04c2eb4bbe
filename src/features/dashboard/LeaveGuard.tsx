import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { CONTROL_ACTION_LABELS, isStopAction } from '@/domain/control';
import { useSessionState } from '@/session/SessionContext';
import type { SessionState } from '@/session/sessionState';
import { Banner } from '@/ui/Banner';
import { ConfirmSheet } from '@/ui/ConfirmSheet';

import { describeExpectedStart } from './describePendingStart';
import { useIsStartOverdue } from './useIsStartOverdue';

const SetWarningsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

function getStartWarning({ pendingStart, isStartUnconfirmed }: SessionState, isOverdue: boolean): string | null {
  if (pendingStart !== null) {
    const hazard = isOverdue ? 'The motor may have started.' : 'The motor will start after you leave.';
    return `${describeExpectedStart(pendingStart, isOverdue)}. ${hazard}`;
  }
  return isStartUnconfirmed ? 'The last command is unconfirmed. The motor may start after you leave.' : null;
}

/** Leaving disconnects, which discards a Stop or a Block that is still being written. */
function getStopWarning({ inFlightActions, unknownOutcome }: SessionState): string | null {
  const unconfirmedActions = unknownOutcome?.nextStatus === null ? [unknownOutcome.action] : [];
  const action = [...inFlightActions, ...unconfirmedActions].find(isStopAction);
  if (action === undefined) return null;
  return `${CONTROL_ACTION_LABELS[action]} is unconfirmed. The motor may keep running after you leave.`;
}

/**
 * Asks before the user leaves the device, by any route, while a start is pending, a control command is unconfirmed or
 * a feature has a warning.
 */
export function LeaveGuard({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const deviceName = useSessionState((state) => state.info.name);
  const isStartOverdue = useIsStartOverdue();
  const startWarning = useSessionState((state) => getStartWarning(state, isStartOverdue));
  const stopWarning = useSessionState(getStopWarning);
  const [featureWarnings, setFeatureWarnings] = useState<string[]>([]);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const warnings = [startWarning, stopWarning, ...featureWarnings].filter((warning) => warning !== null);

  usePreventRemove(warnings.length > 0, ({ data }) => setLeaveAction(data.action));

  return (
    <SetWarningsContext value={setFeatureWarnings}>
      {children}
      {leaveAction && (
        <ConfirmSheet
          title={`Leave ${deviceName}?`}
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={() => navigation.dispatch(leaveAction)}
          onCancel={() => setLeaveAction(null)}
        >
          {warnings.map((warning) => (
            <Banner key={warning} title={warning} />
          ))}
        </ConfirmSheet>
      )}
    </SetWarningsContext>
  );
}

/** While `warning` is not null, leaving the device asks first and shows it. */
export function useLeaveWarning(warning: string | null): void {
  const setWarnings = use(SetWarningsContext);
  if (setWarnings === null) throw new Error('useLeaveWarning was called outside LeaveGuard');
  useEffect(() => {
    if (warning === null) return;
    setWarnings((warnings) => [...warnings, warning]);
    return () => setWarnings((warnings) => warnings.filter((otherWarning) => otherWarning !== warning));
  }, [setWarnings, warning]);
}
