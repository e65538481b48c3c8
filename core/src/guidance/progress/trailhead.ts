import { getDistanceM } from '../../geometry/sphere';
import { findMinimum } from '../../math/findMinimum';
import { findPasses } from '../../route-index/projection';
import type { RouteIndex } from '../../route-index/routeIndex';
import { isTwoWayAt } from './overlap';
import { PARAMETERS } from './parameters';
import type { Entry } from './prior';

/** The first and the last stretch of a round trip, as distances along it. */
export interface TrailheadStretches {
  firstStretchEndM: number;
  lastStretchStartM: number;
  /** Where the route is back at its start. A recording that was begun late goes on from there. */
  returnM: number;
  /** Whether both stretches lead to one path, so that neither is a wrong arm. */
  hasStem: boolean;
}

/** Returns `null` for a route that is no round trip. */
export function findTrailhead(routeIndex: RouteIndex): TrailheadStretches | null {
  const { track, totalDistanceM } = routeIndex;
  const maxLengthM = totalDistanceM * PARAMETERS.maxTrailheadFraction;
  const radiusM = Math.min(PARAMETERS.trailheadRadiusM, maxLengthM);
  const latePasses = findPasses(routeIndex, track[0], radiusM).filter(
    ({ distanceAlongM }) => distanceAlongM > totalDistanceM - maxLengthM,
  );
  // Of several passes at the start, the last one counts.
  const pass = findMinimum(latePasses.reverse(), ({ offsetM }) =>
    Math.max(offsetM, PARAMETERS.proximityM),
  );
  if (!pass) return null;
  const endOffsetM = getDistanceM(track[0], track[track.length - 1]);
  const isPastStart = endOffsetM - pass.offsetM > PARAMETERS.offRouteDistanceM;
  const returnM = isPastStart ? pass.distanceAlongM : totalDistanceM;
  const lastStretchStartM = pass.distanceAlongM - radiusM;
  const hasStem =
    isTwoWayAt(routeIndex, lastStretchStartM) &&
    isTwoWayAt(routeIndex, lastStretchStartM - PARAMETERS.commitmentM);
  return { firstStretchEndM: radiusM, lastStretchStartM, returnM, hasStem };
}

/** People begin a round trip on either arm, and another route at its start or at a separate end. */
export function listEntries(routeIndex: RouteIndex, trailhead: TrailheadStretches | null): Entry[] {
  const start: Entry = { distanceAlongM: 0, direction: 1 };
  if (trailhead) return [start, { distanceAlongM: trailhead.returnM, direction: -1 }];
  const { track, totalDistanceM } = routeIndex;
  const [firstPass] = findPasses(routeIndex, track[track.length - 1], PARAMETERS.searchRadiusM);
  const end: Entry = { distanceAlongM: totalDistanceM, direction: 1 };
  return firstPass.distanceAlongM > totalDistanceM / 2 ? [start, end] : [start];
}

/** Returns from where on a user is expected who goes on after an arrival at `finishM`. */
export function getRestartM(trailhead: TrailheadStretches | null, finishM: number): number {
  return trailhead ? 0 : finishM;
}

export function isOnLastStretch(
  trailhead: TrailheadStretches | null,
  distanceAlongM: number,
): boolean {
  return trailhead !== null && distanceAlongM >= trailhead.lastStretchStartM;
}

export function isAtTrailhead(trailhead: TrailheadStretches, distanceAlongM: number): boolean {
  return distanceAlongM <= trailhead.firstStretchEndM || isOnLastStretch(trailhead, distanceAlongM);
}
