import type {
  RasterSourceSpecification,
  SourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { getPremiumTileSet, type PremiumMap } from '../api/serverInfo';
import { RASTER_TILE_SIZE_PX, TILE_SETS, type TileSet } from '../api/tileSets';

export const OSM_ATTRIBUTION = '© OpenStreetMap contributors';

export const SOURCE_IDS = { base: 'base', contours: 'contours', elevation: 'elevation' } as const;

function describeTiles(serverUrl: string, { path, minZoom, maxZoom }: TileSet) {
  return { tiles: [`${serverUrl}${path}`], minzoom: minZoom, maxzoom: maxZoom };
}

export function createRasterSource(serverUrl: string, tileSet: TileSet) {
  return {
    type: 'raster' as const,
    tileSize: RASTER_TILE_SIZE_PX,
    ...describeTiles(serverUrl, tileSet),
  };
}

export function createPremiumSource(serverUrl: string, map: PremiumMap): RasterSourceSpecification {
  return { ...createRasterSource(serverUrl, getPremiumTileSet(map)), bounds: map.bounds };
}

export function createBaseSources(serverUrl: string): Record<string, SourceSpecification> {
  return {
    [SOURCE_IDS.base]: {
      type: 'vector',
      attribution: OSM_ATTRIBUTION,
      ...describeTiles(serverUrl, TILE_SETS.base),
    },
    [SOURCE_IDS.contours]: { type: 'vector', ...describeTiles(serverUrl, TILE_SETS.contours) },
    [SOURCE_IDS.elevation]: {
      type: 'raster-dem',
      encoding: 'terrarium',
      tileSize: RASTER_TILE_SIZE_PX,
      ...describeTiles(serverUrl, TILE_SETS.elevation),
    },
  };
}
