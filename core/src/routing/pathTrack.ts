import { planSampling } from '../elevation/samplingPlan';
import { applyTerrainElevations } from '../elevation/terrainElevations';
import { getBounds } from '../geometry/bounds';
import { densifyOnGround } from '../geometry/densifyOnGround';
import { roundPoint } from '../geometry/roundPoint';
import type { Track } from '../model/track';
import type { FoundPath } from './foundPath';
import { getHeightM, loadHeights } from './graphHeights';
import type { TileGraph } from './tileGraph';
import type { TileTask } from './tileTask';

const SAMPLES_PER_SLICE = 300;

/** Adds the elevations that `track` lacks, as far as height tiles are in reach. */
export function* addMissingElevations({ heights }: TileGraph, track: Track): TileTask<Track> {
  const plan = yield* planSampling(track);
  const elevationsM: (number | undefined)[] = [];
  for (let start = 0; start < plan.coordinates.length; start += SAMPLES_PER_SLICE) {
    yield start / plan.coordinates.length;
    const coordinates = plan.coordinates.slice(start, start + SAMPLES_PER_SLICE);
    yield* loadHeights(heights, getBounds(coordinates));
    for (const coordinate of coordinates) {
      const heightM = getHeightM(heights, coordinate);
      elevationsM.push(Number.isNaN(heightM) ? undefined : heightM);
    }
  }
  return (yield* applyTerrainElevations(plan, elevationsM)).map(roundPoint);
}

/** Returns the line of a path with elevations. */
export function createPathTrack(
  graph: TileGraph,
  { line }: Pick<FoundPath<unknown>, 'line'>,
): TileTask<Track> {
  return addMissingElevations(graph, densifyOnGround(line));
}
