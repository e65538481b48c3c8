// A cell takes thousands of searches, so these run on typed arrays that are allocated once per graph.
import type { Direction } from '@forcella/core/ways/way';
import FlatQueue from 'flatqueue';
import type { Footprint } from '../catalog/footprint';
import type { ActivityGraph, Junction, Link } from './activityGraph';

const NO_LINK = -1;

/** Turns a search into A*, which ends at `junction`. */
interface Goal {
  junction: Junction;
  /** By junction index. A junction with an infinite bound is not visited. */
  lowerBounds: Float64Array;
  /** A link that lies wholly in it costs `1 + penalty` times as much. */
  penalizedFootprint: Footprint;
  penalty: number;
}

/** Copies the numbers that a search reads into arrays by link index and by junction index. */
export function packGraph({ junctions, links }: ActivityGraph) {
  const { length } = links;
  const graph = {
    links,
    sourceIndexes: new Int32Array(length),
    targetIndexes: new Int32Array(length),
    costs: new Float64Array(length),
    lengthsM: new Float64Array(length),
    scenicLengthsM: new Float64Array(length),
    /** The footprints of all links. That of a link ends where that of the next starts. */
    cellKeys: [] as number[],
    cellKeyOffsets: new Int32Array(length + 1),
    elevationsM: new Float64Array(junctions.map(({ elevationM }) => elevationM)),
  };
  links.forEach((link, index) => {
    graph.sourceIndexes[index] = link.source.index;
    graph.targetIndexes[index] = link.target.index;
    graph.costs[index] = link.cost;
    graph.lengthsM[index] = link.lengthM;
    graph.scenicLengthsM[index] = link.scenicM;
    graph.cellKeyOffsets[index + 1] = graph.cellKeys.push(...link.cellKeys);
  });
  return graph;
}

type PackedGraph = ReturnType<typeof packGraph>;

/**
 * Dijkstra's algorithm, along or against the direction of the links. The public arrays describe
 * the cheapest path to each junction index, until the next `findPaths`.
 */
export class LinkSearch {
  /** Infinite for a junction that was not reached. */
  readonly costs: Float64Array;
  readonly distancesM: Float64Array;
  readonly scenicLengthsM: Float64Array;
  readonly minElevationsM: Float64Array;
  readonly maxElevationsM: Float64Array;
  private readonly graph: PackedGraph;
  /** By link index: the junction from which the search enters it, and the one that it reaches. */
  private readonly fromIndexes: Int32Array;
  private readonly toIndexes: Int32Array;
  /** The links that leave a junction, as a linked list. */
  private readonly firstLinks: Int32Array;
  private readonly nextLinks: Int32Array;
  private readonly arrivalLinks: Int32Array;
  private readonly settledFlags: Uint8Array;
  private readonly queue = new FlatQueue<number>();

  constructor(graph: PackedGraph, direction: Direction) {
    const { length } = graph.elevationsM;
    this.costs = new Float64Array(length);
    this.distancesM = new Float64Array(length);
    this.scenicLengthsM = new Float64Array(length);
    this.minElevationsM = new Float64Array(length);
    this.maxElevationsM = new Float64Array(length);
    this.graph = graph;
    this.fromIndexes = direction === 'forward' ? graph.sourceIndexes : graph.targetIndexes;
    this.toIndexes = direction === 'forward' ? graph.targetIndexes : graph.sourceIndexes;
    this.firstLinks = new Int32Array(length).fill(NO_LINK);
    this.nextLinks = new Int32Array(graph.links.length);
    this.arrivalLinks = new Int32Array(length);
    this.settledFlags = new Uint8Array(length);
    for (let link = graph.links.length - 1; link >= 0; link--) {
      this.nextLinks[link] = this.firstLinks[this.fromIndexes[link]];
      this.firstLinks[this.fromIndexes[link]] = link;
    }
  }

  /** No path exceeds `maxDistanceM`, except with its last link on the way to a `goal`. */
  findPaths(
    starts: readonly { junction: Junction; cost: number }[],
    maxDistanceM: number,
    goal?: Goal,
  ): void {
    const { costs, distancesM, settledFlags, graph, queue } = this;
    costs.fill(Infinity);
    settledFlags.fill(0);
    queue.clear();
    for (const { junction, cost } of starts) this.relaxPath(junction.index, NO_LINK, cost, 0);
    for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
      if (settledFlags[index]) continue;
      this.settleJunction(index);
      if (index === goal?.junction.index) return;
      if (distancesM[index] > maxDistanceM) continue;
      for (let link = this.firstLinks[index]; link !== NO_LINK; link = this.nextLinks[link]) {
        const nextIndex = this.toIndexes[link];
        if (settledFlags[nextIndex]) continue;
        if (!goal) {
          if (distancesM[index] + graph.lengthsM[link] <= maxDistanceM)
            this.relaxPath(nextIndex, link, costs[index] + graph.costs[link], 0);
        } else if (goal.lowerBounds[nextIndex] < Infinity) {
          const cost = costs[index] + graph.costs[link] * this.getPenaltyFactor(link, goal);
          this.relaxPath(nextIndex, link, cost, goal.lowerBounds[nextIndex]);
        }
      }
    }
  }

  /** Returns the links from `junction` back to a start. */
  listLinks({ index }: Junction): Link[] {
    const { arrivalLinks, fromIndexes, graph } = this;
    const links: Link[] = [];
    for (let link = arrivalLinks[index]; link !== NO_LINK; link = arrivalLinks[fromIndexes[link]])
      links.push(graph.links[link]);
    return links;
  }

  private relaxPath(index: number, arrivalLink: number, cost: number, remainingCost: number): void {
    if (cost >= this.costs[index]) return;
    this.costs[index] = cost;
    this.arrivalLinks[index] = arrivalLink;
    this.queue.push(index, cost + remainingCost);
  }

  private settleJunction(index: number): void {
    const { distancesM, scenicLengthsM, minElevationsM, maxElevationsM, graph } = this;
    const elevationM = graph.elevationsM[index];
    const link = this.arrivalLinks[index];
    this.settledFlags[index] = 1;
    if (link === NO_LINK) {
      distancesM[index] = scenicLengthsM[index] = 0;
      minElevationsM[index] = maxElevationsM[index] = elevationM;
      return;
    }
    const previousIndex = this.fromIndexes[link];
    distancesM[index] = distancesM[previousIndex] + graph.lengthsM[link];
    scenicLengthsM[index] = scenicLengthsM[previousIndex] + graph.scenicLengthsM[link];
    minElevationsM[index] = Math.min(minElevationsM[previousIndex], elevationM);
    maxElevationsM[index] = Math.max(maxElevationsM[previousIndex], elevationM);
  }

  private getPenaltyFactor(link: number, { penalizedFootprint, penalty }: Goal): number {
    const { cellKeyOffsets, cellKeys } = this.graph;
    let coveredCount = 0;
    for (let offset = cellKeyOffsets[link]; offset < cellKeyOffsets[link + 1]; offset++)
      if (penalizedFootprint.has(cellKeys[offset])) coveredCount++;
    return 1 + penalty * (coveredCount / (cellKeyOffsets[link + 1] - cellKeyOffsets[link]));
  }
}
