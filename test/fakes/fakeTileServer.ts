import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';

const TILE_URL_PATTERN = /\/tiles\/(junctions|heights)\/(\d+)\/(\d+)\/(\d+)/;

/** A server with flat terrain and no paths, which answers only requests for data tiles. */
export function createFakeTileServer() {
  const server = {
    /** The key of each requested tile, in the order of the requests. */
    requestedKeys: [] as string[],
    getStatus: (() => 200) as (key: string) => number | Promise<number>,
    fetch: (async (url: string) => {
      const match = TILE_URL_PATTERN.exec(url);
      if (!match) throw new TypeError('Network request failed');
      const [z, x, y] = match.slice(2).map(Number);
      const key = `${match[1]}/${z}-${x}-${y}`;
      server.requestedKeys.push(key);
      const status = await server.getStatus(key);
      const bytes =
        match[1] === 'heights'
          ? new Uint8Array(HEIGHT_TILE_BYTES)
          : encodeJunctionTile({ address: { z, x, y }, edges: [], landmarks: [], sanctuaries: [] });
      return {
        status,
        ok: status === 200,
        headers: new Map(),
        json: () => Promise.resolve(null),
        arrayBuffer: () => Promise.resolve(bytes.slice().buffer),
      };
    }) as unknown as typeof fetch,
  };
  return server;
}
