import {
  type ElevationProfile,
  getNearestSample,
  type ProfileSample,
} from '@forcella/core/statistics/elevationProfile';
import { memo, useMemo } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { MAP_COLORS } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

/** Room for a dot at the plot's edges. */
const MARGIN = 7;
/** A flat route must not fill the plot's height and look like a mountain. */
const MIN_ELEVATION_SPAN_M = 100;

interface PlotScale {
  baselineY: number;
  getX: (sample: ProfileSample) => number;
  getY: (sample: Pick<ProfileSample, 'elevationM'>) => number;
}

function createPlotScale(profile: ElevationProfile, width: number, height: number): PlotScale {
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, profile.maxElevationM - profile.minElevationM);
  return {
    baselineY: height,
    getX: ({ distanceM }) => MARGIN + (distanceM / profile.distanceM) * (width - 2 * MARGIN),
    getY: ({ elevationM }) =>
      height - MARGIN - ((elevationM - profile.minElevationM) / spanM) * (height - 2 * MARGIN),
  };
}

interface AreaProps {
  profile: ElevationProfile;
  scale: PlotScale;
  fromM: number;
  toM: number;
  fill: string;
  stroke: string;
}

const Area = memo(function Area({ profile, scale, fromM, toM, fill, stroke }: AreaProps) {
  const samples = profile.samples.filter(({ distanceM }) => distanceM >= fromM && distanceM <= toM);
  if (samples.length < 2) return null;
  const line = `M${samples.map((sample) => `${scale.getX(sample).toFixed(1)} ${scale.getY(sample).toFixed(1)}`).join('L')}`;
  return (
    <>
      <Path
        d={`${line}V${scale.baselineY}H${scale.getX(samples[0])}Z`}
        fill={fill}
        fillOpacity={0.28}
      />
      <Path
        d={line}
        fill="none"
        stroke={stroke}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
});

interface ProfilePlotProps {
  profile: ElevationProfile;
  width: number;
  height: number;
  progressM?: number;
  markDistancesM?: readonly number[];
  cursor?: ProfileSample | null;
}

export function ProfilePlot({
  profile,
  width,
  height,
  progressM,
  markDistancesM = [],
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
      <Area
        profile={profile}
        scale={scale}
        fromM={0}
        toM={position.distanceM}
        fill={MAP_COLORS.walked}
        stroke={MAP_COLORS.walked}
      />
      <Area
        profile={profile}
        scale={scale}
        fromM={position.distanceM}
        toM={Infinity}
        fill={colors.primary}
        stroke={colors.secondary}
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
