import { getDistanceM } from '../../geometry/sphere';
import { clamp } from '../../math/clamp';
import type { Fix } from '../../model/fix';
import type { Projection } from '../route-index/projection';
import type { RouteIndex } from '../route-index/routeIndex';
import { MIN_STEP_M } from './candidateCost';
import { advanceCandidates, createCandidates, isJump, type Step } from './candidates';
import { isDirectionCertain } from './direction';
import type { Candidate, ProgressState } from './progressState';
import { hasArrived, isUnderway } from './routeEnds';

/** Well below the off-route distance, so that the status cannot flap at either threshold. */
const JOIN_DISTANCE_M = 30;
const START_RADIUS_M = 50;
/** A night's rest in a recording passes one spot thousands of times. The passes just ahead matter. */
const MAX_PASS_COUNT = 64;

/** An accepted fix and the passes of the route near it. */
interface Observation {
  fix: Fix;
  passes: Projection[];
  unobservedM: number;
}

function limitPasses(passes: Projection[], distanceAlongM: number): Projection[] {
  if (passes.length <= MAX_PASS_COUNT) return passes;
  const behindCount = passes.filter((pass) => pass.distanceAlongM < distanceAlongM).length;
  const startIndex = clamp(behindCount - MAX_PASS_COUNT / 4, 0, passes.length - MAX_PASS_COUNT);
  return passes.slice(startIndex, startIndex + MAX_PASS_COUNT);
}

function createStep(state: ProgressState, { fix, passes, unobservedM }: Observation): Step {
  const isOnLine =
    state.snappedPosition !== null || passes.some(({ offsetM }) => offsetM <= JOIN_DISTANCE_M);
  return {
    position: { lat: fix.lat, lon: fix.lon },
    lengthM: state.stepPosition ? getDistanceM(state.stepPosition, fix) : Infinity,
    unobservedM,
    passes: isOnLine ? limitPasses(passes, state.distanceAlongM) : [],
  };
}

function isAtStart({ distanceAlongM, offsetM }: Projection): boolean {
  return Math.hypot(distanceAlongM, offsetM) <= START_RADIUS_M;
}

/** Returns whether the user has only touched a later part of the route, as on the way to its start. */
function isFindingStart(routeIndex: RouteIndex, candidate: Candidate): boolean {
  return isJump(candidate.distanceAlongM, candidate.coveredM) && !isUnderway(routeIndex, candidate);
}

function matchStep(routeIndex: RouteIndex, previous: Candidate[], step: Step): Candidate[] {
  const { totalDistanceM } = routeIndex;
  const candidates =
    previous.length > 0
      ? advanceCandidates(previous, step)
      : createCandidates(step, totalDistanceM);
  const startPasses = step.passes.filter(isAtStart);
  if (startPasses.length === 0 || !isFindingStart(routeIndex, candidates[0])) return candidates;
  return createCandidates({ ...step, passes: startPasses }, totalDistanceM);
}

/**
 * Moves the position along the route with every fix. The candidates and the direction change only
 * once the user has completed a step.
 */
export function updatePosition(
  routeIndex: RouteIndex,
  previous: ProgressState,
  observation: Observation,
): ProgressState {
  const { fix } = observation;
  const step = createStep(previous, observation);
  if (previous.candidates.length === 0 && step.passes.length === 0) return previous;

  const candidates = matchStep(routeIndex, previous.candidates, step);
  const isStepComplete =
    step.unobservedM > 0 || step.lengthM >= Math.max(MIN_STEP_M, fix.accuracyM);
  const state = isStepComplete
    ? { ...previous, candidates, stepPosition: step.position }
    : previous;
  const best = candidates.find(({ snappedPosition }) => snappedPosition !== null);
  if (!best?.snappedPosition) return state;

  // Leaving the line at an angle also moves the snapped position backward.
  const isDirectionDecided =
    isStepComplete &&
    isDirectionCertain(candidates, best) &&
    getDistanceM(fix, best.snappedPosition) <= JOIN_DISTANCE_M;
  const isBackward = isDirectionDecided ? best.isBackward : state.status === 'wrongDirection';
  const followingStatus = isBackward ? 'wrongDirection' : 'onRoute';
  const hasJumped = isJump(best.distanceAlongM - state.distanceAlongM, step.lengthM);
  return {
    ...state,
    status: !hasJumped && hasArrived(routeIndex, best, fix) ? 'arrived' : followingStatus,
    distanceAlongM: best.distanceAlongM,
    snappedPosition: best.snappedPosition,
    directionToRoute: null,
  };
}
