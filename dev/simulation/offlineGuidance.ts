import type { Activity } from '@forcella/core/model/activity';
import type { Fix } from '@forcella/core/model/fix';
import type { Track } from '@forcella/core/model/track';
import { listCorridorTileKeys } from '@forcella/core/offline/dataTiles';
import type { ReadTile } from '@forcella/core/routing/tileTask';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import type { Observable } from '@forcella/mobile/src/events/observable';
import { createStores } from '@forcella/mobile/src/stores/createStores';
import type { ActiveGuidance } from '@forcella/mobile/src/stores/guidance/guidanceState';
import { createFix } from '@forcella/test/builders/track';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createFakeTileServer } from '@forcella/test/fakes/fakeTileServer';

function waitUntil(store: Observable<unknown>, isDone: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    if (isDone()) return resolve();
    const unsubscribe = store.subscribe(() => {
      if (!isDone()) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Starts guidance in the app's stores, lets the app store its tiles, and then goes offline. */
export async function startOfflineGuidance(
  track: Track,
  readTile: ReadTile,
  activity: Activity = 'hiking',
) {
  const server = createFakeTileServer(readTile);
  // Hermes, on which the benchmark runs this, has no `crypto`.
  let idCount = 0;
  const createId = () => `id-${++idCount}`;
  const services = { ...createFakeServices(), fetch: server.fetch, createId };
  const stores = createStores(services);
  const { guidance, tileStore } = stores;

  function getGuidance(): ActiveGuidance {
    const state = guidance.getState();
    if (state.status !== 'active')
      throw new Error(`status must be active, received ${state.status}`);
    return state;
  }

  await stores.loading;
  await stores.outing.startNavigation({ name: 'Route', activity, track });
  const tileKeys = runToCompletion(listCorridorTileKeys(track));
  await waitUntil(tileStore.index, () => tileStore.hasTiles(tileKeys));
  await waitUntil(guidance, () => !getGuidance().isLoadingTiles);
  server.getStatus = () => Promise.reject(new TypeError('Network request failed'));
  services.connectivity.setState(false);
  services.visibility.setState(false);

  return {
    services,
    stores,
    getGuidance,
    /** Resolves when the search that the fix may start has ended. */
    reportFix(fix: Partial<Fix>, intervalSec: number): Promise<void> {
      services.clock.advanceTime(intervalSec * 1000);
      services.location.emitFix(
        createFix({ ...fix, timestampMs: services.clock.getTimestampMs() }),
      );
      return waitUntil(guidance, () => !getGuidance().rerouting?.isSearchDue);
    },
  };
}
