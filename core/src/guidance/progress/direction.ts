import type { Candidate } from './progressState';

/** Above the range of GPS drift under trees. */
const WRONG_DIRECTION_DISTANCE_M = 65;
const CORRECTION_DISTANCE_M = 50;
/** A single step, which may stem from a wild fix, completes no reversal. */
const MAX_STEP_TRAVEL_M = 36;
/** A candidate that trails by more than this cost is no serious alternative. */
const DECISIVE_COST = 25;

type Direction = Pick<Candidate, 'isBackward' | 'reversalM' | 'recoveredM'>;

export const FORWARD: Direction = { isBackward: false, reversalM: 0, recoveredM: 0 };

/**
 * Applies a signed move along the route. Only new ground adds to a reversal, so drifting back and
 * forth never completes one.
 */
export function updateDirection(previous: Direction, travelM: number): Direction {
  const { isBackward } = previous;
  const onwardM = Math.max(isBackward ? -travelM : travelM, -MAX_STEP_TRAVEL_M);
  const recoveredM = previous.recoveredM + onwardM;
  if (recoveredM >= previous.reversalM) return { isBackward, reversalM: 0, recoveredM: 0 };

  const reversalM = previous.reversalM + Math.max(0, -recoveredM);
  if (reversalM >= (isBackward ? CORRECTION_DISTANCE_M : WRONG_DIRECTION_DISTANCE_M)) {
    return { isBackward: !isBackward, reversalM: 0, recoveredM: 0 };
  }
  return { isBackward, reversalM, recoveredM: Math.max(0, recoveredM) };
}

/** Returns whether all candidates that are nearly as good as `best` travel in its direction. */
export function isDirectionCertain(candidates: readonly Candidate[], best: Candidate): boolean {
  return candidates.every(
    ({ cost, isBackward }) => isBackward === best.isBackward || cost > best.cost + DECISIVE_COST,
  );
}
