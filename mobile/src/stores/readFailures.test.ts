import { getBounds } from '@forcella/core/geometry/bounds';
import { listCorridorTileKeys, parseTileKey } from '@forcella/core/offline/dataTiles';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { createRouteInput } from '@forcella/test/builders/library';
import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createTour } from '@forcella/test/builders/tour';
import { ORIGIN } from '@forcella/test/builders/track';
import { createFakeServices, createRelaunchedServices } from '@forcella/test/fakes/fakeServices';
import { createFakeTileServer } from '@forcella/test/fakes/fakeTileServer';

const ROUTE = createRouteInput({ id: 'ridge' });
const TILE_KEYS = runToCompletion(listCorridorTileKeys(ROUTE.track));
const BOUNDS = getBounds(ROUTE.track);
const VIEWPORT = { center: ORIGIN, zoom: 14, bearingDeg: 0, pitchDeg: 0, bounds: BOUNDS };
const TOUR = createTour();

/** A phone with Pro, one item of each kind, and a backup of them. */
async function createPhone() {
  const { services, stores } = await launchStores({
    ...createFakeServices(),
    fetch: createFakeTileServer().fetch,
  });
  const definition = { bounds: BOUNDS, layerIds: [], maxZoom: 14 };
  await stores.regions.addRegion('Valley', { definition, tileCount: 1, sizeBytes: 1 });
  stores.regions.pauseRegion(stores.regions.getState().regions[0].id);
  await stores.entitlement.buyPro();
  await stores.settings.updateState({ units: 'imperial' });
  stores.map.updateState({ isWinterEnabled: true });
  await stores.routes.saveRoute(ROUTE);
  await stores.routes.updateRoute(ROUTE.id, { isVisibleOnMap: true });
  await stores.pois.savePoi({ ...ORIGIN, name: 'Spring', category: 'water', note: '' });
  await stores.tours.downloadTour(TOUR);
  await stores.backup.saveBackup();
  await flushPromises();
  return services;
}

/** Launches offline. Until `endFailure`, reading a document under `namePrefix` rejects. */
async function launchWithReadFailure(namePrefix = '') {
  const phone = await createPhone();
  const services = createRelaunchedServices(phone);
  services.connectivity.setState(false);
  services.files.archiveToPick = phone.files.savedArchives[0].bytes;
  const { getMany } = services.storage;
  const spy = jest
    .spyOn(services.storage, 'getMany')
    .mockImplementation((keys) =>
      keys.some((key) => key.startsWith(`document/${namePrefix}`))
        ? Promise.reject(new Error('SQLITE_IOERR'))
        : getMany(keys),
    );
  const { stores } = await launchStores(services);
  await flushPromises();
  return {
    ...stores,
    endFailure: () => spy.mockRestore(),
    async reopenApp() {
      services.visibility.setState(false);
      await flushPromises();
      services.visibility.setState(true);
      await flushPromises();
    },
    async relaunchApp() {
      await flushPromises();
      const nextServices = createRelaunchedServices(services);
      nextServices.connectivity.setState(false);
      const relaunched = (await launchStores(nextServices)).stores;
      await flushPromises();
      return relaunched;
    },
  };
}

async function launchAndEndFailure(namePrefix?) {
  const app = await launchWithReadFailure(namePrefix);
  app.endFailure();
  return app;
}

describe('while reads fail', () => {
  it('does not replace the stored settings with defaults', async () => {
    const app = await launchWithReadFailure();
    await expect(app.settings.updateState({ locale: 'de' })).rejects.toThrow('settings');
    expect((await app.relaunchApp()).settings.getState().units).toBe('imperial');
  });

  it.each(['regions/', 'settings', 'map'])('counts %s as missing from a backup', async (prefix) => {
    const app = await launchWithReadFailure(prefix);
    expect((await app.backup.saveBackup()).unreadableCount).toBe(1);
  });

  it('does not store its tiles as outdated', async () => {
    const app = await launchWithReadFailure('tiles/index');
    const { kind, address } = parseTileKey(TILE_KEYS[0]);
    await app.tileStore.readStoredTile(kind, address);
    await app.tileStore.saveIndex();
    expect(TILE_KEYS.filter((await app.relaunchApp()).tileStore.needsDownload)).toEqual([]);
  });
});

describe('once reads work again', () => {
  it('adds a changed setting to the stored ones', async () => {
    const app = await launchAndEndFailure();
    await app.settings.updateState({ locale: 'de' });
    expect((await app.relaunchApp()).settings.getState()).toMatchObject({
      locale: 'de',
      units: 'imperial',
    });
  });

  it('keeps the stored layers when the map is moved', async () => {
    const app = await launchAndEndFailure();
    app.map.setViewport(VIEWPORT);
    expect((await app.relaunchApp()).map.getState().isWinterEnabled).toBe(true);
  });

  it('writes a complete backup', async () => {
    const { backup } = await launchAndEndFailure();
    expect(await backup.saveBackup()).toMatchObject({
      routeCount: 1,
      poiCount: 1,
      unreadableCount: 0,
    });
  });

  it('restores nothing that the phone has', async () => {
    const { backup } = await launchAndEndFailure();
    expect(new Set(Object.values(await backup.restoreBackup()))).toEqual(new Set([0]));
  });

  it("reports no unreadable data after a retry of a tour's details", async () => {
    const app = await launchWithReadFailure('tours/details/');
    await app.tours.downloads.readTour(TOUR.id);
    app.endFailure();
    await app.tours.loadState();
    expect([...app.unreadableNames.getState()]).toEqual([]);
  });

  it('draws a visible route at the next change of the routes', async () => {
    const app = await launchAndEndFailure('routes/contents/');
    await app.routes.updateRoute(ROUTE.id, { name: 'Renamed' });
    await flushPromises();
    expect(app.visibleRoutes.getState()[0].sections).toHaveLength(1);
  });

  it.each([
    ['Pro', ({ entitlement }) => entitlement.getState().pro, true],
    ['the settings', ({ settings }) => settings.getState().units, 'imperial'],
    ['the map layers', ({ map }) => map.getState().isWinterEnabled, true],
    ['the route', ({ routes }) => routes.getState().summaries.length, 1],
    ['the POI', ({ pois }) => pois.getState().pois.length, 1],
    ['the tour', ({ tours }) => tours.downloads.getState().length, 1],
    ['the region', ({ regions }) => regions.getState().regions.length, 1],
    ['current tiles', ({ tileStore }) => TILE_KEYS.some(tileStore.needsDownload), false],
  ])('has %s on return to the foreground', async (_, select, expected) => {
    const app = await launchAndEndFailure();
    await app.reopenApp();
    expect(select(app)).toBe(expected);
  });
});
