import { getBounds } from '@forcella/core/geometry/bounds';
import {
  buildCorridor,
  DATA_TILE_KINDS,
  listCorridorTileKeys,
  listRegionTileKeys,
} from '@forcella/core/offline/dataTiles';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { getTourTrack } from '@forcella/core/tours/tourRecord';
import { createRouteInput } from '@forcella/test/builders/library';
import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createTour } from '@forcella/test/builders/tour';
import { createTrack } from '@forcella/test/builders/track';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { createFakeServices, createRelaunchedServices } from '@forcella/test/fakes/fakeServices';
import { createFakeTileServer } from '@forcella/test/fakes/fakeTileServer';
import version1Records from '@forcella/test/fixtures/storage-version-1.json';
import { MAX_CACHE_BYTES } from './tileRetention';

const TOUR = createTour();
const VERTICES = [
  [30_000, 0, 500],
  [34_000, 0, 500],
];
const TRACK = createTrack(VERTICES, 10);
const OTHER_TRACK = createTrack(
  [
    [60_000, 0],
    [61_000, 0],
  ],
  10,
);

const listCorridor = (track) => runToCompletion(listCorridorTileKeys(track)).sort();

async function launchApp(fakes = createFakeServices(), server = createFakeTileServer()) {
  const { services, stores } = await launchStores({ ...fakes, fetch: server.fetch });
  await flushPromises();
  return {
    ...stores,
    services,
    server,
    async saveRoute(track, id = 'route') {
      await stores.routes.saveRoute(createRouteInput({ id, track }));
      await flushPromises();
    },
    async setOnline(isOnline) {
      services.connectivity.setState(isOnline);
      await flushPromises();
    },
    async clearCache() {
      await flushPromises();
      await stores.tileStore.clearCache();
    },
    relaunchApp: () => launchApp(createRelaunchedServices(services)),
  };
}

async function listStoredKeys({ services }) {
  const listKeys = async (kind) =>
    (await services.tileFiles.listFiles(kind)).map(({ name }) => `${kind}/${name}`);
  return (await Promise.all(DATA_TILE_KINDS.map(listKeys))).flat().sort();
}

function createServicesWithPack() {
  const services = createFakeServices();
  services.offlinePacks.resources.set('valley style.json', new Uint8Array());
  return services;
}

function createRegionRecord(bounds, state) {
  const { value } = JSON.parse(version1Records['document/regions/valley']);
  return JSON.stringify({ version: 1, value: { ...value, bounds, state } });
}

describe('owners', () => {
  it("keeps a downloaded tour's tiles when a region over it is deleted", async () => {
    const services = createServicesWithPack();
    const bounds = getBounds(getTourTrack(TOUR));
    services.storage.entries.set('document/regions/valley', createRegionRecord(bounds, 'complete'));
    const app = await launchApp(services);
    await app.tours.downloadTour(TOUR);
    await app.setOnline(false);
    await app.regions.deleteRegion('valley');
    await app.clearCache();
    expect(await listStoredKeys(app)).toEqual(listCorridor(getTourTrack(TOUR)));
  });

  async function addAndRemoveOwners() {
    const app = await launchApp();
    await app.saveRoute(TRACK);
    await app.tours.downloadTour(TOUR);
    await app.routes.deleteRoute('route');
    await app.tours.downloads.removeTour(TOUR.id);
    await app.clearCache();
    return app;
  }

  it('releases the tiles of a deleted route and of a removed tour', async () => {
    const app = await addAndRemoveOwners();
    expect(await listStoredKeys(app)).toEqual([]);
  });

  it('deletes the records of removed owners', async () => {
    const app = await addAndRemoveOwners();
    const keys = await app.services.storage.getAllKeys();
    expect(keys.filter((key) => key.includes('tiles/owners/'))).toEqual([]);
  });

  it('follows an edit of a route', async () => {
    const app = await launchApp();
    await app.saveRoute(TRACK);
    await app.saveRoute(OTHER_TRACK);
    await app.clearCache();
    expect(await listStoredKeys(app)).toEqual(listCorridor(OTHER_TRACK));
  });

  it('retains the corridor of a started route that is not saved, also after a kill', async () => {
    const services = { ...createFakeServices(), fetch: createFakeTileServer().fetch };
    await startGuidance(VERTICES, { services });
    const relaunchedServices = createRelaunchedServices(services);
    relaunchedServices.connectivity.setState(false);
    const app = await launchApp(relaunchedServices);
    await app.clearCache();
    expect(await listStoredKeys(app)).toEqual(listCorridor(TRACK));
  });

  it('keeps the tiles of a route that has become unreadable, and still releases others', async () => {
    const first = await launchApp();
    await first.saveRoute(TRACK);
    await first.saveRoute(OTHER_TRACK, 'other');
    first.services.storage.entries.set('document/routes/summaries/route', '{');
    const app = await first.relaunchApp();
    await app.routes.deleteRoute('other');
    await app.clearCache();
    expect(await listStoredKeys(app)).toEqual(listCorridor(TRACK));
  });

  it('keeps the new tiles of an unreadable route whose edit filled the disk', async () => {
    const first = await launchApp();
    await first.saveRoute(TRACK);
    await first.routes.saveRoute(createRouteInput({ id: 'route', track: OTHER_TRACK }));
    first.services.storage.setDiskFull(true);
    await flushPromises();
    first.services.storage.entries.set('document/routes/summaries/route', '{');
    const app = await first.relaunchApp();
    await app.clearCache();
    expect(await listStoredKeys(app)).toEqual(expect.arrayContaining(listCorridor(OTHER_TRACK)));
  });

  it('keeps the tiles of a region that the device fails to read at two launches', async () => {
    const bounds = getBounds(TRACK);
    const recordKey = 'document/regions/valley';
    const firstServices = createServicesWithPack();
    firstServices.storage.entries.set(recordKey, createRegionRecord(bounds, 'complete'));
    const first = await launchApp(firstServices);
    // The fake rejects a read of a value of this size.
    first.services.storage.entries.set(recordKey, ' '.repeat(3e6));
    const app = await (await first.relaunchApp()).relaunchApp();
    await app.clearCache();
    expect(await listStoredKeys(app)).toEqual(listRegionTileKeys(bounds).sort());
  });

  async function relaunchWithStoredCorridor() {
    const first = await launchApp();
    await first.saveRoute(TRACK);
    const services = createRelaunchedServices(first.services);
    const getMany = jest.spyOn(services.storage, 'getMany');
    const { server } = await launchApp(services);
    return { getMany, server };
  }

  it('reads no track at a launch with nothing to do', async () => {
    const { getMany } = await relaunchWithStoredCorridor();
    expect(getMany.mock.calls.join()).not.toContain('routes/contents');
  });

  it('requests no tile at a launch with nothing to do', async () => {
    const { server } = await relaunchWithStoredCorridor();
    expect(server.requestedKeys).toEqual([]);
  });
});

