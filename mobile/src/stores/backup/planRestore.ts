import type { Poi } from '@forcella/core/model/poi';
import { isRecording, type Moment } from '@forcella/core/model/route';
import { runInSlices } from '../../tasks/runInSlices';
import { findNewPois, getPoiIdentity } from '../import/findDuplicates';
import { POIS_PREFIX } from '../pois/poiStore';
import { SUMMARY_PREFIX, type StoredSummary } from '../routes/routeDocuments';
import type { RouteStore } from '../routes/routeStore';
import { TOUR_SUMMARIES_PREFIX } from '../tours/downloadedTourStore';
import {
  getPhotoPath,
  getPoiListPath,
  getRouteRecordPath,
  poiListSchema,
  POIS_PER_ENTRY,
  routeRecordSchema,
  type RouteRecord,
} from './backupFormat';
import type { BackupReader } from './backupReader';
import { checkNotAborted, listStoredIds, type BackupDependencies } from './backupTask';
import { planPreferences } from './restorePreferences';
import type { ArchiveEntry } from './zipArchive';

/** Holds names only. The route's record is read again when it is stored. */
export interface NewRoute {
  archiveIndex: number;
  /** This and the photo names are those that the route gets on this phone. */
  id: string;
  moments: Pick<Moment, 'id' | 'photoFileName'>[];
  photoFiles: { fileName: string; entry: ArchiveEntry }[];
  pointCount: number;
}

export type RestorePlan = Awaited<ReturnType<typeof planRestore>>;

/** Keeps a name that is free. A used one is replaced, so that nothing is ever overwritten. */
function createNameAllocator(names: Iterable<string>, createId: () => string) {
  const usedNames = new Set(names);
  return (name: string, extension = '') => {
    const freeName = usedNames.has(name) ? createId() + extension : name;
    usedNames.add(freeName);
    return freeName;
  };
}

/** Two phones that import one file, or save one tour, give it different ids. */
function hasSameDetails({ summary, moments }: RouteRecord, stored: StoredSummary): boolean {
  return (
    summary.name === stored.name &&
    summary.type === stored.type &&
    (summary.createdAtMs === stored.createdAtMs || !isRecording(summary)) &&
    moments.length <= (stored.momentIds?.length ?? 0)
  );
}

/** Returns a function that tells whether the phone has a readable copy of a route. */
function createDuplicateCheck(routes: RouteStore): (record: RouteRecord) => Promise<boolean> {
  const summariesByHash = new Map<string, StoredSummary[]>();
  for (const summary of routes.getState().summaries) {
    if (!summariesByHash.has(summary.trackHash)) summariesByHash.set(summary.trackHash, []);
    summariesByHash.get(summary.trackHash)?.push(summary);
  }
  const isReadable = async (id: string) => (await routes.getRoute(id)).status === 'found';
  return async (record) => {
    if (await isReadable(record.summary.id)) return true;
    for (const stored of summariesByHash.get(record.summary.trackHash) ?? []) {
      if (hasSameDetails(record, stored) && (await isReadable(stored.id))) return true;
    }
    return false;
  };
}

async function planRoutes(
  backup: BackupReader,
  dependencies: BackupDependencies,
  signal?: AbortSignal,
) {
  const { storage, routes, photos, createId } = dependencies;
  const hasReadableCopy = createDuplicateCheck(routes);
  const allocateId = createNameAllocator(await listStoredIds(storage, SUMMARY_PREFIX), createId);
  const storedPhotoNames = (await photos.listPhotos()).map(({ fileName }) => fileName);
  const allocatePhotoName = createNameAllocator(storedPhotoNames, createId);
  const newRoutes: NewRoute[] = [];
  for (let index = 0; index < backup.manifest.routeCount; index++) {
    checkNotAborted(signal);
    const record = await backup.readJson(getRouteRecordPath(index), routeRecordSchema);
    if (await hasReadableCopy(record)) continue;
    const photoFiles: NewRoute['photoFiles'] = [];
    const moments = record.moments.map(({ id, photoFileName: archivedName }) => {
      if (archivedName === undefined) return { id };
      const fileName = allocatePhotoName(archivedName, /\.\w+$/.exec(archivedName)?.[0]);
      if (record.photoFileNames.includes(archivedName)) {
        photoFiles.push({ fileName, entry: backup.getEntry(getPhotoPath(archivedName)) });
      }
      return { id, photoFileName: fileName };
    });
    const id = allocateId(record.summary.id);
    newRoutes.push({ archiveIndex: index, id, moments, photoFiles, pointCount: record.pointCount });
  }
  return newRoutes;
}

async function planPois(backup: BackupReader, dependencies: BackupDependencies): Promise<Poi[]> {
  const storedPois = dependencies.pois.getState().pois;
  const readableIds = new Set(storedPois.map(({ id }) => id));
  const allocateId = createNameAllocator(
    await listStoredIds(dependencies.storage, POIS_PREFIX),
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

/** Finds what the backup has and this phone lacks. It writes nothing. */
export async function planRestore(
  backup: BackupReader,
  dependencies: BackupDependencies,
  signal?: AbortSignal,
) {
  await Promise.all([dependencies.routes.loadState(), dependencies.pois.loadState()]);
  const storedTourIds = await listStoredIds(dependencies.storage, TOUR_SUMMARIES_PREFIX);
  return {
    routes: await planRoutes(backup, dependencies, signal),
    pois: await planPois(backup, dependencies),
    tourIds: backup.manifest.tourIds.filter((id) => !storedTourIds.has(id)),
    preferences: await planPreferences(backup.manifest, dependencies),
  };
}
