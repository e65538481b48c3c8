import {
  MAX_LEG_DISTANCE_M,
  MAX_REQUEST_DISTANCE_M,
  MAX_SNAP_DISTANCE_M,
  type RoutingError,
  type RouteRequest,
  type RouteResponse,
} from '@forcella/core/api/route';
import { roundPoint } from '@forcella/core/geometry/roundPoint';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { TrackPoint } from '@forcella/core/model/track';
import { findBlockingClosure, isPossiblyBlocked } from '@forcella/core/planner/blockingClosure';
import { DEFAULT_ACTIVITY_BY_PROFILE } from '@forcella/core/model/activity';
import { estimateDurationSec } from '@forcella/core/statistics/duration';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { formatLocalDate } from '@forcella/core/ways/closures';
import { DEFAULT_LIMITS } from '@forcella/core/ways/difficulty';
import { measureGrades } from '@forcella/core/ways/lineGrades';
import { isOffGround } from '@forcella/core/ways/way';
import type { ElevationModel } from '../elevation/elevationModel';
import { HttpError } from '../http/httpError';
import { addElevations } from '../elevation/addElevations';
import type { Leg, Router } from './router';

/** Beyond 85°, the search radius spans every longitude, and the search takes seconds or fails. */
const MAX_LAT = 85;

export interface RoutingDependencies {
  router: Router;
  elevationModel: Pick<ElevationModel, 'getElevations'>;
}

function createRoutingError({ code, ...details }: RoutingError, reason: string): HttpError {
  return new HttpError(422, code, `waypoints[${details.waypointIndex}] ${reason}`, details);
}

function assertWithinLimits({ profile, waypoints }: RouteRequest): void {
  if (Math.abs(waypoints[0].lat) > MAX_LAT) {
    const reason = `must lie within ${MAX_LAT}° of the equator, received ${waypoints[0].lat}`;
    throw createRoutingError({ code: 'noPathNearby', waypointIndex: 0 }, reason);
  }
  let remainingM = MAX_REQUEST_DISTANCE_M;
  for (let waypointIndex = 1; waypointIndex < waypoints.length; waypointIndex++) {
    const distanceM = Math.round(
      getDistanceM(waypoints[waypointIndex - 1], waypoints[waypointIndex]),
    );
    const limitM = Math.min(MAX_LEG_DISTANCE_M[profile], remainingM);
    if (distanceM > limitM) {
      const reason = `must be at most ${limitM} m from the previous waypoint, received ${distanceM} m`;
      throw createRoutingError({ code: 'legTooLong', waypointIndex }, reason);
    }
    remainingM -= distanceM;
  }
}

async function findLeg(router: Router, request: RouteRequest, endIndex: number): Promise<Leg> {
  const { profile, limit = DEFAULT_LIMITS[profile], waypoints } = request;
  const date = request.date ?? formatLocalDate(Date.now());
  const ends = { from: waypoints[endIndex - 1], to: waypoints[endIndex] };
  const legRequest = { ...ends, rules: { profile, limit, date } };
  const result = await router.findLeg(legRequest);
  const leg = result.status === 'found' ? result : null;
  if (leg && (leg.isSameWithoutDate || !isPossiblyBlocked(legRequest, leg))) return leg;

  const undatedLeg = await router.findLeg({ ...ends, rules: { profile, limit, date: null } });
  const closure =
    undatedLeg.status === 'found' ? findBlockingClosure(legRequest, leg, undatedLeg) : undefined;
  if (leg && !closure) return leg;
  if (result.status !== 'noPathNearby') {
    const reason = `cannot be reached from the previous waypoint with profile ${profile}`;
    throw createRoutingError({ code: 'noConnection', waypointIndex: endIndex, closure }, reason);
  }
  const waypointIndex = result.end === 'from' ? endIndex - 1 : endIndex;
  const reason = `has no way for profile ${profile} within ${MAX_SNAP_DISTANCE_M} m`;
  throw createRoutingError({ code: result.status, waypointIndex, closure }, reason);
}

function markOffGround({ line, ways }: Leg) {
  return line.map(({ lat, lon }, index) => ({
    lat,
    lon,
    isOffGround: index > 0 && isOffGround(ways[index - 1]),
  }));
}

/** Answers `POST /route`. Throws a 422 error that names the waypoint that cannot be reached. */
export async function planRoute(
  request: RouteRequest,
  { router, elevationModel }: RoutingDependencies,
): Promise<RouteResponse> {
  assertWithinLimits(request);
  const { profile } = request;
  let track: TrackPoint[] = [];
  const trackIndexes = [0];
  const legs: Leg[] = [];
  for (let endIndex = 1; endIndex < request.waypoints.length; endIndex++) {
    const leg = await findLeg(router, request, endIndex);
    const legTrack = (await addElevations(markOffGround(leg), elevationModel)) ?? leg.line;
    track = track.slice(0, -1).concat(legTrack.map(roundPoint));
    trackIndexes.push(track.length - 1);
    legs.push(leg);
  }

  const { distanceM, ascentM, descentM } = getTrackStatistics(track);
  const isCovered = track.every(({ ele }) => ele !== undefined);
  const roundIfCovered = (value: number) => (isCovered ? Math.round(value) : null);
  return {
    track,
    distanceM: Math.round(distanceM),
    ascentM: roundIfCovered(ascentM),
    descentM: roundIfCovered(descentM),
    durationSec: roundIfCovered(
      estimateDurationSec(DEFAULT_ACTIVITY_BY_PROFILE[profile], distanceM, ascentM),
    ),
    ...measureGrades(
      [legs[0].line[0], ...legs.flatMap(({ line }) => line.slice(1))],
      legs.flatMap(({ ways }) => ways),
      profile,
    ),
    waypoints: trackIndexes.map((trackIndex, index) => ({
      trackIndex,
      snapDistanceM: Math.round(getDistanceM(request.waypoints[index], track[trackIndex])),
    })),
  };
}
