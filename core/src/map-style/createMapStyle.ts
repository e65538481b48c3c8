import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { PremiumMap } from '../api/serverInfo';
import type { Language } from '../model/language';
import { createAreaLayers, createBuildingLayer } from './layers/areaLayers';
import { createBanLayers, createLineLabelLayers } from './layers/lineLabelLayers';
import { createLineLayers, FEATURE_LINES, PATH_LINES, ROAD_LINES } from './layers/lineLayers';
import { createMarkedRouteLayers, createRouteNumberLayer } from './layers/markedRouteLayers';
import { createPointLayers } from './layers/pointLayers';
import {
  createContourLabelLayer,
  createContourLayer,
  createHillshadeLayer,
} from './layers/reliefLayers';
import { GLYPHS_PATH, SPRITE_PATH } from './mapAssets';
import { OVERLAY_SLOTS } from './overlaySlots';
import { PALETTES } from './palette';
import { createBaseSources, createPremiumSource } from './sources';
import type { ColorScheme, FreeMapId } from './styleVariants';
import {
  BORDER_SYMBOLS,
  CLIFF_SYMBOLS,
  LIFT_SYMBOLS,
  RAILWAY_SYMBOLS,
  SHORE_SYMBOLS,
  WATERWAY_SYMBOLS,
} from './symbols/featureLineSymbols';
import { createUngradedSymbols, GRADE_SYMBOLS } from './symbols/pathSymbols';
import { ROAD_SYMBOLS } from './symbols/roadSymbols';
import { LAND_COVER_KINDS } from './tileSchema';

export type BaseMap = FreeMapId | PremiumMap;

interface MapStyleOptions {
  /** Without a trailing slash. */
  serverUrl: string;
  baseMap: BaseMap;
  /** Part of a premium map's source id: MapLibre requests refused tiles again only for a new source. */
  authorizationCount?: number;
  colorScheme: ColorScheme;
  language: Language;
}

/** A premium map has no dark edition, so it is dimmed. */
const PREMIUM_BRIGHTNESS: Record<ColorScheme, number> = { light: 1, dark: 0.75 };

function createSlotLayer(id: string): LayerSpecification {
  return { id, type: 'background', layout: { visibility: 'none' } };
}

/** Returns the layers under the slope and shadow overlays. */
function createGroundLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const palette = PALETTES[colorScheme];
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    ...LAND_COVER_KINDS.flatMap((kind) => createAreaLayers(kind, colorScheme)),
    createHillshadeLayer(palette),
    createContourLayer(palette),
    // Water covers the inner half of its shore line, and all of it where two water areas meet.
    ...createLineLayers(
      [...CLIFF_SYMBOLS, ...WATERWAY_SYMBOLS, ...SHORE_SYMBOLS],
      FEATURE_LINES,
      palette,
    ),
    ...createAreaLayers('water', colorScheme),
    // The sea covers maritime borders.
    ...createLineLayers(BORDER_SYMBOLS, FEATURE_LINES, palette),
    ...createAreaLayers('sea', colorScheme),
  ];
}

function createFeatureLayers(
  mapId: FreeMapId,
  { colorScheme, language }: MapStyleOptions,
): LayerSpecification[] {
  const palette = PALETTES[colorScheme];
  return [
    createBuildingLayer(palette),
    ...createMarkedRouteLayers(mapId, palette),
    ...createLineLayers(createUngradedSymbols(mapId), PATH_LINES, palette),
    ...createLineLayers(ROAD_SYMBOLS, ROAD_LINES, palette),
    ...createLineLayers(RAILWAY_SYMBOLS, FEATURE_LINES, palette),
    ...createLineLayers(GRADE_SYMBOLS[mapId], PATH_LINES, palette),
    ...createLineLayers(LIFT_SYMBOLS, FEATURE_LINES, palette),
    createContourLabelLayer(palette),
    ...createBanLayers(mapId, colorScheme),
    ...createLineLabelLayers(mapId, palette),
    createRouteNumberLayer(mapId, colorScheme),
    ...createPointLayers(colorScheme, language),
  ];
}

/**
 * Returns a style that both MapLibre Native and MapLibre GL JS draw. A premium map lies on top of
 * the hiking map, which shows beyond its coverage and its zooms.
 */
export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const { serverUrl, baseMap, colorScheme } = options;
  const { terrain: terrainSlot, ...upperSlots } = OVERLAY_SLOTS;
  const sources = createBaseSources(serverUrl);
  const layers = createGroundLayers(colorScheme);
  if (typeof baseMap === 'string') {
    layers.push(createSlotLayer(terrainSlot), ...createFeatureLayers(baseMap, options));
  } else {
    const sourceId = [baseMap.id, options.authorizationCount].filter(Boolean).join('-');
    sources[sourceId] = createPremiumSource(serverUrl, baseMap);
    const paint = { 'raster-brightness-max': PREMIUM_BRIGHTNESS[colorScheme] };
    layers.push(
      ...createFeatureLayers('hiking', options),
      { id: 'premium-map', type: 'raster', source: sourceId, paint },
      createSlotLayer(terrainSlot),
    );
  }
  return {
    version: 8,
    glyphs: `${serverUrl}${GLYPHS_PATH}`,
    sprite: `${serverUrl}${SPRITE_PATH}`,
    sources,
    layers: [...layers, ...Object.values(upperSlots).map(createSlotLayer)],
  };
}
