import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nanoid } from 'nanoid/non-secure';
import { useEffect } from 'react';

/** Keeps the screen on while `isActive` is true and the caller is mounted. */
export function useKeepAwakeWhile(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    // Each activation has its own `tag`, because its deactivation can run after the next activation.
    const tag = nanoid();
    // Android rejects both calls while the app has no activity. There is then no screen to keep on.
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
  }, [isActive]);
}
