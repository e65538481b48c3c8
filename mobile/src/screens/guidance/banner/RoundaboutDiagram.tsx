import type { ManeuverJunction } from '@forcella/core/guidance/maneuvers/maneuver';
import { clampToRange } from '@forcella/core/math/clampToRange';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { type ColorName, TEXT_VARIANTS } from '../../../styles/theme';
import { useTheme } from '../../../styles/useTheme';

/** Keeps the arrow clear of the way in. */
const MAX_ARROW_ANGLE_DEG = 135;

interface RoundaboutDiagramProps {
  junction: ManeuverJunction;
  size: number;
  color: ColorName;
}

/** Draws a ring that is entered from below, with the exit's direction and number. */
export function RoundaboutDiagram({ junction, size, color }: RoundaboutDiagramProps) {
  const stroke = useTheme().colors[color];
  const angleDeg = junction.branches.find(({ isTaken }) => isTaken)?.angleDeg ?? 0;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-32 -32 64 64">
        <G stroke={stroke} strokeLinejoin="round">
          <Circle r={13.5} strokeWidth={4} fill="none" />
          <Path d="M0 30V14" strokeWidth={7} />
          <G
            transform={`rotate(${clampToRange(angleDeg, -MAX_ARROW_ANGLE_DEG, MAX_ARROW_ANGLE_DEG)})`}
          >
            <Path d="M0 -14V-22" strokeWidth={7} />
            <Path d="M0 -31L8.5 -21H-8.5Z" strokeWidth={2} fill={stroke} />
          </G>
        </G>
        <Text
          y={6.5}
          fill={stroke}
          fontFamily={TEXT_VARIANTS.heading.fontFamily}
          fontSize={17}
          textAnchor="middle"
        >
          {junction.exitNumber}
        </Text>
      </Svg>
    </View>
  );
}
