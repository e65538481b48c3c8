import { restoreBackup } from '@forcella/mobile/src/stores/backup/restoreBackup';
import { saveBackup } from '@forcella/mobile/src/stores/backup/saveBackup';
import { NO_PROGRESS } from '@forcella/mobile/src/stores/regions/offlineRegion';
import { openBackupLibrary } from './backup';
import { createGpxWaypoint } from './gpx';
import { createRouteInput } from './library';
import { flushPromises } from './stores';
import { createTour } from './tour';
import { createTrack, ORIGIN } from './track';

const LONG_TRACK = createTrack(
  [
    [0, 0, 1000],
    [0, 1000, 1100],
  ],
  1,
);
export const REGION = {
  id: 'valley',
  name: 'Valley',
  bounds: [11.5, 46.5, 11.6, 46.6],
  layerIds: ['slope'],
  maxZoom: 14,
  createdAtMs: 0,
  state: 'paused',
  progress: 0,
  tileCount: 40,
  sizeBytes: 2e6,
  dataTiles: { count: 0, sizeBytes: 0 },
};
export const CONTENT = {
  routes: [
    createRouteInput({ id: 'plan', name: 'Plan' }),
    createRouteInput({
      id: 'outing',
      name: 'Hütte / 🏔',
      type: 'recorded',
      track: LONG_TRACK,
      moments: [{ note: 'Ibex', photoBytes: Buffer.from('photo of an ibex') }],
    }),
  ],
  pois: [createGpxWaypoint()],
  ratings: [['t1', 4]],
  settings: { units: 'imperial', locale: 'it' },
  mapLayers: { baseMapId: 'mtb', isSlopeEnabled: true },
  tours: [createTour()],
  regions: [REGION],
};

export async function createLibrary(content, records?) {
  const { routes = [], pois = [], ratings = [], tours = [], regions = [] } = content;
  const library = await openBackupLibrary(records);
  let momentCount = 0;
  for (const route of routes) {
    const moments = [];
    for (const { photoBytes, note } of route.moments ?? []) {
      const id = String(++momentCount);
      const photoFileName = photoBytes ? `photo-${id}.jpg` : undefined;
      if (photoBytes)
        await library.photos.writePhoto(photoFileName, (append) => append(photoBytes));
      moments.push({ ...ORIGIN, id, timestampMs: momentCount, note, photoFileName });
    }
    library.clock.setTimestampMs(library.clock.getTimestampMs() + 60_000);
    const { id } = await library.routes.saveRoute({ ...route, moments });
    if (route.isVisibleOnMap) await library.routes.updateRoute(id, { isVisibleOnMap: true });
  }
  for (const poi of pois) await library.pois.savePoi(poi);
  for (const [tourId, stars] of ratings) await library.ratings.setRating(tourId, stars);
  for (const tour of tours) await library.tours.addTour(tour, 'de');
  for (const region of regions) await library.regions.addRegion(region);
  await library.settings.updateState(content.settings ?? {});
  library.map.updateState(content.mapLayers ?? {});
  await flushPromises();
  return library;
}

/** Returns all that the user can see, without the fields that only describe the storage. */
export async function readLibrary({
  routes,
  pois,
  ratings,
  tours,
  regions,
  settings,
  map,
  photos,
}) {
  const readRoute = async ({ id }) => ({
    ...(await routes.getRoute(id)).value,
    contentRevision: 0,
    momentIds: [],
  });
  async function readPhoto({ fileName }) {
    const { readRange, sizeBytes } = await photos.openPhoto(fileName);
    return [fileName, Buffer.from(await readRange(0, sizeBytes)).toString('latin1')];
  }
  return {
    routes: await Promise.all(routes.getState().summaries.map(readRoute)),
    pois: pois.getState().pois,
    ratings: ratings.getState(),
    tours: await Promise.all(tours.getState().map(({ id }) => tours.readTour(id))),
    regions: regions.getState().regions.map((region) => ({ ...region, ...NO_PROGRESS })),
    map: map.getState(),
    settings: { ...settings.getState(), hasRequestedBackgroundAccess: false },
    photos: new Map(await Promise.all((await photos.listPhotos()).map(readPhoto))),
  };
}

export async function createArchive(library) {
  await saveBackup(library);
  return library.files.savedArchives.at(-1).bytes;
}

export function restoreArchive(library, bytes, options?) {
  library.files.archiveToPick = bytes;
  return restoreBackup(library, options);
}
