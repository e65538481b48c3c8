import { TILE_SETS } from '@forcella/core/api/tileSets';
import { intersectsBounds } from '@forcella/core/geometry/bounds';
import { EXTRA_LAYER_IDS } from '@forcella/core/map-style/offlineStyle';
import type { Bounds } from '@forcella/core/model/bounds';
import type { RegionDefinition } from '@forcella/core/offline/regionDefinition';
import { useMemo, useState } from 'react';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import type { MapState } from '../../stores/map/mapStore';

export type RegionOptions = Omit<RegionDefinition, 'bounds'>;

/** Selects the extra layers that the map currently shows. */
function getDefaultOptions({ baseMapId, isSlopeEnabled }: MapState): RegionOptions {
  return {
    layerIds: EXTRA_LAYER_IDS.filter((id) => (id === 'slope' ? isSlopeEnabled : id === baseMapId)),
    maxZoom: TILE_SETS.base.maxZoom,
  };
}

/** Joins `bounds` with the user's options. A premium map of another area is left out. */
export function useRegionDefinition(bounds: Bounds | null) {
  const { map, serverInfo } = useStores();
  const premiumMaps = useStoreSelection(serverInfo, ({ info }) => info?.premiumMaps);
  const [options, setOptions] = useState(() => getDefaultOptions(map.getState()));
  const definition = useMemo((): RegionDefinition | null => {
    if (!bounds) return null;
    const localMaps = premiumMaps?.filter((other) => intersectsBounds(other.bounds, bounds));
    const layerIds = options.layerIds.filter(
      (layerId) => layerId === 'slope' || localMaps?.some(({ id }) => id === layerId),
    );
    return { ...options, layerIds, bounds };
  }, [options, bounds, premiumMaps]);
  return { definition, setOptions };
}
