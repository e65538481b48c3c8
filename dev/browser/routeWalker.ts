import type { Track, TrackPoint } from '@forcella/core/model/track';
import { findNearestPoint } from '@forcella/core/route-index/projection';
import { createRouteIndex } from '@forcella/core/route-index/routeIndex';
import { sliceRoute } from '@forcella/core/route-index/sliceRoute';
import { getTrackPointAt, offsetTrackPoint } from '../simulation/routePoints';
import type { Phone } from './phoneDriver';

const DETOUR_DISTANCE_M = 100;
const DETOUR_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** Moves a simulated phone along `track`, from its start. */
export function createRouteWalker(phone: Phone, track: Track) {
  const routeIndex = createRouteIndex(track);
  let positionM = 0;
  const getPointAt = (distanceAlongM: number) => getTrackPointAt(routeIndex, distanceAlongM);

  /** Returns the straight line from the current position that leads furthest from the route. */
  function createDetour(): TrackPoint[] {
    const start = getPointAt(positionM);
    const ends = DETOUR_BEARINGS_DEG.map((bearingDeg) =>
      offsetTrackPoint(start, bearingDeg, DETOUR_DISTANCE_M),
    );
    const getOffsetM = (point: TrackPoint) => findNearestPoint(routeIndex, point).offsetM;
    ends.sort((first, second) => getOffsetM(second) - getOffsetM(first));
    return [start, ends[0]];
  }

  /** Walks forwards or backwards along the route. */
  function walkTo(targetM: number): Promise<void> {
    const line = sliceRoute(routeIndex, Math.min(positionM, targetM), Math.max(positionM, targetM));
    if (targetM < positionM) line.reverse();
    const path = [getPointAt(positionM), ...line.slice(1, -1), getPointAt(targetM)];
    positionM = targetM;
    return phone.walkPath(path);
  }

  return {
    walkTo,
    walkToEnd: () => walkTo(routeIndex.totalDistanceM),
    leaveRoute: () => phone.walkPath(createDetour()),
    returnToRoute: () => phone.walkPath(createDetour().reverse()),
  };
}
