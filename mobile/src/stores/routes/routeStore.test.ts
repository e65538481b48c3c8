import { killAtEveryWrite } from '@forcella/test/builders/killPoints';
import { createRouteInput, openLibrary } from '@forcella/test/builders/library';
import { launchStores } from '@forcella/test/builders/stores';
import { createTrack, ORIGIN } from '@forcella/test/builders/track';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import version1Records from '@forcella/test/fixtures/storage-version-1.json';
import { decodeOutline } from './routeDocuments';

const ID = 'ridge';
const SUMMARY_RECORD_KEY = `document/routes/summaries/${ID}`;
const CONTENT_RECORD_KEY = `document/routes/contents/${ID}/1`;
const MOMENT = { ...ORIGIN, id: 'm', timestampMs: 1, note: 'Ibex', photoFileName: 'photo-1.jpg' };
const SHORT_TRACK = createTrack([
  [0, 0],
  [0, 200],
]);

async function openLibraryWithRoute() {
  const records = createFakeKeyValueStorage();
  const library = await openLibrary(records);
  await library.photos.addPhoto('camera');
  const summary = await library.routes.saveRoute(createRouteInput({ id: ID, moments: [MOMENT] }));
  return { ...library, records, summary };
}

it('derives the statistics from the track', async () => {
  const { summary } = await openLibraryWithRoute();
  expect(summary).toMatchObject({ distanceM: expect.closeTo(1000), ascentM: 100, descentM: 0 });
});

it('lists the newest route first after a relaunch', async () => {
  const { routes, records, clock } = await openLibraryWithRoute();
  clock.advanceTime(1);
  await routes.saveRoute(createRouteInput({ name: ' Newer ' }));
  const { summaries } = (await openLibrary(records.reopenStorage())).routes.getState();
  expect(summaries.map(({ name }) => name)).toEqual(['Newer', 'Ridge loop']);
});

it('reads no track at launch', async () => {
  const records = (await openLibraryWithRoute()).records.reopenStorage();
  const getMany = jest.spyOn(records, 'getMany');
  await openLibrary(records);
  expect(getMany.mock.calls.flat(2)).toEqual([SUMMARY_RECORD_KEY]);
});

it('saves a recording of one point', async () => {
  const { routes } = await openLibrary();
  const summary = await routes.saveRoute(createRouteInput({ track: [ORIGIN] }));
  expect(decodeOutline(summary)).toEqual([ORIGIN]);
});

it('stores one route when the same id is saved twice at once', async () => {
  const { routes } = await openLibrary();
  await Promise.all([1, 2].map(() => routes.saveRoute(createRouteInput({ id: ID }))));
  expect(routes.getState().summaries).toHaveLength(1);
});

it('keeps the moments, visibility and creation time of a replaced route', async () => {
  const { routes, summary, clock } = await openLibraryWithRoute();
  await routes.updateRoute(ID, { isVisibleOnMap: true });
  clock.advanceTime(1000);
  await routes.saveRoute(createRouteInput({ id: ID, track: SHORT_TRACK }));
  expect((await routes.getRoute(ID)).value).toMatchObject({
    distanceM: expect.closeTo(200),
    moments: [MOMENT],
    isVisibleOnMap: true,
    createdAtMs: summary.createdAtMs,
  });
});

it('rejects an empty name', async () => {
  const { routes } = await openLibraryWithRoute();
  await expect(routes.updateRoute(ID, { name: ' ' })).rejects.toThrow('name');
});

it('keeps the old name when the disk is full', async () => {
  const { routes, records } = await openLibraryWithRoute();
  records.setDiskFull(true);
  await expect(routes.updateRoute(ID, { name: 'New' })).rejects.toThrow('full');
  expect(routes.getState().summaries[0].name).toBe('Ridge loop');
});

