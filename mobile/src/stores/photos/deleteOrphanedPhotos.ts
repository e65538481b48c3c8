import type { PhotoService } from '../../services/photos/photoService';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createRecordingRepository } from '../recording/recordingRepository';
import { listRetainedPhotos } from '../routes/routeDocuments';
import type { RouteStore } from '../routes/routeStore';
import { deletePhotos, getPhotoFileNames, listUnassignedPhotos } from './photoFiles';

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
  if (!isLoaded || corruptCount > 0) return;
  const orphanedNames = new Set(
    await listUnassignedPhotos(photos, summaries.flatMap(listRetainedPhotos)),
  );
  const markReferenced = (fileName: string) => orphanedNames.delete(fileName);
  if (orphanedNames.size === 0) return;

  const recordings = createRecordingRepository(storage);
  for (const id of await recordings.listIds()) {
    const { documents, corruptNames } = await recordings.readMoments(id);
    if (corruptNames.length > 0) return;
    getPhotoFileNames(documents.map(({ value }) => value)).forEach(markReferenced);
  }
  await deletePhotos(photos, [...orphanedNames]);
}
