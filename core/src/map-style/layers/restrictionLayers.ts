import type {
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchKinds } from '../expressions';
import { FONT_STACKS } from '../mapAssets';
import { PALETTES, type Palette } from '../palette';
import { SOURCE_IDS } from '../sources';
import type { ColorScheme, FreeMapId } from '../styleVariants';
import { CLOSURE_STROKE, WAY_PROPERTIES } from '../symbols/pathSymbols';
import { getImageName } from '../symbols/svgImage';
import { createLineLabelLayer, UPRIGHT_ON_LINE } from './lineLabelLayers';
import { createLineLayers, FEATURE_LINES } from './lineLayers';

// Most footways and many side streets have a ban, which would clutter a town at lower zooms.
const BAN_MARKS = [
  { id: 'path-bans', filter: matchKinds('path', 'track', 'viaFerrata'), minZoom: 13 },
  {
    id: 'road-bans',
    filter: matchKinds('footway', 'cycleway', 'serviceRoad', 'street', 'secondaryRoad', 'mainRoad'),
    minZoom: 16,
  },
];

export function createBanLayers(
  mapId: FreeMapId,
  colorScheme: ColorScheme,
): SymbolLayerSpecification[] {
  return BAN_MARKS.map(({ id, filter, minZoom }) => ({
    id,
    type: 'symbol',
    source: SOURCE_IDS.base,
    'source-layer': 'ways',
    minzoom: minZoom,
    filter: ['all', ['has', WAY_PROPERTIES[mapId].ban], filter],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 44,
      'icon-image': getImageName('ban', colorScheme),
      'icon-size': interpolateByZoom({ 13: 0.75, 15: 1 }),
    },
  }));
}

export function createClosureLayers(mapId: FreeMapId, palette: Palette): LineLayerSpecification[] {
  const filter = matchKinds(WAY_PROPERTIES[mapId].closure);
  return createLineLayers(
    [{ id: 'closure', filter, strokes: [CLOSURE_STROKE] }],
    FEATURE_LINES,
    palette,
  );
}

export function createClosureLabelLayer(
  mapId: FreeMapId,
  colorScheme: ColorScheme,
): SymbolLayerSpecification {
  return createLineLabelLayer(
    {
      id: 'closure-labels',
      sourceLayer: 'lines',
      filter: matchKinds(WAY_PROPERTIES[mapId].closure),
      minZoom: 13,
      color: 'ban',
      layout: {
        ...UPRIGHT_ON_LINE,
        // A short line that crosses a tile's edge gets no label within half this distance.
        'symbol-spacing': 120,
        'icon-image': getImageName('closure', colorScheme),
        'icon-rotation-alignment': 'viewport',
        'text-font': FONT_STACKS.bold,
        'text-offset': [0, 1.4],
        'text-optional': true,
      },
    },
    PALETTES[colorScheme],
  );
}
