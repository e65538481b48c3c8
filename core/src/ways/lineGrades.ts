import { getDistanceM } from '../geometry/sphere';
import type { RoutingProfile } from '../model/activity';
import { getHardestGrades, type Grades, type Grade } from '../model/grades';
import type { Coordinate } from '../model/track';
import { getGrade, getHikeGrade, GRADE_LEVELS, isUngraded } from './difficulty';
import type { Way } from './way';

interface LineGrades {
  grades: Grades;
  /** Whole metres on each grade of the profile's scale, rounded up. */
  gradeDistancesM: Partial<Record<Grade, number>>;
}

/** A via ferrata counts as the top of the SAC scale. */
function getGrades(way: Way, profile: RoutingProfile): Grades {
  const hikeGrade = getHikeGrade(way);
  return {
    sacGrade: hikeGrade && Math.min(GRADE_LEVELS[hikeGrade], GRADE_LEVELS.T6),
    mtbGrade: way.mtbGrade,
    hasUngradedSections: isUngraded(way, profile),
  };
}

/** `ways` holds the way of each segment of `line`. */
export function measureGrades(
  line: readonly Coordinate[],
  ways: readonly Way[],
  profile: RoutingProfile,
): LineGrades {
  const distancesM = new Map<Grade, number>();
  ways.forEach((way, index) => {
    const grade = getGrade(way, profile);
    if (grade === null) return;
    distancesM.set(
      grade,
      (distancesM.get(grade) ?? 0) + getDistanceM(line[index], line[index + 1]),
    );
  });
  return {
    grades: getHardestGrades(Array.from(new Set(ways), (way) => getGrades(way, profile))),
    gradeDistancesM: Object.fromEntries(
      Array.from(distancesM, ([grade, distanceM]) => [grade, Math.ceil(distanceM)]),
    ),
  };
}
