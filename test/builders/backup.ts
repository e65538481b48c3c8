import { createObservable } from '@forcella/mobile/src/events/observable';
import type { BackupDependencies } from '@forcella/mobile/src/stores/backup/backupTask';
import { createRatingStore } from '@forcella/mobile/src/stores/tours/ratingStore';
import { openLibrary } from './library';

/** Opens a library with everything that a backup reads and a restore writes. */
export async function openBackupLibrary(...parameters: Parameters<typeof openLibrary>) {
  const library = await openLibrary(...parameters);
  const ratings = createRatingStore(library.storage, library.clock);
  await Promise.all([ratings.loadState(), library.settings.loadState()]);
  return { ...library, ratings, visibility: createObservable(true) } satisfies BackupDependencies;
}
