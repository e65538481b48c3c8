import { ACTIVITIES } from '@forcella/core/model/activity';
import { POI_CATEGORIES } from '@forcella/core/model/poi';
import { ROUTE_TYPES } from '@forcella/core/model/route';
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
import { launchStores } from '@forcella/test/builders/stores';
import { trackArbitrary } from '@forcella/test/builders/trackArbitrary';
import { createIncomingFile } from '@forcella/test/fakes/fakeFiles';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { createFakePhotos } from '@forcella/test/fakes/fakePhotos';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import version1Records from '@forcella/test/fixtures/storage-version-1.json';
import { configure } from '@zip.js/zip.js';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { saveBackup } from './saveBackup';

// A killed restore never frees its slot in zip.js's pool, which all simulated processes share.
configure({ maxWorkers: 10_000 });

const MANIFEST_PATH = 'forcella-backup.json';
const TRACK_PATH = 'routes/0001 Hütte _ 🏔.gpx';
const RECORD_PATH = 'data/route-0001.json';
const PHOTO_PATH = 'photos/photo-1.jpg';

async function readAfterLaunch(storage, photos) {
  const services = { ...createFakeServices(), storage, photos };
  services.connectivity.setState(false);
  const { stores } = await launchStores(services);
  const { ratings, downloads } = stores.tours;
  return readLibrary({ ...stores, ratings, tours: downloads, photos });
}

/** Expects an empty library after a kill before the commit, and the whole of `source` after it. */
async function expectAtomicRoundTrip(source) {
  const bytes = await createArchive(source);
  const photoServices = [];
  const storages = await killAtEveryWrite(createFakeKeyValueStorage(), async (records) => {
    const photos = createFakePhotos();
    photoServices.push(photos);
    // An empty removal makes each incomplete photo a kill point too.
    const writePhoto = (fileName, writeContent) =>
      photos.writePhoto(fileName, (append) =>
        records.removeMany([]).then(() => writeContent(append)),
      );
    await restoreArchive(await openBackupLibrary(records, { ...photos, writePhoto }), bytes);
  });
  const empty = await readLibrary(await openBackupLibrary());
  const whole = await readLibrary(source);
  let library;
  for (const [index, storage] of storages.entries()) {
    library = await readAfterLaunch(storage, photoServices[index]);
    expect([empty, whole]).toContainEqual(library);
  }
  expect(library).toEqual(whole);
}

let source;
let archive;

beforeAll(async () => {
  source = await createLibrary(CONTENT);
  archive = await createArchive(source);
});

const mapEntries = (convertEntry) =>
  zipSync(Object.fromEntries(Object.entries(unzipSync(archive)).flatMap(convertEntry)));
const removeEntry = (path) => mapEntries((entry) => (entry[0] === path ? [] : [entry]));
const replaceText = (editedPath, pattern, replacement) =>
  mapEntries(([path, bytes]) => [
    [
      path,
      path === editedPath
        ? Buffer.from(Buffer.from(bytes).toString().replace(pattern, replacement))
        : bytes,
    ],
  ]);

