import { MAX_SNAP_DISTANCE_M } from '@forcella/core/api/route';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { getHardestGrades } from '@forcella/core/model/grades';
import type { LegRequest, LegResult, Router } from '@forcella/server/routing/router';
import { getGrades, getWayDifficulty, isWayAllowed } from '@forcella/server/routing/wayRules';
import { findShortestPath } from './findShortestPath';
import type { WayGraph, WayFilter } from './sampleGraph';

function findLeg(graph: WayGraph, { profile, from, to }: LegRequest): LegResult {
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
  const grades = getHardestGrades(
    path.ways.map((way) => getGrades(getWayDifficulty(way), profile)),
  );
  return { status: 'found', line: path.line, grades };
}

export function createSampleRouter(graph: WayGraph): Router {
  return { findLeg: (request) => Promise.resolve(findLeg(graph, request)) };
}
