import { getDistanceM } from '@forcella/core/geometry/sphere';
import { isLoop, type Plan } from '@forcella/core/planner/plan';
import { getMetersPerDp } from '../../map/getMetersPerDp';
import type { MapViewport } from '../../views/mapDescription';

/** Each marker is a native view, so at most 30 are mounted. */
const MAX_MARKER_COUNT = 30;
/**
 * A marker within 20 dp would cover the start's number, and MapLibre Native cannot order markers.
 */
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
  const clearanceM = MIN_START_CLEARANCE_DP * getMetersPerDp(points[0].lat, zoom);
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
