import { GpxError, type GpxErrorCode } from '@forcella/core/gpx/gpxError';
import type { SkippedValues } from '@forcella/core/gpx/gpxModel';
import { checkGpxSize } from '@forcella/core/gpx/importGpx';
import { DEFAULT_ACTIVITY_BY_PROFILE } from '@forcella/core/model/activity';
import type { IncomingFile } from '../../services/files/fileService';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { runInSlices } from '../../tasks/runInSlices';
import type { PoiStore } from '../pois/poiStore';
import type { RouteStore } from '../routes/routeStore';
import type { SettingsStore } from '../settings/settingsStore';
import { findDuplicates, type Duplicates } from './findDuplicates';
import { prepareBatch, type ImportBatch } from './importBatch';

/** The fraction of the progress bar before the first write. */
const READING_FRACTION = 0.85;

export interface ImportDependencies extends Pick<Services, 'clock' | 'createId' | 'errorLog'> {
  storage: DocumentStorage;
  settings: Pick<SettingsStore, 'getState'>;
  routes: RouteStore;
  pois: PoiStore;
}

export interface ImportFailure {
  status: 'failed';
  cause: GpxErrorCode | 'unreadable' | 'notSaved';
  /** The offending value. Empty when there is none. */
  received: string;
}

type ImportOutcome =
  | { status: 'imported'; routeIds: string[]; poiCount: number; skipped: SkippedValues }
  | ImportFailure;

export type DuplicateChoice = 'skip' | 'importAgain';

interface ImportCallbacks {
  /** Throwing here aborts the import, which then adds nothing. */
  onProgress: (progressFraction: number) => void;
  chooseForDuplicates: (duplicates: Duplicates) => Promise<DuplicateChoice>;
}

async function readBatch(
  file: IncomingFile,
  { settings, routes, pois, clock, createId }: ImportDependencies,
  { onProgress, chooseForDuplicates }: ImportCallbacks,
): Promise<ImportBatch> {
  checkGpxSize(file.sizeBytes);
  const task = prepareBatch(await file.readBytes(), {
    fileName: file.name,
    defaultActivity: DEFAULT_ACTIVITY_BY_PROFILE[settings.getState().defaultProfile],
    timestampMs: clock.getTimestampMs(),
    createId,
  });
  const batch = await runInSlices(task, (fraction) => onProgress(fraction * READING_FRACTION));
  await Promise.all([routes.loadState(), pois.loadState()]);
  const { duplicates, newItems } = await findDuplicates(batch, routes, pois.getState().pois);
  onProgress(READING_FRACTION);
  if (duplicates.routeNames.length + duplicates.poiCount === 0) return batch;
  return (await chooseForDuplicates(duplicates)) === 'skip' ? newItems : batch;
}

async function saveBatch(
  batch: ImportBatch,
  { storage, routes, pois }: ImportDependencies,
  { onProgress }: ImportCallbacks,
): Promise<void> {
  onProgress(READING_FRACTION);
  const routeInsert = await runInSlices(routes.prepareInsert(batch.routes));
  const poiInsert = await runInSlices(pois.prepareInsert(batch.pois));
  await storage.insertAll(routeInsert.documents.concat(poiInsert.documents), (fraction) =>
    onProgress(READING_FRACTION + fraction * (1 - READING_FRACTION)),
  );
  routeInsert.publishInsert();
  poiInsert.publishInsert();
}

/** Adds all of the file's routes and POIs or none of them. Never rejects. */
export async function importFile(
  file: IncomingFile,
  dependencies: ImportDependencies,
  callbacks: ImportCallbacks,
): Promise<ImportOutcome> {
  let batch: ImportBatch | undefined;
  try {
    batch = await readBatch(file, dependencies, callbacks);
    await saveBatch(batch, dependencies, callbacks);
    const routeIds = batch.routes.map(({ summary }) => summary.id);
    return { status: 'imported', routeIds, poiCount: batch.pois.length, skipped: batch.skipped };
  } catch (error) {
    if (error instanceof GpxError) {
      return { status: 'failed', cause: error.code, received: error.received };
    }
    dependencies.errorLog.logError('import.file', error);
    return { status: 'failed', cause: batch ? 'notSaved' : 'unreadable', received: '' };
  }
}
