import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/ui/ConfirmSheet';

/** While `warning` is not null, leaving the screen by any route asks first and shows it. */
export function DiscardGuard({ warning }: { warning: string | null }): ReactElement | null {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(warning !== null, ({ data }) => {
    Keyboard.dismiss();
    setLeaveAction(data.action);
  });
  // The report can finish while the question is open.
  if (warning === null && leaveAction !== null) setLeaveAction(null);

  if (warning === null || leaveAction === null) return null;
  return (
    <ConfirmSheet
      title="Discard this report?"
      message={warning}
      confirmLabel="Discard"
      cancelLabel="Stay"
      isDestructive
      onConfirm={() => {
        setLeaveAction(null);
        navigation.dispatch(leaveAction);
      }}
      onCancel={() => setLeaveAction(null)}
    />
  );
}
