import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `isActive` is true and the caller is mounted. */
export function useKeepAwakeWhile(isActive: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    // Android rejects both calls while the app has no activity. There is then no screen to keep on.
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
  }, [isActive, tag]);
}
