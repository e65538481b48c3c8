import type {
  ExpressionSpecification,
  HillshadeLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom } from '../expressions';
import { FONT_STACKS } from '../mapAssets';
import type { Palette } from '../palette';
import { SOURCE_IDS } from '../sources';
import { CONTOUR_STROKES } from '../symbols/featureLineSymbols';
import { createTextPaint } from './textPaint';

const IS_INDEX_CONTOUR: ExpressionSpecification = ['>', ['get', 'level'], 0];

export function createHillshadeLayer(palette: Palette): HillshadeLayerSpecification {
  return {
    id: 'hillshade',
    type: 'hillshade',
    source: SOURCE_IDS.elevation,
    paint: {
      // This method leaves flat ground unshaded, so land cover keeps its color in the valleys.
      'hillshade-method': 'igor',
      'hillshade-illumination-direction': 315,
      'hillshade-shadow-color': palette.shadow,
      'hillshade-highlight-color': palette.highlight,
      'hillshade-exaggeration': interpolateByZoom({
        6: 0.75,
        11: 0.6,
        13: 0.48,
        15: 0.4,
        17: 0.25,
      }),
    },
  };
}

export function createContourLayer(palette: Palette): LineLayerSpecification {
  return {
    id: 'contours',
    type: 'line',
    source: SOURCE_IDS.contours,
    'source-layer': 'contours',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.contour,
      'line-width': [
        'case',
        IS_INDEX_CONTOUR,
        CONTOUR_STROKES.index.widthPx,
        CONTOUR_STROKES.minor.widthPx,
      ],
      'line-opacity': interpolateByZoom({ 10: 0.2, 12: 0.34, 13: 0.38, 15: 0.62 }),
    },
  };
}

export function createContourLabelLayer(palette: Palette): SymbolLayerSpecification {
  return {
    id: 'contour-labels',
    type: 'symbol',
    source: SOURCE_IDS.contours,
    'source-layer': 'contours',
    minzoom: 11,
    filter: IS_INDEX_CONTOUR,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-field': ['to-string', ['get', 'ele']],
      'text-font': FONT_STACKS.italic,
      'text-size': interpolateByZoom({ 12: 9.5, 16: 11 }),
      'text-max-angle': 30,
      'text-padding': 12,
    },
    paint: { ...createTextPaint(palette, 'contourText'), 'text-halo-width': 1 },
  };
}
