import type { JunctionTile } from '../../junctions/junctionTile';
import { scaleProgress } from '../../tasks/scaleProgress';
import type { SlicedTask } from '../../tasks/slicedTask';
import type { RouteIndex } from '../route-index/routeIndex';
import { createConnectionFinder, type ConnectionFinder } from './connectionFinder';
import { listMappedStretches, type MappedStretch } from './mappedStretches';
import { matchSamples, type SampleMatch } from './matchSamples';
import { createPathNetwork, type PathNetwork } from './pathNetwork';
import { splitRoute, type RoutePart } from './routeParts';

/** The combined error of a recording and of the map is rarely larger. */
const MATCH_RADIUS_M = 35;

export interface MatchedPart extends RoutePart {
  /** One for each sample. */
  matches: SampleMatch[];
  stretches: MappedStretch[];
}

/** A route on the mapped paths. Maneuvers and the route analysis both read it. */
export interface RouteMatch {
  routeIndex: RouteIndex;
  tiles: readonly JunctionTile[];
  network: PathNetwork;
  findConnection: ConnectionFinder;
  parts: MatchedPart[];
}

/** Any of the route's tiles may be missing from `tiles`. Their stretches stay unmatched. */
export function* matchRoute(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
): SlicedTask<RouteMatch> {
  const routeParts = yield* scaleProgress(splitRoute(routeIndex), 0, 0.2);
  const samples = routeParts.flatMap((part) => part.samples);
  const network = yield* scaleProgress(createPathNetwork(tiles, samples, MATCH_RADIUS_M), 0.2, 0.4);
  const findConnection = createConnectionFinder();
  const getShare = (partIndex: number) => 0.4 + (0.6 * partIndex) / routeParts.length;
  const parts: MatchedPart[] = [];
  for (const [index, part] of routeParts.entries()) {
    const task = matchSamples(part.samples, network, findConnection);
    const matches = yield* scaleProgress(task, getShare(index), getShare(index + 1));
    parts.push({ ...part, matches, stretches: listMappedStretches(part.samples, matches) });
  }
  return { routeIndex, tiles, network, findConnection, parts };
}
