import { useCallback, useSyncExternalStore } from 'react';

import { useSessionState } from '@/session/SessionContext';

const TICK_INTERVAL_MS = 1000;

/** Returns true once the expected time of the pending start has passed. Without a link, no status reports the start. */
export function useIsStartOverdue(): boolean {
  const expectedAtMs = useSessionState((state) => state.pendingStart?.expectedAtMs ?? null);
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = expectedAtMs === null ? undefined : setInterval(onTick, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [expectedAtMs],
  );
  return useSyncExternalStore(subscribe, () => expectedAtMs !== null && Date.now() >= expectedAtMs);
}
