import { getTileRange, listTiles } from '../geometry/tiles';
import type { Bounds } from '../model/bounds';
import type { Coordinate } from '../model/track';
import { CELLS_PER_TILE, convertLatToRow, convertLonToColumn } from '../terrain/grid';
import {
  decodeHeightTile,
  HEIGHT_TILE_BYTES,
  HEIGHT_TILE_ZOOM,
  interpolateHeightM,
  type HeightTile,
} from '../terrain/heightTile';
import { requestTiles, type TileTask } from './tileTask';

const TILE_ROW_COUNT = 2 ** HEIGHT_TILE_ZOOM;

/** The height tiles that were requested so far. One that is out of reach, empty or corrupt is `null`. */
export type GraphHeights = Map<number, HeightTile | null>;

export function* loadHeights(heights: GraphHeights, bounds: Bounds): TileTask<void> {
  const addresses = listTiles(getTileRange(bounds, HEIGHT_TILE_ZOOM)).filter(
    ({ x, y }) => !heights.has(x * TILE_ROW_COUNT + y),
  );
  const contents = yield* requestTiles('heights', addresses);
  addresses.forEach(({ x, y }, index) => {
    const bytes = contents[index];
    heights.set(
      x * TILE_ROW_COUNT + y,
      bytes?.length === HEIGHT_TILE_BYTES ? decodeHeightTile(bytes) : null,
    );
  });
}

/** Returns NaN where the height is unknown. */
export function getHeightM(heights: GraphHeights, coordinate: Coordinate): number {
  const column = convertLonToColumn(coordinate.lon, HEIGHT_TILE_ZOOM);
  const row = convertLatToRow(coordinate.lat, HEIGHT_TILE_ZOOM);
  const x = (column / CELLS_PER_TILE) | 0;
  const y = (row / CELLS_PER_TILE) | 0;
  const tile = heights.get(x * TILE_ROW_COUNT + y);
  return tile
    ? interpolateHeightM(tile, column - x * CELLS_PER_TILE, row - y * CELLS_PER_TILE)
    : NaN;
}
