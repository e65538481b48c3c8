import type { Pass } from '../../route-index/projection';
import {
  getAdvanceNats,
  getDriftNats,
  getOffsetNats,
  getSkipNats,
  type MatcherStep,
  type TravelDirection,
} from './costs';
import { PARAMETERS } from './parameters';
import { getPassNats } from './passCosts';
import { getEntryNats, isSamePath, type Prior } from './prior';

/** The hypothesis that the user follows `pass` in `direction`. */
export interface Match {
  pass: Pass;
  direction: TravelDirection;
  /** How badly the hypothesis explains the steps so far, relative to the best one. */
  costNats: number;
}

/** The hypothesis that the user left the line at `leftAtM` and has moved `movedM` since. */
interface OffLineHypothesis {
  leftAtM: number;
  movedM: number;
  costNats: number;
}

export interface Candidates {
  /** Sorted by cost. */
  matches: Match[];
  absence: OffLineHypothesis;
}

/** Returns the total cost of the cheapest way from any candidate onto `pass`, for each direction. */
function getTransitionNats(
  { matches, absence }: Candidates,
  pass: Pass,
  step: MatcherStep,
  prior: Prior,
) {
  const { confirmed } = prior;
  const { turnNats, correctionNats, leaveNats } = PARAMETERS;
  const toM = pass.distanceAlongM;
  let rejoinNats = Math.min(
    absence.costNats + getSkipNats(absence.leftAtM, toM, absence.movedM + step.lengthM),
    // An unconfirmed jump may be an error, so undoing it is no skip backward.
    Math.min(absence.costNats, leaveNats) +
      getSkipNats(confirmed.distanceAlongM, toM, confirmed.movedM + step.lengthM),
  );
  let forward = Infinity;
  let backward = Infinity;
  for (const { pass: previousPass, direction, costNats } of matches) {
    // The matches are sorted, so no later one can be cheaper.
    if (costNats >= Math.min(Math.max(forward, backward), rejoinNats + turnNats)) break;
    const fromM = previousPass.distanceAlongM;
    const followNats = costNats + getDriftNats(previousPass, pass, step);
    const forwardNats = followNats + getAdvanceNats(fromM, pass, 1, step);
    const backwardNats = followNats + getAdvanceNats(fromM, pass, -1, step);
    forward = Math.min(forward, forwardNats + (direction > 0 ? 0 : correctionNats));
    backward = Math.min(backward, backwardNats + (direction < 0 ? 0 : turnNats));
    // Going backward ends by itself where the route uses the same path forward.
    if (direction < 0 && isSamePath(prior, previousPass, pass))
      forward = Math.min(forward, costNats + correctionNats);
    // With no fixes, the user can get ahead without leaving the line.
    const isWithinReach = direction > 0 && toM >= fromM && toM - fromM <= step.unobservedM;
    const skipNats = getSkipNats(fromM, toM, step.lengthM);
    rejoinNats = Math.min(
      rejoinNats,
      skipNats + (isWithinReach ? followNats : costNats + leaveNats),
    );
  }
  return {
    forward: Math.min(forward, rejoinNats),
    backward: Math.min(backward, rejoinNats + turnNats),
  };
}

function advanceAbsence({ matches, absence }: Candidates, step: MatcherStep): OffLineHypothesis {
  const best = matches.at(0);
  const leaveNats = (best?.costNats ?? Infinity) + PARAMETERS.leaveNats;
  const { leftAtM, movedM, costNats } =
    best && leaveNats < absence.costNats
      ? { leftAtM: best.pass.distanceAlongM, movedM: 0, costNats: leaveNats }
      : absence;
  return {
    leftAtM,
    movedM: movedM + step.lengthM,
    costNats: costNats + getOffsetNats(PARAMETERS.offRouteDistanceM, step),
  };
}

/**
 * One step of the Viterbi algorithm: each pass, in each direction, continues the candidate that
 * reaches it at the least cost.
 */
export function advanceCandidates(
  previous: Candidates,
  step: MatcherStep,
  prior: Prior,
): Candidates {
  const leaderM = previous.matches.at(0)?.pass.distanceAlongM ?? previous.absence.leftAtM;
  const matches: Match[] = [];
  for (const pass of step.passes) {
    const transitionNats = getTransitionNats(previous, pass, step, prior);
    const passNats = getPassNats(pass, step, prior, leaderM);
    const forward = Math.min(transitionNats.forward, getEntryNats(prior, pass, 1));
    const backward = Math.min(transitionNats.backward, getEntryNats(prior, pass, -1));
    matches.push(
      { pass, direction: 1, costNats: forward + passNats.forward },
      { pass, direction: -1, costNats: backward + passNats.backward },
    );
  }
  matches.sort((first, second) => first.costNats - second.costNats);
  const absence = advanceAbsence(previous, step);
  const minNats = Math.min(absence.costNats, matches.at(0)?.costNats ?? Infinity);
  for (const match of matches) match.costNats -= minNats;
  absence.costNats -= minNats;
  return { matches, absence };
}
