import type { Difficulty } from '@forcella/core/api/tours';
import { getRoutingProfile, type Activity } from '@forcella/core/model/activity';
import { getHikeGrade, GRADE_LEVELS } from '@forcella/core/ways/difficulty';
import { sumDistanceM, type Segment, type WayAttributes } from './routeRelation';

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

export interface Grade {
  scale: 'sac' | 'mtb' | 'piste' | 'viaFerrata';
  level: number;
}

export interface DifficultyAssessment {
  difficulty: Difficulty;
  /** All sections with the highest grade: their total length, and where the first begins. */
  hardest?: { grade: Grade; distanceM: number; offsetM: number };
  /** The distance on ways that could be hard and have no grade. */
  ungradedDistanceM: number;
}

export function isOnSkis(activity: Activity): boolean {
  return activity === 'skiTouring' || activity === 'crossCountrySkiing';
}

export function isOnBicycle(activity: Activity): boolean {
  return getRoutingProfile(activity) !== 'hike';
}

function getGrade(activity: Activity, attributes: WayAttributes): Grade | undefined {
  const { mtbGrade, pisteDifficulty = '' } = attributes;
  const hikeGrade = getHikeGrade(attributes);
  if (hikeGrade === 'viaFerrata') return { scale: hikeGrade, level: GRADE_LEVELS[hikeGrade] };
  if (isOnSkis(activity)) {
    const level = PISTE_LEVELS.get(pisteDifficulty);
    return level ? { scale: 'piste', level } : undefined;
  }
  const sacGrade = hikeGrade && GRADE_LEVELS[hikeGrade];
  const hikingGrade: Grade | undefined = sacGrade ? { scale: 'sac', level: sacGrade } : undefined;
  if (!isOnBicycle(activity)) return hikingGrade;
  // What is hard on foot is hard with a bike, but an easy walk says nothing about riding it.
  if (sacGrade && sacGrade > Math.max(MEDIUM_LEVEL, mtbGrade ?? 0)) return hikingGrade;
  return mtbGrade === null ? undefined : { scale: 'mtb', level: mtbGrade };
}

function getDifficulty(level: number, ungradedDistanceM: number): Difficulty {
  if (level > MEDIUM_LEVEL) return 'hard';
  return level === MEDIUM_LEVEL || ungradedDistanceM > 0 ? 'medium' : 'easy';
}

function needsGrade(activity: Activity, attributes: WayAttributes): boolean {
  return isOnSkis(activity) || activity === 'climbing' || attributes.isTrail;
}

/** Takes the difficulty from the hardest section. A tour with an ungraded one is never easy. */
export function assessDifficulty(
  activity: Activity,
  segments: readonly Segment[],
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

  const isHardest = (other?: Grade) => other?.scale === grade.scale && other.level === grade.level;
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
