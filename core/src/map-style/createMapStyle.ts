import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { PremiumMap } from '../api/serverInfo';
import type { Language } from '../model/language';
import { GLYPHS_PATH, SPRITE_PATH } from './mapAssets';
import { OVERLAY_SLOTS } from './overlaySlots';
import { createBaseSources, SOURCE_IDS } from './sources';
import type { ColorScheme, FreeMapId } from './styleVariants';

export type BaseMap = FreeMapId | PremiumMap;

export interface MapStyleOptions {
  /** Without a trailing slash. */
  serverUrl: string;
  baseMap: BaseMap;
  colorScheme: ColorScheme;
  language: Language;
}

function createSlotLayer(id: string): LayerSpecification {
  return { id, type: 'background', layout: { visibility: 'none' } };
}

export function createMapStyle({ serverUrl, colorScheme }: MapStyleOptions): StyleSpecification {
  const landColor = colorScheme === 'dark' ? '#1F2528' : '#F7F6EE';
  return {
    version: 8,
    glyphs: `${serverUrl}${GLYPHS_PATH}`,
    sprite: `${serverUrl}${SPRITE_PATH}`,
    sources: createBaseSources(serverUrl),
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': landColor } },
      { id: 'hillshade', type: 'hillshade', source: SOURCE_IDS.elevation },
      ...Object.values(OVERLAY_SLOTS).map(createSlotLayer),
    ],
  };
}
