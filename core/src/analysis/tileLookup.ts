import { TILE_SETS } from '../api/tileSets';
import { formatTileAddress, getTileAddress } from '../geometry/tiles';
import type { JunctionTile } from '../junctions/junctionTile';
import type { Coordinate } from '../model/track';

/** Returns the tile that contains `coordinate`, if it is loaded. */
export type TileLookup = (coordinate: Coordinate) => JunctionTile | undefined;

export function createTileLookup(tiles: readonly JunctionTile[]): TileLookup {
  const tilesByAddress = new Map(tiles.map((tile) => [formatTileAddress(tile.address), tile]));
  return (coordinate) =>
    tilesByAddress.get(formatTileAddress(getTileAddress(coordinate, TILE_SETS.junctions.maxZoom)));
}
