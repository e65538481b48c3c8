import type { ElevationProfile, ProfileSample } from '@forcella/core/statistics/elevationProfile';

/** Exceeds the outer radius of a marker dot, 6.5 dp, so that the plot's edges do not clip it. */
const MARGIN_DP = 7;
/**
 * The vertical axis spans at least 100 m, so that a flat profile is not scaled to the full height.
 */
const MIN_ELEVATION_SPAN_M = 100;

export interface PlotScale {
  baselineY: number;
  getX: (sample: Pick<ProfileSample, 'distanceM'>) => number;
  getY: (sample: Pick<ProfileSample, 'elevationM'>) => number;
}

export function createPlotScale(
  profile: ElevationProfile,
  width: number,
  height: number,
): PlotScale {
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, profile.maxElevationM - profile.minElevationM);
  return {
    baselineY: height,
    getX: ({ distanceM }) => MARGIN_DP + (distanceM / profile.distanceM) * (width - 2 * MARGIN_DP),
    getY: ({ elevationM }) =>
      height -
      MARGIN_DP -
      ((elevationM - profile.minElevationM) / spanM) * (height - 2 * MARGIN_DP),
  };
}
