import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';

import { getControlDisabledReason } from '@/session/controlAvailability';
import { useSessionState } from '@/session/SessionContext';
import { HeaderButton } from '@/ui/Header';

import { ControlSheet } from './ControlSheet';

export function StopButton({ onPress }: { onPress: () => void }): ReactElement {
  const deviceName = useSessionState((state) => state.info.name);
  return (
    <HeaderButton
      label="Stop"
      accessibilityLabel={`Stop ${deviceName}`}
      icon={Square}
      variant="danger"
      onPress={onPress}
    />
  );
}

/** Shown whenever Stop can be sent. */
export function HeaderStopButton(): ReactElement {
  const isEnabled = useSessionState((state) => getControlDisabledReason(state, 'stop') === null);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {isEnabled && <StopButton onPress={() => setIsConfirming(true)} />}
      {isConfirming && <ControlSheet action="stop" onClose={() => setIsConfirming(false)} />}
    </>
  );
}
