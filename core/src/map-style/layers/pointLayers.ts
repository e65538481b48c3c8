import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Language } from '../../model/language';
import { formatElevation, interpolateByZoom, matchKinds, type ZoomStops } from '../expressions';
import { FONT_STACKS } from '../mapAssets';
import { PALETTES, type PaletteColorName } from '../palette';
import { SOURCE_IDS } from '../sources';
import type { ColorScheme, FreeMapId, LabelOptions } from '../styleVariants';
import { WAY_PROPERTIES } from '../symbols/pathSymbols';
import { getImageName } from '../symbols/svgImage';
import type { IconKind, LabelKind } from '../tileSchema';
import { createTextPaint } from './textPaint';

type SymbolLayout = SymbolLayerSpecification['layout'];

interface PointClass<Kind> {
  kinds: Kind[];
  color: PaletteColorName;
  font: keyof typeof FONT_STACKS;
  textSize: ZoomStops;
  maxZoom?: number;
}

interface IconClass extends PointClass<IconKind> {
  nameMinZoom: number;
  hasElevation?: boolean;
}

const SMALL_TEXT = { font: 'regular', textSize: { 14: 10, 18: 12 } } as const;
const ELEVATION_FONT_SCALE = 0.88;

// In each list, a later class wins where two labels collide.
const MINOR_ICONS: IconClass[] = [
  { ...SMALL_TEXT, kinds: ['guidepost'], color: 'landmark', nameMinZoom: 16, hasElevation: true },
  { ...SMALL_TEXT, kinds: ['church', 'restaurant'], color: 'landmark', nameMinZoom: 15 },
  { ...SMALL_TEXT, kinds: ['parking'], color: 'service', nameMinZoom: 17 },
  {
    ...SMALL_TEXT,
    kinds: ['spring', 'drinkingWater', 'waterfall'],
    color: 'waterText',
    nameMinZoom: 15,
  },
  {
    ...SMALL_TEXT,
    kinds: ['viewpoint', 'cave', 'castle', 'campsite'],
    color: 'landmark',
    nameMinZoom: 14,
  },
  { ...SMALL_TEXT, kinds: ['busStop'], color: 'service', nameMinZoom: 15 },
  { ...SMALL_TEXT, kinds: ['rescuePoint'], color: 'rescue', nameMinZoom: 15 },
  { ...SMALL_TEXT, kinds: ['liftStation'], color: 'service', nameMinZoom: 15, hasElevation: true },
  { ...SMALL_TEXT, kinds: ['station'], color: 'service', nameMinZoom: 14 },
  { ...SMALL_TEXT, kinds: ['shelter'], color: 'hut', nameMinZoom: 14 },
];

const MOUNTAIN_ICONS: IconClass[] = [
  {
    kinds: ['saddle'],
    color: 'text',
    font: 'italic',
    textSize: { 12: 10, 16: 12.5 },
    nameMinZoom: 12,
    hasElevation: true,
  },
  {
    kinds: ['peak'],
    color: 'text',
    font: 'italic',
    textSize: { 9: 10.5, 13: 12, 16: 14 },
    nameMinZoom: 1,
    hasElevation: true,
  },
  {
    kinds: ['hut'],
    color: 'hut',
    font: 'bold',
    textSize: { 12: 10, 16: 12.5 },
    nameMinZoom: 12,
    hasElevation: true,
  },
];

const MINOR_LABELS: PointClass<LabelKind>[] = [
  { kinds: ['locality'], color: 'secondaryText', font: 'italic', textSize: { 13: 10, 17: 13 } },
  { kinds: ['hamlet'], color: 'text', font: 'regular', textSize: { 12: 10.5, 16: 14 } },
  { kinds: ['waterName'], color: 'waterText', font: 'italic', textSize: { 8: 11, 16: 13 } },
];

