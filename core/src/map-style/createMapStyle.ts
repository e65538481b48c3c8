import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { PremiumMap } from '../api/serverInfo';
import { createAreaLayers, createBuildingLayer } from './layers/areaLayers';
import { createGradeLabelLayer, createLineNameLayers } from './layers/lineLabelLayers';
import { createLineLayers, FEATURE_LINES, PATH_LINES, ROAD_LINES } from './layers/lineLayers';
import { createMarkedRouteLayers, createRouteNumberLayer } from './layers/markedRouteLayers';
import { createPointLayers } from './layers/pointLayers';
import {
  createContourLabelLayers,
  createContourLayers,
  createHillshadeLayer,
  createSteepGroundLayers,
} from './layers/reliefLayers';
import {
  createBanLayers,
  createClosureLabelLayer,
  createClosureLayers,
} from './layers/restrictionLayers';
import { createWinterLabelLayers, createWinterLayers } from './layers/winterLayers';
import { GLYPHS_PATH, SPRITE_PATH } from './mapAssets';
import { OVERLAY_SLOTS } from './overlaySlots';
import { type Palette, PALETTES } from './palette';
import { createBaseSources, createPremiumSource } from './sources';
import type { ColorScheme, FreeMapId, LabelOptions } from './styleVariants';
import {
  BORDER_SYMBOLS,
  CLIFF_SYMBOLS,
  LIFT_SYMBOLS,
  RAILWAY_SYMBOLS,
  SHORE_SYMBOLS,
  WATERWAY_SYMBOLS,
} from './symbols/featureLineSymbols';
import {
  createGradedWaySymbols,
  createUngradedSymbols,
  GRADE_SYMBOLS,
} from './symbols/pathSymbols';
import { ROAD_SYMBOLS } from './symbols/roadSymbols';
import { LAND_COVER_KINDS } from './tileSchema';

export type BaseMap = FreeMapId | PremiumMap;

interface MapStyleOptions extends LabelOptions {
  /** Without a trailing slash. */
  serverUrl: string;
  baseMap: BaseMap;
  /** Part of a premium map's source id: MapLibre requests refused tiles again only for a new source. */
  authorizationCount?: number;
  isWinterShown?: boolean;
}

/** A premium map has no dark variant, so the dark scheme draws it at 75% brightness. */
const PREMIUM_BRIGHTNESS: Record<ColorScheme, number> = { light: 1, dark: 0.75 };

function createSlotLayer(id: string): LayerSpecification {
  return { id, type: 'background', layout: { visibility: 'none' } };
}

/** Returns the layers under the slope and shadow overlays. */
function createGroundLayers({ colorScheme, units }: LabelOptions): LayerSpecification[] {
  const palette = PALETTES[colorScheme];
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    ...LAND_COVER_KINDS.flatMap((kind) => createAreaLayers(kind, colorScheme)),
    createHillshadeLayer(palette),
    ...createSteepGroundLayers(palette),
    ...createContourLayers(palette, units),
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

function createFeatureLayers(mapId: FreeMapId, palette: Palette): LayerSpecification[] {
  const waySymbols = [...createUngradedSymbols(mapId), ...createGradedWaySymbols(mapId)];
  return [
    createBuildingLayer(palette),
    ...createMarkedRouteLayers(mapId, palette),
    ...createClosureLayers(mapId, palette),
    ...createLineLayers(waySymbols, PATH_LINES, palette),
    ...createLineLayers(ROAD_SYMBOLS, ROAD_LINES, palette),
    ...createLineLayers(RAILWAY_SYMBOLS, FEATURE_LINES, palette),
    ...createLineLayers(GRADE_SYMBOLS[mapId], PATH_LINES, palette),
    ...createLineLayers(LIFT_SYMBOLS, FEATURE_LINES, palette),
  ];
}

/** A later layer wins where two labels collide, so names follow the repeated marks. */
function createLabelLayers(mapId: FreeMapId, options: MapStyleOptions): LayerSpecification[] {
  const { colorScheme, units, isWinterShown } = options;
  const palette = PALETTES[colorScheme];
  return [
    ...createContourLabelLayers(palette, units),
    ...createBanLayers(mapId, colorScheme),
    createGradeLabelLayer(mapId, palette),
    createRouteNumberLayer(mapId, colorScheme),
    ...createLineNameLayers(palette),
    ...(isWinterShown ? createWinterLabelLayers(options) : []),
    createClosureLabelLayer(mapId, colorScheme),
    ...createPointLayers(mapId, options),
  ];
}

function getPremiumSourceId({ id }: PremiumMap, { authorizationCount }: MapStyleOptions): string {
  return [id, authorizationCount].filter(Boolean).join('-');
}

/** Returns the layers between the ground and the offline mask. */
function createUpperLayers(options: MapStyleOptions): LayerSpecification[] {
  const { baseMap, colorScheme, isWinterShown } = options;
  const palette = PALETTES[colorScheme];
  const mapId = typeof baseMap === 'string' ? baseMap : 'hiking';
  const features = createFeatureLayers(mapId, palette);
  const labels = createLabelLayers(mapId, options);
  const winter = isWinterShown ? createWinterLayers(palette) : [];
  const terrainSlot = createSlotLayer(OVERLAY_SLOTS.terrain);
  const lineSlot = createSlotLayer(OVERLAY_SLOTS.lines);
  if (typeof baseMap === 'string')
    return [terrainSlot, ...features, ...winter, lineSlot, ...labels];

  const paint = { 'raster-brightness-max': PREMIUM_BRIGHTNESS[colorScheme] };
  const source = getPremiumSourceId(baseMap, options);
  const premium = { id: 'premium-map', type: 'raster', source, paint } as const;
  return [...features, ...labels, premium, terrainSlot, ...winter, lineSlot];
}

/**
 * Returns a style that both MapLibre Native and MapLibre GL JS draw. A premium map lies on top of
 * the hiking map, which shows beyond its coverage and its zooms.
 */
export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const { serverUrl, baseMap } = options;
  const { mask, linesOverMask, points, position } = OVERLAY_SLOTS;
  const sources = createBaseSources(serverUrl);
  if (typeof baseMap !== 'string')
    sources[getPremiumSourceId(baseMap, options)] = createPremiumSource(serverUrl, baseMap);
  return {
    version: 8,
    glyphs: `${serverUrl}${GLYPHS_PATH}`,
    sprite: `${serverUrl}${SPRITE_PATH}`,
    sources,
    layers: [
      ...createGroundLayers(options),
      ...createUpperLayers(options),
      ...[mask, linesOverMask, points, position].map(createSlotLayer),
    ],
  };
}
