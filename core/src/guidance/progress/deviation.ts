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

/** Returns the next value of `ProgressState.deviationDurationMs`. */
export function getDeviationDurationMs(
  previousMs: number | null,
  intervalMs: number,
  passes: Projection[],
): number | null {
  if (passes.some(({ offsetM }) => offsetM <= OFF_ROUTE_DISTANCE_M)) return null;
  return previousMs === null ? 0 : previousMs + intervalMs;
}

function findCurrentGap({ gaps }: RouteIndex, state: ProgressState): RouteGap | undefined {
  if (state.candidates.length === 0) return undefined;
  return gaps.find((gap) => Math.abs(gap.distanceAlongM - state.distanceAlongM) <= GAP_RADIUS_M);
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
  if (!isFollowing) return state;
  if (distanceM <= fix.accuracyM * MAX_ERROR_PER_ACCURACY) return previous;
  return gap
    ? enterGap(state, gap, target)
    : { ...state, status: 'offRoute', snappedPosition: null };
}
