import { useMemo } from 'react';
import { useStores } from '../context/AppContext';
import { useStoreSelection } from '../hooks/useStoreState';
import type { MapOverlay } from '../views/mapDescription';
import { createEndpointOverlay, createLineOverlay } from './overlays/lineOverlay';

/** The route of running guidance, in the direction of travel. A fix does not change it. */
export function useGuidedRouteOverlays(): (MapOverlay | null)[] {
  const track = useStoreSelection(useStores().guidance, (state) =>
    state.status === 'active' ? state.route.routeIndex.track : null,
  );
  return useMemo(
    () =>
      track
        ? [createLineOverlay('guided-route', track), createEndpointOverlay('guided-ends', track)]
        : [],
    [track],
  );
}
