import { isRecording, type Moment } from '@forcella/core/model/route';
import { listUnassignedPhotos } from '../photos/photoFiles';
import { readRouteParts, type RouteParts } from '../routes/readRouteParts';
import { SUMMARY_PREFIX, type StoredSummary } from '../routes/routeDocuments';
import {
  getPhotoPath,
  getRouteRecordPath,
  routeRecordSchema,
  type RouteRecord,
} from './backupFormat';
import { readJson, type BackupReader } from './backupReader';
import { createNameAllocator, generateIndices, type BackupDependencies } from './backupTask';
import { lacksDetails } from './mergeRoute';

/** `record` has the id and the photo names that the route has on this phone. */
interface PlannedRoute {
  archiveIndex: number;
  record: RouteRecord;
}

interface NewPhoto {
  archivePath: string;
  fileName: string;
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

/**
 * Returns a function that finds the phone's copy of a route. A copy for which the device fails a
 * read does not count: it must not be overwritten, and may never become readable.
 */
function createCopyFinder(storedIds: ReadonlySet<string>, dependencies: BackupDependencies) {
  const summariesByHash = new Map<string, StoredSummary[]>();
  for (const summary of dependencies.routes.getState().summaries) {
    if (!summariesByHash.has(summary.trackHash)) summariesByHash.set(summary.trackHash, []);
    summariesByHash.get(summary.trackHash)?.push(summary);
  }
  const readParts = (id: string) =>
    dependencies.errorLog.runBestEffort('restore.readRoute', () =>
      readRouteParts(id, dependencies),
    );
  return async (record: RouteRecord): Promise<RouteParts | undefined> => {
    const { id, trackHash } = record.summary;
    const partsWithId = storedIds.has(id) ? await readParts(id) : undefined;
    if (partsWithId?.summary) return partsWithId;
    const isArchived = (momentId: string) => record.moments.some((other) => other.id === momentId);
    for (const stored of summariesByHash.get(trackHash) ?? []) {
      const parts = hasSameDetails(record, stored) ? await readParts(stored.id) : undefined;
      if (parts?.corruptMomentIds.every(isArchived)) return parts;
    }
    return partsWithId;
  };
}

/** Returns the moments of `record` whose document is corrupt on the phone, or whose photo is gone. */
function findLostMoments(record: RouteRecord, parts: RouteParts, photoNames: ReadonlySet<string>) {
  // In format version 1, the moments are lost with the content.
  const isMomentListKnown = Boolean(parts.content ?? parts.summary?.momentIds);
  return record.moments.filter(({ id, photoFileName: archivedName }) => {
    const stored = parts.moments.find((moment) => moment.id === id);
    if (!stored) return !isMomentListKnown || parts.corruptMomentIds.includes(id);
    const isPhotoLost = stored.photoFileName !== undefined && !photoNames.has(stored.photoFileName);
    return isPhotoLost && record.photoFileNames.some((name) => name === archivedName);
  });
}

/** Finds the routes of `backup` that this phone lacks, and those that complete a stored one. */
export async function planRoutes(backup: BackupReader, dependencies: BackupDependencies) {
  const { storage, routes, photos, createId } = dependencies;
  const { summaries } = routes.getState();
  const storedIds = new Set(await storage.listIds(SUMMARY_PREFIX));
  const findCopy = createCopyFinder(storedIds, dependencies);
  const allocateId = createNameAllocator(storedIds, createId);
  const files = await photos.listPhotos();
  const sizeBytesByName = new Map(files.map(({ fileName, sizeBytes }) => [fileName, sizeBytes]));
  const photoNames = new Set(sizeBytesByName.keys());
  const assignedNames = summaries.flatMap(({ photoFileNames }) => photoFileNames);
  const unassignedPhotoNames = await listUnassignedPhotos(photos, assignedNames);
  const allocatePhotoName = createNameAllocator([...photoNames, ...assignedNames], createId);
  const newRoutes: PlannedRoute[] = [];
  const repairById = new Map<string, PlannedRoute>();
  const newPhotos: NewPhoto[] = [];

  /** Gives `moment` the photo name that `createName` returns, and plans to write that file. */
  function planPhoto(moment: Moment, record: RouteRecord, createName: typeof allocatePhotoName) {
    const archivedName = moment.photoFileName;
    if (archivedName === undefined) return;
    const fileName = createName(archivedName, /\.\w+$/.exec(archivedName)?.[0]);
    moment.photoFileName = fileName;
    if (record.photoFileNames.includes(archivedName))
      newPhotos.push({ archivePath: getPhotoPath(archivedName), fileName });
  }

  /** Whether the phone has the whole file of an archived moment, and no other route names it. */
  function hasPhoto({ photoFileName: name }: Moment, record: RouteRecord, copy: RouteParts) {
    if (name === undefined || !photoNames.has(name)) return false;
    const isOwn =
      copy.summary?.photoFileNames.includes(name) || unassignedPhotoNames.includes(name);
    if (!isOwn || !record.photoFileNames.includes(name)) return isOwn;
    return sizeBytesByName.get(name) === backup.getSizeBytes(getPhotoPath(name));
  }

  const indices = generateIndices(backup.manifest.routeCount);
  const entries = backup.findEntries(indices, getRouteRecordPath);
  for await (const { item: archiveIndex, entry } of entries) {
    const record = await readJson(entry, routeRecordSchema);
    const copy = await findCopy(record);
    if (!copy) {
      record.summary.id = allocateId(record.summary.id);
      for (const moment of record.moments) planPhoto(moment, record, allocatePhotoName);
      newRoutes.push({ archiveIndex, record });
      continue;
    }
    record.moments = findLostMoments(record, copy, photoNames);
    const isRepairable =
      !copy.content || record.moments.length > 0 || lacksDetails(copy.summary, record.summary);
    if (!isRepairable || repairById.has(copy.id)) continue;
    record.summary.id = copy.id;
    // The stored moment can have the archived name, under which a kill would leave half a file.
    for (const moment of record.moments.filter((lost) => !hasPhoto(lost, record, copy)))
      planPhoto(moment, record, (_name, extension = '') => createId() + extension);
    repairById.set(copy.id, { archiveIndex, record });
  }
  const repairs = Array.from(repairById.values());
  return { routes: newRoutes, repairs, photos: newPhotos, unassignedPhotoNames };
}
