import type { Moment } from '@forcella/core/model/route';
import type { PhotoService } from '../../services/photos/photoService';

export function getPhotoFileNames(moments: readonly Moment[]): string[] {
  return moments.flatMap(({ photoFileName }) => photoFileName ?? []);
}

/** Never rejects: the next launch finds a photo that is left as an orphan. */
export async function deletePhotos(
  photos: Pick<PhotoService, 'deletePhoto'>,
  fileNames: readonly string[],
): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => photos.deletePhoto(fileName)));
}
