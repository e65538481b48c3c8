import type { SlicedTask } from '../tasks/slicedTask';
import type { TerrainSurface } from '../terrain/surface';
import { getSurfaceSlopeDeg } from '../terrain/surfaceSlope';
import { mergeRanges, sumLengthsM, type DistanceRange } from './ranges';
import { mapSamples, type SampleRange } from './sampleRanges';

/** The limits by which avalanche bulletins call a slope steep, very steep and extremely steep. */
const SLOPE_LIMITS_DEG = [30, 35, 40] as const;

interface SteepTerrain {
  minDeg: (typeof SLOPE_LIMITS_DEG)[number];
  /** Where the terrain is at least that steep, so they include those of the higher limits. */
  ranges: DistanceRange[];
  lengthM: number;
}

/** The slope of the terrain under a line, whichever way the line crosses it. */
export interface Slopes {
  /** One for each limit, in rising order. */
  steepTerrain: SteepTerrain[];
  unknownM: number;
}

export function* measureSlopes(
  samples: readonly SampleRange[],
  terrain: TerrainSurface | undefined,
): SlicedTask<Slopes> {
  const slopesDeg = yield* mapSamples(samples, (sample) =>
    terrain ? getSurfaceSlopeDeg(terrain, sample) : NaN,
  );
  return {
    steepTerrain: SLOPE_LIMITS_DEG.map((minDeg) => {
      const ranges = mergeRanges(samples.filter((_, index) => slopesDeg[index] >= minDeg));
      return { minDeg, ranges, lengthM: sumLengthsM(ranges) };
    }),
    unknownM: sumLengthsM(samples.filter((_, index) => Number.isNaN(slopesDeg[index]))),
  };
}
