import { sumValues } from '@forcella/core/math/sumValues';
import type { SeekableFile } from '../../services/files/fileService';
import { runInSlices } from '../../tasks/runInSlices';
import { deletePhotos } from '../photos/photoFiles';
import {
  encodeRouteDocuments,
  FIRST_CONTENT_REVISION,
  prepareRoute,
  type PreparedRoute,
} from '../routes/prepareRoute';
import { readRouteParts } from '../routes/readRouteParts';
import { getSummaryKey, listPartNames } from '../routes/routeDocuments';
import {
  encodeTourDocuments,
  listTourDocumentNames,
  tourDownloadSchema,
} from '../tours/downloadedTourStore';
import { BackupError } from './backupError';
import { getTourPath, getTrackPath, type RouteRecord } from './backupFormat';
import { openBackup, readJson, readTrack, type BackupReader } from './backupReader';
import {
  checkFreeSpace,
  createProgressReporter,
  loadStores,
  POI_WORK_BYTES,
  ROUTE_WORK_BYTES,
  type BackupDependencies,
  type ItemCounts,
  type ReportWork,
  type TaskOptions,
} from './backupTask';
import { mergeRoute } from './mergeRoute';
import { planRestore, type RestorePlan } from './planRestore';
import { encodePreferences, planPreferences, publishPreferences } from './restorePreferences';
import type { ArchiveEntry } from './zipArchive';

const STORED_BYTES_PER_POINT = 12;

/** What a restore has added. */
export interface RestoreResult extends ItemCounts {
  /** Stored routes that got a lost part back. `routeCount` does not include them. */
  repairedRouteCount: number;
  tourCount: number;
  regionCount: number;
  settingCount: number;
}

interface RestoreContext {
  backup: BackupReader;
  plan: RestorePlan;
  dependencies: BackupDependencies;
  reportWork: ReportWork;
}

const getPlannedTrackPath = (route: { archiveIndex: number }) => getTrackPath(route.archiveIndex);

function listDocumentNames({ summary: { id }, moments }: RouteRecord): string[] {
  const momentIds = moments.map((moment) => moment.id);
  const partNames = listPartNames({ id, momentIds, contentRevision: FIRST_CONTENT_REVISION });
  return [...partNames, getSummaryKey(id).name];
}

/** The archived statistics stay, so a route reads the same as on the phone that it comes from. */
async function readRoute(record: RouteRecord, trackEntry: ArchiveEntry): Promise<PreparedRoute> {
  const { summary, moments } = record;
  const track = await readTrack(trackEntry, record.pointCount);
  const route = await runInSlices(
    prepareRoute({ ...summary, track, moments }, summary.updatedAtMs),
  );
  const { encodedOutline, contentRevision, momentIds, photoFileNames } = route.summary;
  return {
    summary: { ...summary, encodedOutline, contentRevision, momentIds, photoFileNames },
    content: { ...route.content, ...record.content },
    moments,
  };
}

/** The photos belong to no route until the commit, so the launch after a kill deletes them. */
async function storePhotos({ backup, plan, dependencies, reportWork }: RestoreContext) {
  const photoEntries = backup.findEntries(plan.photos, ({ archivePath }) => archivePath);
  for await (const { item, entry } of photoEntries) {
    await dependencies.photos.writePhoto(item.fileName, (append) =>
      entry.extractBytes((bytes) => append(bytes).then(() => reportWork(bytes.length))),
    );
  }
}

/** Reads each stored route again, since it can have changed during `storePhotos`. */
async function prepareRepairs({ backup, plan, dependencies, reportWork }: RestoreContext) {
  const routes: PreparedRoute[] = [];
  const trackEntries = backup.findEntries(plan.repairs, getPlannedTrackPath);
  for await (const { item, entry } of trackEntries) {
    const stored = await readRouteParts(item.record.summary.id, dependencies);
    const archived = await readRoute(item.record, entry);
    if (stored) routes.push(await mergeRoute(stored, archived, plan.unassignedPhotoNames));
    reportWork(ROUTE_WORK_BYTES);
  }
  return routes;
}

