import type { PhotoService } from '@forcella/mobile/src/services/photos/photoService';
import { collectBytes } from '@forcella/mobile/src/services/files/memoryFile';
import { createStore, del, entries, get, set } from 'idb-keyval';
import { createSeekableFile, downloadFile } from './blobs';
import { openFileDialog } from './openFileDialog';

export async function createBrowserPhotos(): Promise<PhotoService> {
  const store = createStore('forcella-photos', 'photos');
  const readPhotos = () => entries<string, File>(store);
  const uris = new Map(
    (await readPhotos()).map(([fileName, file]) => [fileName, URL.createObjectURL(file)]),
  );

  async function storePhoto(fileName: string, file: File): Promise<void> {
    await set(fileName, file, store);
    uris.set(fileName, URL.createObjectURL(file));
  }

  async function readPhoto(fileName: string): Promise<File> {
    const file = await get<File>(fileName, store);
    if (!file) throw new Error(`fileName must name a stored photo, received ${fileName}`);
    return file;
  }

  return {
    async addPhoto() {
      const file = (await openFileDialog({ accept: 'image/*' })).at(0);
      if (!file) return { status: 'cancelled' };
      const fileName = crypto.randomUUID();
      await storePhoto(fileName, file);
      return { status: 'saved', fileName };
    },
    recoverCameraPhoto: () => Promise.resolve(undefined),
    getPhotoUri: (fileName) => uris.get(fileName) ?? '',
    openPhoto: (fileName) => readPhoto(fileName).then(createSeekableFile),
    writePhoto: async (fileName, writeContent) =>
      storePhoto(fileName, new File([await collectBytes(writeContent)], fileName)),
    sharePhoto: async (fileName) => downloadFile(await readPhoto(fileName)),
    deletePhoto: (fileName) => del(fileName, store),
    listPhotos: async () =>
      (await readPhotos()).map(([fileName, file]) => ({ fileName, sizeBytes: file.size })),
  };
}
