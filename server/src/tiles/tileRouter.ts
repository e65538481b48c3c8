import { TILE_SETS } from '@forcella/core/api/tileSets';
import { Router } from 'express';
import { getRoutePath, sendTile } from './sendTile';
import { TILE_SOURCE_NAMES, type TileSources } from './tileSource';

export function createTileRouter(tileSources: TileSources): Router {
  const router = Router();
  for (const name of TILE_SOURCE_NAMES) {
    const [tileSet, source] = [TILE_SETS[name], tileSources[name]];
    if (!source) continue;
    router.get(getRoutePath(tileSet), (request, response) =>
      sendTile(request, response, tileSet, source),
    );
  }
  return router;
}
