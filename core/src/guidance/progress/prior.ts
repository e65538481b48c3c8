import { isDescent } from '../../analysis/motorizedTravel';
import { getDistanceM } from '../../geometry/sphere';
import { clampToRange } from '../../math/clampToRange';
import type { Pass } from '../../route-index/projection';
import { getElevationMAt, type RouteIndex } from '../../route-index/routeIndex';
import { getSkipNats, type TravelDirection } from './costs';
import { isJump, isOverlap, isTwoWayAt } from './overlap';
import { PARAMETERS } from './parameters';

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
  /** The mean offset of the fixes from the line over about the last `commitmentM`. */
  meanOffsetM: number;
}

/** What makes some positions likelier than others, apart from the candidates of the last step. */
export interface Prior {
  entries: readonly Entry[];
  confirmed: ConfirmedPosition;
  /** The direction of the matcher's result. */
  direction: TravelDirection;
  /** `isMergeAhead` for the best backward candidate. `false` until the moves begin to favour it. */
  isMerging: boolean;
  /** The passes on which a gliding user would go uphill backward. Unset until then, like `isMerging`. */
  forwardOnlyPasses?: Pass[];
}

export function confirmPosition(previous: ConfirmedPosition, pass: Pass): ConfirmedPosition {
  const { distanceAlongM, offsetM } = pass;
  const advanceM = clampToRange(
    distanceAlongM - previous.distanceAlongM,
    0,
    PARAMETERS.searchRadiusM,
  );
  const weight = advanceM / PARAMETERS.commitmentM;
  const meanOffsetM = previous.meanOffsetM + (offsetM - previous.meanOffsetM) * weight;
  return { distanceAlongM, movedM: 0, meanOffsetM };
}

export function getEntryNats({ entries }: Prior, pass: Pass, direction: TravelDirection): number {
  const isAtEntry = entries.some(
    (entry) =>
      entry.direction === direction &&
      Math.abs(entry.distanceAlongM - pass.distanceAlongM) <= PARAMETERS.proximityM,
  );
  return isAtEntry ? PARAMETERS.correctionNats : Infinity;
}

/** Whether the distance moved since the confirmed position leads to `pass` with no large skip. */
export function isReachable({ confirmed }: Prior, pass: Pass): boolean {
  const expectedM = confirmed.distanceAlongM + confirmed.movedM;
  return getSkipNats(expectedM, pass.distanceAlongM, confirmed.movedM) < PARAMETERS.skipNats;
}

/** A line that the user has already followed, such as a skier's ascent track, is no wrong arm. */
function getMaxSeparationM(confirmed: ConfirmedPosition, distanceAlongM: number): number {
  const isFollowed = distanceAlongM < confirmed.distanceAlongM - PARAMETERS.commitmentM;
  return isFollowed ? PARAMETERS.offRouteDistanceM : PARAMETERS.maxOverlapSeparationM;
}

/** Whether going backward from `pass` leads to a path that the route also uses in that direction. */
export function isMergeAhead(
  routeIndex: RouteIndex,
  confirmed: ConfirmedPosition,
  pass: Pass,
): boolean {
  const aheadM = pass.distanceAlongM - 2 * PARAMETERS.commitmentM;
  return isTwoWayAt(routeIndex, aheadM, getMaxSeparationM(confirmed, aheadM));
}

function isDescentFrom(routeIndex: RouteIndex, startM: number): boolean {
  const { commitmentM } = PARAMETERS;
  const fromM = getElevationMAt(routeIndex, startM);
  const toM = getElevationMAt(routeIndex, startM + commitmentM);
  return fromM !== null && toM !== null && isDescent(commitmentM, toM - fromM);
}

/** Whether the route descends on both sides of `pass`, so that it is no crest, dip or stray height. */
export function isUphillBackward(routeIndex: RouteIndex, { distanceAlongM }: Pass): boolean {
  return (
    isDescentFrom(routeIndex, distanceAlongM - PARAMETERS.commitmentM) &&
    isDescentFrom(routeIndex, distanceAlongM)
  );
}

/**
 * Whether a user on the line of one pass may be following the other. For a user who goes the wrong
 * way, that needs `isMerging`: otherwise the lines separate again, and the alarm would repeat.
 */
export function isSamePath(prior: Prior, first: Pass, second: Pass): boolean {
  const earlierM = Math.min(first.distanceAlongM, second.distanceAlongM);
  const maxSeparationM = getMaxSeparationM(prior.confirmed, earlierM);
  if (!prior.isMerging) return prior.direction > 0 && isOverlap(first, second, maxSeparationM);
  return isJump(first.distanceAlongM, second.distanceAlongM)
    ? getDistanceM(first, second) < maxSeparationM
    : isOverlap(first, second);
}
