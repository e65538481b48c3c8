import type { RoutingProfile } from '../model/activity';
import type { Grade } from '../model/grades';
import { isClosed } from './closures';
import { getHikeGrade, getRequiredLimit, GRADE_LEVELS } from './difficulty';
import type { Access, Direction, Way } from './way';

/** The profile, grade limit and date that decide the access to a way. */
export interface TravelRules {
  profile: RoutingProfile;
  /** One of `LIMITS[profile]`. */
  limit: Grade;
  /** `YYYY-MM-DD`. `null` ignores closures. */
  date: string | null;
}

/** An `unsuitable` way is legal, but no limit admits it: a rock climb, or gravel for a road bike. */
export type Restriction = 'unknown' | 'banned' | 'oneWay' | 'unsuitable' | 'closed' | 'tooHard';

/** Climbing above UIAA grade II needs a rope. */
const MAX_UIAA_GRADE = 2;

export function getAccess(way: Way, profile: RoutingProfile): Access {
  return profile === 'hike' ? way.footAccess : way.bikeAccess;
}

function getHikeLevel(way: Way): number {
  return GRADE_LEVELS[getHikeGrade(way) ?? 'T1'];
}

function isWalkable(way: Way): boolean {
  if (way.traffic === 'dangerous' && !way.hasSidewalk) return false;
  if ((way.uiaaGrade ?? 0) > MAX_UIAA_GRADE && !way.isViaFerrata) return false;
  // A `pathless` way is allowed from T4, whose definition includes pathless terrain.
  return way.visibility !== 'pathless' || getHikeLevel(way) >= GRADE_LEVELS.T4;
}

function isRideable(way: Way): boolean {
  if (way.hasLadder || way.visibility === 'pathless') return false;
  const hikeLevel = getHikeLevel(way);
  // From T3 a path is exposed or needs hands. Only an MTB grade shows that it can be ridden.
  if (way.mtbGrade === null) return hikeLevel <= GRADE_LEVELS.T2;
  return hikeLevel <= (way.mtbGrade >= GRADE_LEVELS.S4 ? GRADE_LEVELS.T4 : GRADE_LEVELS.T3);
}

/** A street is paved unless its tags say otherwise. */
function isPaved({ kind, surface }: Way): boolean {
  if (kind === 'steps') return false;
  return surface === null ? kind !== 'track' && kind !== 'path' : surface === 'paved';
}

function isSuitable(way: Way, profile: RoutingProfile): boolean {
  if (way.isAbandoned) return false;
  if (profile === 'hike') return isWalkable(way);
  if (profile === 'mtb') return isRideable(way);
  return isRideable(way) && isPaved(way) && !way.mtbGrade;
}

/** Returns the restriction that holds on every date and under every limit, if there is one. */
export function findPermanentRestriction(
  way: Way,
  direction: Direction,
  profile: RoutingProfile,
): Restriction | null {
  const access = getAccess(way, profile);
  if (access === 'unknown') return 'unknown';
  if (access === 'none') return 'banned';
  if (access !== 'both' && access !== direction) return 'oneWay';
  return isSuitable(way, profile) ? null : 'unsuitable';
}

/** Returns why `way` must not be used, or `null`. With `tooHard`, only the limit forbids it. */
export function findRestriction(
  way: Way,
  direction: Direction,
  { profile, limit, date }: TravelRules,
): Restriction | null {
  const restriction = findPermanentRestriction(way, direction, profile);
  if (restriction) return restriction;
  if (date !== null && isClosed(way, profile, date)) return 'closed';
  const grade = getRequiredLimit(way, profile);
  return grade !== null && GRADE_LEVELS[grade] > GRADE_LEVELS[limit] ? 'tooHard' : null;
}

export function isWayAllowed(way: Way, direction: Direction, rules: TravelRules): boolean {
  return findRestriction(way, direction, rules) === null;
}
