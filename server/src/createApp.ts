import { PREMIUM_TOKEN_PATH } from '@forcella/core/api/premiumAccess';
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
import { createPremiumRouter, type Premium } from './premium/premiumRouter';
import type { RoutingDependencies } from './routing/planRoute';
import { createRouteEndpoint } from './routing/routeEndpoint';
import { createTerrainRouter, type TerrainOverlays } from './terrain/terrainRouter';
import { createTileRouter } from './tiles/tileRouter';
import type { TileSources } from './tiles/tileSource';
import type { TourRepository } from './tours/tourRepository';
import { createTourRouter } from './tours/tourRouter';

const MAX_BODY_BYTES = 32 * 1024;
/** A client on the internet has none of these addresses, so it cannot choose its rate limit. */
const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

export interface ServerDependencies extends RoutingDependencies {
  logger: Logger;
  region: Omit<ServerInfo, 'premiumMaps'>;
  tourRepository: TourRepository;
  placeRepository: PlaceRepository;
  tileSources: TileSources;
  terrainOverlays: TerrainOverlays;
  premium?: Premium;
  /** Rejects while the server cannot answer requests. */
  checkHealth: () => Promise<unknown>;
  rateLimits?: RateLimits;
  /** The number of reverse proxies that add to `X-Forwarded-For`. By default, all private ones. */
  trustedProxyCount?: number;
}

export function createApp(dependencies: ServerDependencies): Express {
  const { logger, region, tileSources, premium, checkHealth } = dependencies;
  const { rateLimits = DEFAULT_RATE_LIMITS, trustedProxyCount } = dependencies;
  const premiumMaps = premium?.maps.map(({ map }) => map) ?? [];
  const serverInfo: ServerInfo = { ...region, premiumMaps };

  const app = express();
  app.set('trust proxy', trustedProxyCount ?? PRIVATE_NETWORKS);
  // The 3D view's WebView loads tiles from another origin. No response depends on a cookie.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }), cors());
  app.use(createRateLimiter(rateLimits.requestsPerMinute));
  app.use(createTileRouter(tileSources));
  app.use(createTerrainRouter(dependencies.terrainOverlays));

  app.use(
    ['/tours', '/places', '/route', PREMIUM_TOKEN_PATH],
    createRateLimiter(rateLimits.queriesPerMinute),
  );
  app.use(compression(), express.json({ limit: MAX_BODY_BYTES }));
  if (premium) app.use(createPremiumRouter(premium));
  app.use(createMapAssetRouter(), createStyleRouter(premiumMaps));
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
