import { MAX_LEG_DISTANCE_M } from '../api/route';
import { getDistanceM } from '../geometry/sphere';
import { findLeg, type LegQuery } from '../routing/findLeg';
import type { FoundPath } from '../routing/foundPath';
import type { PathFailure } from '../routing/pathQuery';
import { createPathTrack } from '../routing/pathTrack';
import type { TileGraph } from '../routing/tileGraph';
import type { TileTask } from '../routing/tileTask';
import { measureGrades } from '../ways/lineGrades';
import { findBlockingClosure, isPossiblyBlocked } from './blockingClosure';
import { isRoutingError, type RoutingFailure } from './plan';
import type { RoutedLeg } from './routingResult';

const NO_CONNECTION = { code: 'noConnection', waypointIndex: 1 } as const;

function convertFailure(failure: PathFailure): RoutingFailure {
  if (failure.status === 'noPathNearby')
    return { code: 'noPathNearby', waypointIndex: failure.end === 'from' ? 0 : 1 };
  return failure.status === 'noWay' ? NO_CONNECTION : { code: 'notFoundOffline' };
}

function* searchBlockingClosure(
  graph: TileGraph,
  query: LegQuery,
  path: FoundPath<unknown> | null,
) {
  if (!isPossiblyBlocked(query, path)) return undefined;
  const result = yield* findLeg(graph, { ...query, rules: { ...query.rules, date: null } });
  return result.status === 'found' ? findBlockingClosure(query, path, result.path) : undefined;
}

/** Answers the request for one segment with the phone's router. */
export function* routeOnTiles(
  graph: TileGraph,
  legQuery: LegQuery,
): TileTask<RoutedLeg | RoutingFailure> {
  const query = { ...legQuery, acceptsUnknownAccess: true };
  const { profile } = query.rules;
  if (getDistanceM(query.from, query.to) > MAX_LEG_DISTANCE_M[profile])
    return { code: 'legTooLong', waypointIndex: 1 };

  const result = yield* findLeg(graph, query);
  if (result.status !== 'found') {
    const failure = convertFailure(result);
    return isRoutingError(failure)
      ? { ...failure, closure: yield* searchBlockingClosure(graph, query, null) }
      : failure;
  }
  const closure = yield* searchBlockingClosure(graph, query, result.path);
  if (closure) return { ...NO_CONNECTION, closure };

  const { line, ways, hasUnknownAccess } = result.path;
  const { gradeDistancesM } = measureGrades(line, ways, profile);
  return { track: yield* createPathTrack(graph, result.path), gradeDistancesM, hasUnknownAccess };
}
