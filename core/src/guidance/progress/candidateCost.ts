// Costs accrue per metre moved and not per fix, so neither the sampling rate nor a rest adds
// evidence. Their unit is arbitrary: only the ratios between these constants matter.

/** Cost of a jump across the whole route. */
export const MAX_JUMP_COST = 220;
/** A jump of this length plus the distance that the user covered costs half as much. */
const JUMP_SCALE_M = 240;
/** A step around a bend advances this much further than its straight line, at no cost. */
const BEND_ALLOWANCE_M = 10;
/** People skip ahead more often than they skip back. */
const BACKWARD_JUMP_FACTOR = 2;
/** Cost per metre of a change of direction, until it is complete. */
export const REVERSAL_COST_PER_M = 1.7;
/** Cost per metre of going backward on ground that another part of the route also covers. */
export const BACKWARD_OVERLAP_COST_PER_M = 2.3;
/** Each metre moved at this offset from the line costs 1. The cost grows with the square. */
const UNIT_COST_OFFSET_M = 25;
/**
 * Every candidate but the best pays this per metre. Otherwise the other lap of a recorded track
 * would win in the end wherever its line happens to lie a few metres closer.
 */
export const HYSTERESIS_COST_PER_M = 0.4;
/** Cost per metre moved while the snapped position stays where it is. */
const DRIFT_COST_PER_M = 1.2;
const MAX_DRIFT_M = 60;
/** Cost per metre of keeping a position that the user has left, in case they return to it. */
export const UNMATCHED_COST_PER_M = 2;
/** Cost of joining beyond `START_ZONE_M`, and the further cost of joining at the very end. */
const MIDWAY_JOIN_COST = 50;
const LATE_JOIN_COST = 40;
const START_ZONE_M = 100;
const END_ZONE_M = 30;
/** Candidates advance in steps of this length, or of the fix's accuracy: less is GPS noise. */
export const MIN_STEP_M = 10;
/** A longer step is no more evidence than this: only its end was observed. */
export const MAX_STEP_WEIGHT_M = 25;
/** The mean position of a rest has little error, so its offset weighs as much as this distance. */
const REST_WEIGHT_M = 300;
/** Less than a long jump: people rest beside the path, perhaps closer to another lap or leg. */
const MAX_REST_COST = 80;

/** Returns the cost of advancing `advanceM` along the route while moving `movedM` in a straight line. */
export function getAdvanceCost(advanceM: number, movedM: number, unmatchedM: number): number {
  const directionFactor = advanceM < -movedM ? BACKWARD_JUMP_FACTOR : 1;
  const excessM = Math.abs(advanceM) - movedM;
  const mismatchM = Math.max(0, -excessM, excessM - BEND_ALLOWANCE_M) * directionFactor;
  const scaleM = JUMP_SCALE_M + movedM + unmatchedM;
  return (MAX_JUMP_COST * mismatchM) / (mismatchM + scaleM);
}

/**
 * GPS error drifts slowly, so the snapped position should move in parallel with the user.
 * `driftM` is the length of the difference between the two moves.
 */
export function getDriftCost(driftM: number, movedM: number): number {
  const cappedDriftM = Math.min(driftM, MAX_DRIFT_M);
  return (DRIFT_COST_PER_M * cappedDriftM * cappedDriftM) / Math.max(movedM, MIN_STEP_M);
}

export function getOffsetCostPerM(offsetM: number): number {
  const relativeOffset = offsetM / UNIT_COST_OFFSET_M;
  return relativeOffset * relativeOffset;
}

export function getRestCost(offsetM: number): number {
  return Math.min(MAX_REST_COST, getOffsetCostPerM(offsetM) * REST_WEIGHT_M);
}

/**
 * Prefers the start, then the end if it is a trailhead of its own, and otherwise the earliest pass.
 * `firstPassM` is the distance along the route of the earliest pass near the user.
 */
export function getJoinCost(
  distanceAlongM: number,
  firstPassM: number,
  totalDistanceM: number,
): number {
  if (firstPassM > START_ZONE_M && totalDistanceM - distanceAlongM <= END_ZONE_M) return 0;
  return (
    MIDWAY_JOIN_COST * Math.min(1, distanceAlongM / START_ZONE_M) +
    (LATE_JOIN_COST * distanceAlongM) / Math.max(START_ZONE_M, totalDistanceM)
  );
}
