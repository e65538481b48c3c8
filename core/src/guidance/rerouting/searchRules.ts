import { isHarder, isOnSnow } from '../../analysis/hazard';
import type { WayRange } from '../../analysis/ranges';
import { getRoutingProfile, type Activity } from '../../model/activity';
import type { Grade } from '../../model/grades';
import type { Coordinate } from '../../model/track';
import type { EdgeRules, PathFailure } from '../../routing/pathQuery';
import { DEFAULT_LIMITS, getRequiredLimit, LIMITS } from '../../ways/difficulty';

/** Applies to a way that is harder than one of the user's limit and the route's hardest section. */
const HARDER_WAY_FACTOR = 3;
/** Up to this grade, a way within the user's limit has no penalty for being harder than the route. */
const EASY_GRADES = { hike: 'T2', mtb: 'S1', road: 'S0' } as const;

export interface TravelOptions {
  activity: Activity;
  /** By default that of the activity's profile. */
  limit?: Grade;
  /** `YYYY-MM-DD`. */
  date: string;
  /** The stretches that the user has reported as closed. */
  blockedLines: readonly (readonly Coordinate[])[];
}

type SearchRules = EdgeRules & Pick<TravelOptions, 'blockedLines'>;

/**
 * `offPath`: no usable way is near the user. `noData`: a way may lead through missing tiles.
 * `pathlessRoute`: the route itself crosses snow or open ground, so no way was to be expected.
 */
export type FailureReason = 'offPath' | 'noWay' | 'noData' | 'pathlessRoute';
export interface SearchFailure {
  status: 'failed';
  reason: FailureReason;
}

/**
 * Admits the user's limit, or the grade of the route's hardest section if that is higher. A via
 * ferrata on the route raises nothing, since the limit for one would admit them all, and T6 too.
 */
export function createSearchRules(
  { activity, limit, date, blockedLines }: TravelOptions,
  routeWays: readonly WayRange[],
): SearchRules {
  const profile = getRoutingProfile(activity);
  const userLimit = limit ?? DEFAULT_LIMITS[profile];
  const routeLimit = routeWays.reduce<Grade>((hardest, { branch }) => {
    const grade = getRequiredLimit(branch.edge.way, profile);
    return grade && grade !== 'viaFerrata' && isHarder(grade, hardest) ? grade : hardest;
  }, LIMITS[profile][0]);
  const upperLimit = isHarder(routeLimit, userLimit) ? routeLimit : userLimit;
  const routeGrade = isHarder(routeLimit, EASY_GRADES[profile]) ? routeLimit : EASY_GRADES[profile];
  const lowerLimit = isHarder(routeGrade, userLimit) ? userLimit : routeGrade;
  // A summer path says nothing about the slope under its snow, so skiers get only tracks and roads.
  const excludesTrails = isOnSnow(activity);
  return {
    rules: { profile, limit: upperLimit, date },
    blockedLines,
    acceptsUnknownAccess: true,
    getPenaltyFactor({ way }) {
      if (excludesTrails && way.isTrail) return Infinity;
      return isHarder(getRequiredLimit(way, profile), lowerLimit) ? HARDER_WAY_FACTOR : 1;
    },
  };
}

export function createFailure(failure: PathFailure): SearchFailure {
  if (failure.status === 'tilesMissing') return { status: 'failed', reason: 'noData' };
  const isOffPath = failure.status === 'noPathNearby' && failure.end === 'from';
  return { status: 'failed', reason: isOffPath ? 'offPath' : 'noWay' };
}
