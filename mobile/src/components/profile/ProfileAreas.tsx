import {
  compareStarts,
  listUncoveredRanges,
  mergeRanges,
  type DistanceRange,
} from '@forcella/core/analysis/ranges';
import { sliceProfile, type ElevationProfile } from '@forcella/core/statistics/elevationProfile';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import type { ColoredRange } from '../../styles/analysisColors';
import { MAP_COLORS } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { clipToKnownRanges } from './knownRanges';
import type { PlotScale } from './plotScale';

interface PlotProps {
  profile: ElevationProfile;
  scale: PlotScale;
}

interface AreaProps extends PlotProps {
  ranges: readonly DistanceRange[];
  fill: string;
  stroke: string;
}

/** Draws any number of ranges with two paths, since each path is a native view. */
function Area({ profile, scale, ranges, fill, stroke }: AreaProps) {
  let linePath = '';
  let areaPath = '';
  for (const { startM, endM } of clipToKnownRanges(profile, ranges)) {
    const points = sliceProfile(profile, startM, endM);
    const line = `M${points.map((point) => `${scale.getX(point).toFixed(1)} ${scale.getY(point).toFixed(1)}`).join('L')}`;
    linePath += line;
    areaPath += `${line}V${scale.baselineY}H${scale.getX(points[0]).toFixed(1)}Z`;
  }
  return (
    <>
      <Path d={areaPath} fill={fill} fillOpacity={0.28} />
      <Path
        d={linePath}
        fill="none"
        stroke={stroke}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}

interface ProfileAreasProps extends PlotProps {
  walkedM: number;
  coloredRanges?: readonly ColoredRange[];
}

/**
 * The profile's line and area. Ranges outside `walkedM` and `coloredRanges` use the theme's colors.
 */
export const ProfileAreas = memo(function ProfileAreas({
  walkedM,
  coloredRanges = [],
  ...plot
}: ProfileAreasProps) {
  const { colors } = useTheme();
  const walkedRanges = walkedM > 0 ? [{ startM: 0, endM: walkedM, color: MAP_COLORS.walked }] : [];
  const ranges = coloredRanges.concat(walkedRanges);
  const plainRanges = listUncoveredRanges(
    mergeRanges(ranges.slice().sort(compareStarts)),
    plot.profile.distanceM,
  );
  return (
    <>
      {plainRanges.length > 0 && (
        <Area {...plot} ranges={plainRanges} fill={colors.primary} stroke={colors.secondary} />
      )}
      {[...new Set(ranges.map(({ color }) => color))].map((color) => (
        <Area
          key={color}
          {...plot}
          ranges={ranges.filter((range) => range.color === color)}
          fill={color}
          stroke={color}
        />
      ))}
    </>
  );
});
