import { formatTileAddress, type TileAddress } from '@forcella/core/geometry/tiles';
import type { Landmark } from '@forcella/core/junctions/junctionTile';
import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import type { FoundPath } from '@forcella/core/routing/foundPath';
import type { ReadTile } from '@forcella/core/routing/tileTask';
import { encodeHeightTile } from '@forcella/core/terrain/heightTile';
import { createJunctionTiles, type WayFixture } from './junctionTiles';
import { createReliefTile, type Relief } from './relief';

interface NetworkOptions {
  landmarks?: Landmark[];
  /** Without it, no height is known. */
  relief?: Relief;
  isMissing?: (address: TileAddress) => boolean;
}

/** Reads the encoded tiles of a network. All other tiles are empty. */
export function createTileReader(
  ways: WayFixture[],
  { landmarks, relief, isMissing }: NetworkOptions = {},
): ReadTile {
  const tiles = new Map(
    createJunctionTiles(ways, landmarks).map((tile) => [
      formatTileAddress(tile.address),
      encodeJunctionTile(tile),
    ]),
  );
  return async (kind, address) => {
    if (kind === 'heights')
      return relief ? encodeHeightTile(createReliefTile(relief, address)) : null;
    return isMissing?.(address)
      ? null
      : (tiles.get(formatTileAddress(address)) ?? new Uint8Array());
  };
}

/** Lists each named way of a path once, in the order of travel. */
export function listWayNames({ steps }: FoundPath<unknown>): string[] {
  return [...new Set(steps.flatMap(({ edge }) => edge.way.name ?? []))];
}
