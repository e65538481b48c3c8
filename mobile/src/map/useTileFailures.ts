import { useEffect } from 'react';
import { useStores } from '../context/AppContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useStoreSelection, useStoreState } from '../hooks/useStoreState';

const RECOVERY_CHECK_INTERVAL_MS = 5000;

export function useHasSourceFailed(sourceId: string | null): boolean {
  return useStoreSelection(
    useStores().mapTiles,
    ({ failedSourceIds }) => sourceId !== null && failedSourceIds.includes(sourceId),
  );
}

export function useIsServerFailing(): boolean {
  const { mapTiles, serverInfo } = useStores();
  const hasFailedTiles = useStoreSelection(mapTiles, (state) => state.failedSourceIds.length > 0);
  const isUnreachable = useStoreState(serverInfo.isUnreachable);
  return useIsOnline() && (hasFailedTiles || isUnreachable);
}

/** Polls a failing server while the screen is visible. MapLibre's own backoff has no upper limit. */
export function useServerRecovery(): void {
  const { mapTiles } = useStores();
  const isFailing = useIsServerFailing();
  const isPolling = useIsScreenActive() && isFailing;
  useEffect(() => {
    if (!isPolling) return undefined;
    const timer = setInterval(() => void mapTiles.checkRecovery(), RECOVERY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling, mapTiles]);
}
