import type { ServerInfo } from '@forcella/core/api/serverInfo';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { CACHE_CONTROL } from './http/cacheControl';
import { createErrorHandler } from './http/errorHandler';
import { HttpError } from './http/httpError';
import { createRateLimiter, DEFAULT_RATE_LIMITS, type RateLimits } from './http/rateLimiter';
import { createMapAssetRouter } from './map-assets/mapAssetRouter';
import { createStyleRouter } from './map-assets/styleRouter';
import type { PlaceRepository } from './places/placeRepository';
import { createPlaceRouter } from './places/placeRouter';
import type { PremiumMapSource } from './premium/premiumMaps';
import type { RoutingDependencies } from './routing/planRoute';
import { createRouteEndpoint } from './routing/routeEndpoint';
import { createTerrainRouter, type TerrainOverlays } from './terrain/terrainRouter';
import { createTileRouter } from './tiles/tileRouter';
import type { TileSources } from './tiles/tileSource';
import type { TourRepository } from './tours/tourRepository';
import { createTourRouter } from './tours/tourRouter';

const MAX_BODY_BYTES = 32 * 1024;

export interface AppDependencies extends RoutingDependencies {
  logger: Logger;
  region: Omit<ServerInfo, 'premiumMaps'>;
  tourRepository: TourRepository;
  placeRepository: PlaceRepository;
  tileSources: TileSources;
  terrainOverlays: TerrainOverlays;
  premiumMaps: readonly PremiumMapSource[];
  /** Rejects while the server cannot answer requests. */
  checkHealth: () => Promise<unknown>;
  rateLimits?: RateLimits;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount?: number;
}

export function createApp(dependencies: AppDependencies): Express {
  const { logger, region, tileSources, premiumMaps, checkHealth } = dependencies;
  const { rateLimits = DEFAULT_RATE_LIMITS, trustedProxyCount = 0 } = dependencies;
  const serverInfo: ServerInfo = { ...region, premiumMaps: premiumMaps.map(({ map }) => map) };

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  // The 3D view's WebView loads tiles from another origin. No response depends on credentials.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }), cors());
  app.use(createRateLimiter(rateLimits.requestsPerMinute));
  app.use(createTileRouter(tileSources, premiumMaps));
  app.use(createTerrainRouter(dependencies.terrainOverlays));

  app.use(['/tours', '/places', '/route'], createRateLimiter(rateLimits.queriesPerMinute));
  app.use(compression(), express.json({ limit: MAX_BODY_BYTES }));
  app.use(createMapAssetRouter(), createStyleRouter(serverInfo.premiumMaps));
  app.use(createTourRouter(dependencies.tourRepository));
  app.use(createPlaceRouter(dependencies.placeRepository));
  app.use(createRouteEndpoint(dependencies));
  app.get('/info', (_request, response) => {
    response.set('Cache-Control', CACHE_CONTROL.shortLived).json(serverInfo);
  });
  app.get('/health', async (_request, response) => {
    await checkHealth();
    response.set('Cache-Control', CACHE_CONTROL.never).json({ status: 'ok' });
  });

  app.use(() => {
    throw new HttpError(404, 'notFound', 'No endpoint has this method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
