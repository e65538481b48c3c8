import type { PhotoService } from '@forcella/mobile/src/services/photos/photoService';

const PHOTO_SIZE_BYTES = 800_000;

export function createFakePhotos(): PhotoService {
  const fileNames = new Set<string>();
  let photoCount = 0;
  return {
    addPhoto() {
      const fileName = `photo-${++photoCount}.jpg`;
      fileNames.add(fileName);
      return Promise.resolve({ status: 'saved', fileName });
    },
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    deletePhoto: (fileName) => Promise.resolve(void fileNames.delete(fileName)),
    listPhotos: () =>
      Promise.resolve(
        [...fileNames].map((fileName) => ({ fileName, sizeBytes: PHOTO_SIZE_BYTES })),
      ),
  };
}
