import { getShadowTileSet, TILE_SETS } from '@forcella/core/api/tileSets';
import { Router } from 'express';
import { z } from 'zod';
import { parseRequest } from '../http/parseRequest';
import { sendTile } from '../tiles/sendTile';
import type { TileSource } from '../tiles/tileSource';

export interface TerrainOverlays {
  slope: TileSource;
  getShadowSource: (timestampMs: number) => TileSource;
}

const querySchema = z.discriminatedUnion('layer', [
  z.object({ layer: z.literal('slope') }),
  z.object({ layer: z.literal('shadow'), time: z.iso.datetime({ offset: true }) }),
]);

export function createTerrainRouter({ slope, getShadowSource }: TerrainOverlays): Router {
  return Router().get('/terrain/:z/:x/:y', (request, response) => {
    const query = parseRequest(querySchema, { layer: 'slope', ...request.query });
    if (query.layer === 'slope') return sendTile(request, response, TILE_SETS.slope, slope);
    const timestampMs = Date.parse(query.time);
    return sendTile(request, response, getShadowTileSet(timestampMs), getShadowSource(timestampMs));
  });
}
