import { useEffect, useState } from 'react';

/** The interval for a component that shows "Today" or "Yesterday". */
export const DAY_LABEL_REFRESH_MS = 60_000;

/** Returns the epoch time in milliseconds, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
