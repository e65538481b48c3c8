import { getTilePath, TILE_SETS } from '@forcella/core/api/tileSets';
import { formatTileAddress, type TileAddress } from '@forcella/core/geometry/tiles';
import type { ReadTile } from '@forcella/core/routing/tileTask';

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

/** Fetches each tile once. `tiles` holds them by kind and address. */
export function createTileCache(serverUrl: string) {
  const tiles = new Map<string, Uint8Array>();
  const readTile: ReadTile = async (kind, address) => {
    const key = kind + formatTileAddress(address);
    const bytes = tiles.get(key) ?? (await fetchTile(serverUrl, kind, address));
    tiles.set(key, bytes);
    return bytes;
  };
  return { tiles, readTile };
}
