import { getTilePath } from '@forcella/core/api/tileSets';
import type { BaseMap } from '@forcella/core/map-style/createMapStyle';
import { SOURCE_IDS } from '@forcella/core/map-style/sources';
import { isTileDownloaded } from '@forcella/core/offline/coverage';
import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useServices, useStores } from '../context/AppContext';
import { useOfflineRegions } from '../hooks/useOfflineRegions';
import { isAuthorizationError } from '../stores/map/mapTileStore';
import type { MapOverlay, TileFailure } from '../views/mapDescription';

/** Returns a handler that reports the failed tiles of a map's own sources. */
export function useTileFailureHandler(
  baseMap: BaseMap,
  mapStyle: StyleSpecification,
  overlays: MapOverlay[],
) {
  const { serverUrl } = useServices().config;
  const { mapTiles } = useStores();
  const regions = useOfflineRegions();
  const styleSources: Partial<Record<string, SourceSpecification>> = mapStyle.sources;

  return ({ sourceId, address, status }: TileFailure): void => {
    const overlay = overlays.find(({ id }) => id === sourceId);
    const source = overlay?.source ?? styleSources[sourceId];
    const url = source && 'tiles' in source ? source.tiles?.[0] : undefined;
    if (!url || isAuthorizationError(status)) return;
    const isFreeMap = sourceId in SOURCE_IDS;
    const layerId = isFreeMap || overlay || typeof baseMap === 'string' ? sourceId : baseMap.id;
    // MapLibre also reports the failed revalidation of a tile that it draws from a region.
    if (isTileDownloaded(regions, address, isFreeMap ? null : layerId)) return;
    mapTiles.reportFailure(layerId, getTilePath({ path: url.slice(serverUrl.length) }, address));
  };
}
