import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

import { useSession } from '@/session/SessionContext';

import { useTransfer } from '../transfer/useTransfer';
import { EventLog } from './eventLog';

const EventLogContext = createContext<EventLog | null>(null);

/** Holds the event log for the whole session. It reads nothing until a screen asks. */
export function EventLogProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const transfer = useTransfer();
  const [eventLog] = useState(() => new EventLog(session, transfer));
  return <EventLogContext value={eventLog}>{children}</EventLogContext>;
}

export function useEventLog(): EventLog {
  const eventLog = use(EventLogContext);
  if (eventLog === null) throw new Error('useEventLog was called outside EventLogProvider');
  return eventLog;
}
