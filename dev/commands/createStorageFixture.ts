// Usage: npx tsx dev/commands/createStorageFixture.ts RELEASE
// Writes a phone that holds every kind of document, and its backup, to test/fixtures. The fixtures
// of a release are never generated again.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { getBounds } from '@forcella/core/geometry/bounds';
import { DATA_TILE_KINDS } from '@forcella/core/offline/dataTiles';
import { createErrorLog } from '@forcella/mobile/src/services/error-log/errorLog';
import { encodeDocument } from '@forcella/mobile/src/storage/documentKey';
import { createDocumentStorage } from '@forcella/mobile/src/storage/documentStorage';
import type { Stores } from '@forcella/mobile/src/stores/createStores';
import { getRegionKey } from '@forcella/mobile/src/stores/regions/offlineRegion';
import { getSummaryKey } from '@forcella/mobile/src/stores/routes/routeDocuments';
import { createGpxWaypoint } from '@forcella/test/builders/gpx';
import { createRouteInput } from '@forcella/test/builders/library';
import { createPlan } from '@forcella/test/builders/plan';
import { createTileReader } from '@forcella/test/builders/routing';
import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises } from '@forcella/test/builders/stores';
import { createTour } from '@forcella/test/builders/tour';
import {
  createFix,
  createPoint,
  createTrack,
  ORIGIN,
  type LocalPoint,
} from '@forcella/test/builders/track';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createFakeTileServer } from '@forcella/test/fakes/fakeTileServer';

const VERTICES: LocalPoint[] = [
  [0, 0, 1000],
  [0, 2500, 1500],
];
const WAYS = ['0,0 0,300 0,900 0,2500', '0,300 200,300 200,900 0,900'];
const TRACK = createTrack(VERTICES, 5);
const BOUNDS = getBounds(TRACK);
const SERVER_INFO = {
  bounds: BOUNDS,
  elevationResolutionM: 30,
  elevationAttribution: '',
  premiumMaps: [],
};

/** The content is `fileName`, followed by every byte value. */
async function addPhoto(fileName: string): Promise<string> {
  const bytes = Uint8Array.from([...Buffer.from(fileName), ...Array(256).keys()]);
  await services.photos.writePhoto(fileName, (append) => append(bytes));
  return fileName;
}

async function addLibrary({ routes, pois }: Stores): Promise<void> {
  const track = TRACK.map((point, index) => ({
    ...point,
    timestampMs: Date.UTC(2027, 5, 1) + index * 5000,
    ...(index === 100 && { isAfterBreak: true as const }),
  }));
  const moments = [
    { ...track[50], id: 'ibex', note: 'Ibex', photoFileName: await addPhoto('ibex.jpg') },
    { ...track[200], id: 'rest', note: 'Rest', isPositionUncertain: true as const },
  ];
  const waypoints = [{ ...ORIGIN, routed: true, trackIndex: 0 }];
  await routes.saveRoute({
    id: 'recorded',
    name: 'Gipfel 🏔',
    type: 'recorded',
    activity: 'skiTouring',
    track,
    moments,
  });
  await routes.saveRoute(createRouteInput({ id: 'planned', waypoints, limit: 'T3' }));
  await routes.saveRoute(createRouteInput({ id: 'saved', type: 'saved', sourceTourId: 't1' }));
  await routes.saveRoute(createRouteInput({ id: 'imported', type: 'imported' }));
  await pois.savePoi({ id: 'spring', ...createGpxWaypoint({ note: 'Cold' }) });
}

async function addDownloads({ tours }: Stores): Promise<void> {
  await tours.downloadTour(createTour());
  await tours.ratings.setRating('t1', 4);
  await storage.writeDocument(getRegionKey('valley'), {
    id: 'valley',
    name: 'Valley',
    bounds: BOUNDS,
    layerIds: [],
    maxZoom: 14,
    createdAtMs: 0,
    state: 'paused',
    progress: 0.5,
    tileCount: 40,
    sizeBytes: 2e6,
    dataTiles: { count: 3, sizeBytes: 1e5 },
  });
}

/** Leaves the records of an insertion that was killed. */
async function addInterruptedInsertion({ routes }: Stores): Promise<void> {
  const summary = { ...routes.getState().summaries[0], id: 'uncommitted' };
  void storage.insertAll([encodeDocument(getSummaryKey(summary.id), summary)]);
  await services.storage.killAfterWrites(2);
}

async function readTileFiles(): Promise<Record<string, string>> {
  const gzipBase64ByPath: Record<string, string> = {};
  for (const kind of DATA_TILE_KINDS) {
    for (const { name } of await services.tileFiles.listFiles(kind)) {
      const bytes = await services.tileFiles.readFile(`${kind}/${name}`);
      if (bytes) gzipBase64ByPath[`${kind}/${name}`] = gzipSync(bytes).toString('base64');
    }
  }
  return gzipBase64ByPath;
}

const [release] = process.argv.slice(2);
if (!release) throw new Error('RELEASE must be a version such as 1.2.0, received none');

const server = createFakeTileServer(createTileReader(WAYS, { relief: () => 1000 }));
const fakeServices = createFakeServices();
const services = {
  ...fakeServices,
  errorLog: createErrorLog(fakeServices.storage, fakeServices.clock),
  fetch: ((url: string) =>
    url.includes('/tiles/')
      ? server.fetch(url)
      : Promise.resolve(Response.json(SERVER_INFO))) as typeof fetch,
};
const storage = createDocumentStorage(services.storage, services.errorLog);
const app = await startGuidance(VERTICES, {
  services,
  settings: { locale: 'it', units: 'imperial' },
  target: { limit: 'T3' },
});
const { stores } = app;
await app.walkPath([0, 0], [0, 500]);
await stores.rerouting.createPlanChange(createFix(createPoint([0, 500]))).blockPathAhead();
await stores.recording.saveMoment({ note: 'Marmot', photoFileName: await addPhoto('marmot.jpg') });
stores.recording.updateDetails({ name: 'Morning walk' });
await stores.entitlement.buyPro();
stores.map.updateState({ baseMapId: 'mtb', isWinterEnabled: true });
stores.planner.editPlan(() => createPlan('routed', 'hand', 'original'));
await addLibrary(stores);
// The planner's draft caches tiles, and the fixture must hold only those with an owner.
await stores.tileOwners.waitUntilCurrent();
await stores.tileStore.clearCache();
await addDownloads(stores);
services.errorLog.logError('fixture.create');
await stores.backup.saveBackup({});
await stores.tileOwners.waitUntilCurrent();
services.visibility.setState(false);
await flushPromises();
await addInterruptedInsertion(stores);

const phone = {
  timestampMs: services.clock.getTimestampMs(),
  records: Object.fromEntries([...services.storage.entries].sort()),
  photoFileNames: (await services.photos.listPhotos()).map(({ fileName }) => fileName),
  tileFiles: await readTileFiles(),
};
const writeFixture = (name: string, content: string | Uint8Array) =>
  writeFileSync(new URL(`../../test/fixtures/${name}`, import.meta.url), content, { flag: 'wx' });
writeFixture(`phone-${release}.json`, JSON.stringify(phone, null, 2));
writeFixture(`backup-${release}.zip`, services.files.savedArchives[0].bytes);
