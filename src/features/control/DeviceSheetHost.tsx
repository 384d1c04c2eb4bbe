import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { DeviceStateBadge } from '@/features/dashboard/DeviceStateBadge';
import { getControlDisabledReason } from '@/session/controlAvailability';
import type { Session } from '@/session/session';
import { SessionContext, useSessionState } from '@/session/SessionContext';
import { useActiveSession } from '@/session/SessionManagerProvider';
import { SheetHost } from '@/ui/SheetHost';
import { SHEET_MARGIN } from '@/ui/SheetScrollView';
import { createStyles, SPACING } from '@/ui/theme';

import { ControlSheet } from './ControlSheet';
import { StopButton } from './HeaderStopButton';

interface StopConfirmation {
  session: Session;
  /** Changes on each press, which reopens the confirmation above a sheet that has covered it. */
  key: number;
}

function StopBar({ onStop }: { onStop: () => void }): ReactElement | null {
  const styles = useStyles();
  const deviceState = useSessionState((state) => state.status?.deviceState ?? null);
  const isStopEnabled = useSessionState((state) => getControlDisabledReason(state, 'stop') === null);
  if (!isStopEnabled) return null;
  return (
    <View style={styles.bar}>
      <DeviceStateBadge deviceState={deviceState} />
      <StopButton onPress={onStop} />
    </View>
  );
}

/**
 * A `SheetHost` that repeats the header's Stop on top of each sheet. The confirmation belongs to this component, so
 * the sheet below keeps its typed text, and can close without closing the confirmation.
 */
export function DeviceSheetHost({ children }: { children: ReactNode }): ReactElement {
  const session = useActiveSession();
  const [confirmation, setConfirmation] = useState<StopConfirmation | null>(null);

  function openConfirmation(activeSession: Session): void {
    Keyboard.dismiss();
    setConfirmation({ session: activeSession, key: (confirmation?.key ?? 0) + 1 });
  }

  const topBar = session && (
    <SessionContext value={session}>
      <StopBar onStop={() => openConfirmation(session)} />
    </SessionContext>
  );
  return (
    <SheetHost topBar={topBar}>
      {children}
      {confirmation?.session === session && (
        <SessionContext value={session}>
          <ControlSheet key={confirmation.key} action="stop" onClose={() => setConfirmation(null)} />
        </SessionContext>
      )}
    </SheetHost>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SHEET_MARGIN,
    paddingVertical: 2,
    backgroundColor: colors.headerControl,
  },
}));
