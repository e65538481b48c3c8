import type { ManeuverBranch } from '@forcella/core/guidance/maneuvers/maneuver';
import type { WayKind } from '@forcella/core/ways/way';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { ColorName } from '../../../styles/theme';
import { useTheme } from '../../../styles/useTheme';

/** The junction lies at the origin, and the user comes from below. */
const VIEW_BOX = '-32 -32 64 64';
const BRANCH_WIDTHS: Record<WayKind, number> = {
  road: 9,
  roundabout: 9,
  street: 8,
  service: 5,
  driveway: 3,
  track: 6,
  path: 4,
  steps: 4,
};

interface JunctionDiagramProps {
  branches: readonly ManeuverBranch[];
  size: number;
  color: ColorName;
}

/** Draws the ways out of a junction at their real angles, with an arrow along the one to take. */
export function JunctionDiagram({ branches, size, color }: JunctionDiagramProps) {
  const stroke = useTheme().colors[color];
  const arrowAngleDeg = branches.find(({ isTaken }) => isTaken)?.angleDeg ?? 0;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G stroke={stroke} strokeLinecap="round" strokeLinejoin="round">
          <G opacity={0.38}>
            {branches
              .filter(({ isTaken }) => !isTaken)
              .map(({ angleDeg, kind }, index) => (
                <Path
                  key={index}
                  d="M0 0V-27"
                  strokeWidth={BRANCH_WIDTHS[kind]}
                  transform={`rotate(${angleDeg})`}
                />
              ))}
          </G>
          <Path d="M0 27V0" strokeWidth={8} />
          <G transform={`rotate(${arrowAngleDeg})`}>
            <Path d="M0 0V-18" strokeWidth={8} />
            <Path d="M0 -31L9.5 -18H-9.5Z" strokeWidth={2} fill={stroke} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
