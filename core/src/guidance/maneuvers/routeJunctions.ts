import { getTurnAngleDeg } from '../../geometry/angles';
import { getBearingDeg, getDistanceM } from '../../geometry/sphere';
import type { PathProperties } from '../../junctions/junctionTile';
import type { Coordinate } from '../../model/track';
import type { NodeVisit } from '../map-matching/mappedStretches';
import { followBranch, listContinuations, type Branch } from '../map-matching/pathGraph';

/** A user sees nodes this close together as one junction, up to the total extent below. */
const MAX_NODE_SPACING_M = 12;
const MAX_JUNCTION_EXTENT_M = 24;
/** A branch's direction is that of its first metres, as seen from the junction. */
const BRANCH_BASELINE_M = 20;
/** The end of a shorter branch is in sight. */
const MIN_THROUGH_BRANCH_M = 30;

export interface Exit {
  /** Relative to the approach. Right is positive. */
  angleDeg: number;
  path: PathProperties;
  isDeadEnd: boolean;
}

/** A junction as the user meets it. */
export interface RouteJunction {
  distanceAlongM: number;
  coordinate: Coordinate;
  approach: PathProperties;
  taken: Exit;
  others: Exit[];
}

function getBranchBearingDeg(branch: Branch): number {
  return getBearingDeg(
    branch.source.coordinate,
    followBranch(branch, BRANCH_BASELINE_M).coordinate,
  );
}

function getApproachBearingDeg(incoming: Branch): number {
  const { source, target, isForward } = incoming;
  return (
    getBranchBearingDeg({ ...incoming, source: target, target: source, isForward: !isForward }) +
    180
  );
}

/** The distance along the route is noisy. It only rules out a return to the same spot. */
function isWithin(earlier: NodeVisit, later: NodeVisit, maxDistanceM: number): boolean {
  return (
    later.distanceAlongM - earlier.distanceAlongM <= 2 * MAX_JUNCTION_EXTENT_M &&
    getDistanceM(earlier.outgoing.source.coordinate, later.outgoing.source.coordinate) <=
      maxDistanceM
  );
}

function groupVisits(visits: NodeVisit[]): NodeVisit[][] {
  const groups: NodeVisit[][] = [];
  for (const visit of visits) {
    const group = groups.at(-1);
    const isSameJunction =
      group &&
      isWithin(group[group.length - 1], visit, MAX_NODE_SPACING_M) &&
      isWithin(group[0], visit, MAX_JUNCTION_EXTENT_M);
    if (isSameJunction) group.push(visit);
    else groups.push([visit]);
  }
  return groups;
}

function describeJunction(visits: NodeVisit[]): RouteJunction {
  const { incoming, distanceAlongM } = visits[0];
  const approachDeg = getApproachBearingDeg(incoming);
  const describeExit = (branch: Branch): Exit => ({
    angleDeg: getTurnAngleDeg(approachDeg, getBranchBearingDeg(branch)),
    path: branch.edge,
    isDeadEnd: followBranch(branch, MIN_THROUGH_BRANCH_M).isDeadEnd,
  });
  const isInternal = ({ target, lengthM }: Branch) =>
    lengthM <= MAX_JUNCTION_EXTENT_M && visits.some(({ outgoing }) => outgoing.source === target);
  const others = visits
    .flatMap((visit) => listContinuations(visit.incoming).filter((next) => next !== visit.outgoing))
    .filter((branch) => !isInternal(branch));
  return {
    distanceAlongM,
    coordinate: incoming.target.coordinate,
    approach: incoming.edge,
    taken: describeExit(visits[visits.length - 1].outgoing),
    others: others.map(describeExit),
  };
}

/** Returns the junctions among `visits`. Nodes that lie a few metres apart are merged. */
export function listRouteJunctions(visits: NodeVisit[]): RouteJunction[] {
  const junctionVisits = visits.filter(({ incoming }) => listContinuations(incoming).length > 1);
  return groupVisits(junctionVisits).map(describeJunction);
}
