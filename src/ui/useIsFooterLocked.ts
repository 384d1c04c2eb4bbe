import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns true while a sheet is covered, and for a moment after. The buttons of stacked sheets share their positions,
 * so the second tap of a double tap on Stop would otherwise confirm the sheet below.
 */
export function useIsFooterLocked(isCovered: boolean): boolean {
  const [isLocked, setIsLocked] = useState(false);
  if (isCovered && !isLocked) setIsLocked(true);

  useEffect(() => {
    if (isCovered || !isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isCovered, isLocked]);

  return isLocked;
}
