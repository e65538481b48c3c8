import { getRoutingProfile, type Activity } from '../model/activity';
import { getElevationMAt, type RouteIndex } from '../route-index/routeIndex';
import { CAI_GRADES, isFormat1Way, type Way } from '../ways/way';
import { createFindings, type Finding, type MappedScales, type PlainFindingKind } from './finding';
import { getHazard, HAZARDS, isOnSnow } from './hazard';
import type { WayRange } from './ranges';

/** From an `mtbUphillGrade` of 3, an ascent is reported as `pushing`. */
const MIN_PUSHING_GRADE = 3;

function findMaximum(values: (number | null)[]): number | null {
  return values.reduce((first, second) => ((second ?? -1) > (first ?? -1) ? second : first), null);
}

export function getHardestScales(ways: MappedScales[]): MappedScales {
  const caiGrades = CAI_GRADES.filter((grade) => ways.some((way) => way.caiGrade === grade));
  return {
    caiGrade: caiGrades.at(-1) ?? null,
    viaFerrataGrade: findMaximum(ways.map((way) => way.viaFerrataGrade)),
    uiaaGrade: findMaximum(ways.map((way) => way.uiaaGrade)),
  };
}

export function listGradeFindings(wayRanges: WayRange[], activity: Activity): Finding[] {
  const hazards = wayRanges.map(({ branch }) => getHazard(branch.edge.way, activity));
  return HAZARDS.flatMap((grade) => {
    const ranges = wayRanges.filter((_, index) => hazards[index] === grade);
    const scales = getHardestScales(ranges.map(({ branch }) => branch.edge.way));
    return createFindings({ kind: 'grade', grade, scales }, ranges);
  });
}

/** A trail or a track is unpaved unless its tags say otherwise. */
function isUnpaved(way: Way): boolean {
  const { surface } = way;
  if (surface === null) return (way.isTrail || way.kind === 'track') && !isFormat1Way(way);
  return surface === 'gravel' || surface === 'ground' || surface === 'rock';
}

function isPushed(routeIndex: RouteIndex, { startM, endM, branch }: WayRange): boolean {
  const { kind, mtbUphillGrade } = branch.edge.way;
  if (kind === 'steps') return true;
  if ((mtbUphillGrade ?? 0) < MIN_PUSHING_GRADE) return false;
  const [fromM, toM] = [getElevationMAt(routeIndex, startM), getElevationMAt(routeIndex, endM)];
  return fromM !== null && toM !== null && toM > fromM;
}

/** Lists the aids, obstacles and states of the ways that matter for `activity`. */
export function listConditionFindings(
  routeIndex: RouteIndex,
  wayRanges: WayRange[],
  activity: Activity,
): Finding[] {
  if (isOnSnow(activity)) return [];
  const profile = getRoutingProfile(activity);
  const rules: [PlainFindingKind, (way: Way, range: WayRange) => boolean][] = [
    [
      'dangerousRoad',
      (way) => way.traffic === 'dangerous' && (profile !== 'hike' || !way.hasSidewalk),
    ],
    ['unpaved', (way) => profile === 'road' && isUnpaved(way)],
    ['ladder', (way) => way.hasLadder],
    ['rope', (way) => way.hasRope && !way.isViaFerrata],
    ['abandoned', (way) => way.isAbandoned],
    ['faint', ({ visibility }) => visibility === 'faint' || visibility === 'pathless'],
    ['bikeTrail', (way) => profile === 'hike' && way.isBikeTrail],
    ['pushing', (_, range) => profile !== 'hike' && isPushed(routeIndex, range)],
    ['ford', (way) => way.hasFord],
  ];
  return rules.flatMap(([kind, isAffected]) => {
    const ranges = wayRanges.filter((range) => isAffected(range.branch.edge.way, range));
    return createFindings({ kind }, ranges);
  });
}
