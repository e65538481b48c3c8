import type { JunctionTile } from '@forcella/core/junctions/junctionTile';
import { decodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { listJunctionTiles } from '@forcella/core/junctions/tilesAlongTrack';
import type { Track } from '@forcella/core/model/track';
import { fetchTile } from './fetchTile';

/** Resolves to the junction tiles along `track`, without those for which the server has no data. */
export async function fetchJunctionTiles(serverUrl: string, track: Track): Promise<JunctionTile[]> {
  const tiles = await Promise.all(
    listJunctionTiles(track).map(async (address) => {
      const bytes = await fetchTile(serverUrl, 'junctions', address);
      return bytes.length > 0 ? [decodeJunctionTile(bytes)] : [];
    }),
  );
  return tiles.flat();
}
