import type { ReactElement } from 'react';

import { SessionContext } from '@/session/SessionContext';
import { useActiveSession } from '@/session/SessionManagerProvider';
import { Header, type HeaderProps } from '@/ui/Header';

import { DeviceStatusRows } from './DeviceStatusRows';

interface AppHeaderProps extends HeaderProps {
  /** False leaves the height of the alarm row to a chart. */
  showsAlarms?: boolean;
}

/** A header with its own title. While a session is active, it adds the device state, the link and Stop. */
export function AppHeader({ children, showsAlarms, ...headerProps }: AppHeaderProps): ReactElement {
  const session = useActiveSession();
  return (
    <Header {...headerProps}>
      {session && (
        <SessionContext value={session}>
          <DeviceStatusRows showsLink showsAlarms={showsAlarms} />
        </SessionContext>
      )}
      {children}
    </Header>
  );
}
