import { areOpposite } from '@forcella/core/junctions/pathGraph';
import { getRoutingProfile } from '@forcella/core/model/activity';
import { listClosures } from '@forcella/core/ways/closures';
import { getCostFactor } from '@forcella/core/ways/cost';
import { isOffGround } from '@forcella/core/ways/way';
import { createFootprint, getCoveredFraction } from '../catalog/footprint';
import type { TourLandmark, NearbyLandmark } from '../osm/landmarks';
import { getScenicScore, isInTraffic, isWaySuggestible, type ActivityRules } from './activityRules';
import type { CellNetwork, NetworkBranch } from './cellNetwork';

/** Over a shorter edge, the error of the elevation model outweighs the rise. */
const MIN_GRADIENT_BASELINE_M = 100;
/** A way with a scenic score of 0 costs the router's cost times `1 + UNSCENIC_PENALTY`. */
const UNSCENIC_PENALTY = 2;
/** Applies to each of: too steep, in traffic, and closed for a season. */
const AVOIDANCE_FACTOR = 2;
/** On a mountain bike, a descent counts as steep from twice `maxGradient`. */
const MTB_DESCENT_GRADIENT_FACTOR = 0.5;

export interface Junction {
  /** The index in `ActivityGraph.junctions`. */
  index: number;
  elevationM: number;
  landmarks: readonly NearbyLandmark[];
}

/** The edges between two junctions, in one direction. */
export interface Link {
  source: Junction;
  target: Junction;
  branches: NetworkBranch[];
  /** The keys of its footprint. */
  cellKeys: number[];
  cost: number;
  lengthM: number;
  /** The length, weighted by scenic score. */
  scenicM: number;
  steepM: number;
}

export interface ActivityGraph {
  junctions: Junction[];
  links: Link[];
  /** The junctions at which each landmark is reached, closest first. */
  entrances: Map<TourLandmark, { junction: Junction; offsetM: number }[]>;
}

/**
 * Returns the tests for the activity's branches. A branch is usable if one of its directions is
 * allowed, unless it is part of a dead end that leads to no landmark.
 */
function selectBranches({ nodes, edges, edgeNodeIndexes }: CellNetwork, rules: ActivityRules) {
  const forwardFlags = new Uint8Array(edges.length);
  const backwardFlags = new Uint8Array(edges.length);
  edges.forEach(({ way }, index) => {
    forwardFlags[index] = Number(isWaySuggestible(way, 'forward', rules));
    backwardFlags[index] = Number(isWaySuggestible(way, 'backward', rules));
  });
  const isOpen = ({ edge }: NetworkBranch) =>
    forwardFlags[edge.index] + backwardFlags[edge.index] > 0;
  // By node index: the number of usable branches.
  const degrees = new Uint16Array(nodes.length);
  for (let index = 0; index < edges.length; index++) {
    if (!forwardFlags[index] && !backwardFlags[index]) continue;
    degrees[edgeNodeIndexes[2 * index]]++;
    degrees[edgeNodeIndexes[2 * index + 1]]++;
  }
  const isUsable = (branch: NetworkBranch) => isOpen(branch) && degrees[branch.target.index] > 0;
  for (let index of degrees.keys()) {
    while (degrees[index] === 1 && nodes[index].landmarks.length === 0) {
      const [{ target }] = nodes[index].branches.filter(isUsable);
      degrees[index] = 0;
      degrees[target.index]--;
      index = target.index;
    }
  }
  const isAllowed = ({ edge, isForward }: NetworkBranch) =>
    (isForward ? forwardFlags : backwardFlags)[edge.index] === 1;
  return { degrees, isUsable, isAllowed };
}

function measureBranches(branches: NetworkBranch[], rules: ActivityRules) {
  const profile = getRoutingProfile(rules.activity);
  const totals = { cost: 0, lengthM: 0, scenicM: 0, steepM: 0 };
  for (const { edge, source, target, lengthM } of branches) {
    const { way } = edge;
    const riseM = target.elevationM - source.elevationM;
    const gradient = isOffGround(way) ? 0 : riseM / Math.max(lengthM, MIN_GRADIENT_BASELINE_M);
    const descentFactor = rules.activity === 'mountainBiking' ? MTB_DESCENT_GRADIENT_FACTOR : 1;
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
  const { degrees, isUsable, isAllowed } = selectBranches(network, rules);
  const graph: ActivityGraph = { junctions: [], links: [], entrances: new Map() };
  const { junctions, links, entrances } = graph;
  const junctionsByNodeIndex = network.nodes.map((node, index) => {
    if (degrees[index] === 0) return undefined;
    const { elevationM, landmarks } = node;
    if (degrees[index] === 2 && landmarks.length === 0) return undefined;
    const junction = { index: junctions.length, elevationM, landmarks };
    junctions.push(junction);
    for (const { landmark, offsetM } of landmarks)
      entrances.set(landmark, [...(entrances.get(landmark) ?? []), { junction, offsetM }]);
    return junction;
  });
  for (const entries of entrances.values())
    entries.sort((first, second) => first.offsetM - second.offsetM);

  function addLink(source: Junction, firstBranch: NetworkBranch): void {
    const branches: NetworkBranch[] = [];
    const footprint = new Set<number>();
    let target: Junction | undefined;
    for (let next: NetworkBranch | undefined = firstBranch; next;) {
      const branch: NetworkBranch = next;
      if (!isAllowed(branch)) return;
      branches.push(branch);
      branch.edge.cellKeys ??= [...createFootprint(branch.edge.line)];
      for (const key of branch.edge.cellKeys) footprint.add(key);
      target = junctionsByNodeIndex[branch.target.index];
      next = target
        ? undefined
        : branch.target.branches.find((other) => isUsable(other) && !areOpposite(branch, other));
    }
    if (!target || target === source) return;
    const { cost, lengthM, scenicM, steepM } = measureBranches(branches, rules);
    const link = {
      source,
      target,
      branches,
      cellKeys: [...footprint],
      cost,
      lengthM,
      scenicM,
      steepM,
    };
    // A pavement is often mapped as a path of its own, with no tag for the road beside it.
    if (getRoutingProfile(rules.activity) === 'hike')
      link.cost *= AVOIDANCE_FACTOR ** getCoveredFraction(footprint, network.busyRoadFootprint);
    links.push(link);
  }

  junctionsByNodeIndex.forEach((junction, index) => {
    if (!junction) return;
    for (const branch of network.nodes[index].branches)
      if (isUsable(branch)) addLink(junction, branch);
  });
  return graph;
}
