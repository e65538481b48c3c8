import type { MomentContent } from '@forcella/core/model/route';
import type { PhotoService } from '../../services/photos/photoService';

export function getPhotoFileNames(moments: readonly MomentContent[]): string[] {
  return moments.flatMap(({ photoFileName }) => photoFileName ?? []);
}

/** Returns the names of the photo files that are not among `assignedNames`. */
export async function listUnassignedPhotos(
  photos: Pick<PhotoService, 'listPhotos'>,
  assignedNames: readonly string[],
): Promise<string[]> {
  const fileNames = new Set((await photos.listPhotos()).map(({ fileName }) => fileName));
  for (const fileName of assignedNames) fileNames.delete(fileName);
  return Array.from(fileNames);
}

/** A caller can ignore a failure: the next launch deletes a photo that is left as an orphan. */
export async function deletePhotos(
  photos: Pick<PhotoService, 'deletePhoto'>,
  fileNames: readonly string[],
): Promise<void> {
  await Promise.all(fileNames.map((fileName) => photos.deletePhoto(fileName)));
}
