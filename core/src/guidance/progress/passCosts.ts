import { getDistanceM } from '../../geometry/sphere';
import { findMinimum } from '../../math/findMinimum';
import type { Pass } from '../../route-index/projection';
import { getOffsetNats, getOnLineProbability, type MatcherStep } from './costs';
import { isAlongPass, isJump, isOverlap } from './overlap';
import { PARAMETERS } from './parameters';
import { isReachable, isSamePath, type Prior } from './prior';

/**
 * Returns the other passes on the path of `pass`. In switchbacks, several legs of another visit are
 * near it, but only the nearest is the same leg.
 */
function listDuplicates(pass: Pass, passes: Pass[], prior: Prior): Pass[] {
  const others = passes.filter((other) => other !== pass && isSamePath(prior, pass, other));
  const nearest = others.length > 1 && findMinimum(others, (other) => getDistanceM(pass, other));
  if (!nearest) return others;
  return others.filter((other) => other === nearest || isOverlap(nearest, other));
}

/** Passes on one stretch overlap in a recorded rest, which is no second use of a path. */
function isOtherVisit(pass: Pass, other: Pass): boolean {
  return other.stretch !== pass.stretch;
}

/**
 * Returns the cost of being on `pass` in each direction. Its duplicates may differ from it only by
 * their author's GPS error, so a reachable pass has the least offset of them all. A move along a
 * duplicate is no evidence of going backward, nor of another lap than the one at `leaderM`.
 */
export function getPassNats(
  pass: Pass,
  step: MatcherStep,
  prior: Prior,
  leaderM: number,
): { forward: number; backward: number } {
  let { offsetM } = pass;
  let isOtherLap = false;
  // Beside all lines, the user is as likely on a side path as on a route that is drawn inexactly.
  let otherPathProbability =
    prior.direction > 0 ? (1 - getOnLineProbability(step.passes[0].offsetM, step)) / 2 : 0;
  for (const other of listDuplicates(pass, step.passes, prior)) {
    if (other.offsetM < offsetM && isOtherVisit(pass, other) && isReachable(prior, pass)) {
      offsetM = other.offsetM;
    }
    if (!isAlongPass(other, step)) continue;
    const probability = isReachable(prior, other)
      ? 1
      : getOnLineProbability(Math.max(0, other.offsetM - pass.offsetM), step);
    otherPathProbability = Math.max(otherPathProbability, probability);
    isOtherLap ||=
      isOtherVisit(pass, other) &&
      isJump(leaderM, pass.distanceAlongM) &&
      !isJump(leaderM, other.distanceAlongM);
  }
  const { mismatchNatsPerM, regressNatsPerM } = PARAMETERS;
  const offsetNats = getOffsetNats(offsetM, step);
  // What `getAdvanceNats` charges the forward candidate for a step backward.
  const reversalNats = (2 * mismatchNatsPerM + regressNatsPerM) * step.evidenceM;
  return {
    forward: offsetNats + (isOtherLap ? reversalNats / 2 : 0),
    backward: offsetNats + otherPathProbability * reversalNats,
  };
}
