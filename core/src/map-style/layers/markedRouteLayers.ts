import type {
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { FONT_STACKS } from '../mapAssets';
import { PALETTES, type Palette } from '../palette';
import { SOURCE_IDS } from '../sources';
import type { ColorScheme, FreeMapId } from '../styleVariants';
import type { LineSymbol } from '../symbols/lineSymbol';
import { MARKED_ROUTE_STROKE, WAY_PROPERTIES } from '../symbols/pathSymbols';
import { getShieldNamePrefix } from '../symbols/shieldImages';
import { UPRIGHT_ON_LINE } from './lineLabelLayers';
import { createLineLayers, PATH_LINES } from './lineLayers';

const ROUTE_NETWORKS = [
  { id: 'localRoute', rank: 1, minZoom: 12 },
  { id: 'regionalRoute', rank: 2, minZoom: 10 },
  { id: 'nationalRoute', rank: 3, minZoom: 9 },
];

export function createMarkedRouteLayers(
  mapId: FreeMapId,
  palette: Palette,
): LineLayerSpecification[] {
  const symbols = ROUTE_NETWORKS.map(({ id, rank, minZoom }): LineSymbol => ({
    id,
    filter: ['==', ['get', WAY_PROPERTIES[mapId].routeRank], rank],
    strokes: [{ ...MARKED_ROUTE_STROKE, minZoom }],
  }));
  return createLineLayers(symbols, PATH_LINES, palette);
}

export function createRouteNumberLayer(
  mapId: FreeMapId,
  colorScheme: ColorScheme,
): SymbolLayerSpecification {
  const { routeRef } = WAY_PROPERTIES[mapId];
  const ref: ExpressionSpecification = ['to-string', ['get', routeRef]];
  return {
    id: 'route-numbers',
    type: 'symbol',
    source: SOURCE_IDS.base,
    'source-layer': 'ways',
    minzoom: 12,
    filter: ['has', routeRef],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 300,
      'icon-image': ['concat', getShieldNamePrefix(colorScheme), ['to-string', ['length', ref]]],
      'icon-rotation-alignment': 'viewport',
      'text-field': ref,
      'text-font': FONT_STACKS.bold,
      'text-size': 10,
      ...UPRIGHT_ON_LINE,
      'text-padding': 14,
    },
    paint: { 'text-color': PALETTES[colorScheme].text },
  };
}
