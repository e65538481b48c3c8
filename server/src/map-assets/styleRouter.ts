import { PREMIUM_MAP_IDS, type PremiumMap, type PremiumMapId } from '@forcella/core/api/serverInfo';
import { TILE_SETS } from '@forcella/core/api/tileSets';
import { createMapStyle } from '@forcella/core/map-style/createMapStyle';
import { EXTRA_LAYER_IDS } from '@forcella/core/map-style/offlineStyle';
import { createPremiumSource, createRasterSource } from '@forcella/core/map-style/sources';
import { COLOR_SCHEMES, FREE_MAP_IDS } from '@forcella/core/map-style/styleVariants';
import { LANGUAGES } from '@forcella/core/model/language';
import { UNIT_SYSTEMS } from '@forcella/core/model/units';
import { Router } from 'express';
import { z } from 'zod';
import { CACHE_CONTROL } from '../http/cacheControl';
import { HttpError } from '../http/httpError';
import { parseRequest } from '../http/parseRequest';

const parametersSchema = z.object({ id: z.enum([...FREE_MAP_IDS, ...PREMIUM_MAP_IDS]) });

const querySchema = z.object({
  // A pack stores tiles by URL, and behind a proxy only the client knows the URL that it uses.
  serverUrl: z.url({ protocol: /^https?$/ }).optional(),
  colorScheme: z.enum(COLOR_SCHEMES).default('light'),
  language: z.enum(LANGUAGES).default('en'),
  units: z.enum(UNIT_SYSTEMS).default('metric'),
  layers: z
    .string()
    .default('')
    .transform((list) => [...new Set(list.split(',').filter(Boolean))])
    .pipe(z.array(z.enum(EXTRA_LAYER_IDS))),
});

/**
 * Serves the styles that the app builds for itself. An offline pack downloads the sources of one
 * style URL, so `layers` adds the raster tile sets that the pack should hold too.
 */
export function createStyleRouter(premiumMaps: readonly PremiumMap[]): Router {
  function getPremiumMap(id: PremiumMapId): PremiumMap {
    const premiumMap = premiumMaps.find((map) => map.id === id);
    if (!premiumMap) throw new HttpError(404, 'notFound', `This server has no premium map ${id}`);
    return premiumMap;
  }

  return Router().get('/styles/:id.json', (request, response) => {
    const { id } = parseRequest(parametersSchema, request.params);
    const { layers, ...options } = parseRequest(querySchema, request.query);
    const serverUrl = options.serverUrl ?? `${request.protocol}://${request.host}`;
    const baseMap = id === 'hiking' || id === 'mtb' ? id : getPremiumMap(id);
    const style = createMapStyle({ ...options, serverUrl, baseMap });
    for (const layerId of layers) {
      style.sources[layerId] =
        layerId === 'slope'
          ? createRasterSource(serverUrl, TILE_SETS.slope)
          : createPremiumSource(serverUrl, getPremiumMap(layerId));
      style.layers.push({ id: layerId, type: 'raster', source: layerId });
    }
    response.set('Cache-Control', CACHE_CONTROL.shortLived).json(style);
  });
}