const SETTLEMENT_LABELS: PointClass<LabelKind>[] = [
  { kinds: ['village'], color: 'text', font: 'regular', textSize: { 10: 11, 13: 14, 16: 17 } },
  {
    kinds: ['town'],
    color: 'text',
    font: 'bold',
    textSize: { 7: 10.5, 11: 14, 15: 19 },
    maxZoom: 16,
  },
  {
    kinds: ['city'],
    color: 'text',
    font: 'bold',
    textSize: { 4: 10.5, 8: 14, 14: 22 },
    maxZoom: 15,
  },
  {
    kinds: ['country'],
    color: 'secondaryText',
    font: 'bold',
    textSize: { 2: 10, 6: 15 },
    maxZoom: 8,
  },
];

function getLayerId({ kinds }: PointClass<IconKind | LabelKind>): string {
  return `${kinds[0]}-points`;
}

function getLocalName(language: Language): ExpressionSpecification {
  return ['coalesce', ['get', `name_${language}`], ['get', 'name'], ''];
}

function formatIconLabel(
  iconClass: IconClass,
  { language, units }: LabelOptions,
): ExpressionSpecification {
  if (!iconClass.hasElevation) return ['format', getLocalName(language), {}];
  return [
    'format',
    getLocalName(language),
    {},
    ['case', ['all', ['has', 'name'], ['has', 'ele']], '\n', ''],
    {},
    formatElevation(units),
    { 'font-scale': ELEVATION_FONT_SCALE },
  ];
}

function createPointLayer(
  pointClass: PointClass<IconKind | LabelKind>,
  colorScheme: ColorScheme,
  layout: SymbolLayout,
): SymbolLayerSpecification {
  const { kinds, color, font, textSize, maxZoom } = pointClass;
  return {
    id: getLayerId(pointClass),
    type: 'symbol',
    source: SOURCE_IDS.base,
    'source-layer': 'points',
    ...(maxZoom && { maxzoom: maxZoom }),
    filter: ['all', matchKinds(...kinds), ['>=', ['zoom'], ['get', 'min_zoom']]],
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'text-font': FONT_STACKS[font],
      'text-size': interpolateByZoom(textSize),
      'text-max-width': 8,
      'text-line-height': 1.1,
      ...layout,
    },
    paint: createTextPaint(PALETTES[colorScheme], color),
  };
}

export function createLabelLayer(
  labelClass: PointClass<LabelKind>,
  { colorScheme, language }: LabelOptions,
): SymbolLayerSpecification {
  return createPointLayer(labelClass, colorScheme, {
    'text-field': getLocalName(language),
    'text-padding': 4,
    // Routes often start at a place's center, and their marker is drawn over its name.
    'text-anchor': 'bottom',
    'text-offset': [0, -0.9],
  });
}

function createIconLayer(iconClass: IconClass, options: LabelOptions): SymbolLayerSpecification {
  return createPointLayer(iconClass, options.colorScheme, {
    'icon-image': ['concat', ['get', 'kind'], getImageName('', options.colorScheme)],
    'text-field': [
      'step',
      ['zoom'],
      ['format', '', {}],
      iconClass.nameMinZoom,
      formatIconLabel(iconClass, options),
    ],
    'icon-size': interpolateByZoom({ 10: 0.7, 13: 0.9, 15: 1 }),
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': 0.85,
    'text-justify': 'auto',
    'text-optional': true,
  });
}

export function createPointLayers(
  mapId: FreeMapId,
  options: LabelOptions,
): SymbolLayerSpecification[] {
  const obstacles: IconClass = {
    ...SMALL_TEXT,
    kinds: ['ladder', 'ford', WAY_PROPERTIES[mapId].barrier],
    color: 'text',
    nameMinZoom: 16,
  };
  return [
    ...[...MINOR_ICONS, obstacles].map((iconClass) => createIconLayer(iconClass, options)),
    ...MINOR_LABELS.map((labelClass) => createLabelLayer(labelClass, options)),
    ...MOUNTAIN_ICONS.map((iconClass) => createIconLayer(iconClass, options)),
    ...SETTLEMENT_LABELS.map((labelClass) => createLabelLayer(labelClass, options)),
  ];
}

/** The layers whose features open a place card. */
export const PLACE_LAYER_IDS = [
  ...MINOR_ICONS,
  ...MINOR_LABELS,
  ...MOUNTAIN_ICONS,
  ...SETTLEMENT_LABELS,
]
  .filter(({ kinds }) => kinds[0] !== 'country')
  .map(getLayerId);
