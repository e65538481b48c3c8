import type { PhotoService } from '@forcella/mobile/src/services/photos/photoService';
import { createStore, del, entries, set } from 'idb-keyval';
import { openFileDialog } from './openFileDialog';

export async function createBrowserPhotos(): Promise<PhotoService> {
  const store = createStore('forcella-photos', 'photos');
  const readPhotos = () => entries<string, File>(store);
  const uris = new Map(
    (await readPhotos()).map(([fileName, file]) => [fileName, URL.createObjectURL(file)]),
  );

  return {
    async addPhoto() {
      const file = (await openFileDialog({ accept: 'image/*' })).at(0);
      if (!file) return { status: 'cancelled' };
      const fileName = crypto.randomUUID();
      await set(fileName, file, store);
      uris.set(fileName, URL.createObjectURL(file));
      return { status: 'saved', fileName };
    },
    getPhotoUri: (fileName) => uris.get(fileName) ?? '',
    deletePhoto: (fileName) => del(fileName, store),
    listPhotos: async () =>
      (await readPhotos()).map(([fileName, file]) => ({ fileName, sizeBytes: file.size })),
  };
}
