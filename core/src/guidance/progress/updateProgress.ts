import { getBearingDeg, getDistanceM } from '../../geometry/sphere';
import type { Fix } from '../../model/fix';
import { findNearestPoint, findPasses, type Projection } from '../route-index/projection';
import type { RouteGap, RouteIndex } from '../route-index/routeIndex';
import { advanceCandidates, createCandidates, isBacktracking, type Step } from './candidates';
import { filterFix, MAX_ERROR_PER_ACCURACY } from './fixFilter';
import { listProgressEvents } from './progressEvents';
import type { ProgressState, ProgressUpdate } from './progressState';
import { hasArrived, isUnderway } from './routeEnds';

const OFF_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_DURATION_MS = 10_000;
/** Well below the off-route distance, so that the status cannot flap at either threshold. */
const JOIN_DISTANCE_M = 30;
/** Above the off-route distance, so that a user at that threshold keeps their stretch. */
const SEARCH_RADIUS_M = 65;
/** Candidates advance in steps of this length, or of the fix's accuracy: less is GPS noise. */
const MIN_STEP_M = 10;
/** Without a usable fix for longer than this, the user is assumed to move on at `UNOBSERVED_SPEED_MPS`. */
const MAX_OBSERVED_INTERVAL_MS = 60_000;
const UNOBSERVED_SPEED_MPS = 1;
/** Leaving the line within this distance along the route from a gap means crossing that gap. */
const GAP_RADIUS_M = 100;

function isFollowing({ status }: ProgressState): boolean {
  return status === 'onRoute' || status === 'wrongDirection';
}

function findGapAt(
  { gaps }: RouteIndex,
  { distanceAlongM, candidates }: ProgressState,
): RouteGap | undefined {
  if (candidates.length === 0) return undefined;
  return gaps.find((gap) => Math.abs(gap.distanceAlongM - distanceAlongM) <= GAP_RADIUS_M);
}

function createStep(state: ProgressState, fix: Fix, passes: Projection[], elapsedMs: number): Step {
  const unobservedSec = Math.max(0, elapsedMs - MAX_OBSERVED_INTERVAL_MS) / 1000;
  const isOnLine = isFollowing(state) || passes.some(({ offsetM }) => offsetM <= JOIN_DISTANCE_M);
  return {
    position: { lat: fix.lat, lon: fix.lon },
    lengthM: state.stepPosition ? getDistanceM(state.stepPosition, fix) : 0,
    unobservedM: unobservedSec * UNOBSERVED_SPEED_MPS,
    passes: isOnLine ? passes : [],
  };
}

/** Whatever part of the route the user touched on the way to its start, they begin there. */
function isAtStart(routeIndex: RouteIndex, { passes }: Step): boolean {
  return passes.length > 0 && passes[0].distanceAlongM + passes[0].offsetM <= JOIN_DISTANCE_M;
}

function updatePosition(
  routeIndex: RouteIndex,
  state: ProgressState,
  fix: Fix,
  step: Step,
): ProgressState {
  const isFirstMatch = state.candidates.length === 0;
  if (isFirstMatch && step.passes.length === 0) return state;
  let candidates = isFirstMatch ? [] : advanceCandidates(state.candidates, step);
  const isRestart =
    isFirstMatch || (isAtStart(routeIndex, step) && !isUnderway(routeIndex, candidates[0]));
  if (isRestart) candidates = createCandidates(step, routeIndex.totalDistanceM);

  const best = candidates.find(({ snappedPosition }) => snappedPosition !== null);
  const isStepComplete =
    isRestart || step.unobservedM > 0 || step.lengthM >= Math.max(MIN_STEP_M, fix.accuracyM);
  const next = isStepComplete ? { ...state, candidates, stepPosition: step.position } : state;
  if (!best) return next;
  const direction = isBacktracking(best) ? 'wrongDirection' : 'onRoute';
  return {
    ...next,
    status: hasArrived(routeIndex, best, fix) ? 'arrived' : direction,
    distanceAlongM: best.distanceAlongM,
    snappedPosition: best.snappedPosition,
    directionToRoute: null,
  };
}

function leaveRoute(routeIndex: RouteIndex, state: ProgressState): ProgressState {
  const status = findGapAt(routeIndex, state) ? 'approaching' : 'offRoute';
  return { ...state, status, snappedPosition: null };
}

function updateDirectionToRoute(
  routeIndex: RouteIndex,
  state: ProgressState,
  fix: Fix,
): ProgressState {
  const { lat, lon } = findGapAt(routeIndex, state)?.to ?? findNearestPoint(routeIndex, fix);
  const target = { lat, lon };
  const distanceM = getDistanceM(fix, target);
  return {
    ...state,
    directionToRoute: { target, distanceM, bearingDeg: getBearingDeg(fix, target) },
  };
}

/** Applies one fix. Time comes from the fixes' timestamps alone. `arrived` is final. */
export function updateProgress(
  routeIndex: RouteIndex,
  previous: ProgressState,
  fix: Fix,
): ProgressUpdate {
  const { quality, intervalMs, sinceLastFixMs, filter } = filterFix(previous.fixFilter, fix);
  if (previous.status === 'arrived' || quality === 'stale') return { state: previous, events: [] };

  const deviationM = Math.max(OFF_ROUTE_DISTANCE_M, fix.accuracyM * MAX_ERROR_PER_ACCURACY);
  const passes = findPasses(routeIndex, fix, SEARCH_RADIUS_M);
  const nearby = passes.length > 0 ? passes : [findNearestPoint(routeIndex, fix)];
  const isDeviating = nearby.every(({ offsetM }) => offsetM > deviationM);
  let deviationDurationMs = null;
  if (isDeviating)
    deviationDurationMs =
      previous.deviationDurationMs === null ? 0 : previous.deviationDurationMs + intervalMs;

  let state: ProgressState = { ...previous, fixFilter: filter, deviationDurationMs };
  if (quality === 'accepted') {
    state = updatePosition(routeIndex, state, fix, createStep(state, fix, passes, sinceLastFixMs));
  }
  if (quality !== 'outlier') {
    const isOffRoute = (deviationDurationMs ?? 0) >= OFF_ROUTE_DURATION_MS;
    if (isFollowing(state) && isOffRoute) state = leaveRoute(routeIndex, state);
    if (state.snappedPosition === null) state = updateDirectionToRoute(routeIndex, state, fix);
  }
  return { state, events: listProgressEvents(previous, state) };
}
