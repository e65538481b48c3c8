import { createGpxExporter } from '@forcella/core/gpx/gpxExporter';
import { convertRouteToGpx } from '@forcella/core/gpx/gpxModel';
import { writeGpx } from '@forcella/core/gpx/writeGpx';
import { sumValues } from '@forcella/core/math/sumValues';
import type { Poi } from '@forcella/core/model/poi';
import { formatLocalDate } from '@forcella/core/ways/closures';
import type { PhotoService } from '../../services/photos/photoService';
import { hasReadFailed } from '../../storage/documentKey';
import { runInSlices } from '../../tasks/runInSlices';
import { MAP_KEY } from '../map/mapStore';
import { getPhotoFileNames } from '../photos/photoFiles';
import {
  CONTENT_PREFIX,
  listRetainedPhotos,
  type StoredRoute,
  type StoredSummary,
} from '../routes/routeDocuments';
import { SETTINGS_KEY } from '../settings/settingsStore';
import {
  TOUR_SUMMARIES_PREFIX,
  tourDownloadSchema,
  TOURS_PREFIX,
} from '../tours/downloadedTourStore';
import { RATINGS_PREFIX, ratingSchema } from '../tours/ratingStore';
import { BackupError } from './backupError';
import {
  BACKUP_VERSION,
  getPhotoPath,
  getPoiListPath,
  getRouteRecordPath,
  getTourPath,
  getTrackPath,
  MANIFEST_PATH,
  manifestSchema,
  poiListSchema,
  POIS_PER_ENTRY,
  routeRecordSchema,
} from './backupFormat';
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
import { createBackupWriter, type BackupWriter } from './backupWriter';

/** A point takes about 110 bytes as GPX, and 10 in storage. */
const GPX_SIZE_FACTOR = 11;

export interface BackupResult extends ItemCounts {
  /** Items that are not in the backup because they cannot be read on this phone. */
  unreadableCount: number;
}

interface WritingContext {
  writer: BackupWriter;
  reportWork: ReportWork;
}

/** Returns the sizes of the photos that `summaries` name and that exist, by file name. */
export async function getPhotoSizesBytes(
  photos: PhotoService,
  summaries: readonly StoredSummary[],
) {
  const usedNames = new Set(summaries.flatMap(listRetainedPhotos));
  const files = (await photos.listPhotos()).filter(({ fileName }) => usedNames.has(fileName));
  return new Map(files.map(({ fileName, sizeBytes }) => [fileName, sizeBytes]));
}

async function writeRoute(
  writer: BackupWriter,
  route: StoredRoute,
  index: number,
  photoFileNames: string[],
) {
  const { name, track, moments } = route;
  const gpxParts = await runInSlices(
    writeGpx({ routes: [convertRouteToGpx(route)], waypoints: [] }),
  );
  await writer.addText(getTrackPath(index, name), gpxParts);
  const content = { ...route, waypoints: [...route.waypoints] };
  const record = {
    summary: route,
    content,
    moments: [...moments],
    photoFileNames,
    pointCount: track.length,
  };
  // The schema picks the fields of the summary and of the content.
  await writer.addJson(getRouteRecordPath(index), routeRecordSchema, record);
}

async function writeRoutes(
  { writer, reportWork }: WritingContext,
  routes: BackupDependencies['routes'],
  summaries: readonly StoredSummary[],
  photoNames: ReadonlySet<string>,
) {
  const counts = { routeCount: 0, unreadableCount: 0 };
  for (const { id } of summaries) {
    const route = await routes.getRoute(id);
    if (route.status === 'corrupt') counts.unreadableCount++;
    if (route.status === 'found') {
      const namedPhotos = getPhotoFileNames(route.value.moments);
      const existingPhotos = namedPhotos.filter((fileName) => photoNames.has(fileName));
      counts.unreadableCount += route.value.unreadableMomentCount;
      counts.unreadableCount += namedPhotos.length - existingPhotos.length;
      await writeRoute(writer, route.value, counts.routeCount++, existingPhotos);
    }
    reportWork(ROUTE_WORK_BYTES);
  }
  return counts;
}

/** The GPX files are for other apps. A restore reads the JSON. */
async function writePois({ writer, reportWork }: WritingContext, pois: readonly Poi[]) {
  const exporter = createGpxExporter('POIs');
  for (let index = 0; index * POIS_PER_ENTRY < pois.length; index++) {
    const endIndex = (index + 1) * POIS_PER_ENTRY;
    const waypoints = pois.slice(index * POIS_PER_ENTRY, endIndex);
    await writer.addJson(getPoiListPath(index), poiListSchema, waypoints);
    const gpxFiles = await runInSlices(exporter.addContent({ routes: [], waypoints }));
    if (endIndex >= pois.length) gpxFiles.push(await runInSlices(exporter.writeLastFile()));
    for (const { name, parts } of gpxFiles) await writer.addText(name, parts);
    reportWork(waypoints.length * POI_WORK_BYTES);
  }
}

