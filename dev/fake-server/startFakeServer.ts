import { createApp } from '@forcella/server/createApp';
import { indexGeoTiffs } from '@forcella/server/elevation/elevationIndex';
import { startHttpServer, type RunningServer } from '@forcella/server/http/startHttpServer';
import { APPLE_ROOT_FINGERPRINT } from '@forcella/server/premium/appStorePurchase';
import { parsePlayLicenseKey } from '@forcella/server/premium/playPurchase';
import { createTokenSecret } from '@forcella/server/premium/premiumToken';
import { openTerrain } from '@forcella/server/terrain/openTerrain';
import { createTileCache } from '@forcella/server/tiles/tileCache';
import { FAKE_PLAY_LICENSE_KEY } from '@forcella/test/fakes/fakePurchaseProof';
import { pino } from 'pino';
import { getSquareBounds, MAPPED_RADIUS_M } from '../sample-region/plane';
import { SAMPLE_FILES, SAMPLE_PREMIUM_MAP } from '../sample-region/sampleFiles';
import { createMemoryPlaceRepository, readPlaceRecords } from './memoryPlaceRepository';
import { createMemoryTourRepository } from './memoryTourRepository';
import { readSampleTiles } from './sampleTiles';
import { createTileReader, createTileRouter } from './tileRouter';
import { createSampleTours } from './tours/createSampleTours';

/** Serves the sample region through the real app, with Node alone. It defaults to a free port. */
export async function startFakeServer(address?: {
  host?: string;
  port?: number;
}): Promise<RunningServer> {
  const terrain = openTerrain(await indexGeoTiffs([SAMPLE_FILES.elevation]), createTileCache());
  const { elevationModel } = terrain;
  const { premium, ...bundledSources } = await readSampleTiles();
  const tileSources = { ...bundledSources, ...terrain.tileSources };
  const bounds = getSquareBounds(MAPPED_RADIUS_M);

  const app = createApp({
    logger: pino({ level: 'error' }),
    region: {
      bounds,
      elevationResolutionM: elevationModel.resolutionM,
      elevationAttribution: '',
    },
    tourRepository: createMemoryTourRepository(
      await createSampleTours(bundledSources, elevationModel),
    ),
    placeRepository: createMemoryPlaceRepository(
      await readPlaceRecords(bundledSources.places, bounds),
    ),
    router: createTileRouter(createTileReader(tileSources)),
    elevationModel,
    tileSources,
    terrainOverlays: terrain.overlays,
    premium: {
      maps: [{ map: SAMPLE_PREMIUM_MAP, tileSource: premium }],
      tokenSecret: createTokenSecret(),
      appleRootFingerprint: APPLE_ROOT_FINGERPRINT,
      playLicenseKey: parsePlayLicenseKey(FAKE_PLAY_LICENSE_KEY),
    },
    checkHealth: () => Promise.resolve(),
  });
  const server = await startHttpServer(app, address);
  return { url: server.url, close: () => server.close().then(terrain.close) };
}
