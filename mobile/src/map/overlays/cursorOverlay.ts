import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Coordinate } from '@forcella/core/model/track';
import { MAP_COLORS } from '../../styles/theme';
import type { MapOverlay, OverlayLayer } from '../../views/mapDescription';
import { createFeatureSource, createPointFeature } from './features';

const LAYERS: OverlayLayer[] = [
  {
    id: 'cursor-dot',
    type: 'circle',
    paint: {
      'circle-radius': 8,
      'circle-color': MAP_COLORS.route,
      'circle-stroke-width': 3,
      'circle-stroke-color': MAP_COLORS.casing,
    },
  },
];

/** Marks the point under the elevation profile's cursor. */
export function createCursorOverlay(coordinate: Coordinate | null): MapOverlay {
  const features = coordinate ? [createPointFeature(coordinate)] : [];
  return {
    id: 'cursor',
    source: createFeatureSource(features),
    layers: LAYERS,
    beforeLayerId: OVERLAY_SLOTS.position,
  };
}