describe('replaceTrack', () => {
  it('keeps a rename that happened after the route was read', async () => {
    const { routes } = await openLibraryWithRoute();
    const { value } = await routes.getRoute(ID);
    await routes.updateRoute(ID, { name: 'New' });
    await routes.replaceTrack(value, SHORT_TRACK);
    expect(routes.getState().summaries).toMatchObject([
      { name: 'New', distanceM: expect.closeTo(200) },
    ]);
  });

  it('does not restore a deleted route', async () => {
    const { routes } = await openLibraryWithRoute();
    const { value } = await routes.getRoute(ID);
    await routes.deleteRoute(ID);
    await routes.replaceTrack(value, SHORT_TRACK);
    expect(routes.getState().summaries).toEqual([]);
  });
});

describe('deleteRoute', () => {
  it('removes every record and photo, also on a full disk', async () => {
    const { routes, records, photos } = await openLibraryWithRoute();
    records.setDiskFull(true);
    await routes.deleteRoute(ID);
    expect([...records.entries, ...(await photos.listPhotos())]).toEqual([]);
  });

  it('removes the photos of a route whose track is corrupt', async () => {
    const { routes, records, photos } = await openLibraryWithRoute();
    records.entries.set(CONTENT_RECORD_KEY, '{');
    await routes.deleteRoute(ID);
    expect(await photos.listPhotos()).toEqual([]);
  });

  it('leaves all records of the route or none after a kill at any write', async () => {
    const { records } = await openLibraryWithRoute();
    const deleteRoute = async (copy) => (await openLibrary(copy)).routes.deleteRoute(ID);
    for (const copy of await killAtEveryWrite(records, deleteRoute)) {
      await openLibrary(copy);
      expect([records.entries, new Map()]).toContainEqual(copy.entries);
    }
  });
});

describe('deleteMoment', () => {
  it('removes the moment with its photo', async () => {
    const { routes, photos } = await openLibraryWithRoute();
    await routes.deleteMoment(ID, MOMENT.id);
    expect([...(await routes.getMoments(ID)), ...(await photos.listPhotos())]).toEqual([]);
  });

  it('deletes the moment and its photo permanently on a full disk', async () => {
    const { routes, records, photos } = await openLibraryWithRoute();
    records.setDiskFull(true);
    await routes.deleteMoment(ID, MOMENT.id);
    expect(await photos.listPhotos()).toEqual([]);
    const relaunched = await openLibrary(records.reopenStorage());
    expect((await relaunched.routes.getRoute(ID)).value.moments).toEqual([]);
  });
});

describe.each([
  ['today', ID, async () => (await openLibraryWithRoute()).records],
  [
    'in format version 1',
    'recorded',
    () => createFakeKeyValueStorage(Object.entries(version1Records)),
  ],
])('a moment that was stored %s', (_, routeId, createRecords) => {
  async function changeMoment(applyChange) {
    const records = await createRecords();
    const { routes } = await openLibrary(records);
    const [moment] = await routes.getMoments(routeId);
    await applyChange(routes, moment.id);
    const { value } = await (await openLibrary(records.reopenStorage())).routes.getRoute(routeId);
    return { moment, storedMoments: value.moments };
  }

  it('keeps an edited note', async () => {
    const { moment, storedMoments } = await changeMoment((routes, id) =>
      routes.updateMomentNote(routeId, id, 'Chamois'),
    );
    expect(storedMoments).toEqual([{ ...moment, note: 'Chamois' }]);
  });

  it('stays deleted', async () => {
    const { storedMoments } = await changeMoment((routes, id) => routes.deleteMoment(routeId, id));
    expect(storedMoments).toEqual([]);
  });
});

describe('upgradeMoments', () => {
  const createRecords = () => createFakeKeyValueStorage(Object.entries(version1Records));

  it('runs at launch, so a moment of format version 1 can be deleted on a full disk', async () => {
    const storage = createRecords();
    const { routes } = (await launchStores({ ...createFakeServices(), storage })).stores;
    storage.setDiskFull(true);
    await routes.deleteMoment('recorded', 'ibex');
    const relaunched = await openLibrary(storage.reopenStorage());
    expect((await relaunched.routes.getRoute('recorded')).value.moments).toEqual([]);
  });

  it('keeps the track, the moments and the dates after a kill at any write', async () => {
    async function readRecording(records) {
      const { value } = await (await openLibrary(records)).routes.getRoute('recorded');
      return { ...value, contentRevision: 0, momentIds: [] };
    }
    const upgradeLibrary = async (records) => (await openLibrary(records)).routes.upgradeMoments();
    const expected = await readRecording(createRecords());
    for (const records of await killAtEveryWrite(createRecords(), upgradeLibrary)) {
      expect(await readRecording(records)).toEqual(expected);
    }
  });
});

