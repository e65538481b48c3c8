import { useWindowDimensions } from 'react-native';

/** Window height in dp at a font scale of 1. */
const MIN_REGULAR_HEIGHT = 640;

/** Whether the banner and the panel have to shrink to leave room for the map. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
