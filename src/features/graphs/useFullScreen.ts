import { useIsFocused } from 'expo-router';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useOpenSheetCount } from '@/ui/SheetHost';

/** Below this height, a screen's header and tabs leave no room for a chart. A tablet in landscape is taller. */
const MAX_PHONE_LANDSCAPE_HEIGHT = 500;

interface FullScreen {
  isFullScreen: boolean;
  enterFullScreen: () => void;
  exitFullScreen: () => void;
}

/** Returns the function that releases the lock. */
function lockLandscape(): () => void {
  const locking = lockAsync(OrientationLock.LANDSCAPE);
  // A device that refuses the lock keeps its orientation, and the full-screen layout holds in both.
  void Promise.allSettled([locking]);
  return () => void Promise.allSettled([locking.then(unlockAsync)]);
}

/**
 * Full screen is on while the focused screen of a phone is in landscape, or from `enterFullScreen`, which rotates it.
 * A rotation takes effect only when no sheet is open, because a change of layout would cover or unmount the sheet.
 */
export function useFullScreen(): FullScreen {
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isPhoneLandscape = width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT;
  const [isRotated, setIsRotated] = useState(false);
  const [request, setRequest] = useState<'enter' | 'exit' | null>(null);
  // An exit holds only until the phone is upright, so that the next rotation enters again.
  if (request === 'exit' && !isRotated) setRequest(null);

  const isLocked = isFocused && request === 'enter';
  useEffect(() => (isLocked ? lockLandscape() : undefined), [isLocked]);

  const isFullScreen = isLocked || (isFocused && isRotated && request === null);
  // The full-screen layout registers as a sheet too.
  const isSheetOpen = useOpenSheetCount() > (isFullScreen ? 1 : 0);
  if (!isSheetOpen && isRotated !== isPhoneLandscape) setIsRotated(isPhoneLandscape);

  return {
    isFullScreen,
    enterFullScreen: () => setRequest('enter'),
    exitFullScreen: () => setRequest('exit'),
  };
}
