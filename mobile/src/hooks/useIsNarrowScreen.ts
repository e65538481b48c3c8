import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_DP = 360;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH_DP;
}
