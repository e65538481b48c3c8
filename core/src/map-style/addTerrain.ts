import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { PALETTES } from './palette';
import { SOURCE_IDS } from './sources';
import type { ColorScheme } from './styleVariants';

// MapLibre loads a terrain source at lower zooms, which would blur a hillshade that shared it.
const TERRAIN_SOURCE_ID = 'terrain-mesh';
/** Half the tiles' real size. It doubles the mesh's resolution and quarters each draped texture. */
const TERRAIN_TILE_SIZE_PX = 256;

/** Stronger than on the flat map, because perspective foreshortens the contour lines. */
const HILLSHADE_EXAGGERATION = 0.8;

function strengthenHillshade(layer: LayerSpecification): LayerSpecification {
  if (layer.type !== 'hillshade') return layer;
  return { ...layer, paint: { ...layer.paint, 'hillshade-exaggeration': HILLSHADE_EXAGGERATION } };
}

/** Returns `style` draped on the elevation model, under a sky. Only MapLibre GL JS draws it. */
export function addTerrain(
  style: StyleSpecification,
  colorScheme: ColorScheme,
): StyleSpecification {
  const { sky, haze } = PALETTES[colorScheme];
  const terrainSource = { ...style.sources[SOURCE_IDS.elevation], tileSize: TERRAIN_TILE_SIZE_PX };
  // A premium map has its own labels and covers ours.
  const rasterIndex = style.layers.findIndex(({ type }) => type === 'raster');
  const layers = style.layers.filter(({ type }, index) => index > rasterIndex || type !== 'symbol');
  return {
    ...style,
    sources: { ...style.sources, [TERRAIN_SOURCE_ID]: terrainSource },
    layers: layers.map(strengthenHillshade),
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
