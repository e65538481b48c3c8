import { convertLatToTileY, convertTileYToLat } from '@forcella/core/geometry/tiles';
import { clampToRange } from '@forcella/core/math/clampToRange';
import type { Bounds } from '@forcella/core/model/bounds';
import type { LayoutSize } from '../../hooks/useLayoutSize';
import type { MapPadding } from '../../views/mapDescription';

/** The selected rectangle, as the distances of its edges from the map's edges in dp. */
export type Selection = MapPadding;

export const INITIAL_SELECTION: Selection = { top: 64, right: 36, bottom: 48, left: 36 };
const MIN_SELECTION_SIZE_DP = 64;

export const CORNERS = [
  { vertical: 'top', horizontal: 'left' },
  { vertical: 'top', horizontal: 'right' },
  { vertical: 'bottom', horizontal: 'left' },
  { vertical: 'bottom', horizontal: 'right' },
] as const;
export type Corner = (typeof CORNERS)[number];

/** Moves `corner` right by `dx` and down by `dy`, within the map and short of the opposite corner. */
export function moveCorner(
  selection: Selection,
  { vertical, horizontal }: Corner,
  { dx, dy }: { dx: number; dy: number },
  mapSize: LayoutSize,
): Selection {
  const spareWidth = mapSize.width - selection.left - selection.right - MIN_SELECTION_SIZE_DP;
  const spareHeight = mapSize.height - selection.top - selection.bottom - MIN_SELECTION_SIZE_DP;
  return {
    ...selection,
    [horizontal]:
      selection[horizontal] +
      clampToRange(horizontal === 'left' ? dx : -dx, -selection[horizontal], spareWidth),
    [vertical]:
      selection[vertical] +
      clampToRange(vertical === 'top' ? dy : -dy, -selection[vertical], spareHeight),
  };
}

/** `mapBounds` is what a north-up map of `mapSize` shows. */
export function getSelectionBounds(
  selection: Selection,
  mapSize: LayoutSize,
  mapBounds: Bounds,
): Bounds {
  const [west, south, east, north] = mapBounds;
  const lonPerDp = (east - west) / mapSize.width;
  const northY = convertLatToTileY(north, 0);
  const southY = convertLatToTileY(south, 0);
  const yPerDp = (southY - northY) / mapSize.height;
  return [
    west + selection.left * lonPerDp,
    convertTileYToLat(southY - selection.bottom * yPerDp, 0),
    east - selection.right * lonPerDp,
    convertTileYToLat(northY + selection.top * yPerDp, 0),
  ];
}
