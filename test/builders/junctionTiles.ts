import { containsCoordinate, getBounds } from '@forcella/core/geometry/bounds';
import { getTileBounds, getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import { TILE_SETS } from '@forcella/core/api/tileSets';
import { buildManeuvers } from '@forcella/core/guidance/maneuvers/buildManeuvers';
import type { JunctionTile, Landmark, Sanctuary } from '@forcella/core/junctions/junctionTile';
import { splitWays } from '@forcella/core/junctions/splitWays';
import type { Activity } from '@forcella/core/model/activity';
import type { Track } from '@forcella/core/model/track';
import { createRouteIndex } from '@forcella/core/route-index/routeIndex';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { DEFAULT_WAY, type Way } from '@forcella/core/ways/way';
import { createRoute, parsePoints } from './progress';
import { createPoint } from './track';

/** A way's points, alone for an unnamed path. Ways that list the same point share its node. */
export type WayFixture = string | (Partial<Way> & { points: string });

/** An ungraded path that is open to everyone. Another `kind` is no trail, and paved unless a track. */
export function createWay(overrides: Partial<Way> = {}): Way {
  const { kind = 'path' } = overrides;
  const surface = kind === 'path' || kind === 'track' ? null : 'paved';
  return { ...DEFAULT_WAY, surface, isTrail: kind === 'path', ...overrides };
}

export function createJunctionTiles(
  fixtures: WayFixture[],
  landmarks: Landmark[] = [],
  sanctuaries: Sanctuary[] = [],
): JunctionTile[] {
  const nodeIds = new Map<string, number>();
  const ways = fixtures.map((fixture) => {
    const { points, ...properties } = typeof fixture === 'string' ? { points: fixture } : fixture;
    const nodes = parsePoints(points).map((point) => {
      const id = nodeIds.get(String(point)) ?? nodeIds.size + 1;
      nodeIds.set(String(point), id);
      return { id, ...createPoint(point) };
    });
    return { way: createWay(properties), nodes };
  });
  const range = getTileRange(
    getBounds(ways.flatMap(({ nodes }) => nodes)),
    TILE_SETS.junctions.maxZoom,
  );
  return listTiles(range).map((address) => ({
    address,
    edges: splitWays(ways, getTileBounds(address)),
    landmarks: landmarks
      .filter((landmark) => containsCoordinate(getTileBounds(address), landmark))
      .map((landmark) => ({ ...landmark, ele: landmark.ele ?? null })),
    sanctuaries,
  }));
}

/** Returns the maneuvers of `route` before its arrival. */
export function listManeuvers(
  route: string | Track,
  tiles: JunctionTile[] = [],
  activity?: Activity,
) {
  const routeIndex = typeof route === 'string' ? createRoute(route) : createRouteIndex(route);
  return runToCompletion(buildManeuvers(routeIndex, tiles, activity)).slice(0, -1);
}
