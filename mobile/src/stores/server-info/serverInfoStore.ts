import { serverInfoSchema } from '@forcella/core/api/serverInfo';
import { z } from 'zod';
import type { HttpClient } from '../../api/httpClient';
import { createObservable } from '../../events/observable';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createPreferenceStore } from '../createPreferenceStore';

const SERVER_INFO_KEY = {
  name: 'server-info',
  schema: z.object({ info: serverInfoSchema.nullable() }),
};

export type ServerInfoStore = ReturnType<typeof createServerInfoStore>;

/** The response of `GET /info`. The stored one is used while the server is unreachable. */
export function createServerInfoStore(
  {
    connectivity,
    errorLog,
    visibility,
  }: Pick<Services, 'connectivity' | 'errorLog' | 'visibility'>,
  storage: DocumentStorage,
  http: HttpClient,
) {
  const cache = createPreferenceStore(storage, SERVER_INFO_KEY, { info: null });

  const isUnreachable = createObservable(false);

  async function fetchInfo(): Promise<void> {
    const info = await errorLog.runBestEffort('serverInfo.fetch', () =>
      http.getJson('/info', serverInfoSchema),
    );
    isUnreachable.setState(info === undefined);
    // An unchanged `info` keeps its identity, because a new premium map object reloads the map's
    // style.
    const isChanged = JSON.stringify(info) !== JSON.stringify(cache.getState().info);
    if (info && isChanged)
      await errorLog.runBestEffort('serverInfo.save', () => cache.updateState({ info }));
  }

  function refreshInfo(): void {
    if (connectivity.getState() && visibility.getState()) void fetchInfo();
  }

  async function loadInfo(): Promise<void> {
    await cache.loadState();
    connectivity.subscribe(refreshInfo);
    visibility.subscribe(refreshInfo);
    refreshInfo();
  }

  return {
    getState: cache.getState,
    subscribe: cache.subscribe,
    isUnreachable,
    loadState: loadInfo,
    reloadCache: cache.loadState,
    refreshInfo,
  };
}
