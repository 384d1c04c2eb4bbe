import { Redirect, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { SessionContext } from '@/session/SessionContext';
import { useSessionManager } from '@/session/SessionManagerProvider';

import { LiveProvider } from '../graphs/live/LiveProvider';
import { TripsProvider } from '../graphs/trips/TripsProvider';
import { EventLogProvider } from '../logs/EventLogProvider';
import { SettingsProvider } from '../settings/SettingsProvider';
import { announceSessionEvents } from './announceSessionEvents';
import { LeaveGuard } from './LeaveGuard';

/** Provides the session and the stores that last as long as it. Leaving these routes closes the session. */
export function DeviceLayout(): ReactElement {
  const manager = useSessionManager();
  const [session] = useState(() => manager.store.getState().session);

  useEffect(() => {
    if (session === null) return;
    const unsubscribe = session.store.subscribe(announceSessionEvents);
    return () => {
      unsubscribe();
      if (manager.store.getState().session === session) manager.closeSession();
    };
  }, [manager, session]);

  if (session === null) return <Redirect href="/" />;
  return (
    <SessionContext value={session}>
      <LeaveGuard>
        <SettingsProvider>
          <EventLogProvider>
            <TripsProvider>
              <LiveProvider>
                {/* iOS 26 otherwise takes any swipe to the right as Back, including a pan of a chart. */}
                <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
              </LiveProvider>
            </TripsProvider>
          </EventLogProvider>
        </SettingsProvider>
      </LeaveGuard>
    </SessionContext>
  );
}
