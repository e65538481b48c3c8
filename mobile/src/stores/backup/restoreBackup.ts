import { sumValues } from '@forcella/core/math/sumValues';
import type { SeekableFile } from '../../services/files/fileService';
import type { PhotoService } from '../../services/photos/photoService';
import { encodeDocument, type EncodedDocument } from '../../storage/documentKey';
import { runInSlices } from '../../tasks/runInSlices';
import { deletePhotos } from '../photos/photoFiles';
import {
  encodeRouteDocuments,
  FIRST_CONTENT_REVISION,
  prepareRoute,
  type PreparedRoute,
} from '../routes/prepareRoute';
import {
  getSummaryKey,
  listPartNames,
  summarizeMoments,
  type StoredSummary,
} from '../routes/routeDocuments';
import { SETTINGS_KEY, type Settings } from '../settings/settingsStore';
import { getRatingKey } from '../tours/ratingStore';
import { BackupError } from './backupError';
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

const STORED_BYTES_PER_POINT = 12;

/** What a restore has added. */
export interface RestoreResult extends ItemCounts {
  settingCount: number;
}

function listDocumentNames({ record: { summary, moments } }: NewRoute): string[] {
  const parts = { ...summarizeMoments(moments), contentRevision: FIRST_CONTENT_REVISION };
  return [...listPartNames({ ...parts, id: summary.id }), getSummaryKey(summary.id).name];
}

/** The archived statistics stay, so a route reads the same as on the phone that it comes from. */
async function readRoute(
  backup: BackupReader,
  { record, trackPath }: NewRoute,
): Promise<PreparedRoute> {
  const { summary, content, moments, pointCount } = record;
  const track = await backup.readTrack(trackPath, pointCount);
  const route = await runInSlices(
    prepareRoute({ ...summary, track, moments }, summary.updatedAtMs),
  );
  const { encodedOutline, contentRevision, momentIds, photoFileNames } = route.summary;
  return {
    summary: { ...summary, encodedOutline, contentRevision, momentIds, photoFileNames },
    content: { ...route.content, ...content },
    moments,
  };
}

async function writePhotos(photos: PhotoService, { photoFiles }: NewRoute, reportWork: ReportWork) {
  for (const { fileName, entry } of photoFiles) {
    await photos.writePhoto(fileName, (append) =>
      entry.extractBytes(async (bytes) => {
        await append(bytes);
        reportWork(bytes.length);
      }),
    );
  }
}

function encodePreferences(plan: RestorePlan, settings: Settings): EncodedDocument[] {
  const documents = plan.ratings.map((rating) =>
    encodeDocument(getRatingKey(rating.tourId), rating),
  );
  if (Object.keys(plan.settings).length === 0) return documents;
  return [...documents, encodeDocument(SETTINGS_KEY, { ...settings, ...plan.settings })];
}

/**
 * Stores the plan with one track in memory at a time, and returns the function that shows it. Photos
 * are orphans until the commit, so the launch after a kill deletes them.
 */
async function storePlan(
  backup: BackupReader,
  plan: RestorePlan,
  { storage, routes, pois, settings, photos }: BackupDependencies,
  reportWork: ReportWork,
): Promise<() => void> {
  const poiInsert = await runInSlices(pois.prepareInsert(plan.pois));
  const smallDocuments = poiInsert.documents.concat(encodePreferences(plan, settings.getState()));
  const names = plan.routes
    .flatMap(listDocumentNames)
    .concat(smallDocuments.map(({ name }) => name));
  const summaries: StoredSummary[] = [];
  await storage.runTransaction(names, async (writeDocuments) => {
    for (const newRoute of plan.routes) {
      const route = await readRoute(backup, newRoute);
      await writePhotos(photos, newRoute, reportWork);
      await writeDocuments(encodeRouteDocuments(route));
      summaries.push(route.summary);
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
  const { ratings, settings, photos, files, errorLog } = dependencies;
  const backup = await openBackup(file);
  const plan = await planRestore(backup, dependencies, options.signal);
  const photoFiles = plan.routes.flatMap((route) => route.photoFiles);
  const photoBytes = sumValues(photoFiles.map(({ entry }) => entry.sizeBytes));
  const pointCount = sumValues(plan.routes.map(({ record }) => record.pointCount));
  await checkFreeSpace(files, photoBytes + pointCount * STORED_BYTES_PER_POINT);

  const routeCount = plan.routes.length;
  const poiCount = plan.pois.length;
  const workBytes = photoBytes + routeCount * ROUTE_WORK_BYTES + poiCount * POI_WORK_BYTES;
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
    Promise.all([ratings.loadState(), settings.loadState()]),
  );
  return {
    routeCount,
    photoCount: photoFiles.length,
    poiCount,
    ratingCount: plan.ratings.length,
    settingCount: Object.keys(plan.settings).length,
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
