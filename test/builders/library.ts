import type { RouteInput } from '@forcella/core/model/route';
import type { KeyValueStorage } from '@forcella/mobile/src/services/storage/keyValueStorage';
import { createDocumentStorage } from '@forcella/mobile/src/storage/documentStorage';
import { createImportStore } from '@forcella/mobile/src/stores/import/importStore';
import { createPoiStore } from '@forcella/mobile/src/stores/pois/poiStore';
import { createRouteStore } from '@forcella/mobile/src/stores/routes/routeStore';
import { createSettingsStore } from '@forcella/mobile/src/stores/settings/settingsStore';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeErrorLog } from '../fakes/fakeErrorLog';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import { createFakePhotos } from '../fakes/fakePhotos';
import { createGpxRoute } from './gpx';

let idCount = 0;

/** Ids have the length of a UUID. Hermes has no `crypto` to generate one. */
const createId = () => String(++idCount).padStart(36, '0');

export function createRouteInput(overrides: Partial<RouteInput> = {}): RouteInput {
  const { name, track } = createGpxRoute();
  return { name, track, type: 'planned', activity: 'hiking', ...overrides };
}

/** Creates and loads the route, POI and import stores without the rest of the app. */
export async function openLibrary(
  keyValueStorage: KeyValueStorage = createFakeKeyValueStorage(),
  photos = createFakePhotos(),
) {
  const errorLog = createFakeErrorLog();
  const storage = createDocumentStorage(keyValueStorage, errorLog);
  const services = {
    storage,
    errorLog,
    photos,
    createId,
    clock: createFakeClock(),
    files: createFakeFiles(),
  };
  const settings = createSettingsStore(storage);
  const routes = createRouteStore(services);
  const pois = createPoiStore(services);
  const gpxImport = createImportStore({ ...services, settings, routes, pois });
  await Promise.all([routes.loadState(), pois.loadState()]);
  return { ...services, settings, routes, pois, gpxImport };
}
