import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { launchGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { testReleasedLibrary } from '@forcella/test/contract/releasedLibraryContract';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createErrorLog } from '../services/error-log/errorLog';

const STORED_LOG_ENTRY = '2027-07-10T07:07Z fixture.create';

const readFixture = (fileName) =>
  readFileSync(require.resolve(`@forcella/test/fixtures/${fileName}`));

const RELEASES = ['1.1.0', '1.2.0', '1.3.0', '1.4.0', '1.5.0'].map((version) => ({
  version,
  phone: JSON.parse(readFixture(`phone-${version}.json`).toString()),
  archive: readFixture(`backup-${version}.zip`),
}));

const createPhotoBytes = (fileName) =>
  Uint8Array.from([...Buffer.from(fileName), ...Array(256).keys()]);

/** Launches the fixture's phone with no connection. */
async function launchPhone({ phone }) {
  const services = {
    ...createFakeServices(),
    storage: createFakeKeyValueStorage(Object.entries(phone.records)),
  };
  services.errorLog = createErrorLog(services.storage, services.clock);
  services.clock.setTimestampMs(phone.timestampMs);
  services.connectivity.setState(false);
  for (const fileName of phone.photoFileNames) {
    await services.photos.writePhoto(fileName, (append) => append(createPhotoBytes(fileName)));
  }
  for (const [path, gzipBase64] of Object.entries(phone.tileFiles)) {
    const bytes = Uint8Array.from(gunzipSync(Buffer.from(gzipBase64, 'base64')));
    await services.tileFiles.writeFile(path, bytes);
  }
  return launchGuidance(services);
}

async function restoreArchive({ services, stores }, { archive }) {
  services.files.archiveToPick = Uint8Array.from(archive);
  return stores.backup.restoreBackup({});
}

async function launchRestoredPhone(release) {
  const app = await launchStores();
  await restoreArchive(app, release);
  return app;
}

describe.each(
  RELEASES.flatMap((release) => [
    [`a phone of release ${release.version}`, launchPhone, release],
    [`a backup of release ${release.version}`, launchRestoredPhone, release],
  ]),
)('the library of %s', (_title, launchApp, release) => {
  let services;
  let stores;

  beforeAll(async () => {
    ({ services, stores } = await launchApp(release));
  });

  testReleasedLibrary(() => stores);

  it.each([
    [
      'recorded',
      {
        name: 'Gipfel 🏔',
        createdAtMs: release.phone.timestampMs,
        durationSec: 2495,
        moments: [
          { note: 'Ibex', photoFileName: 'ibex.jpg' },
          { note: 'Rest', isPositionUncertain: true },
        ],
      },
    ],
    ['planned', { waypoints: [{ routed: true }], limit: 'T3' }],
    ['saved', { sourceTourId: 't1' }],
  ])('has the %s route', async (id, expected) => {
    expect((await stores.routes.getRoute(id)).value).toMatchObject(expected);
  });

  it("has a moment's photo", async () => {
    const { readRange, sizeBytes } = await services.photos.openPhoto('ibex.jpg');
    expect(await readRange(0, sizeBytes)).toEqual(createPhotoBytes('ibex.jpg'));
  });

  it('has the POI', () => {
    expect(stores.pois.getState().pois).toMatchObject([{ name: 'Spring', note: 'Cold' }]);
  });

  it('has the settings', () => {
    expect(stores.settings.getState()).toMatchObject({ locale: 'it', units: 'imperial' });
  });
});

describe.each(RELEASES)('a phone of release $version', (release) => {
  const { phone } = release;

  it.each([
    ['entitlement', { pro: true }],
    ['serverInfo', { info: { elevationResolutionM: 30 } }],
    ['outing', { status: 'guidingInterrupted' }],
    ['map', { baseMapId: 'mtb', isWinterEnabled: true }],
    ['regions', { regions: [{ name: 'Valley', state: 'paused' }] }],
    ['rerouting', { blockedLines: [expect.any(Array)] }],
    ['recording', { session: { name: 'Morning walk', isIncomplete: false } }],
    [
      'guidance',
      {
        target: { name: 'Test', limit: 'T3' },
        checkpoint: { progress: { distanceAlongM: expect.closeTo(495) } },
      },
    ],
  ])('restores the %s store', async (storeName, expected) => {
    const { stores } = await launchPhone(release);
    expect(stores[storeName].getState()).toMatchObject(expected);
  });

  it('resumes the outing, and saves it with the earlier points and moment', async () => {
    const { stores, walkPath } = await launchPhone(release);
    await stores.outing.resumeGuidance();
    await flushPromises();
    await walkPath([0, 500], [0, 800]);
    await stores.outing.endGuidance();
    const { id } = await stores.outing.saveOuting({ name: 'Walk', activity: 'hiking' });
    expect((await stores.routes.getRoute(id)).value).toMatchObject({
      distanceM: expect.closeTo(800, -1.5),
      moments: [{ note: 'Marmot', photoFileName: 'marmot.jpg' }],
    });
  });

  it('opens the downloaded tour', async () => {
    const { stores } = await launchPhone(release);
    expect((await stores.tours.getTour('t1')).name).toBe('Lake trail');
  });

  it("restores the planner's draft", async () => {
    const { stores } = await launchPhone(release);
    await stores.planner.restoreDraft();
    const kinds = stores.planner.getState().plan.segments.map(({ kind }) => kind);
    expect(kinds).toEqual(['routed', 'hand', 'original']);
  });

  it('keeps every photo', async () => {
    const { services } = await launchPhone(release);
    expect(await services.photos.listPhotos()).toHaveLength(phone.photoFileNames.length);
  });

  it("keeps the owners' tiles when the cache is cleared", async () => {
    const { stores } = await launchPhone(release);
    await stores.tileOwners.waitUntilCurrent();
    await stores.tileStore.clearCache();
    expect(stores.tileStore.hasTiles(Object.keys(phone.tileFiles))).toBe(true);
  });

  it('reads every document', async () => {
    const { stores } = await launchPhone(release);
    await stores.tileOwners.waitUntilCurrent();
    expect([...stores.unreadableNames.getState()]).toEqual([]);
  });

  it('adds nothing to the stored error log', async () => {
    const { services, stores } = await launchPhone(release);
    await stores.tileOwners.waitUntilCurrent();
    expect(await services.errorLog.readEntries()).toEqual([STORED_LOG_ENTRY]);
  });

  it('adds nothing from its own backup', async () => {
    const result = await restoreArchive(await launchPhone(release), release);
    expect(new Set(Object.values(result))).toEqual(new Set([0]));
  });
});
