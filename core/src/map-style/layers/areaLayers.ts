import type { FillLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchKinds } from '../expressions';
import { PALETTES, type Palette } from '../palette';
import { SOURCE_IDS } from '../sources';
import type { ColorScheme } from '../styleVariants';
import { createPatternImage } from '../symbols/patternImages';
import type { AreaKind } from '../tileSchema';

const PATTERN_MIN_ZOOM = 12;

export function createAreaLayers(
  kind: AreaKind,
  colorScheme: ColorScheme,
): FillLayerSpecification[] {
  // The color is opaque, because large areas arrive in pieces whose edges would otherwise show.
  const colorLayer: FillLayerSpecification = {
    id: `${kind}-area`,
    type: 'fill',
    source: SOURCE_IDS.base,
    'source-layer': 'areas',
    filter: matchKinds(kind),
    paint: { 'fill-color': PALETTES[colorScheme].areas[kind] },
  };
  const pattern = createPatternImage(kind, colorScheme);
  if (!pattern) return [colorLayer];
  const patternLayer: FillLayerSpecification = {
    ...colorLayer,
    id: `${kind}-pattern`,
    minzoom: PATTERN_MIN_ZOOM,
    paint: {
      'fill-pattern': pattern.name,
      'fill-antialias': false,
      'fill-opacity': interpolateByZoom({ [PATTERN_MIN_ZOOM]: 0.3, 14: 1 }),
    },
  };
  return [colorLayer, patternLayer];
}

export function createBuildingLayer(palette: Palette): FillLayerSpecification {
  return {
    id: 'buildings',
    type: 'fill',
    source: SOURCE_IDS.base,
    'source-layer': 'buildings',
    paint: {
      'fill-color': palette.building,
      'fill-opacity': interpolateByZoom({ 13: 0.75, 14: 0.8, 16: 0.55 }),
    },
  };
}
