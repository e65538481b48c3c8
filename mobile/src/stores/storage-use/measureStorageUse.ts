import { sumValues } from '@forcella/core/math/sumValues';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { POIS_PREFIX } from '../pois/poiStore';
import { RECORDING_PREFIX } from '../recording/recordingRepository';
import type { RegionStore } from '../regions/regionStore';
import { ROUTES_PREFIX } from '../routes/routeDocuments';
import type { TileOwners } from '../tiles/tileOwners';
import type { TileStore } from '../tiles/tileStore';
import { TOURS_PREFIX } from '../tours/downloadedTourStore';

interface StorageUseDependencies {
  services: Pick<Services, 'files' | 'photos'>;
  storage: DocumentStorage;
  regions: RegionStore;
  tileOwners: TileOwners;
  tileStore: TileStore;
}

export async function measureStorageUse({
  services: { files, photos },
  storage,
  regions,
  tileOwners,
  tileStore,
}: StorageUseDependencies) {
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
