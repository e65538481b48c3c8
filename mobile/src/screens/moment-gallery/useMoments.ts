import type { Moment } from '@forcella/core/model/route';
import { useCallback } from 'react';
import { useStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';

/** Returns the moments of a route, or of the running recording. `null` while they load. */
export function useMoments(routeId: string | undefined): readonly Moment[] | null {
  const { recording, routes } = useStores();
  const loadMoments = useCallback(async () => {
    if (routeId === undefined) return recording.getState().session?.moments ?? [];
    const result = await routes.getRoute(routeId);
    return result.status === 'found' ? result.value.moments : [];
  }, [recording, routes, routeId]);
  const moments = useAsyncValue(loadMoments);
  return moments.status === 'loaded' ? moments.value : null;
}
