import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import type { ReadTile } from '@forcella/core/routing/tileTask';
import { HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';

const TILE_URL_PATTERN = /\/tiles\/(junctions|heights|places)\/(\d+)\/(\d+)\/(\d+)/;

const readEmptyTile: ReadTile = (kind, address) =>
  Promise.resolve(
    kind === 'heights'
      ? new Uint8Array(HEIGHT_TILE_BYTES)
      : encodeJunctionTile({ address, edges: [], landmarks: [], sanctuaries: [] }),
  );

/** A server that answers only requests for data tiles, by default with flat terrain and no paths. */
export function createFakeTileServer(readTile = readEmptyTile, placeTile?: Uint8Array) {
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
      const kind = match[1] === 'heights' ? 'heights' : 'junctions';
      const bytes =
        (match[1] === 'places' ? placeTile : await readTile(kind, { z, x, y })) ?? new Uint8Array();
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
