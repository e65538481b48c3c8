import type { FileService } from '../../services/files/fileService';
import type { Services } from '../../services/services';
import { hasReadFailed, type DocumentKey } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import type { MapStore } from '../map/mapStore';
import type { PoiStore } from '../pois/poiStore';
import type { RegionList } from '../regions/regionList';
import type { RouteStore } from '../routes/routeStore';
import type { SettingsStore } from '../settings/settingsStore';
import type { DownloadedTourStore } from '../tours/downloadedTourStore';
import type { RatingStore } from '../tours/ratingStore';
import { BackupError } from './backupError';

/** Stays free, so that a running recording can still be written. */
const RESERVED_SPACE_BYTES = 50e6;
/** The weights in the progress: the bytes of photos that are copied in about the same time. */
export const ROUTE_WORK_BYTES = 2e6;
export const POI_WORK_BYTES = 1000;

export interface BackupDependencies extends Pick<
  Services,
  'clock' | 'createId' | 'errorLog' | 'files' | 'photos' | 'visibility'
> {
  storage: DocumentStorage;
  routes: RouteStore;
  pois: PoiStore;
  ratings: RatingStore;
  tours: DownloadedTourStore;
  regions: Pick<RegionList, 'getState' | 'loadState' | 'publishRegions'>;
  settings: SettingsStore;
  map: MapStore;
}

export interface ItemCounts {
  routeCount: number;
  photoCount: number;
  poiCount: number;
  ratingCount: number;
}

export interface TaskOptions {
  /** Receives the finished fraction from 0 to 1, in whole percent. */
  onProgress?: (progressFraction: number) => void;
  signal?: AbortSignal;
}

export type ReportWork = (workBytes: number) => void;

export function checkNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('signal was aborted');
}

/** The returned function throws once `signal` is aborted. */
export function createProgressReporter(
  totalWorkBytes: number,
  { onProgress, signal }: TaskOptions,
): ReportWork {
  let finishedBytes = 0;
  let reportedPercent = 0;
  return (workBytes) => {
    checkNotAborted(signal);
    finishedBytes += workBytes;
    const percent = Math.floor((100 * finishedBytes) / totalWorkBytes);
    if (!(percent > reportedPercent)) return;
    reportedPercent = percent;
    onProgress?.(percent / 100);
  };
}

/** Repeats the reads that have failed, so that the stores hold all that is readable now. */
export async function loadStores({
  routes,
  pois,
  tours,
  regions,
  settings,
  map,
}: BackupDependencies) {
  await Promise.all(
    [routes, pois, tours, regions, settings, map].map((store) => store.loadState()),
  );
}

/**
 * Returns the ids under `prefix` that a restore must not overwrite: all but those of corrupt
 * documents. One that the device fails to read can be intact.
 */
export async function listOccupiedIds(
  storage: DocumentStorage,
  prefix: string,
  schema: DocumentKey<unknown>['schema'],
  readableIds: Pick<ReadonlySet<string>, 'has'>,
): Promise<Set<string>> {
  const ids = new Set(await storage.listIds(prefix));
  for (const id of ids) {
    if (readableIds.has(id)) continue;
    const result = await storage.readDocument({ name: prefix + id, schema });
    if (result.status === 'corrupt' && !hasReadFailed(result)) ids.delete(id);
  }
  return ids;
}

/** Keeps a name that is free. A used one is replaced, so that nothing is ever overwritten. */
export function createNameAllocator(names: Iterable<string>, createId: () => string) {
  const usedNames = new Set(names);
  return (name: string, extension = '') => {
    const freeName = usedNames.has(name) ? createId() + extension : name;
    usedNames.add(freeName);
    return freeName;
  };
}

/** `count` comes from the manifest and can be any number, so no array of that length is allocated. */
export function* generateIndices(count: number): Iterable<number> {
  for (let index = 0; index < count; index++) yield index;
}

export async function checkFreeSpace(files: FileService, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes + RESERVED_SPACE_BYTES - (await files.getFreeSpaceBytes());
  if (missingBytes > 0) throw new BackupError('noSpace', { missingBytes });
}
