import { MAX_SNAP_DISTANCE_M } from '@forcella/core/api/route';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { DEFAULT_WAY } from '@forcella/core/ways/way';
import type { LegRequest, LegResult, Router } from '@forcella/server/routing/router';
import { getWayDifficulty, isWayAllowed } from '@forcella/server/routing/wayRules';
import { findShortestPath } from './findShortestPath';
import type { WayGraph, WayFilter } from './sampleGraph';

function findLeg(graph: WayGraph, { rules: { profile }, from, to }: LegRequest): LegResult {
  const isUsable: WayFilter = (way) => isWayAllowed(way, profile);
  const start = graph.findNearestVertex(from, isUsable);
  const goal = graph.findNearestVertex(to, isUsable);
  if (getDistanceM(from, start.coordinate) > MAX_SNAP_DISTANCE_M) {
    return { status: 'noPathNearby', end: 'from' };
  }
  if (getDistanceM(to, goal.coordinate) > MAX_SNAP_DISTANCE_M) {
    return { status: 'noPathNearby', end: 'to' };
  }
  const path = findShortestPath(start, goal, isUsable);
  if (!path) return { status: 'noConnection' };
  const ways = path.ways.map((way) => ({ ...DEFAULT_WAY, ...getWayDifficulty(way) }));
  return { status: 'found', line: path.line, ways };
}

export function createSampleRouter(graph: WayGraph): Router {
  return { findLeg: (request) => Promise.resolve(findLeg(graph, request)) };
}
