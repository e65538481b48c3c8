import { createRouteInput } from '@forcella/test/builders/library';
import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createTour } from '@forcella/test/builders/tour';
import { ORIGIN } from '@forcella/test/builders/track';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { createFakeServices, createRelaunchedServices } from '@forcella/test/fakes/fakeServices';
import version1Records from '@forcella/test/fixtures/storage-version-1.json';

const START_MS = Date.UTC(2024, 6, 1);
const MOMENT = { ...ORIGIN, id: 'm', timestampMs: 1, note: 'Ibex', photoFileName: 'photo-1.jpg' };
const TRACK = createRouteInput().track.map((point, index) => ({
  ...point,
  timestampMs: START_MS + index * 1000,
}));
const TOUR = createTour({ id: 't1' });
const SUMMARY = 'routes/summaries/ridge';
const CONTENT = 'routes/contents/ridge/1';
const MOMENT_NAME = 'routes/moments/ridge/m';

async function launchOffline(services) {
  services.connectivity.setState(false);
  const { stores } = await launchStores(services);
  await stores.tours.downloads.readTour(TOUR.id);
  await flushPromises();
  return {
    ...stores,
    services,
    repairScope: (scope, confirmDeletion = async () => true) =>
      stores.repairData({ scope, confirmDeletion }),
    relaunchApp: () => launchOffline(createRelaunchedServices(services)),
  };
}

/** Launches a phone with one item of each kind. Reading the documents `failingNames` rejects. */
async function launchWithFaults({ corruptNames = [], failingNames = [] }) {
  const first = await launchOffline(createFakeServices());
  await first.services.photos.addPhoto('camera');
  await first.routes.saveRoute(
    createRouteInput({ id: 'ridge', type: 'recorded', track: TRACK, moments: [MOMENT] }),
  );
  await first.pois.savePoi({
    ...ORIGIN,
    id: 'spring',
    name: 'Spring',
    category: 'water',
    note: '',
  });
  await first.tours.downloads.addTour(TOUR, 'en');
  await first.tours.ratings.setRating(TOUR.id, 4);
  await flushPromises();
  const services = createRelaunchedServices(first.services);
  const { entries, getMany } = services.storage;
  for (const name of corruptNames) entries.set(`document/${name}`, '{');
  const spy = jest
    .spyOn(services.storage, 'getMany')
    .mockImplementation((keys) =>
      failingNames.some((name) => keys.includes(`document/${name}`))
        ? Promise.reject(new Error('SQLITE_IOERR'))
        : getMany(keys),
    );
  return { ...(await launchOffline(services)), entries, endFailure: () => spy.mockRestore() };
}

