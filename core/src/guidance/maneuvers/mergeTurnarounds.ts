import { getDistanceM } from '../../geometry/sphere';
import { locateValue } from '../../math/locateValue';
import type { RoutePoint } from '../../route-index/routeIndex';
import { findCrossing } from './bends';
import type { Maneuver } from './maneuver';

/** Consecutive turnarounds within 50 m of each other happen at one spot. */
const MAX_GROUP_RADIUS_M = 50;
/** Where the route enters and leaves a circle of this radius tells whether it returns. */
const COURSE_RADIUS_M = 70;

function belongsToGroup(maneuver: Maneuver, [first]: Maneuver[]): boolean {
  return (
    first.type === 'turnaround' &&
    maneuver.type === 'turnaround' &&
    getDistanceM(first.coordinate, maneuver.coordinate) <= MAX_GROUP_RADIUS_M
  );
}

function mergeGroup(group: Maneuver[], samples: RoutePoint[], distancesM: number[]): Maneuver[] {
  const [{ coordinate: center, distanceAlongM }] = group;
  const { fromIndex } = locateValue(distancesM, distanceAlongM);
  const { toIndex } = locateValue(distancesM, group[group.length - 1].distanceAlongM);
  const entry = findCrossing(samples, fromIndex, -1, center, COURSE_RADIUS_M);
  const exit = findCrossing(samples, toIndex, 1, center, COURSE_RADIUS_M);
  if (!entry || !exit) return group.slice(0, group.length % 2);
  if (getDistanceM(entry, exit) > COURSE_RADIUS_M) return [];
  const getDepthM = ({ coordinate }: Maneuver) => getDistanceM(entry, coordinate);
  return [
    group.reduce((deepest, other) => (getDepthM(other) > getDepthM(deepest) ? other : deepest)),
  ];
}

/**
 * A recording can reverse several times at one spot. Such turnarounds become one if the route then
 * returns, and none if it leads on. `maneuvers` are in route order.
 */
export function mergeTurnarounds(maneuvers: Maneuver[], samples: RoutePoint[]): Maneuver[] {
  const groups: Maneuver[][] = [];
  for (const maneuver of maneuvers) {
    const group = groups.at(-1);
    if (group && belongsToGroup(maneuver, group)) group.push(maneuver);
    else groups.push([maneuver]);
  }
  const distancesM = samples.map(({ distanceAlongM }) => distanceAlongM);
  return groups.flatMap((group) =>
    group.length > 1 ? mergeGroup(group, samples, distancesM) : group,
  );
}
