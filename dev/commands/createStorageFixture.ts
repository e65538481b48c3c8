// Usage: npx tsx dev/commands/createStorageFixture.ts > test/fixtures/storage-version-N.json
// Prints the storage records of a phone that holds every kind of document. The fixture of a
// released format version is never generated again.
import { getBounds } from '@forcella/core/geometry/bounds';
import { encodeDocument } from '@forcella/mobile/src/storage/documentKey';
import type { Stores } from '@forcella/mobile/src/stores/createStores';
import { getRegionKey } from '@forcella/mobile/src/stores/regions/offlineRegion';
import { getSummaryKey } from '@forcella/mobile/src/stores/routes/routeDocuments';
import { createGpxWaypoint } from '@forcella/test/builders/gpx';
import { createRouteInput } from '@forcella/test/builders/library';
import { createPlan } from '@forcella/test/builders/plan';
import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises } from '@forcella/test/builders/stores';
import { createTour } from '@forcella/test/builders/tour';
import { createTrack, ORIGIN, type LocalPoint } from '@forcella/test/builders/track';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';

const VERTICES: LocalPoint[] = [
  [0, 0, 1000],
  [0, 2500, 1500],
];
const TRACK = createTrack(VERTICES, 5);
const BOUNDS = getBounds(TRACK);
const SERVER_INFO = {
  bounds: BOUNDS,
  elevationResolutionM: 30,
  elevationAttribution: '',
  premiumMaps: [],
};

async function addLibrary({ routes, pois }: Stores): Promise<void> {
  const track = TRACK.map((point, index) => ({
    ...point,
    timestampMs: Date.UTC(2027, 5, 1) + index * 5000,
    ...(index === 100 && { isAfterBreak: true as const }),
  }));
  const moments = [{ ...track[50], id: 'ibex', note: 'Ibex', photoFileName: 'ibex.jpg' }];
  const waypoints = [{ ...ORIGIN, routed: true, trackIndex: 0 }];
  await routes.saveRoute({
    id: 'recorded',
    name: 'Gipfel 🏔',
    type: 'recorded',
    activity: 'skiTouring',
    track,
    moments,
  });
  await routes.saveRoute(createRouteInput({ id: 'planned', waypoints }));
  await routes.saveRoute(createRouteInput({ id: 'saved', type: 'saved', sourceTourId: 't1' }));
  await routes.saveRoute(createRouteInput({ id: 'imported', type: 'imported' }));
  await pois.savePoi({ id: 'spring', ...createGpxWaypoint({ note: 'Cold' }) });
}

async function addDownloads({ tours, storage }: Stores): Promise<void> {
  await tours.downloadTour(createTour());
  await tours.ratings.setRating('t1', 4);
  await storage.write(getRegionKey('valley'), {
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
async function addInterruptedInsertion({ routes, storage }: Stores): Promise<void> {
  const summary = { ...routes.getState().summaries[0], id: 'uncommitted' };
  void storage.insertAll([encodeDocument(getSummaryKey(summary.id), summary)]);
  await services.storage.killAfterWrites(2);
}

const services = {
  ...createFakeServices(),
  fetch: () => Promise.resolve(Response.json(SERVER_INFO)),
};
const app = await startGuidance(VERTICES, {
  services,
  settings: { locale: 'it', units: 'imperial' },
});
const { stores } = app;
await app.walk([0, 0], [0, 100]);
await stores.recording.saveMoment({ note: 'Marmot' });
await stores.entitlement.buy();
stores.map.update({ baseMapId: 'mtb' });
stores.planner.editPlan(() => createPlan('routed', 'hand', 'original'));
await addLibrary(stores);
await addDownloads(stores);
await flushPromises();
await addInterruptedInsertion(stores);
console.log(JSON.stringify(Object.fromEntries([...services.storage.entries].sort()), null, 2));
