import type { WayPoint } from '../geometry/densifyOnGround';
import type { PathEdge } from '../junctions/junctionTile';
import { getBranchCoordinate, type Branch } from '../junctions/pathGraph';
import { isFormat1Way, isOffGround, type Way } from '../ways/way';
import { listPathEdges } from './pathSearch';
import type { GraphPosition } from './snapping';
import { convertDistanceM, MIN_STEP_M, type TravelLabel } from './traversal';

/** The part of an edge that a path covers. Only the first and the last step can be partial. */
export interface PathStep {
  edge: PathEdge;
  isForward: boolean;
  lengthM: number;
}

export interface FoundPath<Target> {
  target: Target;
  /** It lies wholly on ways. */
  line: WayPoint[];
  /** The way of each segment of `line`. */
  ways: Way[];
  steps: PathStep[];
  distanceM: number;
  /** Includes the target's `terminalCost`. */
  cost: number;
  /** Whether a way comes from a tile of format 1, and so may be forbidden or too hard. */
  hasUnknownAccess: boolean;
}

/** Where a path to `target` ends on an edge. */
export interface Arrival<Target> extends Pick<GraphPosition, 'distanceM'> {
  target: Target;
  terminalCost: number;
}

/** Returns the points of `branch` after `fromM`, up to and including the one at `toM`. */
function listPoints(branch: Branch, fromM: number, toM: number): WayPoint[] {
  const { line, way } = branch.edge;
  const innerPoints = line.filter((_, index) => {
    const distanceM = convertDistanceM(branch, branch.distancesM[index]);
    return distanceM > fromM + MIN_STEP_M && distanceM < toM - MIN_STEP_M;
  });
  if (!branch.isForward) innerPoints.reverse();
  const points = innerPoints.concat(getBranchCoordinate(branch, toM));
  return isOffGround(way) ? points.map((point) => ({ ...point, isOffGround: true })) : points;
}

export function createFoundPath<Target>(
  start: GraphPosition,
  label: TravelLabel<unknown>,
  arrival: Arrival<Target>,
): FoundPath<Target> {
  const line = [getBranchCoordinate(start.branch, start.distanceM)];
  const ways: Way[] = [];
  const steps: PathStep[] = [];
  listPathEdges(label).forEach((branch, index, branches) => {
    const isLast = index === branches.length - 1;
    const fromM = index === 0 ? convertDistanceM(branch, start.distanceM) : 0;
    const toM = isLast ? convertDistanceM(branch, arrival.distanceM) : branch.lengthM;
    if (toM - fromM < MIN_STEP_M) return;
    steps.push({ edge: branch.edge, isForward: branch.isForward, lengthM: toM - fromM });
    for (const point of listPoints(branch, fromM, toM)) {
      line.push(point);
      ways.push(branch.edge.way);
    }
  });
  return {
    target: arrival.target,
    line,
    ways,
    steps,
    distanceM: label.distanceM,
    cost: label.cost,
    hasUnknownAccess: steps.some(({ edge }) => isFormat1Way(edge.way)),
  };
}
