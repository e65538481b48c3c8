import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { useMemo } from 'react';
import { useStores } from '../../context/AppContext';
import { useStoreSelection, useStoreState } from '../../hooks/useStoreState';
import type { MapOverlay } from '../../map/mapDescription';
import { createFeatureSource } from '../../map/overlays/features';
import { createLineLayers, createTrackFeature } from '../../map/overlays/lineOverlay';
import { createPoiOverlay, POI_LAYER_ID } from '../../map/overlays/poiOverlay';
import { MAP_COLORS } from '../../styles/theme';

/** Their features have the property `poiId` or `routeId`. */
export const USER_LAYER_IDS = [POI_LAYER_ID, 'user-routes-casing'];

/** The user's visible routes and their POIs. */
export function useUserOverlays(): MapOverlay[] {
  const stores = useStores();
  const routes = useStoreState(stores.visibleRoutes);
  const pois = useStoreSelection(stores.pois, (state) => state.pois);

  const routeOverlay = useMemo(
    () => ({
      id: 'user-routes',
      source: createFeatureSource(
        routes.map(({ id, track }) => createTrackFeature(track, { routeId: id })),
      ),
      layers: createLineLayers('user-routes', { 'line-color': MAP_COLORS.route }),
      beforeLayerId: OVERLAY_SLOTS.lines,
    }),
    [routes],
  );
  const poiOverlay = useMemo(() => createPoiOverlay(pois), [pois]);
  return [routeOverlay, poiOverlay];
}
