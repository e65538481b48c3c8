import { getShadowTileSet } from '@forcella/core/api/tileSets';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { createRasterSource } from '@forcella/core/map-style/sources';
import type { Theme } from '../../styles/theme';
import type { MapOverlay } from '../mapDescription';

/** On the dark map, the tiles' blue at full brightness would look like water. */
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

/** Lightens the dark map under the shadows, which could not be told from it otherwise. */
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
    // Any fade would let the ground show through between two times.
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
