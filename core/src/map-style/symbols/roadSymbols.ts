import { matchKinds } from '../expressions';
import type { PaletteColorName } from '../palette';
import type { TileWayKind } from '../tileSchema';
import type { LineSymbol } from './lineSymbol';

const CASING_WIDTH_PX = 0.8;

function createRoadSymbol<Kind extends TileWayKind>(
  kind: Kind,
  color: PaletteColorName,
  widthPx: number,
): LineSymbol<Kind> {
  return {
    id: kind,
    filter: matchKinds(kind),
    strokes: [
      { color: 'roadCasing', widthPx: widthPx + 2 * CASING_WIDTH_PX },
      { color, widthPx },
    ],
  };
}

/** In drawing order. */
export const ROAD_SYMBOLS = [
  createRoadSymbol('serviceRoad', 'street', 2.4),
  createRoadSymbol('street', 'street', 3.6),
  createRoadSymbol('secondaryRoad', 'secondaryRoad', 5.4),
  createRoadSymbol('mainRoad', 'mainRoad', 6.6),
  createRoadSymbol('motorway', 'motorway', 7.4),
];
