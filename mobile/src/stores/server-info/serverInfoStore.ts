import { serverInfoSchema } from '@forcella/core/api/serverInfo';
import { z } from 'zod';
import type { HttpClient } from '../../api/httpClient';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createPreferenceStore } from '../createPreferenceStore';

const SERVER_INFO_KEY = {
  name: 'server-info',
  schema: z.object({ info: serverInfoSchema.nullable() }),
};

export type ServerInfoStore = ReturnType<typeof createServerInfoStore>;

/** What the server offers. The last answer holds while the server is out of reach. */
export function createServerInfoStore(
  { connectivity, visibility }: Pick<Services, 'connectivity' | 'visibility'>,
  storage: DocumentStorage,
  http: HttpClient,
) {
  const cache = createPreferenceStore(storage, SERVER_INFO_KEY, { info: null });

  function refreshInfo(): void {
    if (!connectivity.getState() || !visibility.getState()) return;
    void Promise.allSettled([
      http.getJson('/info', serverInfoSchema).then((info) => cache.update({ info })),
    ]);
  }

  async function load(): Promise<void> {
    await cache.load();
    connectivity.subscribe(refreshInfo);
    visibility.subscribe(refreshInfo);
    refreshInfo();
  }

  return { getState: cache.getState, subscribe: cache.subscribe, load };
}
