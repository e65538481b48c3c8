import { getDistanceM } from '../../geometry/sphere';
import { findMinimum } from '../../math/findMinimum';
import type { Pass } from '../../route-index/projection';
import { getOffsetNats, type MatcherStep } from './costs';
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

/** Returns the probability that `offsetM` is an error of fix and line. It is 0.5 at `errorM`. */
function getOnLineProbability(offsetM: number, errorM: number): number {
  return 1 / (1 + (offsetM / errorM) ** 4);
}

/**
 * A user who turns around keeps their offset from the line. A larger one suggests a side path. A
 * skier who would have to glide uphill is on a line of their own.
 */
function getSidePathProbability(pass: Pass, step: MatcherStep, prior: Prior): number {
  const { direction, confirmed, forwardOnlyPasses } = prior;
  if (direction < 0) return 0;
  if (forwardOnlyPasses?.includes(pass)) return 1;
  const errorM = Math.max(PARAMETERS.lineErrorM + step.accuracyM, 2 * confirmed.meanOffsetM);
  const onLineProbability = getOnLineProbability(step.passes[0].offsetM, errorM);
  return Math.min(1 - onLineProbability, PARAMETERS.maxSidePathProbability);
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
  let otherPathProbability = getSidePathProbability(pass, step, prior);
  for (const other of listDuplicates(pass, step.passes, prior)) {
    if (other.offsetM < offsetM && isOtherVisit(pass, other) && isReachable(prior, pass)) {
      offsetM = other.offsetM;
    }
    if (!isAlongPass(other, step)) continue;
    const excessM = isReachable(prior, other) ? 0 : Math.max(0, other.offsetM - pass.offsetM);
    const probability = getOnLineProbability(excessM, PARAMETERS.lineErrorM + step.accuracyM);
    otherPathProbability = Math.max(otherPathProbability, probability);
    isOtherLap ||=
      isOtherVisit(pass, other) &&
      isJump(leaderM, pass.distanceAlongM) &&
      !isJump(leaderM, other.distanceAlongM);
  }
  const offsetNats = getOffsetNats(offsetM, step);
  const reversalNats = PARAMETERS.reversalNatsPerM * step.evidenceM;
  return {
    forward: offsetNats + (isOtherLap ? reversalNats / 2 : 0),
    backward: offsetNats + otherPathProbability * reversalNats,
  };
}
