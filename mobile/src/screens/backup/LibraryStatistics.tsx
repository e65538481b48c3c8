import { sumValues } from '@forcella/core/math/sumValues';
import { useCallback } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useStoreState } from '../../hooks/useStoreState';
import { getPhotoSizesBytes } from '../../stores/backup/saveBackup';
import { CountCard } from './CountCard';

/** What a backup would hold now. */
export function LibraryStatistics() {
  const { photos } = useServices();
  const { routes, pois, tours } = useStores();
  const { summaries } = useStoreState(routes);
  const counts = {
    routeCount: summaries.length,
    photoCount: sumValues(summaries.map(({ photoFileNames }) => photoFileNames.length)),
    poiCount: useStoreState(pois).pois.length,
    ratingCount: useStoreState(tours.ratings).size,
  };
  const sizes = useAsyncValue(
    useCallback(() => getPhotoSizesBytes(photos, summaries), [photos, summaries]),
  );
  const photoBytes = sizes.status === 'loaded' ? sumValues([...sizes.value.values()]) : 0;
  return <CountCard counts={counts} photoBytes={photoBytes} />;
}