describe('prefetching', () => {
  it('starts when the connection returns', async () => {
    const app = await launchApp();
    await app.setOnline(false);
    await app.saveRoute(TRACK);
    await app.setOnline(true);
    expect(await listStoredKeys(app)).toEqual(listCorridor(TRACK));
  });

  it('continues after a kill', async () => {
    const app = await launchApp();
    app.server.getStatus = () => (app.server.requestedKeys.length <= 2 ? 200 : 503);
    await app.saveRoute(TRACK);
    expect(await listStoredKeys(app)).toHaveLength(2);
    expect(await listStoredKeys(await app.relaunchApp())).toEqual(listCorridor(TRACK));
  });

  it('tries again by itself after the server has failed', async () => {
    const app = await launchApp();
    app.server.getStatus = () => 503;
    await app.saveRoute(TRACK);
    app.server.getStatus = () => 200;
    app.services.clock.advanceTime(30_000);
    await flushPromises();
    expect(await listStoredKeys(app)).toEqual(listCorridor(TRACK));
  });

  it('gives up after a few requests to a failing server', async () => {
    const app = await launchApp();
    app.server.getStatus = () => 503;
    await app.saveRoute(TRACK);
    expect(app.server.requestedKeys.length).toBeLessThan(10);
  });

  it('downloads the other tiles when one keeps failing', async () => {
    const app = await launchApp();
    const [failingKey] = runToCompletion(buildCorridor(TRACK)).instructionKeys;
    app.server.getStatus = (key) => (key === failingKey ? 500 : 200);
    await app.saveRoute(TRACK);
    expect(await listStoredKeys(app)).toEqual(
      listCorridor(TRACK).filter((key) => key !== failingKey),
    );
  });

  it('leaves the last free space to recordings', async () => {
    const app = await launchApp();
    app.services.files.freeSpaceBytes = 50e6;
    await app.saveRoute(TRACK);
    expect(app.server.requestedKeys).toEqual([]);
  });

  it('does not report a tour as complete when its tiles cannot be written', async () => {
    const app = await launchApp();
    app.services.tileFiles.setDiskFull(true);
    expect(await app.tours.downloadTour(TOUR)).toEqual({ hasAllTiles: false });
  });
});

