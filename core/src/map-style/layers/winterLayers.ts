import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { FONT_STACKS } from '../mapAssets';
import { PALETTES, type Palette } from '../palette';
import { SOURCE_IDS } from '../sources';
import type { LabelOptions } from '../styleVariants';
import { SANCTUARY_FILL_OPACITY, SANCTUARY_STROKE, WINTER_SYMBOLS } from '../symbols/winterSymbols';
import { createLineLabelLayer } from './lineLabelLayers';
import { createLineLayers, PATH_LINES } from './lineLayers';
import { createLabelLayer } from './pointLayers';

const SANCTUARIES = { source: SOURCE_IDS.base, 'source-layer': 'sanctuaries' };

export function createWinterLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: 'sanctuary-area',
      type: 'fill',
      ...SANCTUARIES,
      paint: { 'fill-color': palette.sanctuary, 'fill-opacity': SANCTUARY_FILL_OPACITY },
    },
    {
      id: 'sanctuary-outline',
      type: 'line',
      ...SANCTUARIES,
      paint: {
        'line-color': palette.sanctuary,
        'line-width': SANCTUARY_STROKE.widthPx,
        'line-dasharray': SANCTUARY_STROKE.dashes,
      },
    },
    ...createLineLayers(WINTER_SYMBOLS, { ...PATH_LINES, sourceLayer: 'winter_lines' }, palette),
  ];
}

export function createWinterLabelLayers(options: LabelOptions): LayerSpecification[] {
  return [
    createLineLabelLayer(
      {
        id: 'winter-names',
        sourceLayer: 'winter_lines',
        filter: ['has', 'name'],
        minZoom: 13,
        color: 'text',
        layout: { 'text-font': FONT_STACKS.bold, 'text-offset': [0, -1.1], 'text-max-angle': 40 },
      },
      PALETTES[options.colorScheme],
    ),
    createLabelLayer(
      {
        kinds: ['sanctuary'],
        color: 'sanctuaryText',
        font: 'italic',
        textSize: { 13: 11, 16: 13 },
      },
      options,
    ),
  ];
}
