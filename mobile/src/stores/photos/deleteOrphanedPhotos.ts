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
  const { isLoaded, summaries, corruptCount } = routes.getState();
  if (!isLoaded || corruptCount > 0 || summaries.some((summary) => summary.hasUnknownPhotos))
    return;
  const orphanedNames = new Set((await photos.listPhotos()).map(({ fileName }) => fileName));
  const markReferenced = (fileName: string) => orphanedNames.delete(fileName);
  for (const { photoFileNames } of summaries) photoFileNames.forEach(markReferenced);
  if (orphanedNames.size === 0) return;

  const recordings = createRecordingRepository(storage);
  for (const id of await recordings.listIds()) {
    const { documents, corruptNames } = await recordings.readMoments(id);
    if (corruptNames.length > 0) return;
    getPhotoFileNames(documents.map(({ value }) => value)).forEach(markReferenced);
  }
  await deletePhotos(photos, [...orphanedNames]);
}
