import { HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';
import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeServices, createRelaunchedServices } from '@forcella/test/fakes/fakeServices';
import { jest } from '@jest/globals';
import * as ReactNative from 'react-native';
import { createObservable } from '../src/events/observable';
import { createDocumentStorage } from '../src/storage/documentStorage';
import { createRegionStore } from '../src/stores/regions/regionStore';
import { createTileStore } from '../src/stores/tiles/tileStore';
import { killProcess, phone } from './nativeModules';

export const BOUNDS = [11.5, 46.5, 11.55, 46.53];

/** `OfflineManager` lists the packs once per process, so each launch needs its own instance. */
function loadPackService() {
  jest.doMock('react-native', () => ReactNative);
  let service;
  jest.isolateModules(() => {
    service = require('../src/services/offline-packs/phoneOfflinePackService');
  });
  return service.phoneOfflinePackService;
}

/** Launches the store on the phone's pack service and MapLibre's own `OfflineManager`. */
export async function launchStore(fakes = createFakeServices()) {
  const services = { ...fakes, offlinePacks: loadPackService() };
  const http = {
    getJson: async () => ({ bounds: [5, 44, 16, 49], premiumMaps: [] }),
    getContentLength: jest.fn(async () => 1e6),
    getBytes: jest.fn(
      async (path) => new Uint8Array(path.includes('heights') ? HEIGHT_TILE_BYTES : 0),
    ),
  };
  const storage = createDocumentStorage(services.storage, services.errorLog);
  const tiles = createTileStore(services, storage, http);
  const entitlement = createObservable({ pro: true });
  const store = createRegionStore({
    services,
    http,
    tiles,
    entitlement,
    premiumToken: { refreshToken: async () => null },
    storage,
  });
  await store.loadState();
  await flushPromises();

  const estimateRegion = (bounds = BOUNDS) =>
    store.estimateRegion({ bounds, layerIds: [], maxZoom: 14 });
  return {
    services,
    http,
    entitlement,
    store,
    estimateRegion,
    getRegion: () => store.getState().regions[0],
    getStates: () => store.getState().regions.map(({ state }) => state),
    async addRegion() {
      await store.addRegion('Region', await estimateRegion());
      await flushPromises();
      return store.getState().regions[0].id;
    },
    async passTime(durationSec, onSecond = () => {}) {
      for (let second = 0; second < durationSec; second++) {
        onSecond();
        services.clock.advanceTime(1000);
        await flushPromises();
      }
    },
    relaunchApp(prepareServices) {
      killProcess();
      const nextServices = createRelaunchedServices(fakes);
      prepareServices?.(nextServices);
      return launchStore(nextServices);
    },
  };
}

export async function launchWithRegion() {
  const app = await launchStore();
  return { ...app, id: await app.addRegion() };
}

export async function advancePack(completedCount) {
  phone.advancePacks({ completedCount, requiredCount: 640, sizeBytes: completedCount * 1000 });
  await flushPromises();
}

export const completePack = () => advancePack(640);

export async function launchWithCompleteRegion() {
  const app = await launchWithRegion();
  await completePack();
  return app;
}
