import { findMinimum } from '../findMinimum';
import type { PlanePoint } from '../plane';
import {
  getCellCenter,
  getGradient,
  listCellsWithin,
  sampleGrid,
  type SquareGrid,
} from '../terrain/grid';
import { PLACES, type PlaceId, type SamplePlaceKind } from './places';

const PEAK_SEARCH_RADIUS_M = 220;
const LEVEL_GROUND_SEARCH_RADIUS_M = 130;

export interface LocatedPlace {
  kind: SamplePlaceKind;
  point: PlanePoint;
  name?: string;
}

export type Places = Record<PlaceId, LocatedPlace>;

function findSite(elevation: SquareGrid, kind: SamplePlaceKind, center: PlanePoint): PlanePoint {
  const listCandidates = (radiusM: number) =>
    listCellsWithin(elevation, center, radiusM).map((cell) => getCellCenter(elevation, cell));
  if (kind === 'peak') {
    return findMinimum(
      listCandidates(PEAK_SEARCH_RADIUS_M),
      (point) => -sampleGrid(elevation, point),
    );
  }
  if (kind === 'saddle' || kind === 'hut') {
    return findMinimum(
      listCandidates(LEVEL_GROUND_SEARCH_RADIUS_M),
      (point) => getGradient(elevation, point).slope,
    );
  }
  return center;
}

export function locatePlaces(elevation: SquareGrid): Places {
  const entries = Object.entries(PLACES).map(([id, [kind, x, y, name]]): [string, LocatedPlace] => [
    id,
    { kind, name, point: findSite(elevation, kind, { x, y }) },
  ]);
  return Object.fromEntries(entries) as Places;
}
