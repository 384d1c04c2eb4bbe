import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';

import { useSessionState } from '@/session/SessionContext';
import { Badge } from '@/ui/Badge';

const DOWN_LINK_LABELS = { lost: 'Link lost', connecting: 'Connecting', disconnected: 'No link' };

/** `isCompact` omits the icon while the link is up, when Stop can share the row. */
export function LinkBadge({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const link = useSessionState((state) => state.link);
  const isStale = useSessionState((state) => state.status === null);
  if (link !== 'connected')
    return <Badge variant="headerTint" tone="warning" icon={BluetoothOff} label={DOWN_LINK_LABELS[link]} />;
  const label = isStale ? 'Waiting' : 'Live';
  return (
    <Badge
      variant="header"
      icon={isCompact ? undefined : Bluetooth}
      label={label}
      accessibilityLabel={`Link: ${label}`}
    />
  );
}
