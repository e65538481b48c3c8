/**
 * Usage: tsx dev/checks/checkSizeEstimate.ts
 *
 * Downloads offline regions from the import that DATABASE_URL and DATA_DIRECTORY name, and compares
 * the size of each with its estimate.
 */
import { serverInfoSchema } from '@forcella/core/api/serverInfo';
import type { Bounds } from '@forcella/core/model/bounds';
import type { RegionDefinition } from '@forcella/core/offline/regionDefinition';
import { createHttpClient } from '@forcella/mobile/src/api/httpClient';
import { createObservable } from '@forcella/mobile/src/events/observable';
import { createDocumentStorage } from '@forcella/mobile/src/storage/documentStorage';
import { createRegionStore } from '@forcella/mobile/src/stores/regions/regionStore';
import { createTileStore } from '@forcella/mobile/src/stores/tiles/tileStore';
import { readConfig } from '@forcella/server/config';
import { startServer } from '@forcella/server/startServer';
import { createFakeOfflinePacks } from '@forcella/test/fakes/fakeOfflinePacks';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { pino } from 'pino';

const MAX_RELATIVE_ERROR = 0.25;

/** Bounds are fractions of the imported area, from 0 to 1. */
const REGIONS: Record<string, RegionDefinition> = {
  everything: { bounds: [0, 0, 1, 1], layerIds: [], maxZoom: 14 },
  'everything, with slope': { bounds: [0, 0, 1, 1], layerIds: ['slope'], maxZoom: 16 },
  'everything, to zoom 11': { bounds: [0, 0, 1, 1], layerIds: [], maxZoom: 11 },
  'south-east quarter': { bounds: [0.5, 0, 1, 0.5], layerIds: ['slope'], maxZoom: 14 },
  'north-west quarter': { bounds: [0, 0.5, 0.5, 1], layerIds: [], maxZoom: 14 },
  'a short walk': { bounds: [0.45, 0.45, 0.55, 0.55], layerIds: [], maxZoom: 14 },
  'across the edge': { bounds: [0.5, 0.5, 1.5, 1.5], layerIds: [], maxZoom: 14 },
};

const server = await startServer(
  readConfig({ ...process.env, PORT: '0' }),
  pino({ level: 'warn' }),
);
const fakes = createFakeServices();
const services = {
  ...fakes,
  fetch,
  config: { ...fakes.config, serverUrl: server.url },
  offlinePacks: createFakeOfflinePacks(fetch),
};
const clockTimer = setInterval(() => services.clock.advanceTime(1000), 1000);
const http = createHttpClient(services);
const info = await http.getJson('/info', serverInfoSchema);
const storage = createDocumentStorage(services.storage, services.errorLog);
const store = createRegionStore({
  services,
  http,
  storage,
  tiles: createTileStore(services, storage, http),
  entitlement: createObservable({ pro: true }),
  premiumToken: { refreshToken: () => Promise.resolve(null) },
});

function scaleBounds([left, bottom, right, top]: Bounds): Bounds {
  const [west, south, east, north] = info.bounds;
  const [width, height] = [east - west, north - south];
  return [west + left * width, south + bottom * height, west + right * width, south + top * height];
}

/** Resolves to the size of the newest region once it is complete. */
function waitForDownload(): Promise<number> {
  return new Promise((resolve, reject) => {
    store.subscribe(({ regions: [{ name, state, sizeBytes }] }) => {
      if (state === 'complete') resolve(sizeBytes);
      if (state === 'failed') reject(new Error(`The download of region "${name}" failed`));
    });
  });
}

for (const [name, region] of Object.entries(REGIONS)) {
  const definition = { ...region, bounds: scaleBounds(region.bounds) };
  const startedAtMs = performance.now();
  const estimate = await store.estimateRegion(definition);
  const durationMs = Math.round(performance.now() - startedAtMs);
  await store.addRegion(name, estimate);
  const downloadedBytes = await waitForDownload();
  const relativeError = estimate.sizeBytes / downloadedBytes - 1;
  console.log(
    `${name}: ${(downloadedBytes / 1e6).toFixed(1)} MB, error ${(relativeError * 100).toFixed(1)}%, estimated in ${durationMs} ms`,
  );
  if (Math.abs(relativeError) > MAX_RELATIVE_ERROR) process.exitCode = 1;
}
clearInterval(clockTimer);
await server.close();
