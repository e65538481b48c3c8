import { TILE_SETS } from '../api/tileSets';
import { listTiles, type TileAddress } from '../geometry/tiles';
import {
  JUNCTION_MARGIN_M,
  listTilesAlongSamples,
  sampleTrack,
} from '../junctions/tilesAlongTrack';
import type { Bounds } from '../model/bounds';
import type { Track } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { getDataTileRanges } from './regionDefinition';

/** The tile sets that the app computes with, and so stores itself. */
export const DATA_TILE_KINDS = ['junctions', 'heights', 'places'] as const;
export type DataTileKind = (typeof DATA_TILE_KINDS)[number];

export interface DataTile {
  kind: DataTileKind;
  address: TileAddress;
}

/** Tiles are stored to 1,500 m on each side of a route, for offline rerouting. */
export const CORRIDOR_MARGIN_M = 1500;

/** Returns a key such as `heights/12-2156-1438`, which is also the path of the tile's file. */
export function getTileKey(kind: DataTileKind, { z, x, y }: TileAddress): string {
  return `${kind}/${z}-${x}-${y}`;
}

/** `key` must be a result of `getTileKey`. */
export function parseTileKey(key: string): DataTile {
  const [kind, name] = key.split('/');
  const [z, x, y] = name.split('-').map(Number);
  return { kind: kind as DataTileKind, address: { z, x, y } };
}

/** A place tile only adds the season of a hut, which is shown as unknown without it. */
export function isRequiredForGuidance(key: string): boolean {
  return !key.startsWith('places/');
}

/** The order must stay, since a stored region counts the tiles that it has downloaded. */
export function listRegionTileKeys(bounds: Bounds): string[] {
  return getDataTileRanges(bounds).flatMap(({ kind, range }) =>
    listTiles(range).map((address) => getTileKey(kind, address)),
  );
}

interface Corridor {
  /** The tiles that the instructions and warnings come from. */
  instructionKeys: string[];
  /** All tiles, starting with `instructionKeys`. */
  tileKeys: string[];
  /** Whether the corridor ends before the track does. */
  isTruncated: boolean;
}

export function* buildCorridor(track: Track): SlicedTask<Corridor> {
  const samples = yield* sampleTrack(track);
  function* listKeys(kind: DataTileKind, marginM: number): SlicedTask<string[]> {
    const addresses = yield* listTilesAlongSamples(samples, TILE_SETS[kind].maxZoom, marginM);
    return addresses.map((address) => getTileKey(kind, address));
  }

  const instructionKeys = yield* listKeys('junctions', JUNCTION_MARGIN_M);
  let keys = instructionKeys;
  for (const kind of DATA_TILE_KINDS)
    keys = keys.concat(yield* listKeys(kind, CORRIDOR_MARGIN_M + JUNCTION_MARGIN_M));
  return { instructionKeys, tileKeys: Array.from(new Set(keys)), isTruncated: samples.isTruncated };
}

export function* listCorridorTileKeys(track: Track): SlicedTask<string[]> {
  return (yield* buildCorridor(track)).tileKeys;
}
