import { getBounds } from '../geometry/bounds';
import { formatTileAddress, getTileAddress, type TileAddress } from '../geometry/tiles';
import type { Track } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import type { RouteSegment } from './routeSegments';
import { listShadowCastingTiles } from './shadow';

const POINTS_PER_SLICE = 500;

export interface PointGroup {
  address: TileAddress;
  pointIndexes: number[];
}

/** Groups the points that have no elevation by their height tile. */
export function* groupPointsWithoutElevation(track: Track): SlicedTask<PointGroup[]> {
  const groups = new Map<string, PointGroup>();
  for (let index = 0; index < track.length; index++) {
    if (index % POINTS_PER_SLICE === 0) yield index / track.length;
    if (track[index].ele !== undefined) continue;
    const address = getTileAddress(track[index], HEIGHT_TILE_ZOOM);
    const key = formatTileAddress(address);
    const group = groups.get(key);
    if (group) group.pointIndexes.push(index);
    else groups.set(key, { address, pointIndexes: [index] });
  }
  return [...groups.values()];
}

/** Lists the height tiles whose terrain can cast a shadow on any of `segments`. */
export function* listRouteShadingTiles(
  segments: readonly RouteSegment[],
): SlicedTask<TileAddress[]> {
  const addresses = new Map<string, TileAddress>();
  for (let index = 0; index < segments.length; index++) {
    for (const address of listShadowCastingTiles(getBounds([segments[index].center]))) {
      addresses.set(formatTileAddress(address), address);
    }
    yield index / segments.length;
  }
  return [...addresses.values()];
}
