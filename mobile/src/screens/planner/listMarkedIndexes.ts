import { getDistanceM } from '@forcella/core/geometry/sphere';
import { isLoop, type Plan } from '@forcella/core/planner/plan';
import { getCellSizeM } from '@forcella/core/terrain/grid';
import type { MapViewport } from '../../views/mapDescription';

/** Each marker is a native view. */
const MAX_MARKER_COUNT = 30;
/** A closer marker would cover the start's number, and MapLibre Native cannot order markers. */
const MIN_START_CLEARANCE_DP = 20;
const DEFAULT_ZOOM = 13;

export type MarkerViewport = Pick<MapViewport, 'center' | 'zoom'>;

/** Returns the points that get a marker. Those far from the map's centre or over the start stay dots. */
export function listMarkedIndexes(
  plan: Plan,
  selectedPointIndex: number | null,
  viewport: MarkerViewport | null,
): number[] {
  if (plan.points.length === 0) return [];
  // A loop's end lies on its start, whose marker moves both.
  const points = isLoop(plan) ? plan.points.slice(0, -1) : plan.points;
  const { center, zoom } = viewport ?? { center: points[0], zoom: DEFAULT_ZOOM };
  const focus = selectedPointIndex === null ? center : plan.points[selectedPointIndex];
  // A map tile is 512 dp wide, which is the cell count of the next zoom's grid.
  const clearanceM = MIN_START_CLEARANCE_DP * getCellSizeM(points[0].lat, zoom + 1);
  const coversStart = (index: number) =>
    index > 0 &&
    index !== selectedPointIndex &&
    getDistanceM(points[0], points[index]) < clearanceM;
  return points
    .map((point, index) => ({ index, distanceM: getDistanceM(point, focus) }))
    .filter(({ index }) => !coversStart(index))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_MARKER_COUNT)
    .map(({ index }) => index)
    .sort((first, second) => first - second);
}
