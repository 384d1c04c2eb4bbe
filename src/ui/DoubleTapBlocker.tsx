import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Takes the touches of a sheet for a moment after it opens or is uncovered. The second tap of a double tap would
 * otherwise confirm or dismiss a sheet that the user has not read.
 */
export function DoubleTapBlocker({ isCovered }: { isCovered: boolean }): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  if (isCovered && !isBlocking) setIsBlocking(true);

  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isCovered]);

  // Without collapsable={false}, a view that draws nothing has no native view to take the touches.
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