describe('a route whose summary is corrupt', () => {
  it('gets back its track, its moments and its date', async () => {
    const app = await launchWithFaults({ corruptNames: [SUMMARY] });
    expect(await app.repairScope('routes')).toEqual({ recoveredCount: 1, failedCount: 0 });
    expect((await (await app.relaunchApp()).routes.getRoute('ridge')).value).toMatchObject({
      name: 'Recovered route',
      type: 'recorded',
      createdAtMs: START_MS,
      track: { length: TRACK.length },
      moments: [MOMENT],
    });
  });

  it.each([
    ['a readable', [SUMMARY]],
    ['a corrupt', [SUMMARY, MOMENT_NAME]],
  ])('keeps the record and the photo of %s moment', async (_, corruptNames) => {
    const app = await launchWithFaults({ corruptNames });
    await app.repairScope('routes');
    const { storage, photos } = (await app.relaunchApp()).services;
    expect(storage.entries.has(`document/${MOMENT_NAME}`)).toBe(true);
    expect(await photos.listPhotos()).toHaveLength(1);
  });

  it('lets a launch delete a later orphaned photo, despite a corrupt moment', async () => {
    const app = await launchWithFaults({ corruptNames: [SUMMARY, MOMENT_NAME] });
    await app.repairScope('routes');
    await app.services.photos.addPhoto('camera');
    const { photos } = (await app.relaunchApp()).services;
    expect(await photos.listPhotos()).toMatchObject([{ fileName: MOMENT.photoFileName }]);
  });

  it("keeps a corrupt moment's photo through an edit of the route", async () => {
    const app = await launchWithFaults({ corruptNames: [SUMMARY, MOMENT_NAME] });
    await app.repairScope('routes');
    await app.routes.saveRoute(createRouteInput({ id: 'ridge' }));
    expect(await (await app.relaunchApp()).services.photos.listPhotos()).toHaveLength(1);
  });

  it("has a corrupt moment's photo in a backup", async () => {
    const app = await launchWithFaults({ corruptNames: [SUMMARY, MOMENT_NAME] });
    await app.repairScope('routes');
    expect(await app.backup.saveBackup({})).toMatchObject({ photoCount: 1 });
  });

  it('is deleted without a photo that a corrupt moment only may have named', async () => {
    const app = await launchWithFaults({ corruptNames: [SUMMARY, MOMENT_NAME] });
    await app.repairScope('routes');
    await app.routes.deleteRoute('ridge');
    expect(await app.services.photos.listPhotos()).toHaveLength(1);
  });

  it('gets back the moments of format version 1', async () => {
    const records = { ...version1Records, 'document/routes/summaries/recorded': '{' };
    const storage = createFakeKeyValueStorage(Object.entries(records));
    const app = await launchOffline({ ...createFakeServices(), storage });
    await app.repairScope('routes');
    expect(await (await app.relaunchApp()).routes.getMoments('recorded')).toMatchObject([
      { id: 'ibex' },
    ]);
  });

  it('leaves no record and no photo after its deletion and a launch', async () => {
    const app = await launchWithFaults({ corruptNames: [SUMMARY, CONTENT] });
    await app.repairScope('routes');
    const { storage, photos } = (await app.relaunchApp()).services;
    const routeKeys = [...storage.entries.keys()].filter((key) => key.includes('ridge'));
    expect([...routeKeys, ...(await photos.listPhotos())]).toEqual([]);
  });
});

it('rebuilds the corrupt summary of a tour from its details', async () => {
  const app = await launchWithFaults({ corruptNames: ['tours/summaries/t1'] });
  await app.repairScope('tours');
  expect(await app.tours.downloads.readTour(TOUR.id)).toEqual({ tour: TOUR, language: 'en' });
});

describe.each([
  ['routes', [SUMMARY, CONTENT]],
  ['pois', ['pois/spring']],
  ['tours', ['tours/details/t1']],
  ['tours', ['tours/summaries/t1', 'tours/details/t1']],
  ['tours', ['ratings/t1']],
])('in %s, %j', (scope, names) => {
  it('is no longer reported once the user confirms its deletion', async () => {
    const app = await launchWithFaults({ corruptNames: names });
    const confirmDeletion = jest.fn().mockResolvedValue(true);
    await app.repairScope(scope, confirmDeletion);
    expect(confirmDeletion.mock.calls).toEqual([[1]]);
    expect([...app.unreadableNames.getState()]).toEqual([]);
  });

  it('stays when the user cancels', async () => {
    const app = await launchWithFaults({ corruptNames: names });
    await app.repairScope(scope, async () => false);
    expect(app.entries.get(`document/${names[0]}`)).toBe('{');
  });

  it('stays while the device fails to read one of its documents', async () => {
    const app = await launchWithFaults({
      corruptNames: names.slice(0, -1),
      failingNames: names.slice(-1),
    });
    expect(await app.repairScope(scope)).toEqual({ recoveredCount: 0, failedCount: 1 });
    expect(names.filter((name) => app.entries.has(`document/${name}`))).toEqual(names);
  });

  it('is read again, unchanged, once a read failure has ended', async () => {
    const app = await launchWithFaults({ failingNames: names });
    const readRecords = () => names.map((name) => app.entries.get(`document/${name}`));
    const expected = readRecords();
    app.endFailure();
    await app.repairScope(scope);
    expect([readRecords(), [...app.unreadableNames.getState()]]).toEqual([expected, []]);
  });
});
