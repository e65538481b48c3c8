import { createObservable } from '@forcella/mobile/src/events/observable';
import type { BackupDependencies } from '@forcella/mobile/src/stores/backup/backupTask';
import { createMapStore } from '@forcella/mobile/src/stores/map/mapStore';
import { createRegionList } from '@forcella/mobile/src/stores/regions/regionList';
import { createDownloadedTourStore } from '@forcella/mobile/src/stores/tours/downloadedTourStore';
import { createRatingStore } from '@forcella/mobile/src/stores/tours/ratingStore';
import { openLibrary } from './library';

/** Opens a library with everything that a backup reads and a restore writes. */
export async function openBackupLibrary(...parameters: Parameters<typeof openLibrary>) {
  const library = await openLibrary(...parameters);
  const { storage, clock, errorLog, settings } = library;
  const visibility = createObservable(true);
  const stores = {
    settings,
    map: createMapStore({ errorLog, visibility }, storage),
    ratings: createRatingStore(storage, clock),
    regions: createRegionList(storage, errorLog),
    tours: createDownloadedTourStore(storage),
  };
  await Promise.all(Object.values(stores).map((store) => store.loadState()));
  return { ...library, ...stores, visibility } satisfies BackupDependencies;
}
