import { PREMIUM_MAP_IDS } from '../api/serverInfo';

/** The raster tile sets that an offline pack can hold in addition to the free maps. */
export const EXTRA_LAYER_IDS = ['slope', ...PREMIUM_MAP_IDS] as const;
export type ExtraLayerId = (typeof EXTRA_LAYER_IDS)[number];

/**
 * Returns the style URL for an offline pack. Both free maps in both color schemes use the same
 * tiles, glyphs and sprite, so every pack holds all of them.
 */
export function getOfflineStyleUrl(serverUrl: string, layerIds: readonly ExtraLayerId[]): string {
  const query = `layers=${layerIds.join(',')}&serverUrl=${encodeURIComponent(serverUrl)}`;
  return `${serverUrl}/styles/hiking.json?${query}`;
}
