import { getDistanceM } from '../../geometry/sphere';
import type { Projection } from '../route-index/projection';
import type { RouteIndex } from '../route-index/routeIndex';
import { advanceCandidates, createCandidates, selectCandidate } from './candidates';
import { isDirectionCertain } from './direction';
import { isJump } from './moveCandidate';
import type { Candidate, ProgressState } from './progressState';
import { hasArrived, isUnderway } from './routeEnds';
import { createStep, isComplete, JOIN_DISTANCE_M, type Observation, type Step } from './step';

const START_RADIUS_M = 50;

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
  const isStepComplete = previous.candidates.length === 0 || isComplete(step, fix);
  const state = isStepComplete
    ? { ...previous, candidates, stepPosition: step.position }
    : previous;
  const best = selectCandidate(candidates, state.distanceAlongM);
  if (!best?.snappedPosition) return state;

  // Leaving the line at an angle also moves the snapped position backward.
  const isDirectionDecided =
    isStepComplete &&
    isDirectionCertain(candidates, best) &&
    getDistanceM(fix, best.snappedPosition) <= JOIN_DISTANCE_M;
  const isBackward = isDirectionDecided ? best.isBackward : state.status === 'wrongDirection';
  const followingStatus = isBackward ? 'wrongDirection' : 'onRoute';
  // Arrival is final, so after a jump or a long signal gap it takes a second fix.
  const observedM = step.unobservedM > 0 ? 0 : step.lengthM;
  const hasJumped = isJump(best.distanceAlongM - state.distanceAlongM, observedM);
  return {
    ...state,
    status:
      !hasJumped && hasArrived(routeIndex, best, fix, state.dwell) ? 'arrived' : followingStatus,
    distanceAlongM: best.distanceAlongM,
    snappedPosition: best.snappedPosition,
    directionToRoute: null,
  };
}
