import { isOnSnow } from '@forcella/core/analysis/hazard';
import type { Difficulty } from '@forcella/core/api/tours';
import { getRoutingProfile, type Activity } from '@forcella/core/model/activity';
import { getHikeGrade, GRADE_LEVELS } from '@forcella/core/ways/difficulty';
import { sumDistanceM, type TourSegment, type WayAttributes } from './routeRelation';

const PISTE_LEVELS = new Map([
  ['novice', 1],
  ['easy', 1],
  ['intermediate', 2],
  ['advanced', 3],
  ['expert', 4],
  ['freeride', 4],
  ['extreme', 4],
]);

/** T2, S2 and an intermediate piste. Lower levels are easy, higher ones hard. */
const MEDIUM_LEVEL = 2;

/** A tour that exceeds one of a difficulty's limits is harder, whatever its terrain. */
const EFFORT_LIMITS = {
  easy: { ascentM: 450, durationMin: 210 },
  medium: { ascentM: 1200, durationMin: 420 },
};

export interface ScaleGrade {
  scale: 'sac' | 'mtb' | 'piste' | 'viaFerrata';
  level: number;
}

export interface DifficultyAssessment {
  difficulty: Difficulty;
  /** All sections with the highest grade: their total length, and where the first begins. */
  hardest?: { grade: ScaleGrade; distanceM: number; offsetM: number };
  /** The distance on ways that could be hard and have no grade. */
  ungradedDistanceM: number;
}

export function isOnBicycle(activity: Activity): boolean {
  return getRoutingProfile(activity) !== 'hike';
}

function getGrade(activity: Activity, attributes: WayAttributes): ScaleGrade | undefined {
  const { mtbGrade, pisteDifficulty = '' } = attributes;
  const hikeGrade = getHikeGrade(attributes);
  if (hikeGrade === 'viaFerrata') return { scale: hikeGrade, level: GRADE_LEVELS[hikeGrade] };
  if (isOnSnow(activity)) {
    const level = PISTE_LEVELS.get(pisteDifficulty);
    return level ? { scale: 'piste', level } : undefined;
  }
  const sacGrade = hikeGrade && GRADE_LEVELS[hikeGrade];
  const hikingGrade: ScaleGrade | undefined = sacGrade
    ? { scale: 'sac', level: sacGrade }
    : undefined;
  if (!isOnBicycle(activity)) return hikingGrade;
  // A `sacGrade` above both T2 and `mtbGrade` applies to bikes too. A lower one is ignored.
  if (sacGrade && sacGrade > Math.max(MEDIUM_LEVEL, mtbGrade ?? 0)) return hikingGrade;
  return mtbGrade === null ? undefined : { scale: 'mtb', level: mtbGrade };
}

function getDifficulty(level: number, ungradedDistanceM: number): Difficulty {
  if (level > MEDIUM_LEVEL) return 'hard';
  return level === MEDIUM_LEVEL || ungradedDistanceM > 0 ? 'medium' : 'easy';
}

function needsGrade(activity: Activity, attributes: WayAttributes): boolean {
  return isOnSnow(activity) || activity === 'climbing' || attributes.isTrail;
}

/** Takes the difficulty from the hardest section. A tour with an ungraded one is never easy. */
export function assessDifficulty(
  activity: Activity,
  segments: readonly TourSegment[],
): DifficultyAssessment {
  const grades = segments.map(({ way }) => way && getGrade(activity, way.attributes));
  const ungradedDistanceM = sumDistanceM(
    segments.filter(
      ({ way }, index) => way && !grades[index] && needsGrade(activity, way.attributes),
    ),
  );
  const grade = grades
    .flatMap((known) => known ?? [])
    .sort((first, second) => second.level - first.level)
    .at(0);
  const difficulty = getDifficulty(grade?.level ?? 0, ungradedDistanceM);
  if (!grade) return { difficulty, ungradedDistanceM };

  const isHardest = (other?: ScaleGrade) =>
    other?.scale === grade.scale && other.level === grade.level;
  return {
    difficulty,
    hardest: {
      grade,
      distanceM: sumDistanceM(segments.filter((_, index) => isHardest(grades[index]))),
      offsetM: sumDistanceM(segments.slice(0, grades.findIndex(isHardest))),
    },
    ungradedDistanceM,
  };
}

/** Raises the `difficulty` of the terrain to that of the effort. */
export function getOverallDifficulty(tour: {
  difficulty: Difficulty;
  ascentM: number;
  durationMin: number;
}): Difficulty {
  const exceedsLimits = ({ ascentM, durationMin }: typeof EFFORT_LIMITS.easy) =>
    tour.ascentM > ascentM || tour.durationMin > durationMin;
  if (exceedsLimits(EFFORT_LIMITS.medium)) return 'hard';
  return tour.difficulty === 'easy' && exceedsLimits(EFFORT_LIMITS.easy)
    ? 'medium'
    : tour.difficulty;
}
