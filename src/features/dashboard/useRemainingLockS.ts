import { useCallback, useSyncExternalStore } from 'react';

import type { PasswordLock } from '@/session/passwordLock';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds until the next password attempt is allowed, or 0. */
export function useRemainingLockS(passwordLock: PasswordLock): number {
  const subscribe = useCallback((onTick: () => void) => {
    const timer = setInterval(onTick, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, () => passwordLock.getRemainingLockS());
}
