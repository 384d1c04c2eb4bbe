import Square from 'lucide-react-native/icons/square';
import { createContext, use, type ReactElement } from 'react';

import { getControlDisabledReason } from '@/session/controlAvailability';
import type { Session } from '@/session/session';
import { useSession, useSessionState } from '@/session/SessionContext';
import { HeaderButton } from '@/ui/Header';

/** Opens the confirmation of Stop. `DeviceSheetHost` provides it. */
export const ConfirmStopContext = createContext<((session: Session) => void) | null>(null);

export function useIsStopEnabled(): boolean {
  return useSessionState((state) => getControlDisabledReason(state, 'stop') === null);
}

/** Shown whenever Stop can be sent. */
export function HeaderStopButton(): ReactElement | null {
  const session = useSession();
  const deviceName = useSessionState((state) => state.info.name);
  const isEnabled = useIsStopEnabled();
  const confirmStop = use(ConfirmStopContext);
  if (confirmStop === null) throw new Error('HeaderStopButton was rendered outside DeviceSheetHost');
  if (!isEnabled) return null;
  return (
    <HeaderButton
      label="Stop"
      accessibilityLabel={`Stop ${deviceName}`}
      icon={Square}
      variant="danger"
      onPress={() => confirmStop(session)}
    />
  );
}
