import { useEffect, useState } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import type { ReadResult } from '../../storage/documentKey';
import type { StoredRoute } from '../../stores/routes/routeDocuments';

interface StoredRouteRequest {
  /** `null` while the first read or a retry is running. */
  result: ReadResult<StoredRoute> | null;
  retryRead: () => void;
}

/**
 * Reads a route, follows its changes and fills missing elevations. The last track stays while a new
 * one loads, so the map does not flicker.
 */
export function useStoredRoute(routeId: string): StoredRouteRequest {
  const { routes, elevationRepair } = useStores();
  const { errorLog } = useServices();
  const summary = useStoreSelection(routes, ({ summaries }) =>
    summaries.find(({ id }) => id === routeId),
  );
  const [result, setResult] = useState<ReadResult<StoredRoute> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  // `getRoute` calls resolve in order, so the last result is the current one.
  useEffect(() => {
    void errorLog
      .runBestEffort('routes.read', () => routes.getRoute(routeId))
      .then((route) => setResult(route ?? { status: 'corrupt', isReadFailure: true }));
  }, [errorLog, routes, routeId, summary?.contentRevision, summary?.momentIds, attemptCount]);

  useEffect(() => {
    if (summary?.elevationCoverage !== 'complete') elevationRepair.requestRepair(routeId);
  }, [elevationRepair, routeId, summary?.elevationCoverage]);

  function retryRead(): void {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  if (result?.status !== 'found') return { result, retryRead };
  if (result.value.id !== routeId) return { result: null, retryRead };
  return { result: { ...result, value: { ...result.value, ...summary } }, retryRead };
}
