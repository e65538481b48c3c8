import type { RoutingProfile } from '../model/activity';
import { HIKE_GRADES, MTB_GRADES, type Grade, type HikeGrade } from '../model/grades';
import type { CaiGrade, Way } from './way';

/** The limits that a user can choose from. A limit is the hardest grade that a route may have. */
export const LIMITS: Record<RoutingProfile, readonly Grade[]> = {
  hike: HIKE_GRADES,
  mtb: MTB_GRADES,
  road: ['S0'],
};
export const DEFAULT_LIMITS: Record<RoutingProfile, Grade> = { hike: 'T3', mtb: 'S3', road: 'S0' };

/** Compares grades of one scale. */
export const GRADE_LEVELS: Record<Grade, number> = {
  ...{ T1: 1, T2: 2, T3: 3, T4: 4, T5: 5, T6: 6, viaFerrata: 7 },
  ...{ S0: 0, S1: 1, S2: 2, S3: 3, S4: 4, S5: 5, S6: 6 },
};

const CAI_LEVELS: Record<CaiGrade, number> = { T: 1, E: 2, EE: 3, EEA: GRADE_LEVELS.viaFerrata };

/** The SAC scale has single moves of grade I at T5, and of grade II at T6. */
function getClimbingLevel({ uiaaGrade }: Way): number {
  if (uiaaGrade === null) return 0;
  return uiaaGrade === 1 ? GRADE_LEVELS.T5 : GRADE_LEVELS.T6;
}

/** A ladder counts as T3. A rope can be a handrail, so it does only where `sacGrade` is `null`. */
function getAidLevel({ hasLadder, hasRope, sacGrade }: Way): number {
  return hasLadder || (hasRope && sacGrade === null) ? GRADE_LEVELS.T3 : 0;
}

/**
 * Returns the highest grade of `way` on any scale or from a ladder or rope, or `null` if it has
 * none.
 */
export function getHikeGrade(way: Way): HikeGrade | null {
  if (way.isViaFerrata) return 'viaFerrata';
  const level = Math.max(
    way.sacGrade ?? 0,
    way.caiGrade === null ? 0 : CAI_LEVELS[way.caiGrade],
    getClimbingLevel(way),
    getAidLevel(way),
  );
  return level === 0 ? null : HIKE_GRADES[level - 1];
}

/** Returns the grade on the profile's scale. */
export function getGrade(way: Way, profile: RoutingProfile): Grade | null {
  if (profile === 'hike') return getHikeGrade(way);
  return way.mtbGrade === null ? null : MTB_GRADES[way.mtbGrade];
}

/** Returns the lowest limit that admits `way`, or `null` if every limit does. */
export function getRequiredLimit(way: Way, profile: RoutingProfile): Grade | null {
  const grade = getGrade(way, profile);
  if (grade !== null || profile !== 'mtb' || !way.isTrail) return grade;
  // A trail of T2 or harder with no `mtbGrade` requires a limit of S2.
  return (getHikeGrade(way) ?? 'T1') === 'T1' ? null : 'S2';
}

/** Whether `way` is a trail with no grade on the scale of `profile`. */
export function isUngraded(way: Way, profile: RoutingProfile): boolean {
  return way.isTrail && getGrade(way, profile) === null;
}
