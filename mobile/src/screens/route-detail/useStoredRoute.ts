import { useEffect, useState } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import type { ReadResult } from '../../storage/documentKey';
import type { StoredRoute } from '../../stores/routes/routeDocuments';

/**
 * Reads a route, follows its changes and fills missing elevations. Returns `null` until the first
 * read. The last track stays while a new one loads, so the map does not flicker.
 */
export function useStoredRoute(routeId: string): ReadResult<StoredRoute> | null {
  const { routes, elevationRepair } = useStores();
  const { errorLog } = useServices();
  const summary = useStoreSelection(routes, ({ summaries }) =>
    summaries.find(({ id }) => id === routeId),
  );
  const [result, setResult] = useState<ReadResult<StoredRoute> | null>(null);

  // `getRoute` calls resolve in order, so the last result is the current one.
  useEffect(() => {
    void errorLog
      .runBestEffort('routes.read', () => routes.getRoute(routeId))
      .then((route) => setResult(route ?? { status: 'corrupt' }));
  }, [errorLog, routes, routeId, summary?.contentRevision, summary?.momentIds]);

  useEffect(() => {
    if (summary?.elevationCoverage !== 'complete') elevationRepair.requestRepair(routeId);
  }, [elevationRepair, routeId, summary?.elevationCoverage]);

  if (result?.status !== 'found') return result;
  return result.value.id === routeId ? { ...result, value: { ...result.value, ...summary } } : null;
}