/** Rejects with the code `unreadable` if the photo is at fault, and not the archive. */
async function writePhoto(
  { writer, reportWork }: WritingContext,
  photos: PhotoService,
  fileName: string,
): Promise<void> {
  const path = getPhotoPath(fileName);
  const throwUnreadable = (cause: unknown): never => {
    throw new BackupError('unreadable', { path, cause });
  };
  const { sizeBytes, readRange } = await photos.openPhoto(fileName).catch(throwUnreadable);
  await writer.addPhoto(path, {
    sizeBytes,
    async readRange(offset, length) {
      const bytes = await readRange(offset, length).catch(throwUnreadable);
      reportWork(length);
      return bytes;
    },
  });
}

/** Returns the names of the photos that were readable. zip.js lists no entry that has failed. */
async function writePhotos(
  context: WritingContext,
  { photos, errorLog }: BackupDependencies,
  fileNames: Iterable<string>,
) {
  const writtenNames = new Set<string>();
  for (const fileName of fileNames) {
    try {
      await writePhoto(context, photos, fileName);
      writtenNames.add(fileName);
    } catch (error) {
      if (!(error instanceof BackupError && error.code === 'unreadable')) throw error;
      errorLog.logError('backup.readPhoto', error.details.cause);
    }
  }
  return writtenNames;
}

/** Returns the ids of the tours that were readable and are written. */
async function writeTours(
  { writer, reportWork }: WritingContext,
  tours: BackupDependencies['tours'],
) {
  const tourIds: string[] = [];
  for (const { id } of tours.getState()) {
    const download = await tours.readTour(id);
    if (download) {
      await writer.addJson(getTourPath(id), tourDownloadSchema, download);
      tourIds.push(id);
    }
    reportWork(ROUTE_WORK_BYTES);
  }
  return tourIds;
}

/** While the device fails to read them, the stores of the settings and map layers hold defaults. */
async function countUnreadPreferences({ storage }: BackupDependencies): Promise<number> {
  const results = [await storage.readDocument(SETTINGS_KEY), await storage.readDocument(MAP_KEY)];
  return results.filter(hasReadFailed).length;
}

/** Android lets no app in the background open a system dialog. */
function waitUntilVisible(visibility: BackupDependencies['visibility']): Promise<void> {
  return new Promise((resolve) => {
    if (visibility.getState()) return resolve();
    const unsubscribe = visibility.subscribe((isVisible) => {
      if (!isVisible) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Writes the library into one ZIP file. Resolves to `null` when the user does not save that. */
export async function saveBackup(
  dependencies: BackupDependencies,
  options: TaskOptions = {},
): Promise<BackupResult | null> {
  const { storage, routes, pois, tours, photos, files, clock, visibility } = dependencies;
  await loadStores(dependencies);
  const { regions, corruptIds: corruptRegionIds } = dependencies.regions.getState();
  const { summaries, corruptCount } = routes.getState();
  const poiState = pois.getState();
  const poiCount = poiState.pois.length;
  const storedRatings = await storage.readAll(RATINGS_PREFIX, ratingSchema);
  const ratings = storedRatings.documents.map(({ value }) => value);
  const photoSizesBytes = await getPhotoSizesBytes(photos, summaries);
  const photoBytes = sumValues([...photoSizesBytes.values()]);
  const trackBytes = GPX_SIZE_FACTOR * (await storage.getSizeBytes(CONTENT_PREFIX));
  await checkFreeSpace(files, photoBytes + trackBytes + (await storage.getSizeBytes(TOURS_PREFIX)));

  const trackCount = summaries.length + tours.getState().length;
  const workBytes = photoBytes + trackCount * ROUTE_WORK_BYTES + poiCount * POI_WORK_BYTES;
  const createdAtMs = clock.getTimestampMs();
  const result: BackupResult = {
    routeCount: 0,
    photoCount: 0,
    poiCount,
    ratingCount: ratings.length,
    unreadableCount:
      corruptCount +
      poiState.corruptCount +
      storedRatings.corruptNames.length +
      corruptRegionIds.length +
      (await countUnreadPreferences(dependencies)),
  };
  const fileName = `Forcella-${formatLocalDate(createdAtMs)}.zip`;
  const isSaved = await files.saveArchive(fileName, async (append) => {
    const writer = createBackupWriter(append, createdAtMs);
    const context = { writer, reportWork: createProgressReporter(workBytes, options) };
    // Photos come first, since a route's record lists those that are in the archive.
    const photoNames = await writePhotos(context, dependencies, photoSizesBytes.keys());
    const { routeCount, unreadableCount } = await writeRoutes(
      context,
      routes,
      summaries,
      photoNames,
    );
    const tourCount = (await storage.listIds(TOUR_SUMMARIES_PREFIX)).length;
    const tourIds = await writeTours(context, tours);
    await writePois(context, poiState.pois);
    await writer.addJson(MANIFEST_PATH, manifestSchema, {
      version: BACKUP_VERSION,
      createdAtMs,
      routeCount,
      poiCount,
      tourIds,
      ratings,
      regions: [...regions],
      settings: dependencies.settings.getState(),
      mapLayers: dependencies.map.getState(),
    });
    await writer.closeArchive();
    result.routeCount = routeCount;
    result.photoCount = photoNames.size;
    result.unreadableCount += unreadableCount + tourCount - tourIds.length;
    await waitUntilVisible(visibility);
  });
  return isSaved ? result : null;
}
