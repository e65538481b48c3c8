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
import { getSummaryKey, listPartNames, type StoredSummary } from '../routes/routeDocuments';
import {
  encodeTourDocuments,
  listTourDocumentNames,
  tourDownloadSchema,
} from '../tours/downloadedTourStore';
import { BackupError } from './backupError';
import { getRouteRecordPath, getTourPath, getTrackPath, routeRecordSchema } from './backupFormat';
import { openBackup, type BackupReader } from './backupReader';
import {
  checkFreeSpace,
  createProgressReporter,
  POI_WORK_BYTES,
  ROUTE_WORK_BYTES,
  type BackupDependencies,
  type ItemCounts,
  type ReportWork,
  type TaskOptions,
} from './backupTask';
import { planRestore, type NewRoute, type RestorePlan } from './planRestore';
import { encodePreferences, publishPreferences } from './restorePreferences';

const STORED_BYTES_PER_POINT = 12;

/** What a restore has added. */
export interface RestoreResult extends ItemCounts {
  tourCount: number;
  regionCount: number;
  settingCount: number;
}

function listDocumentNames({ id, moments }: NewRoute): string[] {
  const momentIds = moments.map((moment) => moment.id);
  const partNames = listPartNames({ id, momentIds, contentRevision: FIRST_CONTENT_REVISION });
  return [...partNames, getSummaryKey(id).name];
}

/** The archived statistics stay, so a route reads the same as on the phone that it comes from. */
async function readRoute(backup: BackupReader, newRoute: NewRoute): Promise<PreparedRoute> {
  const { archiveIndex, id } = newRoute;
  const record = await backup.readJson(getRouteRecordPath(archiveIndex), routeRecordSchema);
  const track = await backup.readTrack(getTrackPath(archiveIndex), record.pointCount);
  const summary = { ...record.summary, id };
  const moments = record.moments.map((moment, index) => ({
    ...moment,
    ...newRoute.moments[index],
  }));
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

function readTour(backup: BackupReader, id: string) {
  const schema = tourDownloadSchema.refine(({ tour }) => tour.id === id);
  return backup.readJson(getTourPath(id), schema);
}

/**
 * Stores the plan with one track in memory at a time, and returns the function that shows it. Photos
 * are orphans until the commit, so the launch after a kill deletes them.
 */
async function storePlan(
  backup: BackupReader,
  plan: RestorePlan,
  dependencies: BackupDependencies,
  reportWork: ReportWork,
): Promise<() => void> {
  const { storage, routes, pois, photos } = dependencies;
  const poiInsert = await runInSlices(pois.prepareInsert(plan.pois));
  const smallDocuments = poiInsert.documents.concat(
    encodePreferences(plan.preferences, dependencies),
  );
  const names = plan.routes
    .flatMap(listDocumentNames)
    .concat(plan.tourIds.flatMap(listTourDocumentNames))
    .concat(smallDocuments.map(({ name }) => name));
  const summaries: StoredSummary[] = [];
  await storage.runTransaction(names, async (writeDocuments) => {
    for (const newRoute of plan.routes) {
      const route = await readRoute(backup, newRoute);
      for (const { fileName, entry } of newRoute.photoFiles) {
        await photos.writePhoto(fileName, (append) =>
          entry.extractBytes((bytes) => append(bytes).then(() => reportWork(bytes.length))),
        );
      }
      await writeDocuments(encodeRouteDocuments(route));
      summaries.push(route.summary);
      reportWork(ROUTE_WORK_BYTES);
    }
    for (const id of plan.tourIds) {
      await writeDocuments(encodeTourDocuments(await readTour(backup, id)));
      reportWork(ROUTE_WORK_BYTES);
    }
    await writeDocuments(smallDocuments);
    reportWork(plan.pois.length * POI_WORK_BYTES);
  });
  return () => {
    routes.publishSummaries(summaries);
    poiInsert.publishInsert();
  };
}

async function restoreFile(
  file: SeekableFile,
  dependencies: BackupDependencies,
  options: TaskOptions,
): Promise<RestoreResult> {
  const { tours, photos, files, errorLog } = dependencies;
  const backup = await openBackup(file);
  const plan = await planRestore(backup, dependencies, options.signal);
  const photoFiles = plan.routes.flatMap((route) => route.photoFiles);
  const photoBytes = sumValues(photoFiles.map(({ entry }) => entry.sizeBytes));
  const pointCount = sumValues(plan.routes.map((route) => route.pointCount));
  await checkFreeSpace(files, photoBytes + pointCount * STORED_BYTES_PER_POINT);

  const routeCount = plan.routes.length;
  const poiCount = plan.pois.length;
  const tourCount = plan.tourIds.length;
  const workBytes =
    photoBytes + (routeCount + tourCount) * ROUTE_WORK_BYTES + poiCount * POI_WORK_BYTES;
  const reportWork = createProgressReporter(workBytes, options);
  const publish = await storePlan(backup, plan, dependencies, reportWork).catch(
    async (error: unknown) => {
      const fileNames = photoFiles.map(({ fileName }) => fileName);
      await errorLog.runBestEffort('restore.deletePhotos', () => deletePhotos(photos, fileNames));
      throw error;
    },
  );
  publish();
  await errorLog.runBestEffort('restore.reload', () =>
    Promise.all([tours.loadState(), publishPreferences(plan.preferences, dependencies)]),
  );
  const { ratings, regions, settings, mapLayers } = plan.preferences;
  return {
    routeCount,
    photoCount: photoFiles.length,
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
