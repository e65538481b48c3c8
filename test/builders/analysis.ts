import { analyzeRoute, type AnalysisOptions } from '@forcella/core/analysis/analyzeRoute';
import type { JunctionTile } from '@forcella/core/junctions/junctionTile';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import type { Way } from '@forcella/core/ways/way';
import { createJunctionTiles } from './junctionTiles';
import { createRoute } from './progress';

const WAY_LENGTH_M = 200;

/** Creates a straight path eastward from `ORIGIN`, with 200 m for each of `ways`. */
export function createWayChain(ways: Partial<Way>[]) {
  const fixtures = ways.map((way, index) => ({
    ...way,
    points: `${index * WAY_LENGTH_M},0 ${(index + 1) * WAY_LENGTH_M},0`,
  }));
  return { points: `0,0 ${ways.length * WAY_LENGTH_M},0`, tiles: createJunctionTiles(fixtures) };
}

export function analyzePoints(
  points: string,
  tiles: JunctionTile[],
  options: Partial<AnalysisOptions> = {},
) {
  return runToCompletion(
    analyzeRoute(createRoute(points), tiles, {
      activity: 'hiking',
      date: '2026-07-01',
      ...options,
    }),
  );
}

export function analyzeWayChain(ways: Partial<Way>[], options: Partial<AnalysisOptions> = {}) {
  const { points, tiles } = createWayChain(ways);
  return analyzePoints(points, tiles, options);
}
