import type { Bounds } from '@forcella/core/geometry/bounds';
import { formatTileAddress, listTiles, type TileAddress } from '@forcella/core/geometry/tiles';
import { getDataTileRanges } from '@forcella/core/offline/regionDefinition';
import type { DataTileKind, TileStore } from '../tiles/tileStore';

interface DataTile {
  kind: DataTileKind;
  address: TileAddress;
}

/** Lists a region's junction and height tiles, always in the same order. */
export function listDataTiles(bounds: Bounds): DataTile[] {
  return getDataTileRanges(bounds).flatMap(({ kind, range }) =>
    listTiles(range).map((address) => ({ kind, address })),
  );
}

/** Deletes the data tiles of `bounds` that none of `keptBounds` needs. */
export async function deleteDataTiles(
  tiles: TileStore,
  bounds: Bounds,
  keptBounds: Bounds[],
): Promise<void> {
  const formatKey = ({ kind, address }: DataTile) => `${kind}/${formatTileAddress(address)}`;
  const keptKeys = new Set(keptBounds.flatMap(listDataTiles).map(formatKey));
  for (const tile of listDataTiles(bounds)) {
    if (!keptKeys.has(formatKey(tile))) await tiles.deleteTile(tile.kind, tile.address);
  }
}
