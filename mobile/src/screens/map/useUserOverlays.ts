import { countPoints, getDetailArea } from '@forcella/core/geometry/trackSections';
import type { Bounds } from '@forcella/core/model/bounds';
import { useMemo } from 'react';
import { useStores } from '../../context/AppContext';
import { useStoreSelection, useStoreState } from '../../hooks/useStoreState';
import { MAX_DRAWN_POINT_COUNT } from '../../map/overlays/lineOverlay';
import { createPoiOverlay, POI_LAYER_ID } from '../../map/overlays/poiOverlay';
import {
  createVisibleRouteOverlay,
  VISIBLE_ROUTE_LAYER_ID,
} from '../../map/overlays/visibleRouteOverlay';
import type { MapOverlay } from '../../views/mapDescription';

/** Their features have the property `poiId` or `routeId`. */
export const USER_LAYER_IDS = [POI_LAYER_ID, VISIBLE_ROUTE_LAYER_ID];

const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

/** Follows the viewport only when the routes have too many points to draw them all. */
function useRouteOverlay(): MapOverlay {
  const { map, visibleRoutes } = useStores();
  const routes = useStoreState(visibleRoutes);
  const pointCount = useMemo(
    () => countPoints(routes.flatMap((route) => route.sections)),
    [routes],
  );
  const viewport = useStoreSelection(map, (state) =>
    pointCount > MAX_DRAWN_POINT_COUNT ? state.viewport : null,
  );
  const [west, south, east, north] = viewport ? getDetailArea(viewport.bounds) : WORLD_BOUNDS;
  return useMemo(
    () => createVisibleRouteOverlay(routes, [west, south, east, north]),
    [routes, west, south, east, north],
  );
}

/** The user's visible routes and their POIs. */
export function useUserOverlays(): MapOverlay[] {
  const pois = useStoreSelection(useStores().pois, (state) => state.pois);
  const poiOverlay = useMemo(() => createPoiOverlay(pois), [pois]);
  return [useRouteOverlay(), poiOverlay];
}
