import { OVERLAY_IMAGES } from '@forcella/core/map-style/mapAssets';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Coordinate } from '@forcella/core/model/track';
import { MAP_COLORS } from '../../styles/theme';
import { type MapOverlay, MAX_MAP_ZOOM, type OverlayLayer } from '../../views/mapDescription';
import { getMetersPerDp } from '../getMetersPerDp';
import { createFeatureSource, createPointFeature } from './features';

/** Its feature has the property `isPosition`. */
export const POSITION_LAYER_ID = 'position-dot';

const LAYERS: OverlayLayer[] = [
  {
    id: 'position-accuracy',
    type: 'circle',
    paint: {
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        MAX_MAP_ZOOM,
        ['get', 'maxZoomRadiusDp'],
      ],
      'circle-color': ['get', 'color'],
      'circle-opacity': 0.15,
      'circle-pitch-alignment': 'map',
    },
  },
  {
    id: 'position-heading',
    type: 'symbol',
    filter: ['has', 'headingDeg'],
    layout: {
      'icon-image': OVERLAY_IMAGES.positionHeading,
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  {
    id: POSITION_LAYER_ID,
    type: 'circle',
    paint: {
      'circle-radius': 8,
      'circle-color': ['get', 'color'],
      'circle-stroke-width': 3,
      'circle-stroke-color': MAP_COLORS.casing,
    },
  },
];

interface PositionOptions extends Coordinate {
  accuracyM: number;
  headingDeg: number | null;
  isOffRoute?: boolean;
  isExpired?: boolean;
}

function getDotColor({ isOffRoute, isExpired }: PositionOptions): string {
  if (isExpired) return MAP_COLORS.walked;
  return isOffRoute ? MAP_COLORS.positionOffRoute : MAP_COLORS.position;
}

/** The position dot with its accuracy circle and heading cone. */
export function createPositionOverlay(position: PositionOptions): MapOverlay {
  const { lat, accuracyM, headingDeg } = position;
  const feature = createPointFeature(position, {
    isPosition: true,
    color: getDotColor(position),
    maxZoomRadiusDp: accuracyM / getMetersPerDp(lat, MAX_MAP_ZOOM),
    ...(headingDeg !== null && { headingDeg }),
  });
  return {
    id: 'position',
    source: createFeatureSource([feature]),
    layers: LAYERS,
    beforeLayerId: OVERLAY_SLOTS.position,
  };
}
