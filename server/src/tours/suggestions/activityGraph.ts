import { areOpposite, type Branch, type GraphNode } from '@forcella/core/junctions/pathGraph';
import { getRoutingProfile } from '@forcella/core/model/activity';
import type { Coordinate } from '@forcella/core/model/track';
import { listClosures } from '@forcella/core/ways/closures';
import { getCostFactor } from '@forcella/core/ways/cost';
import { isOffGround, type Way } from '@forcella/core/ways/way';
import { createFootprint, getCoveredFraction, type Footprint } from '../catalog/footprint';
import type { TourLandmark, NearbyLandmark } from '../osm/landmarks';
import { getScenicScore, isInTraffic, isWaySuggestible, type ActivityRules } from './activityRules';
import type { CellNetwork } from './cellNetwork';

/** Over a shorter edge, the error of the elevation model outweighs the rise. */
const MIN_GRADIENT_BASELINE_M = 100;
/** What a way of no appeal costs on top of the router's cost, as a multiple of it. */
const UNSCENIC_PENALTY = 2;
/** Applies to each of: too steep, in traffic, and closed for a season. */
const AVOIDANCE_FACTOR = 2;

export interface Junction {
  elevationM: number;
  landmarks: readonly NearbyLandmark[];
  outgoing: Link[];
  incoming: Link[];
}

/** The edges between two junctions, in one direction. */
export interface Link {
  source: Junction;
  target: Junction;
  branches: Branch[];
  footprint: Footprint;
  cost: number;
  lengthM: number;
  /** The length, weighted by appeal. */
  scenicM: number;
  steepM: number;
}

/** The junctions at which each landmark is reached, closest first. */
export type ActivityGraph = ReadonlyMap<TourLandmark, { junction: Junction; offsetM: number }[]>;

export function getBranchLine({ edge, isForward }: Branch): Coordinate[] {
  return isForward ? edge.line : edge.line.toReversed();
}

/** Returns each node's usable branches, without the dead ends that lead to no landmark. */
function listUsableBranches({ elevationsM, landmarksByNode }: CellNetwork, rules: ActivityRules) {
  const isUsable = (way: Way) =>
    isWaySuggestible(way, 'forward', rules) || isWaySuggestible(way, 'backward', rules);
  const branchesByNode = new Map<GraphNode, Branch[]>();
  for (const node of elevationsM.keys()) {
    branchesByNode.set(
      node,
      node.branches.filter(({ edge, target }) => elevationsM.has(target) && isUsable(edge.way)),
    );
  }
  for (let node of elevationsM.keys()) {
    let branches = branchesByNode.get(node);
    while (branches?.length === 1 && !landmarksByNode.has(node)) {
      const [{ edge, target }] = branches;
      branchesByNode.delete(node);
      node = target;
      branches = branchesByNode.get(node)?.filter((branch) => branch.edge !== edge);
      branchesByNode.set(node, branches ?? []);
    }
  }
  return branchesByNode;
}

function measureBranches(branches: Branch[], { elevationsM }: CellNetwork, rules: ActivityRules) {
  const profile = getRoutingProfile(rules.activity);
  const totals = { cost: 0, lengthM: 0, scenicM: 0, steepM: 0 };
  for (const { edge, source, target, lengthM } of branches) {
    const { way } = edge;
    const riseM = (elevationsM.get(target) ?? 0) - (elevationsM.get(source) ?? 0);
    const gradient = isOffGround(way) ? 0 : riseM / Math.max(lengthM, MIN_GRADIENT_BASELINE_M);
    // A mountain bike rolls down twice the gradient that it climbs.
    const descentFactor = rules.activity === 'mountainBiking' ? 0.5 : 1;
    const isSteep = Math.max(gradient, -gradient * descentFactor) > rules.maxGradient;
    const drawbackCount =
      Number(isSteep) +
      Number(isInTraffic(way, rules)) +
      Math.sign(listClosures(way, profile).length);
    const scenicScore = getScenicScore(way, rules);
    totals.cost +=
      lengthM *
      getCostFactor(way, profile, gradient) *
      (1 + UNSCENIC_PENALTY * (1 - scenicScore)) *
      AVOIDANCE_FACTOR ** drawbackCount;
    totals.lengthM += lengthM;
    totals.scenicM += lengthM * scenicScore;
    if (isSteep) totals.steepM += lengthM;
  }
  return totals;
}

/**
 * Reduces the network to the junctions of the activity's ways, with every cost computed once. A
 * cell takes thousands of searches, and each visits several times fewer nodes on this graph.
 */
export function createActivityGraph(network: CellNetwork, rules: ActivityRules): ActivityGraph {
  const branchesByNode = listUsableBranches(network, rules);
  const junctions = new Map<GraphNode, Junction>();
  const graph = new Map<TourLandmark, { junction: Junction; offsetM: number }[]>();
  for (const [node, { length }] of branchesByNode) {
    const landmarks = network.landmarksByNode.get(node) ?? [];
    if (length === 0 || (length === 2 && landmarks.length === 0)) continue;
    const elevationM = network.elevationsM.get(node) ?? 0;
    const junction = { elevationM, landmarks, outgoing: [], incoming: [] };
    junctions.set(node, junction);
    for (const { landmark, offsetM } of landmarks)
      graph.set(landmark, [...(graph.get(landmark) ?? []), { junction, offsetM }]);
  }
  for (const entries of graph.values())
    entries.sort((first, second) => first.offsetM - second.offsetM);

  function addLink(source: Junction, firstBranch: Branch): void {
    const branches: Branch[] = [];
    for (let next: Branch | undefined = firstBranch; next;) {
      const branch: Branch = next;
      if (!isWaySuggestible(branch.edge.way, branch.isForward ? 'forward' : 'backward', rules))
        return;
      branches.push(branch);
      next = junctions.has(branch.target)
        ? undefined
        : branchesByNode.get(branch.target)?.find((other) => !areOpposite(branch, other));
    }
    const target = junctions.get(branches[branches.length - 1].target);
    if (!target || target === source) return;
    const footprint = createFootprint(branches.flatMap(getBranchLine));
    const link = {
      source,
      target,
      branches,
      footprint,
      ...measureBranches(branches, network, rules),
    };
    // A pavement is often mapped as a path of its own, with no sign of the road beside it.
    if (getRoutingProfile(rules.activity) === 'hike')
      link.cost *= AVOIDANCE_FACTOR ** getCoveredFraction(footprint, network.busyRoadFootprint);
    source.outgoing.push(link);
    target.incoming.push(link);
  }

  for (const [node, junction] of junctions)
    branchesByNode.get(node)?.forEach((branch) => addLink(junction, branch));
  return graph;
}
