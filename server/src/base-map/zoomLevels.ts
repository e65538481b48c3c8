import { WORLD_SIZE } from '../database/webMercator';

export const TILE_SIZE_PX = 512;

/**
 * The zooms that have generalized copies of the tables, in descending order. Each copy serves its
 * zoom and those down to the next, so a tile reads a bounded number of rows at any zoom.
 */
export const OVERVIEW_ZOOMS = [10, 8, 6, 4];

export function getTileSize(zoom: number): number {
  return WORLD_SIZE / 2 ** zoom;
}

export function getPixelSize(zoom: number): number {
  return getTileSize(zoom) / TILE_SIZE_PX;
}

/** Returns the table that holds a source layer's features at `zoom`. */
export function getTableName(layerName: string, zoom: number): string {
  const overviewZoom = OVERVIEW_ZOOMS.findLast((candidate) => candidate >= zoom);
  return overviewZoom === undefined ? `map_${layerName}` : `map_${layerName}_z${overviewZoom}`;
}