/** Writes all documents in one transaction, with one decoded track in memory at a time. */
async function storeDocuments(context: RestoreContext) {
  const { backup, plan, dependencies, reportWork } = context;
  const repairedRoutes = await prepareRepairs(context);
  const poiInsert = await runInSlices(dependencies.pois.prepareInsert(plan.pois));
  // Planned only now, so that a setting stays that the user has changed during `storePhotos`.
  const preferences = await planPreferences(backup.manifest, dependencies);
  const encodedDocuments = poiInsert.documents.concat(
    encodePreferences(preferences, dependencies),
    repairedRoutes.flatMap(encodeRouteDocuments),
  );
  const names = plan.routes
    .flatMap(({ record }) => listDocumentNames(record))
    .concat(plan.tourIds.flatMap(listTourDocumentNames))
    .concat(encodedDocuments.map(({ name }) => name));
  const summaries = repairedRoutes.map(({ summary }) => summary);
  await dependencies.storage.runTransaction(names, async (writeDocuments) => {
    const trackEntries = backup.findEntries(plan.routes, getPlannedTrackPath);
    for await (const { item, entry } of trackEntries) {
      const route = await readRoute(item.record, entry);
      await writeDocuments(encodeRouteDocuments(route));
      summaries.push(route.summary);
      reportWork(ROUTE_WORK_BYTES);
    }
    for await (const { item: id, entry } of backup.findEntries(plan.tourIds, getTourPath)) {
      const schema = tourDownloadSchema.refine(({ tour }) => tour.id === id);
      await writeDocuments(encodeTourDocuments(await readJson(entry, schema)));
      reportWork(ROUTE_WORK_BYTES);
    }
    await writeDocuments(encodedDocuments);
    reportWork(plan.pois.length * POI_WORK_BYTES);
  });
  return { summaries, poiInsert, preferences };
}

async function restoreFile(
  file: SeekableFile,
  dependencies: BackupDependencies,
  options: TaskOptions,
): Promise<RestoreResult> {
  const { routes, photos, files, errorLog } = dependencies;
  const backup = await openBackup(file, options.signal);
  const plan = await planRestore(backup, dependencies);
  const photoBytes = sumValues(plan.photos.map((photo) => backup.getSizeBytes(photo.archivePath)));
  const tourBytes = sumValues(plan.tourIds.map((id) => backup.getSizeBytes(getTourPath(id))));
  const pointCount = sumValues(
    plan.routes.concat(plan.repairs).map(({ record }) => record.pointCount),
  );
  await checkFreeSpace(files, photoBytes + tourBytes + pointCount * STORED_BYTES_PER_POINT);

  const routeCount = plan.routes.length;
  const repairedRouteCount = plan.repairs.length;
  const poiCount = plan.pois.length;
  const tourCount = plan.tourIds.length;
  const workBytes =
    photoBytes +
    (routeCount + repairedRouteCount + tourCount) * ROUTE_WORK_BYTES +
    poiCount * POI_WORK_BYTES;
  const reportWork = createProgressReporter(workBytes, options);
  const context = { backup, plan, dependencies, reportWork };
  async function deleteNewPhotos(error: unknown): Promise<never> {
    const fileNames = plan.photos.map(({ fileName }) => fileName);
    await errorLog.runBestEffort('restore.deletePhotos', () => deletePhotos(photos, fileNames));
    throw error;
  }
  async function commitDocuments() {
    const stored = await storeDocuments(context).catch(deleteNewPhotos);
    routes.publishSummaries(stored.summaries);
    stored.poiInsert.publishInsert();
    return stored.preferences;
  }
  // Photos can take minutes. Inside the transaction they would delay every other one.
  await storePhotos(context).catch(deleteNewPhotos);
  // A route that changed between its merge and the commit would lose that change.
  const preferences = await (repairedRouteCount > 0
    ? routes.runExclusively(commitDocuments)
    : commitDocuments());
  await errorLog.runBestEffort('restore.publishPreferences', () =>
    publishPreferences(preferences, dependencies),
  );
  // Lists the tours, and stops counting the replaced documents as corrupt.
  await errorLog.runBestEffort('restore.reloadStores', () => loadStores(dependencies));
  const { ratings, regions, settings, mapLayers } = preferences;
  return {
    routeCount,
    repairedRouteCount,
    photoCount: plan.photos.length,
    poiCount,
    tourCount,
    ratingCount: ratings.length,
    regionCount: regions.length,
    settingCount: Object.keys({ ...settings, ...mapLayers }).length,
  };
}

/**
 * Lets the user pick a backup, and adds what this phone lacks: all of it, or nothing when it rejects
 * or is killed. Resolves to `null` when the user picks no file.
 */
export async function restoreBackup(
  dependencies: BackupDependencies,
  options: TaskOptions = {},
): Promise<RestoreResult | null> {
  const file = await dependencies.files.pickArchive().catch((cause: unknown) => {
    throw new BackupError('unreadable', { cause });
  });
  if (!file) return null;
  try {
    return await restoreFile(file, dependencies, options);
  } finally {
    await dependencies.errorLog.runBestEffort('restore.release', file.releaseFile);
  }
}
