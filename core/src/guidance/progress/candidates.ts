import type { Pass } from '../../route-index/projection';
import {
  getAdvanceNats,
  getDriftNats,
  getOffsetNats,
  getPassNats,
  getSkipNats,
  isOverlap,
  type MatcherStep,
  type TravelDirection,
} from './costs';
import { PARAMETERS } from './parameters';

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

/** A point and a direction in which the user may begin the route, whatever they did before. */
export interface Entry {
  distanceAlongM: number;
  direction: TravelDirection;
}

/** The last position at which the user had followed the route forward for `commitmentM`. */
export interface ConfirmedPosition {
  distanceAlongM: number;
  /** How far the user has moved since. */
  movedM: number;
}

/** What makes some positions likelier than others, apart from the candidates of the last step. */
interface Prior {
  entries: readonly Entry[];
  confirmed: ConfirmedPosition;
  /** The direction of the matcher's result. */
  direction: TravelDirection;
}

/**
 * Whether a user on a line beside `pass` may be following it. Once they are found to go backward on
 * that line, this holds only where the distance that they have moved would have taken them anyway.
 * Any other pass is a part of the route that merely runs nearby.
 */
function isExpectedPass({ confirmed, direction }: Prior, pass: Pass): boolean {
  if (direction > 0) return true;
  const expectedM = confirmed.distanceAlongM + confirmed.movedM;
  return getSkipNats(expectedM, pass.distanceAlongM, confirmed.movedM) < PARAMETERS.skipNats;
}

function getEntryNats(entries: readonly Entry[], pass: Pass, direction: TravelDirection): number {
  const isAtEntry = entries.some(
    (entry) =>
      entry.direction === direction &&
      Math.abs(entry.distanceAlongM - pass.distanceAlongM) <= PARAMETERS.proximityM,
  );
  return isAtEntry ? PARAMETERS.correctionNats : Infinity;
}

/** Returns the total cost of the cheapest way from any candidate onto `pass`, for each direction. */
function getTransitionNats(
  { matches, absence }: Candidates,
  pass: Pass,
  step: MatcherStep,
  confirmed: ConfirmedPosition,
) {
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
    if (direction < 0 && isOverlap(previousPass, pass))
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
    const transitionNats = getTransitionNats(previous, pass, step, prior.confirmed);
    const passNats = getPassNats(pass, step, leaderM, isExpectedPass(prior, pass));
    const forward = Math.min(transitionNats.forward, getEntryNats(prior.entries, pass, 1));
    const backward = Math.min(transitionNats.backward, getEntryNats(prior.entries, pass, -1));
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
