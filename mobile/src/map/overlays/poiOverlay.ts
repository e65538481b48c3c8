import { FONT_STACKS, getPoiImageName } from '@forcella/core/map-style/mapAssets';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Poi } from '@forcella/core/model/poi';
import { MAP_COLORS } from '../../styles/theme';
import type { MapOverlay, OverlayLayer } from '../../views/mapDescription';
import { createFeatureSource, createPointFeature } from './features';

/** Its features have the property `poiId`. */
export const POI_LAYER_ID = 'user-pois';

const POI_LAYER: OverlayLayer = {
  id: POI_LAYER_ID,
  type: 'symbol',
  layout: {
    'icon-image': ['get', 'image'],
    'icon-allow-overlap': true,
    'icon-size': ['interpolate', ['linear'], ['zoom'], 8, 0.5, 12, 1],
    'text-field': ['step', ['zoom'], '', 11, ['get', 'name']],
    'text-font': FONT_STACKS.bold,
    'text-size': 12,
    'text-anchor': 'top',
    'text-offset': [0, 1.4],
    'text-optional': true,
  },
  paint: {
    'text-color': MAP_COLORS.end,
    'text-halo-color': MAP_COLORS.casing,
    'text-halo-width': 1.5,
  },
};

export function createPoiOverlay(pois: readonly Omit<Poi, 'note' | 'createdAtMs'>[]): MapOverlay {
  const features = pois.map((poi) =>
    createPointFeature(poi, {
      poiId: poi.id,
      name: poi.name,
      image: getPoiImageName(poi.category),
    }),
  );
  return {
    id: 'user-pois',
    source: createFeatureSource(features),
    layers: [POI_LAYER],
    beforeLayerId: OVERLAY_SLOTS.points,
  };
}
