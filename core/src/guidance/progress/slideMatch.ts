import { findMinimum } from '../../math/findMinimum';
import type { Pass } from '../../route-index/projection';
import type { Candidates, Match } from './candidates';
import {
  getAdvanceNats,
  getDriftNats,
  getMismatchNats,
  getOffsetNats,
  type MatcherStep,
  type TravelDirection,
} from './costs';
import { isJump } from './overlap';
import { PARAMETERS } from './parameters';

/** Returns the least cost of following the route in `direction` from any candidate to `pass`. */
function getFollowNats(
  { matches }: Candidates,
  pass: Pass,
  direction: TravelDirection,
  step: MatcherStep,
): number {
  let minNats = Infinity;
  for (const origin of matches) {
    if (origin.costNats >= minNats) break;
    if (origin.direction !== direction) continue;
    const nats =
      origin.costNats + getAdvanceNats(origin.pass.distanceAlongM, pass, direction, step);
    if (nats < minNats) minNats = Math.min(minNats, nats + getDriftNats(origin.pass, pass, step));
  }
  return minNats;
}

/**
 * Continues `match` for a move that is too short to be a step. Its costs choose between the legs of
 * a hairpin and are then discarded, so that a stationary user adds no evidence.
 */
export function slideMatch(
  candidates: Candidates,
  match: Match,
  step: MatcherStep,
  isResting: boolean,
): Match | null {
  const { direction, costNats } = match;
  const fromM = match.pass.distanceAlongM;
  const passes = step.passes.filter(({ distanceAlongM }) => !isJump(fromM, distanceAlongM));
  if (passes.length === 1) return { pass: passes[0], direction, costNats };

  // The GPS error averages out in the mean position of a rest.
  const observation = isResting
    ? { ...step, accuracyM: 0, evidenceM: PARAMETERS.proximityM }
    : step;
  // Hysteresis between two legs. Its centre lies ahead, since no step sees a U-turn within `minStepM`.
  const expectedM = isResting ? fromM : fromM + direction * 2 * PARAMETERS.minStepM;
  const pass = findMinimum(
    passes,
    (next) =>
      getFollowNats(candidates, next, direction, step) +
      getOffsetNats(next.offsetM, observation) +
      getMismatchNats(next.distanceAlongM - expectedM),
  );
  return pass && { pass, direction, costNats };
}
