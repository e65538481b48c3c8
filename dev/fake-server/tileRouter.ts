import { gunzipSync } from 'node:zlib';
import { findLeg } from '@forcella/core/routing/findLeg';
import { createTileGraph } from '@forcella/core/routing/tileGraph';
import { runTileTask, type ReadTile } from '@forcella/core/routing/tileTask';
import type { Router } from '@forcella/server/routing/router';
import type { TileSources } from '@forcella/server/tiles/tileSource';

/** Reads tiles as the phone receives them from a server with `sources`. */
export function createTileReader(sources: TileSources): ReadTile {
  return async (kind, address) => {
    const bytes = await sources[kind]?.getTile(address);
    if (!bytes) return new Uint8Array();
    return sources[kind]?.contentEncoding === 'gzip' ? gunzipSync(bytes) : bytes;
  };
}

/** The phone's router behind the server's interface. */
export function createTileRouter(readTile: ReadTile): Router {
  return {
    async findLeg(request) {
      const result = await runTileTask(findLeg(createTileGraph(), request), readTile);
      if (result.status === 'found')
        return { status: 'found', line: result.path.line, ways: result.path.ways };
      return result.status === 'noPathNearby' ? result : { status: 'noConnection' };
    },
  };
}