describe('the tile files of format version 1', () => {
  /** Any two of them exceed the cache's limit. */
  const OLD_BYTES = new Uint8Array(MAX_CACHE_BYTES);
  const REGION_BOUNDS = getBounds(TRACK);
  const TOUR_KEYS = runToCompletion(buildCorridor(getTourTrack(TOUR))).instructionKeys;
  const REGION_KEYS = listRegionTileKeys(REGION_BOUNDS).filter((key) => !key.startsWith('places/'));
  const OWNED_KEYS = [...TOUR_KEYS, ...REGION_KEYS].sort();
  const UNOWNED_KEYS = ['junctions/14-0-0', 'junctions/14-0-1'];

  async function launchOffline({ regionState = 'complete', corruptRecords = {} } = {}) {
    const records = {
      ...version1Records,
      'document/regions/valley': createRegionRecord(REGION_BOUNDS, regionState),
      ...corruptRecords,
    };
    const services = {
      ...createServicesWithPack(),
      storage: createFakeKeyValueStorage(Object.entries(records)),
    };
    for (const key of [...OWNED_KEYS, ...UNOWNED_KEYS])
      await services.tileFiles.writeFile(key, OLD_BYTES);
    services.connectivity.setState(false);
    return launchApp(services);
  }

  async function listOldJunctionKeys(app) {
    const keys = OWNED_KEYS.filter((key) => key.startsWith('junctions/'));
    const files = await Promise.all(keys.map(app.services.tileFiles.readFile));
    return keys.filter((_, index) => files[index] === OLD_BYTES);
  }

  it('get their owners before the first eviction', async () => {
    expect(await listStoredKeys(await launchOffline())).toEqual(
      [...OWNED_KEYS, UNOWNED_KEYS[1]].sort(),
    );
  });

  describe.each([
    'regions/valley',
    'tours/summaries/t1',
    'tours/details/t1',
    'routes/summaries/saved',
    'routes/contents/saved/1',
  ])('while %s cannot be read', (name) => {
    const launchCorrupt = () => launchOffline({ corruptRecords: { [`document/${name}`]: '{' } });

    it('all stay during the first launch', async () => {
      const app = await launchCorrupt();
      await app.clearCache();
      expect(await listStoredKeys(app)).toEqual([...OWNED_KEYS, ...UNOWNED_KEYS].sort());
    });

    it('can be cleared from the second launch on', async () => {
      const app = await (await launchCorrupt()).relaunchApp();
      await app.clearCache();
      expect((await listStoredKeys(app)).filter((key) => UNOWNED_KEYS.includes(key))).toEqual([]);
    });
  });

  it('stay with a region that is unreadable at every other launch', async () => {
    const recordKey = 'document/regions/valley';
    let app = await launchOffline({ corruptRecords: { [recordKey]: '{' } });
    for (const record of [createRegionRecord(REGION_BOUNDS, 'complete'), '{']) {
      app.services.storage.entries.set(recordKey, record);
      app = await app.relaunchApp();
    }
    await app.clearCache();
    expect(await listStoredKeys(app)).toEqual(expect.arrayContaining(REGION_KEYS));
  });

  it('are refreshed when the phone is online', async () => {
    const app = await launchOffline();
    await app.setOnline(true);
    expect(await listOldJunctionKeys(app)).toEqual([]);
  });

  it('are refreshed at a later launch when the first one was offline', async () => {
    const app = await launchOffline();
    await app.tileStore.readStoredTile('junctions', { z: 14, x: 0, y: 1 });
    await app.tileStore.saveIndex();
    expect(await listOldJunctionKeys(await app.relaunchApp())).toEqual([]);
  });

  it("are joined by the region's place tiles when the phone is online", async () => {
    const app = await launchOffline();
    await app.setOnline(true);
    expect(app.tileStore.hasTiles(listRegionTileKeys(REGION_BOUNDS))).toBe(true);
  });

  it('are refreshed only once', async () => {
    const app = await launchOffline();
    await app.setOnline(true);
    expect((await app.relaunchApp()).server.requestedKeys).toEqual([]);
  });

  it('are not refreshed for a paused region', async () => {
    const app = await launchOffline({ regionState: 'paused' });
    await app.setOnline(true);
    expect(app.server.requestedKeys).not.toContain(listRegionTileKeys(REGION_BOUNDS)[0]);
  });
});

describe('on a metered connection', () => {
  /** Saves `OTHER_TRACK` and then 10 routes along `TRACK` offline, and connects. */
  async function connectWithElevenRoutes() {
    const app = await launchApp();
    app.services.meteredConnection.setState(true);
    await app.setOnline(false);
    await app.saveRoute(OTHER_TRACK, 'earliest');
    for (let index = 0; index < 10; index++) await app.saveRoute(TRACK, `route-${index}`);
    await app.setOnline(true);
    return app;
  }

  it('prefetches only the latest 10 routes', async () => {
    expect(await listStoredKeys(await connectWithElevenRoutes())).toEqual(listCorridor(TRACK));
  });

  it('prefetches the others once the connection is unmetered', async () => {
    const app = await connectWithElevenRoutes();
    app.services.meteredConnection.setState(false);
    await flushPromises();
    expect(await listStoredKeys(app)).toEqual(expect.arrayContaining(listCorridor(OTHER_TRACK)));
  });
});
