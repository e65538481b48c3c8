import { getPremiumTileSet, type PremiumMap } from '../api/serverInfo';
import { TILE_SETS, type TileSet } from '../api/tileSets';
import { getTileRange, type TileRange } from '../geometry/tiles';
import type { ExtraLayerId } from '../map-style/offlineStyle';
import type { Bounds } from '../model/bounds';
import { getShadowCastingRange } from '../terrain/shadow';

export const MIN_REGION_ZOOM = 8;
export const MAX_REGION_ZOOM = 16;

/** What the user chose to download. Every region holds both free maps. */
export interface RegionDefinition {
  bounds: Bounds;
  layerIds: ExtraLayerId[];
  maxZoom: number;
}

interface TileSetRanges {
  tileSet: TileSet;
  /** One range per zoom, highest zoom first. */
  ranges: TileRange[];
}

/** Returns the tiles for guidance, profiles, shadows and the search, which no map style holds. */
export function getDataTileRanges(bounds: Bounds) {
  return [
    { kind: 'junctions', range: getTileRange(bounds, TILE_SETS.junctions.maxZoom) },
    { kind: 'heights', range: getShadowCastingRange(bounds) },
    { kind: 'places', range: getTileRange(bounds, TILE_SETS.places.maxZoom) },
  ] as const;
}

/** Returns the tiles of the region's offline pack. */
export function getMapTileRanges(
  { bounds, layerIds, maxZoom }: RegionDefinition,
  premiumMaps: readonly PremiumMap[],
): TileSetRanges[] {
  const mapTileSets: TileSet[] = [
    TILE_SETS.base,
    TILE_SETS.contours,
    TILE_SETS.elevation,
    ...(layerIds.includes('slope') ? [TILE_SETS.slope] : []),
    ...premiumMaps.filter(({ id }) => layerIds.includes(id)).map(getPremiumTileSet),
  ];
  return mapTileSets.map((tileSet) => {
    const ranges: TileRange[] = [];
    const minZoom = Math.max(MIN_REGION_ZOOM, tileSet.minZoom);
    for (let zoom = Math.min(maxZoom, tileSet.maxZoom); zoom >= minZoom; zoom--) {
      ranges.push(getTileRange(bounds, zoom));
    }
    return { tileSet, ranges };
  });
}

/** Returns every tile of the region: the map's and the data tiles. */
export function getRegionTileRanges(
  definition: RegionDefinition,
  premiumMaps: readonly PremiumMap[],
): TileSetRanges[] {
  const dataRanges = getDataTileRanges(definition.bounds).map(({ kind, range }) => ({
    tileSet: TILE_SETS[kind],
    ranges: [range],
  }));
  return [...getMapTileRanges(definition, premiumMaps), ...dataRanges];
}
