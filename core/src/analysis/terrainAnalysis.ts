import { scaleProgress } from '../tasks/scaleProgress';
import type { SlicedTask } from '../tasks/slicedTask';
import type { TerrainSurface } from '../terrain/surface';
import type { DifficultyClass } from './breakdowns';
import { createFindings, type Finding } from './finding';
import { intersectRanges, type Breakdown, type DistanceRange } from './ranges';
import type { SampleRange } from './sampleRanges';
import { measureSlopes, type Slopes } from './slopes';

/** From a slope of 35°, ungraded terrain is reported as a risk of falling. */
export const VERY_STEEP_DEG = 35;
/** A steep range is reported from 50 m, about two cells of the elevation model. */
const MIN_STEEP_RANGE_M = 50;

interface TerrainAnalysis {
  findings: Finding[];
  slopes: Slopes | null;
  lacksHeights: boolean;
}

function listVerySteepRanges({ steepTerrain }: Slopes, window: DistanceRange) {
  const steepRanges = steepTerrain
    .filter(({ minDeg }) => minDeg === VERY_STEEP_DEG)
    .flatMap(({ ranges }) => ranges)
    .filter(({ startM, endM }) => endM - startM >= MIN_STEEP_RANGE_M);
  return intersectRanges(steepRanges, [window]);
}

/** Without snow, the slope is evaluated only for `samples` whose way has no grade. */
export function* analyzeBareTerrain(
  samples: readonly SampleRange[],
  difficulty: Breakdown<DifficultyClass>,
  terrain: TerrainSurface | undefined,
  window: DistanceRange,
): SlicedTask<TerrainAnalysis> {
  function measureClass(difficultyClass: DifficultyClass): SlicedTask<Slopes> {
    const ranges = difficulty.ranges.filter(({ value }) => value === difficultyClass);
    return measureSlopes(intersectRanges(samples, ranges), terrain);
  }

  const ungraded = yield* scaleProgress(measureClass('ungraded'), 0, 0.5);
  const offPath = yield* scaleProgress(measureClass('offPath'), 0.5, 1);
  return {
    findings: [
      ...createFindings({ kind: 'steepUngraded' }, listVerySteepRanges(ungraded, window)),
      ...createFindings({ kind: 'steepOffPath' }, listVerySteepRanges(offPath, window)),
    ],
    slopes: null,
    lacksHeights: ungraded.unknownM + offPath.unknownM > 0,
  };
}

/** On snow, the slope of all `samples` is evaluated, because of the avalanche risk. */
export function* analyzeSnowTerrain(
  samples: readonly SampleRange[],
  terrain: TerrainSurface | undefined,
): SlicedTask<TerrainAnalysis> {
  const slopes = yield* measureSlopes(samples, terrain);
  return { findings: [], slopes, lacksHeights: slopes.unknownM > 0 };
}
