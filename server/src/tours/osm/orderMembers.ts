import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import { findCircuit, findFarthestNode, findShortestPath, reversePath } from './graphPaths';
import { sumDistanceM, type MemberWay, type TourSegment } from './routeRelation';
import {
  createWayGraph,
  isDeadEnd,
  type Edge,
  type WayGraphNode,
  type WayDirection,
} from './wayGraph';

/** The rest may be parallel pavements and stubs. With less, the relation is a network. */
const MIN_MAIN_PATH_FRACTION = 0.75;
/** The other direction is taken if it saves this fraction of the distance against one-way signs. */
const MIN_WRONG_WAY_SAVING_FRACTION = 0.02;
/** A circuit with more of its length against the mapped direction retraces a loop with gaps. */
const MAX_WRONG_WAY_FRACTION = 0.35;

interface OrderOptions {
  isRoundTrip?: boolean;
  followsOneways?: boolean;
  /** Where the relation's name or tags place its ends. */
  start?: Coordinate;
  end?: Coordinate;
}

function getWayDirection({ role, attributes }: MemberWay, followsOneways = false): WayDirection {
  if (role === 'forward' || role === 'backward') return role;
  const access = followsOneways ? attributes.bikeAccess : 'both';
  return access === 'forward' || access === 'backward' ? access : 'both';
}

function getWrongWayM(path: readonly Edge[]): number {
  return sumDistanceM(path.filter((edge) => edge.isWrongWay));
}

function chooseDirection(preferredPath: Edge[], oppositePath: Edge[]): Edge[] {
  const savingM = getWrongWayM(preferredPath) - getWrongWayM(oppositePath);
  const minSavingM = sumDistanceM(preferredPath) * MIN_WRONG_WAY_SAVING_FRACTION;
  return savingM > minSavingM ? oppositePath : preferredPath;
}

/** Sorts nodes by how well they fit as the start. Without named ends, member order decides. */
function sortAsStart(
  candidates: readonly WayGraphNode[],
  { start, end }: OrderOptions,
): WayGraphNode[] {
  const getCostM = (node: WayGraphNode) =>
    (start ? getDistanceM(node, start) : 0) - (end ? getDistanceM(node, end) : 0);
  return candidates.toSorted((first, second) => getCostM(first) - getCostM(second));
}

function findMainPath(nodes: readonly WayGraphNode[], options: OrderOptions): Edge[] {
  const firstEnd = findFarthestNode(nodes[0]);
  const secondEnd = findFarthestNode(firstEnd);
  const ends = nodes.filter((node) => node === firstEnd || node === secondEnd);
  const [start, end = start] = sortAsStart(ends, options);
  return chooseDirection(
    findShortestPath(start, new Set([end])),
    findShortestPath(end, new Set([start])),
  );
}

function findRoundTrip(
  nodes: readonly WayGraphNode[],
  { start }: OrderOptions,
): Edge[] | undefined {
  // The dead end of a loop is its access or its summit. Only a named start can tell which.
  const [startNode] = start ? sortAsStart(nodes, { start }) : [nodes.find(isDeadEnd) ?? nodes[0]];
  const circuit = findCircuit(nodes, startNode);
  const path = chooseDirection(circuit, reversePath(circuit));
  return getWrongWayM(path) <= sumDistanceM(path) * MAX_WRONG_WAY_FRACTION ? path : undefined;
}

/** Orders a relation's ways into one line. Returns `undefined` if they do not form one. */
export function orderMembers(
  ways: readonly MemberWay[],
  options: OrderOptions = {},
): TourSegment[] | undefined {
  const nodes = createWayGraph(ways, (way) => getWayDirection(way, options.followsOneways));
  if (!nodes) return undefined;
  if (options.isRoundTrip) return findRoundTrip(nodes, options);

  const mainPath = findMainPath(nodes, options);
  const totalDistanceM = sumDistanceM(nodes.flatMap(({ edges }) => edges)) / 2;
  if (sumDistanceM(mainPath) >= totalDistanceM * MIN_MAIN_PATH_FRACTION) return mainPath;
  return nodes.filter(isDeadEnd).length <= 1 ? findRoundTrip(nodes, options) : undefined;
}
