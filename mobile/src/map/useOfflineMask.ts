import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Bounds } from '@forcella/core/model/bounds';
import { getUncoveredAreas } from '@forcella/core/offline/coverage';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useStores } from '../context/AppContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOfflineRegions } from '../hooks/useOfflineRegions';
import { useStoreSelection } from '../hooks/useStoreState';
import { useTheme } from '../styles/useTheme';
import type { MapOverlay, MapViewport } from '../views/mapDescription';
import { createFeatureSource } from './overlays/features';

const WORLD_BOUNDS: Bounds = [-180, -85, 180, 85];

function createRectangleFeature([west, south, east, north]: Bounds): Feature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [ring] } };
}

/**
 * Offline, covers the map outside the regions in gray: their low-zoom tiles reach far beyond them.
 * There is no mask during guidance, so that losing the signal hides no tile that the map has cached.
 */
export function useOfflineMask(): MapOverlay | null {
  const isOnline = useIsOnline();
  const isGuiding = useStoreSelection(useStores().guidance, ({ status }) => status === 'active');
  const regions = useOfflineRegions();
  const color = useTheme().colors.border;

  return useMemo(() => {
    if (isOnline || isGuiding) return null;
    // Regions can overlap, and the holes of a polygon must not, so the mask consists of rectangles.
    const areas = getUncoveredAreas(
      WORLD_BOUNDS,
      regions.map(({ bounds }) => bounds),
    );
    return {
      id: 'offline-mask',
      source: createFeatureSource(areas.map(createRectangleFeature)),
      layers: [{ id: 'offline-mask', type: 'fill', paint: { 'fill-color': color } }],
      beforeLayerId: OVERLAY_SLOTS.mask,
    };
  }, [isOnline, isGuiding, regions, color]);
}

/** Adds `mask`. Lines lie below the labels that it covers, so they move up while it is in view. */
export function useMaskedOverlays(
  overlays: MapOverlay[],
  mask: MapOverlay | null,
  viewport: MapViewport | null,
): MapOverlay[] {
  const regionBounds = useOfflineRegions().map(({ bounds }) => bounds);
  if (!mask) return overlays;
  const isInView = !viewport || getUncoveredAreas(viewport.bounds, regionBounds).length > 0;
  const raiseLines = (overlay: MapOverlay) =>
    isInView && overlay.beforeLayerId === OVERLAY_SLOTS.lines
      ? { ...overlay, beforeLayerId: OVERLAY_SLOTS.linesOverMask }
      : overlay;
  return [mask, ...overlays.map(raiseLines)];
}
