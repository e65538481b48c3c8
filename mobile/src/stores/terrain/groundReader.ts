import { containsCoordinate } from '@forcella/core/geometry/bounds';
import {
  formatTileAddress,
  getTileAddress,
  getTileBounds,
  type TileAddress,
} from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import type { GroundReader } from '@forcella/core/recording/terrainLimit';
import {
  decodeHeightTile,
  HEIGHT_TILE_BYTES,
  HEIGHT_TILE_ZOOM,
  type HeightTile,
  sampleGround,
} from '@forcella/core/terrain/heightTile';
import type { TileStore } from '../tiles/tileStore';

/** The tiles that meet at a corner. */
const MAX_TILE_COUNT = 4;

interface TileEntry {
  bounds: Bounds;
  /** `null` while it is being read, and when it is not stored or has no data. */
  tile: HeightTile | null;
}

/** Reads the terrain from stored height tiles. It is unknown until a tile's file has been read. */
export function createGroundReader(
  tileStore: Pick<TileStore, 'readStoredTile' | 'watchTileChanges'>,
): GroundReader {
  const entries = new Map<string, TileEntry>();
  let lastEntry: TileEntry | undefined;

  function addEntry(key: string, address: TileAddress): TileEntry {
    const entry: TileEntry = { bounds: getTileBounds(address), tile: null };
    const [oldestKey] = entries.keys();
    if (entries.size === MAX_TILE_COUNT) entries.delete(oldestKey);
    entries.set(key, entry);
    void tileStore.readStoredTile('heights', address).then((bytes) => {
      if (bytes?.length === HEIGHT_TILE_BYTES) entry.tile = decodeHeightTile(bytes);
    });
    return entry;
  }

  function findEntry(coordinate: Coordinate): TileEntry {
    if (lastEntry && containsCoordinate(lastEntry.bounds, coordinate)) return lastEntry;
    const address = getTileAddress(coordinate, HEIGHT_TILE_ZOOM);
    const key = formatTileAddress(address);
    lastEntry = entries.get(key) ?? addEntry(key, address);
    return lastEntry;
  }

  tileStore.watchTileChanges(({ kind, address }) => {
    if (kind === 'heights' && entries.delete(formatTileAddress(address))) lastEntry = undefined;
  });

  return function readGround(coordinate) {
    const { tile, bounds } = findEntry(coordinate);
    return tile ? sampleGround(tile, bounds, coordinate) : undefined;
  };
}
