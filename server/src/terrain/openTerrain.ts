import type { ElevationIndex } from '../elevation/elevationIndex';
import type { ElevationModel } from '../elevation/elevationModel';
import { createGeoTiffElevationModel } from '../elevation/geoTiffElevationModel';
import type { TileCache } from '../tiles/tileCache';
import { type TileSource, type TileSources, VECTOR_TILE_CONTENT_TYPE } from '../tiles/tileSource';
import { renderSeaLevelTile } from './elevationTile';
import { createRenderPool } from './renderPool';
import type { TerrainOverlays } from './terrainRouter';
import type { TerrainLayer } from './tileRenderer';

const CONTENT_TYPES: Record<TerrainLayer['name'], string> = {
  contours: VECTOR_TILE_CONTENT_TYPE,
  elevation: 'image/png',
  heights: 'application/octet-stream',
  shadow: 'image/png',
  slope: 'image/png',
};

/** Everything that the server derives from elevation data. */
export interface Terrain {
  elevationModel: ElevationModel;
  tileSources: Required<Pick<TileSources, 'contours' | 'elevation' | 'heights'>>;
  overlays: TerrainOverlays;
  close: () => Promise<void>;
}

/** MapLibre GL JS drops an elevation tile whose neighbour is empty, as their sizes differ. */
function fillWithSeaLevel(source: TileSource): TileSource {
  const seaLevelTile = renderSeaLevelTile();
  return {
    ...source,
    getTile: async (...request) => (await source.getTile(...request)) ?? seaLevelTile,
  };
}

export function openTerrain(index: ElevationIndex, tileCache: TileCache): Terrain {
  const { renderTile, close } = createRenderPool(index);

  function createSource(layer: TerrainLayer): TileSource {
    const source: TileSource = {
      contentType: CONTENT_TYPES[layer.name],
      getTile: (address, requester) => renderTile({ layer, address }, requester),
    };
    return layer.name === 'shadow'
      ? tileCache.cacheInMemory(`shadow/${layer.timestampMs}`, source)
      : tileCache.cacheOnDisk(layer.name, source);
  }

  return {
    elevationModel: createGeoTiffElevationModel(index),
    tileSources: {
      contours: createSource({ name: 'contours' }),
      elevation: fillWithSeaLevel(createSource({ name: 'elevation' })),
      heights: createSource({ name: 'heights' }),
    },
    overlays: {
      slope: createSource({ name: 'slope' }),
      getShadowSource: (timestampMs) => createSource({ name: 'shadow', timestampMs }),
    },
    close,
  };
}
