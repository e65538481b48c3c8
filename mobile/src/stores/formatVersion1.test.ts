import { launchStores } from '@forcella/test/builders/stores';
import { testReleasedLibrary } from '@forcella/test/contract/releasedLibraryContract';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import records from '@forcella/test/fixtures/storage-version-1.json';

let services;
let stores;

beforeAll(async () => {
  services = {
    ...createFakeServices(),
    storage: createFakeKeyValueStorage(Object.entries(records)),
  };
  services.connectivity.setState(false);
  await services.photos.addPhoto('camera');
  ({ stores } = await launchStores(services));
});

testReleasedLibrary(() => stores);

it.each([
  ['recorded', { name: 'Gipfel 🏔', moments: [{ note: 'Ibex', photoFileName: 'ibex.jpg' }] }],
  ['planned', { waypoints: [{ routed: true }] }],
  ['saved', { sourceTourId: 't1' }],
])('opens the %s route', async (id, expected) => {
  expect((await stores.routes.getRoute(id)).value).toMatchObject(expected);
});

it.each([
  ['settings', { locale: 'it', units: 'imperial' }],
  ['entitlement', { pro: true }],
  ['serverInfo', { info: { elevationResolutionM: 30 } }],
  ['outing', { status: 'guidingInterrupted' }],
  ['map', { baseMapId: 'mtb' }],
  ['pois', { pois: [{ name: 'Spring', category: 'water', note: 'Cold', lat: 46.5, lon: 11.5 }] }],
  ['regions', { regions: [{ name: 'Valley', state: 'paused' }] }],
  ['recording', { session: { origin: 'guidance', moments: [{ note: 'Marmot' }] } }],
  [
    'guidance',
    {
      status: 'interrupted',
      target: { name: 'Test' },
      checkpoint: { progress: { distanceAlongM: expect.closeTo(99) } },
    },
  ],
])('restores the %s store', (storeName, expected) => {
  expect(stores[storeName].getState()).toMatchObject(expected);
});

it("restores the interrupted recording's points", () => {
  expect(stores.recording.getState().session.statistics.distanceM).toBeGreaterThan(90);
});

it('opens the downloaded tour', async () => {
  expect((await stores.tours.getTour('t1')).name).toBe('Lake trail');
});

it("restores the planner's draft", async () => {
  await stores.planner.restoreDraft();
  expect(stores.planner.getState().plan.segments.map(({ kind }) => kind)).toEqual([
    'routed',
    'hand',
    'original',
  ]);
});

it('deletes the photo that no record names', async () => {
  expect(await services.photos.listPhotos()).toEqual([]);
});
