import { getTurnAngleDeg } from '../../geometry/angles';
import { getBearingDeg, getDistanceM } from '../../geometry/sphere';
import {
  followBranch,
  listContinuations,
  reverseBranch,
  type Branch,
} from '../../junctions/pathGraph';
import type { NodeVisit } from '../../map-matching/mappedStretches';
import type { Way } from '../../ways/way';
import type { Coordinate } from '../../model/track';
import { isStreet } from './prominence';
import { findRoundabout, getExitNumber, isOnRing } from './roundabout';

/** A user sees nodes within 12 m of each other as one junction, up to an extent of 24 m. */
const MAX_NODE_SPACING_M = 12;
const MAX_JUNCTION_EXTENT_M = 24;
/** Two branches that leave at least 5 m apart and within 35° cannot share one instruction. */
const MIN_DISTINCT_SPACING_M = 5;
const MAX_SAME_DIRECTION_DEG = 35;
/** A branch's direction is that of its first metres, as seen from the junction. */
const BRANCH_BASELINE_M = 20;
/** The end of a shorter branch is in sight. */
const MIN_THROUGH_BRANCH_M = 30;

export interface Exit {
  /** Relative to the approach. Right is positive. */
  angleDeg: number;
  path: Way;
  isDeadEnd: boolean;
}

/** A junction as the user meets it. */
export interface RouteJunction {
  distanceAlongM: number;
  coordinate: Coordinate;
  isRoundabout: boolean;
  exitNumber: number | null;
  approach: Way;
  taken: Exit;
  others: Exit[];
}

function getBranchBearingDeg(branch: Branch, origin = branch.source.coordinate): number {
  return getBearingDeg(origin, followBranch(branch, BRANCH_BASELINE_M).coordinate);
}

/** The distance along the route is noisy. It only rules out a return to the same spot. */
function isWithin(earlier: NodeVisit, later: NodeVisit, maxDistanceM: number): boolean {
  return (
    later.distanceAlongM - earlier.distanceAlongM <= 2 * MAX_JUNCTION_EXTENT_M &&
    getDistanceM(earlier.outgoing.source.coordinate, later.outgoing.source.coordinate) <=
      maxDistanceM
  );
}

function belongsToGroup(visit: NodeVisit, group: NodeVisit[]): boolean {
  return (
    findRoundabout(visit.incoming) !== null ||
    (isWithin(group[group.length - 1], visit, MAX_NODE_SPACING_M) &&
      isWithin(group[0], visit, MAX_JUNCTION_EXTENT_M))
  );
}

function groupVisits(visits: NodeVisit[]): NodeVisit[][] {
  const groups: NodeVisit[][] = [];
  for (const visit of visits) {
    const group = groups.at(-1);
    if (group && belongsToGroup(visit, group)) group.push(visit);
    else groups.push([visit]);
  }
  return groups;
}

/** Returns the branches that lead away from the nodes of `visits` and that the route does not use. */
function listSideBranches(visits: NodeVisit[]): Branch[] {
  const isInternal = ({ target, lengthM }: Branch) =>
    lengthM <= MAX_JUNCTION_EXTENT_M && visits.some(({ outgoing }) => outgoing.source === target);
  return visits
    .flatMap((visit) => listContinuations(visit.incoming).filter((next) => next !== visit.outgoing))
    .filter((branch) => !isInternal(branch));
}

/** Returns the roundabout that `visits` both enter and leave. */
function findCrossedRoundabout(visits: NodeVisit[]) {
  if (isOnRing(visits[0].incoming) || isOnRing(visits[visits.length - 1].outgoing)) return null;
  const entry = visits.find(({ outgoing }) => isOnRing(outgoing));
  return entry ? findRoundabout(entry.outgoing) : null;
}

function describeJunction(visits: NodeVisit[]): RouteJunction {
  const { incoming, distanceAlongM } = visits[0];
  // The arms of a roundabout curve into its ring, so only its center sees their real directions.
  const roundabout = findCrossedRoundabout(visits);
  const approachDeg = getBranchBearingDeg(reverseBranch(incoming), roundabout?.center) + 180;
  const describeExit = (branch: Branch): Exit => ({
    angleDeg: getTurnAngleDeg(approachDeg, getBranchBearingDeg(branch, roundabout?.center)),
    path: branch.edge.way,
    isDeadEnd: followBranch(branch, MIN_THROUGH_BRANCH_M).isDeadEnd,
  });
  const isUnused = ({ edge }: Branch) =>
    visits.every((visit) => visit.incoming.edge !== edge && visit.outgoing.edge !== edge);
  return {
    distanceAlongM,
    coordinate: incoming.target.coordinate,
    isRoundabout: roundabout !== null,
    exitNumber: roundabout && getExitNumber(visits),
    approach: incoming.edge.way,
    taken: describeExit(visits[visits.length - 1].outgoing),
    others: (roundabout?.arms.filter(isUnused) ?? listSideBranches(visits)).map(describeExit),
  };
}

/**
 * Describes `visits` as one junction, unless its one direction would also fit a path that branches
 * off before the route does. The user then needs an instruction for each of the two nodes.
 */
function describeJunctions(visits: NodeVisit[]): RouteJunction[] {
  const junction = describeJunction(visits);
  const { approach, taken, isRoundabout } = junction;
  // At a street, such paths are its sidewalks and crossings.
  if (visits.length === 1 || isRoundabout || isStreet(approach) || isStreet(taken.path))
    return [junction];
  const exit = visits[visits.length - 1].outgoing;
  const isAmbiguousJunction = (branch: Branch) =>
    branch.edge.way.kind !== 'driveway' &&
    getDistanceM(branch.source.coordinate, exit.source.coordinate) >= MIN_DISTINCT_SPACING_M &&
    Math.abs(getTurnAngleDeg(getBranchBearingDeg(exit), getBranchBearingDeg(branch))) <=
      MAX_SAME_DIRECTION_DEG &&
    !followBranch(branch, MIN_THROUGH_BRANCH_M).isDeadEnd;
  const node = listSideBranches(visits).find(isAmbiguousJunction)?.source;
  const count = visits.findIndex(({ outgoing }) => outgoing.source === node) + 1;
  if (count === 0) return [junction];
  return [visits.slice(0, count), visits.slice(count)].flatMap(describeJunctions);
}

/** Returns the junctions among `visits`. Nodes a few metres apart or on one roundabout are merged. */
export function listRouteJunctions(visits: NodeVisit[]): RouteJunction[] {
  const junctionVisits = visits.filter(({ incoming }) => listContinuations(incoming).length > 1);
  return groupVisits(junctionVisits).flatMap(describeJunctions);
}