describe('onto an empty phone, with a kill at every write', () => {
  it('restores any library whole or not at all', async () => {
    const note = fc.string({ unit: 'binary', maxLength: 12 });
    const name = note.map((text) => `A${text}`);
    const createListArbitrary = (fields) => fc.array(fc.record(fields), { maxLength: 3 });
    const position = { lat: fc.nat(90), lon: fc.nat(180) };
    const content = fc.record({
      routes: createListArbitrary({
        name,
        type: fc.constantFrom(...ROUTE_TYPES),
        activity: fc.constantFrom(...ACTIVITIES),
        track: trackArbitrary,
        sourceTourId: fc.option(name, { nil: undefined }),
        isVisibleOnMap: fc.boolean(),
        hasMeasuredTimes: fc.constantFrom(true, undefined),
        limit: fc.constantFrom('T3', 'S1', undefined),
        waypoints: createListArbitrary({
          ...position,
          routed: fc.boolean(),
          isUnrouted: fc.boolean(),
          trackIndex: fc.nat(1),
        }),
        moments: createListArbitrary({ note, photoBytes: fc.option(fc.uint8Array()) }),
      }),
      pois: createListArbitrary({
        ...position,
        name,
        note,
        category: fc.constantFrom(...POI_CATEGORIES),
      }),
      ratings: fc.array(fc.tuple(fc.uuid(), fc.integer({ min: 1, max: 5 })), { maxLength: 3 }),
      settings: fc.record({ locale: fc.constantFrom('system', 'de'), keepScreenOn: fc.boolean() }),
      mapLayers: fc.record({ isWinterEnabled: fc.boolean() }),
      tours: fc.subarray(CONTENT.tours),
      regions: fc.subarray(CONTENT.regions),
    });
    const property = fc.asyncProperty(content, async (value) =>
      expectAtomicRoundTrip(await createLibrary(value)),
    );
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  it('restores the library of format version 1 whole or not at all', async () => {
    const library = await openBackupLibrary(
      createFakeKeyValueStorage(Object.entries(version1Records)),
    );
    await library.photos.writePhoto('ibex.jpg', (append) =>
      append(new Uint8Array(300_000).fill(7)),
    );
    await expectAtomicRoundTrip(library);
  });
});

it('writes tracks and POIs as GPX that imports without the backup', async () => {
  const { gpxImport } = await openBackupLibrary();
  const entries = unzipSync(archive);
  const toFile = (path) => createIncomingFile(path, Buffer.from(entries[path]).toString());
  await gpxImport.importFiles([TRACK_PATH, 'POIs.gpx'].map(toFile));
  expect(gpxImport.getState().importedItems).toEqual({
    routeIds: [expect.any(String)],
    poiCount: 1,
  });
});

describe('merging', () => {
  it('adds nothing twice, and keeps later edits', async () => {
    const library = await openBackupLibrary();
    await restoreArchive(library, archive);
    await library.routes.updateRoute('plan', { name: 'Renamed' });
    await library.ratings.setRating('t1', 2);
    const expected = await readLibrary(library);
    const counts = Object.values(await restoreArchive(library, archive));
    expect(new Set(counts)).toEqual(new Set([0]));
    expect(await readLibrary(library)).toEqual(expected);
  });

  it('recognizes a route and a POI that have other ids on this phone', async () => {
    const library = await createLibrary({
      routes: [createRouteInput({ name: 'Plan' })],
      pois: CONTENT.pois,
    });
    expect(await restoreArchive(library, archive)).toMatchObject({ routeCount: 1, poiCount: 0 });
  });

  it.each(['summaries', 'details'])('replaces a tour whose %s are corrupt', async (name) => {
    const records = createFakeKeyValueStorage();
    await createLibrary(CONTENT, records);
    records.entries.set(`document/tours/${name}/t1`, '{');
    const library = await openBackupLibrary(records);
    await restoreArchive(library, archive);
    expect(await library.tours.readTour('t1')).toEqual(await source.tours.readTour('t1'));
  });

  it('lets another transaction commit while it writes photos', async () => {
    const { photos, ...library } = await openBackupLibrary();
    const writePhoto = (...parameters) =>
      library.storage
        .insertAll([{ name: 'other', json: '1' }])
        .then(() => photos.writePhoto(...parameters));
    const result = await restoreArchive({ ...library, photos: { ...photos, writePhoto } }, archive);
    expect(result).toMatchObject({ photoCount: 1 });
  });

  it('overwrites no photo of the same name', async () => {
    const moments = [{ note: '', photoBytes: Buffer.from('own photo') }];
    const library = await createLibrary({ routes: [createRouteInput({ moments })] });
    await restoreArchive(library, archive);
    const { photos } = await readLibrary(library);
    const [{ photoFileName }] = await library.routes.getMoments('outing');
    expect([photos.get('photo-1.jpg'), photos.get(photoFileName)]).toEqual([
      'own photo',
      'photo of an ibex',
    ]);
  });
});

it.each([
  ['Finder', (path) => [`Backup/${path.normalize('NFD')}`, `__MACOSX/Backup/._${path}`]],
  ['PowerShell', (path) => [`Backup\\${path.replace('/', '\\').replace('🏔', '??')}`]],
])('restores a backup that was unpacked and zipped again with %s', async (_, getPaths) => {
  const library = await openBackupLibrary();
  await restoreArchive(
    library,
    mapEntries(([path, bytes]) => getPaths(path).map((name) => [name, bytes])),
  );
  expect(await readLibrary(library)).toEqual(await readLibrary(source));
});

it('restores a backup whose entries are in reverse order', async () => {
  const library = await openBackupLibrary();
  const entries = Object.entries(unzipSync(archive)).reverse();
  await restoreArchive(library, zipSync(Object.fromEntries(entries)));
  expect(await readLibrary(library)).toEqual(await readLibrary(source));
});

it('completes a restore that is repeated after a kill at any write', async () => {
  const records = createFakeKeyValueStorage();
  await createLibrary({}, records);
  const withoutPhotos = await createLibrary({ ...CONTENT, routes: CONTENT.routes.slice(0, 1) });
  const bytes = await createArchive(withoutPhotos);
  const storages = await killAtEveryWrite(records, async (storage) =>
    restoreArchive(await openBackupLibrary(storage), bytes),
  );
  for (const storage of storages) {
    const library = await openBackupLibrary(storage);
    await restoreArchive(library, bytes);
    expect(await readLibrary(library)).toEqual(await readLibrary(withoutPhotos));
  }
});

it('shows none of a killed restore once the reads that failed at launch work again', async () => {
  const empty = await readLibrary(await openBackupLibrary());
  const storages = await killAtEveryWrite(createFakeKeyValueStorage(), async (records) =>
    restoreArchive(await openBackupLibrary(records), archive),
  );
  const hasOpenLog = ({ entries }) => [...entries.keys()].some((key) => key.includes('undo-logs/'));
  expect(storages.filter(hasOpenLog).length).toBeGreaterThan(2);
  for (const storage of storages.filter(hasOpenLog)) {
    const getMany = (keys) =>
      keys.some((key) => /undo-logs|routes\/summaries/.test(key))
        ? Promise.reject(new Error('SQLITE_IOERR'))
        : storage.getMany(keys);
    await openBackupLibrary({ ...storage, getMany });
    expect(await readLibrary(await openBackupLibrary(storage.reopenStorage()))).toEqual(empty);
  }
});

it.each([
  ['saving', (onProgress) => saveBackup(source, { onProgress })],
  [
    'restoring',
    async (onProgress) => restoreArchive(await openBackupLibrary(), archive, { onProgress }),
  ],
])('reports the progress of %s in rising steps up to 1', async (_, runTask) => {
  const fractions = [];
  await runTask((fraction) => fractions.push(fraction));
  expect(fractions).toEqual([0.33, 0.66, 0.99, 1]);
});

it('completes a restore when the disk is full right after the last document', async () => {
  const records = createFakeKeyValueStorage();
  const library = await createLibrary({}, records);
  const onProgress = (fraction) => records.setDiskFull(fraction === 1);
  await restoreArchive(library, archive, { onProgress });
  const expected = await readLibrary(source);
  expect(await readLibrary(library)).toEqual(expected);
  expect(await readAfterLaunch(records.reopenStorage(), library.photos)).toEqual(expected);
});

describe('a restore that fails', () => {
  async function expectNoChange(runRestore, expectedError) {
    const records = createFakeKeyValueStorage();
    const library = await createLibrary({ settings: { keepScreenOn: true } }, records);
    const expected = [await readLibrary(library), new Map(records.entries)];
    await expect(runRestore(library, records)).rejects.toMatchObject(expectedError);
    expect([await readLibrary(library), records.entries]).toEqual(expected);
  }

  /** Sets the uncompressed size in the central directory, which precedes the name by 22 bytes. */
  function declareSize(path, sizeBytes) {
    const bytes = Buffer.from(archive);
    bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf(path) - 22);
    return new Uint8Array(bytes);
  }

  function changePhotoByte() {
    const bytes = archive.slice();
    bytes[Buffer.from(archive).indexOf('of an ibex')]++;
    return bytes;
  }

  it.each([
    ['a text file', 'notZip', () => new Uint8Array(100).fill(65)],
    ['a cut-off archive', 'notZip', () => archive.slice(0, -40)],
    ['another ZIP file', 'notBackup', () => removeEntry(MANIFEST_PATH)],
    [
      'a path outside the archive',
      'notBackup',
      () => mapEntries(([path, bytes]) => [[`../${path}`, bytes]]),
    ],
    [
      'a newer format',
      'newerVersion',
      () => replaceText(MANIFEST_PATH, '"version":1', '"version":2'),
    ],
    ['a changed byte in a photo', 'corrupt', changePhotoByte],
    ['a missing photo', 'corrupt', () => removeEntry(PHOTO_PATH)],
    ['a missing second track', 'corrupt', () => removeEntry('routes/0002 Plan.gpx')],
    ['a track that has lost a point', 'corrupt', () => replaceText(TRACK_PATH, /<trkpt.*/, '')],
    [
      'a photo name with a directory',
      'corrupt',
      () => replaceText(RECORD_PATH, /photo-1/g, '../photo-1'),
    ],
    [
      'a tour under the id of another',
      'corrupt',
      () => replaceText('data/tour-t1.json', '"t1"', '"t2"'),
    ],
    [
      'a region the size of a continent',
      'corrupt',
      () => replaceText(MANIFEST_PATH, '11.5,46.5', '-20,0'),
    ],
    ['a track that is larger than stated', 'corrupt', () => declareSize(TRACK_PATH, 100)],
    ['a track of a gigabyte', 'tooLarge', () => declareSize(TRACK_PATH, 1e9)],
  ])('refuses %s as %s and changes nothing', (_, code, createBytes) =>
    expectNoChange((library) => restoreArchive(library, createBytes()), { code }),
  );

  it.each([0, 1, 2, 3, 4, 5])(
    'changes nothing when the disk is full after %i writes',
    (writeCount) =>
      expectNoChange(
        (library, records) => {
          records.fillDiskAfterWrites(writeCount);
          return restoreArchive(library, archive);
        },
        { message: expect.stringContaining('SQLITE_FULL') },
      ),
  );

  it('does not blame the archive for a photo that cannot be written', () =>
    expectNoChange(
      ({ photos, ...library }) => {
        const rejectWrite = () => Promise.reject(new Error('ENOSPC'));
        const writePhoto = (fileName, writeContent) =>
          photos.writePhoto(fileName, () => writeContent(rejectWrite));
        return restoreArchive({ ...library, photos: { ...photos, writePhoto } }, archive);
      },
      { message: 'ENOSPC' },
    ));

  it('changes nothing when it is stopped halfway', () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    return expectNoChange((library) => restoreArchive(library, archive, options), {
      message: 'signal was aborted',
    });
  });
});
