import { openBackupLibrary } from '@forcella/test/builders/backup';
import {
  CONTENT,
  createArchive,
  createLibrary,
  readLibrary,
  restoreArchive,
} from '@forcella/test/builders/backupContent';
import { killAtEveryWrite } from '@forcella/test/builders/killPoints';
import { createRouteInput } from '@forcella/test/builders/library';
import { ORIGIN } from '@forcella/test/builders/track';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import version1Records from '@forcella/test/fixtures/storage-version-1.json';
import { configure } from '@zip.js/zip.js';

// A killed restore never frees its slot in zip.js's pool, which all simulated processes share.
configure({ maxWorkers: 10_000 });

const SUMMARY = 'routes/summaries/outing';
const TRACK = 'routes/contents/outing/1';
const MOMENT = 'routes/moments/outing/1';
const PLACEHOLDERS = { name: 'Recovered route', activity: 'roadCycling' };
const EDITED_TRACK = [11.5, 11.51].map((lon) => ({ lat: 46.5, lon, ele: 500 }));

/** Saves a backup, applies `editLibrary`, corrupts the documents `corruptNames`, and relaunches. */
async function createCorruptLibrary(corruptNames, editLibrary?) {
  const records = createFakeKeyValueStorage();
  const pois = CONTENT.pois.map((poi) => ({ ...poi, id: 'spring' }));
  const source = await createLibrary({ ...CONTENT, pois }, records);
  const archive = await createArchive(source);
  await editLibrary?.(source);
  const expected = await readContent(source);
  for (const name of corruptNames) records.entries.set(`document/${name}`, '{');
  const relaunchLibrary = (storage = records) => openBackupLibrary(storage, source.photos);
  return { library: await relaunchLibrary(), records, archive, expected, relaunchLibrary };
}

async function readContent(library) {
  const content = await readLibrary(library);
  const omitUpdateTime = (route) => ({ ...route, updatedAtMs: 0 });
  return { ...content, routes: content.routes.map(omitUpdateTime) };
}

const readOuting = async ({ routes }) => (await routes.getRoute('outing')).value;

describe.each([
  [[SUMMARY]],
  [[TRACK]],
  [[MOMENT]],
  [[SUMMARY, TRACK]],
  [[SUMMARY, MOMENT]],
  [[TRACK, MOMENT]],
  [[SUMMARY, TRACK, MOMENT]],
  [['pois/spring']],
  [['ratings/t1']],
  [['regions/valley']],
])('with corrupt %j', (names) => {
  it('gives back the library as it was', async () => {
    const { library, archive, expected, relaunchLibrary } = await createCorruptLibrary(names);
    await restoreArchive(library, archive);
    expect(await readContent(library)).toEqual(expected);
    expect(await readContent(await relaunchLibrary())).toEqual(expected);
  });

  it('no longer counts it as corrupt', async () => {
    const { library, archive } = await createCorruptLibrary(names);
    await restoreArchive(library, archive);
    const { routes, pois, regions } = library;
    expect([routes, pois, regions].map((store) => store.getState())).toMatchObject([
      { corruptCount: 0 },
      { corruptCount: 0 },
      { corruptIds: [] },
    ]);
  });

  it('changes nothing the second time', async () => {
    const { library, archive } = await createCorruptLibrary(names);
    await restoreArchive(library, archive);
    expect(new Set(Object.values(await restoreArchive(library, archive)))).toEqual(new Set([0]));
  });

  it('changes all or nothing with a kill at any write', async () => {
    const { library, records, archive, expected, relaunchLibrary } =
      await createCorruptLibrary(names);
    const previous = await readContent(library);
    const storages = await killAtEveryWrite(records, async (storage) =>
      restoreArchive(await relaunchLibrary(storage), archive),
    );
    for (const storage of storages)
      expect([previous, expected]).toContainEqual(
        await readContent(await relaunchLibrary(storage)),
      );
  });
});

it.each([SUMMARY, TRACK, MOMENT, 'pois/spring', 'ratings/t1', 'regions/valley'])(
  'does not overwrite %s while the device fails to read it',
  async (name) => {
    const { records, archive, relaunchLibrary } = await createCorruptLibrary([]);
    const key = `document/${name}`;
    const expected = records.entries.get(key);
    const getMany = (keys) =>
      keys.includes(key) ? Promise.reject(new Error('SQLITE_IOERR')) : records.getMany(keys);
    await restoreArchive(await relaunchLibrary({ ...records, getMany }), archive);
    expect(records.entries.get(key)).toBe(expected);
  },
);

it('counts a repaired route apart from the added ones', async () => {
  const { library, archive } = await createCorruptLibrary([MOMENT]);
  const result = await restoreArchive(library, archive);
  expect(result).toMatchObject({ routeCount: 0, photoCount: 0, repairedRouteCount: 1 });
});

it('does nothing for a corrupt moment that the backup lacks too', async () => {
  const { library } = await createCorruptLibrary([MOMENT]);
  const result = await restoreArchive(library, await createArchive(library));
  expect(result).toMatchObject({ routeCount: 0, repairedRouteCount: 0 });
});

