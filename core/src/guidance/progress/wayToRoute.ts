import { getBearingDeg, getDistanceM } from '../../geometry/sphere';
import type { Fix } from '../../model/fix';
import type { Coordinate } from '../../model/track';
import { findNearestPoint } from '../../route-index/projection';
import { getElevationMAt, type RouteIndex, type RoutePoint } from '../../route-index/routeIndex';
import { getSkipNats } from './costs';
import { PARAMETERS } from './parameters';

/**
 * How a user who is away from the route gets to it. The statistics, voice and map all read this.
 */
export interface WayToRoute {
  /** Where the user goes on along the route. */
  target: RoutePoint;
  distanceM: number;
  bearingDeg: number;
  /** Negative downhill, and 0 where a height is unknown. */
  riseM: number;
  /** The segment that holds `target`, if that is the route's nearest point. */
  segmentIndex?: number;
}

export function createStraightWay(
  routeIndex: RouteIndex,
  fix: Fix,
  { lat, lon, distanceAlongM, segmentIndex }: RoutePoint & { segmentIndex?: number },
): WayToRoute {
  const target = { lat, lon, distanceAlongM };
  const elevationM = getElevationMAt(routeIndex, distanceAlongM);
  return {
    target,
    distanceM: getDistanceM(fix, target),
    bearingDeg: getBearingDeg(fix, target),
    riseM: elevationM === null || fix.altitudeM === null ? 0 : elevationM - fix.altitudeM,
    segmentIndex,
  };
}

/** Where several parts of the route are about equally near, leads to the one that follows `leftAtM`. */
export function findShortestWay(routeIndex: RouteIndex, fix: Fix, leftAtM: number): WayToRoute {
  const getPenaltyM = (toM: number) => PARAMETERS.detourMPerNat * getSkipNats(leftAtM, toM, 0);
  return createStraightWay(routeIndex, fix, findNearestPoint(routeIndex, fix, getPenaltyM));
}

/** Returns the way across the gap of the track at whose near side the user left the line, if any. */
export function findWayAcrossGap(
  routeIndex: RouteIndex,
  fix: Fix,
  leftAtM: number,
  leftAtPosition: Coordinate,
): WayToRoute | null {
  const { track, gaps } = routeIndex;
  const { offRouteDistanceM, proximityM } = PARAMETERS;
  const gap = gaps.find(({ distanceAlongM, pointIndex, widthM }) => {
    if (Math.abs(distanceAlongM - leftAtM) > offRouteDistanceM) return false;
    const farSide = track[pointIndex];
    const isCrossed =
      leftAtM > distanceAlongM || getDistanceM(leftAtPosition, farSide) <= proximityM;
    // A user who is more than twice the gap's width from its far side is not on the way there.
    return !isCrossed && getDistanceM(fix, farSide) <= 2 * widthM + offRouteDistanceM;
  });
  if (!gap) return null;
  return createStraightWay(routeIndex, fix, {
    ...track[gap.pointIndex],
    distanceAlongM: gap.distanceAlongM,
  });
}
