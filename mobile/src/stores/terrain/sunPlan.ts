import { getElevationCoverage } from '@forcella/core/elevation/elevationCoverage';
import type { Activity } from '@forcella/core/model/activity';
import type { Track } from '@forcella/core/model/track';
import { type Outing, simulateOutings } from '@forcella/core/terrain/outings';
import {
  type IlluminatedSegment,
  illuminateSegments,
} from '@forcella/core/terrain/routeIllumination';
import {
  type RouteSegment,
  RouteTooLongError,
  splitIntoSegments,
} from '@forcella/core/terrain/routeSegments';
import type { TerrainSurface } from '@forcella/core/terrain/surface';
import { listRouteShadingTiles } from '@forcella/core/terrain/trackTiles';
import { runInSlices } from '../../tasks/runInSlices';
import { type HeightSource, MAX_HEIGHT_TILE_COUNT } from './heightSource';

/** The part of a sun plan that is the same on every day. */
interface RouteTerrain {
  segments: RouteSegment[];
  surface: TerrainSurface;
}

export interface SunPlan {
  segments: IlluminatedSegment[];
  /** One for each step of the day. */
  outings: Outing[];
}

function* planRouteTerrain(track: Track, activity: Activity) {
  const segments = yield* splitIntoSegments(track, activity);
  return { segments, addresses: yield* listRouteShadingTiles(segments) };
}

/** Rejects with `RouteTooLongError` before any download if the route is past a limit. */
export async function loadRouteTerrain(
  heights: HeightSource,
  track: Track,
  activity: Activity,
): Promise<RouteTerrain> {
  const { segments, addresses } = await runInSlices(planRouteTerrain(track, activity));
  if (addresses.length > MAX_HEIGHT_TILE_COUNT) {
    throw new RouteTooLongError(
      `track must need at most ${MAX_HEIGHT_TILE_COUNT} height tiles, needs ${addresses.length}`,
    );
  }
  const surface = await heights.readSurface(addresses);
  if (getElevationCoverage(track) === 'complete') return { segments, surface };
  const filledTrack = await heights.fillElevations(track);
  return { segments: await runInSlices(splitIntoSegments(filledTrack, activity)), surface };
}

export async function computeSunPlan(
  terrain: RouteTerrain,
  dayStepsMs: readonly number[],
): Promise<SunPlan> {
  const segments = await runInSlices(
    illuminateSegments(terrain.surface, terrain.segments, dayStepsMs),
  );
  return { segments, outings: await runInSlices(simulateOutings(segments, dayStepsMs)) };
}
