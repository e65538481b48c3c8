import { POI_BADGES } from '@forcella/core/map-style/symbols/overlayImages';
import type { PoiCategory } from '@forcella/core/model/poi';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MAP_COLORS } from '../../styles/theme';

/** The symbol that marks a POI of `category` on the map. */
export function PoiBadge({ category }: { category: PoiCategory }) {
  const { path, color } = POI_BADGES[category];
  return (
    <View aria-hidden>
      <Svg width={40} height={40} viewBox="-10 -10 44 44">
        <Circle cx={12} cy={12} r={21} fill={color} stroke={MAP_COLORS.casing} strokeWidth={2} />
        <Path d={path} fill={MAP_COLORS.casing} />
      </Svg>
    </View>
  );
}
