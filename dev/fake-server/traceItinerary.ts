import type { PathEdge } from '@forcella/core/junctions/junctionTile';
import type { RoutingProfile } from '@forcella/core/model/activity';
import type { Coordinate } from '@forcella/core/model/track';
import { findPath } from '@forcella/core/routing/findPath';
import type { FoundPath } from '@forcella/core/routing/foundPath';
import { createTileGraph, type TileGraph } from '@forcella/core/routing/tileGraph';
import { runTileTask, type TileTask } from '@forcella/core/routing/tileTask';
import { getCostFactor } from '@forcella/core/ways/cost';
import { DEFAULT_LIMITS } from '@forcella/core/ways/difficulty';
import type { PlaceId } from '../sample-region/network/places';
import { readSamplePlaces } from '../sample-region/readSamplePlaces';
import type { SampleTileSources } from '../sample-region/sampleFiles';
import { createTileReader } from './tileRouter';

const SUMMER_DATE = '2027-07-01';
const MAX_PLACE_OFFSET_M = 500;
/** Above the cost factor of every level way. */
const UNIFORM_COST_FACTOR = 100;

type Itinerary = Pick<FoundPath<unknown>, 'line' | 'ways'>;

function* joinPoints(
  graph: TileGraph,
  points: Coordinate[],
  profile: RoutingProfile,
): TileTask<Itinerary> {
  const query = {
    rules: {
      profile,
      limit: profile === 'hike' ? 'viaFerrata' : DEFAULT_LIMITS[profile],
      date: SUMMER_DATE,
    },
    maxOffsetM: MAX_PLACE_OFFSET_M,
    getPenaltyFactor: ({ way }: PathEdge) => UNIFORM_COST_FACTOR / getCostFactor(way, profile, 0),
  } as const;
  const itinerary: Itinerary = { line: [], ways: [] };
  for (let index = 1; index < points.length; index++) {
    const result = yield* findPath(graph, { ...query, from: points[index - 1] }, [points[index]]);
    if (result.status !== 'found')
      throw new Error(
        `points[${index}] must be reachable by ${profile}, received ${result.status}`,
      );
    itinerary.line = itinerary.line.slice(0, -1).concat(result.path.line);
    itinerary.ways = itinerary.ways.concat(result.path.ways);
  }
  return itinerary;
}

/**
 * Joins places by the shortest paths. Unlike the planner, it gives all kinds of way the same cost,
 * and allows alpine paths and via ferratas on foot.
 */
export function traceItinerary(
  { junctions }: Pick<SampleTileSources, 'junctions'>,
  placeIds: PlaceId[],
  profile: RoutingProfile,
): Promise<Itinerary> {
  const places = readSamplePlaces();
  const points = placeIds.map((id) => places[id]);
  return runTileTask(
    joinPoints(createTileGraph(), points, profile),
    createTileReader({ junctions }),
  );
}
