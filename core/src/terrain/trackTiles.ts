import { getBounds } from '../geometry/bounds';
import { formatTileAddress, getTileAddress, type TileAddress } from '../geometry/tiles';
import type { Coordinate } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import type { RouteSegment } from './routeSegments';
import { listShadowCastingTiles } from './shadow';

const POINTS_PER_SLICE = 500;

export interface CoordinateGroup {
  address: TileAddress;
  indexes: number[];
}

export function* groupByHeightTile(
  coordinates: readonly Coordinate[],
): SlicedTask<CoordinateGroup[]> {
  const groups = new Map<number, CoordinateGroup>();
  for (let index = 0; index < coordinates.length; index++) {
    if (index % POINTS_PER_SLICE === 0) yield index / coordinates.length;
    const address = getTileAddress(coordinates[index], HEIGHT_TILE_ZOOM);
    const key = (address.y << HEIGHT_TILE_ZOOM) + address.x;
    const group = groups.get(key);
    if (group) group.indexes.push(index);
    else groups.set(key, { address, indexes: [index] });
  }
  return [...groups.values()];
}

/** Lists the height tiles that contain `tiles`, which are of the same zoom or a higher one. */
export function listCoveringHeightTiles(tiles: readonly TileAddress[]): TileAddress[] {
  const addresses = tiles.map(({ z, x, y }) => {
    const shift = z - HEIGHT_TILE_ZOOM;
    return { z: HEIGHT_TILE_ZOOM, x: x >> shift, y: y >> shift };
  });
  return [...new Map(addresses.map((address) => [formatTileAddress(address), address])).values()];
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
