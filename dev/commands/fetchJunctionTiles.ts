import { getTilePath, TILE_SETS } from '@forcella/core/api/tileSets';
import type { JunctionTile } from '@forcella/core/junctions/junctionTile';
import { decodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { listJunctionTiles } from '@forcella/core/junctions/tilesAlongTrack';
import type { Track } from '@forcella/core/model/track';

/** Resolves to the junction tiles along `track`, without those for which the server has no data. */
export async function fetchJunctionTiles(serverUrl: string, track: Track): Promise<JunctionTile[]> {
  const tiles = await Promise.all(
    listJunctionTiles(track).map(async (address) => {
      const url = serverUrl.replace(/\/$/, '') + getTilePath(TILE_SETS.junctions, address);
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return bytes.length > 0 ? [decodeJunctionTile(bytes)] : [];
    }),
  );
  return tiles.flat();
}
