import { getDistanceM } from '../geometry/sphere';
import { sumValues } from '../math/sumValues';
import type { Grade } from '../model/grades';
import type { Coordinate, Track } from '../model/track';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { GRADE_LEVELS, LIMITS } from '../ways/difficulty';
import { restorePoint } from './editPlan';
import {
  getPlanLimit,
  isRoutingError,
  isSamePosition,
  replaceSegment,
  type Plan,
  type Segment,
} from './plan';
import { applyRoute, MIN_REPORTED_OFFSET_M, type RoutedLeg } from './routingResult';

/** A harder leg is offered if it is at least 1,000 m and 25% shorter. */
const MIN_SAVED_DISTANCE_M = 1000;
const MIN_SAVED_FRACTION = 0.25;

/** What the plan would be with a higher limit. */
export interface HarderWay {
  /** Its limit is `grade`. Only the legs that gain from that differ. */
  plan: Plan;
  grade: Grade;
  gradeDistanceM: number;
  distanceM: number;
}

/** Resolves to `null` if the request fails or finds no leg. */
type RouteAlternative = (leg: CandidateLeg, limit: Grade) => Promise<RoutedLeg | null>;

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

function getOffsetM({ from, to }: CandidateLeg, track: Track): number {
  return getDistanceM(from, track[0]) + getDistanceM(to, track[track.length - 1]);
}

function isClearlyCloser(candidate: CandidateLeg, track: Track, otherTrack: Track): boolean {
  return getOffsetM(candidate, otherTrack) - getOffsetM(candidate, track) >= MIN_REPORTED_OFFSET_M;
}

/** Whether `track` avoids a refusal, a missed point or a long detour. */
function isImprovement(candidate: CandidateLeg, track: Track): boolean {
  const { segment } = candidate;
  if (segment.kind === 'failed') return isRoutingError(segment.failure);
  if (segment.kind !== 'routed') return false;
  const lengthM = getLengthM(segment.track);
  return (
    isClearlyCloser(candidate, track, segment.track) ||
    lengthM - getLengthM(track) >= Math.max(MIN_SAVED_DISTANCE_M, lengthM * MIN_SAVED_FRACTION)
  );
}

/** `grades` are those above the plan's limit that may be used, the hardest first. */
async function listImprovements(
  plan: Plan,
  grades: Grade[],
  harderImprovements: readonly Improvement[],
  routeAlternative: RouteAlternative,
) {
  const improvements: Improvement[] = [];
  for (let segmentIndex = 0; segmentIndex < plan.segments.length; segmentIndex++) {
    const candidate = getCandidateLeg(plan, segmentIndex);
    // The straight line is a lower bound for every leg, so most legs need no request.
    if (!isImprovement(candidate, [candidate.from, candidate.to])) continue;
    const leg = await routeAlternative(candidate, grades[0]);
    if (!leg || !grades.some((grade) => leg.gradeDistancesM[grade])) continue;
    const harderLeg = harderImprovements.find((other) => other.segmentIndex === segmentIndex)?.leg;
    if (harderLeg && isClearlyCloser(candidate, harderLeg.track, leg.track)) continue;
    if (isImprovement(candidate, leg.track)) improvements.push({ segmentIndex, leg });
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
    const segment: Segment = { kind: 'pending', track: leg.track };
    result = applyRoute(
      replaceSegment(result, result.segments[segmentIndex], segment),
      segment,
      leg,
    ).plan;
  }
  return result;
}

/**
 * Finds out whether the plan's limit causes a refusal, a missed point or a long detour. If so, it
 * returns the way with the lowest grade that does better and reaches the points.
 */
export async function findHarderWay(
  plan: Plan,
  routeAlternative: RouteAlternative,
): Promise<HarderWay | null> {
  const limitLevel = GRADE_LEVELS[getPlanLimit(plan)];
  let grades = LIMITS[plan.profile].filter((grade) => GRADE_LEVELS[grade] > limitLevel).reverse();
  let harderWay: HarderWay | null = null;
  let improvements: Improvement[] = [];
  while (grades.length > 0) {
    improvements = await listImprovements(plan, grades, improvements, routeAlternative);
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
