import { createGrowingCorridor } from '@forcella/core/offline/growingCorridor';
import type { MonitoredStorage } from '../../storage/monitoredStorage';
import { createCoalescedTask } from '../../tasks/coalescedTask';
import { createOwnerRecords } from './ownerRecords';
import {
  describeOwners,
  OUTING_OWNER_ID,
  OWNER_DOCUMENT_PREFIXES,
  type OwnerSources,
  watchOwners,
} from './ownerSources';
import { createTilePrefetch, type PrefetchServices } from './tilePrefetch';
import type { TileStore } from './tileStore';

export type TileOwners = ReturnType<typeof createTileOwners>;

interface TileOwnerDependencies extends OwnerSources {
  services: PrefetchServices;
  storage: MonitoredStorage;
  tileStore: TileStore;
}

/**
 * Retains and prefetches the tiles of every route, downloaded tour and region, and of the outing. The
 * owners are derived from those stores, so neither a kill nor an upgrade can leave one out.
 */
export function createTileOwners({
  services,
  storage,
  tileStore,
  ...sources
}: TileOwnerDependencies) {
  const outingCorridor = createGrowingCorridor();
  const records = createOwnerRecords(tileStore, storage, services.errorLog);
  const listOwners = () =>
    describeOwners(sources, outingCorridor, services.meteredConnection.getState());
  const prefetch = createTilePrefetch(services, tileStore, () =>
    listOwners()
      .filter(({ isPrefetched }) => isPrefetched)
      .map(({ id }) => records.getRecord(id)?.tileKeys ?? []),
  );

  /** The last result of `listStoredOwnerIds`, which a growing recording does not change. */
  let cachedStoredIds: string[] | undefined;

  async function listStoredOwnerIds(): Promise<string[]> {
    const names = await storage.listNames('');
    return names.filter((name) =>
      OWNER_DOCUMENT_PREFIXES.some((prefix) => name.startsWith(prefix)),
    );
  }

  async function reconcileOwners(isSuperseded: () => boolean): Promise<void> {
    await Promise.all([tileStore.loadIndex(), records.loadRecords()]);
    const owners = listOwners();
    for (const owner of owners) {
      if (isSuperseded()) return;
      if (records.getRecord(owner.id)?.revision === owner.revision) continue;
      await records.updateRecord(owner);
      // An outing does not wait while a whole library is being read.
      if (owner.id === OUTING_OWNER_ID) prefetch.start();
    }
    prefetch.start();

    const storedIds = cachedStoredIds ?? (await listStoredOwnerIds());
    const ownerIds = new Set(owners.map(({ id }) => id).concat(storedIds));
    for (const id of records.listIds()) if (!ownerIds.has(id)) await records.removeRecord(id);
    if (isSuperseded()) return;
    cachedStoredIds = storedIds;
    const unreadableIds = Array.from(ownerIds).filter((id) => !records.getRecord(id));
    tileStore.setAllOwnersKnown(unreadableIds.length === 0);
    // After a read failure of the device, an unreadable owner can still be intact.
    if (storage.hasReadFailures()) return;
    for (const id of unreadableIds) await records.markUnreadable(id);
  }

  const reconciliation = createCoalescedTask((isSuperseded) =>
    services.errorLog.runBestEffort('tiles.reconcileOwners', () => reconcileOwners(isSuperseded)),
  );

  function updateOwners(changedSource?: unknown): void {
    if (changedSource !== sources.recording) cachedStoredIds = undefined;
    tileStore.setAllOwnersKnown(false);
    reconciliation.requestRun();
  }

  return {
    /** Call once, after the sources have been loaded. */
    watchSources(): void {
      watchOwners(sources, updateOwners);
      updateOwners();
    },
    /** Repeats what a failed read has left undone. */
    updateOwners: () => updateOwners(),
    /** Resolves once every change to the owners so far is applied to `tileStore`. */
    waitUntilCurrent: reconciliation.waitUntilIdle,
    isPrefetching: prefetch.isRunning,
    recordsById: records.observable,
  };
}
