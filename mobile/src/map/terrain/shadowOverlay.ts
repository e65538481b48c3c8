import { getShadowTileSet } from '@forcella/core/api/tileSets';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { createRasterSource } from '@forcella/core/map-style/sources';
import { SHADOW_COLOR, UNKNOWN_TERRAIN_COLOR } from '@forcella/core/terrain/overlayColors';
import type { ShadowFeature } from '@forcella/core/terrain/shadowPatches';
import type { Theme } from '../../styles/theme';
import type { MapOverlay } from '../../views/mapDescription';
import { createFeatureSource } from '../overlays/features';

/** `brightness` is 0.35 on the dark map, where the tiles' blue at 1 resembles the water color. */
export const SHADOW_STYLES = {
  light: { opacity: 0.42, brightness: 1 },
  dark: { opacity: 0.75, brightness: 0.35 },
};
/** MapLibre Native loads no tiles for a layer whose opacity is 0. */
const INVISIBLE_OPACITY = 0.001;

const WORLD_RING = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

/** Lightens the dark map below the shadow layer, which has too little contrast otherwise. */
export const SUNLIGHT_OVERLAY: MapOverlay = {
  id: 'sunlight',
  source: { type: 'geojson', data: { type: 'Polygon', coordinates: [WORLD_RING] } },
  layers: [
    { id: 'sunlight', type: 'fill', paint: { 'fill-color': '#FFD98A', 'fill-opacity': 0.24 } },
  ],
  beforeLayerId: OVERLAY_SLOTS.terrain,
};

export function getShadowOverlayId(timestampMs: number): string {
  return `shadow-${timestampMs}`;
}

export function createShadowOverlay(
  serverUrl: string,
  timestampMs: number,
  colorScheme: Theme['colorScheme'],
  isVisible: boolean,
): MapOverlay {
  const id = getShadowOverlayId(timestampMs);
  const { opacity, brightness } = SHADOW_STYLES[colorScheme];
  const paint = {
    'raster-brightness-max': brightness,
    'raster-opacity': isVisible ? opacity : INVISIBLE_OPACITY,
    // With a duration above 0, the shadows would flicker when `timestampMs` changes.
    'raster-opacity-transition': { duration: 0, delay: 0 },
    'raster-fade-duration': 0,
  };
  return {
    id,
    source: createRasterSource(serverUrl, getShadowTileSet(timestampMs)),
    layers: [{ id, type: 'raster', paint }],
    beforeLayerId: OVERLAY_SLOTS.terrain,
  };
}

/** Does to a `#RRGGBB` color what `raster-brightness-max` does to a tile. */
function dimColor(color: string, brightness: number): string {
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  return `rgb(${channels.map((channel) => Math.round(channel * brightness)).join()})`;
}

/** Draws the shadow that the phone has computed, in the colors of the server's tiles. */
export function createDeviceShadowOverlay(
  features: ShadowFeature[],
  colorScheme: Theme['colorScheme'],
): MapOverlay {
  const id = 'device-shadow';
  const { opacity, brightness } = SHADOW_STYLES[colorScheme];
  return {
    id,
    source: createFeatureSource(features),
    layers: [
      {
        id,
        type: 'fill',
        paint: {
          'fill-color': [
            'match',
            ['get', 'illumination'],
            'shadow',
            dimColor(SHADOW_COLOR, brightness),
            dimColor(UNKNOWN_TERRAIN_COLOR, brightness),
          ],
          'fill-opacity': opacity,
          // An outline would show where patches meet.
          'fill-antialias': false,
        },
      },
    ],
    beforeLayerId: OVERLAY_SLOTS.terrain,
  };
}
