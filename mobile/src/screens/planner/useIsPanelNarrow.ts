import { useWindowDimensions } from 'react-native';

/** Window width in dp at a font scale of 1. */
const MIN_REGULAR_WIDTH_DP = 370;

export function useIsPanelNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_DP;
}
