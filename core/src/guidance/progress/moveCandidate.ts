import { getDistanceM } from '../../geometry/sphere';
import { clamp } from '../../math/clamp';
import type { Projection } from '../route-index/projection';
import {
  BACKWARD_OVERLAP_COST_PER_M,
  getAdvanceCost,
  getDriftCost,
  getOffsetCostPerM,
  getRestCost,
  REVERSAL_COST_PER_M,
} from './candidateCost';
import { FORWARD, updateDirection } from './direction';
import type { Candidate } from './progressState';
import { getWeightM, type Step } from './step';

/** An advance that exceeds the distance moved by more than this is a jump. */
const MIN_JUMP_M = 120;
/** A winding path is up to this much longer than the straight line between two steps. */
const MAX_DETOUR_FACTOR = 1.5;
/**
 * Two passes cover the same ground up to this separation per metre between them along the route.
 * The two legs of a switchback diverge faster.
 */
const MAX_OVERLAP_DIVERGENCE = 0.025;

export function isJump(advanceM: number, movedM: number): boolean {
  return Math.abs(advanceM) - movedM > MIN_JUMP_M;
}

/** Returns the offset of the nearest other pass that covers the ground of `pass`, if there is one. */
function findOverlapOffsetM(pass: Projection, passes: Projection[]): number | null {
  const overlapping = passes.filter(
    (other) =>
      getDistanceM(pass, other) <
      Math.abs(other.distanceAlongM - pass.distanceAlongM) * MAX_OVERLAP_DIVERGENCE,
  );
  return overlapping.length > 0 ? Math.min(...overlapping.map(({ offsetM }) => offsetM)) : null;
}

/**
 * Returns the cost of the offset from `pass` and of the direction on it. Going backward gains nothing
 * from being closer than an overlapping pass: a skier descends beside the recorded line.
 */
function getPassCost(pass: Projection, step: Step, backwardM: number, reversalM: number): number {
  const overlapOffsetM = backwardM > 0 ? findOverlapOffsetM(pass, step.passes) : null;
  const overlapCost = overlapOffsetM === null ? 0 : backwardM * BACKWARD_OVERLAP_COST_PER_M;
  return (
    getOffsetCostPerM(Math.max(pass.offsetM, overlapOffsetM ?? 0)) * getWeightM(step) +
    (step.isRest ? getRestCost(pass.offsetM) : 0) +
    Math.max(overlapCost, reversalM * REVERSAL_COST_PER_M)
  );
}

function getDriftM({ snappedPosition, matchedPosition }: Candidate, pass: Projection, step: Step) {
  if (snappedPosition === null) return 0;
  return getDistanceM(pass, {
    lat: snappedPosition.lat + step.position.lat - matchedPosition.lat,
    lon: snappedPosition.lon + step.position.lon - matchedPosition.lon,
  });
}

/** Continues `previous` on `pass`. `movedM` is the user's distance from its `matchedPosition`. */
export function moveCandidate(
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
  const reversalM = direction.reversalM - previous.reversalM;
  const backwardM = direction.isBackward ? -travelM : reversalM;
  return {
    distanceAlongM: pass.distanceAlongM,
    snappedPosition: { lat: pass.lat, lon: pass.lon },
    cost:
      previous.cost +
      getAdvanceCost(advanceM, movedM, unmatchedM) +
      getDriftCost(getDriftM(previous, pass, step), movedM) +
      getPassCost(pass, step, backwardM, reversalM),
    matchedPosition: step.position,
    unmatchedM: 0,
    isBackward: direction.isBackward,
    reversalM: direction.reversalM,
    recoveredM: direction.recoveredM,
    coveredM: Math.max(0, previous.coveredM + travelM),
  };
}
