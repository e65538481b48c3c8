import type { RoutingProfile } from '@forcella/core/model/activity';
import { isWayAllowed } from '@forcella/server/routing/wayRules';
import type { PlaceId } from '../sample-region/network/places';
import { findShortestPath, type GraphPath } from './findShortestPath';
import type { SampleGraph, WayFilter } from './sampleGraph';

/** Unlike the planner, a written tour on foot may lead over alpine paths and via ferratas. */
export function traceItinerary(
  graph: SampleGraph,
  placeIds: PlaceId[],
  profile: RoutingProfile,
): GraphPath {
  const isUsable: WayFilter = (way) =>
    profile === 'hike' ? !way.isWalkingBanned : isWayAllowed(way, profile);
  const vertices = placeIds.map((id) => graph.findNearestVertex(graph.places[id], isUsable));
  const legs = vertices.slice(1).map((goal, index) => {
    const leg = findShortestPath(vertices[index], goal, isUsable);
    if (!leg)
      throw new Error(`No ${profile} way leads from ${placeIds[index]} to ${placeIds[index + 1]}`);
    return leg;
  });
  return {
    line: [vertices[0].coordinate, ...legs.flatMap(({ line }) => line.slice(1))],
    ways: legs.flatMap(({ ways }) => ways),
  };
}
