import { listOffGroundIndexes } from '@forcella/core/analysis/offGround';
import type { LinePoint, SamplingPlan } from '@forcella/core/elevation/samplingPlan';
import { decodeJunctionTiles } from '@forcella/core/junctions/tileCodec';
import { listRouteWindows, listWindowTiles } from '@forcella/core/map-matching/routeWindows';
import { buildRouteIndex } from '@forcella/core/route-index/routeIndex';
import { runInSlices } from '../../tasks/runInSlices';
import type { TileStore } from '../tiles/tileStore';

/** A gap of 2 samples has an even gradient on any way, so it needs no map matching. */
const MIN_SAMPLE_COUNT = 3;

/** Returns a copy of the plan's line, with `isOffGround` where a gap follows a bridge or tunnel. */
export async function markOffGround(
  getTile: TileStore['getTile'],
  plan: SamplingPlan,
): Promise<{ line: LinePoint[]; hasMissingTiles: boolean }> {
  const result = { line: plan.line.slice(), hasMissingTiles: false };
  const samples = plan.gaps.filter((gap) => gap.length >= MIN_SAMPLE_COUNT).flat();
  if (samples.length === 0) return result;

  const startIndex = samples[0].pointIndex;
  const points = plan.line.slice(startIndex, samples[samples.length - 1].pointIndex + 1);
  const routeIndex = await runInSlices(buildRouteIndex(points));
  for (const window of listRouteWindows(routeIndex)) {
    const addresses = await runInSlices(listWindowTiles(routeIndex, window));
    const encodedTiles = await Promise.all(
      addresses.map((address) => getTile('junctions', address)),
    );
    if (encodedTiles.includes(null)) result.hasMissingTiles = true;
    const tiles = await runInSlices(
      decodeJunctionTiles(encodedTiles.filter((bytes) => bytes !== null)),
    );
    for (const index of await runInSlices(listOffGroundIndexes(routeIndex, tiles, window))) {
      result.line[startIndex + index] = { ...points[index], isOffGround: true };
    }
  }
  return result;
}
