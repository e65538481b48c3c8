import { createFakeOfflinePacks } from '@forcella/test/fakes/fakeOfflinePacks';
import { createStore, del, get, keys, set } from 'idb-keyval';

export function createBrowserOfflinePacks(fetchResource: (url: string) => Promise<Response>) {
  const store = createStore('forcella-offline-packs', 'resources');
  return createFakeOfflinePacks(fetchResource, {
    get: (key) => get<Uint8Array>(key, store),
    set: (key, bytes) => set(key, bytes, store),
    delete: (key) => del(key, store),
    keys: () => keys<string>(store),
  });
}
