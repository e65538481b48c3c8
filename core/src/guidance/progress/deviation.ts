import { getBearingDeg, getDistanceM } from '../../geometry/sphere';
import type { Fix } from '../../model/fix';
import type { Coordinate } from '../../model/track';
import { findNearestPoint, type Projection } from '../route-index/projection';
import type { RouteGap, RouteIndex } from '../route-index/routeIndex';
import { MAX_ERROR_PER_ACCURACY } from './fixFilter';
import type { ProgressState } from './progressState';

const OFF_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_DURATION_MS = 10_000;
/** Leaving the line within this distance along the route from a gap means crossing that gap. */
const GAP_RADIUS_M = 50;
/** A user who is this many gap widths from the far side is not on the way there. */
const MAX_GAP_DETOUR_FACTOR = 2;

/** Returns the next value of `ProgressState.deviationDurationMs`. */
export function getDeviationDurationMs(
  previousMs: number | null,
  intervalMs: number,
  passes: Projection[],
): number | null {
  if (passes.some(({ offsetM }) => offsetM <= OFF_ROUTE_DISTANCE_M)) return null;
  return previousMs === null ? 0 : previousMs + intervalMs;
}

function findCurrentGap({ track, gaps }: RouteIndex, state: ProgressState): RouteGap | undefined {
  const { status, candidates, distanceAlongM, snappedPosition } = state;
  if (status === 'offRoute' || candidates.length === 0) return undefined;
  const isCrossed = ({ pointIndex }: RouteGap) =>
    snappedPosition !== null && getDistanceM(snappedPosition, track[pointIndex]) <= GAP_RADIUS_M;
  return gaps.find(
    (gap) => Math.abs(gap.distanceAlongM - distanceAlongM) <= GAP_RADIUS_M && !isCrossed(gap),
  );
}

/** Expects the user on the far side of `gap`, although crossing it adds no distance. */
function enterGap(
  state: ProgressState,
  { distanceAlongM }: RouteGap,
  matchedPosition: Coordinate,
): ProgressState {
  const farSide = { ...state.candidates[0], distanceAlongM, matchedPosition };
  const candidates = [farSide, ...state.candidates];
  return { ...state, status: 'approaching', snappedPosition: null, candidates };
}

/** Takes the user off the route when it is time, and points the way to it while they are away. */
export function updateDeviation(
  routeIndex: RouteIndex,
  previous: ProgressState,
  fix: Fix,
): ProgressState {
  const isFollowing = previous.snappedPosition !== null;
  if (isFollowing && (previous.deviationDurationMs ?? 0) < OFF_ROUTE_DURATION_MS) return previous;

  const gap = findCurrentGap(routeIndex, previous);
  const { lat, lon } = gap ? routeIndex.track[gap.pointIndex] : findNearestPoint(routeIndex, fix);
  const target = { lat, lon };
  const distanceM = getDistanceM(fix, target);
  const directionToRoute = { target, distanceM, bearingDeg: getBearingDeg(fix, target) };
  const state = { ...previous, directionToRoute };
  if (isFollowing && distanceM <= fix.accuracyM * MAX_ERROR_PER_ACCURACY) return previous;
  if (gap && distanceM <= gap.widthM * MAX_GAP_DETOUR_FACTOR + OFF_ROUTE_DISTANCE_M) {
    return isFollowing ? enterGap(state, gap, target) : state;
  }
  const hasJoined = state.candidates.length > 0;
  return hasJoined ? { ...state, status: 'offRoute', snappedPosition: null } : state;
}
