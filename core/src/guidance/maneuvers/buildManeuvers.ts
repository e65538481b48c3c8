import type { WayRange } from '../../analysis/ranges';
import { measureSlopes } from '../../analysis/slopes';
import { listRouteWays } from '../../analysis/wayRanges';
import type { JunctionTile } from '../../junctions/junctionTile';
import { createMappedPredicate } from '../../map-matching/mappedStretches';
import { matchRoute, type MatchedPart, type RouteMatch } from '../../map-matching/matchRoute';
import type { RouteWindow } from '../../map-matching/routeWindows';
import { getRoutingProfile, type Activity } from '../../model/activity';
import type { Poi } from '../../model/poi';
import type { RouteIndex } from '../../route-index/routeIndex';
import { scaleProgress } from '../../tasks/scaleProgress';
import type { SlicedTask } from '../../tasks/slicedTask';
import type { TerrainSurface } from '../../terrain/surface';
import { findBends } from './bends';
import { listGeometryManeuvers } from './geometryManeuvers';
import { listJunctionManeuvers } from './junctionManeuvers';
import { listLandmarkManeuvers } from './landmarkManeuvers';
import type { Maneuver } from './maneuver';
import { mergeTurnarounds } from './mergeTurnarounds';
import { listPoiManeuvers } from './poiManeuvers';
import { listRestrictionManeuvers } from './restrictionManeuvers';
import { isSkiManeuver } from './skiManeuvers';
import { listSlopeManeuvers } from './slopeManeuvers';
import { listTurnaroundManeuvers } from './turnaroundManeuvers';
import { listWarningManeuvers } from './warningManeuvers';

function sortInRouteOrder(maneuvers: Maneuver[]): Maneuver[] {
  return maneuvers.sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}

function* buildPartManeuvers(
  { matcher: { findConnection } }: RouteMatch,
  { samples, corners, matches, stretches }: MatchedPart,
  activity: Activity,
): SlicedTask<Maneuver[]> {
  const profile = getRoutingProfile(activity);
  const isMapped = createMappedPredicate(stretches);
  const unmappedCorners = corners.filter((corner) => !isMapped(corner));
  const bends = yield* findBends({ samples, corners: unmappedCorners });
  const candidates = [
    stretches.flatMap((stretch) => listJunctionManeuvers(stretch, profile)),
    listTurnaroundManeuvers(samples, matches, findConnection).filter(isMapped),
    listGeometryManeuvers(bends),
  ].flat();
  const maneuvers = mergeTurnarounds(sortInRouteOrder(candidates), samples);
  return activity === 'skiTouring' ? maneuvers.filter(isSkiManeuver) : maneuvers;
}

function listEndManeuvers({ track, distancesM, gaps }: RouteIndex): Maneuver[] {
  const getPosition = (index: number) => ({
    distanceAlongM: distancesM[index],
    coordinate: { lat: track[index].lat, lon: track[index].lon },
  });
  return gaps
    .map((gap): Maneuver => ({
      type: 'gap',
      ...getPosition(gap.pointIndex - 1),
      gapDistanceM: gap.widthM,
    }))
    .concat({ type: 'arrival', ...getPosition(track.length - 1) });
}

export interface ManeuverOptions {
  pois?: readonly Poi[];
  /** The day whose closures get a warning, as `YYYY-MM-DD`. */
  date?: string | null;
  /** The heights along a route on snow, whose steep slopes get a warning. */
  terrain?: TerrainSurface;
  hasSlopeClasses?: boolean;
  /** The part that gets turns and warnings, by default the whole route. */
  window?: RouteWindow;
}

/** Builds a route's maneuvers, and lists the ways that it lies on. */
export function* buildManeuversAndWays(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
  activity: Activity,
  { pois = [], date = null, terrain, hasSlopeClasses = false, window }: ManeuverOptions = {},
): SlicedTask<{ maneuvers: Maneuver[]; wayRanges: WayRange[] }> {
  const match = yield* scaleProgress(
    matchRoute(routeIndex, tiles, getRoutingProfile(activity), window),
    0,
    0.7,
  );
  const ways = yield* scaleProgress(listRouteWays(match, activity), 0.7, 0.75);
  const { wayRanges } = ways;
  const warnings = yield* scaleProgress(
    listWarningManeuvers(match, wayRanges, activity),
    0.75,
    0.8,
  );
  const landmarks = listLandmarkManeuvers(routeIndex, tiles);
  const restrictions = yield* scaleProgress(listRestrictionManeuvers(match, ways, date), 0.8, 0.8);
  const groups: Maneuver[][] = [
    landmarks,
    yield* scaleProgress(listPoiManeuvers(routeIndex, pois, landmarks), 0.8, 0.8),
  ];
  if (terrain) {
    const slopes = yield* scaleProgress(measureSlopes(ways.samples, terrain), 0.8, 0.8);
    groups.push(listSlopeManeuvers(routeIndex, slopes, hasSlopeClasses));
  }
  const getProgressFraction = (partIndex: number) => 0.8 + (0.2 * partIndex) / match.parts.length;
  for (const [index, part] of match.parts.entries()) {
    const task = buildPartManeuvers(match, part, activity);
    groups.push(
      yield* scaleProgress(task, getProgressFraction(index), getProgressFraction(index + 1)),
    );
  }
  groups.push(restrictions, warnings, listEndManeuvers(routeIndex));
  return { maneuvers: sortInRouteOrder(groups.flat()), wayRanges };
}

/**
 * Builds a route's maneuvers, in route order and ending with the arrival. Any of the route's tiles
 * may be missing: a stretch with no mapped path gets its turns from the track's geometry.
 */
export function* buildManeuvers(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
  activity: Activity = 'hiking',
): SlicedTask<Maneuver[]> {
  return (yield* buildManeuversAndWays(routeIndex, tiles, activity)).maneuvers;
}
