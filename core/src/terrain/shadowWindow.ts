import type { TileAddress } from '../geometry/tiles';
import { CELLS_PER_TILE, expandWindow, getPixelWindow, type GridWindow } from './grid';

/** Returns the samples of a tile, with a margin of one cell. */
export function getShadowWindow(address: TileAddress): GridWindow {
  return expandWindow(getPixelWindow(address, CELLS_PER_TILE), 1);
}
