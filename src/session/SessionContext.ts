import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Session } from './session';
import type { SessionState } from './sessionState';

/** Provided around components that need a session, so that they never see null, even while they unmount. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (session === null) throw new Error('useSession was called outside SessionContext');
  return session;
}

/** The status changes every second, so select only what the component shows. */
export function useSessionState<Selected>(selector: (state: SessionState) => Selected): Selected {
  return useStore(useSession().store, selector);
}
