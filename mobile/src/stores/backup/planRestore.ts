import type { Poi } from '@forcella/core/model/poi';
import { isRecording } from '@forcella/core/model/route';
import { runInSlices } from '../../tasks/runInSlices';
import { findNewPois, getPoiIdentity } from '../import/findDuplicates';
import { POIS_PREFIX } from '../pois/poiStore';
import { SUMMARY_PREFIX, type StoredSummary } from '../routes/routeDocuments';
import type { RouteStore } from '../routes/routeStore';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settingsStore';
import { RATINGS_PREFIX } from '../tours/ratingStore';
import {
  getPhotoPath,
  getPoiListPath,
  getRouteRecordPath,
  getTrackPath,
  poiListSchema,
  POIS_PER_ENTRY,
  routeRecordSchema,
  type RouteRecord,
} from './backupFormat';
import type { BackupReader } from './backupReader';
import { checkNotAborted, type BackupDependencies } from './backupTask';
import type { ArchiveEntry } from './zipArchive';

export interface NewRoute {
  /** With the id and the photo names that the route gets on this phone. */
  record: RouteRecord;
  trackPath: string;
  photoFiles: { fileName: string; entry: ArchiveEntry }[];
}

export type RestorePlan = Awaited<ReturnType<typeof planRestore>>;

/** Keeps a name that is free. A used one is replaced, so that nothing is ever overwritten. */
function createNameAllocator(names: readonly string[], createId: () => string) {
  const usedNames = new Set(names);
  return (name: string, extension = '') => {
    const freeName = usedNames.has(name) ? createId() + extension : name;
    usedNames.add(freeName);
    return freeName;
  };
}

async function listIds({ storage }: BackupDependencies, prefix: string): Promise<string[]> {
  return (await storage.listNames(prefix)).map((name) => name.slice(prefix.length));
}

/** Two phones that import one file, or save one tour, give it different ids. */
function isSameRoute({ summary, moments }: RouteRecord, stored: StoredSummary): boolean {
  if (summary.id === stored.id) return true;
  return (
    summary.trackHash === stored.trackHash &&
    summary.name === stored.name &&
    summary.type === stored.type &&
    (summary.createdAtMs === stored.createdAtMs || !isRecording(summary)) &&
    moments.length <= (stored.momentIds?.length ?? 0)
  );
}

async function hasReadableCopy(record: RouteRecord, routes: RouteStore): Promise<boolean> {
  for (const { id } of routes
    .getState()
    .summaries.filter((stored) => isSameRoute(record, stored))) {
    if ((await routes.getRoute(id)).status === 'found') return true;
  }
  return false;
}

async function planRoutes(
  backup: BackupReader,
  dependencies: BackupDependencies,
  signal?: AbortSignal,
) {
  const { routes, photos, createId } = dependencies;
  const allocateId = createNameAllocator(await listIds(dependencies, SUMMARY_PREFIX), createId);
  const storedPhotoNames = (await photos.listPhotos()).map(({ fileName }) => fileName);
  const allocatePhotoName = createNameAllocator(storedPhotoNames, createId);
  const newRoutes: NewRoute[] = [];
  for (let index = 0; index < backup.manifest.routeCount; index++) {
    checkNotAborted(signal);
    const record = await backup.readJson(getRouteRecordPath(index), routeRecordSchema);
    if (await hasReadableCopy(record, routes)) continue;
    record.summary.id = allocateId(record.summary.id);
    const photoFiles: NewRoute['photoFiles'] = [];
    for (const moment of record.moments) {
      const archivedName = moment.photoFileName;
      if (archivedName === undefined) continue;
      const fileName = allocatePhotoName(archivedName, /\.\w+$/.exec(archivedName)?.[0]);
      moment.photoFileName = fileName;
      if (!record.photoFileNames.includes(archivedName)) continue;
      photoFiles.push({ fileName, entry: backup.getEntry(getPhotoPath(archivedName)) });
    }
    newRoutes.push({ record, trackPath: getTrackPath(index), photoFiles });
  }
  return newRoutes;
}

async function planPois(backup: BackupReader, dependencies: BackupDependencies): Promise<Poi[]> {
  const storedPois = dependencies.pois.getState().pois;
  const readableIds = new Set(storedPois.map(({ id }) => id));
  const allocateId = createNameAllocator(
    await listIds(dependencies, POIS_PREFIX),
    dependencies.createId,
  );
  const pois: Poi[] = [];
  for (let index = 0; index * POIS_PER_ENTRY < backup.manifest.poiCount; index++) {
    for (const poi of await backup.readJson(getPoiListPath(index), poiListSchema)) {
      if (!readableIds.has(poi.id)) pois.push({ ...poi, id: allocateId(poi.id) });
    }
  }
  return runInSlices(findNewPois(pois, storedPois, (poi) => `${getPoiIdentity(poi)},${poi.note}`));
}

/** A setting that the user has changed on this phone stays. */
function planSettings(archivedSettings: Partial<Settings>, settings: Settings): Partial<Settings> {
  const isEqual = (first: unknown, second: unknown) =>
    JSON.stringify(first) === JSON.stringify(second);
  const keys = (Object.keys(archivedSettings) as (keyof Settings)[]).filter(
    (key) =>
      isEqual(settings[key], DEFAULT_SETTINGS[key]) &&
      !isEqual(settings[key], archivedSettings[key]),
  );
  return Object.fromEntries(keys.map((key) => [key, archivedSettings[key]]));
}

/** Finds what the backup has and this phone lacks. It writes nothing. */
export async function planRestore(
  backup: BackupReader,
  dependencies: BackupDependencies,
  signal?: AbortSignal,
) {
  await Promise.all([dependencies.routes.loadState(), dependencies.pois.loadState()]);
  const ratedTourIds = new Set(await listIds(dependencies, RATINGS_PREFIX));
  return {
    routes: await planRoutes(backup, dependencies, signal),
    pois: await planPois(backup, dependencies),
    ratings: backup.manifest.ratings.filter(({ tourId }) => !ratedTourIds.has(tourId)),
    settings: planSettings(backup.manifest.settings, dependencies.settings.getState()),
  };
}
