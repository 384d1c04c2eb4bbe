import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { DeviceStateBadge } from '@/features/dashboard/DeviceStateBadge';
import type { Session } from '@/session/session';
import { SessionContext, useSessionState } from '@/session/SessionContext';
import { useActiveSession } from '@/session/SessionManagerProvider';
import { SheetHost } from '@/ui/SheetHost';
import { SHEET_MARGIN } from '@/ui/SheetScrollView';
import { createStyles, SPACING } from '@/ui/theme';

import { ControlSheet } from './ControlSheet';
import { ConfirmStopContext, HeaderStopButton, useIsStopEnabled } from './HeaderStopButton';

interface StopConfirmation {
  session: Session;
  /** Changes on each press, which reopens the confirmation above a sheet that has covered it. */
  key: number;
}

function StopBar(): ReactElement | null {
  const styles = useStyles();
  const deviceState = useSessionState((state) => state.status?.deviceState ?? null);
  const isStopEnabled = useIsStopEnabled();
  if (!isStopEnabled) return null;
  return (
    <View style={styles.bar}>
      <DeviceStateBadge deviceState={deviceState} />
      <HeaderStopButton />
    </View>
  );
}

/**
 * A `SheetHost` that repeats the header's Stop on top of each sheet. The confirmation of both belongs to this
 * component, so it stays open when the header or the sheet that opened it unmounts.
 */
export function DeviceSheetHost({ children }: { children: ReactNode }): ReactElement {
  const session = useActiveSession();
  const [confirmation, setConfirmation] = useState<StopConfirmation | null>(null);

  const confirmStop = useCallback((activeSession: Session) => {
    Keyboard.dismiss();
    setConfirmation((previous) => ({ session: activeSession, key: (previous?.key ?? 0) + 1 }));
  }, []);

  const topBar = session && (
    <SessionContext value={session}>
      <StopBar />
    </SessionContext>
  );
  return (
    <ConfirmStopContext value={confirmStop}>
      <SheetHost topBar={topBar}>
        {children}
        {confirmation?.session === session && (
          <SessionContext value={session}>
            <ControlSheet key={confirmation.key} action="stop" onClose={() => setConfirmation(null)} />
          </SessionContext>
        )}
      </SheetHost>
    </ConfirmStopContext>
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
