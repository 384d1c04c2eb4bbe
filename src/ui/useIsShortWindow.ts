import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_REGULAR_HEIGHT = 700;

/** Returns true on a small phone or with large text, where the main content needs the height of any decoration. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
