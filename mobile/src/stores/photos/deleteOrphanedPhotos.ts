import type { PhotoService } from '../../services/photos/photoService';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createRecordingRepository } from '../recording/recordingRepository';
import type { RouteStore } from '../routes/routeStore';
import { deletePhotos, getPhotoFileNames } from './photoFiles';

/**
 * Deletes the photos that no moment names, which a kill leaves behind. Deletes none while a record
 * that could name one is unreadable. Must finish before the user can take a photo.
 */
export async function deleteOrphanedPhotos(
  photos: PhotoService,
  storage: DocumentStorage,
  routes: RouteStore,
): Promise<void> {
  const { isLoaded, summaries, damagedCount } = routes.getState();
  if (!isLoaded || damagedCount > 0) return;
  const orphanedNames = new Set((await photos.listPhotos()).map(({ fileName }) => fileName));
  const keepPhoto = (fileName: string) => orphanedNames.delete(fileName);
  for (const { photoFileNames } of summaries) photoFileNames.forEach(keepPhoto);
  if (orphanedNames.size === 0) return;

  const recordings = createRecordingRepository(storage);
  for (const id of await recordings.listIds()) {
    const { documents, damagedNames } = await recordings.readMoments(id);
    if (damagedNames.length > 0) return;
    getPhotoFileNames(documents.map(({ value }) => value)).forEach(keepPhoto);
  }
  await deletePhotos(photos, [...orphanedNames]);
}
