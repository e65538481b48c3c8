import { mergeRanges, type DistanceRange } from '@forcella/core/analysis/ranges';
import type { ElevationProfile } from '@forcella/core/statistics/elevationProfile';

/** Removes the parts with no elevations from `ranges`, so that they are not drawn as level. */
export function clipToKnownRanges(
  { samples }: ElevationProfile,
  ranges: readonly DistanceRange[],
): DistanceRange[] {
  const knownRanges = mergeRanges(
    samples.slice(1).flatMap((to, index) => {
      const from = samples[index];
      return from.isUnknown || to.isUnknown ? [] : { startM: from.distanceM, endM: to.distanceM };
    }),
  );
  return ranges
    .flatMap(({ startM, endM }) =>
      knownRanges.map((known) => ({
        startM: Math.max(startM, known.startM),
        endM: Math.min(endM, known.endM),
      })),
    )
    .filter(({ startM, endM }) => startM < endM);
}
