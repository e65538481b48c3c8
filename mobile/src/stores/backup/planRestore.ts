import type { Poi } from '@forcella/core/model/poi';
import { runInSlices } from '../../tasks/runInSlices';
import { findNewPois, getPoiIdentity } from '../import/findDuplicates';
import { poiSchema, POIS_PREFIX } from '../pois/poiStore';
import { getPoiListPath, poiListSchema, POIS_PER_ENTRY } from './backupFormat';
import { readJson, type BackupReader } from './backupReader';
import {
  createNameAllocator,
  generateIndices,
  listOccupiedIds,
  loadStores,
  type BackupDependencies,
} from './backupTask';
import { planRoutes } from './planRoutes';

export type RestorePlan = Awaited<ReturnType<typeof planRestore>>;

async function planPois(backup: BackupReader, dependencies: BackupDependencies): Promise<Poi[]> {
  const storedPois = dependencies.pois.getState().pois;
  const readableIds = new Set(storedPois.map(({ id }) => id));
  const allocateId = createNameAllocator(
    await listOccupiedIds(dependencies.storage, POIS_PREFIX, poiSchema, readableIds),
    dependencies.createId,
  );
  const pois: Poi[] = [];
  const indices = generateIndices(Math.ceil(backup.manifest.poiCount / POIS_PER_ENTRY));
  for await (const { entry } of backup.findEntries(indices, getPoiListPath)) {
    for (const poi of await readJson(entry, poiListSchema)) {
      if (!readableIds.has(poi.id)) pois.push({ ...poi, id: allocateId(poi.id) });
    }
  }
  return runInSlices(findNewPois(pois, storedPois, (poi) => `${getPoiIdentity(poi)},${poi.note}`));
}

/** A tour that is corrupt on this phone is replaced. */
async function planTours(backup: BackupReader, { tours }: BackupDependencies): Promise<string[]> {
  const tourIds: string[] = [];
  for (const id of new Set(backup.manifest.tourIds)) {
    if (!(await tours.readTour(id))) tourIds.push(id);
  }
  return tourIds;
}

/** Finds the routes, photos, POIs and tours of `backup` that this phone lacks. It writes nothing. */
export async function planRestore(backup: BackupReader, dependencies: BackupDependencies) {
  await loadStores(dependencies);
  return {
    ...(await planRoutes(backup, dependencies)),
    pois: await planPois(backup, dependencies),
    tourIds: await planTours(backup, dependencies),
  };
}
