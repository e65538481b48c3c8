import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';

/**
 * A gap in the elevations of up to 100 m, such as a recording's first fixes, counts as `complete`.
 */
export const MAX_IGNORED_GAP_M = 100;

/** Unless it is `complete`, a line's ascent, descent and estimated time are minimums. */
export const ELEVATION_COVERAGES = ['complete', 'partial', 'none'] as const;
export type ElevationCoverage = (typeof ELEVATION_COVERAGES)[number];

interface CoverageState {
  previous?: TrackPoint;
  gapM: number;
  hasElevation: boolean;
  hasLongGap: boolean;
}

export function createCoverageAccumulator(
  state: CoverageState = { gapM: 0, hasElevation: false, hasLongGap: false },
) {
  let { previous, gapM, hasElevation, hasLongGap } = state;
  return {
    createCopy: () => createCoverageAccumulator({ previous, gapM, hasElevation, hasLongGap }),
    addPoint(point: TrackPoint): void {
      if (previous && (previous.ele === undefined || point.ele === undefined) && !hasLongGap) {
        if (!point.isAfterBreak) gapM += getDistanceM(previous, point);
        hasLongGap = gapM > MAX_IGNORED_GAP_M;
      }
      previous = point;
      if (point.ele === undefined) return;
      hasElevation = true;
      gapM = 0;
    },
    getCoverage(): ElevationCoverage {
      if (!hasElevation) return 'none';
      return hasLongGap ? 'partial' : 'complete';
    },
  };
}

export function getElevationCoverage(track: Track): ElevationCoverage {
  const accumulator = createCoverageAccumulator();
  for (const point of track) accumulator.addPoint(point);
  return accumulator.getCoverage();
}
