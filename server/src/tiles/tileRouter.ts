import { getPremiumTileSet } from '@forcella/core/api/serverInfo';
import { TILE_SETS, type TileSet } from '@forcella/core/api/tileSets';
import { Router } from 'express';
import type { PremiumMapSource } from '../premium/premiumMaps';
import { sendTile } from './sendTile';
import { TILE_SOURCE_NAMES, type TileSource, type TileSources } from './tileSource';

export function createTileRouter(
  tileSources: TileSources,
  premiumMaps: readonly PremiumMapSource[],
): Router {
  const router = Router();

  function addRoute(tileSet: TileSet, source: TileSource | undefined): void {
    if (!source) return;
    router.get(tileSet.path.replace('{z}/{x}/{y}', ':z/:x/:y'), (request, response) =>
      sendTile(request, response, tileSet, source),
    );
  }

  for (const name of TILE_SOURCE_NAMES) addRoute(TILE_SETS[name], tileSources[name]);
  for (const { map, tileSource } of premiumMaps) addRoute(getPremiumTileSet(map), tileSource);
  return router;
}
