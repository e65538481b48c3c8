import { getDistanceM } from '../../geometry/sphere';
import { clamp } from '../../math/clamp';
import type { Coordinate } from '../../model/track';
import type { Projection } from '../route-index/projection';
import {
  BACKWARD_OVERLAP_COST_PER_M,
  getAdvanceCost,
  getDriftCost,
  getJoinCost,
  getOffsetCostPerM,
  HYSTERESIS_COST_PER_M,
  MAX_JUMP_COST,
  MAX_STEP_WEIGHT_M,
  REVERSAL_COST_PER_M,
  UNMATCHED_COST_PER_M,
} from './candidateCost';
import { FORWARD, updateDirection } from './direction';
import type { Candidate } from './progressState';

const MAX_CANDIDATE_COUNT = 8;
/** An advance that exceeds the distance moved by more than this is a jump. */
const MIN_JUMP_M = 120;
/** A winding path is up to this much longer than the straight line between two steps. */
const MAX_DETOUR_FACTOR = 1.5;
/** Two passes this close together cover the same ground. */
const MAX_OVERLAP_SEPARATION_M = 20;
/** Separation per metre along the route. The two legs of a switchback diverge faster. */
const MAX_OVERLAP_DIVERGENCE = 0.025;

/** The user's move since the candidates were last advanced. */
export interface Step {
  position: Coordinate;
  lengthM: number;
  /** Distance that the user may have covered while no usable fix arrived. */
  unobservedM: number;
  /** The passes of the route near `position`. */
  passes: Projection[];
}

export function isJump(advanceM: number, movedM: number): boolean {
  return Math.abs(advanceM) - movedM > MIN_JUMP_M;
}

function rankCandidates(candidates: Candidate[]): Candidate[] {
  const ranked = candidates.sort((first, second) => first.cost - second.cost);
  const minCost = ranked[0].cost;
  for (const candidate of ranked) candidate.cost -= minCost;
  return ranked.filter(({ cost }, rank) => rank < MAX_CANDIDATE_COUNT && cost <= 2 * MAX_JUMP_COST);
}

/** Starts one candidate on each pass. `step.passes` must not be empty. */
export function createCandidates({ position, passes }: Step, totalDistanceM: number): Candidate[] {
  return rankCandidates(
    passes.map(({ lat, lon, distanceAlongM, offsetM }) => ({
      distanceAlongM,
      snappedPosition: { lat, lon },
      cost:
        getJoinCost(distanceAlongM, totalDistanceM) +
        getOffsetCostPerM(offsetM) * MAX_STEP_WEIGHT_M,
      matchedPosition: position,
      unmatchedM: 0,
      ...FORWARD,
      coveredM: 0,
    })),
  );
}

function isOverlapped(pass: Projection, passes: Projection[]): boolean {
  return passes.some((other) => {
    const apartM = Math.abs(other.distanceAlongM - pass.distanceAlongM);
    const maxSeparationM = Math.min(MAX_OVERLAP_SEPARATION_M, apartM * MAX_OVERLAP_DIVERGENCE);
    return apartM > 0 && getDistanceM(pass, other) <= maxSeparationM;
  });
}

function getDriftM({ snappedPosition, matchedPosition }: Candidate, pass: Projection, step: Step) {
  if (snappedPosition === null) return 0;
  return getDistanceM(pass, {
    lat: snappedPosition.lat + step.position.lat - matchedPosition.lat,
    lon: snappedPosition.lon + step.position.lon - matchedPosition.lon,
  });
}

function moveCandidate(
  previous: Candidate,
  pass: Projection,
  step: Step,
  movedM: number,
): Candidate {
  const advanceM = pass.distanceAlongM - previous.distanceAlongM;
  const unmatchedM = previous.unmatchedM + step.unobservedM;
  const maxTravelM = movedM * MAX_DETOUR_FACTOR + unmatchedM;
  const travelM = clamp(advanceM, -maxTravelM, maxTravelM);
  const isDirectionUnknown = isJump(advanceM, movedM) || unmatchedM > MIN_JUMP_M;
  const direction = isDirectionUnknown ? FORWARD : updateDirection(previous, travelM);
  const backwardOverlapM =
    travelM < 0 && !isDirectionUnknown && isOverlapped(pass, step.passes) ? -travelM : 0;
  const costPerM =
    getOffsetCostPerM(pass.offsetM) + (previous.cost > 0 ? HYSTERESIS_COST_PER_M : 0);
  return {
    distanceAlongM: pass.distanceAlongM,
    snappedPosition: { lat: pass.lat, lon: pass.lon },
    cost:
      previous.cost +
      getAdvanceCost(advanceM, movedM, unmatchedM) +
      getDriftCost(getDriftM(previous, pass, step), movedM) +
      Math.max(0, direction.reversalM - previous.reversalM) * REVERSAL_COST_PER_M +
      backwardOverlapM * BACKWARD_OVERLAP_COST_PER_M +
      costPerM * Math.min(step.lengthM, MAX_STEP_WEIGHT_M),
    matchedPosition: step.position,
    unmatchedM: 0,
    isBackward: direction.isBackward,
    reversalM: direction.reversalM,
    recoveredM: direction.recoveredM,
    coveredM: Math.max(0, previous.coveredM + travelM),
  };
}

function holdCandidate(candidate: Candidate, step: Step): Candidate {
  return {
    ...candidate,
    snappedPosition: null,
    cost: candidate.cost + UNMATCHED_COST_PER_M * Math.min(step.lengthM, MAX_STEP_WEIGHT_M),
    unmatchedM: candidate.unmatchedM + step.lengthM + step.unobservedM,
  };
}

/**
 * One step of the Viterbi algorithm: each pass continues the candidate that reaches it at the least
 * cost. A candidate whose stretch of the route is out of reach keeps its position.
 */
export function advanceCandidates(candidates: readonly Candidate[], step: Step): Candidate[] {
  const movedCandidates: Candidate[] = [];
  const heldCandidates: Candidate[] = [];
  for (const candidate of candidates) {
    const movedM = getDistanceM(candidate.matchedPosition, step.position);
    let isContinued = false;
    step.passes.forEach((pass, index) => {
      const moved = moveCandidate(candidate, pass, step, movedM);
      if (index === movedCandidates.length || moved.cost < movedCandidates[index].cost) {
        movedCandidates[index] = moved;
      }
      isContinued ||= !isJump(pass.distanceAlongM - candidate.distanceAlongM, 0);
    });
    if (!isContinued) heldCandidates.push(holdCandidate(candidate, step));
  }
  return rankCandidates(movedCandidates.concat(heldCandidates));
}
