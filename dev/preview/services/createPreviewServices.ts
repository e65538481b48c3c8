import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createBrowserFiles } from './browserFiles';
import { createBrowserOfflinePacks } from './browserOfflinePacks';
import { createBrowserPhotos } from './browserPhotos';
import { createBrowserKeyValueStorage, createBrowserTileFiles } from './browserStorage';

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

/** The test fakes, with the browser's storage, pickers and network in place of theirs. */
export async function createPreviewServices(serverUrl: string) {
  const fakes = createFakeServices();
  fakes.device.languageTags = [...navigator.languages];
  const fetchWhileOnline: typeof fetch = (input, init) =>
    fakes.connectivity.getState() ? fetch(input, init) : fakes.fetch(input, init);

  return {
    ...fakes,
    config: { ...fakes.config, serverUrl },
    fetch: fetchWhileOnline,
    files: createBrowserFiles(),
    offlinePacks: createBrowserOfflinePacks((url) =>
      fetchWhileOnline(url, { headers: fakes.mapRequests.getHeaders(url) }),
    ),
    photos: await createBrowserPhotos(),
    storage: createBrowserKeyValueStorage(),
    tileFiles: createBrowserTileFiles(),
  };
}
