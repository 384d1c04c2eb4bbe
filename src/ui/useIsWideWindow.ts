import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_WIDE_WIDTH = 700;

/** Returns true on a tablet, which has room for larger values and more detail. */
export function useIsWideWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDE_WIDTH;
}
