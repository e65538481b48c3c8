import { MAX_SNAP_DISTANCE_M } from '@forcella/core/api/route';
import type { RoutingProfile } from '@forcella/core/model/activity';
import type { Coordinate } from '@forcella/core/model/track';
import { z } from 'zod';
import { createCosting } from './costing';
import type { LegRequest } from './router';
import { createValhallaConfig } from './valhallaConfig';
import { loadValhalla } from './valhallaPackage';

/** Unconnected regions, no edge nearby, and no path. */
const noPathErrorSchema = z.object({ code: z.literal([170, 171, 442]) });
/** Makes Valhalla take the edge at a position, and none of its neighbours. */
const EXACT_LOCATION = { node_snap_tolerance: 0, minimum_reachability: 0 };

/** GPX is the one format that names the way of each edge without a second request. */
const OUTPUT_OPTIONS = { format: 'gpx', directions_type: 'none' };
const POINT_PATTERN = /<wpt lon="([^"]+)" lat="([^"]+)"/g;
const EDGE_START_PATTERN = /<rtept lon="([^"]+)" lat="([^"]+)"><name>(\d+)/g;

export interface SearchRequest extends LegRequest {
  /** Whether `from` and `to` already lie on the ways that the path is to start and end on. */
  isSnapped?: boolean;
  /** Points on edges that the path must not use. */
  excludedPoints?: readonly Coordinate[];
}

interface GraphPath {
  line: Coordinate[];
  /** The indexes are those of the edge's ends in `line`. */
  edges: { graphWayId: number; startIndex: number; endIndex: number }[];
}

export function isNoPathError(error: unknown): boolean {
  return noPathErrorSchema.safeParse(error).success;
}

export function createValhallaQuery(request: SearchRequest) {
  const { rules, from, to, isSnapped, excludedPoints = [] } = request;
  const options = isSnapped ? EXACT_LOCATION : { search_cutoff: MAX_SNAP_DISTANCE_M };
  return {
    ...createCosting(rules),
    locations: [from, to].map(({ lat, lon }) => ({ lat, lon, ...options })),
    exclude_locations: excludedPoints.map(({ lat, lon }) => ({ lat, lon, ...EXACT_LOCATION })),
  };
}

/** Valhalla writes the line as waypoints, then each edge's start and the line's end as route points. */
function parsePath(gpx: string): GraphPath {
  const line: Coordinate[] = [];
  for (const match of gpx.matchAll(POINT_PATTERN))
    line.push({ lat: Number(match[2]), lon: Number(match[1]) });
  let startIndex = 0;
  const starts = Array.from(gpx.matchAll(EDGE_START_PATTERN), ([, lon, lat, graphWayId]) => {
    while (line[startIndex].lat !== Number(lat) || line[startIndex].lon !== Number(lon))
      startIndex++;
    return { graphWayId: Number(graphWayId), startIndex };
  }).slice(0, -1);
  const edges = starts.map((start, index) => ({
    ...start,
    endIndex: starts.at(index + 1)?.startIndex ?? line.length - 1,
  }));
  return { line, edges };
}

/** Resolves to a function that searches the import's graphs, and finds `undefined` for no path. */
export async function openValhallaSearch(importDirectory: string) {
  const { Actor } = await loadValhalla();
  const openGraph = (profile: RoutingProfile) =>
    new Actor(createValhallaConfig(importDirectory, profile));
  const actors = { hike: openGraph('hike'), mtb: openGraph('mtb'), road: openGraph('road') };

  return async (request: SearchRequest): Promise<GraphPath | undefined> => {
    try {
      const query = { ...createValhallaQuery(request), ...OUTPUT_OPTIONS };
      return parsePath(await actors[request.rules.profile].route(JSON.stringify(query)));
    } catch (error) {
      if (isNoPathError(error)) return undefined;
      throw error;
    }
  };
}
