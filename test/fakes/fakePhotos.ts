import type { PhotoService } from '@forcella/mobile/src/services/photos/photoService';
import { collectBytes, createMemoryFile } from '@forcella/mobile/src/services/files/memoryFile';

const PHOTO_SIZE_BYTES = 800_000;

export function createFakePhotos(): PhotoService {
  const bytesByName = new Map<string, Uint8Array>();
  let photoCount = 0;

  function readPhoto(fileName: string): Promise<Uint8Array> {
    const bytes = bytesByName.get(fileName);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`ENOENT: ${fileName}`));
  }

  return {
    addPhoto() {
      const fileName = `photo-${++photoCount}.jpg`;
      bytesByName.set(fileName, new Uint8Array(PHOTO_SIZE_BYTES));
      return Promise.resolve({ status: 'saved', fileName });
    },
    recoverCameraPhoto: () => Promise.resolve(undefined),
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    openPhoto: (fileName) => readPhoto(fileName).then(createMemoryFile),
    /** As on a phone, an interrupted write leaves an incomplete file. */
    async writePhoto(fileName, writeContent) {
      bytesByName.set(fileName, new Uint8Array(0));
      bytesByName.set(fileName, await collectBytes(writeContent));
    },
    sharePhoto: async (fileName) => void (await readPhoto(fileName)),
    deletePhoto: (fileName) => Promise.resolve(void bytesByName.delete(fileName)),
    listPhotos: () =>
      Promise.resolve(
        Array.from(bytesByName, ([fileName, bytes]) => ({ fileName, sizeBytes: bytes.length })),
      ),
  };
}
