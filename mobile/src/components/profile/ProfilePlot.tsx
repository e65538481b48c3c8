import type { DistanceRange } from '@forcella/core/analysis/ranges';
import {
  type ElevationProfile,
  getNearestSample,
  type ProfileSample,
} from '@forcella/core/statistics/elevationProfile';
import { useMemo } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import type { ColoredRange } from '../../styles/analysisColors';
import { MAP_COLORS } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { createPlotScale } from './plotScale';
import { ProfileAreas } from './ProfileAreas';

/** Added on each side of a selected range, so that one of length 0 is still 4 dp wide. */
const SELECTION_MARGIN_DP = 2;

interface ProfilePlotProps {
  profile: ElevationProfile;
  width: number;
  height: number;
  progressM?: number;
  markDistancesM?: readonly number[];
  coloredRanges?: readonly ColoredRange[];
  selectedRanges?: readonly DistanceRange[];
  cursor?: ProfileSample | null;
}

export function ProfilePlot({
  profile,
  width,
  height,
  progressM,
  markDistancesM = [],
  coloredRanges,
  selectedRanges = [],
  cursor,
}: ProfilePlotProps) {
  const { colors } = useTheme();
  const scale = useMemo(() => createPlotScale(profile, width, height), [profile, width, height]);
  const position = getNearestSample(profile, progressM ?? 0);
  const summitY = scale.getY({ elevationM: profile.maxElevationM });
  const renderDot = (sample: ProfileSample, fill: string, key?: number) => (
    <Circle
      key={key}
      cx={scale.getX(sample)}
      cy={scale.getY(sample)}
      r={5.5}
      fill={fill}
      stroke={MAP_COLORS.casing}
      strokeWidth={2}
    />
  );

  return (
    <Svg width={width} height={height}>
      <Line
        x1={0}
        x2={width}
        y1={summitY}
        y2={summitY}
        stroke={colors.border}
        strokeDasharray="3 4"
      />
      {selectedRanges.map(({ startM, endM }) => (
        <Rect
          key={startM}
          x={scale.getX({ distanceM: startM }) - SELECTION_MARGIN_DP}
          width={
            scale.getX({ distanceM: endM }) -
            scale.getX({ distanceM: startM }) +
            2 * SELECTION_MARGIN_DP
          }
          height={height}
          rx={SELECTION_MARGIN_DP}
          fill={colors.primary}
          fillOpacity={0.4}
        />
      ))}
      <ProfileAreas
        profile={profile}
        scale={scale}
        walkedM={position.distanceM}
        coloredRanges={coloredRanges}
      />
      {markDistancesM.map((distanceM, index) =>
        renderDot(getNearestSample(profile, distanceM), MAP_COLORS.recording, index),
      )}
      {cursor && (
        <Line
          x1={scale.getX(cursor)}
          x2={scale.getX(cursor)}
          y1={0}
          y2={height}
          stroke={colors.textMuted}
        />
      )}
      {cursor && renderDot(cursor, MAP_COLORS.route)}
      {progressM !== undefined && renderDot(position, MAP_COLORS.position)}
    </Svg>
  );
}
