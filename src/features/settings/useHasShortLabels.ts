import { useWindowDimensions } from 'react-native';

/** In points at the default text size. Below it, "Read from device" would break the title "Communication". */
const MIN_WIDTH_FOR_FULL_LABELS = 370;

/** Returns true when a button beside text must shorten its label, on a small phone or with large text. */
export function useHasShortLabels(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_FULL_LABELS;
}
