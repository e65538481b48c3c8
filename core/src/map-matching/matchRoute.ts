import type { JunctionTile } from '../junctions/junctionTile';
import type { RoutingProfile } from '../model/activity';
import type { RouteIndex } from '../route-index/routeIndex';
import { scaleProgress } from '../tasks/scaleProgress';
import type { SlicedTask } from '../tasks/slicedTask';
import { createConnectionFinder } from './connectionFinder';
import { listMappedStretches, type MappedStretch } from './mappedStretches';
import { matchSamples, type SampleMatcher, type SampleMatch } from './matchSamples';
import { createPathNetwork } from './pathNetwork';
import { splitRoute, type RoutePart } from './routeParts';
import { createRouteWindow } from './routeWindows';

/** The combined position error of a recording and the map rarely exceeds 35 m. */
const MATCH_RADIUS_M = 35;
/**
 * Equals the cost of an offset of 14 m, so that GPS error does not match a ride to the sidewalk.
 */
const ILLEGAL_STEP_COST = 2;
const MAX_POSITION_COUNT = 6;

export interface MatchedPart extends RoutePart {
  /** One for each sample. */
  matches: SampleMatch[];
  stretches: MappedStretch[];
}

/** A route on the mapped paths. Maneuvers and the route analysis both read it. */
export interface RouteMatch {
  routeIndex: RouteIndex;
  tiles: readonly JunctionTile[];
  matcher: SampleMatcher;
  parts: MatchedPart[];
}

/** Any of the route's tiles may be missing from `tiles`. Their stretches stay unmatched. */
export function* matchRoute(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
  profile: RoutingProfile,
  window = createRouteWindow(routeIndex),
): SlicedTask<RouteMatch> {
  const routeParts = yield* scaleProgress(splitRoute(routeIndex, window), 0, 0.2);
  const samples = routeParts.flatMap((part) => part.samples);
  const network = yield* scaleProgress(createPathNetwork(tiles, samples, MATCH_RADIUS_M), 0.2, 0.4);
  const findConnection = createConnectionFinder();
  const matcher = {
    network,
    findConnection,
    profile,
    illegalStepCost: ILLEGAL_STEP_COST,
    maxPositionCount: MAX_POSITION_COUNT,
  };
  const getProgressFraction = (partIndex: number) => 0.4 + (0.6 * partIndex) / routeParts.length;
  const parts: MatchedPart[] = [];
  for (const [index, part] of routeParts.entries()) {
    const task = matchSamples(part.samples, matcher);
    const matches = yield* scaleProgress(
      task,
      getProgressFraction(index),
      getProgressFraction(index + 1),
    );
    parts.push({ ...part, matches, stretches: listMappedStretches(part.samples, matches) });
  }
  return { routeIndex, tiles, matcher, parts };
}
