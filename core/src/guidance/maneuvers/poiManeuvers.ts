import type { Poi } from '../../model/poi';
import type { RouteIndex } from '../../route-index/routeIndex';
import { listVisits, MIN_DISTANCE_FROM_START_M } from '../../route-index/visits';
import type { SlicedTask } from '../../tasks/slicedTask';
import { foldWords } from '../../tours/searchText';
import { getManeuverPosition, type LandmarkManeuver, type PoiManeuver } from './maneuver';

const MAX_OFFSET_M = 50;
const DANGER_REVISIT_DISTANCE_M = 100;
const MAX_DUPLICATE_DISTANCE_M = 200;
const POIS_PER_SLICE = 100;

/** A danger is also announced at the start, and sooner again when the route returns to it. */
function listPoiVisits(routeIndex: RouteIndex, poi: Poi) {
  if (poi.category === 'danger')
    return listVisits(routeIndex, [poi], () => MAX_OFFSET_M, DANGER_REVISIT_DISTANCE_M);
  return listVisits(routeIndex, [poi], () => MAX_OFFSET_M).filter(
    ({ pass }) => pass.distanceAlongM >= MIN_DISTANCE_FROM_START_M,
  );
}

/** The waypoints of a GPX file often repeat the huts and summits of the map. */
function repeatsLandmark(poi: PoiManeuver, landmark: LandmarkManeuver): boolean {
  return (
    poi.category !== 'danger' &&
    Math.abs(poi.distanceAlongM - landmark.distanceAlongM) <= MAX_DUPLICATE_DISTANCE_M &&
    foldWords(poi.name).join('') === foldWords(landmark.name).join('')
  );
}

export function* listPoiManeuvers(
  routeIndex: RouteIndex,
  pois: readonly Poi[],
  landmarks: readonly LandmarkManeuver[],
): SlicedTask<PoiManeuver[]> {
  const maneuvers: PoiManeuver[] = [];
  for (const [index, poi] of pois.entries()) {
    if (index % POIS_PER_SLICE === 0) yield index / pois.length;
    const { category, name } = poi;
    for (const { pass } of listPoiVisits(routeIndex, poi))
      maneuvers.push({ type: 'poi', ...getManeuverPosition(pass), category, name });
  }
  return maneuvers.filter((poi) => !landmarks.some((landmark) => repeatsLandmark(poi, landmark)));
}