it.each([
  ['name', MOMENT, ({ routes }) => routes.updateRoute('outing', { name: 'Renamed' })],
  ['name', TRACK, ({ routes }) => routes.updateRoute('outing', { name: 'Renamed' })],
  ['note', SUMMARY, ({ routes }) => routes.updateMomentNote('outing', '1', 'Chamois')],
  ['deletion of a moment', SUMMARY, ({ routes }) => routes.deleteMoment('outing', '1')],
  ['deletion of a moment', TRACK, ({ routes }) => routes.deleteMoment('outing', '1')],
  [
    'track',
    'routes/summaries/plan',
    ({ routes }) => {
      const waypoints = [{ ...ORIGIN, routed: true, trackIndex: 0 }];
      return routes.saveRoute({ ...CONTENT.routes[0], track: EDITED_TRACK, waypoints });
    },
  ],
])('keeps a later %s with corrupt %s', async (_, name, editLibrary) => {
  const { library, archive, expected } = await createCorruptLibrary([name], editLibrary);
  await restoreArchive(library, archive);
  expect(await readContent(library)).toEqual(expected);
});

it.each([
  ['is gone', [], (photos) => photos.deletePhoto('photo-1.jpg')],
  ['is gone, with a corrupt moment', [MOMENT], (photos) => photos.deletePhoto('photo-1.jpg')],
  [
    'is incomplete, with a corrupt moment',
    [MOMENT],
    (photos) => photos.writePhoto('photo-1.jpg', (append) => append(Buffer.from('photo'))),
  ],
])('brings back a photo that %s', async (_, names, damagePhoto) => {
  const { library, archive } = await createCorruptLibrary(names);
  await damagePhoto(library.photos);
  await restoreArchive(library, archive);
  const [{ photoFileName }] = (await readOuting(library)).moments;
  expect((await readLibrary(library)).photos.get(photoFileName)).toBe('photo of an ibex');
});

it('keeps a track that is saved while the restore writes photos', async () => {
  const { library, archive } = await createCorruptLibrary([MOMENT]);
  await library.photos.deletePhoto('photo-1.jpg');
  const writePhoto = (...parameters) =>
    library.routes
      .saveRoute(createRouteInput({ id: 'outing', track: EDITED_TRACK }))
      .then(() => library.photos.writePhoto(...parameters));
  await restoreArchive({ ...library, photos: { ...library.photos, writePhoto } }, archive);
  expect(await readOuting(library)).toMatchObject({
    track: { length: EDITED_TRACK.length },
    moments: [{ note: 'Ibex' }],
  });
});

it('keeps the restored moment through a rename during the transaction', async () => {
  const { records, archive, relaunchLibrary } = await createCorruptLibrary([MOMENT]);
  let renaming;
  const setMany = (textByKey) => {
    renaming ??= library.routes.updateRoute('outing', { name: 'Renamed' });
    return records.setMany(textByKey);
  };
  const library = await relaunchLibrary({ ...records, setMany });
  await restoreArchive(library, archive);
  await renaming;
  expect(await readOuting(await relaunchLibrary())).toMatchObject({
    name: 'Renamed',
    contentRevision: 2,
  });
});

it('brings back the moments of format version 1 with a corrupt content', async () => {
  const records = createFakeKeyValueStorage(Object.entries(version1Records));
  const source = await openBackupLibrary(records);
  const archive = await createArchive(source);
  const { contentRevision, moments } = (await source.routes.getRoute('recorded')).value;
  records.entries.set(`document/routes/contents/recorded/${contentRevision}`, '{');
  await restoreArchive(source, archive);
  expect(await source.routes.getMoments('recorded')).toMatchObject(
    moments.map(({ id, note }) => ({ id, note })),
  );
});

describe('a route that Repair has recovered', () => {
  async function createRecoveredLibrary(names = [SUMMARY]) {
    const setup = await createCorruptLibrary(names);
    await setup.library.routes.recoverRoute('outing', PLACEHOLDERS);
    return setup;
  }

  it.each([[[SUMMARY]], [[SUMMARY, MOMENT]]])('is as it was before corrupt %j', async (names) => {
    const { library, archive, expected } = await createRecoveredLibrary(names);
    await restoreArchive(library, archive);
    expect(await readContent(library)).toEqual(expected);
  });

  it('keeps the name that the user has given it since', async () => {
    const { library, archive } = await createRecoveredLibrary();
    await library.routes.updateRoute('outing', { name: 'Renamed' });
    await restoreArchive(library, archive);
    const { activity } = CONTENT.routes[1];
    expect(await readOuting(library)).toMatchObject({ name: 'Renamed', activity });
  });

  it('gets its name back after its elevations were filled', async () => {
    const { library, archive } = await createRecoveredLibrary();
    const route = await readOuting(library);
    await library.routes.replaceTrack(route, route.track);
    await restoreArchive(library, archive);
    expect((await readOuting(library)).name).toBe(CONTENT.routes[1].name);
  });

  it('gets its name from an older backup on a phone that a newer one has filled', async () => {
    const { library, archive } = await createRecoveredLibrary();
    const newLibrary = await openBackupLibrary();
    await restoreArchive(newLibrary, await createArchive(library));
    await restoreArchive(newLibrary, archive);
    expect((await readOuting(newLibrary)).name).toBe(CONTENT.routes[1].name);
  });
});
