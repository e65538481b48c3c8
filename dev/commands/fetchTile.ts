import { getTilePath, TILE_SETS } from '@forcella/core/api/tileSets';
import type { TileAddress } from '@forcella/core/geometry/tiles';

/** Resolves to zero bytes for a tile for which the server has no data. */
export async function fetchTile(
  serverUrl: string,
  kind: keyof typeof TILE_SETS,
  address: TileAddress,
): Promise<Uint8Array> {
  const url = serverUrl.replace(/\/$/, '') + getTilePath(TILE_SETS[kind], address);
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
