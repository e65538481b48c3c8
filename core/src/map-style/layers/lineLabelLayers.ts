import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchKinds } from '../expressions';
import { FONT_STACKS } from '../mapAssets';
import type { PaletteColorName, Palette } from '../palette';
import { SOURCE_IDS } from '../sources';
import type { FreeMapId } from '../styleVariants';
import { GRADE_SCALES, matchGradedWays } from '../symbols/pathSymbols';
import type { SourceLayer } from '../tileSchema';
import { createTextPaint } from './textPaint';

interface LineLabel {
  id: string;
  sourceLayer: SourceLayer;
  filter: ExpressionSpecification;
  minZoom: number;
  color: PaletteColorName;
  layout?: SymbolLayerSpecification['layout'];
}

const ABOVE_LINE: [number, number] = [0, -0.85];

/** Viewport-aligned text is also placed on switchbacks, which exceed the usual `text-max-angle`. */
export const UPRIGHT_ON_LINE = {
  'text-rotation-alignment': 'viewport',
  'text-max-angle': 360,
} as const;

const IS_MOUNTAIN_PATH: ExpressionSpecification = [
  'any',
  matchKinds('viaFerrata'),
  ['all', matchKinds('path'), ['>=', ['coalesce', ['get', 'sac_grade'], 0], 2]],
];

/** A later label wins where two collide. */
const NAME_LABELS: LineLabel[] = [
  {
    id: 'road-names',
    sourceLayer: 'ways',
    filter: matchKinds('mainRoad', 'secondaryRoad', 'street'),
    minZoom: 14.5,
    color: 'secondaryText',
  },
  {
    id: 'stream-names',
    sourceLayer: 'lines',
    filter: matchKinds('stream'),
    minZoom: 13,
    color: 'waterText',
    layout: { 'text-font': FONT_STACKS.italic, 'text-offset': ABOVE_LINE },
  },
  {
    id: 'river-names',
    sourceLayer: 'lines',
    filter: matchKinds('river'),
    minZoom: 10,
    color: 'waterText',
    layout: {
      'text-font': FONT_STACKS.italic,
      'text-offset': ABOVE_LINE,
      'text-size': 12,
      'text-letter-spacing': 0.12,
    },
  },
  {
    id: 'landform-names',
    sourceLayer: 'lines',
    filter: matchKinds('landform'),
    minZoom: 12,
    color: 'secondaryText',
    layout: { 'text-font': FONT_STACKS.italic, 'text-size': 12, 'text-letter-spacing': 0.25 },
  },
  {
    id: 'lift-names',
    sourceLayer: 'lines',
    filter: matchKinds('cableCar', 'chairLift'),
    minZoom: 13,
    color: 'service',
    layout: { 'text-offset': ABOVE_LINE },
  },
  {
    id: 'path-names',
    sourceLayer: 'ways',
    filter: ['all', matchKinds('track', 'path', 'cycleway', 'footway'), ['!', IS_MOUNTAIN_PATH]],
    minZoom: 14,
    color: 'secondaryText',
    layout: { 'text-offset': [0, -1], 'text-max-angle': 40, 'symbol-spacing': 280 },
  },
  {
    id: 'mountain-path-names',
    sourceLayer: 'ways',
    filter: IS_MOUNTAIN_PATH,
    minZoom: 14,
    color: 'text',
    layout: {
      ...UPRIGHT_ON_LINE,
      'text-offset': ABOVE_LINE,
      'symbol-spacing': 280,
      'text-padding': 6,
    },
  },
];

export function createLineLabelLayer(label: LineLabel, palette: Palette): SymbolLayerSpecification {
  return {
    id: label.id,
    type: 'symbol',
    source: SOURCE_IDS.base,
    'source-layer': label.sourceLayer,
    minzoom: label.minZoom,
    filter: label.filter,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 350,
      'text-field': ['get', 'name'],
      'text-font': FONT_STACKS.regular,
      'text-size': interpolateByZoom({ 13: 10, 15: 10.5, 18: 13 }),
      'text-max-angle': 30,
      ...label.layout,
    },
    paint: createTextPaint(palette, label.color),
  };
}

export function createLineNameLayers(palette: Palette): SymbolLayerSpecification[] {
  return NAME_LABELS.map((label) => createLineLabelLayer(label, palette));
}

export function createGradeLabelLayer(
  mapId: FreeMapId,
  palette: Palette,
): SymbolLayerSpecification {
  const { prefix, property } = GRADE_SCALES[mapId];
  const gradeLabel: LineLabel = {
    id: 'grade-labels',
    sourceLayer: 'ways',
    filter: matchGradedWays(mapId),
    minZoom: 14,
    color: 'text',
    layout: {
      'text-field': ['concat', prefix, ['to-string', ['get', property]]],
      'text-font': FONT_STACKS.bold,
      ...UPRIGHT_ON_LINE,
      'symbol-spacing': 190,
      'text-padding': 12,
    },
  };
  return createLineLabelLayer(gradeLabel, palette);
}
