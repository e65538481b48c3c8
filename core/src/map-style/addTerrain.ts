import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { PALETTES } from './palette';
import { SOURCE_IDS } from './sources';
import type { ColorScheme } from './styleVariants';

// MapLibre loads a terrain source at lower zooms, which would blur a hillshade that shared it.
const TERRAIN_SOURCE_ID = 'terrain-mesh';

/** Returns `style` draped on the elevation model, under a sky. Only MapLibre GL JS draws it. */
export function addTerrain(
  style: StyleSpecification,
  colorScheme: ColorScheme,
): StyleSpecification {
  const { sky, haze } = PALETTES[colorScheme];
  return {
    ...style,
    sources: { ...style.sources, [TERRAIN_SOURCE_ID]: style.sources[SOURCE_IDS.elevation] },
    terrain: { source: TERRAIN_SOURCE_ID },
    sky: {
      'sky-color': sky,
      'horizon-color': haze,
      'fog-color': haze,
      'fog-ground-blend': 0.6,
      'atmosphere-blend': 0,
    },
  };
}
