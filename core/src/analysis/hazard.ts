import { getRoutingProfile, type Activity } from '../model/activity';
import type { Grade } from '../model/grades';
import { getGrade, getHikeGrade, GRADE_LEVELS } from '../ways/difficulty';
import type { Way } from '../ways/way';

/** The grades that get a warning. */
export const HAZARDS = ['T3', 'S3', 'T4', 'S4', 'T5', 'S5', 'T6', 'S6', 'viaFerrata'] as const;
export type Hazard = (typeof HAZARDS)[number];

export function isHazard(grade: Grade | null): grade is Hazard {
  return grade !== null && GRADE_LEVELS[grade] >= GRADE_LEVELS.T3;
}

/** Whether `activity` is on snow, where a path's surface and its grades below T4 do not apply. */
export function isOnSnow(activity: Activity): boolean {
  return activity === 'skiTouring' || activity === 'crossCountrySkiing';
}

/** `null` ranks below every grade. */
export function isHarder(grade: Grade | null, other: Grade | null): boolean {
  return grade !== null && (other === null || GRADE_LEVELS[grade] > GRADE_LEVELS[other]);
}

/**
 * Returns the harder of the hiking grade and the grade for `activity`, if it is one of `HAZARDS`.
 */
export function getHazard(way: Way, activity: Activity): Hazard | null {
  const hikeGrade = getHikeGrade(way);
  const ownGrade = getGrade(way, getRoutingProfile(activity));
  const grade = isHarder(hikeGrade, ownGrade) ? hikeGrade : ownGrade;
  return isHazard(grade) && !(grade === 'T3' && isOnSnow(activity)) ? grade : null;
}
