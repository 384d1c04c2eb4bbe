import type { Unsubscribe } from '@/services/deviceLink';

import type { Session } from './session';
import { isActive } from './sessionState';

/** Like `setInterval`, but the timer exists only while the link is up and the app is in the foreground. */
export function setActiveInterval({ store }: Session, onTick: () => void, intervalMs: number): Unsubscribe {
  const startTimer = (): ReturnType<typeof setInterval> | undefined =>
    isActive(store.getState()) ? setInterval(onTick, intervalMs) : undefined;
  let timer = startTimer();
  const unsubscribe = store.subscribe((state, previousState) => {
    if (isActive(state) === isActive(previousState)) return;
    clearInterval(timer);
    timer = startTimer();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
