import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import type { Coordinate } from '../model/track';
import { MIN_COST_FACTOR } from '../ways/cost';

/** Targets are merged into one anchor while that lowers the estimate by at most 200. */
const MERGE_TOLERANCE_COST = 200;

/**
 * Beyond a straight-line cost of 2,000, the estimate is inflated by `DISTANT_PENALTY` (weighted
 * A*). Shorter searches are exact. Longer ones visit far fewer nodes, for a path that can cost a
 * few percent more than the optimum.
 */
const MAX_EXACT_COST = 2000;
const DISTANT_PENALTY = 0.5;

interface EstimateTarget {
  coordinate: Coordinate;
  terminalCost: number;
}

/** Returns an estimate of the cost from a coordinate to the best of `destinations`. */
export function createCostEstimate(destinations: readonly EstimateTarget[]) {
  const lonScale = Math.cos((destinations.at(0)?.coordinate.lat ?? 0) * RADIANS_PER_DEGREE);
  const costPerDegree = METERS_PER_DEGREE * MIN_COST_FACTOR;
  function getStraightCost(from: Coordinate, to: Coordinate): number {
    const east = (to.lon - from.lon) * lonScale;
    const north = to.lat - from.lat;
    return Math.sqrt(east * east + north * north) * costPerDegree;
  }

  const anchors: (EstimateTarget & { minCost: number })[] = [];
  const cheapestFirst = [...destinations].sort(
    (first, second) => first.terminalCost - second.terminalCost,
  );
  for (const { coordinate, terminalCost } of cheapestFirst) {
    const getMinCost = (anchor: EstimateTarget) =>
      terminalCost - getStraightCost(anchor.coordinate, coordinate);
    const anchor = anchors.find(
      (other) => getMinCost(other) >= other.terminalCost - MERGE_TOLERANCE_COST,
    );
    if (anchor) anchor.minCost = Math.min(anchor.minCost, getMinCost(anchor));
    else anchors.push({ coordinate, terminalCost, minCost: terminalCost });
  }

  return (coordinate: Coordinate): number => {
    let minCost = Infinity;
    for (let index = 0; index < anchors.length; index++) {
      const straightCost = getStraightCost(coordinate, anchors[index].coordinate);
      const distantCost = straightCost > MAX_EXACT_COST ? straightCost - MAX_EXACT_COST : 0;
      const cost = straightCost + distantCost * DISTANT_PENALTY + anchors[index].minCost;
      if (cost < minCost) minCost = cost;
    }
    return minCost;
  };
}
