import { getDistanceM } from '../geometry/sphere';
import { sumValues } from '../math/sumValues';
import type { Coordinate, Track } from '../model/track';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { GRADE_LEVELS, LIMITS, type Grade } from '../ways/difficulty';
import { restorePoint } from './editPlan';
import { getPlanLimit, isRefusal, isSamePosition, type Plan, type Segment } from './plan';
import { applyRoute, MIN_REPORTED_OFFSET_M, type RoutedLeg } from './routingResult';

/** A harder leg is offered if it is shorter by both of these. */
const MIN_SAVED_DISTANCE_M = 1000;
const MIN_SAVED_SHARE = 0.25;

/** What the plan would be with a higher limit. */
export interface HarderWay {
  /** Its limit is `grade`. Only the legs that gain from that differ. */
  plan: Plan;
  grade: Grade;
  gradeDistanceM: number;
  distanceM: number;
}

/** Resolves to `null` if there is no answer or no way. */
export type RouteAlternative = (leg: CandidateLeg, limit: Grade) => Promise<RoutedLeg | null>;

interface CandidateLeg {
  segment: Segment;
  /** The ends as the user placed them. */
  from: Coordinate;
  to: Coordinate;
}

interface Improvement {
  segmentIndex: number;
  leg: RoutedLeg;
}

const getLengthM = (track: Track) => getTrackStatistics(track).distanceM;

function getCandidateLeg({ points, segments }: Plan, index: number): CandidateLeg {
  const [from, to] = points.slice(index, index + 2).map((point) => point.requested ?? point);
  return { segment: segments[index], from, to };
}

/** Whether `track` avoids a refusal, a missed point or a long detour. */
function isImprovement({ segment, from, to }: CandidateLeg, track: Track): boolean {
  if (segment.kind === 'failed') return isRefusal(segment.failure);
  if (segment.kind !== 'routed') return false;
  const getOffsetM = (line: Track) =>
    getDistanceM(from, line[0]) + getDistanceM(to, line[line.length - 1]);
  const lengthM = getLengthM(segment.track);
  return (
    getOffsetM(segment.track) - getOffsetM(track) >= MIN_REPORTED_OFFSET_M ||
    lengthM - getLengthM(track) >= Math.max(MIN_SAVED_DISTANCE_M, lengthM * MIN_SAVED_SHARE)
  );
}

/** `grades` are those above the plan's limit that may be used, the hardest first. */
async function listImprovements(plan: Plan, grades: Grade[], routeAlternative: RouteAlternative) {
  const improvements: Improvement[] = [];
  for (let segmentIndex = 0; segmentIndex < plan.segments.length; segmentIndex++) {
    const candidate = getCandidateLeg(plan, segmentIndex);
    // No way does better than the straight line, so most legs need no request.
    if (!isImprovement(candidate, [candidate.from, candidate.to])) continue;
    const leg = await routeAlternative(candidate, grades[0]);
    if (
      leg &&
      grades.some((grade) => leg.gradeDistancesM[grade]) &&
      isImprovement(candidate, leg.track)
    )
      improvements.push({ segmentIndex, leg });
  }
  return improvements;
}

function applyImprovements(plan: Plan, improvements: readonly Improvement[]): Plan {
  let result = plan;
  for (const { segmentIndex, leg } of improvements) {
    [leg.track[0], leg.track[leg.track.length - 1]].forEach((pathPoint, end) => {
      if (!isSamePosition(result.points[segmentIndex + end], pathPoint))
        result = restorePoint(result, segmentIndex + end);
    });
  }
  for (const { segmentIndex, leg } of improvements) {
    result = applyRoute(result, result.segments[segmentIndex], leg).plan;
  }
  return result;
}

/**
 * Finds out whether the plan's limit causes a refusal, a missed point or a long detour. If so, it
 * returns the way with the lowest grade that does better.
 */
export async function findHarderWay(
  plan: Plan,
  routeAlternative: RouteAlternative,
): Promise<HarderWay | null> {
  const limitLevel = GRADE_LEVELS[getPlanLimit(plan)];
  let grades = LIMITS[plan.profile].filter((grade) => GRADE_LEVELS[grade] > limitLevel).reverse();
  let harderWay: HarderWay | null = null;
  while (grades.length > 0) {
    const improvements = await listImprovements(plan, grades, routeAlternative);
    const getGradeDistanceM = (grade: Grade) =>
      sumValues(improvements.map(({ leg }) => leg.gradeDistancesM[grade] ?? 0));
    const grade = grades.find((candidate) => getGradeDistanceM(candidate) > 0);
    if (!grade) break;
    const harderPlan = applyImprovements({ ...plan, limit: grade }, improvements);
    harderWay = {
      plan: harderPlan,
      grade,
      gradeDistanceM: getGradeDistanceM(grade),
      distanceM: sumValues(harderPlan.segments.map(({ track }) => getLengthM(track))),
    };
    grades = grades.slice(grades.indexOf(grade) + 1);
  }
  return harderWay;
}
