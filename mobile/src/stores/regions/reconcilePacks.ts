import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { getRegionKey, REGIONS_PREFIX } from './offlineRegion';
import type { RegionList } from './regionList';

/**
 * Pauses each complete region that has no pack, and deletes each pack that has no record, readable
 * or not. It must not run during a download. A failed listing rejects, and deletes nothing.
 */
export async function reconcilePacks(
  { offlinePacks, errorLog }: Pick<Services, 'offlinePacks' | 'errorLog'>,
  storage: DocumentStorage,
  list: RegionList,
): Promise<void> {
  const packIds = await offlinePacks.listPackIds();
  // MapLibre deletes its database when it is corrupt, and a transfer to another phone can omit it.
  for (const { id } of list.getState().completeRegions)
    if (!packIds.includes(id)) await list.saveRegion(id, { state: 'paused', progress: 0 });

  const recordNames = await storage.listNames(REGIONS_PREFIX);
  for (const id of packIds) {
    if (recordNames.includes(getRegionKey(id).name)) continue;
    await errorLog.runBestEffort('regions.deletePack', () => offlinePacks.deletePack(id));
  }
}
