import { getDistanceM } from '../../geometry/sphere';
import {
  getJoinCost,
  getOffsetCostPerM,
  HYSTERESIS_COST_PER_M,
  MAX_JUMP_COST,
  MAX_STEP_WEIGHT_M,
  UNMATCHED_COST_PER_M,
} from './candidateCost';
import { FORWARD } from './direction';
import { isJump, moveCandidate } from './moveCandidate';
import type { Candidate } from './progressState';
import { getWeightM, type Step } from './step';

const MAX_CANDIDATE_COUNT = 8;
/** The position jumps further than this only to a candidate that leads by the cost below. */
const MAX_FREE_JUMP_M = 150;
const MIN_JUMP_LEAD_COST = 25;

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
        getJoinCost(distanceAlongM, passes[0].distanceAlongM, totalDistanceM) +
        getOffsetCostPerM(offsetM) * MAX_STEP_WEIGHT_M,
      matchedPosition: position,
      unmatchedM: 0,
      ...FORWARD,
      coveredM: 0,
    })),
  );
}

function holdCandidate(candidate: Candidate, step: Step): Candidate {
  return {
    ...candidate,
    snappedPosition: null,
    cost: candidate.cost + UNMATCHED_COST_PER_M * getWeightM(step),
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
  // A leader that is changing direction may have missed a hairpin, so it gets no advantage.
  const hysteresisCost = candidates[0].reversalM > 0 ? 0 : HYSTERESIS_COST_PER_M * getWeightM(step);
  for (const candidate of candidates) {
    const movedM = getDistanceM(candidate.matchedPosition, step.position);
    let isContinued = false;
    step.passes.forEach((pass, index) => {
      const moved = moveCandidate(candidate, pass, step, movedM);
      if (candidate.cost > 0) moved.cost += hysteresisCost;
      if (index === movedCandidates.length || moved.cost < movedCandidates[index].cost) {
        movedCandidates[index] = moved;
      }
      isContinued ||= !isJump(pass.distanceAlongM - candidate.distanceAlongM, 0);
    });
    if (!isContinued) heldCandidates.push(holdCandidate(candidate, step));
  }
  return rankCandidates(movedCandidates.concat(heldCandidates));
}

/** Returns the matched candidate to show to a user who was last shown `previousM`. */
export function selectCandidate(candidates: Candidate[], previousM: number): Candidate | undefined {
  const matched = candidates.filter(({ snappedPosition }) => snappedPosition !== null);
  const continued = matched.find(
    ({ cost, distanceAlongM }) =>
      cost < matched[0].cost + MIN_JUMP_LEAD_COST &&
      Math.abs(distanceAlongM - previousM) <= MAX_FREE_JUMP_M,
  );
  return continued ?? matched.at(0);
}
