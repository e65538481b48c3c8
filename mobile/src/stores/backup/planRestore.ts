import type { Poi } from '@forcella/core/model/poi';
import { isRecording } from '@forcella/core/model/route';
import { runInSlices } from '../../tasks/runInSlices';
import { findNewPois, getPoiIdentity } from '../import/findDuplicates';
import { POIS_PREFIX } from '../pois/poiStore';
import { SUMMARY_PREFIX, type StoredSummary } from '../routes/routeDocuments';
import type { RouteStore } from '../routes/routeStore';
import {
  getPhotoPath,
  getPoiListPath,
  getRouteRecordPath,
  poiListSchema,
  POIS_PER_ENTRY,
  routeRecordSchema,
  type RouteRecord,
} from './backupFormat';
import { readJson, type BackupReader } from './backupReader';
import { listStoredIds, loadStores, type BackupDependencies } from './backupTask';

/** `record` has the id and the photo names that the route gets on this phone. */
interface NewRoute {
  archiveIndex: number;
  record: RouteRecord;
}

interface NewPhoto {
  archivePath: string;
  fileName: string;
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
  /** An unreadable moment counts only if the archive has more than the phone can read. */
  async function isReadable(id: string, { moments }: RouteRecord): Promise<boolean> {
    const route = await routes.getRoute(id);
    if (route.status !== 'found') return false;
    const readableIds = new Set(route.value.moments.map((moment) => moment.id));
    const lacksMoment = moments.some((moment) => !readableIds.has(moment.id));
    return route.value.unreadableMomentCount === 0 || !lacksMoment;
  }
  return async (record) => {
    if (await isReadable(record.summary.id, record)) return true;
    for (const stored of summariesByHash.get(record.summary.trackHash) ?? []) {
      if (hasSameDetails(record, stored) && (await isReadable(stored.id, record))) return true;
    }
    return false;
  };
}

/** `count` comes from the manifest and can be any number, so no array of that length is allocated. */
function* generateIndices(count: number): Iterable<number> {
  for (let index = 0; index < count; index++) yield index;
}

async function planRoutes(backup: BackupReader, dependencies: BackupDependencies) {
  const { storage, routes, photos, createId } = dependencies;
  const hasReadableCopy = createDuplicateCheck(routes);
  const allocateId = createNameAllocator(await listStoredIds(storage, SUMMARY_PREFIX), createId);
  const storedPhotoNames = (await photos.listPhotos()).map(({ fileName }) => fileName);
  const allocatePhotoName = createNameAllocator(storedPhotoNames, createId);
  const newRoutes: NewRoute[] = [];
  const newPhotos: NewPhoto[] = [];
  const indices = generateIndices(backup.manifest.routeCount);
  for await (const { item: archiveIndex, entry } of backup.findEntries(
    indices,
    getRouteRecordPath,
  )) {
    const record = await readJson(entry, routeRecordSchema);
    if (await hasReadableCopy(record)) continue;
    for (const moment of record.moments) {
      const archivedName = moment.photoFileName;
      if (archivedName === undefined) continue;
      const fileName = allocatePhotoName(archivedName, /\.\w+$/.exec(archivedName)?.[0]);
      moment.photoFileName = fileName;
      if (record.photoFileNames.includes(archivedName)) {
        newPhotos.push({ archivePath: getPhotoPath(archivedName), fileName });
      }
    }
    record.summary.id = allocateId(record.summary.id);
    newRoutes.push({ archiveIndex, record });
  }
  return { routes: newRoutes, photos: newPhotos };
}

async function planPois(backup: BackupReader, dependencies: BackupDependencies): Promise<Poi[]> {
  const storedPois = dependencies.pois.getState().pois;
  const readableIds = new Set(storedPois.map(({ id }) => id));
  const allocateId = createNameAllocator(
    await listStoredIds(dependencies.storage, POIS_PREFIX),
    dependencies.createId,
  );
  const pois: Poi[] = [];
  const indices = generateIndices(Math.ceil(backup.manifest.poiCount / POIS_PER_ENTRY));
  for await (const { entry } of backup.findEntries(indices, getPoiListPath)) {
    for (const poi of await readJson(entry, poiListSchema)) {
      if (!readableIds.has(poi.id)) pois.push({ ...poi, id: allocateId(poi.id) });
    }
  }
  return runInSlices(findNewPois(pois, storedPois, (poi) => `${getPoiIdentity(poi)},${poi.note}`));
}

/** A tour that is corrupt on this phone is replaced. */
async function planTours(backup: BackupReader, { tours }: BackupDependencies): Promise<string[]> {
  const tourIds: string[] = [];
  for (const id of new Set(backup.manifest.tourIds)) {
    if (!(await tours.readTour(id))) tourIds.push(id);
  }
  return tourIds;
}

/** Finds the routes, photos, POIs and tours of `backup` that this phone lacks. It writes nothing. */
export async function planRestore(backup: BackupReader, dependencies: BackupDependencies) {
  await loadStores(dependencies);
  return {
    ...(await planRoutes(backup, dependencies)),
    pois: await planPois(backup, dependencies),
    tourIds: await planTours(backup, dependencies),
  };
}
