import { sumValues } from '@forcella/core/math/sumValues';
import type { Services } from '../../services/services';
import type { Stores } from '../../stores/createStores';
import { POIS_PREFIX } from '../../stores/pois/poiStore';
import { RECORDING_PREFIX } from '../../stores/recording/recordingRepository';
import { ROUTES_PREFIX } from '../../stores/routes/routeDocuments';
import { TOURS_PREFIX } from '../../stores/tours/downloadedTourStore';

export async function measureStorageUse(
  { files, photos }: Services,
  { regions, storage, tileOwners, tileStore }: Stores,
) {
  await tileOwners.waitUntilCurrent();
  const { retainedBytes, cachedBytes } = await tileStore.measureTiles();
  const routePrefixes = [ROUTES_PREFIX, POIS_PREFIX, RECORDING_PREFIX];
  const bytesByKind = {
    routes: sumValues(await Promise.all(routePrefixes.map(storage.getSizeBytes))),
    photos: sumValues((await photos.listPhotos()).map(({ sizeBytes }) => sizeBytes)),
    tours: await storage.getSizeBytes(TOURS_PREFIX),
    // A region's junction and height tiles are counted under `guidance`.
    regions: sumValues(
      regions
        .getState()
        .regions.map(({ sizeBytes, progress, dataTiles }) =>
          Math.max(0, sizeBytes * progress - dataTiles.sizeBytes),
        ),
    ),
    guidance: retainedBytes,
    cache: cachedBytes,
  };
  return {
    bytesByKind,
    totalBytes: sumValues(Object.values(bytesByKind)),
    freeBytes: await files.getFreeSpaceBytes(),
  };
}