describe('a route with a corrupt moment', () => {
  const OTHER_MOMENT = { ...MOMENT, id: 'other', photoFileName: undefined };
  const MOMENT_RECORD_KEY = `document/routes/moments/${ID}/${MOMENT.id}`;

  async function openWithCorruptMoment() {
    const library = await openLibraryWithRoute();
    await library.routes.saveRoute(createRouteInput({ id: ID, moments: [MOMENT, OTHER_MOMENT] }));
    const intactText = library.records.entries.get(MOMENT_RECORD_KEY);
    library.records.entries.set(MOMENT_RECORD_KEY, '{');
    return { ...library, intactText };
  }

  it('opens with its other moments, and counts the corrupt one', async () => {
    const { routes } = await openWithCorruptMoment();
    expect((await routes.getRoute(ID)).value).toMatchObject({
      moments: [{ id: OTHER_MOMENT.id }],
      unreadableMomentCount: 1,
    });
  });

  it.each([
    ['a new track', (routes) => routes.saveRoute(createRouteInput({ id: ID, track: SHORT_TRACK }))],
    [
      'a save with the readable moments',
      (routes) => routes.saveRoute(createRouteInput({ id: ID, moments: [OTHER_MOMENT] })),
    ],
    ['an edit of another moment', (routes) => routes.updateMomentNote(ID, OTHER_MOMENT.id, 'New')],
    ['the deletion of another moment', (routes) => routes.deleteMoment(ID, OTHER_MOMENT.id)],
  ])('keeps that moment and its photo after %s and a launch', async (_, applyChange) => {
    const { routes, records, photos, intactText } = await openWithCorruptMoment();
    await applyChange(routes);
    const storage = records.reopenStorage();
    const { stores } = await launchStores({ ...createFakeServices(), storage, photos });
    expect(storage.entries.get(MOMENT_RECORD_KEY)).toBe('{');
    expect(await photos.listPhotos()).toMatchObject([{ fileName: MOMENT.photoFileName }]);
    storage.entries.set(MOMENT_RECORD_KEY, intactText);
    expect(await stores.routes.getMoments(ID)).toContainEqual(MOMENT);
  });

  it('is deleted with that moment and its photo', async () => {
    const { routes, records, photos } = await openWithCorruptMoment();
    await routes.deleteRoute(ID);
    expect([...records.entries, ...(await photos.listPhotos())]).toEqual([]);
  });
});

describe('corrupt documents', () => {
  async function openWithCorruptSummary() {
    const { records } = await openLibraryWithRoute();
    records.entries.set(SUMMARY_RECORD_KEY, '{');
    const { routes } = await openLibrary(records);
    return { routes, records };
  }

  it('counts a corrupt summary', async () => {
    const { routes } = await openWithCorruptSummary();
    expect(routes.getState()).toEqual({ isLoaded: true, summaries: [], corruptCount: 1 });
  });

  it("keeps a corrupt summary's track in storage", async () => {
    const { records } = await openWithCorruptSummary();
    expect(records.entries.has(CONTENT_RECORD_KEY)).toBe(true);
  });

  it('reports a route whose track cannot be decoded', async () => {
    const { routes, records } = await openLibraryWithRoute();
    const text = records.entries.get(CONTENT_RECORD_KEY);
    records.entries.set(CONTENT_RECORD_KEY, text.replace('"track":["', '"track":["!'));
    expect(await routes.getRoute(ID)).toEqual({ status: 'corrupt' });
  });

  it('draws a corrupt outline as one point', async () => {
    const { summary } = await openLibraryWithRoute();
    expect(decodeOutline({ ...summary, encodedOutline: ['!'] })).toHaveLength(1);
  });
});
