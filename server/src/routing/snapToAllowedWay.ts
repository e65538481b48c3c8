import { MAX_SNAP_DISTANCE_M } from '@forcella/core/api/route';
import { containsCoordinate, expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { createSegmentProjector } from '@forcella/core/geometry/segmentProjector';
import { getDistanceM, interpolateCoordinate } from '@forcella/core/geometry/sphere';
import type { PathWay } from '@forcella/core/junctions/splitWays';
import { clampToRange } from '@forcella/core/math/clampToRange';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import { isWayAllowed, type TravelRules } from '@forcella/core/ways/access';
import type { Way } from '@forcella/core/ways/way';
import type { Queryable } from '../database/database';
import { readWaysWithin } from '../ways/wayTable';

/** A point stays 0.4 m from a node, at which Valhalla could start on any adjoining way. */
const NODE_CLEARANCE_M = 0.4;

export function isAllowedInAnyDirection(way: Way, rules: TravelRules): boolean {
  return isWayAllowed(way, 'forward', rules) || isWayAllowed(way, 'backward', rules);
}

/** Returns those of `ways` over which one can leave `bounds`. */
function listConnectedWays(ways: readonly PathWay[], bounds: Bounds): PathWay[] {
  const waysByNodeId = new Map<number, PathWay[]>();
  for (const way of ways) {
    for (const { id } of way.nodes) waysByNodeId.set(id, [...(waysByNodeId.get(id) ?? []), way]);
  }
  const connectedWays = new Set(
    ways.filter(({ nodes }) => nodes.some((node) => !containsCoordinate(bounds, node))),
  );
  // The iteration also visits the ways that it adds.
  for (const { nodes } of connectedWays) {
    for (const { id } of nodes) waysByNodeId.get(id)?.forEach((way) => connectedWays.add(way));
  }
  return [...connectedWays];
}

function findNearestPoint(ways: readonly PathWay[], target: Coordinate): Coordinate | undefined {
  const projectOntoSegment = createSegmentProjector(target);
  let nearest: Coordinate | undefined;
  let minOffsetM = MAX_SNAP_DISTANCE_M;
  for (const { nodes } of ways) {
    for (let index = 1; index < nodes.length; index++) {
      const [from, to] = [nodes[index - 1], nodes[index]];
      const { fraction, offsetM } = projectOntoSegment(from, to);
      if (offsetM >= minOffsetM) continue;
      const margin = Math.min(0.5, NODE_CLEARANCE_M / getDistanceM(from, to));
      nearest = interpolateCoordinate(from, to, clampToRange(fraction, margin, 1 - margin));
      minOffsetM = offsetM;
    }
  }
  return nearest;
}

/**
 * Resolves to the nearest point on a way that `rules` allow, within `MAX_SNAP_DISTANCE_M`. A piece
 * that is cut off, such as an easy ledge between two hard sections, is the last choice.
 */
export async function snapToAllowedWay(
  database: Queryable,
  target: Coordinate,
  rules: TravelRules,
): Promise<Coordinate | undefined> {
  const bounds = expandBounds(getBounds([target]), MAX_SNAP_DISTANCE_M);
  const nearbyWays = await readWaysWithin(database, bounds);
  const ways = nearbyWays.filter(({ way }) => isAllowedInAnyDirection(way, rules));
  return (
    findNearestPoint(listConnectedWays(ways, bounds), target) ?? findNearestPoint(ways, target)
  );
}
