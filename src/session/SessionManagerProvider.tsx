import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesProvider';
import type { PasswordAttemptStore } from '@/storage/passwordAttempts';

import type { Session } from './session';
import { SessionManager } from './sessionManager';

const SessionManagerContext = createContext<SessionManager | null>(null);

interface SessionManagerProviderProps {
  passwordAttempts: PasswordAttemptStore;
  children: ReactNode;
}

export function SessionManagerProvider({ passwordAttempts, children }: SessionManagerProviderProps): ReactElement {
  const { deviceLink } = useServices();
  const [manager] = useState(() => new SessionManager(deviceLink, passwordAttempts));

  useEffect(() => {
    // iOS reports `inactive` under Control Centre and system alerts, where the app still runs.
    const subscription = AppState.addEventListener('change', (state) => manager.setForeground(state !== 'background'));
    return () => {
      subscription.remove();
      manager.closeSession();
    };
  }, [manager]);

  return <SessionManagerContext value={manager}>{children}</SessionManagerContext>;
}

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (manager === null) throw new Error('useSessionManager was called outside SessionManagerProvider');
  return manager;
}

/** Returns the active session, or null when the user has not opened a device. */
export function useActiveSession(): Session | null {
  return useStore(useSessionManager().store, (state) => state.session);
}
