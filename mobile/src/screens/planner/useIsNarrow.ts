import { useWindowDimensions } from 'react-native';

/** Window width in dp at a font scale of 1. */
const MIN_REGULAR_WIDTH = 370;

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
