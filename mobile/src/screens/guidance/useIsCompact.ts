import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_DP = 360;
const MIN_REGULAR_HEIGHT_DP = 720;

/** Whether the banner and the panel have to shrink to leave room for the map. */
export function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH_DP || height < MIN_REGULAR_HEIGHT_DP;
}
