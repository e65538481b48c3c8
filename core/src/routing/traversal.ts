import type { PathEdge } from '../junctions/junctionTile';
import { getBranchCoordinate, type Branch, type GraphNode } from '../junctions/pathGraph';
import { getCostFactor } from '../ways/cost';
import { isOffGround } from '../ways/way';
import { getHeightM, type GraphHeights } from './graphHeights';
import { findEdgeRestriction, type PathQuery } from './pathQuery';
import type { SearchLabel } from './pathSearch';

/** Over less than 100 m, the elevation model's error exceeds the real gradient. */
const GRADIENT_WINDOW_M = 100;
/** A step below 0.3 m starts or ends at a junction, and does not count as using its edge. */
export const MIN_STEP_M = 0.3;

export interface TravelLabel<Node = GraphNode> extends SearchLabel<Node, Branch> {
  distanceM: number;
  /** NaN where unknown. */
  heightM: number;
  /** The average over about the last `GRADIENT_WINDOW_M`. */
  gradient: number;
}

type Obstacle = 'restricted' | 'unknownAccess' | 'tooFar';

/** Converts between distances from an edge's first point and from the source of its `branch`. */
export function convertDistanceM({ isForward, lengthM }: Branch, distanceM: number): number {
  return isForward ? distanceM : lengthM - distanceM;
}

/** Returns a function that extends a label along `branch`, between two distances from its source. */
export function createTraversal<Node>(
  query: PathQuery,
  heights: GraphHeights,
  blockedDistancesM: Map<PathEdge, number[]>,
) {
  const { rules, getPenaltyFactor, maxDistanceM = Infinity } = query;
  const hasBlockedEdges = blockedDistancesM.size > 0;

  function isBlocked(branch: Branch, fromM: number, toM: number): boolean {
    return (blockedDistancesM.get(branch.edge) ?? [])
      .map((distanceM) => convertDistanceM(branch, distanceM))
      .some((distanceM) => distanceM >= fromM && distanceM <= toM);
  }

  type Label = TravelLabel<GraphNode | Node>;
  return (previous: Label, branch: Branch, fromM: number, toM: number): Label | Obstacle => {
    const lengthM = toM - fromM;
    const distanceM = previous.distanceM + lengthM;
    let { cost, heightM, gradient } = previous;
    if (lengthM >= MIN_STEP_M || lengthM === branch.lengthM) {
      const { edge, isForward } = branch;
      const restriction = findEdgeRestriction(query, edge, isForward);
      if (restriction) return restriction === 'unknown' ? 'unknownAccess' : 'restricted';
      const penaltyFactor = getPenaltyFactor ? getPenaltyFactor(edge, isForward) : 1;
      if (penaltyFactor === Infinity || (hasBlockedEdges && isBlocked(branch, fromM, toM)))
        return 'restricted';
      if (distanceM > maxDistanceM) return 'tooFar';

      const pieceCount = ((lengthM / GRADIENT_WINDOW_M) | 0) + 1;
      const pieceM = lengthM / pieceCount;
      for (let remainingCount = pieceCount - 1; remainingCount >= 0; remainingCount--) {
        const nextHeightM = getHeightM(
          heights,
          getBranchCoordinate(branch, toM - remainingCount * pieceM),
        );
        const riseM = isOffGround(edge.way) ? 0 : nextHeightM - heightM || 0;
        gradient += (riseM - gradient * pieceM) / GRADIENT_WINDOW_M;
        heightM = nextHeightM;
        cost += pieceM * penaltyFactor * getCostFactor(edge.way, rules.profile, gradient);
      }
    }
    return { node: branch.target, cost, edge: branch, previous, distanceM, heightM, gradient };
  };
}
