import type { JunctionTile } from '../../junctions/junctionTile';
import type { RoutingProfile } from '../../model/activity';
import { scaleProgress } from '../../tasks/scaleProgress';
import type { SlicedTask } from '../../tasks/slicedTask';
import { createConnectionFinder } from '../map-matching/connectionFinder';
import { createMappedPredicate, listMappedStretches } from '../map-matching/mappedStretches';
import { matchSamples } from '../map-matching/matchSamples';
import { createPathNetwork, type PathNetwork } from '../map-matching/pathNetwork';
import { splitRoute, type RoutePart } from '../map-matching/routeParts';
import type { RouteIndex } from '../route-index/routeIndex';
import { findBends } from './bends';
import { listGeometryManeuvers } from './geometryManeuvers';
import { createHazardNetwork, listMappedHazards, listNearbyHazards } from './hazardRanges';
import { listJunctionManeuvers } from './junctionManeuvers';
import { listLandmarkManeuvers } from './landmarkManeuvers';
import type { Maneuver } from './maneuver';
import { listTurnaroundManeuvers } from './turnaroundManeuvers';
import { listWarningManeuvers } from './warningManeuvers';

/** The combined error of a recording and of the map is rarely larger. */
const MATCH_RADIUS_M = 35;

/** What all parts of a route share. */
interface RouteContext {
  routeIndex: RouteIndex;
  profile: RoutingProfile;
  network: PathNetwork;
  hazardNetwork: PathNetwork;
}

function* buildPartManeuvers(
  { routeIndex, profile, network, hazardNetwork }: RouteContext,
  { samples, corners }: RoutePart,
): SlicedTask<Maneuver[]> {
  const findConnection = createConnectionFinder();
  const matches = yield* scaleProgress(matchSamples(samples, network, findConnection), 0, 0.8);
  const stretches = listMappedStretches(samples, matches);
  const isMapped = createMappedPredicate(stretches);
  const unmappedCorners = corners.filter((corner) => !isMapped(corner));
  const bends = yield* scaleProgress(findBends({ samples, corners: unmappedCorners }), 0.8, 0.95);
  const hazards = yield* scaleProgress(
    listNearbyHazards(samples, isMapped, hazardNetwork),
    0.95,
    1,
  );
  return [
    stretches.flatMap((stretch) => listJunctionManeuvers(stretch, profile)),
    listTurnaroundManeuvers(samples, matches, findConnection).filter(isMapped),
    listGeometryManeuvers(bends),
    listWarningManeuvers(routeIndex, stretches.flatMap(listMappedHazards).concat(hazards)),
  ].flat();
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

/**
 * Builds a route's maneuvers, in route order and ending with the arrival. Any of the route's tiles
 * may be missing: a stretch with no mapped path gets its turns from the track's geometry.
 * `profile` selects hiking or cycling route numbers.
 */
export function* buildManeuvers(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
  profile: RoutingProfile = 'hike',
): SlicedTask<Maneuver[]> {
  const parts = yield* scaleProgress(splitRoute(routeIndex), 0, 0.2);
  const samples = parts.flatMap((part) => part.samples);
  const network = yield* scaleProgress(
    createPathNetwork(tiles, samples, MATCH_RADIUS_M),
    0.2,
    0.35,
  );
  const hazardNetwork = yield* scaleProgress(createHazardNetwork(tiles, samples), 0.35, 0.4);
  const context = { routeIndex, profile, network, hazardNetwork };
  const groups: Maneuver[][] = [listLandmarkManeuvers(routeIndex, tiles)];
  const getShare = (partIndex: number) => 0.4 + (0.6 * partIndex) / parts.length;
  for (let index = 0; index < parts.length; index++) {
    const task = buildPartManeuvers(context, parts[index]);
    groups.push(yield* scaleProgress(task, getShare(index), getShare(index + 1)));
  }
  groups.push(listEndManeuvers(routeIndex));
  return groups.flat().sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}
