import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, type ZoomStops } from '../expressions';
import type { Palette } from '../palette';
import { SOURCE_IDS } from '../sources';
import type { LineSymbol, Stroke } from '../symbols/lineSymbol';
import type { SourceLayer } from '../tileSchema';

interface LineGroup {
  sourceLayer: SourceLayer;
  /** The factor on each stroke's width, by zoom. */
  widthScale: ZoomStops;
}

const TUNNEL_OPACITY = 0.3;

export const FEATURE_LINES: LineGroup = {
  sourceLayer: 'lines',
  widthScale: { 4: 0.25, 10: 0.4, 13: 0.7, 15: 1, 19: 2 },
};
export const ROAD_LINES: LineGroup = {
  sourceLayer: 'ways',
  widthScale: { 5: 0.1, 8: 0.22, 11: 0.36, 13: 0.54, 15: 1, 17: 2, 19: 5 },
};
export const PATH_LINES: LineGroup = {
  sourceLayer: 'ways',
  widthScale: { 8: 0.25, 11: 0.5, 13: 0.82, 15: 1, 19: 2.2 },
};

function createStrokeLayer(
  symbol: LineSymbol,
  stroke: Stroke,
  { sourceLayer, widthScale }: LineGroup,
  palette: Palette,
): LineLayerSpecification {
  const { color, widthPx, dashes, offsetPx, opacity = 1, minZoom = 0 } = stroke;
  return {
    id: `${symbol.id}-stroke-${symbol.strokes.indexOf(stroke)}`,
    type: 'line',
    source: SOURCE_IDS.base,
    'source-layer': sourceLayer,
    minzoom: minZoom,
    filter: stroke.filter ? ['all', symbol.filter, stroke.filter] : symbol.filter,
    // Round caps would close the gaps between dashes, and darken where translucent lines meet.
    layout: { 'line-join': 'round', 'line-cap': dashes || opacity < 1 ? 'butt' : 'round' },
    paint: {
      'line-color': palette[color],
      'line-width': interpolateByZoom(widthScale, widthPx),
      'line-opacity': ['case', ['has', 'is_tunnel'], opacity * TUNNEL_OPACITY, opacity],
      ...(dashes && { 'line-dasharray': dashes }),
      ...(offsetPx && { 'line-offset': interpolateByZoom(widthScale, offsetPx) }),
    },
  };
}

/**
 * Returns a layer for each stroke, since MapLibre Native has no data-driven dashes. The bottom
 * strokes of all `symbols` come first, so that no casing cuts through a junction.
 */
export function createLineLayers(
  symbols: readonly LineSymbol[],
  group: LineGroup,
  palette: Palette,
): LineLayerSpecification[] {
  const layersBySymbol = symbols.map((symbol) =>
    symbol.strokes.map((stroke) => createStrokeLayer(symbol, stroke, group, palette)),
  );
  return [
    ...layersBySymbol.map((layers) => layers[0]),
    ...layersBySymbol.flatMap((layers) => layers.slice(1)),
  ];
}
