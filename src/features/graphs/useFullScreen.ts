import { useIsFocused } from 'expo-router';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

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

/** Full screen is on while the focused screen of a phone is in landscape, or from `enterFullScreen`, which rotates it. */
export function useFullScreen(): FullScreen {
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isPhoneLandscape = width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT;
  const [request, setRequest] = useState<'enter' | 'exit' | null>(null);
  // An exit holds only until the phone is upright, so that the next rotation enters again.
  if (request === 'exit' && !isPhoneLandscape) setRequest(null);

  const isLocked = isFocused && request === 'enter';
  useEffect(() => (isLocked ? lockLandscape() : undefined), [isLocked]);

  return {
    isFullScreen: isLocked || (isFocused && isPhoneLandscape && request === null),
    enterFullScreen: () => setRequest('enter'),
    exitFullScreen: () => setRequest('exit'),
  };
}
