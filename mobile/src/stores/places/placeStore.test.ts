import { getTileAddress } from '@forcella/core/geometry/tiles';
import { createPlaceSearchText } from '@forcella/core/places/placeRecord';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { createFakeErrorLog } from '@forcella/test/fakes/fakeErrorLog';
import { createObservable } from '../../events/observable';
import { createPlaceStore } from './placeStore';

const HUT = {
  ...ORIGIN,
  kind: 'hut',
  name: { local: 'Zirmhütte', it: 'Rifugio Cirmolo' },
  phone: '+39 0000 000000',
  importance: 50,
  searchText: createPlaceSearchText(['Zirmhütte', 'Rifugio Cirmolo']),
};
const REGION = { bounds: [11.4, 46.4, 11.6, 46.6] };
const POI = { ...ORIGIN, id: 'poi', name: 'Zirm spring', category: 'water' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createStore({ isOnline = true, regions = [REGION] } = {}) {
  const requests = [];
  const hutTile = getTileAddress(HUT, 12);
  const readTile = async (_, { x, y }) =>
    x === hutTile.x && y === hutTile.y ? Uint8Array.from(Buffer.from(JSON.stringify([HUT]))) : null;
  const store = createPlaceStore({
    services: { connectivity: createObservable(isOnline), errorLog: createFakeErrorLog() },
    http: {
      getJson: (path) => new Promise((resolve, reject) => requests.push({ path, resolve, reject })),
    },
    tileStore: { getTile: readTile, readStoredTile: readTile },
    pois: createObservable({ pois: [POI] }),
    localization: createObservable({ language: 'en' }),
    listOfflineRegions: () => regions,
  });
  async function getResultAfter(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    const { status, places } = store.getState();
    return [status, ...places.map(({ name }) => name)];
  }
  function searchText(text, near = ORIGIN) {
    store.startSearch(text, near);
    return getResultAfter(300);
  }
  return { store, requests, searchText, getResultAfter };
}

it("lists the user's POIs before the server's places", async () => {
  const { requests, searchText, getResultAfter } = createStore();
  await searchText('zirm');
  requests[0].resolve({ places: [{ name: 'Zirmkofel' }] });
  expect(await getResultAfter(2000)).toEqual(['loaded', 'Zirm spring', 'Zirmkofel']);
});

it('sends one request for fast typing, with a coarse position', async () => {
  const { store, requests, searchText } = createStore();
  store.startSearch('z');
  await searchText('zi', { lat: 46.51234, lon: 11.48765 });
  expect(requests.map(({ path }) => path)).toEqual(['/places?q=zi&near=46.51%2C11.49&lang=en']);
});

it('drops the late response to an earlier text', async () => {
  const { requests, searchText, getResultAfter } = createStore();
  await searchText('old');
  await searchText('new');
  requests[0].resolve({ places: [{ name: 'Old' }] });
  expect(await getResultAfter(0)).toEqual(['loading']);
});

it('keeps pasted coordinates from the server', async () => {
  const { requests, searchText } = createStore();
  expect(await searchText('geo:46.5,11.25')).toEqual(['loaded', '46.50000, 11.25000']);
  expect(requests).toEqual([]);
});

it.each(['zirmhuette', 'cirmolo', 'zrimhutte'])(
  'finds %j offline, once in overlapping regions',
  async (text) => {
    const { searchText } = createStore({ isOnline: false, regions: [REGION, REGION] });
    expect(await searchText(text)).toEqual(['offline', 'Zirmhütte']);
  },
);

it('finds only POIs offline with no region', async () => {
  const { searchText } = createStore({ isOnline: false, regions: [] });
  expect(await searchText('zirm')).toEqual(['offline', 'Zirm spring']);
});

it('answers from the regions while the server is slow', async () => {
  const { searchText, getResultAfter } = createStore();
  await searchText('zirmh');
  expect(await getResultAfter(1500)).toContain('Zirmhütte');
});

it('answers from the regions when the server fails', async () => {
  const { requests, searchText, getResultAfter } = createStore();
  await searchText('rifugio');
  requests[0].reject(new Error('Network request failed'));
  expect(await getResultAfter(0)).toEqual(['failed', 'Zirmhütte']);
});

it.each([
  [20, HUT.phone],
  [450, undefined],
])('gives a feature %i m from its namesake the phone %s', async (offsetM, phone) => {
  const feature = { ...createPoint([offsetM, 0]), kind: 'hut', name: 'Zirmhütte' };
  expect((await createStore().store.loadDetails(feature)).phone).toBe(phone);
});
