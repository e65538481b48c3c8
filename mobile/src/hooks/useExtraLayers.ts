import { intersectsBounds } from '@forcella/core/geometry/bounds';
import type { ExtraLayerId } from '@forcella/core/map-style/offlineStyle';
import type { Bounds } from '@forcella/core/model/bounds';
import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import { useStoreState } from './useStoreState';

/** Lists the layers that a region within `bounds` can hold in addition to the free maps. */
export function useExtraLayers(bounds: Bounds): { id: ExtraLayerId; name: string }[] {
  const { t } = useTranslation();
  const premiumMaps = useStoreState(useStores().serverInfo).info?.premiumMaps ?? [];
  return [
    { id: 'slope', name: t('offline.layers.slope') },
    ...premiumMaps.filter((map) => intersectsBounds(map.bounds, bounds)),
  ];
}
