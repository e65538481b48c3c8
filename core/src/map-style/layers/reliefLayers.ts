import type {
  ExpressionSpecification,
  HillshadeLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { UnitSystem } from '../../model/units';
import { FEET_SUFFIX, formatElevation, interpolateByZoom, matchAbsent } from '../expressions';
import { FONT_STACKS } from '../mapAssets';
import type { Palette } from '../palette';
import { SOURCE_IDS } from '../sources';
import { CONTOUR_STROKES } from '../symbols/featureLineSymbols';
import type { ContourSourceLayer } from '../tileSchema';
import { createTextPaint } from './textPaint';

const IS_INDEX_CONTOUR: ExpressionSpecification = ['>', ['get', 'level'], 0];

interface ContourSet {
  sourceLayer: ContourSourceLayer;
  filter: ExpressionSpecification;
  label: ExpressionSpecification;
}

const CONTOUR_SETS: Record<UnitSystem, ContourSet[]> = {
  metric: [{ sourceLayer: 'contours', filter: ['has', 'ele'], label: formatElevation('metric') }],
  imperial: [
    {
      sourceLayer: 'contours_ft',
      filter: ['has', 'ele'],
      label: ['concat', ['to-string', ['get', 'ele']], FEET_SUFFIX],
    },
    // A downloaded tile of format 1 has only metric lines.
    {
      sourceLayer: 'contours',
      filter: matchAbsent('has_feet'),
      label: formatElevation('imperial'),
    },
  ],
};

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

export function createSteepGroundLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: 'steep-areas',
      type: 'fill',
      source: SOURCE_IDS.contours,
      'source-layer': 'steep_areas',
      paint: { 'fill-color': palette.steepGround, 'fill-antialias': false },
    },
    {
      id: 'hachures',
      type: 'line',
      source: SOURCE_IDS.contours,
      'source-layer': 'hachures',
      paint: {
        'line-color': palette.cliff,
        'line-width': interpolateByZoom({ 13: 0.6, 15: 0.9, 18: 2 }),
        'line-opacity': interpolateByZoom({ 13: 0.45, 15: 0.6 }),
      },
    },
  ];
}

export function createContourLayers(palette: Palette, units: UnitSystem): LineLayerSpecification[] {
  return CONTOUR_SETS[units].map(({ sourceLayer, filter }) => ({
    id: sourceLayer,
    type: 'line',
    source: SOURCE_IDS.contours,
    'source-layer': sourceLayer,
    filter,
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
  }));
}

export function createContourLabelLayers(
  palette: Palette,
  units: UnitSystem,
): SymbolLayerSpecification[] {
  return CONTOUR_SETS[units].map(({ sourceLayer, filter, label }) => ({
    id: `${sourceLayer}-labels`,
    type: 'symbol',
    source: SOURCE_IDS.contours,
    'source-layer': sourceLayer,
    minzoom: 11,
    filter: ['all', filter, IS_INDEX_CONTOUR],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-field': label,
      'text-font': FONT_STACKS.italic,
      'text-size': interpolateByZoom({ 12: 9.5, 16: 11 }),
      'text-max-angle': 30,
      'text-padding': 12,
    },
    paint: { ...createTextPaint(palette, 'contourText'), 'text-halo-width': 1 },
  }));
}
